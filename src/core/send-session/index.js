export { findExceededPlanLimit, isPlanEmpty } from './content.js'
export { estimateBluetoothSeconds, RECOMMENDED_LIMITS } from './recommendations.js'
export { sendSessionSagas } from './sagas.js'
export {
  getPeerStatus,
  PeerStatus,
  selectPeer,
  selectPeerCount,
  selectPeerIds,
  selectSendDraft,
  selectSendProgress,
  selectSendSession,
  selectSendState,
  selectUnfinishedPeerCount,
  SendState
} from './selectors.js'
export {
  peerAdmissionRequested,
  peerRemovalRequested,
  peerRetryRequested,
  peerStartRequested,
  sendItemRemoved,
  sendItemsAdded,
  sendItemsChosen,
  sendSessionEnded,
  sendSessionReducer,
  sendSessionRequested,
  transferStarted
} from './slice.js'
