import { z } from 'zod'

// At four bytes each, this many characters still fit one 255-byte TXT string with their key.
const MAX_DEVICE_NAME_CHARACTERS = 60
// eslint-disable-next-line no-control-regex
const CONTROL_CHARACTERS = /[\u0000-\u001f\u007f-\u009f\u202a-\u202e\u2066-\u2069]/g

export function createHexSchema (byteCount) {
  return z.string().regex(new RegExp(`^[0-9a-f]{${byteCount * 2}}$`))
}

export const idSchema = createHexSchema(16)

/** Removes control characters and bidirectional overrides, and bounds the length. */
export function sanitizeDeviceName (name) {
  const prefix = name.replace(CONTROL_CHARACTERS, '').slice(0, MAX_DEVICE_NAME_CHARACTERS * 2)
  return [...prefix].slice(0, MAX_DEVICE_NAME_CHARACTERS).join('')
}
