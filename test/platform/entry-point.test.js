// The real index.js and every library's JavaScript, over fake native modules.
import { randomBytes } from 'node:crypto'
import { writeFileSync } from 'node:fs'

import { selectItemsById } from '#core/library/index.js'
import {
  discoveryRequested,
  joinRequested,
  offerAccepted,
  selectNearbySessions,
  selectReceiveSession
} from '#core/receive-session/index.js'
import { TransportKind } from '#protocols/transport.js'
import { registerCleanup } from '#test/support/cleanup.js'
import { readItemContent } from '#test/support/library.js'
import { PLATFORMS, resetNativeModules } from '#test/support/native-modules/install-native-modules.js'
import { startDevice } from '#test/support/test-device.js'
import { waitUntil } from '#test/support/wait-until.js'

/** The test itself loads the whole app, which Babel must transform first on a cold cache. */
const TEST_TIMEOUT_MS = 180_000
const QUERY_OPTIONS = { timeout: 15_000 }

async function launchApp () {
  const { AccessibilityInfo, AppRegistry } = require('react-native')
  const { createElement } = require('react')
  const { act, fireEvent, render } = require('@testing-library/react-native/pure')
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent')
  const createAppStore = jest.spyOn(require('#core/store.js'), 'createAppStore')
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true)

  require('../../index.js')
  const [, provideComponent] = registerComponent.mock.lastCall
  const queries = render(createElement(provideComponent()))
  registerCleanup(createAppStore.mock.results[0].value.stopSagas)
  registerCleanup(queries.unmount)

  async function sendEvent (name, eventName) {
    const button = await queries.findByRole('button', { name, disabled: false }, QUERY_OPTIONS)
    await act(async () => { fireEvent(button, eventName) })
  }
  return {
    provideComponent,
    press: (name) => sendEvent(name, 'press'),
    longPress: (name) => sendEvent(name, 'longPress'),
    findText: (text) => queries.findByText(text, {}, QUERY_OPTIONS)
  }
}

function setPickedFile ({ native, platform, name, content }) {
  const path = `${native.rootDirectory}/picked`
  const uri = platform === 'ios' ? `file://${path}` : 'content://com.example.files/1'
  writeFileSync(path, content)
  native.contentPaths[uri] = path
  native.modules.RNDocumentPicker.pick.mockResolvedValue([{ uri, name, type: 'application/pdf' }])
}

/** Starts a Node device that sees what the app publishes through the native Zeroconf module. */
async function startReceiver (native) {
  const receiver = await startDevice()
  native.modules.RNZeroconf.registerService.mockImplementation(async (type, protocol, domain, name, port, txtEntries) => {
    await receiver.services.mdns.publishService({ type, name, port, txt: Object.fromEntries(txtEntries) })
    return { name }
  })
  receiver.dispatch(discoveryRequested(TransportKind.WIFI))
  return receiver
}

async function acceptNearbySession (receiver) {
  const { endpoint, summary } = await waitUntil(() => receiver.select(selectNearbySessions)[0])
  receiver.dispatch(joinRequested({ transport: TransportKind.WIFI, endpoint, summary }))
  await waitUntil(() => receiver.select(selectReceiveSession)?.offer)
  receiver.dispatch(offerAccepted())
}

test.each(PLATFORMS)('imports a file into the Library and sends it on %s', async (platform) => {
  const native = resetNativeModules({ platform })
  const content = randomBytes(1_500_000)
  setPickedFile({ native, platform, name: 'Agenda.pdf', content })
  const receiver = await startReceiver(native)
  const app = await launchApp()

  await app.press('Import')
  await app.longPress(/^Agenda\.pdf/)
  await app.press('Send')
  await app.press('Continue')
  await acceptNearbySession(receiver)
  await app.press('Start')
  await app.findText(/Sent to 1 device/)

  const item = await waitUntil(() => Object.values(receiver.select(selectItemsById)).find(({ name }) => name === 'Agenda.pdf'))
  expect(readItemContent(receiver, item).equals(content)).toBe(true)
}, TEST_TIMEOUT_MS)

test('provides the same app to each Android Activity', async () => {
  resetNativeModules({ platform: 'android' })
  const app = await launchApp()
  await app.findText('No files yet — import or receive one.')
  expect(app.provideComponent()).toBe(app.provideComponent())
}, TEST_TIMEOUT_MS)
