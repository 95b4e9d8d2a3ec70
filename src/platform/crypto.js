import { createCipheriv, createDecipheriv, createHash, createHmac, randomBytes, subtle } from 'react-native-quick-crypto'

export function createCrypto () {
  return { randomBytes, createHash, createHmac, createCipheriv, createDecipheriv, subtle }
}
