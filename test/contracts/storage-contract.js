import { range } from 'es-toolkit'

const MANY_ENTRIES = Object.fromEntries(range(2500).map((index) => [`item:${index}`, String(index)]))

export function describeStorageContract (createStorage) {
  test('returns null for a missing key', async () => {
    const storage = createStorage()
    await storage.setMany({ stored: 'value' })
    expect(await storage.getMany(['stored', 'missing'])).toEqual({ stored: 'value', missing: null })
  })

  test('replaces a value', async () => {
    const storage = createStorage()
    await storage.setMany({ key: 'old' })
    await storage.setMany({ key: 'new' })
    expect(await storage.getMany(['key'])).toEqual({ key: 'new' })
  })

  test('returns no values for no keys', async () => {
    expect(await createStorage().getMany([])).toEqual({})
  })

  test('reads 2,500 keys in one call', async () => {
    const storage = createStorage()
    await storage.setMany(MANY_ENTRIES)
    expect(await storage.getMany(await storage.getAllKeys())).toEqual(MANY_ENTRIES)
  })

  test('removes 2,500 keys in one call', async () => {
    const storage = createStorage()
    await storage.setMany({ ...MANY_ENTRIES, kept: 'value' })
    await storage.removeMany(Object.keys(MANY_ENTRIES))
    expect(await storage.getAllKeys()).toEqual(['kept'])
  })
}
