// The expected values come from @noble, which shares no code with OpenSSL.
import { ctr, gcm } from '@noble/ciphers/aes.js'
import { hmac } from '@noble/hashes/hmac.js'
import { sha256, sha512 } from '@noble/hashes/sha2.js'
import { range } from 'es-toolkit'

// Each input is a view into a larger buffer, as the protocols' inputs are.
const BYTES = Uint8Array.from(range(200))
const KEY = BYTES.subarray(1, 33)
const NONCE = BYTES.subarray(40, 52)
const COUNTER = BYTES.subarray(60, 76)
const HEADER = BYTES.subarray(80, 85)
const MESSAGE = BYTES.subarray(90, 190)
const SEALED_MESSAGE = gcm(KEY, NONCE, HEADER).encrypt(MESSAGE)

function decryptMessage (crypto, header) {
  const decipher = crypto.createDecipheriv('aes-256-gcm', KEY, NONCE)
  decipher.setAAD(header)
  decipher.setAuthTag(SEALED_MESSAGE.subarray(MESSAGE.length))
  return [...decipher.update(SEALED_MESSAGE.subarray(0, MESSAGE.length)), ...decipher.final()]
}

export function describeCryptoContract (getCrypto) {
  test('returns the requested number of random bytes', () => {
    expect(getCrypto().randomBytes(16)).toHaveLength(16)
  })

  test('returns different random bytes on each call', () => {
    expect([...getCrypto().randomBytes(16)]).not.toEqual([...getCrypto().randomBytes(16)])
  })

  test.each([['sha256', sha256], ['sha512', sha512]])('computes %s', (algorithm, computeExpected) => {
    expect([...getCrypto().createHash(algorithm).update(MESSAGE).digest()]).toEqual([...computeExpected(MESSAGE)])
  })

  test('computes HMAC-SHA256', () => {
    expect([...getCrypto().createHmac('sha256', KEY).update(MESSAGE).digest()]).toEqual([...hmac(sha256, KEY, MESSAGE)])
  })

  test('encrypts with AES-GCM', () => {
    const cipher = getCrypto().createCipheriv('aes-256-gcm', KEY, NONCE)
    cipher.setAAD(HEADER)
    expect([...cipher.update(MESSAGE), ...cipher.final(), ...cipher.getAuthTag()]).toEqual([...SEALED_MESSAGE])
  })

  test('decrypts with AES-GCM', () => {
    expect(decryptMessage(getCrypto(), HEADER)).toEqual([...MESSAGE])
  })

  test('throws when the associated data of AES-GCM was altered', () => {
    expect(() => decryptMessage(getCrypto(), HEADER.subarray(1))).toThrow('authenticate')
  })

  test('continues the AES-CTR key stream across updates', () => {
    const cipher = getCrypto().createCipheriv('aes-256-ctr', KEY, COUNTER)
    const ciphertext = [...cipher.update(MESSAGE.subarray(0, 20)), ...cipher.update(MESSAGE.subarray(20))]
    expect(ciphertext).toEqual([...ctr(KEY, COUNTER).encrypt(MESSAGE)])
  })
}
