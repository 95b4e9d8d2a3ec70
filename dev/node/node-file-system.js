// A native module reads or appends in one round trip to another thread. node:fs/promises takes three or more, each of which
// waits for a busy JavaScript thread. So `readRange` and `appendFile` open and close their file synchronously.
import { createHash } from 'node:crypto'
import { closeSync, constants, openSync, read, writeFile } from 'node:fs'
import fs from 'node:fs/promises'
import { pathToFileURL } from 'node:url'
import { promisify } from 'node:util'
import { mapValues } from 'es-toolkit'

import { AppError, ErrorCode } from '#shared/errors.js'

const HASH_CHUNK_BYTES = 1024 * 1024
const ERROR_CODES = { ENOENT: ErrorCode.FILE_NOT_FOUND, ENOSPC: ErrorCode.DISK_FULL }

const readFromDescriptor = promisify(read)
const writeToDescriptor = promisify(writeFile)

async function readRange ({ path, offset, length }) {
  const descriptor = openSync(path)
  try {
    const { buffer, bytesRead } = await readFromDescriptor(descriptor, Buffer.allocUnsafe(length), 0, length, offset)
    if (bytesRead < length) throw new RangeError(`offset ${offset} + length ${length} exceeds the size of ${path}`)
    return buffer
  } finally {
    closeSync(descriptor)
  }
}

async function appendFile (path, bytes) {
  const descriptor = openSync(path, constants.O_WRONLY | constants.O_APPEND)
  try {
    await writeToDescriptor(descriptor, bytes)
  } finally {
    closeSync(descriptor)
  }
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
    appendFile,
    hashFile,
    createDirectory: async (path) => { await fs.mkdir(path, { recursive: true }) },
    listDirectory: (path) => fs.readdir(path),
    removePath: (path) => fs.rm(path, { recursive: true, force: true }),
    getFileSize: async (path) => (await fs.stat(path)).size,
    writeFile: (path, bytes) => fs.writeFile(path, bytes),
    moveFile: (sourcePath, destinationPath) => fs.rename(sourcePath, destinationPath),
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
