import { once } from 'es-toolkit'
import { BleErrorCode, BleManager, ScanMode, State } from 'react-native-ble-plx'

import { addAbortListener } from '#shared/abort.js'
import { BluetoothErrorCode, GattUuid } from '#shared/bluetooth-services.js'
import { AppError, ErrorCode } from '#shared/errors.js'
import { BluetoothState } from '#shared/services.js'
import { openGattLink } from './bluetooth-gatt-link.js'

const SCAN_OPTIONS = { scanMode: ScanMode.LowLatency, allowDuplicates: true }
// Android downgrades a long scan until it reports almost nothing, and a session can stay open for hours.
const SCAN_RESTART_INTERVAL_MS = 4 * 60_000

const BLUETOOTH_STATES = {
  [State.PoweredOn]: BluetoothState.ON,
  [State.PoweredOff]: BluetoothState.OFF,
  [State.Unauthorized]: BluetoothState.UNAUTHORIZED,
  [State.Unsupported]: BluetoothState.UNSUPPORTED
}

// The scan reports these too, possibly before `subscribeToState` does.
const RADIO_OFF_ERROR_CODES = [
  BleErrorCode.BluetoothPoweredOff,
  BleErrorCode.BluetoothResetting,
  BleErrorCode.BluetoothInUnknownState
]

const SCAN_ERROR_CODES = {
  [BleErrorCode.BluetoothUnauthorized]: ErrorCode.PERMISSION_DENIED,
  [BleErrorCode.LocationServicesDisabled]: BluetoothErrorCode.LOCATION_DISABLED
}

function startScan ({ manager, onDevice, onError, signal }) {
  function handleError (error) {
    if (signal.aborted || RADIO_OFF_ERROR_CODES.includes(error.errorCode)) return
    const code = SCAN_ERROR_CODES[error.errorCode] ?? BluetoothErrorCode.SCAN_FAILED
    onError(new AppError(code, `scan failed with errorCode ${error.errorCode}: ${error.message}`, { cause: error }))
  }

  const handleScanResult = (error, device) => error ? handleError(error) : onDevice(device.id)
  const startNativeScan = () => manager.startDeviceScan([GattUuid.SERVICE], SCAN_OPTIONS, handleScanResult).catch(handleError)
  const stopNativeScan = () => manager.stopDeviceScan().catch(handleError)

  startNativeScan()
  const restartTimer = setInterval(() => {
    stopNativeScan()
    startNativeScan()
  }, SCAN_RESTART_INTERVAL_MS)
  addAbortListener(signal, () => {
    clearInterval(restartTimer)
    stopNativeScan()
  })
}

/** @returns {import('#shared/bluetooth-services.js').BluetoothCentral} */
export function createBluetoothCentral () {
  // Constructing the manager shows the iOS permission prompt.
  const getManager = once(() => new BleManager())
  const linkedDeviceIds = new Set()

  function subscribeToState (listener) {
    const handleState = (state) => listener(BLUETOOTH_STATES[state] ?? BluetoothState.UNKNOWN)
    const subscription = getManager().onStateChange(handleState, true)
    return () => subscription.remove()
  }

  async function connectDevice ({ deviceId, onPacket, onDisconnect }) {
    // On Android, the library would disconnect the existing link.
    if (linkedDeviceIds.has(deviceId)) throw new AppError(ErrorCode.UNREACHABLE, `deviceId ${deviceId} is already linked`)
    linkedDeviceIds.add(deviceId)
    const onRelease = () => linkedDeviceIds.delete(deviceId)
    return openGattLink({ manager: getManager(), deviceId, onPacket, onDisconnect, onRelease })
  }

  return { subscribeToState, connectDevice, startScan: (options) => startScan({ manager: getManager(), ...options }) }
}
