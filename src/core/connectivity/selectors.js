import { TransportKind } from '#protocols/transport.js'
import { BluetoothState, Permission, PermissionStatus } from '#shared/services.js'

export const TransportStatus = Object.freeze({
  READY: 'ready',
  CHECKING: 'checking',
  PERMISSION_REQUIRED: 'permissionRequired',
  PERMISSION_DENIED: 'permissionDenied',
  RADIO_OFF: 'radioOff',
  /** Bluetooth is on, but needs the Wi-Fi radio too. */
  WIFI_RADIO_OFF: 'wifiRadioOff',
  NO_NETWORK: 'noNetwork',
  UNSUPPORTED: 'unsupported'
})

export const selectIsOnline = (state) => state.connectivity.network.isOnline
export const selectIsWifiConnected = (state) => state.connectivity.network.isWifiConnected
export const selectIpAddress = (state) => state.connectivity.network.ipAddress

/** True while the app is in the background for a cause other than its own system dialog. */
export const selectIsSuspended = (state) => state.connectivity.isSuspended

/** Returns a PermissionStatus, or null before the first check. */
export const selectPermissionStatus = (state, permission) => state.connectivity.permissionStatuses[permission] ?? null

const TRANSPORT_STATUS_BY_PERMISSION_STATUS = {
  [PermissionStatus.GRANTED]: TransportStatus.READY,
  [PermissionStatus.UNDETERMINED]: TransportStatus.PERMISSION_REQUIRED,
  [PermissionStatus.DENIED]: TransportStatus.PERMISSION_DENIED,
  [PermissionStatus.UNAVAILABLE]: TransportStatus.UNSUPPORTED
}

const TRANSPORT_STATUS_BY_BLUETOOTH_STATE = {
  [BluetoothState.ON]: TransportStatus.READY,
  [BluetoothState.UNKNOWN]: TransportStatus.CHECKING,
  [BluetoothState.OFF]: TransportStatus.RADIO_OFF,
  [BluetoothState.UNAUTHORIZED]: TransportStatus.PERMISSION_DENIED,
  [BluetoothState.UNSUPPORTED]: TransportStatus.UNSUPPORTED
}

export const PERMISSION_BY_TRANSPORT = {
  [TransportKind.WIFI]: Permission.LOCAL_NETWORK,
  [TransportKind.BLUETOOTH]: Permission.BLUETOOTH
}

/** Returns READY, or the first TransportStatus that keeps `transport` from working. */
export function selectTransportStatus (state, transport) {
  const { network, bluetoothState } = state.connectivity
  const permissionStatus = selectPermissionStatus(state, PERMISSION_BY_TRANSPORT[transport])
  const status = TRANSPORT_STATUS_BY_PERMISSION_STATUS[permissionStatus] ?? TransportStatus.CHECKING
  if (status !== TransportStatus.READY) return status

  // iOS does not report the Wi-Fi radio, and an unknown state does not block.
  const isWifiOff = network.isWifiEnabled === false
  if (transport === TransportKind.BLUETOOTH) {
    if (isWifiOff && bluetoothState === BluetoothState.ON) return TransportStatus.WIFI_RADIO_OFF
    return TRANSPORT_STATUS_BY_BLUETOOTH_STATE[bluetoothState]
  }
  if (network.isWifiConnected) return TransportStatus.READY
  return isWifiOff ? TransportStatus.RADIO_OFF : TransportStatus.NO_NETWORK
}

export function selectIsTransportUsable (state, transport) {
  return !selectIsSuspended(state) && selectTransportStatus(state, transport) === TransportStatus.READY
}
