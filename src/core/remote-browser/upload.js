// An upload replaces nothing, merges into no existing directory, and never creates a policy file.
import { memoize, sumBy } from 'es-toolkit'
import { call, select } from 'redux-saga/effects'

import { getServices } from '#core/effects.js'
import { createExportNameAllocator, getContentPath, selectExportPlan } from '#core/library/index.js'
import { isPolicyFileName } from '#core/policy/index.js'
import { RemoteErrorCode } from '#protocols/remote-fs.js'
import { runConcurrently } from './concurrency.js'
import { createProgressListener } from './report.js'

const MAX_NAME_ATTEMPT_COUNT = 5

/** Calls `createEntry(remotePath)` with a free name in `directory`, and again if someone took that name meanwhile. */
async function createUniqueEntry ({ directory, name, isDirectory = false, createEntry }) {
  // A Windows server would take a backslash for a path separator.
  const portableName = name.replaceAll('\\', '_')
  for (let attemptCount = 1; ; attemptCount += 1) {
    const remotePath = [...directory.remotePath, directory.allocateName(portableName, { isDirectory })]
    try {
      await createEntry(remotePath)
      return remotePath
    } catch (error) {
      if (error.code !== RemoteErrorCode.ALREADY_EXISTS || attemptCount === MAX_NAME_ATTEMPT_COUNT) throw error
    }
  }
}

/** Returns `ensureDirectory(directoryPath)`, which creates each directory below `remotePath` once. */
async function createDirectoryResolver ({ remoteFs, remotePath: rootPath, report, signal }) {
  const existingEntries = await remoteFs.listDirectory({ remotePath: rootPath, signal })
  const rootDirectory = { remotePath: rootPath, allocateName: createExportNameAllocator(existingEntries.map(({ name }) => name)) }
  const createEntry = (remotePath) => remoteFs.createDirectory({ remotePath, signal })

  const ensureDirectory = memoize(async (directoryPath) => {
    if (directoryPath.length === 0) return rootDirectory
    const directory = await ensureDirectory(directoryPath.slice(0, -1))
    const remotePath = await createUniqueEntry({ directory, name: directoryPath.at(-1), isDirectory: true, createEntry })
    report.hasCreatedDirectory = true
    return { remotePath, allocateName: createExportNameAllocator([]) }
  }, { getCacheKey: (directoryPath) => directoryPath.join('/') })
  return ensureDirectory
}

async function uploadFiles ({ fileSystem, remoteFs, remotePath, files, emptyDirectories, report, signal }) {
  const { progress } = report
  const ensureDirectory = await createDirectoryResolver({ remoteFs, remotePath, report, signal })
  const concurrency = remoteFs.maxConcurrentTransfers

  await runConcurrently({ inputs: emptyDirectories, concurrency, signal }, ensureDirectory)
  await runConcurrently({ inputs: files, concurrency, signal }, async ({ item, directoryPath }, workerSignal) => {
    const onProgress = createProgressListener(progress)
    const options = { localPath: getContentPath(fileSystem, item), sizeBytes: item.sizeBytes, onProgress }
    const createEntry = (filePath) => remoteFs.uploadFile({ ...options, remotePath: filePath, signal: workerSignal })
    await createUniqueEntry({ directory: await ensureDirectory(directoryPath), name: item.name, createEntry })
    progress.completedCount += 1
  })
}

export function * uploadItems ({ remoteFs, request: { remotePath, itemIds }, report, signal }) {
  const { progress, skippedCounts } = report
  const { fileSystem } = yield getServices()
  const plan = yield select(selectExportPlan, itemIds)
  const files = plan.files.filter(({ item, directoryPath }) => ![...directoryPath, item.name].some(isPolicyFileName))
  const emptyDirectories = plan.emptyDirectories.filter((directoryPath) => !directoryPath.some(isPolicyFileName))

  skippedCounts.expiring = plan.excludedCount
  skippedCounts.reserved = plan.files.length - files.length + plan.emptyDirectories.length - emptyDirectories.length
  Object.assign(progress, { fileCount: files.length, totalBytes: sumBy(files, ({ item }) => item.sizeBytes) })
  yield call(uploadFiles, { fileSystem, remoteFs, remotePath, files, emptyDirectories, report, signal })
}
