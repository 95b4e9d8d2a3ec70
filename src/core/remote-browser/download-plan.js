// A server's tree may be infinite, through links or on purpose, so the traversal is bounded in depth and in size.
import { RemoteErrorCode } from '#protocols/remote-fs.js'
import { AppError } from '#shared/errors.js'
import { runConcurrently } from './concurrency.js'
import { BrowserErrorCode } from './errors.js'
import { listVisibleEntries } from './listing.js'

const MAX_DEPTH = 32
const MAX_ENTRY_COUNT = 10_000

/** Whether `error` concerns only one file or directory, which a download can leave out. */
export function isEntryUnreadable (error) {
  return [RemoteErrorCode.ACCESS_DENIED, RemoteErrorCode.PATH_NOT_FOUND].includes(error.code)
}

function assertWithinLimits ({ depth, entryCount }) {
  if (depth > MAX_DEPTH) throw new AppError(BrowserErrorCode.DOWNLOAD_TOO_DEEP, `depth ${depth} exceeds MAX_DEPTH ${MAX_DEPTH}`)
  if (entryCount > MAX_ENTRY_COUNT) {
    throw new AppError(BrowserErrorCode.DOWNLOAD_TOO_LARGE, `entryCount ${entryCount} exceeds MAX_ENTRY_COUNT ${MAX_ENTRY_COUNT}`)
  }
}

/**
 * Lists everything below `entries`, which are in `remotePath`. Each `directoryPath` of the result is relative to that.
 * @returns {Promise<{ files: { entry: object, directoryPath: string[] }[], directoryPaths: string[][], errors: AppError[] }>}
 *   `errors` has one element for each directory that could not be read.
 */
export async function createDownloadPlan ({ remoteFs, remotePath, entries, signal }) {
  const plan = { files: [], directoryPaths: [], errors: [] }
  const unlistedPaths = []
  let entryCount = 0

  function addEntries (directoryEntries, directoryPath) {
    entryCount += directoryEntries.length
    assertWithinLimits({ depth: directoryPath.length, entryCount })
    for (const entry of directoryEntries) {
      if (!entry.isDirectory) plan.files.push({ entry, directoryPath })
      else if (!entry.isCycle) unlistedPaths.push([...directoryPath, entry.name])
    }
  }

  async function addDirectory (directoryPath, workerSignal) {
    try {
      const options = { remotePath: [...remotePath, ...directoryPath], signal: workerSignal }
      addEntries(await listVisibleEntries(remoteFs, options), directoryPath)
      plan.directoryPaths.push(directoryPath)
    } catch (error) {
      if (!isEntryUnreadable(error)) throw error
      plan.errors.push(error)
    }
  }

  addEntries(entries, [])
  while (unlistedPaths.length > 0) {
    await runConcurrently({ inputs: unlistedPaths.splice(0), concurrency: remoteFs.maxConcurrentTransfers, signal }, addDirectory)
  }
  return plan
}
