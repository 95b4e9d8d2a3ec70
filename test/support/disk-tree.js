import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs'
import { dirname, join } from 'node:path'

/** Reads and writes a server's files directly. Paths are relative to `directory`; writing creates the parent directories. */
export function createDiskTree (directory) {
  const createDirectory = (path) => { mkdirSync(join(directory, path), { recursive: true }) }
  return {
    createDirectory,
    listNames: (path) => readdirSync(join(directory, path)),
    readFile: (path) => readFileSync(join(directory, path)),
    writeFile (path, content) {
      createDirectory(dirname(path))
      writeFileSync(join(directory, path), content)
    }
  }
}
