import { range } from 'es-toolkit'

const DEPARTMENTS = ['Sales', 'Operations', 'Research', 'Finance', 'Warehouse', 'Front desk']
const ACCOUNTS = ['Salaries', 'Rent', 'Travel', 'Training', 'Equipment', 'Software', 'Insurance', 'Supplies']
const FIRST_NAMES = ['Amara', 'Jonas', 'Mei', 'Priya', 'Tomás', 'Yuki', 'Lena']
const LAST_NAMES = ['Okafor', 'Berg', 'Chen', 'Nair', 'Silva', 'Sato', 'Novak', 'Haddad']

const CONTRACT_CLAUSES = [
  'The supplier delivers every Monday before noon, and gives two working days of notice of any delay.',
  'Prices are fixed for twelve months. Invoices are payable within thirty days of delivery.',
  'Damaged goods are replaced free of charge if they are reported within five working days.',
  'Either party may end this schedule in writing, with three months of notice.'
]

const EMPLOYEES = range(48).map((index) => ({
  name: `${FIRST_NAMES[index % FIRST_NAMES.length]} ${LAST_NAMES[index % LAST_NAMES.length]}`,
  department: DEPARTMENTS[Math.floor(index / 8)],
  deskNumber: 301 + index
}))

/** Lists the employees by department, each followed by `getDetail(employee)`. */
function createStaffList ({ title, getDetail }) {
  const sections = DEPARTMENTS.map((department) => {
    const employees = EMPLOYEES.filter((employee) => employee.department === department)
    return [department, ...employees.map((employee) => `  ${employee.name.padEnd(18)}${getDetail(employee)}`)].join('\n')
  })
  return `${[title, ...sections].join('\n\n')}\n`
}

export function createSeatingPlan () {
  return createStaffList({ title: 'Seating plan, third floor', getDetail: ({ deskNumber }) => `Desk ${deskNumber}` })
}

export function createPhoneList () {
  return createStaffList({ title: 'Phone list', getDetail: ({ deskNumber }) => `Extension 4${deskNumber}` })
}

export function createBudgetCsv () {
  const rows = ['Month,Department,Account,Amount']
  for (const month of range(1, 13)) {
    for (const [departmentIndex, department] of DEPARTMENTS.entries()) {
      for (const [accountIndex, account] of ACCOUNTS.entries()) {
        const amount = Math.round((42_000 - departmentIndex * 3500 + month * 150) / (accountIndex + 1) ** 2)
        rows.push(`2027-${String(month).padStart(2, '0')},${department},${account},${amount}`)
      }
    }
  }
  return `${rows.join('\n')}\n`
}

export function createContractRtf () {
  const clauses = CONTRACT_CLAUSES.join('\\par ')
  const schedules = DEPARTMENTS.map((department) => String.raw`\par{\b Schedule for ${department}}\par ${clauses}\par`)
  return String.raw`{\rtf1\ansi {\b\fs36 Supplier contract}\par ${schedules.join('\n')}}`
}
