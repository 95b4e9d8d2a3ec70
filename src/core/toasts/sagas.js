import { call, put } from 'redux-saga/effects'

import { ErrorCode, getErrorCode } from '#shared/errors.js'
import { toastShown, ToastTone } from './slice.js'

/** An error without a code is a defect, so it is also logged. */
export function * showErrorToast ({ error, ...toast }) {
  const errorCode = getErrorCode(error)
  if (errorCode === ErrorCode.UNKNOWN) console.error(error)
  yield put(toastShown({ ...toast, errorCode, tone: ToastTone.ERROR }))
}

/** Wraps a worker saga so that its failure becomes the toast `textKey` and does not end its watcher. */
export function reportErrors (worker, textKey) {
  return function * (...parameters) {
    try {
      yield call(worker, ...parameters)
    } catch (error) {
      yield call(showErrorToast, { textKey, error })
    }
  }
}
