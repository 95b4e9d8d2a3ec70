// Entries are compared by precomputed keys, because `localeCompare` is over ten times slower on Hermes.
import { memoize, partition } from 'es-toolkit'
import { z } from 'zod'

import { isDirectory } from './item.js'
import { splitName } from './names.js'

const SortField = Object.freeze({ NAME: 'name', DATE: 'date', SIZE: 'size', TYPE: 'type' })
const SortDirection = Object.freeze({ ASCENDING: 'asc', DESCENDING: 'desc' })

export const DEFAULT_SORT = Object.freeze({ field: SortField.NAME, direction: SortDirection.ASCENDING })
export const sortSchema = z.object({ field: z.enum(SortField), direction: z.enum(SortDirection) })

const DIACRITIC_PATTERN = /[\u0300-\u036f]/g
const NUMBER_PATTERN = /0*(\d+)/g

function isDirectoryEntry (entry) {
  return entry.isDirectory ?? isDirectory(entry)
}

/** Puts each number's length before it, so that "2" precedes "10". */
function getNaturalKey (text) {
  const baseLetters = text.normalize('NFKD').toLowerCase().replace(DIACRITIC_PATTERN, '')
  return baseLetters.replace(NUMBER_PATTERN, (match, digits) => `0${String.fromCharCode(digits.length)}${digits}`)
}

/** Returns `entry` with its key for each SortField. */
const getSortKeys = memoize((entry) => {
  const { stem, extension } = splitName(entry.name, { isDirectory: isDirectoryEntry(entry) })
  const type = extension.toLowerCase()
  return {
    entry,
    // The stem is compared on its own, so that "a.pdf" precedes "a (2).pdf".
    name: [getNaturalKey(stem), type, entry.name].join('\0'),
    date: Date.parse(entry.modifiedAt) || 0,
    size: entry.sizeBytes,
    type
  }
}, { cache: new WeakMap() })

/** Returns Items or RemoteEntries in the order of `sort`, directories first. The name breaks a tie. */
export function sortEntries (entries, { field, direction }) {
  const sign = direction === SortDirection.ASCENDING ? 1 : -1

  function compareKeys (left, right) {
    if (left[field] !== right[field]) return left[field] < right[field] ? -sign : sign
    if (left.name !== right.name) return left.name < right.name ? -1 : 1
    return 0
  }

  const sortGroup = (group) => group.map((entry) => getSortKeys(entry)).sort(compareKeys).map(({ entry }) => entry)
  return partition(entries, isDirectoryEntry).flatMap(sortGroup)
}
