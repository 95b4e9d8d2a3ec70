// The first bytes of each stream: the sender's summary, the receiver's JOIN and the sender's JOIN_ACCEPTED.
// Each is a write of its own and ends a packet, so reading it consumes no byte of the transfer protocol.
import { utf8fromStringLoose, utf8toString } from '@exodus/bytes/utf8.js'
import { z } from 'zod'

import { createByteReader } from '#protocols/byte-reader.js'
import { idSchema, sanitizeDeviceName } from '#protocols/transfer/fields.js'
import { MAX_FILE_BYTES, MAX_FILE_COUNT } from '#protocols/transfer/limits.js'
import { BluetoothErrorCode } from '#shared/bluetooth-services.js'
import { AppError } from '#shared/errors.js'
import { decodeUint16, encodeUint16 } from './packets.js'

const SUMMARY_LENGTH_BYTES = 2
const MAX_SUMMARY_BYTES = 2048
const HandshakeMessage = Object.freeze({ JOIN: 1, JOIN_ACCEPTED: 2 })

const summarySchema = z.object({
  sessionId: idSchema,
  senderName: z.string().transform(sanitizeDeviceName),
  fileCount: z.int().min(0).max(MAX_FILE_COUNT),
  totalBytes: z.int().min(0).max(MAX_FILE_COUNT * MAX_FILE_BYTES),
  passwordRequired: z.boolean()
})

export async function writeSummary (connection, summary) {
  const bytes = utf8fromStringLoose(JSON.stringify(summary))
  await connection.write(encodeUint16(bytes.length))
  await connection.write(bytes)
}

export async function readSummary (connection) {
  const { readBytes } = createByteReader(connection)
  const length = decodeUint16(await readBytes(SUMMARY_LENGTH_BYTES))
  if (length > MAX_SUMMARY_BYTES) {
    const message = `summary length ${length} exceeds MAX_SUMMARY_BYTES ${MAX_SUMMARY_BYTES}`
    throw new AppError(BluetoothErrorCode.INVALID_HANDSHAKE, message)
  }
  const bytes = await readBytes(length)
  try {
    return summarySchema.parse(JSON.parse(utf8toString(bytes)))
  } catch (error) {
    throw new AppError(BluetoothErrorCode.INVALID_HANDSHAKE, 'summary is not a SessionSummary in JSON', { cause: error })
  }
}

async function readMessage (connection, expectedMessage) {
  const chunk = await connection.read()
  if (chunk.length !== 1 || chunk[0] !== expectedMessage) {
    throw new AppError(BluetoothErrorCode.INVALID_HANDSHAKE, `received chunk is not expectedMessage ${expectedMessage}`)
  }
}

/** Resolves once the sender has accepted, after which it no longer rotates the link. */
export async function requestJoin (connection) {
  await connection.write(Uint8Array.of(HandshakeMessage.JOIN))
  await readMessage(connection, HandshakeMessage.JOIN_ACCEPTED)
}

export function waitForJoin (connection) {
  return readMessage(connection, HandshakeMessage.JOIN)
}

export function acceptJoin (connection) {
  return connection.write(Uint8Array.of(HandshakeMessage.JOIN_ACCEPTED))
}
