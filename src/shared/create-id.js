import { toHex } from '@exodus/bytes/hex.js'
import { range } from 'es-toolkit'

const ID_BYTES = 16
const INDEX_DIGIT_COUNT = 8

/** Returns 32 random hexadecimal digits, which are safe in a path and in a storage key. */
export function createId (crypto) {
  return toHex(crypto.randomBytes(ID_BYTES))
}

/** Returns `count` unique ids for the cost of one native call. They share a random prefix, so none can serve as a secret. */
export function createSequentialIds (crypto, count) {
  const prefix = createId(crypto).slice(INDEX_DIGIT_COUNT)
  return range(count).map((index) => prefix + index.toString(16).padStart(INDEX_DIGIT_COUNT, '0'))
}
