import { toHex } from '@exodus/bytes/hex.js'

const ID_BYTES = 16

/** Returns 32 random hexadecimal digits, which are safe in a path and in a storage key. */
export function createId (crypto) {
  return toHex(crypto.randomBytes(ID_BYTES))
}
