import { call, fork, join, put, select, takeEvery, takeLatest } from 'redux-saga/effects'

import { Operation, selectIsOperationAllowed } from '#core/authorization/index.js'
import { getServices } from '#core/effects.js'
import { isDirectory, selectItem } from '#core/library/index.js'
import { reportErrors, toastShown, ToastTone } from '#core/toasts/index.js'
import { AppError, ErrorCode } from '#shared/errors.js'
import { emailRequested, openInRequested, shareRequested } from './actions.js'
import { copyingStarted, createExportCopies, ExchangeErrorCode, removeAllCopies, removeCopiesLater } from './export-copies.js'

function * createFileCopy (operation, itemId) {
  const item = yield select(selectItem, itemId)
  if (!item) throw new AppError(ErrorCode.FILE_NOT_FOUND, `itemId ${itemId} does not exist`)
  if (isDirectory(item)) throw new AppError(ExchangeErrorCode.NOT_A_FILE, `itemId ${itemId} is a directory`)
  const { files } = yield call(createExportCopies, operation, [itemId])
  return { item, file: files[0] }
}

function * shareItems ({ itemIds }) {
  const { share } = yield getServices()
  const { files, excludedCount } = yield call(createExportCopies, Operation.SHARE, itemIds)
  yield call(share.shareFiles, { files })
  // The toast follows `shareFiles`, because the share sheet would cover it.
  if (excludedCount > 0) {
    yield put(toastShown({ textKey: 'viewer:exchange.excluded', values: { count: excludedCount }, tone: ToastTone.INFO }))
  }
}

function * emailFile ({ itemId }) {
  const { share } = yield getServices()
  const { item, file } = yield call(createFileCopy, Operation.EMAIL, itemId)
  try {
    yield call(share.emailFile, { file, subject: item.name })
  } catch (error) {
    const canShare = yield select(selectIsOperationAllowed, Operation.SHARE)
    if (error.code !== ErrorCode.NO_MAIL_APP || !canShare) throw error
    yield call(share.shareFiles, { files: [file] })
  }
}

function * openFileInOtherApp ({ itemId }) {
  const { share } = yield getServices()
  const { file } = yield call(createFileCopy, Operation.OPEN_IN, itemId)
  const canEmail = yield select(selectIsOperationAllowed, Operation.EMAIL)
  yield call(share.openFile, { file, excludeMail: !canEmail })
}

const EXPORT_WORKERS = {
  [shareRequested.type]: reportErrors(shareItems, 'viewer:exchange.shareFailed'),
  [emailRequested.type]: reportErrors(emailFile, 'viewer:exchange.emailFailed'),
  [openInRequested.type]: reportErrors(openFileInOtherApp, 'viewer:exchange.openInFailed')
}

/** A request replaces one that is still copying, so a double tap opens one sheet. */
function * watchExportRequests () {
  const cleanupTask = yield fork(removeAllCopies)
  yield takeLatest(Object.keys(EXPORT_WORKERS), function * ({ type, payload }) {
    yield join(cleanupTask)
    yield call(EXPORT_WORKERS[type], payload)
  })
}

export const exchangeSagas = [fork(watchExportRequests), takeEvery(copyingStarted.type, removeCopiesLater)]
