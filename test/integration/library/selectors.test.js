import { selectExportPlan, selectSearchResults } from '#core/library/index.js'
import { EXPIRING_FIELDS, storeItems } from '#test/support/library.js'
import { startDevice } from '#test/support/test-device.js'

let device

beforeEach(async () => {
  device = await startDevice()
})

describe('selectExportPlan', () => {
  const NESTED_TREE = { Minutes: { 2026: { 'May.txt': 'may' }, 'June.txt': 'june' }, 'other.txt': 'other' }
  const getPlan = (...items) => device.select(selectExportPlan, items.map(({ id }) => id))
  const getFilePaths = ({ files }) => files.map(({ item, directoryPath }) => [...directoryPath, item.name].join('/')).sort()

  test('lists the files of a directory with their paths', async () => {
    const items = await storeItems(device, NESTED_TREE)

    expect(getFilePaths(getPlan(items.Minutes))).toEqual(['Minutes/2026/May.txt', 'Minutes/June.txt'])
  })

  test('sums the sizes of the files of a directory', async () => {
    const items = await storeItems(device, NESTED_TREE)

    expect(getPlan(items.Minutes).totalBytes).toBe(7)
  })

  test('lists only the innermost of nested empty directories', async () => {
    const items = await storeItems(device, { Minutes: { 2026: {} } })

    expect(getPlan(items.Minutes).emptyDirectories).toEqual([['Minutes', '2026']])
  })

  test('leaves out and counts an expiring file inside a directory', async () => {
    const items = await storeItems(device, { Minutes: { 'June.txt': 'june' } })
    await storeItems(device, { 'secret.txt': 'secret' }, { parentId: items.Minutes.id, ...EXPIRING_FIELDS })

    const plan = getPlan(items.Minutes)

    expect(getFilePaths(plan)).toEqual(['Minutes/June.txt'])
    expect(plan.excludedCount).toBe(1)
  })

  test('lists a file once when its directory is chosen too', async () => {
    const items = await storeItems(device, { Minutes: { 'June.txt': 'june' } })

    expect(getFilePaths(getPlan(items['Minutes/June.txt'], items.Minutes, items.Minutes))).toEqual(['Minutes/June.txt'])
  })

  test('keeps two chosen directories with the same name apart', async () => {
    const items = await storeItems(device, { 2026: { May: { 'a.txt': '' } }, 2027: { May: { 'b.txt': '' } } })

    expect(getFilePaths(getPlan(items['2026/May'], items['2027/May']))).toEqual(['May (2)/b.txt', 'May/a.txt'])
  })

  test('ignores an unknown id', () => {
    expect(getPlan({ id: 'unknown' })).toEqual({ files: [], emptyDirectories: [], totalBytes: 0, excludedCount: 0 })
  })
})

describe('selectSearchResults', () => {
  const TREE = { Minutes: { 2026: { 'Board minutes May.pdf': '' } }, 'Board agenda.pdf': '', 'U\u0308bersicht.txt': '' }

  test.each([
    ['finds files and directories at any depth, without case', 'MINUTES', ['Minutes', 'Board minutes May.pdf']],
    ['requires every word, in any order', 'may board', ['Board minutes May.pdf']],
    ['finds U followed by U+0308 by Ü', 'Über', ['U\u0308bersicht.txt']],
    ['takes a pattern literally', '.*', []]
  ])('%s', async (description, query, expectedNames) => {
    await storeItems(device, TREE)

    expect(device.select(selectSearchResults, query).map(({ name }) => name)).toEqual(expectedNames)
  })
})
