import { createSelector, lruMemoize } from '@reduxjs/toolkit'

import { ItemKind, selectItemsById } from '#core/library/index.js'
import { FINAL_RECEIVER_STATES, ReceiverState } from '#protocols/transfer/index.js'

export const selectRequestedTransport = (state) => state.receiveSession.requestedTransport
export const selectOpenReceiver = (state) => state.receiveSession.openReceiver
export const selectNearbySessions = (state) => state.receiveSession.nearbySessions
export const selectDiscoveryErrorCode = (state) => state.receiveSession.discoveryErrorCode
export const selectAddressPrompt = (state) => state.receiveSession.addressPrompt
export const selectReceiveSession = (state) => state.receiveSession.session
export const selectIsCurrentJoin = (state, joinId) => selectReceiveSession(state)?.joinId === joinId
export const selectStoredFileCount = (state) => state.receiveSession.progress.storedFileCount

export function selectIsReceiveActive (state) {
  const session = selectReceiveSession(state)
  return session !== null && !FINAL_RECEIVER_STATES.includes(session.state)
}

export function selectReceiveProgress (state) {
  const session = selectReceiveSession(state)
  return {
    transferredBytes: state.receiveSession.progress.receivedBytes,
    totalBytes: session?.offer?.totalBytes ?? 0,
    isComplete: session?.state === ReceiverState.DONE
  }
}

/** Returns a Map from fileIndex to the item that the session `sessionId` has stored. */
export const selectReceivedItems = createSelector(
  [selectItemsById, (state, sessionId) => sessionId],
  (itemsById, sessionId) => {
    const items = Object.values(itemsById).filter((item) => item.sessionId === sessionId && item.kind === ItemKind.FILE)
    return new Map(items.map((item) => [item.fileIndex, item]))
  },
  { memoize: lruMemoize }
)
