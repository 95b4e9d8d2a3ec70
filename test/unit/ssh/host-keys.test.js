import crypto from 'node:crypto'

import { verifyHostSignature } from '#protocols/ssh/host-keys.js'
import { encodeMpint, encodeString, encodeText } from '#protocols/ssh/wire.js'

const algorithmName = 'rsa-sha2-256'
const EXPONENT = Uint8Array.of(1, 0, 1)

function verifyArbitrarySignature ({ modulusBytes = 256, signatureBytes = 256 }) {
  const keyBlob = Buffer.concat([encodeText('ssh-rsa'), encodeMpint(EXPONENT), encodeMpint(Buffer.alloc(modulusBytes, 0x85))])
  const signatureBlob = Buffer.concat([encodeText(algorithmName), encodeString(Buffer.alloc(signatureBytes, 1))])
  return verifyHostSignature({ crypto, algorithmName, keyBlob, signatureBlob, exchangeHash: Buffer.alloc(32) })
}

test('rejects an oversized key before it parses the key', async () => {
  await expect(verifyArbitrarySignature({ modulusBytes: 250_000 })).rejects.toThrow('exceeds MAX_BLOB_BYTES')
})

test('rejects an oversized signature before it parses the signature', async () => {
  await expect(verifyArbitrarySignature({ signatureBytes: 250_000 })).rejects.toThrow('exceeds MAX_BLOB_BYTES')
})

test('checks the signature of a 16,384-bit RSA key', async () => {
  await expect(verifyArbitrarySignature({ modulusBytes: 2048, signatureBytes: 2048 }))
    .rejects.toThrow('signature of the exchange hash is invalid')
})
