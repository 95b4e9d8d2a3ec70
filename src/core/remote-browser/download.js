// A file gets its row only when it is complete. Complete files are kept even if the download stops.
import { sumBy } from 'es-toolkit'
import { call } from 'redux-saga/effects'

import { getSagaRunner, getServices } from '#core/effects.js'
import {
  createDirectories, createTemporaryPath, discardFiles, ItemSource, removeMatchingItems, storeFiles
} from '#core/library/index.js'
import { formatAddress } from '#shared/address.js'
import { AppError, ErrorCode } from '#shared/errors.js'
import { runConcurrently } from './concurrency.js'
import { createDownloadPlan, isEntryUnreadable } from './download-plan.js'
import { createProgressListener } from './report.js'

const MAX_BATCH_FILE_COUNT = 100
const MAX_BATCH_BYTES = 8_000_000

/** Collects downloaded files, because each call of `storeFiles` copies the Library's index. */
function createFileBatch ({ runSaga, progress }) {
  const files = []

  async function storeBatch () {
    const storedFiles = files.splice(0)
    try {
      await runSaga(storeFiles, storedFiles)
    } catch (error) {
      progress.completedCount -= storedFiles.length
      throw error
    }
  }

  async function addFile (file) {
    files.push(file)
    progress.completedCount += 1
    if (files.length >= MAX_BATCH_FILE_COUNT || sumBy(files, ({ sizeBytes }) => sizeBytes) >= MAX_BATCH_BYTES) await storeBatch()
  }

  return { addFile, storeBatch }
}

async function downloadTemporaryFile ({ fileSystem, remoteFs, file, onProgress, signal }) {
  const { remotePath, sizeBytes, temporaryPath } = file
  try {
    return await remoteFs.downloadFile({ remotePath, sizeBytes, localPath: temporaryPath, onProgress, signal })
  } catch (error) {
    await discardFiles(fileSystem, [temporaryPath])
    throw error
  }
}

/** Returns the error of each file that could not be read. */
async function downloadFiles ({ services: { fileSystem }, runSaga, remoteFs, files, progress, signal }) {
  const batch = createFileBatch({ runSaga, progress })
  const errors = []

  async function downloadFile (file, workerSignal) {
    const onProgress = createProgressListener(progress)
    try {
      const { sizeBytes } = await downloadTemporaryFile({ fileSystem, remoteFs, file, onProgress, signal: workerSignal })
      await batch.addFile({ temporaryPath: file.temporaryPath, sizeBytes, ...file.itemFields })
    } catch (error) {
      if (!isEntryUnreadable(error)) throw error
      errors.push(error)
    }
    onProgress(file.sizeBytes)
  }

  const concurrency = remoteFs.maxConcurrentTransfers
  await runConcurrently({ inputs: files, concurrency, signal }, downloadFile).finally(batch.storeBatch)
  return errors
}

async function assertFreeSpace (fileSystem, totalBytes) {
  const freeBytes = await fileSystem.getFreeBytes()
  if (totalBytes > freeBytes) throw new AppError(ErrorCode.DISK_FULL, `totalBytes ${totalBytes} exceeds freeBytes ${freeBytes}`)
}

export function * downloadEntries ({ server, remoteFs, request: { remotePath, entries, parentId }, report, signal }) {
  const services = yield getServices()
  const { progress, skippedCounts } = report
  const plan = yield call(createDownloadPlan, { remoteFs, remotePath, entries, signal })
  Object.assign(progress, { fileCount: plan.files.length, totalBytes: sumBy(plan.files, ({ entry }) => entry.sizeBytes) })
  yield call(assertFreeSpace, services.fileSystem, progress.totalBytes)
  signal.throwIfAborted()

  const fields = { source: ItemSource.SERVER, serverAddress: formatAddress(server) }
  const getDirectoryId = yield call(createDirectories, { parentId, directoryPaths: plan.directoryPaths, fields })
  report.hasCreatedDirectory = plan.directoryPaths.length > 0
  const temporaryPathPrefix = createTemporaryPath(services)
  const files = plan.files.map(({ entry: { name, sizeBytes }, directoryPath }, fileIndex) => ({
    temporaryPath: `${temporaryPathPrefix}-${fileIndex}`,
    remotePath: [...remotePath, ...directoryPath, name],
    sizeBytes,
    itemFields: { ...fields, name, parentId: getDirectoryId(directoryPath) }
  }))
  try {
    const fileErrors = yield call(downloadFiles, { services, runSaga: yield getSagaRunner(), remoteFs, files, progress, signal })
    const errors = [...plan.errors, ...fileErrors]
    if (errors.length > 0 && progress.completedCount === 0) throw errors[0]
    skippedCounts.unreadable = errors.length
  } catch (error) {
    const createdDirectoryIds = new Set(plan.directoryPaths.map(getDirectoryId))
    yield call(removeMatchingItems, ({ id }) => createdDirectoryIds.has(id))
    throw error
  }
}
