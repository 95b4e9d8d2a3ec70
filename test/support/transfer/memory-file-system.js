import { createHash } from 'node:crypto'

import { AppError, ErrorCode } from '#shared/errors.js'

/** The part of the FileSystem service that a transfer uses. Writes fail once `freeBytes` is used up. */
export function createMemoryFileSystem () {
  const contents = new Map()

  function getContent (path) {
    if (!contents.has(path)) throw new AppError(ErrorCode.FILE_NOT_FOUND, `path ${path} does not exist`)
    return contents.get(path)
  }

  async function appendFile (path, bytes) {
    const writtenBytes = bytes.subarray(0, fileSystem.freeBytes)
    contents.set(path, Buffer.concat([getContent(path), writtenBytes]))
    fileSystem.freeBytes -= writtenBytes.length
    if (writtenBytes.length < bytes.length) throw new AppError(ErrorCode.DISK_FULL, `no space left for path ${path}`)
  }

  const fileSystem = {
    contents,
    freeBytes: Infinity,
    temporaryDirectory: '/temporary',
    appendFile,
    createDirectory: async () => {},
    hashFile: async (path) => createHash('sha256').update(getContent(path)).digest('hex'),
    readRange: async ({ path, offset, length }) => getContent(path).subarray(offset, offset + length),

    async writeFile (path, bytes) {
      contents.set(path, Buffer.alloc(0))
      await appendFile(path, bytes)
    },

    async removePath (removedPath) {
      for (const path of contents.keys()) {
        if (`${path}/`.startsWith(`${removedPath}/`)) contents.delete(path)
      }
    }
  }
  return fileSystem
}
