import { Dimensions } from 'react-native'

import { renderLibrary } from '#test/support/render-library.js'

async function renderInWindow (size, contentByName = { 'a.txt': 'first', 'b.txt': 'second' }) {
  Dimensions.set({ window: { scale: 2, fontScale: 1, ...size } })
  const { app } = await renderLibrary(contentByName)
  return app
}

test('a tablet opens a file beside the list', async () => {
  const app = await renderInWindow({ width: 1194, height: 834 })

  await app.press(/^a\.txt/)

  expect(app.getByRole('heading', { name: 'a.txt' })).toBeOnTheScreen()
  expect(app.getByText('b.txt')).toBeOnTheScreen()
})

test('a phone in landscape opens a file in place of the list', async () => {
  const app = await renderInWindow({ width: 844, height: 390 })

  await app.press(/^a\.txt/)

  expect(app.getByRole('heading', { name: 'a.txt' })).toBeOnTheScreen()
  expect(app.queryByText('b.txt')).toBeNull()
})

test('at fontScale 2 the header offers Edit in a menu', async () => {
  const app = await renderInWindow({ width: 390, height: 844, fontScale: 2 })

  await app.press('More')
  await app.press('Edit')

  expect(app.getByText('0 selected')).toBeOnTheScreen()
})

test('at fontScale 2 a long name wraps and keeps its extension', async () => {
  const app = await renderInWindow({ width: 390, height: 844, fontScale: 2 }, { 'Extraordinary general meeting, March 2027.pdf': 'a' })

  expect(app.getByText('Extraordinary general m…2027.pdf')).not.toHaveProp('numberOfLines')
})
