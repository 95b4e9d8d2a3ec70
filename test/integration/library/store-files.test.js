import { call, cancel, fork } from 'redux-saga/effects'

import { removeItems, storeFiles } from '#core/library/index.js'
import { ErrorCode } from '#shared/errors.js'
import { createTemporaryFile, expectConsistentLibrary, readLibraryTree, storeItems } from '#test/support/library.js'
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
