// NativeModules.BlePlx over a simulated radio, after BlePlx.m, MultiplatformBleAdapter 0.2.0 and BlePlxModule.java.
import { DeviceEventEmitter, Platform } from 'react-native'

import { GattUuid, MIN_MTU } from '#shared/bluetooth-services.js'
import { BluetoothState } from '#shared/services.js'

const EVENT_NAMES = ['ScanEvent', 'ReadEvent', 'StateChangeEvent', 'DisconnectionEvent']
const NativeErrorCode = Object.freeze({
  CANCELLED: 2,
  CONNECTION_FAILED: 200,
  DISCONNECTED: 201,
  NOT_CONNECTED: 205,
  NOT_DISCOVERED: 303,
  WRITE_FAILED: 401
})
const NATIVE_STATES = {
  [BluetoothState.ON]: 'PoweredOn',
  [BluetoothState.OFF]: 'PoweredOff',
  [BluetoothState.UNAUTHORIZED]: 'Unauthorized',
  [BluetoothState.UNSUPPORTED]: 'Unsupported',
  [BluetoothState.UNKNOWN]: 'Resetting'
}

function serializeError (errorCode) {
  return JSON.stringify({ errorCode })
}

function throwNativeError (errorCode) {
  throw new Error(serializeError(errorCode))
}

function createStateMethods (radio) {
  let nativeState = 'Unknown'

  function subscribeToRadio () {
    radio.central.subscribeToState((state) => {
      nativeState = NATIVE_STATES[state]
      DeviceEventEmitter.emit('StateChangeEvent', nativeState)
    })
  }

  return {
    // Core Bluetooth reports its first state after a delay.
    createClient: () => { Platform.OS === 'ios' ? setTimeout(subscribeToRadio) : subscribeToRadio() },
    state: async () => nativeState
  }
}

function createScanMethods (radio) {
  let scanController = null

  function startDeviceScan (serviceUuids, { allowDuplicates }) {
    const reportedIds = new Set()
    function onDevice (id) {
      const isSuppressedDuplicate = Platform.OS === 'ios' && !allowDuplicates && reportedIds.has(id)
      const isFiltered = !serviceUuids.includes(GattUuid.SERVICE) || isSuppressedDuplicate
      reportedIds.add(id)
      if (!isFiltered) DeviceEventEmitter.emit('ScanEvent', [null, { id, mtu: MIN_MTU }])
    }
    scanController = new AbortController()
    radio.central.startScan({ onDevice, signal: scanController.signal })
  }

  return {
    startDeviceScan,
    stopDeviceScan: () => scanController.abort(),
    emitScanError: (errorCode) => DeviceEventEmitter.emit('ScanEvent', [serializeError(errorCode), null])
  }
}

function createConnectionMethods ({ radio, devices, getDevice }) {
  function removeDevice (id) {
    const { monitor } = devices.get(id)
    devices.delete(id)
    if (Platform.OS === 'android') monitor?.reject(NativeErrorCode.DISCONNECTED)
    else DeviceEventEmitter.emit('ReadEvent', [serializeError(NativeErrorCode.DISCONNECTED), null, monitor?.transactionId])
    DeviceEventEmitter.emit('DisconnectionEvent', [null, { id }])
  }

  return {
    isDeviceConnected: async (id) => devices.has(id),
    servicesForDevice: async () => [{ uuid: GattUuid.SERVICE }],
    requestMTUForDevice: async (id) => ({ id, mtu: getDevice(id).isDiscovered ? getDevice(id).link.mtu : MIN_MTU }),

    async connectToDevice (id, { requestMTU = MIN_MTU }) {
      function onPacket (packet) {
        const value = Buffer.from(packet).toString('base64')
        DeviceEventEmitter.emit('ReadEvent', [null, { value }, devices.get(id)?.monitor?.transactionId])
      }
      const link = await radio.central.connectDevice({ deviceId: id, onPacket, onDisconnect: () => removeDevice(id) })
        .catch(() => throwNativeError(NativeErrorCode.CONNECTION_FAILED))
      devices.set(id, { link, isDiscovered: false, isWriting: false, monitor: null })
      return { id, mtu: Platform.OS === 'android' ? Math.min(requestMTU, link.mtu) : MIN_MTU }
    },

    async discoverAllServicesAndCharacteristicsForDevice (id) {
      getDevice(id).isDiscovered = true
      return { id }
    },

    async cancelDeviceConnection (id) {
      getDevice(id).link.disconnect()
      removeDevice(id)
      return { id }
    }
  }
}

function createCharacteristicMethods ({ devices, getDevice }) {
  function getDiscoveredDevice ({ id, serviceUuid, uuid, expectedUuid }) {
    const device = getDevice(id)
    const isFound = device.isDiscovered && serviceUuid === GattUuid.SERVICE && uuid === expectedUuid
    if (!isFound) throwNativeError(NativeErrorCode.NOT_DISCOVERED)
    return device
  }

  return {
    async writeCharacteristicForDevice (id, serviceUuid, uuid, value, withResponse) {
      const device = getDiscoveredDevice({ id, serviceUuid, uuid, expectedUuid: GattUuid.WRITE_CHARACTERISTIC })
      if (withResponse) throwNativeError(NativeErrorCode.WRITE_FAILED)
      // iOS reports success for a concurrent write and may drop it.
      if (Platform.OS === 'ios' && device.isWriting) return { uuid }
      device.isWriting = true
      await device.link.writePacket(Buffer.from(value, 'base64'))
        .catch(() => throwNativeError(NativeErrorCode.WRITE_FAILED))
        .finally(() => { device.isWriting = false })
      return { uuid }
    },

    monitorCharacteristicForDevice: (id, serviceUuid, uuid, transactionId) => new Promise((_resolve, reject) => {
      const device = getDiscoveredDevice({ id, serviceUuid, uuid, expectedUuid: GattUuid.NOTIFY_CHARACTERISTIC })
      device.monitor = { transactionId, reject: (errorCode) => reject(new Error(serializeError(errorCode))) }
    }),

    cancelTransaction (transactionId) {
      const device = [...devices.values()].find(({ monitor }) => monitor?.transactionId === transactionId)
      device?.monitor.reject(NativeErrorCode.CANCELLED)
    }
  }
}

/** Behaves as on `Platform.OS`. `emitScanError` is for tests and is not a native method. */
export function createFakeBlePlx ({ radio }) {
  const devices = new Map()
  const getDevice = (id) => devices.get(id) ?? throwNativeError(NativeErrorCode.NOT_CONNECTED)
  return {
    ...Object.fromEntries(EVENT_NAMES.map((name) => [name, name])),
    addListener () {},
    removeListeners () {},
    ...createStateMethods(radio),
    ...createScanMethods(radio),
    ...createConnectionMethods({ radio, devices, getDevice }),
    ...createCharacteristicMethods({ devices, getDevice })
  }
}
