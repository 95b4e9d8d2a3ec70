// Rows are removed before their content, and children before their parents, so a kill leaves every row whole.
import { nanoid } from '@reduxjs/toolkit'
import { call, put, select } from 'redux-saga/effects'

import { assertOperationAllowed, Operation } from '#core/authorization/index.js'
import { getServices } from '#core/effects.js'
import { discardFiles, getContentPath } from '#core/library/content.js'
import { isDirectory, LibraryErrorCode } from '#core/library/item.js'
import { selectHasItemsInUse, selectSubtreeItems, selectTree } from '#core/library/selectors.js'
import { usageEnded, usageStarted } from '#core/library/slice.js'
import { findMatchingSubtrees } from '#core/library/tree.js'
import { toastShown } from '#core/toasts/index.js'
import { AppError } from '#shared/errors.js'
import { callExclusively, removeRows } from './persistence.js'

function * removeSubtrees (itemIds) {
  const { fileSystem } = yield getServices()
  const items = yield select(selectSubtreeItems, itemIds)
  yield call(removeRows, items.map(({ id }) => id).reverse())
  const files = items.filter((item) => !isDirectory(item))
  yield call(discardFiles, fileSystem, files.map((file) => getContentPath(fileSystem, file)))
  return items
}

/** Removes items with their descendants, whatever the policy says and even while they are in use. Returns them all. */
export function * removeItems (itemIds) {
  return yield callExclusively(removeSubtrees, itemIds)
}

/** Like `removeItems`, for the items that match `predicate`. A directory that holds any other item stays. */
export function * removeMatchingItems (predicate) {
  yield callExclusively(function * () {
    yield call(removeSubtrees, findMatchingSubtrees(yield select(selectTree), predicate).map(({ id }) => id))
  })
}

export function * assertItemsNotInUse (itemIds) {
  if (yield select(selectHasItemsInUse, itemIds)) {
    throw new AppError(LibraryErrorCode.ITEM_IN_USE, `one of ${itemIds.length} itemIds or its descendant is in use`)
  }
}

export function * deleteItems ({ payload: { itemIds } }) {
  const items = yield callExclusively(function * () {
    yield call(assertOperationAllowed, Operation.DELETE, itemIds)
    yield call(assertItemsNotInUse, itemIds)
    return yield call(removeSubtrees, itemIds)
  })
  if (items.length > 0) yield put(toastShown({ textKey: 'library:deleted', values: { count: items.length, name: items[0].name } }))
}

/** Calls `saga`. Until it ends, the user cannot delete `itemIds`, their descendants or a directory that holds one. */
export function callWithItemsInUse (itemIds, saga, ...parameters) {
  return call(function * () {
    const usageId = nanoid()
    const items = yield select(selectSubtreeItems, itemIds)
    try {
      yield put(usageStarted({ usageId, itemIds: items.map(({ id }) => id) }))
      return yield call(saga, ...parameters)
    } finally {
      yield put(usageEnded(usageId))
    }
  })
}
