import { createAction, createSlice, isAnyOf } from '@reduxjs/toolkit'

import { DEFAULT_SORT } from '#core/library/index.js'
import { hostKeyRemovalRequested, serverRemovalRequested, serverSaved } from '#core/servers/index.js'

export const SessionStatus = Object.freeze({
  CLOSED: 'closed',
  CONNECTING: 'connecting',
  FAILED: 'failed',
  /** Signed in and with the policy applied, but the browser is not on screen yet. */
  CONNECTED: 'connected',
  BROWSING: 'browsing'
})

/**
 * @typedef {{ code: string, details?: object }} Failure
 * @typedef {{ remotePath: string[], entries: object[] | null, failure: Failure | null, isRefreshing: boolean }} Listing
 *
 * @typedef {object} TransferProgress
 * @property {number | null} fileCount Null while the files are being counted.
 * @property {number} completedCount
 * @property {number} totalBytes
 * @property {number} transferredBytes
 */

/** The payload is `{ serverId, hostKey }`. Saves the key and connects again. */
export const hostKeyAccepted = createAction('remoteBrowser/hostKeyAccepted')
/** Ends the session. A running transfer keeps its connection until it has ended. */
export const disconnectRequested = createAction('remoteBrowser/disconnectRequested')
/** The payload is `{ remotePath, entries, parentId }`: RemoteEntries of one directory, and the Library directory for them. */
export const downloadRequested = createAction('remoteBrowser/downloadRequested')
/** The payload is `{ remotePath, itemIds }`. */
export const uploadRequested = createAction('remoteBrowser/uploadRequested')
export const transferCancelled = createAction('remoteBrowser/transferCancelled')
/** The payload is the `{ serverId, remotePath }` that an upload added to. */
export const directoryChanged = createAction('remoteBrowser/directoryChanged')

/** A session must not outlive the settings that it was opened with. */
export const isDisconnectAction = isAnyOf(disconnectRequested, serverSaved, serverRemovalRequested, hostKeyRemovalRequested)

const CLOSED_SESSION = { serverId: null, status: SessionStatus.CLOSED, failure: null }

function findListing (state, remotePath) {
  const listing = state.listingsByDepth[remotePath.length]
  return listing?.remotePath.join('/') === remotePath.join('/') ? listing : undefined
}

const slice = createSlice({
  name: 'remoteBrowser',
  initialState: { session: CLOSED_SESSION, listingsByDepth: {}, sort: DEFAULT_SORT, transfer: null },
  reducers: {
    connectRequested (state, { payload: serverId }) {
      state.session = { serverId, status: SessionStatus.CONNECTING, failure: null }
      state.listingsByDepth = {}
    },
    connectSucceeded ({ session }) {
      session.status = SessionStatus.CONNECTED
    },
    connectFailed ({ session }, { payload: failure }) {
      Object.assign(session, { status: SessionStatus.FAILED, failure })
    },
    browserOpened ({ session }) {
      if (session.status === SessionStatus.CONNECTED) session.status = SessionStatus.BROWSING
    },
    /** Entries that are known already stay on screen until the new ones arrive. */
    listingRequested (state, { payload: { remotePath, isRefreshing = false } }) {
      const entries = findListing(state, remotePath)?.entries ?? null
      state.listingsByDepth[remotePath.length] = { remotePath, entries, failure: null, isRefreshing }
    },
    listingEnded (state, { payload: { remotePath, entries = null, failure = null } }) {
      if (!findListing(state, remotePath)) return
      state.listingsByDepth[remotePath.length] = { remotePath, entries, failure, isRefreshing: false }
    },
    remoteSortChanged (state, { payload: sort }) {
      state.sort = sort
    },
    transferProgressed (state, { payload: transfer }) {
      state.transfer = Object.assign(state.transfer ?? {}, transfer)
    },
    transferEnded (state) {
      state.transfer = null
    }
  },
  extraReducers: (builder) => builder.addMatcher(isDisconnectAction, (state) => {
    state.session = CLOSED_SESSION
    state.listingsByDepth = {}
  })
})

export const remoteBrowserReducer = slice.reducer
export const {
  browserOpened,
  connectFailed,
  connectRequested,
  connectSucceeded,
  listingEnded,
  listingRequested,
  remoteSortChanged,
  transferEnded,
  transferProgressed
} = slice.actions
