// Other apps never see the Library's own content, only copies that carry the display name.
import { createAction } from '@reduxjs/toolkit'
import { intersection } from 'es-toolkit'
import { call, cancel, delay, put, select, takeEvery } from 'redux-saga/effects'

import { selectIsLocked } from '#core/app-lock/index.js'
import { assertOperationAllowed } from '#core/authorization/index.js'
import { getServices } from '#core/effects.js'
import {
  callWithItemsInUse, createExportNameAllocator, discardFiles, getContentPath, itemsRemoved, selectExportPlan
} from '#core/library/index.js'
import { toastShown, ToastTone } from '#core/toasts/index.js'
import { createId } from '#shared/create-id.js'
import { AppError, ErrorCode } from '#shared/errors.js'

export const ExchangeErrorCode = Object.freeze({ NO_FILES: 'no-files', NOT_A_FILE: 'not-a-file' })

/** No platform tells when the other app has finished reading, and a mail draft can stay open for long. */
const COPY_LIFETIME_MS = 60 * 60_000

const SLOW_COPY_BYTES = 50_000_000
const SLOW_COPY_FILE_COUNT = 100

/** The payload is `{ directory, itemIds }`. Each copy is in the subdirectory that its item's id names. */
export const copyingStarted = createAction('exchange/copyingStarted')

function * discardPaths (paths) {
  const { fileSystem } = yield getServices()
  yield call(discardFiles, fileSystem, paths)
}

export function * removeAllCopies () {
  const { fileSystem } = yield getServices()
  yield call(discardPaths, [fileSystem.exportDirectory])
}

/** A copy is removed after COPY_LIFETIME_MS, or earlier together with its item. */
export function * removeCopiesLater ({ payload: { directory, itemIds } }) {
  const removalTask = yield takeEvery(itemsRemoved.type, function * ({ payload: removedIds }) {
    yield call(discardPaths, intersection(itemIds, removedIds).map((itemId) => `${directory}/${itemId}`))
  })
  yield delay(COPY_LIFETIME_MS)
  yield cancel(removalTask)
  yield call(discardPaths, [directory])
}

/** Copying takes time, in which the policy can change or the lock engage. The system's sheet would open above the lock. */
function * assertExportStillAllowed (operation) {
  yield call(assertOperationAllowed, operation)
  if (yield select(selectIsLocked)) throw new AppError(ErrorCode.CANCELLED, `the lock engaged during operation "${operation}"`)
}

function * copyItems (operation, items) {
  const { crypto, fileSystem } = yield getServices()
  const directory = `${fileSystem.exportDirectory}/${createId(crypto)}`
  const allocateName = createExportNameAllocator([])
  const files = []
  yield put(copyingStarted({ directory, itemIds: items.map(({ id }) => id) }))
  try {
    for (const item of items) {
      const path = `${directory}/${item.id}/${allocateName(item.name)}`
      yield call(fileSystem.createDirectory, `${directory}/${item.id}`)
      yield call(fileSystem.copyFile, getContentPath(fileSystem, item), path)
      files.push({ path, mimeType: item.mimeType })
    }
    yield call(assertExportStillAllowed, operation)
  } catch (error) {
    yield call(discardPaths, [directory])
    throw error
  }
  return files
}

/** Authorizes `operation` and copies what it may export of `itemIds`. Returns the ExportedFiles and `excludedCount`. */
export function * createExportCopies (operation, itemIds) {
  yield call(assertOperationAllowed, operation, itemIds)
  const { files, totalBytes, excludedCount } = yield select(selectExportPlan, itemIds)
  if (files.length === 0) throw new AppError(ExchangeErrorCode.NO_FILES, `${itemIds.length} itemIds contain no file`)

  if (totalBytes >= SLOW_COPY_BYTES || files.length >= SLOW_COPY_FILE_COUNT) {
    yield put(toastShown({ textKey: 'viewer:exchange.preparing', values: { count: files.length }, tone: ToastTone.INFO }))
  }
  return { files: yield callWithItemsInUse(itemIds, copyItems, operation, files.map(({ item }) => item)), excludedCount }
}
