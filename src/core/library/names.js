// A typed name is validated and a name from outside is sanitized. Either way it is a valid Item name afterwards.
import { z } from 'zod'

import { i18n } from '#locales/index.js'

const NameErrorCode = Object.freeze({
  EMPTY: 'name-empty',
  FORBIDDEN_CHARACTER: 'name-forbidden-character',
  RESERVED: 'name-reserved',
  TOO_LONG: 'name-too-long'
})

const MAX_NAME_LENGTH = 255
const RESERVED_NAMES = ['.', '..']
const EXTENSION_PATTERN = /\.[^.\s]{1,16}$/
// "/", control characters and unpaired surrogates.
const FORBIDDEN_CHARACTER_PATTERN = /[/\p{Cc}\p{Cs}]/gu
// These can make "fdp.exe" read as "exe.pdf".
const BIDIRECTIONAL_OVERRIDE_PATTERN = /[\u202a-\u202e\u2066-\u2069]/g

function trimName (name) {
  return name.replace(BIDIRECTIONAL_OVERRIDE_PATTERN, '').trim()
}

/** The message of each issue is a NameErrorCode. */
export const typedNameSchema = z.string()
  .overwrite(trimName)
  .min(1, NameErrorCode.EMPTY)
  .refine((name) => !RESERVED_NAMES.includes(name), NameErrorCode.RESERVED)
  .refine((name) => !name.match(FORBIDDEN_CHARACTER_PATTERN), NameErrorCode.FORBIDDEN_CHARACTER)
  .refine((name) => [...name].length <= MAX_NAME_LENGTH, NameErrorCode.TOO_LONG)

/** Two names are the same when their keys are equal. */
export function getNameKey (name) {
  return name.toLowerCase().normalize('NFC')
}

/** `extension` includes its dot. A directory has none, and neither has a name such as ".profile". */
export function splitName (name, { isDirectory = false } = {}) {
  const dotIndex = isDirectory ? -1 : name.search(EXTENSION_PATTERN)
  return dotIndex > 0 ? { stem: name.slice(0, dotIndex), extension: name.slice(dotIndex) } : { stem: name, extension: '' }
}

/** Truncates `stem` at a character boundary, so that the name fits MAX_NAME_LENGTH with all of `suffix`. */
function truncateItemName (stem, suffix) {
  if (stem.length + suffix.length <= MAX_NAME_LENGTH) return stem + suffix
  return [...stem].slice(0, MAX_NAME_LENGTH - [...suffix].length).join('').trimEnd() + suffix
}

export function sanitizeName (untrustedName) {
  const name = trimName(untrustedName.replace(FORBIDDEN_CHARACTER_PATTERN, '_'))
  const { stem, extension } = splitName(name)
  const shortenedName = truncateItemName(stem, extension)
  return shortenedName === '' || RESERVED_NAMES.includes(shortenedName) ? i18n.t('library:untitled') : shortenedName
}

/**
 * Returns `allocateName(name, { isDirectory })`, which adds " (2)", " (3)" and so on to a name that is taken.
 * `truncateName(stem, suffix)` joins the parts of a name within its length limit.
 */
export function createNameAllocator (existingNames, { truncateName = truncateItemName } = {}) {
  const usedKeys = new Set(Array.from(existingNames, getNameKey))
  // Each name resumes at its last number. Counting from 2 every time would be quadratic for many equal names.
  const lastNumberByKey = new Map()

  return function allocateName (name, options) {
    const { stem, extension } = splitName(name, options)
    let uniqueName = truncateName(stem, extension)
    const key = getNameKey(uniqueName)
    let copyNumber = lastNumberByKey.get(key) ?? 1
    while (usedKeys.has(getNameKey(uniqueName))) {
      copyNumber += 1
      uniqueName = truncateName(stem, ` (${copyNumber})${extension}`)
    }
    lastNumberByKey.set(key, copyNumber)
    usedKeys.add(getNameKey(uniqueName))
    return uniqueName
  }
}
