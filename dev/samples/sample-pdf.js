import { PDFDocument, rgb, StandardFonts } from 'pdf-lib'

const MARGIN = 56
const BAR_HEIGHTS = [70, 96, 84, 124, 148, 172]
const PARAGRAPH = 'The quarter closed ahead of plan in every region. The board is asked to review the figures below, ' +
  'approve the budget for the coming year and agree on a date for the move to the new office.'

/** A report with a heading, text and a bar chart on each of `pageCount` pages. */
export async function createSamplePdf ({ title, pageCount = 3 }) {
  const pdf = await PDFDocument.create()
  const headingFont = await pdf.embedFont(StandardFonts.TimesRomanBold)
  const bodyFont = await pdf.embedFont(StandardFonts.TimesRoman)

  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber += 1) {
    const page = pdf.addPage()
    const bodyStyle = { x: MARGIN, font: bodyFont, size: 16, lineHeight: 24, maxWidth: page.getWidth() - 2 * MARGIN }
    page.drawText(title, { x: MARGIN, y: 760, font: headingFont, size: 34 })
    page.drawText(`Board of directors · Part ${pageNumber}`, { ...bodyStyle, y: 728, color: rgb(0.4, 0.4, 0.4) })
    page.drawText(PARAGRAPH, { ...bodyStyle, y: 680 })
    BAR_HEIGHTS.forEach((height, barIndex) => {
      page.drawRectangle({ x: MARGIN + barIndex * 82, y: 400, width: 68, height, color: rgb(0.3, 0.43, 0.58) })
    })
    page.drawText(PARAGRAPH, { ...bodyStyle, y: 350 })
  }
  return pdf.save()
}
