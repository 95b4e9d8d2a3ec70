import { DEFAULT_SORT, sortEntries } from '#core/library/index.js'

function sortNames (entries, sort = DEFAULT_SORT) {
  const completeEntries = entries.map((entry) => ({ isDirectory: false, sizeBytes: 0, modifiedAt: null, ...entry }))
  return sortEntries(completeEntries, sort).map(({ name }) => name)
}

test.each([
  ['numbers by value', ['Item 2', 'Item 007', 'Item 10']],
  ['letters without case', ['apple', 'Banana', 'cherry']],
  ['an accented letter with its base letter', ['Tagung', 'Übersicht', 'Vertrag']],
  ['a name before its duplicates', ['a.pdf', 'a (2).pdf', 'a (10).pdf']],
  ['full-width digits by value', ['第２回', '第１０回']]
])('sorts %s', (description, expectedNames) => {
  expect(sortNames(expectedNames.map((name) => ({ name })).reverse())).toEqual(expectedNames)
})

test.each([
  ['name', 'desc', ['Directory', 'c.doc', 'b.txt', 'a.pdf']],
  ['date', 'asc', ['Directory', 'b.txt', 'a.pdf', 'c.doc']],
  ['size', 'desc', ['Directory', 'a.pdf', 'c.doc', 'b.txt']],
  ['type', 'asc', ['Directory', 'c.doc', 'a.pdf', 'b.txt']]
])('sorts by %s, %s, with directories first', (field, direction, expectedNames) => {
  const entries = [
    { name: 'a.pdf', sizeBytes: 100, modifiedAt: '2027-01-02T00:00:00.000Z' },
    { name: 'b.txt', sizeBytes: 9, modifiedAt: null },
    { name: 'Directory', isDirectory: true, modifiedAt: '2027-01-09T00:00:00.000Z' },
    { name: 'c.doc', sizeBytes: 20, modifiedAt: '2027-01-03T00:00:00.000Z' }
  ]

  expect(sortNames(entries, { field, direction })).toEqual(expectedNames)
})

test('breaks a tie by ascending name', () => {
  expect(sortNames([{ name: 'b' }, { name: 'a' }], { field: 'size', direction: 'desc' })).toEqual(['a', 'b'])
})
