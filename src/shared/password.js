import { encodeBase64 } from 'bcryptjs'
import { z } from 'zod'

const MIN_PASSWORD_LENGTH = 4
const MAX_PASSWORD_LENGTH = 16
const SALT_BYTES = 16

function hasValidLength (password) {
  const characterCount = [...password.normalize('NFC')].length
  return characterCount >= MIN_PASSWORD_LENGTH && characterCount <= MAX_PASSWORD_LENGTH
}

/** The rule for the launch password and the transfer password. Issue messages are error codes. */
export const passwordSchema = z.string().refine(hasValidLength, 'password-length')

export const newPasswordSchema = z
  .object({ password: passwordSchema, confirmation: z.string() })
  .refine(({ password, confirmation }) => password === confirmation, { path: ['confirmation'], error: 'password-mismatch' })

/** bcryptjs's own `genSalt` needs a global source of randomness, which Hermes lacks. */
export function createBcryptSalt ({ crypto, cost }) {
  return `$2b$${String(cost).padStart(2, '0')}$${encodeBase64(crypto.randomBytes(SALT_BYTES), SALT_BYTES)}`
}
