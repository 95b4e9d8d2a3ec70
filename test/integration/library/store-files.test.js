import { renameSync } from 'node:fs'
import { call, cancel, fork } from 'redux-saga/effects'

import { createDirectories, ensureReceivedDirectory, removeItems, renameRequested, selectItem, storeFiles } from '#core/library/index.js'
import { selectStartupErrorCode } from '#core/startup/index.js'
import { ErrorCode } from '#shared/errors.js'
import { expectConsistentLibrary } from '#test/support/kill-harness.js'
import { createTemporaryFile, readLibraryTree, storeItems } from '#test/support/library.js'
import { startDevice } from '#test/support/test-device.js'

let device
const runSaga = (saga, ...parameters) => device.store.runSaga(saga, ...parameters)
const createFile = (fields) => createTemporaryFile(device, fields)

beforeEach(async () => {
  device = await startDevice()
})

describe('storeFiles', () => {
  test('keeps both files of one batch that have the same name', async () => {
    await runSaga(storeFiles, [createFile({ name: 'a.txt', content: 'first' }), createFile({ name: 'a.txt', content: 'second' })])

    expect(readLibraryTree(device)).toEqual({ 'a.txt': 'first', 'a (2).txt': 'second' })
  })

  test('gives different names to concurrent calls', async () => {
    await Promise.all(['first', 'second'].map((content) => runSaga(storeFiles, [createFile({ name: 'a.txt', content })])))

    expect(readLibraryTree(device)).toEqual({ 'a.txt': 'first', 'a (2).txt': 'second' })
  })

  test.each(['../x', 'a\0b', '', `${'議'.repeat(86)}.pdf`])('stores the content of %j under its id', async (name) => {
    const { fileSystem } = device.services

    const [item] = await runSaga(storeFiles, [createFile({ name })])

    expect(await fileSystem.listDirectory(fileSystem.contentDirectory)).toEqual([item.id])
  })

  test('derives mimeType from the name, not from the sender', async () => {
    const [item] = await runSaga(storeFiles, [createFile({ name: 'a.PDF', mimeType: 'text/html' })])

    expect(item.mimeType).toBe('application/pdf')
  })

  test('stores a file at the top level when its parent was deleted', async () => {
    const items = await storeItems(device, { Old: {} })
    await runSaga(removeItems, [items.Old.id])

    await runSaga(storeFiles, [createFile({ name: 'a.txt', parentId: items.Old.id })])

    expect(readLibraryTree(device)).toEqual({ 'a.txt': '' })
  })

  test('stores no file of a batch in which one move fails', async () => {
    const { fileSystem } = device.services
    const files = [createFile({ name: 'a.txt' }), createFile({ name: 'b.txt' })]
    await fileSystem.removePath(files[0].temporaryPath)

    await expect(runSaga(storeFiles, files)).rejects.toMatchObject({ code: ErrorCode.FILE_NOT_FOUND })

    expect(readLibraryTree(device)).toEqual({})
    await expectConsistentLibrary(device)
  })

  test('finishes when its caller is cancelled', async () => {
    await runSaga(function * () {
      yield cancel(yield fork(storeFiles, [createFile({ name: 'a.txt' })]))
      yield call(storeFiles, [createFile({ name: 'b.txt' })])
    })

    expect(readLibraryTree(device)).toEqual({ 'a.txt': '', 'b.txt': '' })
  })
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

describe('start-up', () => {
  test('refuses an unreadable row and keeps its content', async () => {
    const { fileSystem, storage } = device.services
    const { 'a.txt': item } = await storeItems(device, { 'a.txt': 'first' })
    storage.values.set(`item:${item.id}`, '{')

    await device.startApp()

    expect(device.select(selectStartupErrorCode)).toBe(ErrorCode.STORAGE_UNREADABLE)
    expect(await fileSystem.listDirectory(fileSystem.contentDirectory)).toEqual([item.id])
  })

  test('finds the content after the system has moved contentDirectory', async () => {
    const { fileSystem } = device.services
    await storeItems(device, { 'a.txt': 'first' })
    const movedDirectory = `${fileSystem.contentDirectory}-moved`
    renameSync(fileSystem.contentDirectory, movedDirectory)
    fileSystem.contentDirectory = movedDirectory

    await device.startApp()

    expect(readLibraryTree(device)).toEqual({ 'a.txt': 'first' })
  })

  test('lists an item at the top level when the row of its parent is missing', async () => {
    const items = await storeItems(device, { Old: { 'a.txt': 'first' } })
    device.services.storage.values.delete(`item:${items.Old.id}`)

    await device.startApp()

    expect(readLibraryTree(device)).toEqual({ 'a.txt': 'first' })
  })
})
