import { existsSync, mkdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs'
import { resolve, sep } from 'node:path'

import { createNodeFileSystem } from '#dev/node/node-file-system.js'
import { createMemoryKeychain, createMemoryStorage } from '#dev/stand-ins/memory-storage.js'

/** Returns a function that calls a method of an in-memory service, and then saves its Map to the JSON file `path`. */
function createPersistentCaller ({ path, createService }) {
  const entries = new Map(existsSync(path) ? JSON.parse(readFileSync(path, 'utf8')) : [])
  const service = createService(entries)
  return async (method, parameters) => {
    const result = await service[method](...parameters)
    writeFileSync(`${path}.new`, JSON.stringify([...entries]))
    renameSync(`${path}.new`, path)
    return result
  }
}

/** A FileSystem method takes each path either as a string or as the `path` of an options object. */
function getPathParameters (parameters) {
  return parameters.map((parameter) => parameter.path ?? parameter).filter((value) => typeof value === 'string')
}

/** One preview device's storage, keychain and files, all below `deviceDirectory`. */
export function createStorageFunctions (deviceDirectory) {
  mkdirSync(deviceDirectory, { recursive: true })
  const { contentDirectory, temporaryDirectory, exportDirectory, ...fileOperations } = createNodeFileSystem(deviceDirectory)

  function assertInsideDevice (path) {
    if (!resolve(path).startsWith(resolve(deviceDirectory) + sep)) throw new Error(`path ${path} is outside ${deviceDirectory}`)
  }

  return {
    callStorage: createPersistentCaller({ path: `${deviceDirectory}/storage.json`, createService: createMemoryStorage }),
    callKeychain: createPersistentCaller({ path: `${deviceDirectory}/keychain.json`, createService: createMemoryKeychain }),
    getDirectories: () => ({ contentDirectory, temporaryDirectory, exportDirectory }),
    callFileSystem (method, parameters) {
      for (const path of getPathParameters(parameters)) assertInsideDevice(path)
      return fileOperations[method](...parameters)
    },
    eraseDevice: () => rmSync(deviceDirectory, { recursive: true, force: true })
  }
}
