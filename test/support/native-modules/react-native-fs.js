// NativeModules.ReactNativeFs over node:fs, after ReactNativeFs.mm and ReactNativeFsModule.kt.
import { createHash } from 'node:crypto'
import { constants, createReadStream } from 'node:fs'
import fs from 'node:fs/promises'
import { mapValues } from 'es-toolkit'

function describeIosError ({ methodName, path, error }) {
  const notFound = { code: 'ENOENT', message: `ENOENT: no such file or directory, open '${path}'` }
  const message = 'The operation couldn’t be completed.'
  if (methodName === 'writeFile') return notFound
  if (methodName === 'appendFile') return error.code === 'ENOENT' ? notFound : { code: 'RNFS:0', message }
  if (error.code === 'ENOENT' && ['read', 'hash', 'unlink'].includes(methodName)) return notFound
  const cocoaCodes = { ENOENT: methodName === 'moveFile' ? 4 : 260, EEXIST: 516, ENOSPC: 640 }
  return { code: `NSCocoaErrorDomain:${cocoaCodes[error.code] ?? 512}`, message }
}

function describeAndroidError ({ methodName, path, error }) {
  if (error.code === 'ENOSPC') return { code: 'RNFS', message: 'write failed: ENOSPC (No space left on device)' }
  if (error.code !== 'ENOENT') return { code: 'RNFS', message: error.message }
  if (methodName === 'readDir') return { code: 'RNFS', message: 'Folder does not exist' }
  if (methodName === 'unlink') return { code: 'RNFS', message: 'File does not exist' }
  return { code: 'ENOENT', message: `ENOENT: no such file or directory, open '${path}'` }
}

async function readBase64 ({ isIos, path, length, position }) {
  const handle = await fs.open(path)
  try {
    const byteCount = isIos && length === 0 ? (await handle.stat()).size : length
    const { buffer, bytesRead } = await handle.read(Buffer.allocUnsafe(byteCount), 0, byteCount, position)
    if (!isIos && length > 0 && bytesRead === 0) throw new Error('length=-1')
    return buffer.toString('base64', 0, bytesRead)
  } finally {
    await handle.close()
  }
}

async function hashFile (path, algorithm) {
  const hash = createHash(algorithm)
  await createReadStream(path).forEach((chunk) => { hash.update(chunk) })
  return hash.digest('hex')
}

/** `disk.isFull` makes writes fail. `contentPaths` maps a `content:` URI to the file that it stands for. */
export function createFakeReactNativeFs ({ platform, rootDirectory, disk = { isFull: false }, contentPaths = {} }) {
  const isIos = platform === 'ios'
  const requireSpace = (operation) => (...parameters) => {
    if (disk.isFull) throw Object.assign(new Error('disk.isFull is true'), { code: 'ENOSPC' })
    return operation(...parameters)
  }
  const methods = {
    hash: hashFile,
    read: (path, length, position) => readBase64({ isIos, path, length, position }),
    mkdir: async (path) => { await fs.mkdir(path, { recursive: true }) },
    readDir: async (path) => (await fs.readdir(path)).map((name) => ({ name, path: `${path}/${name}` })),
    stat: async (path) => ({ size: (await fs.stat(path)).size }),
    unlink: (path) => fs.rm(path, { recursive: true }),
    moveFile: (sourcePath, destinationPath) => fs.rename(sourcePath, destinationPath),
    writeFile: requireSpace((path, base64) => fs.writeFile(path, base64, 'base64')),
    appendFile: requireSpace((path, base64) => fs.appendFile(path, base64, 'base64')),
    copyFile: requireSpace((source, destinationPath) => {
      return fs.copyFile(contentPaths[source] ?? source, destinationPath, isIos ? constants.COPYFILE_EXCL : 0)
    }),
    async getFSInfo () {
      const { bavail, bsize } = await fs.statfs(rootDirectory)
      return { freeSpace: disk.isFull ? 0 : bavail * bsize }
    }
  }
  const describeError = isIos ? describeIosError : describeAndroidError
  return {
    ...mapValues(methods, (method, methodName) => async (path, ...parameters) => {
      try {
        return await method(path, ...parameters)
      } catch (error) {
        throw Object.assign(new Error(), describeError({ methodName, path, error }))
      }
    }),
    getConstants: () => isIos
      ? {
          DocumentDirectoryPath: `${rootDirectory}/Documents`,
          LibraryDirectoryPath: `${rootDirectory}/Library`,
          CachesDirectoryPath: `${rootDirectory}/Library/Caches`,
          TemporaryDirectoryPath: `${rootDirectory}/tmp/`
        }
      : { DocumentDirectoryPath: `${rootDirectory}/files`, CachesDirectoryPath: `${rootDirectory}/cache` }
  }
}
