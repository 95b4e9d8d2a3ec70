import { noop } from 'es-toolkit'
import pLimit from 'p-limit'
import pTimeout from 'p-timeout'
import { Platform } from 'react-native'
import { fromByteArray, toByteArray } from 'react-native-quick-base64'

import { BluetoothErrorCode, GattUuid, MAX_MTU } from '#shared/bluetooth-services.js'
import { AppError, ErrorCode } from '#shared/errors.js'
import { translateErrors } from './translate-errors.js'

const CONNECT_TIMEOUT_MS = 10_000
const DISCOVERY_TIMEOUT_MS = 10_000
const WRITE_TIMEOUT_MS = 2000
const DISCONNECT_TIMEOUT_MS = 2000

// A receiver recreates its service each time that Receive opens, which makes Android's GATT cache stale.
const CONNECTION_OPTIONS = { requestMTU: MAX_MTU, refreshGatt: 'OnConnected', timeout: CONNECT_TIMEOUT_MS }

async function discoverMtu (manager, device) {
  await manager.discoverAllServicesAndCharacteristicsForDevice(device.id)
  // iOS negotiates by itself some time after connecting. There, requestMTUForDevice only reads the result.
  const { mtu } = Platform.OS === 'ios' ? await manager.requestMTUForDevice(device.id, MAX_MTU) : device
  return mtu
}

// iOS releases concurrent writes together when its queue has room for one, and drops the rest.
function createPacketWriter ({ manager, deviceId, isClosed }) {
  const runExclusively = pLimit(1)

  async function writeCharacteristic (packet) {
    if (isClosed()) throw new AppError(BluetoothErrorCode.PACKET_NOT_SENT, `link to deviceId ${deviceId} is closed`)
    const { SERVICE, WRITE_CHARACTERISTIC } = GattUuid
    const base64 = fromByteArray(packet)
    const pendingWrite = manager.writeCharacteristicWithoutResponseForDevice(deviceId, SERVICE, WRITE_CHARACTERISTIC, base64)
    await pTimeout(pendingWrite, { milliseconds: WRITE_TIMEOUT_MS })
  }

  const writePacket = (packet) => runExclusively(writeCharacteristic, packet)
  return translateErrors({ writePacket }, () => BluetoothErrorCode.PACKET_NOT_SENT)
}

/**
 * `onRelease` is called once the native connection is gone, also after a failure to connect.
 * @returns {Promise<import('#shared/bluetooth-services.js').GattLink>}
 */
export async function openGattLink ({ manager, deviceId, onPacket, onDisconnect, onRelease }) {
  const subscriptions = []
  let isClosed = false

  function disconnect () {
    if (isClosed) return
    isClosed = true
    for (const subscription of subscriptions) subscription.remove()
    // It rejects when the device is already disconnected.
    pTimeout(manager.cancelDeviceConnection(deviceId), { milliseconds: DISCONNECT_TIMEOUT_MS }).catch(noop).then(onRelease)
  }

  function handleLinkLoss () {
    if (isClosed) return
    disconnect()
    onDisconnect()
  }

  function handleNotification (error, characteristic) {
    if (error) handleLinkLoss()
    else if (!isClosed && characteristic.value) onPacket(toByteArray(characteristic.value))
  }

  try {
    const device = await manager.connectToDevice(deviceId, CONNECTION_OPTIONS)
    const mtu = await pTimeout(discoverMtu(manager, device), { milliseconds: DISCOVERY_TIMEOUT_MS })
    subscriptions.push(
      manager.onDeviceDisconnected(deviceId, handleLinkLoss),
      manager.monitorCharacteristicForDevice(deviceId, GattUuid.SERVICE, GattUuid.NOTIFY_CHARACTERISTIC, handleNotification)
    )
    return { mtu, disconnect, ...createPacketWriter({ manager, deviceId, isClosed: () => isClosed }) }
  } catch (error) {
    disconnect()
    throw new AppError(ErrorCode.UNREACHABLE, `connection to deviceId ${deviceId} failed: ${error.message}`, { cause: error })
  }
}
