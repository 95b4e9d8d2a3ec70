// An office file server in memory, with adjustable latency and failures.
import { delay, trim } from 'es-toolkit'

import { MAX_POLICY_BYTES, POLICY_FILE_NAME, PolicyLocation, RemoteErrorCode } from '#protocols/remote-fs.js'
import { AppError, ErrorCode } from '#shared/errors.js'
import { createMemoryTree, encodeContent, getParentPath } from './memory-tree.js'

const MODIFIED_AT = '2027-01-04T09:00:00.000Z'
const PROGRESS_STEP_BYTES = 256_000
const STALL_POLL_INTERVAL_MS = 5

function createMemoryRemoteFs (server, { fileSystem }) {
  const { tree } = server
  const connectionController = new AbortController()

  async function simulateRoundTrip (callerSignal) {
    const signal = AbortSignal.any([connectionController.signal, callerSignal].filter(Boolean))
    const waitForDuration = (durationMs) => delay(durationMs, { signal }).catch(() => signal.throwIfAborted())
    signal.throwIfAborted()
    if (server.latencyMs > 0) await waitForDuration(server.latencyMs)
    while (server.isStalled) await waitForDuration(STALL_POLL_INTERVAL_MS)
    if (server.errorCode) throw new AppError(server.errorCode, `server.errorCode is ${server.errorCode}`)
  }

  async function simulateTransfer ({ sizeBytes, signal, onProgress }) {
    for (let offset = 0; offset < sizeBytes; offset += PROGRESS_STEP_BYTES) {
      onProgress?.(Math.min(offset + PROGRESS_STEP_BYTES, sizeBytes))
      await simulateRoundTrip(signal)
    }
  }

  function assertPathExists (path, { isDirectory }) {
    if (tree.hasPath(path) && tree.isDirectory(path) === isDirectory) return
    throw new AppError(RemoteErrorCode.PATH_NOT_FOUND, `path ${path} does not exist`)
  }

  function assertPathIsFree (path) {
    assertPathExists(getParentPath(path), { isDirectory: true })
    if (tree.hasPath(path)) throw new AppError(RemoteErrorCode.ALREADY_EXISTS, `path ${path} exists`)
  }

  async function connectServer ({ basePath, username, password, hostKey, signal }) {
    await simulateRoundTrip(signal)
    if (server.hostKey && server.hostKey.fingerprint !== hostKey?.fingerprint) {
      const code = hostKey ? RemoteErrorCode.HOST_KEY_CHANGED : RemoteErrorCode.HOST_KEY_UNKNOWN
      throw new AppError(code, 'hostKey differs from server.hostKey', { details: server.hostKey })
    }
    server.loginAttemptCount += 1
    if (username !== server.username || password !== server.password) {
      throw new AppError(RemoteErrorCode.AUTHENTICATION_FAILED, `the server refused username ${username}`)
    }
    if (trim(basePath, '/') !== trim(server.basePath, '/')) {
      throw new AppError(RemoteErrorCode.PATH_NOT_FOUND, `basePath ${basePath} differs from server.basePath`)
    }
  }

  async function fetchPolicy ({ signal } = {}) {
    await simulateRoundTrip(signal)
    const bytes = encodeContent(server.rootPolicy) ?? tree.readFile(POLICY_FILE_NAME)
    if (!bytes) return null
    if (bytes.length > MAX_POLICY_BYTES) {
      throw new AppError(RemoteErrorCode.POLICY_TOO_LARGE, `policy size ${bytes.length} exceeds MAX_POLICY_BYTES`)
    }
    return { bytes, location: server.rootPolicy === null ? PolicyLocation.START_DIRECTORY : PolicyLocation.ROOT }
  }

  async function listDirectory ({ remotePath, signal }) {
    await simulateRoundTrip(signal)
    assertPathExists(remotePath.join('/'), { isDirectory: true })
    return tree.listNames(remotePath.join('/')).map((name) => {
      const path = [...remotePath, name].join('/')
      const isDirectory = tree.isDirectory(path)
      return { name, isDirectory, sizeBytes: isDirectory ? 0 : tree.readFile(path).length, modifiedAt: MODIFIED_AT }
    })
  }

  async function createDirectory ({ remotePath, signal }) {
    await simulateRoundTrip(signal)
    assertPathIsFree(remotePath.join('/'))
    tree.createDirectory(remotePath.join('/'))
  }

  async function downloadFile ({ remotePath, localPath, signal, onProgress }) {
    await simulateRoundTrip(signal)
    assertPathExists(remotePath.join('/'), { isDirectory: false })
    const bytes = tree.readFile(remotePath.join('/'))
    await simulateTransfer({ sizeBytes: bytes.length, signal, onProgress })
    await fileSystem.writeFile(localPath, bytes)
    return { sizeBytes: bytes.length }
  }

  async function uploadFile ({ remotePath, localPath, sizeBytes, signal, onProgress }) {
    await simulateRoundTrip(signal)
    const bytes = await fileSystem.readRange({ path: localPath, offset: 0, length: sizeBytes })
    await simulateTransfer({ sizeBytes, signal, onProgress })
    assertPathIsFree(remotePath.join('/'))
    tree.writeFile(remotePath.join('/'), bytes)
  }

  function closeConnection () {
    connectionController.abort(new AppError(ErrorCode.CONNECTION_LOST, 'the connection is closed'))
  }

  const operations = { connectServer, fetchPolicy, listDirectory, createDirectory, downloadFile, uploadFile, closeConnection }
  return { maxConcurrentTransfers: 4, ...operations }
}

/**
 * Every option but `files` is also a property of the server, which may change at any time.
 * @param {object} [options]
 * @param {Record<string, string | Uint8Array>} [options.files] Content by path, such as "Minutes/May.txt".
 * @param {string | Uint8Array | null} [options.rootPolicy] The policy file at the server's root.
 * @param {import('#protocols/remote-fs.js').HostKey | null} [options.hostKey] With a key, the server acts like SSH.
 * @param {number} [options.latencyMs] Delays each request and each progress step.
 * @param {boolean} [options.isStalled] Holds each request and each progress step while true.
 * @param {string | null} [options.errorCode] Fails each request, such as with UNREACHABLE or ACCESS_DENIED.
 */
export function createMemoryServer ({ files = {}, ...options } = {}) {
  const server = {
    username: 'alice',
    password: 'secret',
    basePath: '',
    rootPolicy: null,
    hostKey: null,
    latencyMs: 0,
    isStalled: false,
    errorCode: null,
    ...options,
    loginAttemptCount: 0,
    tree: createMemoryTree(),
    createRemoteFs: (services) => createMemoryRemoteFs(server, services)
  }
  for (const [path, content] of Object.entries(files)) server.tree.writeFile(path, content)
  return server
}
