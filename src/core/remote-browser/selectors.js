/** Returns `{ serverId, status, failure }`. */
export const selectServerSession = (state) => state.remoteBrowser.session

/** Returns the Listing that is `depth` levels below the start directory, if any. */
export const selectListing = (state, depth) => state.remoteBrowser.listingsByDepth[depth]

export const selectRemoteSort = (state) => state.remoteBrowser.sort

/** Returns the running transfer's `direction`, `serverName` and TransferProgress, or null. */
export const selectServerTransfer = (state) => state.remoteBrowser.transfer

export const selectIsServerTransferRunning = (state) => selectServerTransfer(state) !== null
