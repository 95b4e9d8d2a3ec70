// The requests of §6 and of OpenSSH PROTOCOL "SFTP protocol changes".
import { createProtocolError } from '#protocols/ssh/errors.js'
import { countBytes, encodeString, encodeText, encodeUint32, encodeUint64 } from '#protocols/ssh/wire.js'
import { createStatusError, isStatusError, PacketType, readAttributes, readNames, StatusCode } from './packets.js'

const NO_ATTRIBUTES = encodeUint32(0)
const LIMITS_EXTENSION = 'limits@openssh.com'
const STATVFS_EXTENSION = 'statvfs@openssh.com'
// §3: every server should take reads and writes of this size.
const DEFAULT_CHUNK_BYTES = 32_768
const DEFAULT_LIMITS = Object.freeze({ maxReadBytes: DEFAULT_CHUNK_BYTES, maxWriteBytes: DEFAULT_CHUNK_BYTES })
// Bounds the number of requests for one block, whatever limit the server names.
const MIN_CHUNK_BYTES = 1024

/**
 * The `context` that the functions in this directory take.
 * @typedef {object} SftpContext
 * @property {object} session The result of `openSftpSession`.
 * @property {{ maxReadBytes: number, maxWriteBytes: number }} limits
 * @property {string} startDirectory
 * @property {import('#shared/services.js').FileSystem} fileSystem
 * @property {import('#shared/services.js').Crypto} crypto
 * @property {AbortSignal} [signal] Belongs to the current RemoteFs call.
 */

/** Resolves to the response, or to null for the status EOF where `isEofAllowed`. */
async function sendRequest ({ session, signal }, type, fields, { responseType = PacketType.STATUS, isEofAllowed = false } = {}) {
  const response = await session.sendRequest({ type, fields, signal })
  const { reader } = response
  const statusCode = response.type === PacketType.STATUS ? reader.readUint32() : StatusCode.OK
  if (statusCode === StatusCode.EOF && isEofAllowed) return null
  if (statusCode !== StatusCode.OK) {
    throw createStatusError({ requestType: type, statusCode, statusText: reader.isAtEnd() ? '' : reader.readText() })
  }
  if (response.type !== responseType) {
    throw createProtocolError(`SFTP request type ${type} was answered with type ${response.type}`)
  }
  return response
}

function sendExtendedRequest (context, name, ...fields) {
  return sendRequest(context, PacketType.EXTENDED, [encodeText(name), ...fields], { responseType: PacketType.EXTENDED_REPLY })
}

/** A server that enforces no limit sends 0. */
function readLimit (reader) {
  return Math.max(reader.readUint64() || DEFAULT_CHUNK_BYTES, MIN_CHUNK_BYTES)
}

export async function fetchLimits (context) {
  if (context.session.extensions.get(LIMITS_EXTENSION) !== '1') return DEFAULT_LIMITS
  try {
    const { reader } = await sendExtendedRequest(context, LIMITS_EXTENSION)
    reader.readUint64() // max-packet-length
    return { maxReadBytes: readLimit(reader), maxWriteBytes: readLimit(reader) }
  } catch (error) {
    // The limits only add speed, so a server may refuse them.
    if (isStatusError(error)) return DEFAULT_LIMITS
    throw error
  }
}

/** Resolves to the bytes that the user may still write on the volume of `path`, or to Infinity if the server cannot tell. */
export async function fetchAvailableBytes (context, path) {
  if (context.session.extensions.get(STATVFS_EXTENSION) !== '2') return Infinity
  const { reader } = await sendExtendedRequest(context, STATVFS_EXTENSION, encodeText(path))
  reader.readUint64() // f_bsize
  const blockBytes = reader.readUint64()
  reader.readUint64() // f_blocks
  reader.readUint64() // f_bfree
  return reader.readUint64() * blockBytes
}

export async function resolveRealPath (context, path) {
  const { reader } = await sendRequest(context, PacketType.REALPATH, [encodeText(path)], { responseType: PacketType.NAME })
  const entries = readNames(reader)
  if (entries.length !== 1) throw createProtocolError(`REALPATH was answered with ${entries.length} names`)
  return entries[0].name
}

export async function fetchAttributes (context, path, { followLinks }) {
  const type = followLinks ? PacketType.STAT : PacketType.LSTAT
  const { reader } = await sendRequest(context, type, [encodeText(path)], { responseType: PacketType.ATTRS })
  return readAttributes(reader)
}

export async function openFile (context, path, flags) {
  const fields = [encodeText(path), encodeUint32(flags), NO_ATTRIBUTES]
  const { reader } = await sendRequest(context, PacketType.OPEN, fields, { responseType: PacketType.HANDLE })
  return reader.readString()
}

export async function openDirectory (context, path) {
  const { reader } = await sendRequest(context, PacketType.OPENDIR, [encodeText(path)], { responseType: PacketType.HANDLE })
  return reader.readString()
}

/** Ignores `signal`, because an aborted call must release its handle too. */
export async function closeHandle ({ session }, handle) {
  await sendRequest({ session }, PacketType.CLOSE, [encodeString(handle)])
}

/** Ignores `signal`, because it cleans up after an aborted upload. */
export async function removeFile ({ session }, path) {
  await sendRequest({ session }, PacketType.REMOVE, [encodeText(path)])
}

export async function makeDirectory (context, path) {
  await sendRequest(context, PacketType.MKDIR, [encodeText(path), NO_ATTRIBUTES])
}

export async function renameFile (context, sourcePath, destinationPath) {
  await sendRequest(context, PacketType.RENAME, [encodeText(sourcePath), encodeText(destinationPath)])
}

/** Resolves to the next entries, and to none at the end of the directory. */
export async function readDirectoryPage (context, handle) {
  const options = { responseType: PacketType.NAME, isEofAllowed: true }
  const response = await sendRequest(context, PacketType.READDIR, [encodeString(handle)], options)
  return response ? readNames(response.reader) : []
}

/** Resolves to chunks of at most `length` bytes in total, and to none at the end of the file. */
export async function readData (context, { handle, offset, length }) {
  const fields = [encodeString(handle), encodeUint64(offset), encodeUint32(length)]
  const response = await sendRequest(context, PacketType.READ, fields, { responseType: PacketType.DATA, isEofAllowed: true })
  if (!response) return []
  const dataLength = response.reader.readUint32()
  if (dataLength === 0 || dataLength > length || dataLength !== countBytes(response.dataChunks)) {
    throw createProtocolError(`READ of ${length} bytes was answered with the invalid dataLength ${dataLength}`)
  }
  return response.dataChunks
}

export async function writeData (context, { handle, offset, bytes }) {
  await sendRequest(context, PacketType.WRITE, [encodeString(handle), encodeUint64(offset), encodeUint32(bytes.length), bytes])
}
