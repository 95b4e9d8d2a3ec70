import { call, fork, put, take, takeEvery } from 'redux-saga/effects'

import { getServices, waitForState } from '#core/effects.js'
import { appBackgrounded, appForegrounded } from '#core/lifecycle/index.js'
import { watchPasswordRequests } from './password-sagas.js'
import { readLockRecord } from './record.js'
import { lockEngaged, lockRecordChanged, selectIsLocked } from './slice.js'

const SYSTEM_DIALOG_TIMEOUT_MS = 120_000

export function * loadAppLock () {
  const { enabled, failedCount } = yield call(readLockRecord)
  yield put(lockRecordChanged({ enabled, failedCount }))
  yield put(lockEngaged())
}

export function * waitUntilUnlocked () {
  yield waitForState((state) => !selectIsLocked(state))
}

/** The wall clock can be set back and the monotonic clock can pause in sleep, so the longer reading counts. */
function * measureTimeInBackground () {
  const { clock } = yield getServices()
  const startWallTimeMs = clock.getWallTimeMs()
  const startMonotonicTimeMs = clock.getMonotonicTimeMs()
  yield take(appForegrounded.type)
  return Math.max(Math.abs(clock.getWallTimeMs() - startWallTimeMs), clock.getMonotonicTimeMs() - startMonotonicTimeMs)
}

function * lockInBackground ({ payload: { isForSystemDialog } }) {
  if (isForSystemDialog && (yield call(measureTimeInBackground)) <= SYSTEM_DIALOG_TIMEOUT_MS) return
  yield put(lockEngaged())
}

export const appLockSagas = [fork(watchPasswordRequests), takeEvery(appBackgrounded.type, lockInBackground)]
