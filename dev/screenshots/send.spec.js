import { sendSessionRequested } from '#core/send-session/index.js'
import { peersChanged } from '#core/send-session/slice.js'
import { toastDismissed } from '#core/toasts/index.js'
import { expect, test } from '#test/e2e/support/fixtures.js'
import { ALL_FORM_FACTORS, captureScreen, captureWithText, PHONE_FORM_FACTORS } from './capture.js'

const LONG_NAME = '第三会議室のタブレット（営業本部・東日本エリア共用端末）'

async function addFiles (device, namePatterns) {
  await device.press('Add files')
  for (const namePattern of namePatterns) await device.press(namePattern, 'checkbox')
  await device.press('Add')
}

async function openSendSetup (openDevice) {
  const device = await openDevice({ hasSamples: true })
  await device.importFiles({ 'Annual report.docx': Buffer.alloc(1_500_000) })
  await expect(device.findText('Annual report.docx').first()).toBeVisible()
  await device.dispatch(toastDismissed())
  await device.openTab('Send')
  return device
}

/** Shows peers in states that real devices pass through too quickly for a screenshot. */
function showPeers (device, changesByName, { isLocked = false } = {}) {
  const peers = Object.entries(changesByName).map(([peerName, changes]) => (
    { peerId: peerName, peerName, state: 'joined', bytesSent: 0, error: null, hasAccepted: true, ...changes }
  ))
  return device.dispatch(peersChanged({ peers, isLocked }))
}

test('send setup', async ({ openDevice }) => {
  const device = await openSendSetup(openDevice)
  await captureScreen(device, 'send-empty')

  await addFiles(device, [/^Annual report/])
  await device.press('Bluetooth', 'radio')
  await device.press('Ask for a password', 'switch')
  await device.typeText('Password', 'meet42')
  await device.typeText('Repeat password', 'meet42')
  await captureScreen(device, 'send-setup', ALL_FORM_FACTORS)

  await device.typeText('Repeat password', 'meet')
  await device.press('Continue')
  await device.press('30 min', 'radio')
  await device.findText('Nobody could open it').scrollIntoViewIfNeeded()
  await captureScreen(device, 'send-setup-warnings', PHONE_FORM_FACTORS)

  await device.evaluate(({ services }) => services.radio.setState('off'))
  await addFiles(device, [/^Minutes/, /^Board agenda/, /^Budget/, /^Salary/])
  await device.findText('Annual report.docx').first().scrollIntoViewIfNeeded()
  await captureScreen(device, 'send-setup-radio-off')
})

test('session', async ({ openDevice }) => {
  const device = await openSendSetup(openDevice)
  await addFiles(device, [/^Annual report/])
  const options = { transport: 'wifi', password: 'meet42', viewLimitSeconds: 1800 }
  await device.dispatch(sendSessionRequested(options))
  await expect(device.findText(/^127\.0\.0\.1:/)).toBeVisible()
  await device.evaluate(({ services: { network } }) => network.setState({ ...network.getState(), ipAddress: '198.51.100.124' }))
  await captureScreen(device, 'session-empty')

  const waitingPeers = { 'Front desk': {}, 'Sales iPad': {}, 'Pixel 9': { state: 'authenticating' } }
  await showPeers(device, waitingPeers)
  await captureScreen(device, 'session-waiting', ALL_FORM_FACTORS)

  const refused = { state: 'refused', error: 'wrong-password' }
  const morePeers = {
    Warehouse: { hasAccepted: false },
    [LONG_NAME]: {},
    Kitchen: { needsAdmission: true },
    'Galaxy Tab': refused
  }
  await showPeers(device, { ...waitingPeers, ...morePeers }, { isLocked: true })
  await captureScreen(device, 'session-warnings')

  await device.press('Start')
  const done = { state: 'done', bytesSent: 1_500_000 }
  await showPeers(device, {
    'Front desk': done,
    'Sales iPad': { state: 'sending', bytesSent: 1_230_000 },
    'Pixel 9': { state: 'sending', bytesSent: 530_000 },
    Warehouse: { state: 'failed', error: 'connection-lost' },
    'Galaxy Tab': refused
  })
  await captureScreen(device, 'session-sending', ALL_FORM_FACTORS)
  await device.press(/^Warehouse/)
  await captureScreen(device, 'session-peer-menu')
  await device.press('Close')
  await device.press('Add a device')
  await captureScreen(device, 'session-add-device')
  await device.press('Close')
  await device.press('Stop')
  await captureScreen(device, 'session-stop')
  await device.press('Keep going')
  await device.press('Minimize')
  await captureScreen(device, 'session-minimized', ['phone', 'tablet'])
  await device.press('Sending over Wi-Fi')

  const retrying = { state: 'failed', isRetrying: true }
  await showPeers(device, { [LONG_NAME]: done, Warehouse: retrying, 'Pixel 9': {}, Kitchen: { needsAdmission: true } })
  await captureScreen(device, 'session-late-joiner', PHONE_FORM_FACTORS)
  await showPeers(device, { 'Front desk': done, 'Sales iPad': done })
  await captureScreen(device, 'session-done')
})

test('session over Bluetooth', async ({ openDevice }) => {
  const device = await openSendSetup(openDevice)
  await device.press('Add files')
  await device.importFiles({ 'Price list.pdf': Buffer.alloc(412_000) })
  await captureWithText(device, 'Imported', 'send-picker-imported')
  await device.press('Add')
  await captureScreen(device, 'send-setup-toast')

  await device.press('Bluetooth', 'radio')
  await device.press('Continue')
  await captureWithText(device, 'choose Bluetooth', 'session-bluetooth')
  await device.evaluate(({ services }) => services.radio.setState('off'))
  await captureWithText(device, 'Not visible', 'session-radio-off')
  await device.evaluate(({ services }) => services.radio.setState('on'))

  await device.press('Minimize')
  await device.press(/^Supplier contract/)
  await captureWithText(device, 'No preview', 'session-minimized-viewer')
  await device.press('Send')
  await device.press('Continue')
  await captureWithText(device, 'Replace session?', 'session-replace')
})
