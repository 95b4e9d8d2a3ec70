// Rows are removed before their content, and children before their parents, so after a kill every row has both.
import { call, put, select } from 'redux-saga/effects'

import { assertOperationAllowed, Operation } from '#core/authorization/index.js'
import { getServices } from '#core/effects.js'
import { discardFiles, getContentPath } from '#core/library/content.js'
import { isDirectory } from '#core/library/item.js'
import { selectSubtreeItems, selectTree } from '#core/library/selectors.js'
import { findMatchingSubtrees } from '#core/library/tree.js'
import { toastShown } from '#core/toasts/index.js'
import { assertItemsNotInUse } from './item-usage.js'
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

export function * deleteItems ({ payload: { itemIds } }) {
  const items = yield callExclusively(function * () {
    yield call(assertOperationAllowed, Operation.DELETE, itemIds)
    yield call(assertItemsNotInUse, itemIds)
    return yield call(removeSubtrees, itemIds)
  })
  if (items.length === 0) return

  yield put(toastShown({ textKey: 'library:deleted', values: { count: items.length, name: items[0].name } }))
}
