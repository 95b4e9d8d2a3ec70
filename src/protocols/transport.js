// A Transport finds nearby devices and yields Connections. The transfer protocol runs on top of any of them.

export const TransportKind = Object.freeze({ WIFI: 'wifi', BLUETOOTH: 'bluetooth' })

/**
 * What a receiver sees of a session before it joins. Nothing in it is authenticated.
 * @typedef {object} SessionSummary
 * @property {string} sessionId
 * @property {string} senderName
 * @property {number} fileCount
 * @property {number} totalBytes
 * @property {boolean} passwordRequired
 *
 * `endpoint` is serializable and particular to the transport. Wi-Fi uses `{ addresses, port }`.
 * @typedef {SessionSummary & { endpoint: object }} DiscoveredSession
 */

/**
 * `advertiseSession` and `discoverSessions` resolve once they run, and go on until `signal` aborts.
 * A failure after that goes to `onError`. Aborting either may end the Connections that it led to,
 * so a receiver keeps discovery running for as long as it is joined.
 * @typedef {object} Transport
 * @property {(options: AdvertiseOptions) => Promise<{ port: number | null }>} advertiseSession
 * @property {(options: DiscoverOptions) => Promise<void>} discoverSessions
 * @property {(options: { endpoint: object, signal: AbortSignal }) => Promise<Connection>} joinSession Rejects with UNREACHABLE.
 *
 * @typedef {object} AdvertiseOptions
 * @property {SessionSummary} summary
 * @property {number} [preferredPort]
 * @property {(connection: Connection) => void} onConnection
 * @property {(error: Error) => void} onError
 * @property {AbortSignal} signal
 *
 * @typedef {object} DiscoverOptions
 * @property {(sessions: DiscoveredSession[]) => void} onSessions Receives the whole list on each change.
 * @property {(error: Error) => void} onError
 * @property {AbortSignal} signal
 *
 * @typedef {import('#shared/services.js').Connection} Connection
 */
