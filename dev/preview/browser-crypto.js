// The Crypto service for a browser, whose own ciphers and hashes are asynchronous only.
import { ctr, gcm } from '@noble/ciphers/aes.js'
import { bytesToNumberBE, concatBytes, numberToBytesBE } from '@noble/curves/utils.js'
import { hmac } from '@noble/hashes/hmac.js'
import { sha256, sha384, sha512 } from '@noble/hashes/sha2.js'
import { randomBytes } from '@noble/hashes/utils.js'

const HASHES = { sha256, sha384, sha512 }
const BLOCK_BYTES = 16
const TAG_BYTES = 16
const FIRST_GCM_COUNTER = Uint8Array.of(0, 0, 0, 2)
const EMPTY_BYTES = new Uint8Array(0)

/** AES-CTR that keeps its position across `update` calls. */
function createCtrCipher (key, initialCounter) {
  let offset = 0
  return {
    update (bytes) {
      const counter = BigInt.asUintN(128, bytesToNumberBE(initialCounter) + BigInt(Math.floor(offset / BLOCK_BYTES)))
      const padding = new Uint8Array(offset % BLOCK_BYTES)
      offset += bytes.length
      return ctr(key, numberToBytesBE(counter, BLOCK_BYTES)).encrypt(concatBytes(padding, bytes)).subarray(padding.length)
    },
    final: () => EMPTY_BYTES
  }
}

/** Like Node's, it returns output from `update`, which is GCM's CTR stream, and deals with the tag at the end. */
function createGcmCipher ({ key, nonce, isDecrypting }) {
  const stream = createCtrCipher(key, concatBytes(nonce, FIRST_GCM_COUNTER))
  const inputChunks = []
  let associatedData, authTag
  return {
    setAAD (bytes) { associatedData = bytes.slice() },
    setAuthTag (bytes) { authTag = bytes.slice() },
    getAuthTag: () => authTag,
    update (bytes) {
      inputChunks.push(bytes.slice())
      return stream.update(bytes)
    },
    final () {
      const cipher = gcm(key, nonce, associatedData)
      if (isDecrypting) cipher.decrypt(concatBytes(...inputChunks, authTag))
      else authTag = cipher.encrypt(concatBytes(...inputChunks)).slice(-TAG_BYTES)
      return EMPTY_BYTES
    }
  }
}

function createCipherFactory (isDecrypting) {
  return (algorithm, key, iv) => algorithm.endsWith('-gcm')
    ? createGcmCipher({ key, nonce: iv.slice(), isDecrypting })
    : createCtrCipher(key, iv.slice())
}

export function createBrowserCrypto () {
  return {
    randomBytes,
    createHash: (algorithm) => HASHES[algorithm].create(),
    createHmac: (algorithm, key) => hmac.create(HASHES[algorithm], key),
    createCipheriv: createCipherFactory(false),
    createDecipheriv: createCipherFactory(true),
    subtle: crypto.subtle
  }
}
