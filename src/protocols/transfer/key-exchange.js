// On Hermes, bcrypt and each scalar multiplication take tens of milliseconds. Each runs in its own
// turn of the event loop, so that the screen keeps responding.
import { fromHex, toHex } from '@exodus/bytes/hex.js'
import { utf8fromString } from '@exodus/bytes/utf8.js'
import { hkdf } from '@noble/hashes/hkdf.js'
import { hmac } from '@noble/hashes/hmac.js'
import { sha256 } from '@noble/hashes/sha2.js'
import { hashSync } from 'bcryptjs'
import { delay } from 'es-toolkit'

import { createBcryptSalt } from '#shared/password.js'
import { calculateGenerator, calculateSharedPoint, deriveSessionKey, sampleScalar } from './cpace.js'
import { encodeMessage } from './messages.js'

const CHANNEL_ID = utf8fromString('handout-transfer')
const KEY_BYTES = 32
// The lowest bcrypt cost is enough, because the hash never leaves memory.
const BCRYPT_COST = 4

function yieldToEventLoop () {
  return delay(0)
}

export function createSalt (crypto) {
  return createBcryptSalt({ crypto, cost: BCRYPT_COST })
}

/** Returns bytes, which are empty for a session without a password. */
export function hashPassword ({ password, salt }) {
  if (salt === null) return new Uint8Array(0)
  return utf8fromString(hashSync(password.normalize('NFC'), salt))
}

export function calculateProof ({ passwordHash, nonce }) {
  return toHex(hmac(sha256, passwordHash, fromHex(nonce)))
}

export async function createKeyShare ({ crypto, passwordHash, nonce }) {
  await yieldToEventLoop()
  const scalar = sampleScalar(crypto)
  const generator = calculateGenerator({ secret: passwordHash, channelId: CHANNEL_ID, nonce: fromHex(nonce) })
  return { scalar, keyShare: toHex(generator.multiply(scalar).toBytes()) }
}

/** Resolves to the key with which each end encrypts. The keys depend on every field of `hello` and `challenge`. */
export async function deriveFrameKeys ({ hello, challenge, receiverKeyShare, scalar, remoteKeyShare }) {
  await yieldToEventLoop()
  const sessionKey = deriveSessionKey({
    nonce: fromHex(challenge.nonce),
    sharedPoint: calculateSharedPoint({ scalar, keyShare: fromHex(remoteKeyShare) }),
    initiator: {
      keyShare: fromHex(challenge.keyShare),
      associatedData: encodeMessage([challenge.sessionId, challenge.passwordRequired, challenge.salt, challenge.nonce])
    },
    responder: {
      keyShare: fromHex(receiverKeyShare),
      associatedData: encodeMessage([hello.protocolVersion, hello.peerId, hello.peerName])
    }
  })
  const deriveKey = (label) => hkdf(sha256, sessionKey, undefined, utf8fromString(label), KEY_BYTES)
  return { senderKey: deriveKey('handout sender'), receiverKey: deriveKey('handout receiver') }
}
