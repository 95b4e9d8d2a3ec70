import { toBase64, toBase64url } from '@exodus/bytes/base64.js'
import { bitLen, bytesToNumberBE, numberToBytesBE } from '@noble/curves/utils.js'

import { RemoteErrorCode } from '#protocols/remote-fs.js'
import { AppError } from '#shared/errors.js'
import { ed25519, p256, p384, p521 } from './curves.js'
import { createProtocolError } from './errors.js'
import { createWireReader } from './wire.js'

const MIN_RSA_MODULUS_BITS = 2048
const MAX_RSA_MODULUS_BITS = 16384
const MAX_BLOB_BYTES = 4096
const RSA_SCHEME = 'RSASSA-PKCS1-v1_5'

/** RFC 8709 §4 and §6. `zip215: false` selects the stricter rules of RFC 8032. */
function verifyEd25519 ({ keyReader, signature, exchangeHash }) {
  return ed25519.verify(signature, exchangeHash, keyReader.readString(), { zip215: false })
}

/** RFC 5656 §3.1 and §3.1.2. Each curve applies the hash of §6.2.1 itself. SSH does not normalize `s`. */
function verifyEcdsa ({ curve, curveName, keyReader, signature, exchangeHash }) {
  if (keyReader.readText() !== curveName) return false
  const signatureReader = createWireReader(signature)
  const r = bytesToNumberBE(signatureReader.readMpint())
  const s = bytesToNumberBE(signatureReader.readMpint())
  return curve.verify(new curve.Signature(r, s).toBytes(), exchangeHash, keyReader.readString(), { lowS: false })
}

/** RFC 8332 §3, which also lets a verifier accept a signature whose leading zeros were left out. */
async function verifyRsa ({ crypto, hash, keyReader, signature, exchangeHash }) {
  const exponent = keyReader.readMpint()
  const modulus = keyReader.readMpint()
  const modulusBits = bitLen(bytesToNumberBE(modulus))
  if (modulusBits < MIN_RSA_MODULUS_BITS || modulusBits > MAX_RSA_MODULUS_BITS) {
    const message = `modulusBits ${modulusBits} is outside ${MIN_RSA_MODULUS_BITS} to ${MAX_RSA_MODULUS_BITS}`
    throw new AppError(RemoteErrorCode.UNSUPPORTED_ALGORITHM, message)
  }
  const jsonWebKey = { kty: 'RSA', e: toBase64url(exponent), n: toBase64url(modulus) }
  const key = await crypto.subtle.importKey('jwk', jsonWebKey, { name: RSA_SCHEME, hash }, true, ['verify'])
  const paddedSignature = numberToBytesBE(bytesToNumberBE(signature), modulus.length)
  return crypto.subtle.verify({ name: RSA_SCHEME }, key, paddedSignature, exchangeHash)
}

/** In order of preference. */
export const HOST_KEY_ALGORITHMS = Object.freeze({
  'ssh-ed25519': { keyType: 'ssh-ed25519', verifySignature: verifyEd25519 },
  'ecdsa-sha2-nistp256': { keyType: 'ecdsa-sha2-nistp256', verifySignature: verifyEcdsa, curve: p256, curveName: 'nistp256' },
  'ecdsa-sha2-nistp384': { keyType: 'ecdsa-sha2-nistp384', verifySignature: verifyEcdsa, curve: p384, curveName: 'nistp384' },
  'ecdsa-sha2-nistp521': { keyType: 'ecdsa-sha2-nistp521', verifySignature: verifyEcdsa, curve: p521, curveName: 'nistp521' },
  'rsa-sha2-512': { keyType: 'ssh-rsa', verifySignature: verifyRsa, hash: 'SHA-512' },
  'rsa-sha2-256': { keyType: 'ssh-rsa', verifySignature: verifyRsa, hash: 'SHA-256' }
})

/** The peer is not trusted yet, and Hermes blocks for quadratic time while it converts a long integer to a BigInt. */
function createBlobReader (blob) {
  if (blob.length > MAX_BLOB_BYTES) {
    throw createProtocolError(`blob length ${blob.length} exceeds MAX_BLOB_BYTES ${MAX_BLOB_BYTES}`)
  }
  return createWireReader(blob)
}

/** RFC 4253 §6.6: each blob starts with its format name, which must be the negotiated one. */
async function isSignatureValid ({ crypto, algorithmName, keyBlob, signatureBlob, exchangeHash }) {
  const { keyType, verifySignature, ...parameters } = HOST_KEY_ALGORITHMS[algorithmName]
  const keyReader = createBlobReader(keyBlob)
  const signatureReader = createBlobReader(signatureBlob)
  if (keyReader.readText() !== keyType || signatureReader.readText() !== algorithmName) return false
  return verifySignature({ ...parameters, crypto, keyReader, signature: signatureReader.readString(), exchangeHash })
}

/**
 * Rejects unless the owner of `keyBlob` signed `exchangeHash` (RFC 4253 §8).
 * @returns {Promise<import('#protocols/remote-fs.js').HostKey>} The key type, and the fingerprint as `ssh-keygen -l` prints it.
 */
export async function verifyHostSignature ({ crypto, algorithmName, keyBlob, signatureBlob, exchangeHash }) {
  const isValid = await isSignatureValid({ crypto, algorithmName, keyBlob, signatureBlob, exchangeHash }).catch((error) => {
    if (error instanceof AppError) throw error
    throw createProtocolError(`${algorithmName} key or signature is malformed`, { cause: error })
  })
  if (!isValid) throw createProtocolError(`${algorithmName} signature of the exchange hash is invalid`)

  const digest = crypto.createHash('sha256').update(keyBlob).digest()
  return { algorithm: HOST_KEY_ALGORITHMS[algorithmName].keyType, fingerprint: `SHA256:${toBase64(digest, { padding: false })}` }
}

/** RFC 4251 §4.1. The fingerprint covers the key type, so only fingerprints are compared. */
export function assertHostKeyTrusted (hostKey, trustedHostKey) {
  if (!trustedHostKey) {
    const message = `host key ${hostKey.fingerprint} is not trusted yet`
    throw new AppError(RemoteErrorCode.HOST_KEY_UNKNOWN, message, { details: hostKey })
  }
  if (hostKey.fingerprint !== trustedHostKey.fingerprint) {
    const message = `host key ${hostKey.fingerprint} differs from the trusted ${trustedHostKey.fingerprint}`
    throw new AppError(RemoteErrorCode.HOST_KEY_CHANGED, message, { details: hostKey })
  }
}
