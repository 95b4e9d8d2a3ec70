import { MAX_FILE_COUNT } from './limits.js'

/** Ancestors count too. Each becomes a row at the receiver, and a 2 MB manifest can name 320,000 of them. */
export function hasTooManyDirectories ({ files, emptyDirectories }) {
  const root = new Map()
  let directoryCount = 0
  for (const directoryPath of [...files.map((file) => file.directoryPath), ...emptyDirectories]) {
    let subdirectoriesByName = root
    for (const name of directoryPath) {
      if (!subdirectoriesByName.has(name)) {
        subdirectoriesByName.set(name, new Map())
        directoryCount += 1
      }
      subdirectoriesByName = subdirectoriesByName.get(name)
    }
    if (directoryCount > MAX_FILE_COUNT) return true
  }
  return false
}
