// The built viewer page on its own, loaded from a file: URL as on a phone.
import { range, sum } from 'es-toolkit'

import { ViewerStatus } from '#core/viewer/index.js'
import { MAX_RANGE_BYTES, ViewerErrorCode } from '#shared/viewer-messages.js'
import { runCleanups } from '#test/support/cleanup.js'
import {
  createHalfBlackPdf,
  createJapanesePdf,
  createLinkPdf,
  createScannedPdf,
  createTextPdf
} from '#test/support/viewer/documents.js'
import { getDarkPixelFraction, locatePdfPage } from '#test/support/viewer/rendered-pages.js'
import { createViewerHost } from '#test/support/viewer/viewer-host.js'
import { expect, test } from './support/fixtures.js'

const SCRIPT_ELEMENT = '<script>console.error("the script ran")</script>'

test.use({ hasTouch: true, isMobile: true })
test.afterEach(() => runCleanups())

async function openFile (page, file) {
  const host = await createViewerHost(page, file)
  await host.loadPage()
  return host
}

async function openTextPdf (page, fields) {
  return openFile(page, { name: 'a.pdf', content: await createTextPdf(30), ...fields })
}

async function getWidth (locator) {
  return (await locator.boundingBox()).width
}

/** Moves two fingers from 50 points apart to `scale` times that. */
async function pinchScreen (page, { x, y, scale }) {
  const session = await page.context().newCDPSession(page)
  const getTouchPoints = (offset) => [{ x, y: y - offset }, { x, y: y + offset }]
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: getTouchPoints(25) })
  await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: getTouchPoints(25 * scale) })
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] })
}

/** The events carry their own timestamps, so a slow machine does not lengthen the interval between the taps. */
async function doubleTapScreen (page, point) {
  const session = await page.context().newCDPSession(page)
  const startSeconds = Date.now() / 1000
  for (const [eventIndex, type] of ['touchStart', 'touchEnd', 'touchStart', 'touchEnd'].entries()) {
    const touchPoints = type === 'touchStart' ? [point] : []
    await session.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp: startSeconds + eventIndex * 0.05 })
  }
}

test('renders a multi-page PDF with no network request', async ({ page }) => {
  const protocols = new Set()
  page.on('request', (request) => protocols.add(new URL(request.url()).protocol))

  await openTextPdf(page)

  await expect.poll(() => getDarkPixelFraction(page, 1)).toBeGreaterThan(0)
  await expect.poll(() => getDarkPixelFraction(page, 2)).toBeGreaterThan(0)
  expect(['file:', 'blob:']).toEqual(expect.arrayContaining([...protocols]))
})

test('has a Content-Security-Policy that refuses a network request', async ({ page, consoleProblems }) => {
  await openTextPdf(page)

  const request = page.evaluate((url) => fetch(url, { mode: 'no-cors' }), process.env.PREVIEW_URL)

  await expect(request).rejects.toThrow()
  expect(consoleProblems.splice(0).join()).toContain('Content Security Policy')
})

test('renders a page only when it comes into view', async ({ page }) => {
  await openTextPdf(page)
  await expect(locatePdfPage(page, 20).locator('canvas')).toHaveCount(0)

  await locatePdfPage(page, 20).scrollIntoViewIfNeeded()

  await expect.poll(() => getDarkPixelFraction(page, 20)).toBeGreaterThan(0)
})

test('reads a fraction of a large PDF for its first page', async ({ page }) => {
  const content = await createScannedPdf(40)

  const { readLengths } = await openFile(page, { name: 'scan.pdf', content })

  expect(sum(readLengths)).toBeLessThan(content.length / 5)
})

test('receives a large text in several bounded ranges', async ({ page }) => {
  const { readLengths } = await openFile(page, { name: 'a.txt', content: `${'line\n'.repeat(300_000)}last line` })

  expect(Math.max(...readLengths)).toBe(MAX_RANGE_BYTES)
  await expect(page.locator('#content > :last-child')).toContainText('last line')
})

test('shows the text of a Japanese PDF without embedded fonts', async ({ page }) => {
  await openFile(page, { name: 'a.pdf', content: await createJapanesePdf() })

  await expect(page.getByText('議事録')).toBeVisible()
  expect(await getDarkPixelFraction(page, 1)).toBeGreaterThan(0)
})

for (const imageFormat of ['JBIG2', 'JPEG 2000']) {
  test(`decodes a ${imageFormat} image in a PDF`, async ({ page }) => {
    await openFile(page, { name: 'a.pdf', content: await createHalfBlackPdf(imageFormat) })

    expect(await getDarkPixelFraction(page, 1)).toBeCloseTo(0.5, 1)
  })
}

const UTF_16_CONTENTS = {
  'little-endian': Buffer.from('\uFEFF議事録', 'utf16le'),
  'big-endian': Buffer.from('\uFEFF議事録', 'utf16le').swap16()
}

for (const [byteOrder, content] of Object.entries(UTF_16_CONTENTS)) {
  test(`decodes ${byteOrder} UTF-16 by its BOM`, async ({ page }) => {
    await openFile(page, { name: 'a.txt', content })

    await expect(page.getByText('議事録', { exact: true })).toBeVisible()
  })
}

for (const name of ['a.txt', 'a.html']) {
  test(`shows a script element in ${name} as text`, async ({ page, consoleProblems }) => {
    await openFile(page, { name, content: SCRIPT_ELEMENT })

    await expect(page.getByText(SCRIPT_ELEMENT)).toBeVisible()
    expect(consoleProblems).toEqual([])
  })
}

test('shows an SVG without running its script', async ({ page, consoleProblems }) => {
  const content = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 8 8">${SCRIPT_ELEMENT}<circle r="4"/></svg>`

  await openFile(page, { name: 'a.svg', content })

  await expect(page.getByRole('img', { name: 'a.svg' })).toBeVisible()
  expect(consoleProblems).toEqual([])
})

test('reports an image that cannot be decoded as damaged', async ({ page }) => {
  const { session } = await openFile(page, { name: 'a.png', content: 'not an image' })

  expect(session.getState().errorCode).toBe(ViewerErrorCode.DAMAGED_FILE)
})

test('reports a WebView that is too old for pdf.js', async ({ page }) => {
  await page.addInitScript(() => { delete AbortSignal.any })

  const { session } = await openTextPdf(page)

  expect(session.getState().errorCode).toBe(ViewerErrorCode.OUTDATED_WEB_VIEW)
})

test('follows a link within a PDF', async ({ page }) => {
  await openFile(page, { name: 'a.pdf', content: await createLinkPdf({}) })

  await page.getByRole('link').tap()

  await expect(locatePdfPage(page, 8)).toBeInViewport()
})

test('does not follow a link to a URL', async ({ page }) => {
  const { session } = await openFile(page, { name: 'a.pdf', content: await createLinkPdf({ url: process.env.PREVIEW_URL }) })

  await page.getByRole('link').click()

  await expect(page).toHaveURL(/^file:/)
  expect(session.getState().status).toBe(ViewerStatus.RENDERED)
})

test('renders a page again at full resolution after a pinch', async ({ page }) => {
  await openTextPdf(page)
  const pdfPage = locatePdfPage(page, 1)
  const fittedWidth = await getWidth(pdfPage)

  await pinchScreen(page, { x: 100, y: 100, scale: 3 })

  await expect.poll(() => pdfPage.evaluate((element) => element.offsetWidth)).toBeCloseTo(3 * fittedWidth, -1)
  const getPixelRatio = () => pdfPage.locator('canvas').last().evaluate((canvas) => canvas.width / canvas.offsetWidth)
  await expect.poll(getPixelRatio).toBeCloseTo(1, 1)
})

test('keeps the pinched point under the fingers', async ({ page }) => {
  await openTextPdf(page)
  const heading = page.getByText('Agenda item 2', { exact: true })
  const { x, y, width } = await heading.boundingBox()

  await pinchScreen(page, { x, y, scale: 3 })

  const expectedBox = { x: expect.closeTo(x, -1), y: expect.closeTo(y, -1), width: expect.closeTo(3 * width, -1) }
  await expect.poll(() => heading.boundingBox()).toMatchObject(expectedBox)
})

test('zooms in on a double tap', async ({ page }) => {
  await openTextPdf(page)
  const pdfPage = locatePdfPage(page, 1)
  const fittedWidth = await getWidth(pdfPage)

  await doubleTapScreen(page, { x: 200, y: 300 })

  await expect.poll(() => getWidth(pdfPage)).toBeGreaterThan(2 * fittedWidth)
})

test('zooms out on a second double tap', async ({ page }) => {
  await openTextPdf(page)
  const pdfPage = locatePdfPage(page, 1)
  const fittedWidth = await getWidth(pdfPage)

  await doubleTapScreen(page, { x: 200, y: 300 })
  await expect.poll(() => pdfPage.evaluate((element) => element.offsetWidth)).toBeGreaterThan(2 * fittedWidth)
  await doubleTapScreen(page, { x: 200, y: 300 })

  await expect.poll(() => getWidth(pdfPage)).toBe(fittedWidth)
})

test('stays on its page when the device rotates', async ({ page }) => {
  const { session } = await openTextPdf(page)
  session.goToPage(12)
  await expect.poll(() => session.getPosition()?.anchor.blockIndex).toBe(11)

  await page.setViewportSize({ width: 844, height: 390 })

  await expect.poll(() => getWidth(locatePdfPage(page, 12))).toBeGreaterThan(700)
  await expect(page.getByText('Agenda item 12')).toBeInViewport()
})

test('restores the position in a text after a reload', async ({ page }) => {
  const content = range(5000).map((lineIndex) => `Line ${lineIndex}.`).join('\n')
  const { session, loadPage } = await openFile(page, { name: 'a.txt', content })
  const block = page.getByText('Line 3000.')
  await block.evaluate((element) => element.scrollIntoView({ block: 'center' }))
  await expect.poll(() => session.getPosition()?.anchor.blockIndex).toBeGreaterThan(0)
  const { y: expectedY } = await block.boundingBox()

  await loadPage()

  await expect.poll(async () => (await block.boundingBox()).y).toBeCloseTo(expectedY, -1)
})

for (const { expiresAt, expectedSelection } of [
  { expiresAt: null, expectedSelection: 'Agenda item 1' },
  { expiresAt: '2100-01-01T00:00:00.000Z', expectedSelection: '' }
]) {
  test(`selects "${expectedSelection}" on a drag over a PDF with expiresAt ${expiresAt}`, async ({ page }) => {
    await openTextPdf(page, { expiresAt })
    const { x, y, width, height } = await page.getByText('Agenda item 1', { exact: true }).boundingBox()

    await page.mouse.move(x + 1, y + height / 2)
    await page.mouse.down()
    await page.mouse.move(x + width - 1, y + height / 2)
    await page.mouse.up()

    expect(await page.evaluate(() => getSelection().toString())).toBe(expectedSelection)
  })
}
