import { readLibraryTree } from '#test/support/library.js'
import { getExpiringFields, renderLibrary } from '#test/support/render-library.js'
import { waitUntil } from '#test/support/wait-until.js'

const ACTION_NAMES = ['Send', 'E-mail', 'Open in another app', 'Share', 'Rename', 'Move', 'Delete']

const getOfferedActions = (app) => ACTION_NAMES.filter((name) => app.queryByRole('button', { name }))

async function openMenu (name, fields) {
  const { app } = await renderLibrary({ 'a.pdf': '', Minutes: { 'May.pdf': '' } }, fields)
  await app.press(`More actions for ${name}`)
  return app
}

test('offers every action for a file', async () => {
  expect(getOfferedActions(await openMenu('a.pdf'))).toEqual(ACTION_NAMES)
})

test('offers neither E-mail nor Open in for a directory', async () => {
  expect(getOfferedActions(await openMenu('Minutes'))).toEqual(['Send', 'Share', 'Rename', 'Move', 'Delete'])
})

test.each(['a.pdf', 'Minutes'])('offers no export for %s when its files expire', async (name) => {
  expect(getOfferedActions(await openMenu(name, getExpiringFields()))).toEqual(['Rename', 'Move', 'Delete'])
})

test('names the sender of a received file', async () => {
  const app = await openMenu('a.pdf', { senderName: 'Front desk' })

  expect(app.getByText(/From Front desk/)).toBeOnTheScreen()
})

test.each([
  ['E-mail', 'emailFile'],
  ['Open in another app', 'openFile'],
  ['Share', 'shareFiles']
])('%s calls %s', async (actionName, expectedMethod) => {
  const app = await openMenu('a.pdf')

  await app.press(actionName)

  expect((await waitUntil(() => app.device.services.share.requests[0])).method).toBe(expectedMethod)
})

test('Move opens the picker for that item', async () => {
  const app = await openMenu('a.pdf')

  await app.press('Move')
  await app.press('Minutes')

  expect(await app.findByText('Moved “a.pdf” to “Minutes”.')).toBeOnTheScreen()
})

test('Delete removes that item after a confirmation', async () => {
  const app = await openMenu('a.pdf')

  await app.press('Delete')
  await app.findByText('Delete 1 item?')
  await app.press('Delete')

  await app.findByText('Deleted “a.pdf”.')
  expect(readLibraryTree(app.device)).toEqual({ Minutes: { 'May.pdf': '' } })
})
