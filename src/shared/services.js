// Everything that touches the device reaches the app as one of these services.
// Binary data crosses them as Uint8Array, and they reject with an AppError.
// A call that takes `signal` rejects with `signal.reason` when it aborts.

export const AppState = Object.freeze({ ACTIVE: 'active', INACTIVE: 'inactive', BACKGROUND: 'background' })

export const BluetoothState = Object.freeze({
  UNKNOWN: 'unknown',
  ON: 'on',
  OFF: 'off',
  UNAUTHORIZED: 'unauthorized',
  UNSUPPORTED: 'unsupported'
})

export const Permission = Object.freeze({
  LOCAL_NETWORK: 'localNetwork',
  BLUETOOTH: 'bluetooth',
  NOTIFICATIONS: 'notifications'
})

/** The app can ask for an UNDETERMINED permission. Only the system's settings can grant a DENIED one. */
export const PermissionStatus = Object.freeze({
  UNDETERMINED: 'undetermined',
  GRANTED: 'granted',
  DENIED: 'denied',
  UNAVAILABLE: 'unavailable'
})

export const SystemSettingsPage = Object.freeze({ APP: 'app', WIFI: 'wifi', BLUETOOTH: 'bluetooth' })

/**
 * @typedef {object} Services
 * @property {KeyValueStorage} storage
 * @property {Keychain} keychain
 * @property {FileSystem} fileSystem
 * @property {Crypto} crypto
 * @property {Tcp} tcp
 * @property {Mdns} mdns
 * @property {Http} http
 * @property {import('./bluetooth-services.js').BluetoothCentral} bluetoothCentral
 * @property {import('./bluetooth-services.js').BluetoothPeripheral} bluetoothPeripheral
 * @property {{ pickFiles: () => Promise<ExternalFile[]> }} picker Resolves to no files when the user cancels.
 * @property {ExternalFiles} externalFiles
 * @property {Share} share
 * @property {{ showNotification: (content: { title: string, body: string }) => Promise<void> }} notifications
 * @property {Permissions} permissions
 * @property {{ subscribe: Subscribe<NetworkState> }} network Reports the current state first.
 * @property {{ getState: () => string, subscribe: Subscribe<string>, reportsDialogAsBackground: boolean }} appState
 *   Values of AppState. `reportsDialogAsBackground`: the system's picker or permission dialog causes BACKGROUND.
 * @property {{ subscribe: Subscribe<string> }} links `handout://join` URLs, including the one that launched the app.
 * @property {{ subscribe: (handler: () => boolean) => () => void }} backButton
 *   Android Back. The newest handler is asked first, and returns true to consume it.
 * @property {{ getWallTimeMs: () => number, getMonotonicTimeMs: () => number }} clock
 * @property {{ getDeviceName: () => Promise<string> }} deviceInfo
 * @property {{ setEnabled: (isEnabled: boolean) => void }} keepAwake
 * @property {Function} ViewerWebView The component that hosts the viewer page.
 */

/**
 * @template Value
 * @typedef {(listener: (value: Value) => void) => () => void} Subscribe Returns the function that unsubscribes.
 */

/**
 * An ordered byte stream with backpressure. Once it has ended, for any cause, `write` rejects with
 * CONNECTION_LOST, and so does `read` after the bytes that had already arrived.
 * @typedef {object} Connection
 * @property {() => Promise<Uint8Array>} read Resolves to the next non-empty chunk. One call at a time.
 * @property {(bytes: Uint8Array) => Promise<void>} write Resolves when the stream can take more. Calls keep their order.
 * @property {() => void} close Ends the stream at once and rejects pending calls. Unacknowledged bytes may be lost.
 */

/**
 * @typedef {object} KeyValueStorage Each write is atomic.
 * @property {() => Promise<string[]>} getAllKeys
 * @property {(keys: string[]) => Promise<Record<string, string | null>>} getMany
 * @property {(entries: Record<string, string>) => Promise<void>} setMany
 *   Up to Android 11, a kill can leave part of more than 900 entries.
 * @property {(keys: string[]) => Promise<void>} removeMany A long list is removed in several writes, in its order.
 */

/**
 * @typedef {object} Keychain
 * @property {(credentialRef: string) => Promise<string | null>} getSecret
 * @property {(credentialRef: string, secret: string) => Promise<void>} setSecret
 * @property {(credentialRef: string) => Promise<void>} removeSecret
 */

/**
 * Paths are absolute and joined with "/". Rejects with DISK_FULL, FILE_NOT_FOUND or FILE_SYSTEM_FAILED.
 * @typedef {object} FileSystem
 * @property {string} contentDirectory Library content, excluded from backups.
 * @property {string} temporaryDirectory Files that are still arriving, on the volume of `contentDirectory`.
 * @property {string} exportDirectory Copies that other apps may read.
 * @property {(path: string) => Promise<void>} createDirectory Creates parents too; an existing directory is not an error.
 * @property {(path: string) => Promise<string[]>} listDirectory Resolves to entry names.
 * @property {(path: string) => Promise<void>} removePath Recursive; a missing path is not an error.
 * @property {(path: string) => Promise<number>} getFileSize
 * @property {(range: { path: string, offset: number, length: number }) => Promise<Uint8Array>} readRange
 *   The range must lie inside the file.
 * @property {(path: string, bytes: Uint8Array) => Promise<void>} writeFile
 * @property {(path: string, bytes: Uint8Array) => Promise<void>} appendFile The file must exist.
 * @property {(sourcePath: string, destinationPath: string) => Promise<void>} moveFile The destination must not exist.
 * @property {(sourcePath: string, destinationPath: string) => Promise<void>} copyFile The destination must not exist.
 * @property {(path: string) => Promise<string>} hashFile Resolves to the SHA-256 in lowercase hexadecimal.
 * @property {() => Promise<number>} getFreeBytes
 * @property {(path: string) => Promise<string>} getFileUri Resolves to a URI that `Image` can load.
 */

/**
 * The `node:crypto` members in use: SHA-256 and SHA-512 digests, AES-GCM and AES-CTR ciphers, all on
 * Uint8Array with no encoding argument, and `subtle` to verify RSA signatures.
 * @typedef {'randomBytes' | 'createHash' | 'createHmac' | 'createCipheriv' | 'createDecipheriv' | 'subtle'} CryptoMember
 * @typedef {Pick<import('node:crypto'), CryptoMember>} Crypto
 */

/**
 * @typedef {object} Tcp
 * @property {(options: TcpConnectOptions) => Promise<Connection>} openConnection Rejects with UNREACHABLE.
 * @property {(options: TcpServerOptions) => Promise<{ port: number, close: () => void }>} startServer
 *   Listens on an ephemeral port by default. `close` leaves accepted connections open.
 *
 * @typedef {{ host: string, port: number, timeoutMs: number, signal?: AbortSignal }} TcpConnectOptions
 * @typedef {{ port?: number, onConnection: (connection: Connection) => void }} TcpServerOptions
 */

/**
 * `type` is the bare service name: "handout" stands for `_handout._tcp`.
 * @typedef {object} Mdns
 * @property {(options: MdnsPublishOptions) => Promise<() => void>} publishService Resolves to the function that unpublishes.
 * @property {(options: MdnsBrowseOptions) => () => void} browseServices Returns the function that stops browsing.
 *
 * @typedef {object} MdnsBrowseOptions
 * @property {string} type
 * @property {(service: MdnsService) => void} onResolved
 * @property {(name: string) => void} onRemoved
 * @property {(error: Error) => void} onError
 *
 * @typedef {{ type: string, name: string, port: number, txt: Record<string, string> }} MdnsPublishOptions
 * @typedef {{ name: string, addresses: string[], port: number, txt: Record<string, string> }} MdnsService
 */

/**
 * Resolves for every HTTP status, with lowercase header names, and has no timeout of its own.
 * Rejects with UNREACHABLE, UNTRUSTED_CERTIFICATE, CONNECTION_LOST or DISK_FULL.
 * `sendRequest` may follow a redirect, so it reports the final `url`. The file calls follow none.
 * @typedef {object} Http
 * @property {(request: HttpRequest) => Promise<{ status: number, url: string, headers: object, body: Uint8Array }>} sendRequest
 * @property {(request: HttpFileRequest) => Promise<{ status: number, headers: object }>} downloadFile GET into `path`.
 * @property {(request: HttpFileRequest) => Promise<{ status: number, headers: object }>} uploadFile PUT from `path`.
 *
 * @typedef {{ url: string, method: string, headers: object, body?: string, signal: AbortSignal }} HttpRequest
 * @typedef {{ url: string, headers: object, path: string, signal: AbortSignal, onProgress: ProgressListener }} HttpFileRequest
 * @typedef {(transferredBytes: number) => void} ProgressListener
 */

/**
 * @typedef {{ uri: string, name: string }} ExternalFile A file of the picker or of another app. `name` is untrusted.
 *
 * @typedef {object} ExternalFiles
 * @property {Subscribe<ExternalFile[]>} subscribe Files that other apps hand over, including those that launched the app.
 * @property {(uri: string, destinationPath: string) => Promise<void>} copyFile
 * @property {(uri: string) => Promise<void>} releaseFile Removes the copy that the system made for the app, if any.
 */

/**
 * Each call also resolves when the user cancels. `path` lies in `exportDirectory` and ends in the name to show.
 * @typedef {object} Share
 * @property {(options: { files: ExportedFile[] }) => Promise<void>} shareFiles
 * @property {(options: { file: ExportedFile, excludeMail: boolean }) => Promise<void>} openFile Rejects with NO_TARGET_APP.
 * @property {(options: { file: ExportedFile, subject: string }) => Promise<void>} emailFile Rejects with NO_MAIL_APP.
 *
 * @typedef {{ path: string, mimeType: string }} ExportedFile
 */

/**
 * @typedef {object} Permissions
 * @property {(permission: string) => Promise<string>} getStatus Resolves to a PermissionStatus without a prompt.
 * @property {(permission: string) => Promise<string>} requestPermission
 * @property {(page: string) => Promise<void>} openSettings
 *   Opens a SystemSettingsPage, or the nearest one that the platform allows.
 */

/**
 * @typedef {object} NetworkState
 * @property {boolean} isOnline Any network link, with or without internet.
 * @property {boolean} isWifiConnected A link on which nearby devices can be reached.
 * @property {boolean | null} isWifiEnabled Null where the platform does not tell.
 * @property {string | null} ipAddress
 */
