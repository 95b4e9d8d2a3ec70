// Move, Undo and Rename change rows only, each in one atomic write.
import { pick } from 'es-toolkit'
import { call, put, select } from 'redux-saga/effects'

import { getMimeType, isDirectory, LibraryErrorCode } from '#core/library/item.js'
import { sanitizeName } from '#core/library/names.js'
import { selectItem, selectTree } from '#core/library/selectors.js'
import { moveUndoRequested } from '#core/library/slice.js'
import { createTreeNameAllocator, getOutermostItems, getPathItems, hasDirectory } from '#core/library/tree.js'
import { toastShown } from '#core/toasts/index.js'
import { i18n } from '#locales/index.js'
import { AppError } from '#shared/errors.js'
import { callExclusively, saveRows } from './persistence.js'

function assertValidDestination ({ tree, parentId, movedIds }) {
  if (!hasDirectory(tree, parentId)) {
    throw new AppError(LibraryErrorCode.DIRECTORY_NOT_FOUND, `parentId ${parentId} is not a directory`)
  }
  if (getPathItems(tree, parentId).some(({ id }) => movedIds.has(id))) {
    throw new AppError(LibraryErrorCode.MOVE_INTO_ITSELF, `parentId ${parentId} is a moved directory or its descendant`)
  }
}

/** Gives each item of `locations` that still exists its `parentId` and `name`, with a suffix if that name is taken. */
function * relocateItems (locations) {
  const tree = yield select(selectTree)
  const existingLocations = locations.filter(({ id }) => id in tree.itemsById)
  const movedIds = new Set(existingLocations.map(({ id }) => id))
  const parentIds = new Set(existingLocations.map(({ parentId }) => parentId))
  parentIds.forEach((parentId) => assertValidDestination({ tree, parentId, movedIds }))

  const allocateName = createTreeNameAllocator(tree, movedIds)
  yield call(saveRows, existingLocations.map((location) => {
    const item = tree.itemsById[location.id]
    const name = allocateName({ parentId: location.parentId, name: location.name, isDirectory: isDirectory(item) })
    // A file keeps its type when the new name has no known extension, so that it can still be viewed.
    const mimeType = isDirectory(item) || name === item.name ? item.mimeType : getMimeType(name, item.mimeType)
    return { ...item, parentId: location.parentId, name, mimeType }
  }))
}

export function * moveItems ({ payload: { itemIds, parentId } }) {
  const items = yield callExclusively(function * () {
    const movedItems = getOutermostItems(yield select(selectTree), itemIds).filter((item) => item.parentId !== parentId)
    yield call(relocateItems, movedItems.map(({ id, name }) => ({ id, parentId, name })))
    return movedItems
  })
  if (items.length === 0) return

  const destination = yield select(selectItem, parentId)
  yield put(toastShown({
    textKey: 'library:moved',
    values: { count: items.length, name: items[0].name, destination: destination?.name ?? i18n.t('library:allFiles') },
    button: { labelKey: 'library:undo', action: moveUndoRequested(items.map((item) => pick(item, ['id', 'parentId', 'name']))) }
  }))
}

export function * undoMove ({ payload: locations }) {
  yield callExclusively(relocateItems, locations)
}

export function * renameItem ({ payload: { itemId, name } }) {
  yield callExclusively(function * () {
    const item = yield select(selectItem, itemId)
    if (item) yield call(relocateItems, [{ id: itemId, parentId: item.parentId, name: sanitizeName(name) }])
  })
}
