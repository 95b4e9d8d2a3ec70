// Ephemeral Diffie-Hellman. Secret keys come from the crypto service, because Hermes has no global `crypto`.
import { p256, x25519 } from './curves.js'
import { createProtocolError } from './errors.js'

/** RFC 8731 §3. x25519 throws for a key of the wrong length and for an all-zero secret, as that section requires. */
const CURVE25519 = {
  curve: x25519,
  // RFC 7748 §6.1. Without the table that curves.js disables, `x25519.getPublicKey` is three times slower than this.
  getPublicKey: (secretKey) => x25519.scalarMult(secretKey, x25519.GuBytes),
  getSharedSecret: (secretKey, publicKey) => x25519.getSharedSecret(secretKey, publicKey)
}

/** RFC 5656 §4. p256 throws for a point that is not on the curve. The secret is the x coordinate, after a format byte. */
const NISTP256 = {
  curve: p256,
  getPublicKey: (secretKey) => p256.getPublicKey(secretKey, false),
  getSharedSecret: (secretKey, publicKey) => p256.getSharedSecret(secretKey, publicKey).subarray(1)
}

/** In order of preference. All of them hash with SHA-256. */
export const KEY_EXCHANGE_METHODS = Object.freeze({
  'curve25519-sha256': CURVE25519,
  'curve25519-sha256@libssh.org': CURVE25519,
  'ecdh-sha2-nistp256': NISTP256
})

export function createKeyAgreement ({ crypto, methodName }) {
  const { curve, getPublicKey, getSharedSecret } = KEY_EXCHANGE_METHODS[methodName]
  const secretKey = curve.utils.randomSecretKey(crypto.randomBytes(curve.lengths.seed))

  function computeSharedSecret (serverPublicKey) {
    try {
      return getSharedSecret(secretKey, serverPublicKey)
    } catch (error) {
      throw createProtocolError(`serverPublicKey is invalid for ${methodName}`, { cause: error })
    }
  }

  return { publicKey: getPublicKey(secretKey), computeSharedSecret }
}
