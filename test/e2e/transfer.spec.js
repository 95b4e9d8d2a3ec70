import { readdir, readFile } from 'node:fs/promises'

import { createSamplePdf } from '#dev/samples/sample-pdf.js'
import { createGestures, expect, test } from './support/fixtures.js'

const RECEIVER_DEVICE_ID = 2

async function readReceiverContent () {
  const directory = `${process.env.PREVIEW_DATA_DIRECTORY}/devices/${RECEIVER_DEVICE_ID}/content`
  return Promise.all((await readdir(directory)).map((name) => readFile(`${directory}/${name}`)))
}

test.use({ viewport: { width: 1440, height: 1100 } })

test('a PDF sent with a password is in "Received" on the other device, byte for byte, also after a reload', async ({ page }) => {
  const pdf = Buffer.from(await createSamplePdf({ title: 'Handover' }))
  const sender = createGestures({ page, root: page.frameLocator('[title="Meeting room A"]') })
  const receiver = createGestures({ page, root: page.frameLocator('[title="Front desk"]') })
  await page.goto(process.env.PREVIEW_URL)

  await sender.importFiles({ 'Handover.pdf': pdf })
  await sender.press('More actions for Handover.pdf')
  await sender.press('Send')
  await sender.press('Ask for a password', 'switch')
  await sender.typeText('Password', 'meet42')
  await sender.typeText('Repeat password', 'meet42')
  await sender.press('Continue')

  await receiver.openTab('Receive')
  await receiver.press(/^Meeting room A/)
  await receiver.typeText('Password', 'meet42')
  await receiver.press('Join')
  await receiver.press('Accept')
  await sender.press('Start')
  await expect(sender.findText('1 file received and checked')).toBeVisible()
  await receiver.press('Show files')
  await expect(receiver.findText('Handover.pdf')).toBeVisible()

  await page.reload()
  await receiver.press(/^Received/)
  await expect(receiver.findText('Handover.pdf')).toBeVisible()
  expect(await readReceiverContent()).toEqual([pdf])
})
