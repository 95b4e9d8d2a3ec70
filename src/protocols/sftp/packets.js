// SFTP version 3. Section numbers in this directory refer to draft-ietf-secsh-filexfer-02.
import { RemoteErrorCode } from '#protocols/remote-fs.js'
import { AppError } from '#shared/errors.js'

/** §3. */
export const PacketType = Object.freeze({
  INIT: 1,
  VERSION: 2,
  OPEN: 3,
  CLOSE: 4,
  READ: 5,
  WRITE: 6,
  LSTAT: 7,
  OPENDIR: 11,
  READDIR: 12,
  REMOVE: 13,
  MKDIR: 14,
  REALPATH: 16,
  STAT: 17,
  RENAME: 18,
  STATUS: 101,
  HANDLE: 102,
  DATA: 103,
  NAME: 104,
  ATTRS: 105,
  EXTENDED: 200,
  EXTENDED_REPLY: 201
})

/** §7. Codes from 10 on belong to later versions, but some servers send them to every client. */
export const StatusCode = Object.freeze({
  OK: 0,
  EOF: 1,
  NO_SUCH_FILE: 2,
  PERMISSION_DENIED: 3,
  FAILURE: 4,
  NO_SUCH_PATH: 10,
  FILE_ALREADY_EXISTS: 11,
  NO_SPACE_ON_FILESYSTEM: 14,
  QUOTA_EXCEEDED: 15
})

/** §6.3. */
export const OpenFlag = Object.freeze({ READ: 0x01, WRITE: 0x02, CREAT: 0x08, TRUNC: 0x10, EXCL: 0x20 })

/** The POSIX file type bits of `permissions`. UNKNOWN means that the server sent none. */
export const FileType = Object.freeze({ UNKNOWN: 0, DIRECTORY: 0o040000, REGULAR: 0o100000, LINK: 0o120000 })

const FILE_TYPE_MASK = 0o170000
const AttributeFlag = Object.freeze({ SIZE: 0x01, UIDGID: 0x02, PERMISSIONS: 0x04, ACMODTIME: 0x08, EXTENDED: 0x80000000 })

const ERROR_CODES_BY_STATUS = {
  [StatusCode.NO_SUCH_FILE]: RemoteErrorCode.PATH_NOT_FOUND,
  [StatusCode.NO_SUCH_PATH]: RemoteErrorCode.PATH_NOT_FOUND,
  [StatusCode.PERMISSION_DENIED]: RemoteErrorCode.ACCESS_DENIED,
  [StatusCode.FILE_ALREADY_EXISTS]: RemoteErrorCode.ALREADY_EXISTS,
  [StatusCode.NO_SPACE_ON_FILESYSTEM]: RemoteErrorCode.SERVER_FULL,
  [StatusCode.QUOTA_EXCEEDED]: RemoteErrorCode.SERVER_FULL
}

// Version 3 has no code for a full disk. A server may send FAILURE with the text of the system error.
const DISK_FULL_PATTERN = /no space left|quota exceeded/i

export function createStatusError ({ requestType, statusCode, statusText }) {
  const fallbackCode = DISK_FULL_PATTERN.test(statusText) ? RemoteErrorCode.SERVER_FULL : RemoteErrorCode.SERVER_FAILED
  const message = `SFTP request type ${requestType} failed with statusCode ${statusCode}: ${statusText}`
  return new AppError(ERROR_CODES_BY_STATUS[statusCode] ?? fallbackCode, message, { details: { statusCode } })
}

/** Whether the server refused one request, as opposed to a failure of the connection or the device. */
export function isStatusError (error) {
  return error.details?.statusCode !== undefined
}

/** §5. */
export function readAttributes (reader) {
  const attributes = { fileType: FileType.UNKNOWN, sizeBytes: 0, modifiedAt: null }
  const flags = reader.readUint32()
  if (flags & AttributeFlag.SIZE) attributes.sizeBytes = reader.readUint64()
  if (flags & AttributeFlag.UIDGID) reader.readUint64() // uid and gid
  if (flags & AttributeFlag.PERMISSIONS) attributes.fileType = reader.readUint32() & FILE_TYPE_MASK
  if (flags & AttributeFlag.ACMODTIME) {
    reader.readUint32() // atime
    attributes.modifiedAt = new Date(reader.readUint32() * 1000).toISOString()
  }
  const extensionCount = flags & AttributeFlag.EXTENDED ? reader.readUint32() : 0
  for (let index = 0; index < extensionCount; index += 1) {
    reader.readString() // extended_type
    reader.readString() // extended_data
  }
  return attributes
}

/** The NAME response of §7. */
export function readNames (reader) {
  const nameCount = reader.readUint32()
  const entries = []
  while (entries.length < nameCount) {
    const name = reader.readText()
    reader.readString() // longname
    entries.push({ name, attributes: readAttributes(reader) })
  }
  return entries
}
