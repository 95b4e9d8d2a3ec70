// The entry point of one preview device: device.html?id=<storage id>&name=<device name>[&samples][&alone]
import { AppRegistry } from 'react-native'

import { createAppStore } from '#core/store.js'
import { createApp } from '../../src/app.jsx'
import { createPreviewServices } from './preview-services.js'
import { connectRelay } from './relay-services.js'
import { offerSecondDevice } from './second-device-hint.js'
import { seedSamples } from './seed-samples.js'
import { convertToExternalFiles } from './system-ui.js'

// react-native-web renders these two phone APIs correctly, but warns in favour of forms that a phone rejects.
const PHONE_API_WARNING = /^("textShadow\*" style props are deprecated|Animated: `useNativeDriver` is not supported)/
const logWarning = console.warn
console.warn = (message, ...values) => {
  if (!PHONE_API_WARNING.test(message)) logWarning(message, ...values)
}

const parameters = new URLSearchParams(location.search)
const deviceName = parameters.get('name') ?? 'Preview phone'
document.title = `${deviceName} · Handout`

const relay = await connectRelay(parameters.get('id') ?? 'default')
const services = createPreviewServices({ relayServices: relay.services, deviceName })
const needsSamples = parameters.has('samples') && (await services.storage.getAllKeys()).length === 0

const store = createAppStore({ services })
if (needsSamples) await store.runSaga(seedSamples, { services, samples: await relay.getSamples() })
if (parameters.has('alone')) store.runSaga(offerSecondDevice)

// Escape is Android's Back, and a dropped file is one that another app shares.
window.addEventListener('keydown', (event) => {
  if (event.key === 'Escape') services.backButton.press()
}, { capture: true })
window.addEventListener('dragover', (event) => event.preventDefault())
window.addEventListener('drop', (event) => {
  event.preventDefault()
  services.externalFiles.emitEvent(convertToExternalFiles(event.dataTransfer.files))
})

// For the controls around the frame, and for Playwright.
window.handoutDevice = { services, store, eraseDevice: relay.eraseDevice, getSamples: relay.getSamples }
window.frameElement?.dispatchEvent(new Event('deviceready'))

AppRegistry.registerComponent('Handout', () => createApp(services, store))
AppRegistry.runApplication('Handout', { rootTag: document.getElementById('root') })
