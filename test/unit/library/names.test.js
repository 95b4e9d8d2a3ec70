import fc from 'fast-check'

import { createNameAllocator, sanitizeName, typedNameSchema } from '#core/library/index.js'
import { getPropertyOptions } from '#test/support/property-options.js'

describe('typedNameSchema', () => {
  test.each([
    ['an empty name', '', 'name-empty'],
    ['only spaces', '   ', 'name-empty'],
    ['"."', '.', 'name-reserved'],
    ['".."', '..', 'name-reserved'],
    ['a slash', '2026/2027', 'name-forbidden-character'],
    ['a control character', 'a\u0007b', 'name-forbidden-character'],
    ['256 characters', 'a'.repeat(256), 'name-too-long']
  ])('rejects %s', (description, name, expectedCode) => {
    expect(typedNameSchema.safeParse(name).error.issues[0].message).toBe(expectedCode)
  })

  test('counts an emoji as one character', () => {
    expect(typedNameSchema.safeParse('📎'.repeat(255)).success).toBe(true)
  })

  test('trims surrounding spaces', () => {
    expect(typedNameSchema.parse(' Minutes ')).toBe('Minutes')
  })
})

describe('sanitizeName', () => {
  test.each(['a:b<c>.txt', '📎 notes.txt', `${'議'.repeat(86)}.pdf`, '.profile'])('keeps %s', (name) => {
    expect(sanitizeName(name)).toBe(name)
  })

  test.each([
    ['../x', '.._x'],
    ['a\0b.txt', 'a_b.txt'],
    ['\ud83d.txt', '_.txt'],
    ['invoice\u202efdp.exe', 'invoicefdp.exe'],
    ['', 'Untitled'],
    [' .. ', 'Untitled']
  ])('turns %j into %j', (name, expectedName) => {
    expect(sanitizeName(name)).toBe(expectedName)
  })

  test('cuts a long name at a character boundary and keeps its extension', () => {
    expect(sanitizeName(`${'📎'.repeat(300)}.pdf`)).toBe(`${'📎'.repeat(251)}.pdf`)
  })

  test('turns any text into a name that could have been typed', () => {
    const boundaryFragment = fc.constantFrom('.', '/', '\0', '\u202e', '\ud83d', ' '.repeat(254), 'a'.repeat(254))
    const fragment = fc.oneof(fc.string({ unit: 'binary' }), boundaryFragment)

    fc.assert(fc.property(fc.array(fragment), (fragments) => {
      const name = sanitizeName(fragments.join(''))
      expect(typedNameSchema.parse(name)).toBe(name)
    }), getPropertyOptions(500))
  })
})

describe('createNameAllocator', () => {
  test.each([
    ['keeps a free name', ['b.pdf'], 'a.pdf', 'a.pdf'],
    ['puts the suffix before the extension', ['a.pdf'], 'a.pdf', 'a (2).pdf'],
    ['skips a suffix that is taken', ['a.pdf', 'a (2).pdf'], 'a.pdf', 'a (3).pdf'],
    ['compares without case', ['A.PDF'], 'a.pdf', 'a (2).pdf'],
    ['treats U followed by U+0308 as Ü', ['Ü.txt'], 'U\u0308.txt', 'U\u0308 (2).txt'],
    ['finds no extension in a name that starts with its only dot', ['.profile'], '.profile', '.profile (2)']
  ])('%s', (description, existingNames, name, expectedName) => {
    expect(createNameAllocator(existingNames)(name)).toBe(expectedName)
  })

  test('puts the suffix at the end of a directory name', () => {
    expect(createNameAllocator(['v1.2'])('v1.2', { isDirectory: true })).toBe('v1.2 (2)')
  })

  test('shortens a name of 255 characters to fit the suffix', () => {
    const name = `${'a'.repeat(251)}.pdf`

    expect(createNameAllocator([name])(name)).toBe(`${'a'.repeat(247)} (2).pdf`)
  })

  test('compares a bounded number of candidates for each of 10,000 equal names', () => {
    const allocateName = createNameAllocator([])
    for (let count = 1; count < 10_000; count += 1) allocateName('scan.pdf')
    const normalize = jest.spyOn(String.prototype, 'normalize')

    const lastName = allocateName('scan.pdf')
    const comparisonCount = normalize.mock.calls.length
    normalize.mockRestore()

    expect(lastName).toBe('scan (10000).pdf')
    expect(comparisonCount).toBeLessThan(10)
  })
})
