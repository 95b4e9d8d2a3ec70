// SFTP requests on node:fs, confined to one directory. The calls are synchronous, so requests complete in order.
import fs from 'node:fs'
import { dirname, join, posix, relative, sep } from 'node:path'
import ssh2 from 'ssh2'

const { flagsToString, STATUS_CODE } = ssh2.utils.sftp

const ENTRIES_PER_RESPONSE = 100
const STATUS_CODES_BY_ERROR = {
  ENOENT: STATUS_CODE.NO_SUCH_FILE,
  ENOTDIR: STATUS_CODE.NO_SUCH_FILE,
  ELOOP: STATUS_CODE.NO_SUCH_FILE,
  EACCES: STATUS_CODE.PERMISSION_DENIED,
  EPERM: STATUS_CODE.PERMISSION_DENIED
}
const END_OF_FILE = { type: 'status', value: STATUS_CODE.EOF }
const SUCCESS = { type: 'status', value: STATUS_CODE.OK }

function getAttributes ({ mode, size, atime, mtime }) {
  return { mode, size, atime, mtime }
}

function createPathResolver ({ rootDirectory, homeDirectory }) {
  const realRoot = fs.realpathSync(rootDirectory)

  function getLocalPath (remotePath) {
    const localPath = join(realRoot, posix.resolve(homeDirectory, remotePath))
    const stats = fs.lstatSync(localPath, { throwIfNoEntry: false })
    const realPath = fs.realpathSync(stats ? localPath : dirname(localPath))
    if (!`${realPath}${sep}`.startsWith(`${realRoot}${sep}`)) {
      throw Object.assign(new Error(`remotePath ${remotePath} resolves outside rootDirectory`), { code: 'EACCES' })
    }
    return localPath
  }

  function getCanonicalPath (remotePath) {
    const realPath = fs.realpathSync(getLocalPath(remotePath))
    return posix.join('/', ...relative(realRoot, realPath).split(sep))
  }

  return { getLocalPath, getCanonicalPath }
}

/** Each handler returns `{ type, value }`, where `type` names ssh2's response method, or nothing for success. */
function createHandlers ({ getLocalPath, getCanonicalPath }, resources) {
  let handleCount = 0
  const getResource = (handle) => resources.get(handle.toString())

  function createHandle (resource) {
    handleCount += 1
    resources.set(String(handleCount), resource)
    return { type: 'handle', value: Buffer.from(String(handleCount)) }
  }

  return {
    REALPATH: (path) => ({ type: 'name', value: [{ filename: getCanonicalPath(path) }] }),
    STAT: (path) => ({ type: 'attrs', value: getAttributes(fs.statSync(getLocalPath(path))) }),
    LSTAT: (path) => ({ type: 'attrs', value: getAttributes(fs.lstatSync(getLocalPath(path))) }),
    FSTAT: (handle) => ({ type: 'attrs', value: getAttributes(fs.fstatSync(getResource(handle).descriptor)) }),
    OPEN: (path, flags) => createHandle({ descriptor: fs.openSync(getLocalPath(path), flagsToString(flags)) }),
    OPENDIR: (path) => createHandle({ directory: getLocalPath(path), names: fs.readdirSync(getLocalPath(path)) }),
    MKDIR: (path) => { fs.mkdirSync(getLocalPath(path)) },
    REMOVE: (path) => { fs.unlinkSync(getLocalPath(path)) },
    WRITE: (handle, offset, bytes) => { fs.writeSync(getResource(handle).descriptor, bytes, 0, bytes.length, offset) },
    READ (handle, offset, length) {
      const bytes = Buffer.alloc(length)
      const byteCount = fs.readSync(getResource(handle).descriptor, bytes, 0, length, offset)
      return byteCount > 0 ? { type: 'data', value: bytes.subarray(0, byteCount) } : END_OF_FILE
    },
    READDIR (handle) {
      const { directory, names } = getResource(handle)
      const entries = names.splice(0, ENTRIES_PER_RESPONSE)
        .map((filename) => ({ filename, attrs: getAttributes(fs.lstatSync(join(directory, filename))) }))
      return entries.length > 0 ? { type: 'name', value: entries } : END_OF_FILE
    },
    // Like OpenSSH, this links and unlinks, because a rename in SFTP version 3 must not overwrite.
    RENAME (sourcePath, destinationPath) {
      fs.linkSync(getLocalPath(sourcePath), getLocalPath(destinationPath))
      fs.unlinkSync(getLocalPath(sourcePath))
    },
    CLOSE (handle) {
      const { descriptor } = getResource(handle)
      resources.delete(handle.toString())
      if (descriptor !== undefined) fs.closeSync(descriptor)
    }
  }
}

/**
 * Answers the requests of one ssh2 SFTP session.
 * @returns {() => void} Closes the files that the client left open.
 */
export function serveSftpSession (sftp, { rootDirectory, homeDirectory, overrideHandlers }) {
  const resources = new Map()
  const handlers = createHandlers(createPathResolver({ rootDirectory, homeDirectory }), resources)

  for (const [requestName, handleRequest] of Object.entries({ ...handlers, ...overrideHandlers?.(handlers) })) {
    sftp.on(requestName, (requestId, ...parameters) => {
      try {
        const { type, value } = handleRequest(...parameters) ?? SUCCESS
        sftp[type](requestId, value)
      } catch (error) {
        sftp.status(requestId, STATUS_CODES_BY_ERROR[error.code] ?? STATUS_CODE.FAILURE, error.message)
      }
    })
  }
  return () => [...resources.keys()].forEach((handle) => handlers.CLOSE(handle))
}
