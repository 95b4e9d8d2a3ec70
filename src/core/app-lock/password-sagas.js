// Every use of the launch password passes through one loop, so the lock screen and Settings share a counter and a block.
import { compare, hash } from 'bcryptjs'
import { actionChannel, call, delay, flush, put, select, take } from 'redux-saga/effects'

import { getServices } from '#core/effects.js'
import { appBackgrounded } from '#core/lifecycle/index.js'
import { AppError, getErrorCode } from '#shared/errors.js'
import { createBcryptSalt, passwordSchema } from '#shared/password.js'
import { DISABLED_LOCK, NO_FAILURES, readLockRecord, updateLockRecord } from './record.js'
import {
  blockEnded, blockStarted, lockChangeRequested, lockEngaged, LockErrorCode, lockReleased, lockRequestChanged, LockRequestStatus,
  MAX_FAILED_COUNT, selectFailedCount, selectIsLockEnabled, unlockRequested
} from './slice.js'

const BLOCK_DURATION_MS = 60_000
const BLOCK_POLL_INTERVAL_MS = 250

// Without a JIT, cost 10 takes seconds.
const BCRYPT_COST = 8

/** The attempt is stored as failed before the hash is compared, so killing the app during the comparison resets nothing. */
function * assertPassword (password) {
  const { clock } = yield getServices()
  const failedCount = (yield select(selectFailedCount)) + 1
  const lockedUntil = failedCount < MAX_FAILED_COUNT ? null : new Date(clock.getWallTimeMs() + BLOCK_DURATION_MS).toISOString()
  yield call(updateLockRecord, { failedCount, lockedUntil })

  const { passwordHash } = yield call(readLockRecord)
  if (!(yield call(compare, password.normalize('NFC'), passwordHash))) {
    throw new AppError(LockErrorCode.WRONG_PASSWORD, `password does not match passwordHash; failedCount is ${failedCount}`)
  }
  yield call(updateLockRecord, NO_FAILURES)
}

function * createEnabledLock (password) {
  const { crypto } = yield getServices()
  const salt = createBcryptSalt({ crypto, cost: BCRYPT_COST })
  return { enabled: true, salt, passwordHash: yield call(hash, passwordSchema.parse(password).normalize('NFC'), salt) }
}

function * changeLock ({ currentPassword = '', newPassword }) {
  if (yield select(selectIsLockEnabled)) yield call(assertPassword, currentPassword)
  const lockRecord = newPassword === null ? DISABLED_LOCK : yield call(createEnabledLock, newPassword)
  yield call(updateLockRecord, lockRecord)
}

/** The date can be changed, so `lockedUntil` is not trusted: a relaunch during the block starts it again. */
function * blockInput () {
  const { clock } = yield getServices()
  const endTimeMs = clock.getMonotonicTimeMs() + BLOCK_DURATION_MS
  yield put(blockStarted(endTimeMs))
  while (clock.getMonotonicTimeMs() < endTimeMs) yield delay(BLOCK_POLL_INTERVAL_MS)
  yield put(blockEnded())
  yield call(updateLockRecord, NO_FAILURES)
}

function * handleNextRequest () {
  const action = yield take([unlockRequested.type, lockChangeRequested.type])
  yield put(lockRequestChanged({ status: LockRequestStatus.PENDING }))
  // The user may leave the app while bcrypt runs, and must then find it locked.
  const backgroundEvents = yield actionChannel(appBackgrounded.type)
  try {
    const isUnlockRequest = unlockRequested.match(action)
    if (isUnlockRequest) yield call(assertPassword, action.payload.currentPassword)
    else yield call(changeLock, action.payload)

    const wasBackgrounded = (yield flush(backgroundEvents)).length > 0
    if (wasBackgrounded) yield put(lockEngaged())
    else if (isUnlockRequest) yield put(lockReleased())
  } finally {
    backgroundEvents.close()
  }
  yield put(lockRequestChanged({ status: LockRequestStatus.SUCCEEDED }))
}

export function * watchPasswordRequests () {
  while (true) {
    try {
      if ((yield select(selectFailedCount)) < MAX_FAILED_COUNT) yield call(handleNextRequest)
      else yield call(blockInput)
    } catch (error) {
      yield put(lockRequestChanged({ status: LockRequestStatus.FAILED, errorCode: getErrorCode(error) }))
    }
  }
}
