// A frame is a 4-byte big-endian payload length, a 1-byte type and the payload.
import { createByteReader } from '#protocols/byte-reader.js'
import { createProtocolError } from './reasons.js'

export const TAG_BYTES = 16

const HEADER_BYTES = 5
const TYPE_OFFSET = 4
const FIRST_ENCRYPTED_TYPE = 16

export const FrameType = Object.freeze({
  HELLO: 1,
  CHALLENGE: 2,
  KEY_SHARE: 3,
  WRONG_PROOF: 4,
  REJECT: 5,
  HEARTBEAT: 6,

  AUTH: FIRST_ENCRYPTED_TYPE,
  WELCOME: 17,
  MANIFEST: 18,
  ACCEPT: 19,
  DECLINE: 20,
  START: 21,
  DATA: 22,
  COMPLETE: 23,
  CONFIRM: 24,
  ABORT: 25
})

export function isEncryptedType (type) {
  return type >= FIRST_ENCRYPTED_TYPE
}

export function encodeHeader ({ type, frameLength }) {
  const header = new Uint8Array(HEADER_BYTES)
  new DataView(header.buffer).setUint32(0, frameLength)
  header[TYPE_OFFSET] = type
  return header
}

/**
 * The result reads one frame, whose `payload` excludes the authentication `tag` and is valid until the next read.
 * It refuses an oversized frame by its header, before any of its payload is buffered.
 */
export function createFrameReader (connection) {
  const { readBytes, readInto } = createByteReader(connection)
  // DATA frames have equal lengths, so they share this. It spans its ArrayBuffer, which saves quick-crypto a copy.
  let payload = new Uint8Array(0)

  return async function readFrame (maxFrameBytes) {
    const header = await readBytes(HEADER_BYTES)
    const type = header[TYPE_OFFSET]
    const frameLength = new DataView(header.buffer, header.byteOffset).getUint32(0)
    if (frameLength > maxFrameBytes) {
      throw createProtocolError(`frameLength ${frameLength} exceeds maxFrameBytes ${maxFrameBytes}`)
    }
    const payloadLength = isEncryptedType(type) ? Math.max(0, frameLength - TAG_BYTES) : frameLength
    if (payload.length !== payloadLength) payload = new Uint8Array(payloadLength)
    await readInto(payload)
    return { type, header, payload, tag: await readBytes(frameLength - payloadLength) }
  }
}
