// Anyone on the network can read a peerId. So only a resume token moves an existing entry to a new connection.
import { isTransient, TransferReason } from '#protocols/transfer/reasons.js'
import { PeerState } from '#protocols/transfer/states.js'
import { createId } from '#shared/create-id.js'
import { createPeer } from './peer.js'

const MAX_LISTED_PEERS = 100

function isPeerActive (peer) {
  return peer.hasState(PeerState.JOINED, PeerState.SENDING) && !peer.snapshot.needsAdmission
}

export function createPeerList ({ crypto, recommendedPeerCount, onChange, onProgress }) {
  let peers = []

  function findById (peerId) {
    return peers.find((peer) => peer.snapshot.peerId === peerId)
  }

  function findByChannel (channel) {
    return peers.find((peer) => peer.channel === channel)
  }

  function findByResumeToken (resumeToken) {
    return resumeToken ? peers.find((peer) => peer.resumeToken === resumeToken) : undefined
  }

  function deletePeer (deletedPeer) {
    peers = peers.filter((peer) => peer !== deletedPeer)
    deletedPeer.stopRetrying()
    onChange()
  }

  function addPeer (channel, { peerId, peerName }) {
    const evictedPeer = peers.length >= MAX_LISTED_PEERS && peers.find((peer) => !peer.channel && !peer.snapshot.hasAccepted)
    if (evictedPeer) deletePeer(evictedPeer)
    const peer = createPeer({ peerId: findById(peerId) ? createId(crypto) : peerId, peerName, channel, onChange, onProgress })
    peers = [...peers, peer]
    onChange()
    return peer
  }

  function handleHello (channel, hello) {
    const listedPeer = findById(hello.peerId)
    if (listedPeer?.resumeToken || listedPeer?.channel) return
    if (listedPeer) deletePeer(listedPeer)
    addPeer(channel, hello)
  }

  function handleDisconnect (channel, outcome) {
    const peer = findByChannel(channel)
    if (!peer) return
    const isAuthenticating = peer.hasState(PeerState.AUTHENTICATING)
    const isReviewing = peer.hasState(PeerState.JOINED) && !peer.snapshot.hasAccepted
    const hasLeft = isTransient(outcome.error) || (isAuthenticating && outcome.error === TransferReason.CANCELLED)
    if (hasLeft && (isAuthenticating || isReviewing)) deletePeer(peer)
    else peer.markDisconnected(outcome)
  }

  /** A receiver can notice a lost link, and reconnect, before the sender does. */
  function closeStaleChannel (resumeToken) {
    const staleChannel = findByResumeToken(resumeToken)?.channel
    if (!staleChannel) return
    staleChannel.close()
    handleDisconnect(staleChannel, { state: PeerState.FAILED, error: TransferReason.CONNECTION_LOST })
  }

  /** Returns the peer that `channel` now belongs to. */
  function handleAuthentication (channel, { hello, authMessage }) {
    closeStaleChannel(authMessage.resumeToken)
    const newPeer = findByChannel(channel)
    const returningPeer = findByResumeToken(authMessage.resumeToken)
    if (returningPeer) {
      if (newPeer) deletePeer(newPeer)
      returningPeer.channel = channel
      returningPeer.markRejoined(authMessage)
      return returningPeer
    }

    const activePeers = peers.filter(isPeerActive)
    const peer = newPeer ?? addPeer(channel, hello)
    peer.resumeToken = createId(crypto)
    peer.markJoined({ needsAdmission: activePeers.length >= recommendedPeerCount })
    return peer
  }

  return {
    getPeers: () => peers,
    hasAuthenticated: (peerId) => Boolean(findById(peerId)?.resumeToken),
    hasResumeToken: (resumeToken) => Boolean(findByResumeToken(resumeToken)),
    findById,
    deletePeer,
    handleHello,
    handleAuthentication,
    handleDisconnect
  }
}
