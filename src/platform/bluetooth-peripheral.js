// Calls the native module of react-native-multi-ble-peripheral directly. Its JavaScript wrapper drops every
// Android write event, whose id is a string, and adds service data that overflows the advertisement.
import pTimeout from 'p-timeout'
import { NativeEventEmitter, NativeModules, Platform } from 'react-native'
import { fromByteArray, toByteArray } from 'react-native-quick-base64'

import { addAbortListener } from '#shared/abort.js'
import { BluetoothErrorCode, GattUuid } from '#shared/bluetooth-services.js'
import { AppError } from '#shared/errors.js'
import { translateErrors } from './translate-errors.js'

const { SERVICE, WRITE_CHARACTERISTIC, NOTIFY_CHARACTERISTIC } = GattUuid
const CharacteristicProperty = Object.freeze({ WRITE_WITHOUT_RESPONSE: 0x04, NOTIFY: 0x10 })
const PERMISSIONS_BY_PLATFORM = { android: { write: 0x10, notify: 0x00 }, ios: { write: 0x02, notify: 0x01 } }
const START_TIMEOUT_MS = 10_000

async function publishService ({ nativeModule, peripheralId }) {
  const permissions = PERMISSIONS_BY_PLATFORM[Platform.OS]
  const addCharacteristic = (...parameters) => nativeModule.addCharacteristic(peripheralId, SERVICE, ...parameters)
  await nativeModule.createPeripheral(peripheralId)
  await nativeModule.addService(peripheralId, SERVICE, true)
  await addCharacteristic(WRITE_CHARACTERISTIC, CharacteristicProperty.WRITE_WITHOUT_RESPONSE, permissions.write)
  await addCharacteristic(NOTIFY_CHARACTERISTIC, CharacteristicProperty.NOTIFY, permissions.notify)
  // A value that is not a string advertises the UUID without service data.
  await nativeModule.startAdvertising(peripheralId, { [SERVICE]: true }, { connectable: true, includeDeviceName: false })
}

async function startAdvertising ({ peripheralId, onPacket, signal }) {
  signal.throwIfAborted()
  const nativeModule = NativeModules.ReactNativeMultiBlePeripheral
  const subscription = new NativeEventEmitter(nativeModule).addListener('onWrite', ({ id, value }) => {
    if (Number(id) === peripheralId && value) onPacket(toByteArray(value))
  })

  // Not `stopAdvertising`, which on Android leaves the GATT server open. It also fails a start that is under way.
  function destroyPeripheral () {
    subscription.remove()
    nativeModule.destroyPeripheral(peripheralId)
  }

  async function notifySubscribers (packet) {
    await nativeModule.sendNotification(peripheralId, SERVICE, NOTIFY_CHARACTERISTIC, fromByteArray(packet), false)
  }

  const removeAbortListener = addAbortListener(signal, destroyPeripheral)
  try {
    await pTimeout(publishService({ nativeModule, peripheralId }), { milliseconds: START_TIMEOUT_MS, signal })
  } catch (error) {
    signal.throwIfAborted()
    removeAbortListener()
    destroyPeripheral()
    throw new AppError(BluetoothErrorCode.ADVERTISING_FAILED, `startAdvertising failed: ${error.message}`, { cause: error })
  }
  return translateErrors({ notifySubscribers }, () => BluetoothErrorCode.PACKET_NOT_SENT)
}

/** @returns {import('#shared/bluetooth-services.js').BluetoothPeripheral} */
export function createBluetoothPeripheral () {
  // A new id each time keeps the late events of a destroyed peripheral apart.
  let peripheralCount = 0
  return {
    startAdvertising (options) {
      peripheralCount += 1
      return startAdvertising({ peripheralId: peripheralCount, ...options })
    }
  }
}
