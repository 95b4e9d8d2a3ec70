// One story through the screens of six devices.
import { readdirSync, readFileSync } from 'node:fs'

import { findControlDefects } from './support/accessibility.js'
import { expect, test } from './support/fixtures.js'

const PASSWORD = 'meet42'
const VIEW_LIMIT_MS = 10 * 60_000
const MINUTES_TEXT = 'The budget was approved.'
const RECEIVER_NAMES = ['Front desk', 'Sales iPad', 'Pixel 9', 'Warehouse', 'Galaxy Tab']

async function expectAccessibleScreen (device, expectedText) {
  await expect(device.findText(expectedText).first()).toBeVisible()
  expect(await findControlDefects(device.page)).toEqual([])
}

async function submitPassword (receiver, password) {
  await receiver.typeText('Password', password)
  await receiver.press('Join')
}

async function joinSession (receiver, password) {
  await receiver.openTab('Receive')
  await receiver.press(/^Meeting room A/)
  await submitPassword(receiver, password)
}

/** Runs in a receiver, and moves its app to the background and back once its transfer has started. */
function interruptNextTransfer ({ services, store }) {
  const unsubscribe = store.subscribe(() => {
    if (store.getState().receiveSession.session?.state !== 'receiving') return
    unsubscribe()
    services.appState.setState('background')
    services.appState.setState('active')
  })
}

// Six pages that animate at once would take most of this test's time.
test.use({ contextOptions: { reducedMotion: 'reduce' } })

test('a directory goes from the server to five devices and expires, and the minutes go back', async ({ openDevice }) => {
  const sender = await openDevice({ hasSamples: true })
  const receivers = await Promise.all(RECEIVER_NAMES.map((name) => openDevice({ name })))
  const [decliningReceiver, mistypingReceiver, interruptedReceiver, readingReceiver] = receivers

  await test.step('download the directory', async () => {
    await sender.openTab('Server')
    await sender.press(/^Head office/)
    await sender.press('Trust')
    await expectAccessibleScreen(sender, 'Board meeting')
    await sender.press('Download Board meeting')
    await sender.press('All files')
    await sender.press('Show')
  })

  await test.step('open a session with a password and a viewing limit', async () => {
    await sender.press('More actions for Board meeting')
    await sender.press('Send')
    await sender.press('Ask for a password', 'switch')
    await sender.typeText('Password', PASSWORD)
    await sender.typeText('Repeat password', PASSWORD)
    await sender.press('10 min', 'radio')
    await expectAccessibleScreen(sender, 'Deleted 10 min after arriving')
    await sender.press('Continue')
  })

  await test.step('one receiver mistypes the password, one declines, and the others accept', async () => {
    for (const receiver of receivers) await joinSession(receiver, receiver === mistypingReceiver ? 'meet24' : PASSWORD)
    await expectAccessibleScreen(mistypingReceiver, 'Wrong password. 2 tries left.')
    await submitPassword(mistypingReceiver, PASSWORD)
    for (const receiver of receivers) await receiver.press(receiver === decliningReceiver ? 'Decline' : 'Accept')
    await expect(sender.findText('Ready')).toHaveCount(4)
    await expectAccessibleScreen(sender, 'Declined the files')
  })

  await test.step('one receiver disconnects, and Retry completes its transfer', async () => {
    await interruptedReceiver.evaluate(interruptNextTransfer)
    await sender.press('Start')
    await expectAccessibleScreen(interruptedReceiver, 'ask the sender to tap Retry')
    await sender.press('Retry 1 failed')
    await expectAccessibleScreen(sender, 'Sent to 4 devices')
    await sender.press('Done')
    expect(receivers.map(({ contentDirectory }) => readdirSync(contentDirectory).length)).toEqual([0, 3, 3, 3, 3])
  })

  await test.step('read a file until it expires', async () => {
    await readingReceiver.press(/^Agenda\.pdf/)
    await expectAccessibleScreen(readingReceiver, '1 / 3')
    await readingReceiver.evaluate(({ services }, durationMs) => services.clock.advanceTime(durationMs), VIEW_LIMIT_MS)
    await expectAccessibleScreen(readingReceiver, '“Agenda.pdf” was closed and deleted')
    await expect.poll(() => readdirSync(readingReceiver.contentDirectory)).toEqual([])
  })

  await test.step('upload the minutes', async () => {
    await sender.openTab('Server')
    await sender.press(/^Minutes/)
    await expectAccessibleScreen(sender, 'October.pdf')
    await sender.press('Upload')
    await sender.importFiles({ 'January.txt': MINUTES_TEXT })
    await sender.press('Upload here')
    await expectAccessibleScreen(sender, 'Uploaded 1 file.')
    expect(readFileSync(`${process.env.PREVIEW_DATA_DIRECTORY}/office/Minutes/January.txt`, 'utf8')).toBe(MINUTES_TEXT)
  })
})
