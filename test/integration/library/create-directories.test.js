import { createDirectories, ensureReceivedDirectory, removeItems, renameRequested, selectItem } from '#core/library/index.js'
import { readLibraryTree, storeItems } from '#test/support/library.js'
import { startDevice } from '#test/support/test-device.js'

let device

const runSaga = (saga, ...parameters) => device.store.runSaga(saga, ...parameters)

beforeEach(async () => {
  device = await startDevice()
})

describe('createDirectories', () => {
  function createSessionDirectories (sessionId, directoryPaths) {
    return runSaga(createDirectories, { parentId: null, directoryPaths, fields: { sessionId } })
  }

  test('creates each ancestor once', async () => {
    await createSessionDirectories('first', [['Minutes', '2026'], ['Minutes', '2027'], []])

    expect(readLibraryTree(device)).toEqual({ Minutes: { 2026: {}, 2027: {} } })
  })

  test('does not merge into the directory of another session', async () => {
    await createSessionDirectories('first', [['Minutes']])

    await createSessionDirectories('second', [['Minutes', '2027']])

    expect(readLibraryTree(device)).toEqual({ Minutes: {}, 'Minutes (2)': { 2027: {} } })
  })

  test('reuses the suffixed directory of the same session after a restart', async () => {
    await storeItems(device, { Minutes: {} })
    await createSessionDirectories('first', [['Minutes']])
    await device.startApp()

    await createSessionDirectories('first', [['Minutes', '2027']])

    expect(readLibraryTree(device)).toEqual({ Minutes: {}, 'Minutes (2)': { 2027: {} } })
  })

  test('keeps each row under 1 KB at 32 levels of long names', async () => {
    await runSaga(createDirectories, { parentId: null, directoryPaths: [Array(32).fill('a'.repeat(255))] })

    const rowLengths = [...device.services.storage.values.values()].map((json) => json.length)
    expect(Math.max(...rowLengths)).toBeLessThan(1000)
  })

  test('keeps a path with ".." below its parent', async () => {
    const items = await storeItems(device, { Inbox: {} })

    await runSaga(createDirectories, { parentId: items.Inbox.id, directoryPaths: [['..', 'a/b']] })

    expect(readLibraryTree(device)).toEqual({ Inbox: { Untitled: { a_b: {} } } })
  })
})

describe('ensureReceivedDirectory', () => {
  test('creates one directory for concurrent calls', async () => {
    await Promise.all([runSaga(ensureReceivedDirectory), runSaga(ensureReceivedDirectory)])

    expect(readLibraryTree(device)).toEqual({ Received: {} })
  })

  test('finds the directory after a restart', async () => {
    const directoryId = await runSaga(ensureReceivedDirectory)
    await device.startApp()

    expect(await runSaga(ensureReceivedDirectory)).toBe(directoryId)
  })

  test('finds the directory after it was renamed', async () => {
    device.dispatch(renameRequested({ itemId: await runSaga(ensureReceivedDirectory), name: 'Inbox' }))

    expect(device.select(selectItem, await runSaga(ensureReceivedDirectory)).name).toBe('Inbox')
  })

  test('creates the directory again after it was deleted', async () => {
    await runSaga(removeItems, [await runSaga(ensureReceivedDirectory)])

    await runSaga(ensureReceivedDirectory)

    expect(readLibraryTree(device)).toEqual({ Received: {} })
  })
})
