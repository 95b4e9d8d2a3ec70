import { act, fireEvent } from '@testing-library/react-native'

import { saveHostKey, selectServer } from '#core/servers/index.js'
import { WIFI_OFF } from '#dev/stand-ins/device-state.js'
import { AppError, ErrorCode } from '#shared/errors.js'
import { Permission, PermissionStatus } from '#shared/services.js'
import { renderApp } from '#test/support/render-app.jsx'
import { HOST_KEY, startDeviceWithServer } from '#test/support/servers.js'

async function openServerTab (serverOptions) {
  const context = await startDeviceWithServer(serverOptions)
  const app = await renderApp(context.device)
  await app.openTab('Server')
  return { ...context, app }
}

async function chooseMenuAction (app, actionName) {
  await app.press('More actions for Head office')
  await app.press(actionName)
}

describe('the form', () => {
  test('splits a pasted URL into its fields', async () => {
    const { app } = await openServerTab()
    await app.press('Add server')

    await app.typeText('Host', ' https://nas.example.com:5006/Team%20files ')
    await act(async () => fireEvent(app.getByLabelText('Host'), 'blur'))

    const values = ['Host', 'Port', 'Start folder'].map((label) => app.getByLabelText(label).props.value)
    expect(values).toEqual(['nas.example.com', '5006', '/Team files'])
    expect(app.getByRole('radio', { name: 'WebDAV' })).toBeChecked()
  })

  test('refuses http:// with the reason', async () => {
    const { app } = await openServerTab()
    await app.press('Add server')

    await app.typeText('Host', 'http://nas.example.com')
    await app.press('Save')

    expect(await app.findByText(/password unencrypted/)).toBeOnTheScreen()
  })

  test('asks for the password again when the host changes', async () => {
    const { app } = await openServerTab()
    await chooseMenuAction(app, 'Edit server')

    await app.typeText('Host', 'other.example.com')
    await app.press('Save')

    expect(await app.findByText('Enter the password for the new address.')).toBeOnTheScreen()
  })

  test('asks before Back discards typed text', async () => {
    const { app } = await openServerTab()
    await app.press('Add server')
    await app.typeText('Host', 'nas')

    await app.pressBack()
    await app.press('Keep editing')

    expect(app.getByLabelText('Host')).toHaveDisplayValue('nas')
  })

  test('keeps typed text when saving fails', async () => {
    const { app, device } = await openServerTab()
    await chooseMenuAction(app, 'Edit server')
    jest.spyOn(device.services.storage, 'setMany').mockRejectedValue(new AppError(ErrorCode.STORAGE_FAILED, 'setMany failed'))

    await app.typeText('Name', 'Renamed')
    await app.press('Save')

    expect(await app.findByText(/Couldn’t save the server/)).toBeOnTheScreen()
    expect(app.getByLabelText('Name')).toHaveDisplayValue('Renamed')
  })

  test('prompts for the new host key after the saved one is forgotten', async () => {
    const { app, device, serverId } = await openServerTab({ hostKey: { ...HOST_KEY, fingerprint: 'SHA256:changed' } })
    await device.store.runSaga(saveHostKey, serverId, HOST_KEY)

    await chooseMenuAction(app, 'Edit server')
    await app.press('Forget fingerprint')
    await app.press('Forget')
    await app.press('Back')
    await app.press(/^Head office/)

    expect(await app.findByText('Trust this server?')).toBeOnTheScreen()
  })
})

test('removes a server after a confirmation', async () => {
  const { app } = await openServerTab()

  await chooseMenuAction(app, 'Remove')
  await app.press('Remove')

  expect(await app.findByText('No server yet')).toBeOnTheScreen()
})

test('saves no host key that the user declines', async () => {
  const { app, device, serverId } = await openServerTab({ hostKey: HOST_KEY })

  await app.press(/^Head office/)
  await app.press('Cancel')

  expect(device.select(selectServer, serverId).hostKeyFingerprint).toBeNull()
})

test.each([
  ['unreachable', 'Server unreachable — VPN or network may block this connection.', 'Try again'],
  ['authentication-failed', /refused the user name or password/, 'Edit server'],
  ['untrusted-certificate', /doesn’t trust the server’s certificate/, 'Try again'],
  ['access-denied', /no permission/, 'Edit server'],
  ['path-not-found', /wasn’t found/, 'Edit server'],
  ['not-webdav', /Not a WebDAV address/, 'Edit server'],
  ['unsupported-authentication', /sign-in method/, 'Edit server']
])('explains %s and offers the next step', async (errorCode, expectedText, expectedButtonName) => {
  const { app } = await openServerTab({ errorCode })

  await app.press(/^Head office/)

  expect(await app.findByText(expectedText)).toBeOnTheScreen()
  expect(app.getByRole('button', { name: expectedButtonName })).toBeOnTheScreen()
})

test('asks for a password that the keychain has lost', async () => {
  const { app, device, serverId } = await openServerTab()
  await device.services.keychain.removeSecret(device.select(selectServer, serverId).credentialRef)

  await app.press(/^Head office/)

  expect(await app.findByText(/no longer on this device/)).toBeOnTheScreen()
})

test('offers Settings when a server is unreachable without the local network permission', async () => {
  const { app, device } = await openServerTab({ errorCode: ErrorCode.UNREACHABLE })
  device.services.permissions.setStatus(Permission.LOCAL_NETWORK, PermissionStatus.DENIED)

  await app.press(/^Head office/)
  await app.press('Open Settings')

  expect(device.services.permissions.openedSettingsPages).toEqual(['app'])
})

test('stops connecting on request', async () => {
  const { app } = await openServerTab({ isStalled: true })

  await app.press(/^Head office/)
  await app.press('Stop connecting')

  expect(app.queryByText('Connecting…')).toBeNull()
})

test('disables the servers offline and says why', async () => {
  const { app, device } = await openServerTab()

  device.services.network.setState(WIFI_OFF)

  expect(await app.findByText(/This device is offline/)).toBeOnTheScreen()
  expect(app.getByRole('button', { name: /^Head office/ })).toBeDisabled()
})
