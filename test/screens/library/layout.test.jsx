import { renderLibrary } from '#test/support/render-library.js'
import { setWindowSize, TABLET_WINDOW } from '#test/support/window-size.js'

async function renderLibraryInWindow (windowSize, contentByName = { 'a.txt': 'first', 'b.txt': 'second' }) {
  setWindowSize(windowSize)
  const { app } = await renderLibrary(contentByName)
  return app
}

test('a tablet opens a file beside the list', async () => {
  const app = await renderLibraryInWindow(TABLET_WINDOW)

  await app.press(/^a\.txt/)

  expect(app.getByRole('heading', { name: 'a.txt' })).toBeOnTheScreen()
  expect(app.getByText('b.txt')).toBeOnTheScreen()
})

test('a phone in landscape opens a file in place of the list', async () => {
  const app = await renderLibraryInWindow({ width: 844, height: 390 })

  await app.press(/^a\.txt/)

  expect(app.getByRole('heading', { name: 'a.txt' })).toBeOnTheScreen()
  expect(app.queryByText('b.txt')).toBeNull()
})

test('at fontScale 2 the header offers Edit in a menu', async () => {
  const app = await renderLibraryInWindow({ fontScale: 2 })

  await app.press('More')
  await app.press('Edit')

  expect(app.getByText('0 selected')).toBeOnTheScreen()
})

test('at fontScale 2 a long name wraps and keeps its extension', async () => {
  const app = await renderLibraryInWindow({ fontScale: 2 }, { 'Extraordinary general meeting, March 2027.pdf': 'a' })

  expect(app.getByText('Extraordinary general m…2027.pdf')).not.toHaveProp('numberOfLines')
})
