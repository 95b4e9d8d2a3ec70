import { readFile } from 'node:fs/promises'
import { grayscale, PDFDocument, rgb, StandardFonts } from 'pdf-lib'

const MARGIN = 56
const CONTENT_WIDTH = 483
const FIGURE_BOTTOM = 360
const CHART_COLOR = rgb(0.3, 0.43, 0.58)
const BAR_HEIGHTS_BY_MONTH = { Jul: 70, Aug: 96, Sep: 84, Oct: 124, Nov: 148, Dec: 172 }

const SECTIONS = [
  {
    heading: 'Results of the half-year',
    introduction: 'The half-year closed ahead of plan in every region. Orders rose in five of six months, and December was the ' +
      'strongest on record. Costs stayed within the budget that was approved in June.',
    conclusion: 'The board is asked to note these figures and to approve the budget for the coming year. Heads of department ' +
      'will confirm their hiring plans by the end of the month.',
    drawFigure: drawChart
  },
  {
    heading: 'The move to the new office',
    introduction: 'The lease for the third floor has been signed. The working group met twice and agreed on the schedule ' +
      'below, which keeps the front desk and the warehouse open throughout.',
    conclusion: 'Mei will book the movers, and Jonas will have the network installed before any desk arrives. The group ' +
      'reports again at the next meeting.',
    drawFigure: drawWhiteboard
  }
]

function drawChart (page) {
  Object.entries(BAR_HEIGHTS_BY_MONTH).forEach(([month, height], barIndex) => {
    const left = MARGIN + barIndex * 83
    page.drawRectangle({ x: left, y: FIGURE_BOTTOM + 20, width: 68, height, color: CHART_COLOR })
    page.drawText(month, { x: left + 24, y: FIGURE_BOTTOM, size: 13 })
  })
}

async function drawWhiteboard (page) {
  const image = await page.doc.embedJpg(await readWhiteboardImage())
  page.drawImage(image, { x: MARGIN, y: FIGURE_BOTTOM - 10, width: 315, height: 210 })
}

export function readWhiteboardImage () {
  return readFile('dev/samples/whiteboard.jpg')
}

/** A report with text and a figure on each of `pageCount` pages. */
export async function createSamplePdf ({ title, pageCount = 3 }) {
  const pdf = await PDFDocument.create()
  const headingFont = await pdf.embedFont(StandardFonts.TimesRomanBold)
  const bodyFont = await pdf.embedFont(StandardFonts.TimesRoman)
  const bodyStyle = { x: MARGIN, size: 16, lineHeight: 24, maxWidth: CONTENT_WIDTH }

  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber += 1) {
    const { heading, introduction, conclusion, drawFigure } = SECTIONS[(pageNumber - 1) % SECTIONS.length]
    const page = pdf.addPage()
    page.setFont(bodyFont)
    page.drawText(title, { x: MARGIN, y: 760, font: headingFont, size: 34 })
    page.drawText('Confidential · Board of directors', { ...bodyStyle, y: 730, color: grayscale(0.4) })
    page.drawText(`${pageNumber}. ${heading}`, { x: MARGIN, y: 675, font: headingFont, size: 20 })
    page.drawText(introduction, { ...bodyStyle, y: 642 })
    await drawFigure(page)
    page.drawText(conclusion, { ...bodyStyle, y: 310 })
  }
  return pdf.save()
}
