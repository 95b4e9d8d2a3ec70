// Start-up reads all stored data before it writes or removes anything.
import { all, call, put, take } from 'redux-saga/effects'

import { loadAppLock } from '#core/app-lock/index.js'
import { getServices } from '#core/effects.js'
import { loadExpiry, removeExpiredItems } from '#core/expiry/index.js'
import { loadLibrary, removeOrphanedContent } from '#core/library/index.js'
import { loadPolicies } from '#core/policy/index.js'
import { loadServers } from '#core/servers/index.js'
import { loadSettings, saveSettings } from '#core/settings/index.js'
import { readSchemaVersion, writeSchemaVersion } from '#core/storage/index.js'
import { AppError, ErrorCode, getErrorCode } from '#shared/errors.js'
import { startupFailed, startupRetried, startupSucceeded } from './slice.js'

/** Content without a schemaVersion means that storage was lost, not that the content is orphaned. */
function * assertNoContent () {
  const { fileSystem } = yield getServices()
  const fileNames = yield call(fileSystem.listDirectory, fileSystem.contentDirectory)
  if (fileNames.length > 0) {
    const message = `schemaVersion is missing, but contentDirectory has ${fileNames.length} files`
    throw new AppError(ErrorCode.STORAGE_UNREADABLE, message)
  }
}

function * clearDirectory (path) {
  const { fileSystem } = yield getServices()
  yield call(fileSystem.removePath, path)
  yield call(fileSystem.createDirectory, path)
}

function * openStoredData () {
  const { fileSystem } = yield getServices()
  yield call(fileSystem.createDirectory, fileSystem.contentDirectory)

  const isFreshInstall = (yield call(readSchemaVersion)) === null
  if (isFreshInstall) yield call(assertNoContent)
  yield all([loadSettings, loadAppLock, loadPolicies, loadServers, loadLibrary, loadExpiry].map((loadDomain) => call(loadDomain)))

  if (isFreshInstall) yield all([call(writeSchemaVersion), call(saveSettings)])
  yield all([call(clearDirectory, fileSystem.temporaryDirectory), call(removeOrphanedContent)])
  yield call(removeExpiredItems)
}

/** Returns once the stored data is open. After a failure it waits for the user to try again. */
export function * runStartup () {
  while (true) {
    try {
      yield call(openStoredData)
      yield put(startupSucceeded())
      return
    } catch (error) {
      yield put(startupFailed(getErrorCode(error)))
      yield take(startupRetried.type)
    }
  }
}
