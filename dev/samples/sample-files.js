import { mkdir, utimes, writeFile } from 'node:fs/promises'
import { dirname } from 'node:path'
import { subDays } from 'date-fns/subDays'

import { createSamplePdf, readWhiteboardImage } from './sample-pdf.js'
import { createBudgetCsv, createContractRtf, createPhoneList, createSeatingPlan } from './sample-texts.js'

const OFFICE_POLICY = { allowEmail: false, maxViewLimitSeconds: 86_400 }

/** Each file is a day older than the one before it. */
function resolveFiles (contentByPath) {
  return Promise.all(Object.entries(contentByPath).map(async ([relativePath, content], index) => (
    { relativePath, bytes: Buffer.from(await content), modifiedAt: subDays(Date.now(), index).toISOString() }
  )))
}

/** The documents of the preview's first device, each as `{ relativePath, bytes, modifiedAt }`. */
export function createLibrarySamples () {
  return resolveFiles({
    'Board agenda.pdf': createSamplePdf({ title: 'Board agenda', pageCount: 4 }),
    'Budget 2027.csv': createBudgetCsv(),
    'Salary review.pdf': createSamplePdf({ title: 'Salary review 2027', pageCount: 6 }),
    'Seating plan.txt': createSeatingPlan(),
    'Supplier contract.rtf': createContractRtf(),
    'Whiteboard.jpg': readWhiteboardImage(),
    'Minutes/2027/January.pdf': createSamplePdf({ title: 'Minutes, January' }),
    'Minutes/2026/December.pdf': createSamplePdf({ title: 'Minutes, December', pageCount: 5 }),
    'Minutes/2026/November.pdf': createSamplePdf({ title: 'Minutes, November', pageCount: 2 })
  })
}

export async function writeOfficeSamples (directory) {
  const files = await resolveFiles({
    'handout-policy.json': JSON.stringify(OFFICE_POLICY, null, 2),
    'Board meeting/Agenda.pdf': createSamplePdf({ title: 'Agenda' }),
    'Board meeting/Quarterly report.pdf': createSamplePdf({ title: 'Quarterly report', pageCount: 8 }),
    'Board meeting/Budget.csv': createBudgetCsv(),
    'Phone list.txt': createPhoneList(),
    'Staff handbook.pdf': createSamplePdf({ title: 'Staff handbook', pageCount: 24 }),
    'Minutes/October.pdf': createSamplePdf({ title: 'Minutes, October' })
  })
  for (const { relativePath, bytes, modifiedAt } of files) {
    const path = `${directory}/${relativePath}`
    await mkdir(dirname(path), { recursive: true })
    await writeFile(path, bytes)
    await utimes(path, new Date(), new Date(modifiedAt))
  }
}
