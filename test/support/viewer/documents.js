// Small documents for the viewer's tests. test/fixtures/viewer/ holds the few that pdf-lib cannot make.
import { randomBytes } from 'node:crypto'
import { readFileSync } from 'node:fs'
import { range } from 'es-toolkit'
import {
  beginText, drawObject, endText, moveText, PDFDocument, PDFHexString, PDFString, scale, setFontAndSize, showText
} from 'pdf-lib'

const PAGE_SIZE = [595, 842]

export const ENCRYPTED_PDF_PASSWORD = 'meet42'

/** "議事録" in Shift_JIS. */
export const SHIFT_JIS_MINUTES = Buffer.from('8b638e96985e', 'hex')

function readFixture (name) {
  return readFileSync(`test/fixtures/viewer/${name}`)
}

async function createPdf ({ pageCount = 1, drawPage }) {
  const pdfDocument = await PDFDocument.create()
  for (const pageIndex of range(pageCount)) drawPage(pdfDocument.addPage(PAGE_SIZE), pageIndex + 1)
  return Buffer.from(await pdfDocument.save())
}

function fillPageWithImage (page, { bytes, ...imageEntries }) {
  const { context } = page.doc
  const dictionary = { Type: 'XObject', Subtype: 'Image', ColorSpace: 'DeviceGray', ...imageEntries }
  const imageRef = context.register(context.stream(bytes, dictionary))
  page.pushOperators(scale(...PAGE_SIZE), drawObject(page.node.newXObject('Image', imageRef)))
}

/** Page N reads "Agenda item N", in a font that is not embedded. */
export function createTextPdf (pageCount) {
  const drawPage = (page, pageNumber) => page.drawText(`Agenda item ${pageNumber}`, { x: 60, y: 740, size: 40 })
  return createPdf({ pageCount, drawPage })
}

/** `createTextPdf(1)` after `qpdf --encrypt meet42 meet42 256`. */
export function readEncryptedPdf () {
  return readFixture('encrypted.pdf')
}

/** Each page is an incompressible image of 500,000 bytes, as in a scan. */
export function createScannedPdf (pageCount) {
  const imageEntries = { Width: 625, Height: 800, BitsPerComponent: 8 }
  return createPdf({ pageCount, drawPage: (page) => fillPageWithImage(page, { bytes: randomBytes(500_000), ...imageEntries }) })
}

const HALF_BLACK_IMAGES = {
  JBIG2: { fixtureName: 'half-black.jb2', Filter: 'JBIG2Decode', BitsPerComponent: 1 },
  'JPEG 2000': { fixtureName: 'half-black.jp2', Filter: 'JPXDecode', BitsPerComponent: 8 }
}

/** One page, half of which is black. `imageFormat` is "JBIG2" or "JPEG 2000". */
export function createHalfBlackPdf (imageFormat) {
  const { fixtureName, ...imageEntries } = HALF_BLACK_IMAGES[imageFormat]
  const image = { bytes: readFixture(fixtureName), Width: 64, Height: 64, ...imageEntries }
  return createPdf({ drawPage: (page) => fillPageWithImage(page, image) })
}

/** Reads "議事録", in Shift_JIS codes that only the CMap 90ms-RKSJ-H resolves, and embeds no font. */
export function createJapanesePdf () {
  const fontName = 'MS-Gothic'
  const descendantFont = {
    Type: 'Font',
    Subtype: 'CIDFontType2',
    BaseFont: fontName,
    CIDSystemInfo: { Registry: PDFString.of('Adobe'), Ordering: PDFString.of('Japan1'), Supplement: 2 },
    FontDescriptor: { Type: 'FontDescriptor', FontName: fontName, Flags: 4 }
  }
  const font = { Type: 'Font', Subtype: 'Type0', BaseFont: fontName, Encoding: '90ms-RKSJ-H', DescendantFonts: [descendantFont] }
  return createPdf({
    drawPage (page) {
      const fontKey = page.node.newFontDictionary(fontName, page.doc.context.register(page.doc.context.obj(font)))
      const text = PDFHexString.of(SHIFT_JIS_MINUTES.toString('hex'))
      page.pushOperators(beginText(), setFontAndSize(fontKey, 120), moveText(60, 660), showText(text), endText())
    }
  })
}

/** Page 1 is one link, to `url` or else to the last page. */
export function createLinkPdf ({ url }) {
  const pageCount = 8
  return createPdf({
    pageCount,
    drawPage (page, pageNumber) {
      if (pageNumber < pageCount) return
      const { context } = page.doc
      const target = url ? { A: { S: 'URI', URI: PDFString.of(url) } } : { Dest: [page.ref, 'Fit'] }
      page.doc.getPage(0).node.addAnnot(context.register(context.obj({ Subtype: 'Link', Rect: [0, 0, ...PAGE_SIZE], ...target })))
    }
  })
}
