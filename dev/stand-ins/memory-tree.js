import { utf8fromString } from '@exodus/bytes/utf8.js'

const DIRECTORY = Symbol('directory')

export function encodeContent (content) {
  return typeof content === 'string' ? utf8fromString(content) : content
}

export function getParentPath (path) {
  return path.split('/').slice(0, -1).join('/')
}

/** Paths are relative to the start directory, which is "". Writing creates the parent directories. */
export function createMemoryTree () {
  const nodes = new Map([['', DIRECTORY]])

  function setNode (path, node) {
    if (!nodes.has(getParentPath(path))) setNode(getParentPath(path), DIRECTORY)
    nodes.set(path, node)
  }

  return {
    hasPath: (path) => nodes.has(path),
    isDirectory: (path) => nodes.get(path) === DIRECTORY,
    createDirectory: (path) => setNode(path, DIRECTORY),
    writeFile: (path, content) => setNode(path, encodeContent(content)),
    readFile: (path) => nodes.get(path),
    listNames: (directoryPath) => [...nodes.keys()]
      .filter((path) => path !== '' && getParentPath(path) === directoryPath)
      .map((path) => path.split('/').at(-1))
  }
}
