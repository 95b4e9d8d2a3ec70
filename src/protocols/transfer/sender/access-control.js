import { MAX_WRONG_PROOFS_PER_PEER, MAX_WRONG_PROOFS_PER_SESSION } from '#protocols/transfer/limits.js'
import { TransferReason } from '#protocols/transfer/reasons.js'
import { AppError } from '#shared/errors.js'

/** Tracks which `peerId`s a session still lets attempt a proof. */
export function createAccessControl ({ onLock }) {
  const wrongProofCounts = new Map()
  const removedPeerIds = new Set()
  let totalWrongProofCount = 0

  function isLocked () {
    return totalWrongProofCount >= MAX_WRONG_PROOFS_PER_SESSION
  }

  function getRemainingAttempts (peerId) {
    return MAX_WRONG_PROOFS_PER_PEER - (wrongProofCounts.get(peerId) ?? 0)
  }

  function assertNotRefused (peerId) {
    if (removedPeerIds.has(peerId)) throw new AppError(TransferReason.REMOVED, `peerId ${peerId} was removed`)
    if (getRemainingAttempts(peerId) === 0) {
      throw new AppError(TransferReason.WRONG_PASSWORD, `peerId ${peerId} has no attempts left`)
    }
  }

  function assertNotLocked () {
    if (isLocked()) throw new AppError(TransferReason.SESSION_LOCKED, `totalWrongProofCount reached ${totalWrongProofCount}`)
  }

  function recordWrongProof (peerId) {
    wrongProofCounts.set(peerId, (wrongProofCounts.get(peerId) ?? 0) + 1)
    totalWrongProofCount += 1
    if (isLocked()) onLock()
  }

  function recordRemoval (peerId) {
    removedPeerIds.add(peerId)
  }

  return { isLocked, getRemainingAttempts, assertNotRefused, assertNotLocked, recordWrongProof, recordRemoval }
}
