// A Transport finds nearby devices and yields Connections. The transfer protocol runs on top of any of them.

export const TransportKind = Object.freeze({ WIFI: 'wifi', BLUETOOTH: 'bluetooth' })

/**
 * What a receiver sees of a session before it joins. Nothing in it is authenticated.
 * @typedef {{ sessionId: string, senderName: string, fileCount: number, totalBytes: number, passwordRequired: boolean }} SessionSummary
 *
 * `endpoint` is serializable and particular to the transport. Wi-Fi uses `{ addresses, port }`.
 * @typedef {SessionSummary & { endpoint: object }} DiscoveredSession
 */

/**
 * `advertiseSession` and `discoverSessions` resolve once they run, and go on until `signal` aborts.
 * A failure after that goes to `onError`. Aborting either may end the Connections that it led to,
 * so a receiver keeps discovery running for as long as it is joined.
 * @typedef {object} Transport
 * @property {(options: { summary: SessionSummary, preferredPort?: number, onConnection: (connection: import('#shared/services.js').Connection) => void, onError: (error: Error) => void, signal: AbortSignal }) => Promise<{ port: number | null }>} advertiseSession
 * @property {(options: { onSessions: (sessions: DiscoveredSession[]) => void, onError: (error: Error) => void, signal: AbortSignal }) => Promise<void>} discoverSessions Reports the whole list on each change.
 * @property {(options: { endpoint: object, signal: AbortSignal }) => Promise<import('#shared/services.js').Connection>} joinSession Rejects with UNREACHABLE.
 */
