import * as fs from '@dr.pogodin/react-native-fs'
import { Platform } from 'react-native'
import { fromByteArray, toByteArray } from 'react-native-quick-base64'

import { AppError, ErrorCode } from '#shared/errors.js'
import { convertPathToUri } from './file-uri.js'
import { translateErrors } from './translate-errors.js'

const IOS_DISK_FULL_CODE = 'NSCocoaErrorDomain:640'
const NOT_FOUND_CODES = ['ENOENT', 'NSCocoaErrorDomain:4', 'NSCocoaErrorDomain:260']

/** A volume refuses writes before its free space reaches zero. */
const RESERVED_BYTES = 50_000_000

/** Android rejects most failures with the code "RNFS" and an English message. */
function getErrorCode ({ code, message }) {
  if (code === IOS_DISK_FULL_CODE || message.includes('ENOSPC')) return ErrorCode.DISK_FULL
  if (NOT_FOUND_CODES.includes(code) || message.endsWith('does not exist')) return ErrorCode.FILE_NOT_FOUND
  return ErrorCode.FILE_SYSTEM_FAILED
}

async function getFreeBytes () {
  return (await fs.getFSInfo()).freeSpace
}

/** iOS drops the cause of a failed write, so the free space tells whether the disk is full. */
async function writeBytes ({ writeBase64, path, bytes }) {
  try {
    await writeBase64(path, fromByteArray(bytes), 'base64')
  } catch (error) {
    const freeBytes = await getFreeBytes()
    if (freeBytes >= bytes.length + RESERVED_BYTES) throw error
    throw new AppError(ErrorCode.DISK_FULL, `cannot write ${bytes.length} bytes with freeBytes ${freeBytes}`, { cause: error })
  }
}

async function readRange ({ path, offset, length }) {
  // On iOS a length of 0 reads to the end of the file.
  if (length === 0) return new Uint8Array(0)
  const bytes = toByteArray(await fs.read(path, length, offset, 'base64'))
  if (bytes.length < length) throw new RangeError(`offset ${offset} + length ${length} exceeds the size of ${path}`)
  return bytes
}

async function removePath (path) {
  try {
    await fs.unlink(path)
  } catch (error) {
    if (getErrorCode(error) !== ErrorCode.FILE_NOT_FOUND) throw error
  }
}

export function createFileSystem () {
  const dataDirectory = Platform.OS === 'ios' ? `${fs.LibraryDirectoryPath}/Handout` : fs.DocumentDirectoryPath
  const operations = {
    readRange,
    removePath,
    getFreeBytes,
    createDirectory: (path) => fs.mkdir(path, { NSURLIsExcludedFromBackupKey: true }),
    listDirectory: (path) => fs.readdir(path),
    getFileSize: async (path) => (await fs.stat(path)).size,
    writeFile: (path, bytes) => writeBytes({ writeBase64: fs.writeFile, path, bytes }),
    appendFile: (path, bytes) => writeBytes({ writeBase64: fs.appendFile, path, bytes }),
    moveFile: (sourcePath, destinationPath) => fs.moveFile(sourcePath, destinationPath),
    copyFile: (sourcePath, destinationPath) => fs.copyFile(sourcePath, destinationPath),
    hashFile: (path) => fs.hash(path, 'sha256'),
    getFileUri: convertPathToUri
  }
  return {
    contentDirectory: `${dataDirectory}/content`,
    temporaryDirectory: `${dataDirectory}/temporary`,
    exportDirectory: `${fs.CachesDirectoryPath}/export`,
    ...translateErrors(operations, getErrorCode)
  }
}
