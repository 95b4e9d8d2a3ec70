// An omitted key allows, an unknown key is ignored, and an invalid value is replaced by the strictest one.
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js'
import { attempt, escapeRegExp, isPlainObject, mapValues } from 'es-toolkit'
import { z } from 'zod'

import { POLICY_FILE_NAME } from '#protocols/remote-fs.js'
import { AppError } from '#shared/errors.js'
import { MIN_VIEW_LIMIT_SECONDS } from '#shared/limits.js'

export const PolicyProblem = Object.freeze({
  INVALID_JSON: 'invalid-json',
  MISSING: 'missing',
  TOO_LARGE: 'too-large',
  UNREADABLE: 'unreadable'
})

const POLICY_FLAGS = ['allowSend', 'allowReceive', 'allowEmail', 'allowOpenIn', 'allowDelete', 'allowUpload', 'allowDownload']

const quotedIntegerSchema = z.string().regex(/^\d+$/).transform(Number)

const RULE_DEFINITIONS = {
  ...Object.fromEntries(POLICY_FLAGS.map((flag) => [flag, { schema: z.boolean().default(true), strictestValue: false }])),
  maxViewLimitSeconds: {
    schema: z.number().or(quotedIntegerSchema).pipe(z.int().min(MIN_VIEW_LIMIT_SECONDS)).nullable().default(null),
    strictestValue: MIN_VIEW_LIMIT_SECONDS
  }
}

/** @typedef {z.infer<typeof rulesSchema>} PolicyRules */
export const rulesSchema = z.object(mapValues(RULE_DEFINITIONS, ({ schema }) => schema))

/** @returns {{ rules: PolicyRules, invalidKeys: string[], unknownKeys: string[] }} */
export function parsePolicyFile (bytes) {
  const [parseError, values] = attempt(() => JSON.parse(legacyHookDecode(bytes)))
  if (!isPlainObject(values)) {
    throw new AppError(PolicyProblem.INVALID_JSON, `${POLICY_FILE_NAME} is not a JSON object`, { cause: parseError })
  }

  const results = mapValues(RULE_DEFINITIONS, ({ schema }, key) => schema.safeParse(values[key]))
  return {
    rules: mapValues(results, ({ success, data }, key) => success ? data : RULE_DEFINITIONS[key].strictestValue),
    invalidKeys: Object.keys(results).filter((key) => !results[key].success),
    unknownKeys: Object.keys(values).filter((key) => !Object.hasOwn(RULE_DEFINITIONS, key))
  }
}

/** The strictest value of each rule. An empty `ruleSets` allows everything. */
export function combineRules (ruleSets) {
  const limitsSeconds = ruleSets.map((rules) => rules.maxViewLimitSeconds).filter((seconds) => seconds !== null)
  return {
    ...Object.fromEntries(POLICY_FLAGS.map((flag) => [flag, ruleSets.every((rules) => rules[flag])])),
    maxViewLimitSeconds: limitsSeconds.length > 0 ? Math.min(...limitsSeconds) : null
  }
}

/** The keys of `rules` that restrict something. */
export function getRestrictedKeys (rules) {
  return Object.keys(rules).filter((key) => rules[key] !== true && rules[key] !== null)
}

// macOS ignores format characters in a name. Windows ignores trailing dots and spaces, and a stream suffix.
const FORMAT_CHARACTER_PATTERN = /\p{Cf}/gu
const UPPERCASE_POLICY_NAME_PATTERN = new RegExp(`^${escapeRegExp(POLICY_FILE_NAME.toUpperCase())}[. ]*(:|$)`)

/** Whether some server's file system would resolve `name` to the policy file. */
export function isPolicyFileName (name) {
  return UPPERCASE_POLICY_NAME_PATTERN.test(name.normalize('NFKC').replace(FORMAT_CHARACTER_PATTERN, '').toUpperCase())
}
