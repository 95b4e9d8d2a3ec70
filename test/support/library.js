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
  storeFiles
} from '#core/library/index.js'
import { createExternalFiles } from './test-device.js'

/** Runs `saga` against the store of `device`, and resolves to its result. */
export function callSaga (device, saga, ...parameters) {
  return device.store.runSaga(saga, ...parameters)
}

/** Imports `{ name: content }` and resolves to the Items, in that order. */
export function importFiles (device, contentByName, { parentId = null } = {}) {
  return callSaga(device, importExternalFiles, { files: createExternalFiles(contentByName), parentId })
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

  const getDirectoryId = await callSaga(device, createDirectories, { parentId, directoryPaths, fields })
  const files = await callSaga(device, storeFiles, fileEntries.map(({ path, content }) => (
    createTemporaryFile(device, { content, name: path.at(-1), parentId: getDirectoryId(path.slice(0, -1)), ...fields })
  )))
  return Object.fromEntries([
    ...directoryPaths.map((path) => [path.join('/'), device.select(selectItem, getDirectoryId(path))]),
    ...fileEntries.map(({ path }, index) => [path.join('/'), files[index]])
  ])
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
