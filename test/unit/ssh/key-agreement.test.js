import crypto from 'node:crypto'

import { createKeyAgreement } from '#protocols/ssh/key-agreement.js'

test.each(['curve25519-sha256', 'ecdh-sha2-nistp256'])('%s derives its key from the crypto service alone', (methodName) => {
  const getPublicKey = (byte) => createKeyAgreement({ methodName, crypto: { randomBytes: (size) => Buffer.alloc(size, byte) } }).publicKey
  expect(getPublicKey(1)).toEqual(getPublicKey(1))
  expect(getPublicKey(1)).not.toEqual(getPublicKey(2))
})

test.each([
  ['curve25519-sha256', 'a point of low order', new Uint8Array(32)],
  ['curve25519-sha256', 'a key of 31 bytes', new Uint8Array(31).fill(9)],
  ['ecdh-sha2-nistp256', 'a point that is not on the curve', new Uint8Array(65).fill(4)],
  ['ecdh-sha2-nistp256', 'the point at infinity', Uint8Array.of(0)]
])('%s rejects %s', (methodName, _description, serverPublicKey) => {
  expect(() => createKeyAgreement({ crypto, methodName }).computeSharedSecret(serverPublicKey)).toThrow('serverPublicKey is invalid')
})
