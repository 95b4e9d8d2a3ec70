import { concatBytes } from '@noble/hashes/utils.js'

import { createFrameReader, encodeHeader, FrameType, isEncryptedType } from './frames.js'
import { MAX_FRAME_BYTES, MAX_HANDSHAKE_FRAME_BYTES } from './limits.js'
import { decodeMessage, encodeMessage } from './messages.js'
import { createProtocolError } from './reasons.js'

/** Reads and writes `{ type, body }` messages on a Connection. The body of DATA is bytes. */
export function createMessageStream (connection) {
  const readFrame = createFrameReader(connection)
  let ciphers = {}
  let isAuthenticated = false

  function getPlaintext (frame) {
    if (isEncryptedType(frame.type)) {
      if (!ciphers.decryptFrame) throw createProtocolError(`encrypted frame type ${frame.type} precedes the key exchange`)
      return ciphers.decryptFrame(frame)
    }
    if (isAuthenticated) throw createProtocolError(`plaintext frame type ${frame.type} follows authentication`)
    return frame.payload
  }

  async function readMessage () {
    while (true) {
      const frame = await readFrame(isAuthenticated ? MAX_FRAME_BYTES : MAX_HANDSHAKE_FRAME_BYTES)
      const { type } = frame
      if (type === FrameType.HEARTBEAT && frame.payload.length === 0) continue
      const plaintext = getPlaintext(frame)
      return { type, body: type === FrameType.DATA ? plaintext : decodeMessage(type, plaintext) }
    }
  }

  function writeMessage (type, body) {
    const payload = encodeMessage(body)
    if (isEncryptedType(type)) return connection.write(ciphers.encryptFrame(type, [payload]))
    return connection.write(concatBytes(encodeHeader({ type, frameLength: payload.length }), payload))
  }

  return {
    readMessage,
    writeMessage,
    writeData: (parts) => connection.write(ciphers.encryptFrame(FrameType.DATA, parts)),
    canEncrypt: () => Boolean(ciphers.encryptFrame),
    setCiphers: ({ encryptFrame, decryptFrame }) => { ciphers = { encryptFrame, decryptFrame } },
    markAuthenticated: () => { isAuthenticated = true }
  }
}
