// The viewer inside the app, with the real page.
import { lockChangeRequested } from '#core/app-lock/index.js'
import { PageMessage } from '#shared/viewer-messages.js'
import { createTextPdf, ENCRYPTED_PDF_PASSWORD, readEncryptedPdf, SHIFT_JIS_MINUTES } from '#test/support/viewer/documents.js'
import { getDarkPixelFraction, locatePdfPage } from '#test/support/viewer/rendered-pages.js'
import { expect, test } from './support/fixtures.js'

async function openFile (openDevice, { name, content, viewport }) {
  const device = await openDevice()
  if (viewport) await device.page.setViewportSize(viewport)
  await device.importFiles({ [name]: content })
  await device.press(new RegExp(`^${name}`))
  return { device, frame: device.page.frameLocator('iframe') }
}

/** Runs in the app's window, and records the last position that the viewer page has reported. */
function recordPositions (messageType) {
  window.addEventListener('message', ({ data }) => {
    const message = JSON.parse(data)
    if (message.type === messageType) window.reportedPosition = message.position
  })
}

/** The viewer page throttles its position reports, so this also waits until the app has received the new position. */
async function goToPage (device, pageNumber) {
  await device.page.evaluate(recordPositions, PageMessage.POSITION_CHANGED)
  await device.press(/^Page 1 of/)
  await device.typeText('Page number', String(pageNumber))
  await device.press('Go')
  await expect(device.page.frameLocator('iframe').getByText(`Agenda item ${pageNumber}`)).toBeInViewport()
  await expect.poll(() => device.page.evaluate(() => window.reportedPosition?.anchor.blockIndex)).toBe(pageNumber - 1)
}

async function enterPdfPassword (device, password) {
  await device.typeText('PDF password', password)
  await device.press('Open')
}

test('renders the page that is scrolled to and shows its number', async ({ openDevice }) => {
  const { device, frame } = await openFile(openDevice, { name: 'a.pdf', content: await createTextPdf(6) })

  await locatePdfPage(frame, 4).evaluate((element) => element.scrollIntoView())

  await expect(device.findText('4 / 6')).toBeVisible()
  await expect.poll(() => getDarkPixelFraction(frame, 4)).toBeGreaterThan(0)
})

test('returns to the same page after the lock', async ({ openDevice }) => {
  const { device, frame } = await openFile(openDevice, { name: 'a.pdf', content: await createTextPdf(30) })
  await device.dispatch(lockChangeRequested({ newPassword: 'office42' }))
  await expect.poll(() => device.evaluate(({ store }) => store.getState().appLock.isEnabled)).toBe(true)
  await goToPage(device, 17)

  await device.suspendAndResumeApp()
  await device.typeText('Password', 'office42')
  await device.press('Unlock')

  await expect(frame.getByText('Agenda item 17')).toBeInViewport()
  await expect(device.findText('17 / 30')).toBeVisible()
})

test('keeps the page when the tablet pane goes full screen', async ({ openDevice }) => {
  const viewport = { width: 1194, height: 834 }
  const { device, frame } = await openFile(openDevice, { name: 'a.pdf', content: await createTextPdf(30), viewport })
  await goToPage(device, 17)

  await device.press('Full screen')

  await expect(device.page.getByRole('button', { name: 'Back' })).toBeVisible()
  await expect(frame.getByText('Agenda item 17')).toBeInViewport()
})

test('keeps the file open at its page when a rotation leaves no room for the tablet pane', async ({ openDevice }) => {
  const viewport = { width: 1133, height: 744 }
  const { device, frame } = await openFile(openDevice, { name: 'a.pdf', content: await createTextPdf(30), viewport })
  await goToPage(device, 17)

  await device.page.setViewportSize({ width: viewport.height, height: viewport.width })

  await expect(device.page.getByRole('button', { name: 'Back' })).toBeVisible()
  await expect(frame.getByText('Agenda item 17')).toBeInViewport()
})

test('opens an encrypted PDF with the correct password after an incorrect one', async ({ openDevice }) => {
  const { device, frame } = await openFile(openDevice, { name: 'a.pdf', content: readEncryptedPdf() })

  await enterPdfPassword(device, 'wrong1')
  await expect(device.findText('Wrong password')).toBeVisible()
  await enterPdfPassword(device, ENCRYPTED_PDF_PASSWORD)

  await expect(frame.getByText('Agenda item 1')).toBeVisible()
})

test('says that a truncated PDF is damaged', async ({ openDevice }) => {
  const pdfBytes = await createTextPdf(6)

  const { device } = await openFile(openDevice, { name: 'a.pdf', content: pdfBytes.subarray(0, pdfBytes.length / 2) })

  await expect(device.findText('File is damaged')).toBeVisible()
})

test('decodes Shift_JIS once it is chosen in the Encoding menu', async ({ openDevice }) => {
  const { device, frame } = await openFile(openDevice, { name: 'a.txt', content: SHIFT_JIS_MINUTES })
  await expect(device.findText('Some characters can’t be shown')).toBeVisible()

  await device.press('Encoding: UTF-8')
  await device.press('Japanese (Shift_JIS)', 'radio')

  await expect(frame.getByText('議事録', { exact: true })).toBeVisible()
})
