// The two Bluetooth Low Energy roles, at the level of packets. Either direction may lose a packet, but never reorders.

/** The GATT service that a receiver advertises. A change to the packet format needs a new SERVICE. */
export const GattUuid = Object.freeze({
  SERVICE: '8c1f6a40-5d3b-4e79-9b62-7a0e4d91c3f5',
  WRITE_CHARACTERISTIC: '8c1f6a41-5d3b-4e79-9b62-7a0e4d91c3f5',
  NOTIFY_CHARACTERISTIC: '8c1f6a42-5d3b-4e79-9b62-7a0e4d91c3f5'
})

export const BluetoothErrorCode = Object.freeze({
  ADVERTISING_FAILED: 'bluetooth-advertising-failed',
  BUSY: 'bluetooth-busy',
  INVALID_HANDSHAKE: 'bluetooth-invalid-handshake',
  LOCATION_DISABLED: 'bluetooth-location-disabled',
  PACKET_NOT_SENT: 'bluetooth-packet-not-sent',
  SCAN_FAILED: 'bluetooth-scan-failed',
  UNAVAILABLE: 'bluetooth-unavailable'
})

export const MIN_MTU = 23
export const MAX_MTU = 517

const ATT_HEADER_BYTES = 3
const MAX_ATTRIBUTE_BYTES = 512

export function getMaxPacketBytes (mtu) {
  return Math.min(mtu - ATT_HEADER_BYTES, MAX_ATTRIBUTE_BYTES)
}

/**
 * The first call of any member may show the iOS permission prompt.
 * @typedef {object} BluetoothCentral
 * @property {import('./services.js').Subscribe<string>} subscribeToState Reports the current BluetoothState first.
 * @property {(options: ScanOptions) => void} startScan
 *   Reports every advertisement of the service, so a device repeats, and under a new `deviceId` after an address rotation.
 *   One scan at a time, and only while the radio is on. It ends without an error when `signal` aborts or the radio turns off.
 *   `onError` gets SCAN_FAILED, LOCATION_DISABLED or PERMISSION_DENIED.
 * @property {(options: ConnectOptions) => Promise<GattLink>} connectDevice
 *   Connects and subscribes to notifications, of which the first may be missed. Rejects with UNREACHABLE after its own
 *   timeout, and at once if `deviceId` is already linked. `onDisconnect` is not called for a local `disconnect`.
 *
 * @typedef {{ onDevice: (deviceId: string) => void, onError: (error: Error) => void, signal: AbortSignal }} ScanOptions
 * @typedef {{ deviceId: string, onPacket: PacketListener, onDisconnect: () => void }} ConnectOptions
 * @typedef {(packet: Uint8Array) => void} PacketListener
 */

/**
 * @typedef {object} GattLink
 * @property {number} mtu
 * @property {(packet: Uint8Array) => Promise<void>} writePacket
 *   Writes without response, in call order. Resolves when the radio can take more, or rejects with PACKET_NOT_SENT.
 * @property {() => void} disconnect
 */

/**
 * A peripheral is not told which central wrote a packet, nor that one has disconnected.
 * @typedef {object} BluetoothPeripheral
 * @property {(options: { onPacket: PacketListener, signal: AbortSignal }) => Promise<GattServer>} startAdvertising
 *   Serves and advertises the service until `signal` aborts or the radio turns off. Rejects with ADVERTISING_FAILED.
 *
 * @typedef {object} GattServer
 * @property {(packet: Uint8Array) => Promise<void>} notifySubscribers
 *   Every linked central gets the packet. Rejects with PACKET_NOT_SENT.
 */
