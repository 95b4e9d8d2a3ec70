import { sumBy } from 'es-toolkit'

import { PeerState } from '#protocols/transfer/index.js'

export const SendState = Object.freeze({
  PREPARING: 'preparing',
  ADVERTISING: 'advertising',
  TRANSFERRING: 'transferring',
  COMPLETED: 'completed',
  FAILED: 'failed'
})

/** A PeerState, with JOINED and FAILED divided by what the peer waits for. */
export const PeerStatus = Object.freeze({
  AUTHENTICATING: PeerState.AUTHENTICATING,
  AWAITING_ADMISSION: 'awaitingAdmission',
  REVIEWING: 'reviewing',
  READY: 'ready',
  SENDING: PeerState.SENDING,
  RETRYING: 'retrying',
  DONE: PeerState.DONE,
  REFUSED: PeerState.REFUSED,
  FAILED: PeerState.FAILED
})

export function getPeerStatus ({ state, needsAdmission, hasAccepted, isRetrying }) {
  if (isRetrying) return PeerStatus.RETRYING
  if (state !== PeerState.JOINED) return state
  if (needsAdmission) return PeerStatus.AWAITING_ADMISSION
  return hasAccepted ? PeerStatus.READY : PeerStatus.REVIEWING
}

export const selectSendDraft = (state) => state.sendSession.draft
export const selectSendSession = (state) => state.sendSession.session
const selectPeers = (state) => state.sendSession.peers
export const selectPeer = (state, peerId) => selectPeers(state).find((peer) => peer.peerId === peerId)

function selectPeersWithStatus (state, statuses) {
  return selectPeers(state).filter((peer) => statuses.includes(getPeerStatus(peer)))
}

/** Returns a new array on each call. */
export function selectPeerIds (state, statuses = Object.values(PeerStatus)) {
  return selectPeersWithStatus(state, statuses).map((peer) => peer.peerId)
}

export const selectPeerCount = (state, statuses) => selectPeersWithStatus(state, statuses).length

/** The peers that ending the session would leave without the files. */
export function selectUnfinishedPeerCount (state) {
  return selectPeers(state).length - selectPeerCount(state, [PeerStatus.DONE, PeerStatus.REFUSED])
}

/** Returns a SendState, or null without a session. No state is final: a late joiner or Retry starts a transfer again. */
export function selectSendState (state) {
  const session = selectSendSession(state)
  if (!session) return null
  if (!session.isPrepared) return SendState.PREPARING
  if (selectPeerCount(state, [PeerStatus.SENDING, PeerStatus.RETRYING]) > 0) return SendState.TRANSFERRING
  if (selectPeerCount(state, [PeerStatus.FAILED]) > 0) return SendState.FAILED
  return selectPeerCount(state, [PeerStatus.DONE]) > 0 ? SendState.COMPLETED : SendState.ADVERTISING
}

/** The sum over all served peers. A failed peer counts only when nothing runs, so that it does not distort the time left. */
export function selectSendProgress (state) {
  const sendState = selectSendState(state)
  const statuses = [PeerStatus.SENDING, PeerStatus.RETRYING, PeerStatus.DONE]
  const peers = selectPeersWithStatus(state, sendState === SendState.FAILED ? [...statuses, PeerStatus.FAILED] : statuses)
  return {
    transferredBytes: sumBy(peers, (peer) => peer.bytesSent),
    totalBytes: peers.length * (selectSendSession(state)?.totalBytes ?? 0),
    isComplete: sendState === SendState.COMPLETED
  }
}
