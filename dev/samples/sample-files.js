import { mkdir, readFile, writeFile } from 'node:fs/promises'
import { dirname } from 'node:path'

import { createSamplePdf } from './sample-pdf.js'

const BUDGET_CSV = 'Department,2026,2027\nSales,412000,455000\nOperations,388000,391000\nResearch,240000,302000\n'
const SEATING_PLAN = 'Meeting room A\n\nWindow side: Amara, Jonas, Mei\nDoor side:   Priya, Tomás, Yuki\n\nThe projector cable is at the front desk.\n'
const CONTRACT_RTF = String.raw`{\rtf1\ansi {\b Supplier contract}\par Deliveries are made every Monday before noon.\par}`
const OFFICE_POLICY = { allowEmail: false, maxViewLimitSeconds: 86_400 }

function resolveFiles (contentByPath) {
  return Promise.all(Object.entries(contentByPath).map(async ([relativePath, content]) => ({ relativePath, bytes: Buffer.from(await content) })))
}

/** The documents of the preview's first device, each as `{ relativePath, bytes }`. */
export function createLibrarySamples () {
  return resolveFiles({
    'Board agenda.pdf': createSamplePdf({ title: 'Board agenda', pageCount: 6 }),
    'Budget 2027.csv': BUDGET_CSV,
    'Salary review.pdf': createSamplePdf({ title: 'Salary review 2027', pageCount: 6 }),
    'Seating plan.txt': SEATING_PLAN,
    'Supplier contract.rtf': CONTRACT_RTF,
    'Whiteboard.jpg': readFile('dev/samples/whiteboard.jpg'),
    'Minutes/2026/November.pdf': createSamplePdf({ title: 'Minutes, November' }),
    'Minutes/2026/December.pdf': createSamplePdf({ title: 'Minutes, December' }),
    'Minutes/2027/January.pdf': createSamplePdf({ title: 'Minutes, January' })
  })
}

export async function writeOfficeSamples (directory) {
  const files = await resolveFiles({
    'handout-policy.json': JSON.stringify(OFFICE_POLICY, null, 2),
    'Staff handbook.pdf': createSamplePdf({ title: 'Staff handbook', pageCount: 12 }),
    'Phone list.txt': 'Front desk  100\nSales       210\nWarehouse   330\n',
    'Board meeting/Agenda.pdf': createSamplePdf({ title: 'Agenda' }),
    'Board meeting/Quarterly report.pdf': createSamplePdf({ title: 'Quarterly report', pageCount: 8 }),
    'Board meeting/Budget.csv': BUDGET_CSV,
    'Minutes/October.pdf': createSamplePdf({ title: 'Minutes, October' })
  })
  for (const { relativePath, bytes } of files) {
    const path = `${directory}/${relativePath}`
    await mkdir(dirname(path), { recursive: true })
    await writeFile(path, bytes)
  }
}
