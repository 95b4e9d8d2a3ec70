import { TransportKind } from '#protocols/transport.js'

/** Exceeding one of these shows a warning, and never stops a transfer. */
export const RECOMMENDED_LIMITS = Object.freeze({
  [TransportKind.WIFI]: { peerCount: 5, totalBytes: 2_000_000 },
  [TransportKind.BLUETOOTH]: { peerCount: 3, totalBytes: 1_000_000 }
})

// Published figures for Bluetooth LE accessories range from 10 to 40 kB/s.
const BLUETOOTH_BYTES_PER_SECOND = 20_000

/** The estimate for one receiver. Receivers share the radio, so the total is this times their count. */
export function estimateBluetoothSeconds (totalBytes) {
  return totalBytes / BLUETOOTH_BYTES_PER_SECOND
}
