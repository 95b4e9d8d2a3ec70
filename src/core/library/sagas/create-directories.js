import { once } from 'es-toolkit'
import { call, select } from 'redux-saga/effects'

import { getServices } from '#core/effects.js'
import { createDirectoryItem, isDirectory, ItemSource } from '#core/library/item.js'
import { sanitizeName } from '#core/library/names.js'
import { selectReceivedDirectory, selectTree } from '#core/library/selectors.js'
import { createTreeNameAllocator, hasDirectory } from '#core/library/tree.js'
import { i18n } from '#locales/index.js'
import { callExclusively, saveReceivedDirectoryId, saveRows } from './persistence.js'

/** Returns the Item of a new directory, which is not saved yet. */
function * prepareDirectory ({ parentId: requestedParentId, name, ...fields }) {
  const tree = yield select(selectTree)
  const parentId = hasDirectory(tree, requestedParentId) ? requestedParentId : null
  const uniqueName = createTreeNameAllocator(tree)({ parentId, name: sanitizeName(name), isDirectory: true })
  return createDirectoryItem(yield getServices(), { ...fields, parentId, name: uniqueName })
}

export function * createDirectory ({ payload: { parentId, name } }) {
  yield callExclusively(function * () {
    yield call(saveRows, [yield call(prepareDirectory, { parentId, name })])
  })
}

/** Returns the id of "Received", whatever the user has renamed it to, and creates it when there is none. */
export function * ensureReceivedDirectory () {
  return yield callExclusively(function * () {
    const existingDirectory = yield select(selectReceivedDirectory)
    if (existingDirectory) return existingDirectory.id

    const name = i18n.t('library:received')
    const directory = yield call(prepareDirectory, { parentId: null, name, source: ItemSource.RECEIVED })
    // The id is saved before the row. After a kill in between, a row without the id would lead to a "Received (2)".
    yield call(saveReceivedDirectoryId, directory.id)
    yield call(saveRows, [directory])
    return directory.id
  })
}

/** Returns a Map from `sourcePath` to the id of each directory that the session has created. */
function findSessionDirectoryIds (tree, sessionId) {
  if (!sessionId) return new Map()
  const directories = Object.values(tree.itemsById).filter((item) => item.sessionId === sessionId && isDirectory(item))
  return new Map(directories.map(({ sourcePath, id }) => [sourcePath, id]))
}

function * addDirectories ({ parentId: rootId, directoryPaths, fields = {} }) {
  const services = yield getServices()
  const tree = yield select(selectTree)
  const allocateName = createTreeNameAllocator(tree)
  // This visits every item of the Library, so it runs only when a path needs it.
  const getIdsBySourcePath = once(() => findSessionDirectoryIds(tree, fields.sessionId))
  const newDirectories = []

  function resolveDirectoryId (directoryPath) {
    if (directoryPath.length === 0) return hasDirectory(tree, rootId) ? rootId : null
    const parentId = resolveDirectoryId(directoryPath.slice(0, -1))
    const sourceName = sanitizeName(directoryPath.at(-1))
    // `parentId` replaces the ancestors' names, with which a sender or server could add 8 KB to every row.
    const sourcePath = `${parentId}/${sourceName}`
    const idsBySourcePath = getIdsBySourcePath()
    if (!idsBySourcePath.has(sourcePath)) {
      const name = allocateName({ parentId, name: sourceName, isDirectory: true })
      const directory = createDirectoryItem(services, { ...fields, parentId, name, sourcePath })
      newDirectories.push(directory)
      idsBySourcePath.set(sourcePath, directory.id)
    }
    return idsBySourcePath.get(sourcePath)
  }

  directoryPaths.forEach(resolveDirectoryId)
  yield call(saveRows, newDirectories)
  return resolveDirectoryId
}

/**
 * Creates `directoryPaths` and their ancestors below `parentId`, and returns `getDirectoryId(directoryPath)` for them.
 * A directory that an earlier call created with the same `fields.sessionId` is reused. No other is merged into.
 * @param {object} options
 * @param {string | null} options.parentId
 * @param {string[][]} options.directoryPaths
 * @param {Partial<import('#core/library/item.js').Item>} [options.fields]
 */
export function * createDirectories (options) {
  return yield callExclusively(addDirectories, options)
}
