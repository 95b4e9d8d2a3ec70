import { createAsyncStorage } from '@react-native-async-storage/async-storage'
import { chunk, partition, pick } from 'es-toolkit'
import pLimit from 'p-limit'
import { Platform } from 'react-native'

import { ErrorCode } from '#shared/errors.js'
import { translateErrors } from './translate-errors.js'

/** SQLite binds at most 999 variables in one statement up to Android 11, and 32,766 elsewhere. */
const MAX_KEYS_PER_QUERY = 900
const ANDROID_11_API_LEVEL = 30

function getErrorCode ({ message }) {
  return /SQLITE_FULL|disk is full/.test(message) ? ErrorCode.DISK_FULL : ErrorCode.STORAGE_FAILED
}

async function getMany (database, keys) {
  const batches = await Promise.all(chunk(keys, MAX_KEYS_PER_QUERY).map((keyBatch) => database.getMany(keyBatch)))
  const values = Object.assign({}, ...batches)
  for (const key of keys) values[key] ??= null
  return values
}

async function removeMany (database, keys) {
  for (const keyBatch of chunk(keys, MAX_KEYS_PER_QUERY)) await database.removeMany(keyBatch)
}

async function setInBatches (database, entries) {
  for (const keyBatch of chunk(Object.keys(entries), MAX_KEYS_PER_QUERY)) await database.setMany(pick(entries, keyBatch))
}

async function restoreValues (database, previousValues) {
  const [addedKeys, replacedKeys] = partition(Object.keys(previousValues), (key) => previousValues[key] === null)
  await removeMany(database, addedKeys)
  await setInBatches(database, pick(previousValues, replacedKeys))
}

/** The library reads all entries back in one query, so the variable limit applies to a write too. */
async function setMany (database, entries) {
  const keys = Object.keys(entries)
  const needsBatches = Platform.OS === 'android' && Platform.Version <= ANDROID_11_API_LEVEL && keys.length > MAX_KEYS_PER_QUERY
  if (!needsBatches) return database.setMany(entries)

  const previousValues = await getMany(database, keys)
  try {
    await setInBatches(database, entries)
  } catch (error) {
    await restoreValues(database, previousValues)
    throw error
  }
}

export function createStorage (databaseName) {
  const database = createAsyncStorage(databaseName)
  // The library starts a coroutine for each call, so concurrent writes would commit in any order.
  const runExclusively = pLimit(1)
  return translateErrors({
    getAllKeys: database.getAllKeys,
    getMany: (keys) => getMany(database, keys),
    setMany: (entries) => runExclusively(setMany, database, entries),
    removeMany: (keys) => runExclusively(removeMany, database, keys)
  }, getErrorCode)
}
