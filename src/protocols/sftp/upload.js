// Nothing on the server is overwritten, and a file gets its name only when it is complete.
import { noop, range } from 'es-toolkit'
import pTimeout from 'p-timeout'

import { RemoteErrorCode } from '#protocols/remote-fs.js'
import { createTemporaryName } from '#protocols/temporary-name.js'
import { AppError } from '#shared/errors.js'
import { isStatusError, OpenFlag } from './packets.js'
import { joinPath } from './paths.js'
import { BLOCK_BYTES, createPipeline, LOCAL_BUFFER_BYTES } from './pipeline.js'
import { writeRange } from './ranges.js'
import { closeHandle, fetchAttributes, fetchAvailableBytes, makeDirectory, openFile, removeFile, renameFile } from './requests.js'

const CLEANUP_TIMEOUT_MS = 2000

async function assertPathUnused (context, path) {
  try {
    await fetchAttributes(context, path, { followLinks: false })
  } catch (error) {
    if (error.code === RemoteErrorCode.PATH_NOT_FOUND) return
    throw error
  }
  throw new AppError(RemoteErrorCode.ALREADY_EXISTS, `path ${path} already exists`)
}

/** It checks before, because rclone's RENAME overwrites, and after a failure, because OpenSSH reports a collision as FAILURE. */
async function createExclusively (context, path, createPath) {
  await assertPathUnused(context, path)
  try {
    await createPath()
  } catch (error) {
    if (isStatusError(error)) await assertPathUnused(context, path)
    throw error
  }
}

/** OpenSSH reports a full disk as a bare FAILURE, which only the free space tells apart from other causes. */
async function classifyFailure (context, { error, directory }) {
  if (error.code !== RemoteErrorCode.SERVER_FAILED) return error
  const availableBytes = await fetchAvailableBytes(context, directory).catch(() => Infinity)
  if (availableBytes >= BLOCK_BYTES) return error
  return new AppError(RemoteErrorCode.SERVER_FULL, `availableBytes is ${availableBytes} in ${directory}`, { cause: error })
}

/** Blocks are sent in order, because rclone without its cache cannot seek in a file that it writes. */
async function writeBlocks (context, { handle, localPath, sizeBytes, onProgress }) {
  const pipeline = createPipeline()

  async function awaitAcknowledgement () {
    const acknowledgedBytes = await pipeline.takeResult()
    onProgress?.(acknowledgedBytes)
  }

  async function writeBlock (offset, bytes) {
    pipeline.addRequest(writeRange(context, { handle, offset, bytes }).then(() => offset + bytes.length))
    if (pipeline.isFull()) await awaitAcknowledgement()
  }

  for (let offset = 0; offset < sizeBytes; offset += LOCAL_BUFFER_BYTES) {
    const length = Math.min(LOCAL_BUFFER_BYTES, sizeBytes - offset)
    const content = await context.fileSystem.readRange({ path: localPath, offset, length })
    for (const start of range(0, length, BLOCK_BYTES)) {
      await writeBlock(offset + start, content.subarray(start, start + BLOCK_BYTES))
    }
  }
  while (!pipeline.isEmpty()) await awaitAcknowledgement()
}

async function writeNewFile (context, { path, ...source }) {
  const handle = await openFile(context, path, OpenFlag.WRITE | OpenFlag.CREAT | OpenFlag.TRUNC | OpenFlag.EXCL)
  try {
    await writeBlocks(context, { handle, ...source })
  } catch (error) {
    // The file is about to be removed, so `error` is the only failure to report.
    closeHandle(context, handle).catch(noop)
    throw error
  }
  // §6.3: a server that caches writes reports their failure here.
  await closeHandle(context, handle)
}

export async function uploadFile (context, { remotePath, localPath, sizeBytes, onProgress }) {
  const directory = joinPath(context.startDirectory, ...remotePath.slice(0, -1))
  const path = joinPath(directory, remotePath.at(-1))
  const temporaryPath = joinPath(directory, createTemporaryName(context.crypto))
  try {
    await writeNewFile(context, { path: temporaryPath, localPath, sizeBytes, onProgress })
    await createExclusively(context, path, () => renameFile(context, temporaryPath, path))
  } catch (error) {
    const classifiedError = await classifyFailure(context, { error, directory })
    // Best effort: the file may not exist, or the connection may be what failed.
    await pTimeout(removeFile(context, temporaryPath), { milliseconds: CLEANUP_TIMEOUT_MS }).catch(noop)
    throw classifiedError
  }
}

export async function createDirectory (context, { remotePath }) {
  const directory = joinPath(context.startDirectory, ...remotePath.slice(0, -1))
  const path = joinPath(directory, remotePath.at(-1))
  try {
    await createExclusively(context, path, () => makeDirectory(context, path))
  } catch (error) {
    throw await classifyFailure(context, { error, directory })
  }
}
