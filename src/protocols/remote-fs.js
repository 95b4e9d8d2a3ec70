// A RemoteFs is one connection to an office file server. SFTP and WebDAV implement it.

export const ServerProtocol = Object.freeze({ SSH: 'ssh', WEBDAV: 'webdav' })

export const PolicyLocation = Object.freeze({ ROOT: 'root', START_DIRECTORY: 'startDirectory' })

export const POLICY_FILE_NAME = 'handout-policy.json'
export const MAX_POLICY_BYTES = 64_000
export const CONNECT_TIMEOUT_MS = 10_000

/** A RemoteFs also rejects with UNREACHABLE, UNTRUSTED_CERTIFICATE, CONNECTION_LOST and the file system's codes. */
export const RemoteErrorCode = Object.freeze({
  ACCESS_DENIED: 'access-denied',
  ALREADY_EXISTS: 'already-exists',
  AUTHENTICATION_FAILED: 'authentication-failed',
  /** `details` is the HostKey that the server presented. */
  HOST_KEY_CHANGED: 'host-key-changed',
  /** `details` is the HostKey that the server presented. */
  HOST_KEY_UNKNOWN: 'host-key-unknown',
  NOT_WEBDAV: 'not-webdav',
  PATH_NOT_FOUND: 'path-not-found',
  POLICY_TOO_LARGE: 'policy-too-large',
  PROTOCOL_VIOLATION: 'protocol-violation',
  SERVER_FAILED: 'server-failed',
  SERVER_FULL: 'server-full',
  UNSUPPORTED_ALGORITHM: 'unsupported-algorithm',
  /** `details.methods` names the methods that the server offers. */
  UNSUPPORTED_AUTHENTICATION: 'unsupported-authentication'
})

/**
 * @typedef {string[]} RemotePath Names below the start directory, which is `[]`.
 * @typedef {{ algorithm: string, fingerprint: string }} HostKey
 * @typedef {{ remotePath: RemotePath, signal?: AbortSignal }} DirectoryOptions
 *
 * @typedef {object} ConnectOptions
 * @property {string} host
 * @property {number} port
 * @property {string} basePath
 * @property {string} username
 * @property {string} password
 * @property {HostKey | null} hostKey
 * @property {AbortSignal} [signal]
 *
 * @typedef {object} FileTransferOptions
 * @property {RemotePath} remotePath
 * @property {string} localPath
 * @property {number} sizeBytes
 * @property {AbortSignal} [signal]
 * @property {(transferredBytes: number) => void} [onProgress]
 *
 * @typedef {object} RemoteEntry
 * @property {string} name Untrusted, but never empty, "." or "..", and without "/".
 * @property {boolean} isDirectory
 * @property {number} sizeBytes
 * @property {string | null} modifiedAt ISO 8601.
 * @property {boolean} [isCycle] A link to a directory on its own path, which a recursive download skips.
 */

/**
 * Calls may overlap.
 * @typedef {object} RemoteFs
 * @property {number} maxConcurrentTransfers How many files a caller should transfer at once.
 * @property {(options: ConnectOptions) => Promise<void>} connectServer Sends no credentials unless the host key equals `hostKey`.
 * @property {(options?: { signal?: AbortSignal }) => Promise<{ bytes: Uint8Array, location: string } | null>} fetchPolicy
 *   Reads POLICY_FILE_NAME at the server's root, and otherwise in the start directory. Null when neither has it.
 * @property {(options: DirectoryOptions) => Promise<RemoteEntry[]>} listDirectory
 * @property {(options: DirectoryOptions) => Promise<void>} createDirectory Rejects with ALREADY_EXISTS.
 * @property {(options: FileTransferOptions) => Promise<{ sizeBytes: number }>} downloadFile
 *   The option `sizeBytes` is only a hint from the listing. The caller removes `localPath` after a failure.
 * @property {(options: FileTransferOptions) => Promise<void>} uploadFile
 *   Writes under a temporary name and then renames. Rejects with ALREADY_EXISTS instead of overwriting.
 * @property {() => void} closeConnection Rejects every pending call.
 */
