import { act } from '@testing-library/react-native'
import { Image } from 'react-native'

import { deleteRequested, moveRequested } from '#core/library/index.js'
import { dispatchChange, storeItems } from '#test/support/library.js'
import { renderApp } from '#test/support/render-app.jsx'
import { getExpiringFields, renderLibrary } from '#test/support/render-library.js'

const getFileNames = (app) => app.getAllByText(/\.txt$/).map(({ props }) => props.children)

test('acceptance 1: a fresh install opens the empty Library without a lock prompt', async () => {
  const app = await renderApp()

  expect(app.getByText('No files yet — import or receive one.')).toBeOnTheScreen()
  expect(app.queryByLabelText('Password')).toBeNull()
})

test('the breadcrumb returns to an ancestor', async () => {
  const { app } = await renderLibrary({ Minutes: { 2026: {}, 'June.txt': '' } })
  await app.press(/^Minutes/)
  await app.press(/^2026/)

  await app.press('Minutes', 'link')

  expect(app.getByText('June.txt')).toBeOnTheScreen()
})

test('the chosen sort survives a relaunch', async () => {
  const { app } = await renderLibrary({ 'large.txt': 'many bytes', 'small.txt': '1' })
  await app.press('Sort by Name, Ascending')
  await app.press('Size', 'radio')

  const relaunchedApp = await app.relaunchApp()

  expect(getFileNames(relaunchedApp)).toEqual(['small.txt', 'large.txt'])
})

test('the page of a deleted directory links to the root directory', async () => {
  const { app, items } = await renderLibrary({ Minutes: {}, 'a.txt': '' })
  await app.press(/^Minutes/)

  await act(() => dispatchChange(app.device, deleteRequested({ itemIds: [items.Minutes.id] })))
  await app.press('Show all files')

  expect(app.getByText('a.txt')).toBeOnTheScreen()
})

test('the breadcrumb follows a directory that is moved while it is open', async () => {
  const { app, items } = await renderLibrary({ Minutes: {}, Old: {} })
  await app.press(/^Minutes/)

  await act(() => dispatchChange(app.device, moveRequested({ itemIds: [items.Minutes.id], parentId: items.Old.id })))

  expect(app.getByRole('link', { name: 'Old' })).toBeOnTheScreen()
})

test('an image has a thumbnail unless it expires', async () => {
  const { app, items } = await renderLibrary({ 'public.jpg': 'image' })

  await act(() => storeItems(app.device, { 'secret.jpg': 'image' }, getExpiringFields()))

  const imageUris = app.UNSAFE_getAllByType(Image).map(({ props }) => props.source.uri)
  expect(imageUris).toEqual([expect.stringContaining(items['public.jpg'].id)])
})

describe('search', () => {
  async function searchLibrary (query) {
    const { app } = await renderLibrary({ Minutes: { 2026: { 'May.txt': '', 'June.txt': '' } } })
    await app.press('Search')
    await app.typeText('Search all files', query)
    return app
  }

  test('shows the directory of each result', async () => {
    const app = await searchLibrary('may')

    expect(app.getByRole('button', { name: /^May\.txt/ })).toHaveTextContent(/In Minutes \/ 2026/)
  })

  test('opens the directory of a result from its menu', async () => {
    const app = await searchLibrary('may')

    await app.press('More actions for May.txt')
    await app.press('Show in folder')

    expect(getFileNames(app)).toEqual(['June.txt', 'May.txt'])
  })

  test('says when nothing matches', async () => {
    const app = await searchLibrary('holiday')

    expect(app.getByText('No matches')).toBeOnTheScreen()
  })
})
