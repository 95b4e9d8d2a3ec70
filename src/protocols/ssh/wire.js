// The data types of RFC 4251 §5, which SSH and SFTP share. A read past the end of a message is a protocol violation.
import { utf8fromStringLoose, utf8toStringLoose } from '@exodus/bytes/utf8.js'
import { concatBytes } from '@noble/hashes/utils.js'
import { sumBy } from 'es-toolkit'

import { createProtocolError } from './errors.js'

export const UINT32_BYTES = 4
const UINT32_RANGE = 2 ** 32
const SIGN_BIT = 0x80

function stripLeadingZeros (bytes) {
  const startIndex = bytes.findIndex((byte) => byte !== 0)
  return bytes.subarray(startIndex === -1 ? bytes.length : startIndex)
}

export function countBytes (chunks) {
  return sumBy(chunks, (chunk) => chunk.length)
}

/** Returns a single chunk without a copy. Unlike `concatBytes(...chunks)`, it cannot overflow the stack with many chunks. */
export function joinChunks (chunks) {
  if (chunks.length === 1) return chunks[0]
  const bytes = new Uint8Array(countBytes(chunks))
  let offset = 0
  for (const chunk of chunks) {
    bytes.set(chunk, offset)
    offset += chunk.length
  }
  return bytes
}

export function encodeByte (value) {
  return Uint8Array.of(value)
}

export function encodeBoolean (value) {
  return encodeByte(value ? 1 : 0)
}

/** Encodes `value` modulo 2^32. */
export function encodeUint32 (value) {
  return Uint8Array.of(value >>> 24, value >>> 16, value >>> 8, value)
}

export function encodeUint64 (value) {
  return concatBytes(encodeUint32(Math.floor(value / UINT32_RANGE)), encodeUint32(value))
}

export function encodeString (bytes) {
  return concatBytes(encodeUint32(bytes.length), bytes)
}

export function encodeText (text) {
  return encodeString(utf8fromStringLoose(text))
}

export function encodeNameList (names) {
  return encodeText(names.join(','))
}

/** Encodes the unsigned big-endian integer `bytes`. */
export function encodeMpint (bytes) {
  const magnitude = stripLeadingZeros(bytes)
  return encodeString(magnitude[0] >= SIGN_BIT ? concatBytes(encodeByte(0), magnitude) : magnitude)
}

export function decodeUint32 (bytes, offset = 0) {
  return ((bytes[offset] << 24) | (bytes[offset + 1] << 16) | (bytes[offset + 2] << 8) | bytes[offset + 3]) >>> 0
}

export function createWireReader (bytes) {
  let offset = 0

  /** Returns the offset of the first skipped byte. */
  function skipBytes (length) {
    if (length > bytes.length - offset) {
      throw createProtocolError(`field length ${length} at offset ${offset} exceeds message length ${bytes.length}`)
    }
    offset += length
    return offset - length
  }

  function readString () {
    const startOffset = skipBytes(readUint32())
    return bytes.subarray(startOffset, offset)
  }

  /** Returns an unsigned big-endian integer without leading zeros. */
  function readMpint () {
    const value = readString()
    if (value[0] >= SIGN_BIT) throw createProtocolError('mpint is negative')
    return stripLeadingZeros(value)
  }

  const readByte = () => bytes[skipBytes(1)]
  const readBoolean = () => readByte() !== 0
  const readUint32 = () => decodeUint32(bytes, skipBytes(UINT32_BYTES))
  const readUint64 = () => readUint32() * UINT32_RANGE + readUint32()
  const readText = () => utf8toStringLoose(readString())
  const readNameList = () => readText().split(',').filter(Boolean)
  const isAtEnd = () => offset === bytes.length

  return { skipBytes, readByte, readBoolean, readUint32, readUint64, readString, readText, readNameList, readMpint, isAtEnd }
}
