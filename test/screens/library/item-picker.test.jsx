import { getExpiringFields, renderLibrary } from '#test/support/render-library.js'
import { createExternalFiles } from '#test/support/test-device.js'

async function openItemPicker (tree, fields) {
  const { app } = await renderLibrary(tree, fields)
  await app.openTab('Send')
  await app.press('Add files')
  return app
}

test('sums the files that are checked in different directories', async () => {
  const app = await openItemPicker({ 'a.txt': '123', Minutes: { 'May.txt': '4567' } })

  await app.press(/^a\.txt/, 'checkbox')
  await app.press('Open Minutes')
  await app.press(/^May\.txt/, 'checkbox')

  expect(app.getByText('2 files · 7 B')).toBeOnTheScreen()
})

test('shows the files of a checked directory as checked', async () => {
  const app = await openItemPicker({ Minutes: { 'May.txt': '' } })

  await app.press(/^Minutes/, 'checkbox')
  await app.press('Open Minutes')

  expect(app.getByRole('checkbox', { name: /^May\.txt/ })).toBeChecked()
})

test('disables an expiring file', async () => {
  const app = await openItemPicker({ 'secret.txt': '' }, getExpiringFields())

  expect(app.getByRole('checkbox', { name: /^secret\.txt/ })).toBeDisabled()
})

test('checks a file that is imported from the picker', async () => {
  const app = await openItemPicker({})
  app.device.services.picker.queueSelection(createExternalFiles({ 'a.txt': '' }))

  await app.press('Import')

  expect(await app.findByRole('checkbox', { name: /^a\.txt/ })).toBeChecked()
})
