// CPace (draft-irtf-cfrg-cpace) on ristretto255 with SHA-512, with the initiator-responder transcript.
import { utf8fromString } from '@exodus/bytes/utf8.js'
import { ristretto255, ristretto255_hasher as ristrettoHasher } from '@noble/curves/ed25519.js'
import { bytesToNumberLE, concatBytes } from '@noble/curves/utils.js'
import { sha512 } from '@noble/hashes/sha2.js'

import { createProtocolError } from './reasons.js'

const GENERATOR_DOMAIN = utf8fromString('CPaceRistretto255')
const SESSION_KEY_DOMAIN = utf8fromString('CPaceRistretto255_ISK')
const SCALAR_BYTES = 32
const SCALAR_BITS = 252

function encodeLeb128 (value) {
  return value < 0x80 ? [value] : [0x80 | (value & 0x7f), ...encodeLeb128(value >> 7)]
}

/** The draft's `lv_cat`. */
function concatWithLengths (...fields) {
  return concatBytes(...fields.flatMap((field) => [Uint8Array.from(encodeLeb128(field.length)), field]))
}

/** The parameters are the draft's PRS, CI and sid. */
export function calculateGenerator ({ secret, channelId, nonce }) {
  const paddingLength = Math.max(0, sha512.blockLen - 1 - concatWithLengths(GENERATOR_DOMAIN, secret).length)
  const generatorString = concatWithLengths(GENERATOR_DOMAIN, secret, new Uint8Array(paddingLength), channelId, nonce)
  return ristrettoHasher.deriveToCurve(sha512(generatorString))
}

export function sampleScalar (crypto) {
  return BigInt.asUintN(SCALAR_BITS, bytesToNumberLE(crypto.randomBytes(SCALAR_BYTES)))
}

function decodePoint (bytes) {
  try {
    return ristretto255.Point.fromBytes(bytes)
  } catch (error) {
    throw createProtocolError('keyShare is not a ristretto255 point', error)
  }
}

/** The draft's `scalar_mult_vfy`, which throws where the draft says to abort. */
export function calculateSharedPoint ({ scalar, keyShare }) {
  const point = decodePoint(keyShare)
  if (point.is0()) throw createProtocolError('keyShare is the identity element')
  return point.multiply(scalar).toBytes()
}

/** Returns the draft's ISK. `initiator` and `responder` are each `{ keyShare, associatedData }`. */
export function deriveSessionKey ({ nonce, sharedPoint, initiator, responder }) {
  return sha512(concatBytes(
    concatWithLengths(SESSION_KEY_DOMAIN, nonce, sharedPoint),
    concatWithLengths(initiator.keyShare, initiator.associatedData),
    concatWithLengths(responder.keyShare, responder.associatedData)
  ))
}
