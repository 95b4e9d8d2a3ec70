import {
  createAdjustableClock,
  createFakeAppState,
  createFakeBackButton,
  createFakeNetwork,
  createFakePermissions,
  createLaunchEventSource
} from '#dev/stand-ins/device-state.js'
import { createMessageBus } from '#dev/stand-ins/message-bus.js'
import { createSimulatedMdns } from '#dev/stand-ins/simulated-mdns.js'
import { createSimulatedRadio } from '#dev/stand-ins/simulated-radio/index.js'
import { createBrowserCrypto } from './browser-crypto.js'
import { createFontScaleSetter } from './font-scale.js'
import { createExternalFileReader, createShare, pickFiles, showBanner } from './system-ui.js'
import { ViewerWebView } from './viewer-frame.jsx'

const BLUETOOTH_BYTES_PER_SECOND = 40_000
const SETTINGS_BANNER = {
  title: 'System settings',
  body: 'In the preview, tick Wi-Fi, Bluetooth or Permissions beside the device.'
}

/** A MessageBus that spans every frame and tab of the preview. */
function createBroadcastBus () {
  const localBus = createMessageBus()
  const channel = new BroadcastChannel('handout-preview')
  channel.onmessage = ({ data: { topic, message } }) => localBus.publish(topic, message)
  return {
    subscribe: localBus.subscribe,
    publish (topic, message) {
      localBus.publish(topic, message)
      channel.postMessage({ topic, message })
    }
  }
}

/** The system withdraws the services of an app that is killed, which here is a page that unloads. */
function createPreviewMdns (bus) {
  const mdns = createSimulatedMdns({ bus })
  async function publishService (service) {
    const unpublishService = await mdns.publishService(service)
    window.addEventListener('pagehide', unpublishService)
    return unpublishService
  }
  return { ...mdns, publishService }
}

export function createPreviewServices ({ relayServices, deviceName }) {
  const bus = createBroadcastBus()
  const radio = createSimulatedRadio({ bus, bytesPerSecond: BLUETOOTH_BYTES_PER_SECOND })
  return {
    ...relayServices,
    radio,
    setFontScale: createFontScaleSetter(),
    crypto: createBrowserCrypto(),
    mdns: createPreviewMdns(bus),
    bluetoothCentral: radio.central,
    bluetoothPeripheral: radio.peripheral,
    picker: { pickFiles },
    externalFiles: { ...createLaunchEventSource(), ...createExternalFileReader(relayServices.fileSystem) },
    share: createShare(relayServices.fileSystem),
    notifications: { showNotification: async (content) => showBanner(content) },
    permissions: {
      ...createFakePermissions(),
      openSettings: async () => showBanner(SETTINGS_BANNER)
    },
    network: createFakeNetwork(),
    appState: createFakeAppState(),
    backButton: createFakeBackButton(),
    links: createLaunchEventSource(),
    clock: createAdjustableClock(),
    deviceInfo: { getDeviceName: async () => deviceName },
    keepAwake: { setEnabled () {} },
    ViewerWebView
  }
}
