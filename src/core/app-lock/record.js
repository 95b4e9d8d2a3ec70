// The stored AppLock. Its hash is read for each attempt and never enters the store.
import { call, put } from 'redux-saga/effects'
import { z } from 'zod'

import { readRecord, writeRecord } from '#core/storage/index.js'
import { lockRecordChanged } from './slice.js'

const APP_LOCK_KEY = 'appLock'

const appLockSchema = z.object({
  enabled: z.boolean(),
  passwordHash: z.string(),
  salt: z.string(),
  failedCount: z.int().nonnegative(),
  lockedUntil: z.iso.datetime().nullable()
})

export const NO_FAILURES = Object.freeze({ failedCount: 0, lockedUntil: null })
export const DISABLED_LOCK = Object.freeze({ enabled: false, passwordHash: '', salt: '', ...NO_FAILURES })

export function * readLockRecord () {
  return (yield call(readRecord, { key: APP_LOCK_KEY, schema: appLockSchema })) ?? DISABLED_LOCK
}

export function * updateLockRecord (changes) {
  const record = { ...(yield call(readLockRecord)), ...changes }
  yield call(writeRecord, { key: APP_LOCK_KEY, value: record })
  yield put(lockRecordChanged({ enabled: record.enabled, failedCount: record.failedCount }))
}
