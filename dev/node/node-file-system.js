import { createHash } from 'node:crypto'
import { constants } from 'node:fs'
import fs from 'node:fs/promises'
import { pathToFileURL } from 'node:url'
import { mapValues } from 'es-toolkit'

import { AppError, ErrorCode } from '#shared/errors.js'

const HASH_CHUNK_BYTES = 1024 * 1024
const ERROR_CODES = { ENOENT: ErrorCode.FILE_NOT_FOUND, ENOSPC: ErrorCode.DISK_FULL }

async function readRange ({ path, offset, length }) {
  const handle = await fs.open(path)
  try {
    const { buffer, bytesRead } = await handle.read(Buffer.allocUnsafe(length), 0, length, offset)
    if (bytesRead < length) throw new RangeError(`offset ${offset} + length ${length} exceeds the size of ${path}`)
    return buffer
  } finally {
    await handle.close()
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
    hashFile,
    createDirectory: async (path) => { await fs.mkdir(path, { recursive: true }) },
    listDirectory: (path) => fs.readdir(path),
    removePath: (path) => fs.rm(path, { recursive: true, force: true }),
    getFileSize: async (path) => (await fs.stat(path)).size,
    writeFile: (path, bytes) => fs.writeFile(path, bytes),
    appendFile: (path, bytes) => fs.appendFile(path, bytes, { flag: constants.O_WRONLY | constants.O_APPEND }),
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
