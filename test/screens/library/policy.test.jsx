import { act } from '@testing-library/react-native'

import { deleteRequested } from '#core/library/index.js'
import { dispatchChange, readLibraryTree } from '#test/support/library.js'
import { applyPolicy } from '#test/support/policy.js'
import { renderLibrary } from '#test/support/render-library.js'

async function renderWithPolicy (rules, tree = { 'a.pdf': '' }) {
  const { app, items } = await renderLibrary(tree)
  await act(() => applyPolicy(app.device, rules))
  return { app, items }
}

test.each([
  ['allowDelete', 'Delete'],
  ['allowSend', 'Send'],
  ['allowEmail', 'E-mail'],
  ['allowOpenIn', 'Open in another app']
])('%s false hides %s in the row menu', async (flag, actionName) => {
  const { app } = await renderWithPolicy({ [flag]: false })

  await app.press('More actions for a.pdf')

  expect(app.getByRole('button', { name: 'Move' })).toBeOnTheScreen()
  expect(app.queryByRole('button', { name: actionName })).toBeNull()
})

test.each([
  ['allowDelete', 'Delete'],
  ['allowSend', 'Send'],
  ['allowEmail', 'Share']
])('%s false hides %s in Edit mode', async (flag, actionName) => {
  const { app } = await renderWithPolicy({ [flag]: false })

  await app.longPress(/^a\.pdf/)

  expect(app.getByRole('button', { name: 'Move' })).toBeOnTheScreen()
  expect(app.queryByRole('button', { name: actionName })).toBeNull()
})

test('allowDelete false refuses a directly dispatched deletion', async () => {
  const { app, items } = await renderWithPolicy({ allowDelete: false })

  await act(() => dispatchChange(app.device, deleteRequested({ itemIds: [items['a.pdf'].id] })))

  expect(app.getByText('Nothing was deleted. Your office’s rules don’t allow this.')).toBeOnTheScreen()
  expect(readLibraryTree(app.device)).toEqual({ 'a.pdf': '' })
})

test('allowReceive false removes Receive from the empty state', async () => {
  const { app } = await renderWithPolicy({ allowReceive: false }, {})

  expect(app.getByText('No files yet — import one.')).toBeOnTheScreen()
  expect(app.queryByRole('button', { name: 'Receive' })).toBeNull()
})
