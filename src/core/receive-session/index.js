export { createJoinLink, parseAddress } from './join-address.js'
export { receiveSessionSagas } from './sagas.js'
export {
  selectAddressPrompt,
  selectDiscoveryErrorCode,
  selectNearbySessions,
  selectReceivedItems,
  selectReceiveProgress,
  selectReceiveSession,
  selectStoredFileCount
} from './selectors.js'
export {
  addressPromptClosed,
  addressPromptOpened,
  discoveryRequested,
  joinRequested,
  offerAccepted,
  offerDeclined,
  passwordSubmitted,
  receiveSessionClosed,
  receiveSessionReducer
} from './slice.js'
export { ReceiverState, TransferReason } from '#protocols/transfer/index.js'
export { formatAddress } from '#shared/address.js'
