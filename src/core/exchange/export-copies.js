// Other apps never see the Library's own content, only copies that carry the display name.
import { createAction } from '@reduxjs/toolkit'
import { attemptAsync } from 'es-toolkit'
import { call, delay, put, select } from 'redux-saga/effects'

import { assertOperationAllowed } from '#core/authorization/index.js'
import { getServices } from '#core/effects.js'
import { callWithItemsInUse, createNameAllocator, getContentPath, selectExportPlan } from '#core/library/index.js'
import { toastShown, ToastTone } from '#core/toasts/index.js'
import { createId } from '#shared/create-id.js'
import { AppError } from '#shared/errors.js'
import { getExportName } from './export-name.js'

export const ExchangeErrorCode = Object.freeze({ NO_FILES: 'no-files', NOT_A_FILE: 'not-a-file' })

/** No platform tells when the other app has finished reading, and a mail draft can stay open for long. */
const COPY_LIFETIME_MS = 60 * 60_000

const SLOW_COPY_BYTES = 50_000_000
const SLOW_COPY_FILE_COUNT = 100

export const copyingStarted = createAction('exchange/copyingStarted')

/** Copies that cannot be removed now are removed at the next start. */
function * discardPath (path) {
  const { fileSystem } = yield getServices()
  yield call(attemptAsync, () => fileSystem.removePath(path))
}

export function * removeAllCopies () {
  const { fileSystem } = yield getServices()
  yield call(discardPath, fileSystem.exportDirectory)
}

export function * removeCopiesLater ({ payload: directory }) {
  yield delay(COPY_LIFETIME_MS)
  yield call(discardPath, directory)
}

function * copyItems (items) {
  const { crypto, fileSystem } = yield getServices()
  const directory = `${fileSystem.exportDirectory}/${createId(crypto)}`
  const allocateName = createNameAllocator([])
  const files = []
  yield put(copyingStarted(directory))
  try {
    for (const [itemIndex, item] of items.entries()) {
      // Two names that differ only past the cut would collide in one directory.
      const fileDirectory = `${directory}/${itemIndex}`
      const path = `${fileDirectory}/${getExportName(allocateName(item.name))}`
      yield call(fileSystem.createDirectory, fileDirectory)
      yield call(fileSystem.copyFile, getContentPath(fileSystem, item), path)
      files.push({ path, mimeType: item.mimeType })
    }
  } catch (error) {
    yield call(discardPath, directory)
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
  return { files: yield callWithItemsInUse(itemIds, copyItems, files.map(({ item }) => item)), excludedCount }
}
