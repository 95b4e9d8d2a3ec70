import { itemsSaved } from '#core/library/index.js'
import { toastDismissed } from '#core/toasts/index.js'
import { createSamplePdf, readWhiteboardImage } from '#dev/samples/sample-pdf.js'
import { createSeatingPlan } from '#dev/samples/sample-texts.js'
import { expect, test } from '#test/e2e/support/fixtures.js'
import { createJapanesePdf, readEncryptedPdf, SHIFT_JIS_MINUTES } from '#test/support/viewer/documents.js'
import {
  ALL_FORM_FACTORS,
  captureScreen,
  captureWithText,
  PHONE_FORM_FACTORS,
  setFormFactor,
  TABLET_FORM_FACTORS
} from './capture.js'
import { findItem } from './find-item.js'

const LONG_JAPANESE_NAME = '2027年度 第1四半期 取締役会 議事録および添付資料一式（最終確定版）.pdf'

async function openFile (device, namePattern) {
  await device.press(namePattern)
  await device.page.getByRole('button', { name: 'File details' }).waitFor()
  await waitForPreview(device)
}

function waitForPreview (device) {
  return expect(device.page.getByRole('progressbar', { name: 'Loading' })).toBeHidden()
}

async function openLibrary (openDevice, extraFiles) {
  const device = await openDevice({ name: 'Front desk' })
  await device.importFiles({
    'Board agenda.pdf': await createSamplePdf({ title: 'Board agenda', pageCount: 6 }),
    'Salary review.pdf': await createSamplePdf({ title: 'Salary review 2027', pageCount: 6 }),
    'Supplier contract.docx': Buffer.alloc(88_000),
    ...extraFiles
  })
  await expect(device.findText(/^Imported/)).toBeVisible()
  await device.dispatch(toastDismissed())
  return device
}

/** Turns the file into one that arrived 20 minutes ago with a limit of 30. */
async function setViewLimit (device, name) {
  const [createdAt, expiresAt] = [-20, 10].map((minutes) => new Date(Date.now() + minutes * 60_000).toISOString())
  const item = await findItem(device, name)
  await device.dispatch(itemsSaved([{ ...item, createdAt, modifiedAt: createdAt, expiresAt, senderName: 'Meeting room A' }]))
}

/** Has the viewer page report a failure that only a phone can cause. */
function reportFailure (device, errorCode) {
  const text = JSON.stringify({ type: 'failed', errorCode })
  return device.page.evaluate((data) => {
    window.dispatchEvent(new MessageEvent('message', { data, source: document.querySelector('iframe').contentWindow }))
  }, text)
}

test('PDF', async ({ openDevice }) => {
  const device = await openLibrary(openDevice)
  await openFile(device, /^Board agenda/)
  await captureScreen(device, 'viewer-pdf', ALL_FORM_FACTORS)

  await device.press(/^Page 1 of/)
  await device.typeText('Page number', '14')
  await device.press('Go')
  await captureScreen(device, 'viewer-go-to-page')
  await device.press('Cancel')

  await device.press('File details')
  await captureScreen(device, 'viewer-details', PHONE_FORM_FACTORS)
  await device.press('Close')

  await setFormFactor(device, 'landscape')
  await device.press('Pass on')
  await captureScreen(device, 'viewer-export-menu', ['landscape'])
  await device.press('Close')

  await reportFailure(device, 'renderer-terminated')
  await captureScreen(device, 'viewer-terminated')
  await device.press('Reload')
  await waitForPreview(device)
  await reportFailure(device, 'outdated-web-view')
  await captureScreen(device, 'viewer-outdated')
})

test('expiring file', async ({ openDevice }) => {
  const device = await openLibrary(openDevice)
  await setViewLimit(device, 'Supplier contract.docx')
  await openFile(device, /^Supplier contract/)
  await captureScreen(device, 'viewer-expiring-unsupported')
  await device.press('Close')

  await setViewLimit(device, 'Salary review.pdf')
  await openFile(device, /^Salary review/)
  await captureScreen(device, 'viewer-expiring', PHONE_FORM_FACTORS)
  await device.press('File details')
  await captureScreen(device, 'viewer-expiring-details')

  await device.evaluate(({ services }) => services.clock.advanceTime(600_000))
  await captureWithText(device, 'was closed and deleted', 'viewer-expired')
})

test('tablet pane', async ({ openDevice }) => {
  const device = await openLibrary(openDevice)
  await setFormFactor(device, 'tablet')
  await openFile(device, /^Board agenda/)
  await captureScreen(device, 'viewer-pane', TABLET_FORM_FACTORS)
  await setViewLimit(device, 'Salary review.pdf')
  await openFile(device, /^Salary review/)
  await captureScreen(device, 'viewer-pane-expiring', TABLET_FORM_FACTORS)
})

test('other files', async ({ openDevice }) => {
  const device = await openLibrary(openDevice, {
    'Whiteboard.jpg': await readWhiteboardImage(),
    'Seating plan.txt': createSeatingPlan(),
    'Access log.txt': Buffer.alloc(12_400_000, 'a'),
    'Broken scan.pdf': '%PDF-1.7',
    'Draft.txt': '',
    'Gijiroku.txt': SHIFT_JIS_MINUTES,
    [LONG_JAPANESE_NAME]: await createJapanesePdf()
  })
  const namePatternsByScreenshot = {
    image: /^Whiteboard/,
    text: /^Seating plan/,
    unsupported: /^Supplier contract/,
    'too-large': /^Access log/,
    damaged: /^Broken scan/,
    empty: /^Draft/,
    japanese: /^2027年度/
  }
  for (const [screenshotName, namePattern] of Object.entries(namePatternsByScreenshot)) {
    await openFile(device, namePattern)
    await captureScreen(device, `viewer-${screenshotName}`)
    await device.press('Back')
  }

  await openFile(device, /^Gijiroku/)
  await captureScreen(device, 'viewer-wrong-encoding')
  await device.press(/^Encoding/)
  await captureScreen(device, 'viewer-encoding-menu')
})

test('encrypted PDF', async ({ openDevice }) => {
  const device = await openLibrary(openDevice, { 'Payslip.pdf': readEncryptedPdf() })
  await device.press(/^Payslip/)
  await device.typeText('PDF password', 'wrong1')
  await device.press('Open')
  await captureWithText(device, 'Wrong password', 'viewer-password')
  await device.press('Cancel')
  await captureScreen(device, 'viewer-protected')
})

test('slow and failing storage', async ({ openDevice }) => {
  const device = await openLibrary(openDevice)
  await device.evaluate(({ services }) => {
    services.fileSystem.readRange = () => new Promise((resolve, reject) => { window.rejectRead = reject })
  })
  await device.press(/^Board agenda/)
  await device.page.waitForFunction(() => Boolean(window.rejectRead))
  await captureScreen(device, 'viewer-loading')
  await device.page.evaluate(() => window.rejectRead(new Error('EIO')))
  await captureScreen(device, 'viewer-read-failed')
})
