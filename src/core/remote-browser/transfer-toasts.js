import { call, put } from 'redux-saga/effects'

import { showErrorToast, toastShown, ToastTone } from '#core/toasts/index.js'
import { i18n } from '#locales/index.js'
import { ErrorCode } from '#shared/errors.js'

export function * showTransferResult ({ direction, report: { progress, skippedCounts }, button }) {
  const notes = Object.entries(skippedCounts)
    .filter(([, count]) => count > 0)
    .map(([reason, count]) => i18n.t(`servers:skipped.${reason}`, { count }))
  const textKey = `servers:${direction}.${notes.length > 0 ? 'doneInPart' : 'done'}`
  const tone = notes.length > 0 ? ToastTone.ERROR : ToastTone.SUCCESS
  yield put(toastShown({ textKey, values: { count: progress.completedCount, notes: notes.join(' ') }, tone, button }))
}

export function * showTransferFailure ({ direction, report: { progress }, error }) {
  const values = { count: progress.completedCount, total: progress.fileCount }
  if (error.code === ErrorCode.CANCELLED) {
    yield put(toastShown({ textKey: `servers:${direction}.cancelled`, values, tone: ToastTone.INFO }))
  } else {
    yield call(showErrorToast, { textKey: `servers:${direction}.failed`, values, error })
  }
}
