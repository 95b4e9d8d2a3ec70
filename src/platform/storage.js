import { createAsyncStorage } from '@react-native-async-storage/async-storage'
import { chunk } from 'es-toolkit'

import { ErrorCode } from '#shared/errors.js'
import { translateErrors } from './translate-errors.js'

/** SQLite binds at most 999 variables in one statement up to Android 11. */
const MAX_KEYS_PER_QUERY = 900

function getErrorCode ({ message }) {
  return /SQLITE_FULL|disk is full/.test(message) ? ErrorCode.DISK_FULL : ErrorCode.STORAGE_FAILED
}

export function createStorage (databaseName) {
  const database = createAsyncStorage(databaseName)

  async function getMany (keys) {
    const batches = await Promise.all(chunk(keys, MAX_KEYS_PER_QUERY).map((keyBatch) => database.getMany(keyBatch)))
    const values = Object.assign({}, ...batches)
    for (const key of keys) values[key] ??= null
    return values
  }

  async function removeMany (keys) {
    for (const keyBatch of chunk(keys, MAX_KEYS_PER_QUERY)) await database.removeMany(keyBatch)
  }

  return translateErrors({ getAllKeys: database.getAllKeys, setMany: database.setMany, getMany, removeMany }, getErrorCode)
}
