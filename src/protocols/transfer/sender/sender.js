import { throttle } from 'es-toolkit'

import { createChannel } from '#protocols/transfer/channel.js'
import { sanitizeDeviceName } from '#protocols/transfer/fields.js'
import { createSalt, hashPassword } from '#protocols/transfer/key-exchange.js'
import { MAX_CONNECTION_COUNT } from '#protocols/transfer/limits.js'
import { createManifest } from '#protocols/transfer/manifest.js'
import { TransferReason } from '#protocols/transfer/reasons.js'
import { PeerState } from '#protocols/transfer/states.js'
import { AppError } from '#shared/errors.js'
import { PROGRESS_INTERVAL_MS } from '#shared/limits.js'
import { createAccessControl } from './access-control.js'
import { createKeySharePool } from './key-share-pool.js'
import { createOutgoingFiles } from './outgoing-files.js'
import { createPeerList } from './peer-list.js'
import { serveChannel } from './serve-channel.js'

// A refused connection stays open until it has read its reason. Beyond this count it gets none.
const MAX_OPEN_CHANNEL_COUNT = 2 * MAX_CONNECTION_COUNT

function createPeerCommands ({ peerList, accessControl }) {
  let hasTransferStarted = false
  return {
    startTransfer (peerId) {
      hasTransferStarted = true
      peerList.getPeers()
        .filter((peer) => peer.hasState(PeerState.JOINED) && (!peerId || peer.snapshot.peerId === peerId))
        .forEach((peer) => peer.requestStart())
    },

    retryPeer (peerId) {
      const peer = peerList.findById(peerId)
      if (!peer?.hasState(PeerState.FAILED)) return
      peer.requestRetry()
      if (hasTransferStarted) peer.requestStart()
    },

    admitPeer (peerId) {
      const peer = peerList.findById(peerId)
      if (!peer?.snapshot.needsAdmission) return
      peer.markAdmitted()
      if (hasTransferStarted) peer.requestStart()
    },

    removePeer (peerId) {
      const peer = peerList.findById(peerId)
      if (!peer) return
      accessControl.recordRemoval(peerId)
      peerList.deletePeer(peer)
      peer.channel?.abort(new AppError(TransferReason.REMOVED, `peerId ${peerId} was removed`))
    }
  }
}

function createConnectionCommands (session) {
  const channels = new Set()
  let interruptError = null
  let closeError = null

  function getRejection () {
    if (channels.size < MAX_CONNECTION_COUNT) return closeError ?? interruptError
    return new AppError(TransferReason.SESSION_FULL, `connection count reached ${MAX_CONNECTION_COUNT}`)
  }

  async function abortChannels (error) {
    session.peerList.getPeers().forEach((peer) => peer.stopRetrying())
    channels.forEach((channel) => channel.abort(error))
    await Promise.all([...channels].map((channel) => channel.closed))
  }

  return {
    acceptConnection (connection) {
      if (channels.size >= MAX_OPEN_CHANNEL_COUNT) return connection.close()
      const channel = createChannel(connection)
      const rejection = getRejection()
      if (rejection) channel.abort(rejection)
      channels.add(channel)
      serveChannel({ channel, session }).finally(() => channels.delete(channel))
    },

    interrupt () {
      interruptError = new AppError(TransferReason.APP_IN_BACKGROUND, 'sender is in the background')
      return abortChannels(interruptError)
    },

    resume () {
      interruptError = null
    },

    async close () {
      closeError = new AppError(TransferReason.CANCELLED, 'session is closed')
      session.keySharePool.stopFilling()
      await abortChannels(closeError)
      session.stopReporting()
    }
  }
}

/** Creates the state that `onChange` reports. */
function createPeerTracking ({ crypto, recommendedPeerCount, onChange }) {
  const reportProgress = throttle(reportChange, PROGRESS_INTERVAL_MS)
  const accessControl = createAccessControl({ onLock: reportChange })
  const peerList = createPeerList({ crypto, recommendedPeerCount, onChange: reportChange, onProgress: reportProgress })

  function reportChange () {
    onChange({ peers: peerList.getPeers().map((peer) => peer.snapshot), isLocked: accessControl.isLocked() })
  }

  return { accessControl, peerList, stopReporting: reportProgress.cancel }
}

/**
 * @param {import('#protocols/transfer/index.js').TransferContent & import('#protocols/transfer/index.js').SenderOptions} options
 * @returns {Promise<import('#protocols/transfer/index.js').Sender>}
 */
export async function createSender (options) {
  const { crypto, fileSystem } = options.services
  const { transportKind, sessionId, files, password, recommendedPeerCount, onChange, signal } = options
  const senderName = sanitizeDeviceName(options.senderName)
  const salt = password ? createSalt(crypto) : null
  const outgoingFiles = createOutgoingFiles({ fileSystem, files, transportKind })
  const hashFile = (path) => outgoingFiles.hashFile({ path, signal })
  const manifest = await createManifest({ ...options, senderName, salt, hashFile })
  signal?.throwIfAborted()

  const passwordHash = hashPassword({ password, salt })
  const keySharePool = createKeySharePool({ crypto, passwordHash })
  keySharePool.fillPool(recommendedPeerCount)
  const peerTracking = createPeerTracking({ crypto, recommendedPeerCount, onChange })
  const session = { crypto, manifest, passwordHash, keySharePool, outgoingFiles, ...peerTracking }
  const { totalBytes } = outgoingFiles
  return {
    summary: { sessionId, senderName, fileCount: files.length, totalBytes, passwordRequired: manifest.passwordRequired },
    ...createConnectionCommands(session),
    ...createPeerCommands(session)
  }
}
