export { BrowserErrorCode } from './errors.js'
export { remoteBrowserSagas } from './sagas.js'
export {
  selectIsServerTransferRunning,
  selectListing,
  selectRemoteSort,
  selectServerSession,
  selectServerTransfer
} from './selectors.js'
export {
  browserOpened,
  connectRequested,
  disconnectRequested,
  downloadRequested,
  hostKeyAccepted,
  listingRequested,
  remoteBrowserReducer,
  remoteSortChanged,
  SessionStatus,
  transferCancelled,
  uploadRequested
} from './slice.js'
