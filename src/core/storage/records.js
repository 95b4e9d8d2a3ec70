// A stored value is JSON that matches a schema. Anything else is an error, never a default.
import { call } from 'redux-saga/effects'

import { getServices } from '#core/effects.js'
import { AppError, ErrorCode } from '#shared/errors.js'

export function parseRecord ({ key, json, schema }) {
  try {
    return schema.parse(JSON.parse(json))
  } catch (error) {
    throw new AppError(ErrorCode.STORAGE_UNREADABLE, `the value of key "${key}" does not match its schema`, { cause: error })
  }
}

/** Returns null when `key` is not stored. */
export function * readRecord ({ key, schema }) {
  const { storage } = yield getServices()
  const { [key]: json } = yield call(storage.getMany, [key])
  return json === null ? null : parseRecord({ key, json, schema })
}

export function * writeRecord ({ key, value }) {
  const { storage } = yield getServices()
  yield call(storage.setMany, { [key]: JSON.stringify(value) })
}
