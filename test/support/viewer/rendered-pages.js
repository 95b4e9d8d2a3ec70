/** `root` is a Playwright page or frame locator that holds the viewer page. */
export function locatePdfPage (root, pageNumber) {
  return root.locator(`.page[data-page-number="${pageNumber}"]`)
}

/** Resolves to 0 for a page that is blank or not drawn yet. */
export function getDarkPixelFraction (root, pageNumber) {
  return locatePdfPage(root, pageNumber).locator('canvas').first().evaluate((canvas) => {
    const { width, height } = canvas
    const context = new globalThis.OffscreenCanvas(width, height).getContext('2d')
    context.drawImage(canvas, 0, 0)
    const { data } = context.getImageData(0, 0, width, height)
    const isDarkPixel = (value, byteIndex) => byteIndex % 4 === 0 && value < 128 && data[byteIndex + 3] > 0
    return data.filter(isDarkPixel).length / (width * height)
  })
}
