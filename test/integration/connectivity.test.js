import { selectTransportStatus, TransportKind, transportRequested, TransportStatus } from '#core/connectivity/index.js'
import { WIFI_DISCONNECTED, WIFI_OFF } from '#dev/stand-ins/device-state.js'
import { AppState, BluetoothState, Permission, PermissionStatus } from '#shared/services.js'
import { createDevice } from '#test/support/test-device.js'
import { waitUntil } from '#test/support/wait-until.js'

const { WIFI, BLUETOOTH } = TransportKind
const { DENIED, GRANTED, UNDETERMINED } = PermissionStatus
const WIFI_UNKNOWN = { ...WIFI_OFF, isWifiEnabled: null }

async function startConfiguredDevice (configureServices) {
  const device = createDevice()
  configureServices(device.services)
  await device.startApp()
  return device
}

function denyBluetoothPermission ({ permissions }) {
  permissions.setStatus(Permission.BLUETOOTH, DENIED)
}

async function waitForStatus (device, transport) {
  await waitUntil(() => device.select(selectTransportStatus, transport) !== TransportStatus.CHECKING)
  return device.select(selectTransportStatus, transport)
}

test.each([
  [WIFI, TransportStatus.READY, 'on a network', () => {}],
  [WIFI, TransportStatus.NO_NETWORK, 'without a network', ({ network }) => network.setState(WIFI_DISCONNECTED)],
  [WIFI, TransportStatus.RADIO_OFF, 'with its radio off', ({ network }) => network.setState(WIFI_OFF)],
  [BLUETOOTH, TransportStatus.READY, 'without a network', ({ network }) => network.setState(WIFI_DISCONNECTED)],
  [BLUETOOTH, TransportStatus.READY, 'with an unknown Wi-Fi radio', ({ network }) => network.setState(WIFI_UNKNOWN)],
  [BLUETOOTH, TransportStatus.WIFI_RADIO_OFF, 'with the Wi-Fi radio off', ({ network }) => network.setState(WIFI_OFF)],
  [BLUETOOTH, TransportStatus.RADIO_OFF, 'with its radio off', ({ radio }) => radio.setState(BluetoothState.OFF)],
  [BLUETOOTH, TransportStatus.UNSUPPORTED, 'without a radio', ({ radio }) => radio.setState(BluetoothState.UNSUPPORTED)],
  [BLUETOOTH, TransportStatus.PERMISSION_DENIED, 'when denied', denyBluetoothPermission]
])('%s has status %s %s', async (transport, expectedStatus, description, configureServices) => {
  const device = await startConfiguredDevice(configureServices)

  device.dispatch(transportRequested(transport))

  expect(await waitForStatus(device, transport)).toBe(expectedStatus)
})

test('asks for no permission before a transport is requested', async () => {
  const device = await startConfiguredDevice(({ permissions }) => permissions.setStatus(Permission.BLUETOOTH, UNDETERMINED))

  expect(await waitForStatus(device, BLUETOOTH)).toBe(TransportStatus.PERMISSION_REQUIRED)
})

test('asks for the permission of a requested transport', async () => {
  const device = await startConfiguredDevice(({ permissions }) => permissions.setStatus(Permission.BLUETOOTH, UNDETERMINED))

  device.dispatch(transportRequested(BLUETOOTH))

  await waitUntil(() => device.select(selectTransportStatus, BLUETOOTH) === TransportStatus.READY)
})

test('notices a permission that was granted in the system settings', async () => {
  const device = await startConfiguredDevice(({ permissions }) => permissions.setStatus(Permission.LOCAL_NETWORK, DENIED))
  const { appState, permissions } = device.services
  await waitForStatus(device, WIFI)

  appState.setState(AppState.BACKGROUND)
  permissions.setStatus(Permission.LOCAL_NETWORK, GRANTED)
  appState.setState(AppState.ACTIVE)

  await waitUntil(() => device.select(selectTransportStatus, WIFI) === TransportStatus.READY)
})
