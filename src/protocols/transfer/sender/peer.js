import { sanitizeDeviceName } from '#protocols/transfer/fields.js'
import { RETRY_TIMEOUT_MS } from '#protocols/transfer/limits.js'
import { isTransient, TransferReason } from '#protocols/transfer/reasons.js'
import { PeerState } from '#protocols/transfer/states.js'

/** The state machine of one entry in the sender's list. It outlives the peer's connections. */
export function createPeer ({ peerId, peerName, channel, onChange, onProgress }) {
  let isStartRequested = false
  let hasStarted = false
  let resolveStart = null
  let retryTimer = null

  const peer = {
    channel,
    /** Null until the peer has authenticated. */
    resumeToken: null,
    snapshot: {
      peerId,
      peerName: sanitizeDeviceName(peerName),
      state: PeerState.AUTHENTICATING,
      bytesSent: 0,
      error: null,
      hasAccepted: false,
      needsAdmission: false,
      isRetrying: false
    },
    hasState: (...states) => states.includes(peer.snapshot.state),
    markJoined,
    markRejoined,
    waitForStart,
    requestStart,
    markAdmitted,
    requestRetry,
    stopRetrying,
    addBytesSent,
    markDisconnected
  }

  function updateSnapshot (changes) {
    peer.snapshot = { ...peer.snapshot, ...changes }
    onChange()
  }

  function startIfReady () {
    if (!resolveStart || !isStartRequested || peer.snapshot.needsAdmission) return
    hasStarted = true
    resolveStart()
    resolveStart = null
    updateSnapshot({ state: PeerState.SENDING, error: null })
  }

  function markJoined ({ needsAdmission } = peer.snapshot) {
    clearTimeout(retryTimer)
    updateSnapshot({ state: PeerState.JOINED, error: null, needsAdmission, isRetrying: false })
  }

  /** An interrupted transfer stays FAILED until Retry, and a finished one stays DONE. */
  function markRejoined ({ hasManifest }) {
    const { error, isRetrying } = peer.snapshot
    const awaitsRetry = peer.hasState(PeerState.FAILED) && hasStarted && !isRetrying && error !== TransferReason.CANCELLED
    if (!hasManifest) updateSnapshot({ hasAccepted: false })
    if (!awaitsRetry && !peer.hasState(PeerState.DONE)) markJoined()
  }

  /** Records the peer's `accept`, and resolves when its files may be sent. */
  function waitForStart ({ bytesSent, hasAllFiles }) {
    // Only the peer's `complete` was lost, so there is nothing for the user to retry.
    if (hasStarted && hasAllFiles) isStartRequested = true
    else if (peer.hasState(PeerState.DONE)) markJoined()
    const started = new Promise((resolve) => { resolveStart = resolve })
    updateSnapshot({ hasAccepted: true, bytesSent })
    startIfReady()
    return started
  }

  function requestStart () {
    isStartRequested = true
    startIfReady()
  }

  function markAdmitted () {
    updateSnapshot({ needsAdmission: false })
  }

  function requestRetry () {
    if (peer.channel) return markJoined()
    clearTimeout(retryTimer)
    retryTimer = setTimeout(stopRetrying, RETRY_TIMEOUT_MS)
    updateSnapshot({ isRetrying: true })
  }

  function stopRetrying () {
    if (!peer.snapshot.isRetrying) return
    clearTimeout(retryTimer)
    isStartRequested = false
    updateSnapshot({ isRetrying: false })
  }

  function addBytesSent (byteCount) {
    peer.snapshot = { ...peer.snapshot, bytesSent: peer.snapshot.bytesSent + byteCount }
    onProgress()
  }

  /** `outcome` has the final `state` and `error`. Losing an idle connection does not replace an earlier outcome. */
  function markDisconnected (outcome) {
    peer.channel = null
    resolveStart = null
    isStartRequested = false
    const keepsOutcome = peer.hasState(PeerState.DONE) || (peer.hasState(PeerState.FAILED) && isTransient(outcome.error))
    if (!keepsOutcome) updateSnapshot(outcome)
  }

  return peer
}
