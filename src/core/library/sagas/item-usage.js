import { nanoid } from '@reduxjs/toolkit'
import { call, put, select } from 'redux-saga/effects'

import { LibraryErrorCode } from '#core/library/item.js'
import { selectHasItemsInUse, selectSubtreeItems } from '#core/library/selectors.js'
import { usageEnded, usageStarted } from '#core/library/slice.js'
import { AppError } from '#shared/errors.js'

export function * assertItemsNotInUse (itemIds) {
  if (yield select(selectHasItemsInUse, itemIds)) {
    throw new AppError(LibraryErrorCode.ITEM_IN_USE, `one of ${itemIds.length} itemIds or its descendant is in use`)
  }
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
