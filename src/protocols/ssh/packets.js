// The binary packet protocol of RFC 4253 §6.
// Sequence numbers wrap only when they are encoded (§6.4), so 0 always identifies the first packet.
import { concatBytes } from '@noble/hashes/utils.js'

import { NULL_CIPHER } from './ciphers.js'
import { createProtocolError } from './errors.js'
import { countBytes, createWireReader, decodeUint32, encodeByte, encodeUint32, UINT32_BYTES } from './wire.js'

// RFC 4253 §6.1 requires at least 35,000. This is OpenSSH's limit.
const MAX_PACKET_BYTES = 256 * 1024
const MIN_PADDING_BYTES = 4

/** Returns by how many bytes a packet with `packetLength` in its length field exceeds a whole number of blocks. */
function getBlockRemainder (packetLength, { blockBytes, isLengthInFirstBlock }) {
  return (packetLength + (isLengthInFirstBlock ? UINT32_BYTES : 0)) % blockBytes
}

function assertPacketLength (packetLength, cipher) {
  if (packetLength > MAX_PACKET_BYTES) {
    throw createProtocolError(`packetLength ${packetLength} exceeds MAX_PACKET_BYTES ${MAX_PACKET_BYTES}`)
  }
  if (packetLength === 0 || getBlockRemainder(packetLength, cipher) !== 0) {
    throw createProtocolError(`packetLength ${packetLength} does not fill whole blocks of ${cipher.blockBytes} bytes`)
  }
}

function removePadding (body) {
  const paddingLength = body[0]
  const payloadLength = body.length - 1 - paddingLength
  if (paddingLength < MIN_PADDING_BYTES || payloadLength < 1) {
    throw createProtocolError(`paddingLength ${paddingLength} is invalid for packetLength ${body.length}`)
  }
  return body.subarray(1, 1 + payloadLength)
}

export function createPacketReader (byteReader) {
  let cipher = NULL_CIPHER
  let nextSequenceNumber = 0

  /** @returns {Promise<import('./messages.js').IncomingMessage>} */
  async function readMessage () {
    const sequenceNumber = nextSequenceNumber++
    const lengthField = cipher.decryptLength(await byteReader.readBytes(UINT32_BYTES))
    const packetLength = decodeUint32(lengthField)
    assertPacketLength(packetLength, cipher)

    const bytes = await byteReader.readBytes(packetLength + cipher.tagBytes)
    const ciphertext = bytes.subarray(0, packetLength)
    const tag = bytes.subarray(packetLength)
    const payload = removePadding(cipher.decryptBody({ lengthField, ciphertext, tag, sequenceNumber }))
    const reader = createWireReader(payload)
    return { type: reader.readByte(), reader, payload, sequenceNumber }
  }

  function setCipher (newCipher, { resetSequenceNumber }) {
    cipher = newCipher
    if (resetSequenceNumber) nextSequenceNumber = 0
  }

  return { readMessage, setCipher }
}

export function createPacketWriter ({ connection, crypto }) {
  let cipher = NULL_CIPHER
  let nextSequenceNumber = 0

  function encodePacket (message) {
    const remainder = getBlockRemainder(1 + countBytes(message) + MIN_PADDING_BYTES, cipher)
    const paddingLength = MIN_PADDING_BYTES + (remainder === 0 ? 0 : cipher.blockBytes - remainder)
    const body = concatBytes(encodeByte(paddingLength), ...message, crypto.randomBytes(paddingLength))
    return cipher.encryptPacket({ lengthField: encodeUint32(body.length), body, sequenceNumber: nextSequenceNumber++ })
  }

  /** Encrypts `messages` before it returns, and sends them in one write. */
  function writeMessages (...messages) {
    return connection.write(concatBytes(...messages.flatMap(encodePacket)))
  }

  function setCipher (newCipher, { resetSequenceNumber }) {
    cipher = newCipher
    if (resetSequenceNumber) nextSequenceNumber = 0
  }

  return { writeMessages, setCipher }
}
