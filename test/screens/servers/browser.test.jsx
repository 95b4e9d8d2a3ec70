import { act } from '@testing-library/react-native'
import { RefreshControl } from 'react-native'

import { selectServerSession, SessionStatus } from '#core/remote-browser/index.js'
import { WIFI_CONNECTED, WIFI_OFF } from '#dev/stand-ins/device-state.js'
import { readLibraryTree, storeItems } from '#test/support/library.js'
import { renderApp } from '#test/support/render-app.jsx'
import { startDeviceWithServer } from '#test/support/servers.js'

async function openBrowser (serverOptions) {
  const context = await startDeviceWithServer({ files: { 'a.txt': 'A', 'b.txt': 'B', 'Docs/2027/c.txt': 'C' }, ...serverOptions })
  await storeItems(context.device, { Inbox: {}, 'mine.txt': 'Mine' })
  const app = await renderApp(context.device)
  await app.openTab('Server')
  await app.press(/^Head office/)
  await app.findByText('a.txt')
  return { ...context, app }
}

test('goes up one directory on Back', async () => {
  const { app } = await openBrowser()
  await app.press(/^Docs/)
  await app.press(/^2027/)
  await app.findByText('c.txt')

  await app.pressBack()

  expect(app.getByRole('button', { name: /^2027/ })).toBeOnTheScreen()
})

test('returns to the start directory through the breadcrumb', async () => {
  const { app } = await openBrowser()
  await app.press(/^Docs/)
  await app.press(/^2027/)

  await app.press('Head office', 'link')

  expect(app.getByText('a.txt')).toBeOnTheScreen()
})

test('disconnects on Back from the start directory', async () => {
  const { app, device } = await openBrowser()

  await app.pressBack()

  expect(device.select(selectServerSession).status).toBe(SessionStatus.CLOSED)
})

test('sorts in the chosen order, directories first', async () => {
  const { app } = await openBrowser()

  await app.press(/^Sort by/)
  await app.press('Descending', 'radio')

  expect(app.getAllByText(/^(Docs|.\.txt)$/).map((text) => text.props.children)).toEqual(['Docs', 'b.txt', 'a.txt'])
})

test('lists a new file after a pull to refresh', async () => {
  const { app, server } = await openBrowser()
  server.tree.writeFile('new.txt', 'N')

  await act(async () => app.UNSAFE_getByType(RefreshControl).props.onRefresh())

  expect(await app.findByText('new.txt')).toBeOnTheScreen()
})

test('shows skeleton rows while a directory loads', async () => {
  const { app, server } = await openBrowser()
  server.isStalled = true

  await app.press(/^Docs/)

  expect(app.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen()
})

test('lists a directory on Try again after a failure', async () => {
  const { app, server } = await openBrowser()
  server.errorCode = 'access-denied'
  await app.press(/^Docs/)
  await app.findByText(/no permission/)
  server.errorCode = null

  await app.press('Try again')

  expect(await app.findByText('2027')).toBeOnTheScreen()
})

test('downloads the selection into the chosen directory', async () => {
  const { app, device } = await openBrowser()

  await app.longPress(/^a\.txt/)
  await app.press(/^Docs/, 'checkbox')
  await app.press('Download')
  await app.press('Inbox')

  expect(await app.findByText('Downloaded 2 files.')).toBeOnTheScreen()
  expect(readLibraryTree(device).Inbox).toEqual({ 'a.txt': 'A', Docs: { 2027: { 'c.txt': 'C' } } })
})

test('lists an uploaded file', async () => {
  const { app } = await openBrowser()

  await app.press('Upload')
  await app.press(/^mine\.txt/, 'checkbox')
  await app.press('Upload here')

  expect(await app.findByRole('button', { name: 'Download mine.txt' })).toBeOnTheScreen()
})

test('cancels a download from the panel on another tab', async () => {
  const { app, server } = await openBrowser()
  server.isStalled = true
  await app.press(/^a\.txt/)
  await app.press('All files')
  await app.openTab('Settings')
  await app.findByRole('button', { name: 'Downloading 1 of 1' })

  await app.press('Cancel')

  expect(await app.findByText('Download cancelled.')).toBeOnTheScreen()
})

test('returns to the open directory from the panel on another tab', async () => {
  const { app, server } = await openBrowser()
  await app.press(/^Docs/)
  await app.press('Download 2027')
  server.isStalled = true
  await app.press('All files')
  await app.openTab('Settings')

  await app.press('Preparing download')

  expect(app.getByText('2027')).toBeOnTheScreen()
})

test('disables Download and Upload offline and says why', async () => {
  const { app, device } = await openBrowser()

  device.services.network.setState(WIFI_OFF)

  expect(await app.findByText(/This device is offline/)).toBeOnTheScreen()
  expect(app.getByRole('button', { name: 'Upload' })).toBeDisabled()
  expect(app.getByRole('button', { name: 'Download a.txt' })).toBeDisabled()
})

test('lists a directory that was opened offline once the network returns', async () => {
  const { app, device } = await openBrowser()
  device.services.network.setState(WIFI_OFF)
  await app.press(/^Docs/)
  await app.findByText('You’re offline')

  device.services.network.setState(WIFI_CONNECTED)

  expect(await app.findByText('2027')).toBeOnTheScreen()
})

test('hides Upload when allowUpload is false', async () => {
  const { app } = await openBrowser({ rootPolicy: '{ "allowUpload": false }' })

  expect(app.queryByRole('button', { name: 'Upload' })).toBeNull()
})

test('hides every way to download when allowDownload is false', async () => {
  const { app } = await openBrowser({ rootPolicy: '{ "allowDownload": false }' })

  expect(app.queryAllByRole('button', { name: /^(Download|Select|a\.txt)/ })).toEqual([])
})
