import { call } from 'redux-saga/effects'
import { z } from 'zod'

import { AppError, ErrorCode } from '#shared/errors.js'
import { readRecord, writeRecord } from './records.js'

const SCHEMA_VERSION = 1
const SCHEMA_VERSION_KEY = 'schemaVersion'

/** Returns null when no version is stored, and throws when a newer app wrote the data. */
export function * readSchemaVersion () {
  const version = yield call(readRecord, { key: SCHEMA_VERSION_KEY, schema: z.int().positive() })
  if (version > SCHEMA_VERSION) {
    throw new AppError(ErrorCode.STORAGE_NEWER_VERSION, `schemaVersion ${version} exceeds SCHEMA_VERSION ${SCHEMA_VERSION}`)
  }
  return version
}

export function * writeSchemaVersion () {
  yield call(writeRecord, { key: SCHEMA_VERSION_KEY, value: SCHEMA_VERSION })
}
