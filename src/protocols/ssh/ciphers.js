// Packet protection for one direction. `decryptBody` returns nothing that it has not authenticated.
import { equalBytes } from '@noble/curves/utils.js'

import { createProtocolError } from './errors.js'
import { encodeUint32 } from './wire.js'

const AES_BLOCK_BYTES = 16
const GCM_NONCE_BYTES = 12
const GCM_COUNTER_OFFSET = 4
const GCM_TAG_BYTES = 16
const HMAC_BYTES = 32

/** In order of preference. OpenSSH PROTOCOL "AES-GCM" and RFC 4344 §4. */
export const CIPHERS = Object.freeze({
  'aes128-gcm@openssh.com': { algorithm: 'aes-128-gcm', keyBytes: 16, isAead: true },
  'aes256-gcm@openssh.com': { algorithm: 'aes-256-gcm', keyBytes: 32, isAead: true },
  'aes128-ctr': { algorithm: 'aes-128-ctr', keyBytes: 16, isAead: false },
  'aes256-ctr': { algorithm: 'aes-256-ctr', keyBytes: 32, isAead: false }
})

/** In order of preference. OpenSSH PROTOCOL "Encrypt-then-MAC" and RFC 6668 §2. */
export const MACS = Object.freeze({
  'hmac-sha2-256-etm@openssh.com': { isEncryptThenMac: true },
  'hmac-sha2-256': { isEncryptThenMac: false }
})

/**
 * A packet is `lengthField`, `body` (padding length, payload and padding) and `tag`.
 * @typedef {object} PacketCipher
 * @property {number} blockBytes
 * @property {number} tagBytes
 * @property {boolean} isLengthInFirstBlock Whether the length field counts when a packet is padded to whole blocks.
 * @property {(packet: { lengthField, body, sequenceNumber }) => Uint8Array[]} encryptPacket
 * @property {(bytes: Uint8Array) => Uint8Array} decryptLength
 * @property {(packet: { lengthField, ciphertext, tag, sequenceNumber }) => Uint8Array} decryptBody
 */

/** RFC 4253 §6: in effect until the first NEWKEYS. It cannot be negotiated. */
export const NULL_CIPHER = Object.freeze({
  blockBytes: 8,
  tagBytes: 0,
  isLengthInFirstBlock: true,
  encryptPacket: ({ lengthField, body }) => [lengthField, body],
  decryptLength: (bytes) => bytes,
  decryptBody: ({ ciphertext }) => ciphertext
})

/** RFC 5647 §7.1: the nonce ends in a 64-bit packet counter. §7.3: the length is associated data. */
function createGcmCipher ({ crypto, algorithm, key, iv }) {
  const nextNonce = Uint8Array.from(iv.subarray(0, GCM_NONCE_BYTES))
  const counter = new DataView(nextNonce.buffer, GCM_COUNTER_OFFSET)

  function takeNonce () {
    const nonce = nextNonce.slice()
    counter.setBigUint64(0, counter.getBigUint64(0) + 1n)
    return nonce
  }

  return {
    blockBytes: AES_BLOCK_BYTES,
    tagBytes: GCM_TAG_BYTES,
    isLengthInFirstBlock: false,
    encryptPacket ({ lengthField, body }) {
      const cipher = crypto.createCipheriv(algorithm, key, takeNonce())
      cipher.setAAD(lengthField)
      return [lengthField, cipher.update(body), cipher.final(), cipher.getAuthTag()]
    },
    decryptLength: (bytes) => bytes,
    decryptBody ({ lengthField, ciphertext, tag, sequenceNumber }) {
      const decipher = crypto.createDecipheriv(algorithm, key, takeNonce())
      decipher.setAAD(lengthField)
      decipher.setAuthTag(tag)
      try {
        const body = decipher.update(ciphertext)
        decipher.final()
        return body
      } catch (error) {
        throw createProtocolError(`packet ${sequenceNumber} has an invalid authentication tag`, { cause: error })
      }
    }
  }
}

/** OpenSSH PROTOCOL "Encrypt-then-MAC": the length is not encrypted, and the MAC covers the ciphertext. */
function createEncryptThenMacCipher ({ keystream, mac }) {
  return {
    blockBytes: AES_BLOCK_BYTES,
    tagBytes: HMAC_BYTES,
    isLengthInFirstBlock: false,
    encryptPacket ({ lengthField, body, sequenceNumber }) {
      const ciphertext = keystream.update(body)
      return [lengthField, ciphertext, mac.computeTag({ sequenceNumber, lengthField, content: ciphertext })]
    },
    decryptLength: (bytes) => bytes,
    decryptBody ({ lengthField, ciphertext, tag, sequenceNumber }) {
      mac.verifyTag(tag, { sequenceNumber, lengthField, content: ciphertext })
      return keystream.update(ciphertext)
    }
  }
}

/** RFC 4253 §6.3 and §6.4: the length is encrypted, and the MAC covers the plaintext. */
function createEncryptAndMacCipher ({ keystream, mac }) {
  return {
    blockBytes: AES_BLOCK_BYTES,
    tagBytes: HMAC_BYTES,
    isLengthInFirstBlock: true,
    encryptPacket ({ lengthField, body, sequenceNumber }) {
      const tag = mac.computeTag({ sequenceNumber, lengthField, content: body })
      return [keystream.update(lengthField), keystream.update(body), tag]
    },
    decryptLength: (bytes) => keystream.update(bytes),
    decryptBody ({ lengthField, ciphertext, tag, sequenceNumber }) {
      const body = keystream.update(ciphertext)
      mac.verifyTag(tag, { sequenceNumber, lengthField, content: body })
      return body
    }
  }
}

function createMac ({ crypto, macKey }) {
  function computeTag ({ sequenceNumber, lengthField, content }) {
    return crypto.createHmac('sha256', macKey).update(encodeUint32(sequenceNumber)).update(lengthField).update(content).digest()
  }

  function verifyTag (tag, packet) {
    // equalBytes takes constant time.
    if (!equalBytes(tag, computeTag(packet))) throw createProtocolError(`packet ${packet.sequenceNumber} has an invalid MAC`)
  }

  return { computeTag, verifyTag }
}

/**
 * RFC 4253 §7.2: each algorithm takes what it needs from the beginning of `iv`, `encryptionKey` and `macKey`.
 * @returns {PacketCipher}
 */
export function createPacketCipher ({ crypto, cipherName, macName, iv, encryptionKey, macKey }) {
  const { algorithm, keyBytes, isAead } = CIPHERS[cipherName]
  const key = encryptionKey.subarray(0, keyBytes)
  if (isAead) return createGcmCipher({ crypto, algorithm, key, iv })

  // In CTR mode, encryption and decryption are the same operation.
  const keystream = crypto.createCipheriv(algorithm, key, iv.subarray(0, AES_BLOCK_BYTES))
  const createCipher = MACS[macName].isEncryptThenMac ? createEncryptThenMacCipher : createEncryptAndMacCipher
  return createCipher({ keystream, mac: createMac({ crypto, macKey }) })
}
