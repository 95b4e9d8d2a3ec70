import crypto from 'node:crypto'

import { PacketType } from '#protocols/sftp/packets.js'
import { openSftpSession } from '#protocols/sftp/session.js'
import { createWireReader, encodeByte, encodeString, encodeText, encodeUint32 } from '#protocols/ssh/wire.js'
import { createChunkQueue } from '#shared/chunk-queue.js'
import { AppError, ErrorCode } from '#shared/errors.js'
import { registerCleanup } from '#test/support/cleanup.js'

export const HANDLE_RESPONSE = Object.freeze({ type: PacketType.HANDLE, fields: [encodeText('handle')] })

export function createStatusResponse (statusCode) {
  return { type: PacketType.STATUS, fields: [encodeUint32(statusCode)] }
}

export function encodeSftpPacket (type, fields) {
  return encodeString(Buffer.concat([encodeByte(type), ...fields]))
}

/** @typedef {{ type: number, fields: Uint8Array[], requestId?: number }} ScriptedResponse */

/**
 * An SFTP session whose server is the function `getResponse`.
 * @param {(request: { type: number, reader: object }) => ScriptedResponse | undefined} getResponse
 * @returns The `context` that the SFTP operations take, and the types of the requests so far.
 */
export async function openScriptedSftp (getResponse, { extensions = {} } = {}) {
  const queue = createChunkQueue()
  const requestTypes = []
  const closeConnection = () => queue.end(new AppError(ErrorCode.CONNECTION_LOST, 'scripted channel is closed'))
  registerCleanup(closeConnection)

  async function writeChunks (chunks) {
    const reader = createWireReader(createWireReader(Buffer.concat(chunks)).readString())
    const type = reader.readByte()
    if (type === PacketType.INIT) return
    const requestId = reader.readUint32()
    requestTypes.push(type)
    const response = getResponse({ type, reader })
    if (response) queue.push(encodeSftpPacket(response.type, [encodeUint32(response.requestId ?? requestId), ...response.fields]))
  }

  queue.push(encodeSftpPacket(PacketType.VERSION, [encodeUint32(3), ...Object.entries(extensions).flat().map(encodeText)]))
  const context = {
    crypto,
    session: await openSftpSession({ channel: { read: queue.read, writeChunks }, closeConnection }),
    limits: { maxReadBytes: 32_768, maxWriteBytes: 32_768 },
    startDirectory: '/home',
    fileSystem: { readRange: async ({ length }) => new Uint8Array(length), writeFile: async () => {}, appendFile: async () => {} }
  }
  return { context, requestTypes, closeConnection, pushBytes: queue.push }
}
