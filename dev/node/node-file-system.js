// A native module does a file operation in one round trip, while node:fs/promises takes one through the thread pool for each
// of open, read or write, and close. Those cost more than a short operation does, so short operations are synchronous.
import { createHash } from 'node:crypto'
import { closeSync, constants, openSync, readSync, renameSync, writeFileSync } from 'node:fs'
import fs from 'node:fs/promises'
import { setImmediate as yieldToEventLoop } from 'node:timers/promises'
import { pathToFileURL } from 'node:url'
import { mapValues } from 'es-toolkit'

import { AppError, ErrorCode } from '#shared/errors.js'

const HASH_CHUNK_BYTES = 1024 * 1024
const MAX_SYNCHRONOUS_BYTES = 128 * 1024
const APPEND_FLAG = constants.O_WRONLY | constants.O_APPEND
const ERROR_CODES = { ENOENT: ErrorCode.FILE_NOT_FOUND, ENOSPC: ErrorCode.DISK_FULL }

async function readIntoSmallBuffer ({ path, offset, buffer }) {
  await yieldToEventLoop()
  const descriptor = openSync(path)
  try {
    return readSync(descriptor, buffer, { position: offset })
  } finally {
    closeSync(descriptor)
  }
}

async function readIntoLargeBuffer ({ path, offset, buffer }) {
  const handle = await fs.open(path)
  try {
    return (await handle.read(buffer, { position: offset })).bytesRead
  } finally {
    await handle.close()
  }
}

async function readRange ({ path, offset, length }) {
  const buffer = Buffer.allocUnsafe(length)
  const readIntoBuffer = length > MAX_SYNCHRONOUS_BYTES ? readIntoLargeBuffer : readIntoSmallBuffer
  const readBytes = await readIntoBuffer({ path, offset, buffer })
  if (readBytes < length) throw new RangeError(`offset ${offset} + length ${length} exceeds the size of ${path}`)
  return buffer
}

async function writeFile (path, bytes, options) {
  if (bytes.length > MAX_SYNCHRONOUS_BYTES) return fs.writeFile(path, bytes, options)
  await yieldToEventLoop()
  writeFileSync(path, bytes, options)
}

async function moveFile (sourcePath, destinationPath) {
  await yieldToEventLoop()
  renameSync(sourcePath, destinationPath)
}

async function hashFile (path) {
  const hash = createHash('sha256')
  const { size } = await fs.stat(path)
  for (let offset = 0; offset < size; offset += HASH_CHUNK_BYTES) {
    hash.update(await readRange({ path, offset, length: Math.min(HASH_CHUNK_BYTES, size - offset) }))
  }
  return hash.digest('hex')
}

function translateErrors (operation) {
  return async (...parameters) => {
    try {
      return await operation(...parameters)
    } catch (error) {
      throw new AppError(ERROR_CODES[error.code] ?? ErrorCode.FILE_SYSTEM_FAILED, error.message, { cause: error })
    }
  }
}

/** The FileSystem service on node:fs, below `rootDirectory`. */
export function createNodeFileSystem (rootDirectory) {
  const operations = {
    readRange,
    writeFile,
    moveFile,
    hashFile,
    createDirectory: async (path) => { await fs.mkdir(path, { recursive: true }) },
    listDirectory: (path) => fs.readdir(path),
    removePath: (path) => fs.rm(path, { recursive: true, force: true }),
    getFileSize: async (path) => (await fs.stat(path)).size,
    appendFile: (path, bytes) => writeFile(path, bytes, { flag: APPEND_FLAG }),
    copyFile: (sourcePath, destinationPath) => fs.copyFile(sourcePath, destinationPath, constants.COPYFILE_EXCL),
    getFileUri: (path) => pathToFileURL(path).href,
    async getFreeBytes () {
      const { bavail, bsize } = await fs.statfs(rootDirectory)
      return bavail * bsize
    }
  }
  return {
    contentDirectory: `${rootDirectory}/content`,
    temporaryDirectory: `${rootDirectory}/temporary`,
    exportDirectory: `${rootDirectory}/export`,
    ...mapValues(operations, translateErrors)
  }
}
