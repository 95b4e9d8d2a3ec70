// Outside the app a name becomes part of a path, where its limit is in bytes.
import { utf8fromString } from '@exodus/bytes/utf8.js'

import { createNameAllocator } from './names.js'

/** The limit of ext4, F2FS and APFS. An Item's name may have 255 characters, and so four times as many bytes. */
const MAX_NAME_BYTES = 255

// A code point together with the accents, skin tones and joined emoji that belong to it.
const CHARACTER_PATTERN = /.(?:\p{M}|[\u{1F3FB}-\u{1F3FF}]|\u200D.)*/gsu

function exceedsByteLimit (name) {
  return utf8fromString(name).length > MAX_NAME_BYTES
}

/** Truncates `stem` at a character boundary, so that the name fits MAX_NAME_BYTES with all of `suffix`. */
function truncateExportName (stem, suffix) {
  if (!exceedsByteLimit(stem + suffix)) return stem + suffix
  const characters = stem.match(CHARACTER_PATTERN)
  while (exceedsByteLimit(characters.join('') + suffix)) characters.pop()
  return (characters.join('') || '_') + suffix
}

/** Like `createNameAllocator`, for names in another app or on a server. */
export function createExportNameAllocator (existingNames) {
  return createNameAllocator(existingNames, { truncateName: truncateExportName })
}
