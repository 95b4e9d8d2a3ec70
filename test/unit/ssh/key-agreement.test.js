import crypto from 'node:crypto'

import { createKeyAgreement } from '#protocols/ssh/key-agreement.js'

describe.each(['curve25519-sha256', 'ecdh-sha2-nistp256'])('%s', (methodName) => {
  function getPublicKey (randomByte) {
    const randomBytes = (length) => Buffer.alloc(length, randomByte)
    return createKeyAgreement({ methodName, crypto: { randomBytes } }).publicKey
  }

  test('derives the same key from the same bytes of the crypto service', () => {
    expect(getPublicKey(1)).toEqual(getPublicKey(1))
  })

  test('derives another key from other bytes of the crypto service', () => {
    expect(getPublicKey(1)).not.toEqual(getPublicKey(2))
  })
})

test.each([
  ['curve25519-sha256', 'a point of low order', new Uint8Array(32)],
  ['curve25519-sha256', 'a key of 31 bytes', new Uint8Array(31).fill(9)],
  ['ecdh-sha2-nistp256', 'a point that is not on the curve', new Uint8Array(65).fill(4)],
  ['ecdh-sha2-nistp256', 'the point at infinity', Uint8Array.of(0)]
])('%s rejects %s', (methodName, _description, serverPublicKey) => {
  const { computeSharedSecret } = createKeyAgreement({ crypto, methodName })
  expect(() => computeSharedSecret(serverPublicKey)).toThrow('serverPublicKey is invalid')
})
