// NativeModules.ReactNativeMultiBlePeripheral over a simulated radio, after the library's Swift and Kotlin.
import { DeviceEventEmitter, Platform } from 'react-native'

import { GattUuid } from '#shared/bluetooth-services.js'

const WRITE_WITHOUT_RESPONSE_PROPERTY = 0x04
const NOTIFY_PROPERTY = 0x10
const WRITE_PERMISSIONS = { ios: 0x02, android: 0x10 }

function isWritable ({ properties, permissions } = {}) {
  return Boolean(properties & WRITE_WITHOUT_RESPONSE_PROPERTY) && permissions === WRITE_PERMISSIONS[Platform.OS]
}

// An Android advertisement has 31 bytes, of which the flags and a 128-bit UUID take 21.
function isAdvertisementTooLarge (advertisedServices, { includeDeviceName = true }) {
  return Platform.OS === 'android' && (includeDeviceName || typeof advertisedServices[GattUuid.SERVICE] === 'string')
}

/** Behaves as on `Platform.OS`. `peripherals` is for tests and is not a native member. */
export function createFakeMultiBlePeripheral ({ radio }) {
  const peripherals = new Map()

  function getPeripheral (id) {
    if (!peripherals.has(id)) throw new Error('Peripheral id does not exist')
    return peripherals.get(id)
  }

  async function startAdvertising (id, advertisedServices, options) {
    const peripheral = getPeripheral(id)
    if (isAdvertisementTooLarge(advertisedServices, options)) throw new Error('Error on advertising, code 1')
    if (!(GattUuid.SERVICE in advertisedServices)) return

    function onPacket (packet) {
      if (!isWritable(peripheral.services[GattUuid.SERVICE][GattUuid.WRITE_CHARACTERISTIC])) return
      const value = Buffer.from(packet).toString('base64')
      DeviceEventEmitter.emit('onWrite', { id: Platform.OS === 'android' ? String(id) : id, value })
    }
    peripheral.server = await radio.peripheral.startAdvertising({ onPacket, signal: peripheral.controller.signal })
  }

  async function sendNotification (id, serviceUuid, uuid, value) {
    const { services, server } = getPeripheral(id)
    if (services[serviceUuid][uuid].properties & NOTIFY_PROPERTY) await server.notifySubscribers(Buffer.from(value, 'base64'))
  }

  async function destroyPeripheral (id) {
    getPeripheral(id).controller.abort()
    peripherals.delete(id)
  }

  return {
    peripherals,
    addListener () {},
    removeListeners () {},
    createPeripheral: async (id) => { peripherals.set(id, { services: {}, controller: new AbortController(), server: null }) },
    addService: async (id, uuid) => { getPeripheral(id).services[uuid] = {} },
    async addCharacteristic (id, serviceUuid, uuid, properties, permissions) {
      getPeripheral(id).services[serviceUuid][uuid] = { properties, permissions }
    },
    startAdvertising,
    sendNotification,
    destroyPeripheral
  }
}
