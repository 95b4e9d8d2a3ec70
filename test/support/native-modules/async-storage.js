import { memoize } from 'es-toolkit'

// The limit up to Android 11.
const SQLITE_MAX_VARIABLES = 999

function assertVariableCount (keys) {
  if (keys.length > SQLITE_MAX_VARIABLES) throw new Error('too many SQL variables (code 1 SQLITE_ERROR)')
}

/** NativeModules.RNAsyncStorage */
export function createFakeAsyncStorage () {
  const getDatabase = memoize(() => new Map())
  return {
    getKeys: async (databaseName) => [...getDatabase(databaseName).keys()],
    async getValues (databaseName, keys) {
      assertVariableCount(keys)
      const database = getDatabase(databaseName)
      return keys.filter((key) => database.has(key)).map((key) => ({ key, value: database.get(key) }))
    },
    async setValues (databaseName, entries) {
      // The library reads the entries back in the same transaction.
      assertVariableCount(entries)
      entries.forEach(({ key, value }) => getDatabase(databaseName).set(key, value))
      return entries
    },
    async removeValues (databaseName, keys) {
      assertVariableCount(keys)
      keys.forEach((key) => getDatabase(databaseName).delete(key))
    }
  }
}
