// AES-256-GCM for one direction. The nonce counts frames, so a replayed, dropped or reordered frame fails to decrypt.
import { concatBytes } from '@noble/hashes/utils.js'
import { sumBy } from 'es-toolkit'

import { AppError } from '#shared/errors.js'
import { encodeHeader, TAG_BYTES } from './frames.js'
import { TransferReason } from './reasons.js'

const ALGORITHM = 'aes-256-gcm'
const NONCE_BYTES = 12
const COUNTER_OFFSET = 4

export class DecryptionError extends AppError {
  constructor (message, cause) {
    super(TransferReason.PROTOCOL_VIOLATION, message, { cause })
  }
}

function encodeNonce (frameIndex) {
  const nonce = new Uint8Array(NONCE_BYTES)
  new DataView(nonce.buffer).setBigUint64(COUNTER_OFFSET, BigInt(frameIndex))
  return nonce
}

/** The result encrypts the concatenation of `parts`, and returns the whole frame. */
export function createEncryptor ({ crypto, key }) {
  let frameCount = 0
  return function encryptFrame (type, parts) {
    const header = encodeHeader({ type, frameLength: sumBy(parts, (part) => part.length) + TAG_BYTES })
    const cipher = crypto.createCipheriv(ALGORITHM, key, encodeNonce(frameCount++))
    cipher.setAAD(header)
    return concatBytes(header, ...parts.map((part) => cipher.update(part)), cipher.final(), cipher.getAuthTag())
  }
}

/** The result returns a frame's plaintext, or throws a DecryptionError. */
export function createDecryptor ({ crypto, key }) {
  let frameCount = 0
  return function decryptFrame ({ type, header, payload, tag }) {
    if (payload.length === 0) throw new DecryptionError(`frameLength ${tag.length} leaves no ciphertext`)
    const decipher = crypto.createDecipheriv(ALGORITHM, key, encodeNonce(frameCount++))
    decipher.setAAD(header)
    decipher.setAuthTag(tag)
    const plaintext = decipher.update(payload)
    try {
      decipher.final()
    } catch (error) {
      throw new DecryptionError(`frame of type ${type} has a wrong authentication tag`, error)
    }
    return plaintext
  }
}
