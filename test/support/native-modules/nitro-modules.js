// The hybrid objects of react-native-quick-crypto on node:crypto. Like the real ones, they take whole ArrayBuffers only.
import crypto from 'node:crypto'
import { isArrayBuffer } from 'node:util/types'

function toBytes (arrayBuffer) {
  if (!isArrayBuffer(arrayBuffer)) throw new TypeError(`expected an ArrayBuffer, received ${typeof arrayBuffer}`)
  return new Uint8Array(arrayBuffer)
}

function toArrayBuffer (bytes) {
  return new Uint8Array(bytes).buffer
}

function createDigestObject () {
  let digest
  return {
    createHash: (algorithm) => { digest = crypto.createHash(algorithm) },
    createHmac: (algorithm, key) => { digest = crypto.createHmac(algorithm, toBytes(key)) },
    update: (data) => { digest.update(typeof data === 'string' ? data : toBytes(data)) },
    digest: () => toArrayBuffer(digest.digest())
  }
}

function createCipher ({ isCipher, cipherType, cipherKey, iv }) {
  const cipher = (isCipher ? crypto.createCipheriv : crypto.createDecipheriv)(cipherType, toBytes(cipherKey), toBytes(iv))
  return {
    update: (data) => toArrayBuffer(cipher.update(toBytes(data))),
    final: () => toArrayBuffer(cipher.final()),
    getAuthTag: () => toArrayBuffer(cipher.getAuthTag()),
    setAuthTag: (tag) => Boolean(cipher.setAuthTag(toBytes(tag))),
    setAAD: (data) => Boolean(cipher.setAAD(toBytes(data)))
  }
}

const HYBRID_OBJECT_FACTORIES = {
  Hash: createDigestObject,
  Hmac: createDigestObject,
  Cipher: () => ({ getCipherInfo: (name, keyLength, ivLength) => crypto.getCipherInfo(name, { keyLength, ivLength }) }),
  CipherFactory: () => ({ createCipher }),
  Random: () => ({ randomFillSync: (arrayBuffer, offset, size) => crypto.randomFillSync(toBytes(arrayBuffer), offset, size) })
}

/** The exports of react-native-nitro-modules. */
export function createFakeNitroModules () {
  return { NitroModules: { createHybridObject: (name) => HYBRID_OBJECT_FACTORIES[name]?.() ?? {} } }
}
