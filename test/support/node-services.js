import crypto from 'node:crypto'
import { fileURLToPath } from 'node:url'

import { createNodeFileSystem } from '#dev/node/node-file-system.js'
import { createNodeHttp } from '#dev/node/node-http.js'
import { createNodeTcp } from '#dev/node/node-tcp.js'
import {
  createAdjustableClock,
  createFakeAppState,
  createFakeBackButton,
  createFakeNetwork,
  createFakePermissions,
  createLaunchEventSource
} from '#dev/stand-ins/device-state.js'
import { createMemoryKeychain, createMemoryStorage } from '#dev/stand-ins/memory-storage.js'
import { createMessageBus } from '#dev/stand-ins/message-bus.js'
import { createSimulatedMdns } from '#dev/stand-ins/simulated-mdns.js'
import { createSimulatedRadio } from '#dev/stand-ins/simulated-radio/index.js'
import { createFakeKeepAwake, createFakeNotifications, createFakePicker, createFakeShare } from './fake-services.js'

/**
 * The services of one device in Node: real sockets, files and crypto, and fakes for the rest.
 * Devices that share `bus` discover each other. `radio` controls the simulated Bluetooth radio.
 */
export function createNodeServices (options) {
  const { rootDirectory, deviceName = 'Test phone', bus = createMessageBus(), radioOptions, trustedCertificate } = options
  const fileSystem = createNodeFileSystem(rootDirectory)
  const radio = createSimulatedRadio({ bus, ...radioOptions })
  return {
    radio,
    crypto,
    fileSystem,
    storage: createMemoryStorage(),
    keychain: createMemoryKeychain(),
    tcp: createNodeTcp(),
    mdns: createSimulatedMdns({ bus }),
    http: createNodeHttp({ trustedCertificate }),
    bluetoothCentral: radio.central,
    bluetoothPeripheral: radio.peripheral,
    picker: createFakePicker(),
    externalFiles: {
      ...createLaunchEventSource(),
      copyFile: (uri, destinationPath) => fileSystem.copyFile(fileURLToPath(uri), destinationPath),
      releaseFile: async () => {}
    },
    share: createFakeShare(),
    notifications: createFakeNotifications(),
    permissions: createFakePermissions(),
    network: createFakeNetwork(),
    appState: createFakeAppState(),
    backButton: createFakeBackButton(),
    links: createLaunchEventSource(),
    clock: createAdjustableClock(),
    deviceInfo: { getDeviceName: async () => deviceName },
    keepAwake: createFakeKeepAwake(),
    ViewerWebView: () => null
  }
}
