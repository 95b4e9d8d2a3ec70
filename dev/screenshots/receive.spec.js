import { createJoinLink } from '#core/receive-session/index.js'
import { sendSessionRequested } from '#core/send-session/index.js'
import { WIFI_DISCONNECTED } from '#dev/stand-ins/device-state.js'
import { expect, test } from '#test/e2e/support/fixtures.js'
import { ALL_FORM_FACTORS, captureScreen, captureWithText, PHONE_FORM_FACTORS } from './capture.js'

const FILES = {
  'Board agenda.pdf': Buffer.alloc(412_000),
  '2027年度 第一四半期 取締役会 予算案および参考資料一式.xlsx': Buffer.alloc(88_000),
  'Supplier contract.docx': Buffer.alloc(1_000_000)
}

async function openSender (openDevice, { name, files, ...options }) {
  const device = await openDevice({ name })
  await device.openTab('Send')
  await device.press('Add files')
  await device.importFiles(files)
  await expect(device.page.getByRole('checkbox', { checked: true })).toHaveCount(Object.keys(files).length)
  await device.press('Add')
  await device.dispatch(sendSessionRequested({ transport: 'wifi', ...options }))
  return device
}

async function openReceiver (openDevice) {
  const device = await openDevice({ name: 'Front desk' })
  await device.openTab('Receive')
  return device
}

/** Runs in the sender, and blocks its reads in the middle of the last file until `window.releaseReads()`. */
function blockReads ({ services: { fileSystem } }) {
  const { readRange } = fileSystem
  const released = new Promise((resolve) => { window.releaseReads = resolve })
  fileSystem.readRange = (range) => range.offset > 400_000 ? released.then(() => readRange(range)) : readRange(range)
}

function setFreeBytes (device, freeBytes) {
  return device.evaluate(({ services }, byteCount) => { services.fileSystem.getFreeBytes = async () => byteCount }, freeBytes)
}

test('receive', async ({ openDevice }) => {
  const sessionOptions = { password: 'meet42', viewLimitSeconds: 1800 }
  const sender = await openSender(openDevice, { name: 'Meeting room A', files: FILES, ...sessionOptions })
  await openSender(openDevice, { name: 'Sales iPad', files: { 'Prices.pdf': Buffer.alloc(500_000) } })
  const device = await openReceiver(openDevice)
  await device.press('Keep it')
  await captureWithText(device, 'Sales iPad', 'receive', ALL_FORM_FACTORS)

  await device.press(/^Meeting room A/)
  await device.typeText('Password', 'wrong1')
  await device.press('Join')
  await captureWithText(device, '2 tries left', 'receive-password', PHONE_FORM_FACTORS)
  await device.typeText('Password', 'meet42')
  await device.press('Join')
  await captureWithText(device, 'wants to send', 'receive-offer', ALL_FORM_FACTORS)
  await device.press('Accept')
  await captureWithText(device, 'Waiting for', 'receive-waiting')

  await sender.evaluate(blockReads)
  await sender.press('Start')
  await captureWithText(device, /^[5-9]\d%/, 'receive-progress', ALL_FORM_FACTORS)
  await device.press('Stop')
  await captureScreen(device, 'receive-stop')
  await device.press('Keep going')
  await device.openTab('Library')
  await captureScreen(device, 'receive-minimized')
  await device.openTab('Receive')

  await device.suspendAndResumeApp()
  await captureWithText(device, 'tap Retry', 'receive-interrupted')
  await sender.evaluate(() => window.releaseReads())
  await sender.press('Retry 1 failed')
  await captureWithText(device, '100%', 'receive-done', PHONE_FORM_FACTORS)
  await device.evaluate(({ services }) => services.clock.advanceTime(1_800_000))
  await device.suspendAndResumeApp()
  await captureWithText(device, /^Deleted$/, 'receive-done-expired')
})

test('receive failures', async ({ openDevice }) => {
  await openSender(openDevice, { name: 'Meeting room A', files: FILES, password: 'meet42' })
  const sender = await openSender(openDevice, { name: 'Sales iPad', files: FILES })
  const device = await openReceiver(openDevice)
  await device.press(/^Meeting room A/)
  await device.typeText('Password', 'wrong1')
  for (const expectedText of ['2 tries', '1 try', 'three times']) {
    await device.press('Join')
    await expect(device.findText(expectedText)).toBeVisible()
  }
  await captureScreen(device, 'receive-refused')
  await device.press('Close')

  await setFreeBytes(device, 300_000)
  await device.press(/^Sales iPad/)
  await captureWithText(device, 'Free up', 'receive-no-space', PHONE_FORM_FACTORS)

  await setFreeBytes(device, 1e9)
  await device.press('Join again')
  await device.press('Accept')
  await sender.press('End session')
  await sender.press('Stop')
  await captureWithText(device, 'Session ended', 'receive-cancelled')
})

test('receive without a sender', async ({ openDevice }) => {
  const device = await openReceiver(openDevice)
  await captureScreen(device, 'receive-empty', PHONE_FORM_FACTORS)
  await device.press('Keep it')
  await captureWithText(device, 'No one found yet', 'receive-help')
  await device.press('Not listed? Enter an address')
  await device.typeText('Address', '192.0.2')
  await device.press('Join')
  await captureScreen(device, 'receive-address')
  await device.press('Cancel')
  const joinLink = createJoinLink({ host: '127.0.0.1', port: 47120 })
  await device.evaluate(({ services }, link) => services.links.emitEvent(link), joinLink)
  await captureWithText(device, 'Join if', 'receive-link')
  await device.press('Cancel')

  await device.evaluate(({ services }, state) => services.network.setState(state), WIFI_DISCONNECTED)
  await captureWithText(device, 'No Wi-Fi network', 'receive-no-network')
  await device.evaluate(({ services }) => services.permissions.setStatus('localNetwork', 'denied'))
  await device.suspendAndResumeApp()
  await captureWithText(device, 'Permission needed', 'receive-permission-denied')

  await device.evaluate(({ services }) => services.radio.setState('off'))
  await device.press('Bluetooth', 'radio')
  await captureWithText(device, 'Bluetooth is off', 'receive-radio-off')
  await device.evaluate(({ services }) => services.radio.setState('unsupported'))
  await captureWithText(device, 'No Bluetooth', 'receive-unsupported')
})
