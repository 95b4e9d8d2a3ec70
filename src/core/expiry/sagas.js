import { addSeconds } from 'date-fns/addSeconds'
import { buffers } from 'redux-saga'
import { actionChannel, call, delay, fork, put, race, select, take } from 'redux-saga/effects'
import { z } from 'zod'

import { getServices } from '#core/effects.js'
import { removeItems, selectExpiringItems } from '#core/library/index.js'
import { appBackgrounded, appForegrounded } from '#core/lifecycle/index.js'
import { showNotification } from '#core/notifications/index.js'
import { readRecord, writeRecord } from '#core/storage/index.js'
import { reportErrors } from '#core/toasts/index.js'
import { i18n } from '#locales/index.js'
import { expiryCheckRequested, getExpiryTimeMs, timeObserved } from './slice.js'

const MAX_OBSERVED_TIME_KEY = 'maxObservedTimeMs'
const CHECK_INTERVAL_MS = 30_000
const MAX_CLOCK_ROLLBACK_MS = 5 * 60_000

function * setObservedTime (maxObservedTimeMs) {
  const { clock } = yield getServices()
  yield put(timeObserved({ maxObservedTimeMs, monotonicTimeMs: clock.getMonotonicTimeMs() }))
}

function * saveObservedTime () {
  const { clock } = yield getServices()
  yield call(writeRecord, { key: MAX_OBSERVED_TIME_KEY, value: yield select(getExpiryTimeMs, clock) })
}

export function * loadExpiry () {
  yield call(setObservedTime, (yield call(readRecord, { key: MAX_OBSERVED_TIME_KEY, schema: z.number() })) ?? 0)
}

/** After a large rollback of the wall clock no remaining time can be trusted, so every expiring file is removed. */
export function * removeExpiredItems () {
  const { clock } = yield getServices()
  const expiryTimeMs = yield select(getExpiryTimeMs, clock)
  const isClockRolledBack = expiryTimeMs - clock.getWallTimeMs() > MAX_CLOCK_ROLLBACK_MS
  yield call(setObservedTime, expiryTimeMs)

  const expiredIds = (yield select(selectExpiringItems))
    .filter(({ expiresAt }) => isClockRolledBack || Date.parse(expiresAt) <= expiryTimeMs)
    .map(({ id }) => id)
  if (expiredIds.length > 0) {
    yield call(removeItems, expiredIds)
    const body = i18n.t('common:expiry.notificationBody', { count: expiredIds.length })
    yield call(showNotification, { title: i18n.t('common:expiry.notificationTitle'), body })
  }
  if (isClockRolledBack) yield call(setObservedTime, clock.getWallTimeMs())
}

/** Returns the `expiresAt` of a file that arrives now. */
export function * computeExpiresAt (viewLimitSeconds) {
  if (viewLimitSeconds === null) return null
  const { clock } = yield getServices()
  // An earlier clock rollback is handled first, so that it neither extends the new file's limit nor removes that file.
  yield call(removeExpiredItems)
  yield call(saveObservedTime)
  return addSeconds(yield select(getExpiryTimeMs, clock), viewLimitSeconds).toISOString()
}

function * checkExpiry () {
  yield call(removeExpiredItems)
  if ((yield select(selectExpiringItems)).length > 0) yield call(saveObservedTime)
}

function * watchExpiry () {
  const triggerTypes = [expiryCheckRequested.type, appForegrounded.type, appBackgrounded.type]
  const triggers = yield actionChannel(triggerTypes, buffers.sliding(1))
  while (true) {
    yield call(reportErrors(checkExpiry, 'common:expiry.checkFailed'))
    yield race([take(triggers), delay(CHECK_INTERVAL_MS)])
  }
}

export const expirySagas = [fork(watchExpiry)]
