import { utf8fromString } from '@exodus/bytes/utf8.js'

import { splitName } from '#core/library/index.js'

/** The limit of ext4, F2FS and APFS. An Item's name may have 255 characters, and so four times as many bytes. */
const MAX_NAME_BYTES = 255

// A code point together with the accents, skin tones and joined emoji that belong to it.
const CHARACTER_PATTERN = /.(?:\p{M}|[\u{1F3FB}-\u{1F3FF}]|\u200D.)*/gsu

function getByteLength (text) {
  return utf8fromString(text).length
}

/** Cuts `name` to MAX_NAME_BYTES at a character boundary, and keeps its extension. */
export function getExportName (name) {
  if (getByteLength(name) <= MAX_NAME_BYTES) return name
  const { stem, extension } = splitName(name)
  const characters = stem.match(CHARACTER_PATTERN)
  while (getByteLength(characters.join('') + extension) > MAX_NAME_BYTES) characters.pop()
  return (characters.join('') || '_') + extension
}
