// The static checks read only the object that `readProjectFiles` returns, so a test can pass them an altered copy.
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs'

const SOURCE_PATHS = ['android', 'ios', 'src', 'assets', 'app.json', 'viewer/dist/viewer/index.html']
const GENERATED_NAMES = ['build', 'Pods', 'xcuserdata', '.gradle', '.cxx', '.kotlin', '.idea']

function listFiles (path) {
  if (!existsSync(path)) return []
  if (!statSync(path).isDirectory()) return [path]
  return readdirSync(path).filter((name) => !GENERATED_NAMES.includes(name)).flatMap((name) => listFiles(`${path}/${name}`))
}

export function getDependencyNames () {
  return Object.keys(JSON.parse(readFileSync('package.json', 'utf8')).dependencies)
}

/** Returns the text of each file, keyed by its path from the project root. */
export function readProjectFiles () {
  const libraryManifestPaths = getDependencyNames().map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
  const paths = [...SOURCE_PATHS, ...libraryManifestPaths].flatMap(listFiles)
  return Object.fromEntries(paths.map((path) => [path, readFileSync(path, 'utf8')]))
}

export function filterPaths (files, pathPattern) {
  return Object.keys(files).filter((path) => pathPattern.test(path))
}

/** Returns the distinct values of the first group of `textPattern` in the files that match `pathPattern`. */
export function findMatches (files, pathPattern, textPattern) {
  const matches = filterPaths(files, pathPattern).flatMap((path) => [...files[path].matchAll(textPattern)])
  return [...new Set(matches.map((match) => match[1]))]
}
