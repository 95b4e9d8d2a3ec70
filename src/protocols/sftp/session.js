// Initializes SFTP (§4) and matches responses to requests. Requests are pipelined, and an error of the channel rejects them all.
import { noop } from 'es-toolkit'

import { createProtocolError } from '#protocols/ssh/errors.js'
import { encodeString, encodeUint32 } from '#protocols/ssh/wire.js'
import { AppError, ErrorCode } from '#shared/errors.js'
import { createSftpPacketReader, writePacket } from './framing.js'
import { PacketType } from './packets.js'
import { createPendingRequests } from './pending-requests.js'

export const INACTIVITY_TIMEOUT_MS = 30_000
const WATCHDOG_INTERVAL_MS = 1000
const SFTP_VERSION = 3

/** Resolves to a Map from the name of each of the server's extensions to its version. */
async function negotiateVersion (channel, readPacket) {
  // The write is not awaited first, because it may need a window adjustment that only the read processes.
  const initialization = writePacket(channel, PacketType.INIT, [encodeUint32(SFTP_VERSION)])
  const [{ type, reader }] = await Promise.all([readPacket(), initialization])
  const version = reader.readUint32()
  if (type !== PacketType.VERSION || version !== SFTP_VERSION) {
    throw createProtocolError(`expected SFTP version ${SFTP_VERSION}, received packet type ${type} with version ${version}`)
  }
  const extensions = new Map()
  while (!reader.isAtEnd()) extensions.set(reader.readText(), reader.readText())
  return extensions
}

/** It counts timer ticks and not clock time, so the time for which the app was suspended is no inactivity. */
function startWatchdog (state) {
  return setInterval(() => {
    state.idleMs = state.pendingRequests.hasRequests() ? state.idleMs + WATCHDOG_INTERVAL_MS : 0
    if (state.idleMs < INACTIVITY_TIMEOUT_MS) return
    closeSession(state, new AppError(ErrorCode.CONNECTION_LOST, `no data within INACTIVITY_TIMEOUT_MS ${INACTIVITY_TIMEOUT_MS}`))
  }, WATCHDOG_INTERVAL_MS)
}

function closeSession (state, error) {
  state.closeError ??= error
  clearInterval(state.watchdog)
  state.pendingRequests.rejectAll(state.closeError)
  state.closeConnection()
}

function sendRequest (state, { type, fields, signal }) {
  return new Promise((resolve, reject) => {
    signal?.throwIfAborted()
    if (state.closeError) throw state.closeError
    const requestId = state.pendingRequests.addRequest({ resolve, reject, signal })
    writePacket(state.channel, type, [encodeUint32(requestId), ...fields]).catch((error) => closeSession(state, error))
  })
}

async function dispatchResponses (state, readPacket) {
  while (true) {
    const response = await readPacket()
    const request = state.pendingRequests.takeRequest(response.reader.readUint32())
    request.resolve(response)
    // The caller of an aborted OPEN never learns the handle, and has no use for the outcome of closing it.
    if (request.signal?.aborted && response.type === PacketType.HANDLE) {
      sendRequest(state, { type: PacketType.CLOSE, fields: [encodeString(response.reader.readString())] }).catch(noop)
    }
  }
}

/**
 * The session ends with its connection, and calls `closeConnection` when it fails.
 * @param {{ channel: import('#protocols/ssh/channel.js').Channel, closeConnection: () => void }} options
 */
export async function openSftpSession ({ channel, closeConnection }) {
  const pendingRequests = createPendingRequests()
  const state = { channel, closeConnection, pendingRequests, idleMs: 0, watchdog: null, closeError: null }
  const readPacket = createSftpPacketReader({ channel, onActivity: () => { state.idleMs = 0 } })
  const extensions = await negotiateVersion(channel, readPacket)
  state.watchdog = startWatchdog(state)
  dispatchResponses(state, readPacket).catch((error) => closeSession(state, error))
  return { extensions, sendRequest: (request) => sendRequest(state, request) }
}
