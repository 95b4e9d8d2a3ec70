// Outside the app a name becomes part of a path, where its limit is in bytes.
import { utf8fromString } from '@exodus/bytes/utf8.js'

import { createNameAllocator } from './names.js'

/** The limit of ext4, F2FS and APFS. An Item's name may have 255 characters, and so four times as many bytes. */
const MAX_NAME_BYTES = 255

// A code point together with the accents, skin tones and joined emoji that belong to it.
const CHARACTER_PATTERN = /.(?:\p{M}|[\u{1F3FB}-\u{1F3FF}]|\u200D.)*/gsu

function exceedsLimit (name) {
  return utf8fromString(name).length > MAX_NAME_BYTES
}

/** Cuts `stem` at a character boundary, so that the name fits MAX_NAME_BYTES with all of `ending`. */
function fitExportName (stem, ending) {
  if (!exceedsLimit(stem + ending)) return stem + ending
  const characters = stem.match(CHARACTER_PATTERN)
  while (exceedsLimit(characters.join('') + ending)) characters.pop()
  return (characters.join('') || '_') + ending
}

/** Like `createNameAllocator`, for names in another app or on a server. */
export function createExportNameAllocator (existingNames) {
  return createNameAllocator(existingNames, { fitName: fitExportName })
}
