// Fills and inspects the Library of a started test device through the production sagas.
import { readFileSync, writeFileSync } from 'node:fs'
import { isPlainObject } from 'es-toolkit'

import {
  createDirectories,
  createTemporaryPath,
  getContentPath,
  importExternalFiles,
  isDirectory,
  ItemSource,
  selectChildItems,
  selectItem,
  selectItemsById,
  storeFiles
} from '#core/library/index.js'
import { selectStartupStatus, StartupStatus } from '#core/startup/index.js'
import { selectToast, toastDismissed } from '#core/toasts/index.js'
import { createExternalFiles } from './test-device.js'

/** The fields of a file with a viewing limit that no test reaches. */
export const EXPIRING_FIELDS = Object.freeze({ expiresAt: '2999-01-01T00:00:00.000Z' })

/** Imports `{ name: content }` and resolves to the Items, in that order. */
export function importFiles (device, contentByName, { parentId = null } = {}) {
  return device.store.runSaga(importExternalFiles, { files: createExternalFiles(contentByName), parentId })
}

function listEntries (tree, directoryPath = []) {
  return Object.entries(tree).flatMap(([name, content]) => {
    const path = [...directoryPath, name]
    return isPlainObject(content) ? [{ path }, ...listEntries(content, path)] : [{ path, content }]
  })
}

/** Writes `content` to a temporary file and returns the argument that `storeFiles` takes for it. */
export function createTemporaryFile (device, { content = '', ...fields }) {
  const temporaryPath = createTemporaryPath(device.services)
  writeFileSync(temporaryPath, content)
  return { temporaryPath, parentId: null, sizeBytes: Buffer.byteLength(content), source: ItemSource.IMPORT, ...fields }
}

/**
 * Stores `tree`, such as `{ 'a.pdf': bytes, Old: { 'b.txt': 'text' } }`, with `fields` such as `source` and `expiresAt`.
 * Resolves to the Items by path: `{ 'a.pdf': item, Old: item, 'Old/b.txt': item }`.
 */
export async function storeItems (device, tree, { parentId = null, ...fields } = {}) {
  const entries = listEntries(tree)
  const directoryPaths = entries.filter((entry) => !('content' in entry)).map(({ path }) => path)
  const fileEntries = entries.filter((entry) => 'content' in entry)

  const getDirectoryId = await device.store.runSaga(createDirectories, { parentId, directoryPaths, fields })
  const files = await device.store.runSaga(storeFiles, fileEntries.map(({ path, content }) => (
    createTemporaryFile(device, { content, name: path.at(-1), parentId: getDirectoryId(path.slice(0, -1)), ...fields })
  )))
  return Object.fromEntries([
    ...directoryPaths.map((path) => [path.join('/'), device.select(selectItem, getDirectoryId(path))]),
    ...fileEntries.map(({ path }, index) => [path.join('/'), files[index]])
  ])
}

/** Dispatches a request to create, rename, move or delete. Resolves to its toast, or to null, once it has ended. */
export async function dispatchChange (device, action) {
  device.dispatch(toastDismissed())
  device.dispatch(action)
  // Changes run in order, so an empty one ends after the requested one.
  await device.store.runSaga(storeFiles, [])
  return device.select(selectToast)
}

export function readItemContent (device, item) {
  return readFileSync(getContentPath(device.services.fileSystem, item))
}

/** Returns the Library in the form that `storeItems` takes, with each file's content as UTF-8 text. */
export function readLibraryTree (device, parentId = null) {
  return Object.fromEntries(device.select(selectChildItems, parentId).map((item) => (
    [item.name, isDirectory(item) ? readLibraryTree(device, item.id) : readItemContent(device, item).toString()]
  )))
}

/** Every row has its parent and all of its content, and no other file is left. */
export async function expectConsistentLibrary (device) {
  const { fileSystem } = device.services
  const itemsById = device.select(selectItemsById)
  const items = Object.values(itemsById)
  const files = items.filter((item) => !isDirectory(item))

  expect(device.select(selectStartupStatus)).toBe(StartupStatus.READY)
  expect(items.filter(({ parentId }) => parentId !== null && !itemsById[parentId])).toEqual([])
  expect(files.map((file) => readItemContent(device, file).length)).toEqual(files.map(({ sizeBytes }) => sizeBytes))
  expect(await fileSystem.listDirectory(fileSystem.contentDirectory)).toHaveLength(files.length)
  expect(await fileSystem.listDirectory(fileSystem.temporaryDirectory)).toEqual([])
}
