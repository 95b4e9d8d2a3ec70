// Drives a BluetoothCentral and a BluetoothPeripheral directly, below the transport.
import { createScopedController, registerCleanup } from './cleanup.js'
import { waitUntil } from './wait-until.js'

/** Resolves to the GattServer, with the `packets` that it has received as arrays. */
export async function startPeripheral (peripheral) {
  const controller = createScopedController()
  const packets = []
  const server = await peripheral.startAdvertising({ onPacket: (packet) => packets.push([...packet]), signal: controller.signal })
  return { ...server, packets, stop: () => controller.abort() }
}

export async function scanDeviceIds (central) {
  const controller = new AbortController()
  const deviceIds = new Set()
  central.startScan({ onDevice: (deviceId) => deviceIds.add(deviceId), onError: jest.fn(), signal: controller.signal })
  await waitUntil(() => deviceIds.size > 0)
  controller.abort()
  return [...deviceIds]
}

/** Resolves to the GattLink to `knownDeviceId` or to the first device found, with the `packets` that it has received. */
export async function connectCentral (central, knownDeviceId) {
  const deviceId = knownDeviceId ?? (await scanDeviceIds(central))[0]
  const packets = []
  const onDisconnect = jest.fn()
  const link = await central.connectDevice({ deviceId, onPacket: (packet) => packets.push([...packet]), onDisconnect })
  registerCleanup(link.disconnect)
  return { ...link, deviceId, packets, onDisconnect }
}
