import { selectIsLocked } from '#core/app-lock/index.js'
import { selectTransportStatus, TransportKind, transportRequested, TransportStatus } from '#core/connectivity/index.js'
import { AppState } from '#shared/services.js'
import { startDeviceWithLock } from '#test/support/app-lock.js'
import { waitUntil } from '#test/support/wait-until.js'

async function startDeviceWithFailedWatcher () {
  const device = await startDeviceWithLock()
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {})
  jest.spyOn(device.services.bluetoothCentral, 'subscribeToState').mockImplementationOnce(() => {
    throw new Error('the native module is not available')
  })
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'performance'] })
  device.dispatch(transportRequested(TransportKind.BLUETOOTH))
  await waitUntil(() => logError.mock.calls.length > 0)
  return device
}

afterEach(() => {
  jest.useRealTimers()
  jest.restoreAllMocks()
})

test('engages the lock after another watcher has thrown', async () => {
  const device = await startDeviceWithFailedWatcher()

  device.services.appState.setState(AppState.BACKGROUND)

  expect(device.select(selectIsLocked)).toBe(true)
})

test('restarts a watcher that has thrown', async () => {
  const device = await startDeviceWithFailedWatcher()

  await jest.runOnlyPendingTimersAsync()
  device.dispatch(transportRequested(TransportKind.BLUETOOTH))
  await jest.runOnlyPendingTimersAsync()

  expect(device.select(selectTransportStatus, TransportKind.BLUETOOTH)).toBe(TransportStatus.READY)
})
