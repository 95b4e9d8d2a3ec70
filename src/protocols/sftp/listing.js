import { compact, once, range } from 'es-toolkit'
import pLimit from 'p-limit'

import { RemoteErrorCode } from '#protocols/remote-fs.js'
import { AppError } from '#shared/errors.js'
import { FileType, isStatusError } from './packets.js'
import { isWithinDirectory, joinPath } from './paths.js'
import { createPipeline } from './pipeline.js'
import { consumeHandle } from './read-handle.js'
import { fetchAttributes, openDirectory, readDirectoryPage, resolveRealPath } from './requests.js'

const MAX_ENTRY_COUNT = 100_000
const MAX_NAME_LENGTH = 1024
const MAX_CONCURRENT_LINK_REQUESTS = 64
// Devices, sockets and FIFOs are left out: opening one can block the server's SFTP process.
const LISTED_FILE_TYPES = [FileType.REGULAR, FileType.DIRECTORY, FileType.UNKNOWN]

function hasValidName ({ name }) {
  return !['', '.', '..'].includes(name) && !name.includes('/') && !name.includes('\0') && name.length <= MAX_NAME_LENGTH
}

function toRemoteEntry (name, { fileType, sizeBytes, modifiedAt }) {
  if (!LISTED_FILE_TYPES.includes(fileType)) return null
  const isDirectory = fileType === FileType.DIRECTORY
  return { name, isDirectory, sizeBytes: isDirectory ? 0 : sizeBytes, modifiedAt }
}

async function readAllEntries (context, handle) {
  const pipeline = createPipeline()
  const entries = []
  let receivedCount = 0
  while (receivedCount <= MAX_ENTRY_COUNT) {
    while (!pipeline.isFull()) pipeline.addRequest(readDirectoryPage(context, handle))
    const page = await pipeline.takeResult()
    if (page.length === 0) return entries
    receivedCount += page.length
    entries.push(...page.filter(hasValidName))
  }
  throw new AppError(RemoteErrorCode.SERVER_FAILED, `directory exceeds MAX_ENTRY_COUNT ${MAX_ENTRY_COUNT}`)
}

/** Describes the target of a link. Resolves to null if the server cannot follow it. */
async function resolveLink (context, { name, path, getVisitedPaths }) {
  try {
    const entry = toRemoteEntry(name, await fetchAttributes(context, path, { followLinks: true }))
    if (!entry?.isDirectory) return entry
    const [targetPath, visitedPaths] = await Promise.all([resolveRealPath(context, path), getVisitedPaths()])
    return { ...entry, isCycle: visitedPaths.some((visitedPath) => isWithinDirectory(visitedPath, targetPath)) }
  } catch (error) {
    if (isStatusError(error)) return null
    throw error
  }
}

export async function listDirectory (context, { remotePath }) {
  const directory = joinPath(context.startDirectory, ...remotePath)
  const handle = await openDirectory(context, directory)
  const entries = await consumeHandle(context, handle, (handleContext) => readAllEntries(handleContext, handle))

  // Any name of remotePath can itself be a link, so each level has its own real path.
  const getVisitedPaths = once(() => Promise.all(range(remotePath.length + 1).map((depth) => (
    resolveRealPath(context, joinPath(context.startDirectory, ...remotePath.slice(0, depth)))
  ))))
  const limitConcurrency = pLimit(MAX_CONCURRENT_LINK_REQUESTS)
  return compact(await Promise.all(entries.map(({ name, attributes }) => {
    if (attributes.fileType !== FileType.LINK && attributes.fileType !== FileType.UNKNOWN) return toRemoteEntry(name, attributes)
    return limitConcurrency(resolveLink, context, { name, path: joinPath(directory, name), getVisitedPaths })
  })))
}
