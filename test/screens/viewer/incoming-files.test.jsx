import { LOCK_PASSWORD, startLockedDevice } from '#test/support/app-lock.js'
import { readLibraryTree } from '#test/support/library.js'
import { renderApp } from '#test/support/render-app.jsx'
import { createDevice, createExternalFiles } from '#test/support/test-device.js'

test('imports the file that launched the app', async () => {
  const device = createDevice()
  device.services.externalFiles.emitEvent(createExternalFiles({ 'a.txt': 'content' }))

  const app = await renderApp(device)

  await app.findByText('Imported “a.txt”.')
  expect(readLibraryTree(device)).toEqual({ 'a.txt': 'content' })
})

test('"Show" opens the files that arrive while another tab is open', async () => {
  const app = await renderApp()
  await app.openTab('Settings')

  app.device.services.externalFiles.emitEvent(createExternalFiles({ 'a.txt': '', 'b.txt': '' }))
  await app.findByText('Imported 2 files.')
  await app.press('Show')

  expect(await app.findByRole('button', { name: /^b\.txt/ })).toBeVisible()
})

test('copies an incoming file only after the unlock', async () => {
  const device = await startLockedDevice()
  const copyFile = jest.spyOn(device.services.externalFiles, 'copyFile')
  device.services.externalFiles.emitEvent(createExternalFiles({ 'a.txt': '' }))
  const app = await renderApp(device)
  await app.typeText('Password', LOCK_PASSWORD)
  expect(copyFile).not.toHaveBeenCalled()

  await app.press('Unlock')

  expect(await app.findByText('Imported “a.txt”.')).toBeVisible()
})

test('names an incoming file that cannot be read', async () => {
  const app = await renderApp()
  const [file] = createExternalFiles({ 'a.txt': '' })

  app.device.services.externalFiles.emitEvent([{ ...file, uri: `${file.uri}-missing` }])

  expect(await app.findByText(/^Couldn’t import “a\.txt”/)).toBeVisible()
})
