import { act } from '@testing-library/react-native'

import { expiryCheckRequested } from '#core/expiry/index.js'
import { createJoinLink, selectAddressPrompt, selectReceiveSession } from '#core/receive-session/index.js'
import { selectSendSession, sendSessionEnded } from '#core/send-session/index.js'
import { WIFI_CONNECTED, WIFI_DISCONNECTED } from '#dev/stand-ins/device-state.js'
import { AppState, BluetoothState, Permission, PermissionStatus, SystemSettingsPage } from '#shared/services.js'
import { LOCK_PASSWORD, startLockedDevice } from '#test/support/app-lock.js'
import { registerCleanup } from '#test/support/cleanup.js'
import { renderApp } from '#test/support/render-app.jsx'
import { completeTransfer, openSession, startDevicePair, startStalledTransfer } from '#test/support/sessions.js'
import { waitUntil } from '#test/support/wait-until.js'

const LINK = createJoinLink({ host: '127.0.0.1', port: 47120 })

async function renderReceive (device) {
  const app = await renderApp(device)
  await app.openTab('Receive')
  return app
}

async function renderReceiverNearSender () {
  const devices = await startDevicePair({ 'a.txt': 'x'.repeat(10_000) })
  return { app: await renderReceive(devices.receiver), ...devices }
}

function denyBluetoothPermission ({ permissions }) {
  permissions.setStatus(Permission.BLUETOOTH, PermissionStatus.DENIED)
}

describe('transport states', () => {
  test('searches again when a Wi-Fi network is joined', async () => {
    const app = await renderReceive()
    app.device.services.network.setState(WIFI_DISCONNECTED)
    await app.findByText('No Wi-Fi network')

    app.device.services.network.setState(WIFI_CONNECTED)

    expect(await app.findByText('Looking nearby')).toBeOnTheScreen()
  })

  test('lists a session once Bluetooth is turned on', async () => {
    const { app, sender, receiver } = await renderReceiverNearSender()
    await openSession(sender, { transport: 'bluetooth' })
    receiver.services.radio.setState(BluetoothState.OFF)
    await app.press('Bluetooth', 'radio')
    await app.findByText('Bluetooth is off')

    receiver.services.radio.setState(BluetoothState.ON)

    expect(await app.findByRole('button', { name: /^Meeting room/ })).toBeOnTheScreen()
  })

  test.each([
    [SystemSettingsPage.BLUETOOTH, 'a radio that is off', ({ radio }) => radio.setState(BluetoothState.OFF)],
    [SystemSettingsPage.APP, 'a denied permission', denyBluetoothPermission]
  ])('opens the %s settings for %s', async (expectedPage, description, configureServices) => {
    const app = await renderReceive()
    configureServices(app.device.services)
    await app.press('Bluetooth', 'radio')

    await app.press('Open Settings')

    expect(app.device.services.permissions.openedSettingsPages).toEqual([expectedPage])
  })

  test('offers Wi-Fi on a device without Bluetooth', async () => {
    const app = await renderReceive()
    app.device.services.radio.setState(BluetoothState.UNSUPPORTED)
    await app.press('Bluetooth', 'radio')

    await app.press('Use Wi-Fi')

    expect(await app.findByText('Looking nearby')).toBeOnTheScreen()
  })

  test('explains an empty list after 10 s', async () => {
    const app = await renderApp()
    jest.useFakeTimers()
    registerCleanup(() => jest.useRealTimers())
    await app.openTab('Receive')
    expect(app.queryByText(/Guest Wi-Fi or a VPN/)).toBeNull()

    await act(async () => jest.advanceTimersByTime(10_000))

    expect(app.getByText(/Guest Wi-Fi or a VPN/)).toBeVisible()
  })
})

describe('joining without discovery', () => {
  test('joins by a typed address', async () => {
    const { app, sender } = await renderReceiverNearSender()
    await openSession(sender)
    const port = await waitUntil(() => sender.select(selectSendSession).port)

    await app.press('Not listed? Enter an address')
    await app.typeText('Address', `127.0.0.1:${port}`)
    await app.press('Join')

    expect(await app.findByText('wants to send 1 file · 10 KB')).toBeOnTheScreen()
  })

  test('a link only fills in the prompt', async () => {
    const app = await renderApp()

    app.device.services.links.emitEvent(LINK)

    await app.findByDisplayValue('127.0.0.1:47120')
    expect(app.device.select(selectReceiveSession)).toBeNull()
  })

  test('a link with a host name is reported as invalid', async () => {
    const app = await renderApp()

    app.device.services.links.emitEvent('handout://join?host=localhost&port=47120')

    expect(await app.findByText('Couldn’t open the link. It isn’t the link of a Handout session.')).toBeOnTheScreen()
  })

  test('a link waits for the unlock', async () => {
    const app = await renderApp(await startLockedDevice())
    app.device.services.links.emitEvent(LINK)
    expect(app.device.select(selectAddressPrompt)).toBeNull()

    await app.typeText('Password', LOCK_PASSWORD)
    await app.press('Unlock')

    expect(await app.findByDisplayValue('127.0.0.1:47120')).toBeOnTheScreen()
  })
})

describe('results', () => {
  test('joins again after space has been freed', async () => {
    const { app, sender, receiver } = await renderReceiverNearSender()
    jest.spyOn(receiver.services.fileSystem, 'getFreeBytes').mockResolvedValueOnce(4000)
    await openSession(sender)
    await app.press(/^Meeting room/)
    await app.findByText(/Free up 6 KB/)

    await app.press('Join again')

    expect(await app.findByRole('button', { name: 'Accept' })).toBeOnTheScreen()
  })

  test('returns to the list after Decline', async () => {
    const { app, sender } = await renderReceiverNearSender()
    await openSession(sender)
    await app.press(/^Meeting room/)

    await app.press('Decline')

    await app.findByText('You declined the files.')
    expect(await app.findByText('Looking nearby')).toBeOnTheScreen()
  })

  test('says that the sender cancelled', async () => {
    const { app, ...devices } = await renderReceiverNearSender()
    await startStalledTransfer(devices, { afterBytes: 4000 })

    devices.sender.dispatch(sendSessionEnded())

    expect(await app.findByText(/^The sender cancelled the session/)).toBeOnTheScreen()
  })

  test('asks for Retry after an interruption', async () => {
    const { app, ...devices } = await renderReceiverNearSender()
    await startStalledTransfer(devices, { afterBytes: 4000 })

    devices.sender.services.appState.setState(AppState.BACKGROUND)

    expect(await app.findByText(/went to the background.*tap Retry/)).toBeOnTheScreen()
  })

  test('"Show files" opens a received directory', async () => {
    const devices = await startDevicePair({ Minutes: { 'May.txt': 'may' } })
    const app = await renderReceive(devices.receiver)
    await completeTransfer(devices)

    await app.press('Show files')

    expect(await app.findByRole('button', { name: 'More actions for May.txt' })).toBeOnTheScreen()
  })

  test('searches again after "Show files"', async () => {
    const { app, ...devices } = await renderReceiverNearSender()
    await completeTransfer(devices)

    await app.press('Show files')
    await app.openTab('Receive')

    expect(await app.findByText('Looking nearby')).toBeOnTheScreen()
  })

  test('marks a received file that has expired as deleted', async () => {
    const { app, ...devices } = await renderReceiverNearSender()
    await completeTransfer(devices, { viewLimitSeconds: 60 })

    devices.receiver.services.clock.advanceTime(60_000)
    devices.receiver.dispatch(expiryCheckRequested())

    expect(await app.findByText('Deleted')).toBeOnTheScreen()
  })

  test('"Show" opens the files of a transfer that finishes on another tab', async () => {
    const { app, ...devices } = await renderReceiverNearSender()
    const { releaseReads } = await startStalledTransfer(devices, { afterBytes: 4000 })
    await app.openTab('Settings')
    await app.findByRole('button', { name: 'Receiving from Meeting room' })

    releaseReads()
    await app.press('Show')

    expect(await app.findByRole('button', { name: /^a\.txt/ })).toBeOnTheScreen()
  })
})
