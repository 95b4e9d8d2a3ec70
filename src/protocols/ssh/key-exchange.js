import { utf8fromString } from '@exodus/bytes/utf8.js'
import { concatBytes } from '@noble/hashes/utils.js'

import { createPacketCipher } from './ciphers.js'
import { assertHostKeyTrusted, verifyHostSignature } from './host-keys.js'
import { createKeyAgreement } from './key-agreement.js'
import { createMessage, MessageType } from './messages.js'
import { encodeMpint, encodeString } from './wire.js'

function hashFields (crypto, fields) {
  return crypto.createHash('sha256').update(concatBytes(...fields)).digest()
}

/**
 * The ECDH exchange of RFC 5656 §4, which RFC 8731 §3 reuses. Rejects unless `trustedHostKey` signed it.
 * @param {object} options
 * @param {Uint8Array[]} options.transcript V_C, V_S, I_C and I_S: both identifications, then both KEXINIT payloads.
 */
export async function exchangeSecret ({ crypto, algorithms, transcript, trustedHostKey, writeMessages, expectMessage }) {
  const agreement = createKeyAgreement({ crypto, methodName: algorithms.keyExchangeName })
  await writeMessages(createMessage(MessageType.KEX_ECDH_INIT, encodeString(agreement.publicKey)))

  const { reader } = await expectMessage(MessageType.KEX_ECDH_REPLY)
  const keyBlob = reader.readString()
  const serverPublicKey = reader.readString()
  const signatureBlob = reader.readString()

  const sharedSecret = agreement.computeSharedSecret(serverPublicKey)
  const hashedStrings = [...transcript, keyBlob, agreement.publicKey, serverPublicKey]
  // RFC 8731 §3.1: the bytes of an X25519 secret count as big-endian too.
  const exchangeHash = hashFields(crypto, [...hashedStrings.map(encodeString), encodeMpint(sharedSecret)])

  const algorithmName = algorithms.hostKeyName
  const hostKey = await verifyHostSignature({ crypto, algorithmName, keyBlob, signatureBlob, exchangeHash })
  assertHostKeyTrusted(hostKey, trustedHostKey)
  return { sharedSecret, exchangeHash }
}

/** RFC 4253 §7.2. No key is longer than one SHA-256 digest, so none needs that section's extension step. */
export function deriveCiphers ({ crypto, algorithms, sharedSecret, exchangeHash, sessionId }) {
  const deriveKey = (letter) => hashFields(crypto, [encodeMpint(sharedSecret), exchangeHash, utf8fromString(letter), sessionId])
  const outgoingKeys = { iv: deriveKey('A'), encryptionKey: deriveKey('C'), macKey: deriveKey('E') }
  const incomingKeys = { iv: deriveKey('B'), encryptionKey: deriveKey('D'), macKey: deriveKey('F') }
  return {
    outgoing: createPacketCipher({ crypto, ...algorithms.outgoing, ...outgoingKeys }),
    incoming: createPacketCipher({ crypto, ...algorithms.incoming, ...incomingKeys })
  }
}
