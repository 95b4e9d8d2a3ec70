import { createAction, createSlice } from '@reduxjs/toolkit'
import { union, without, xor } from 'es-toolkit'

import { PeerState } from '#protocols/transfer/index.js'

/** Opens a session for the draft's items. The payload is `{ transport, password, viewLimitSeconds }`. */
export const sendSessionRequested = createAction('sendSession/sendSessionRequested')

// The payload of each of these is a peerId.
export const peerStartRequested = createAction('sendSession/peerStartRequested')
export const peerRetryRequested = createAction('sendSession/peerRetryRequested')
export const peerAdmissionRequested = createAction('sendSession/peerAdmissionRequested')
export const peerRemovalRequested = createAction('sendSession/peerRemovalRequested')

/**
 * @typedef {object} SendSession
 * @property {string} id
 * @property {string} transport
 * @property {string} senderName
 * @property {string[]} itemIds
 * @property {number} fileCount
 * @property {number} totalBytes
 * @property {boolean} passwordRequired
 * @property {number | null} viewLimitSeconds
 * @property {boolean} isPrepared The files have been hashed.
 * @property {boolean} hasStarted
 * @property {boolean} isLocked After too many wrong passwords, no one new is admitted.
 * @property {number | null} port
 * @property {string | null} advertisingErrorCode
 */
const INITIAL_SESSION_STATUS = { isPrepared: false, hasStarted: false, isLocked: false, port: null, advertisingErrorCode: null }

const slice = createSlice({
  name: 'sendSession',
  // `draft` is the content of Send setup, and its `revision` changes when the form is to be reset.
  // `peers` is separate from `session`, so that progress does not change the session object.
  initialState: { draft: { revision: 0, itemIds: [] }, session: null, peers: [] },
  reducers: {
    sendItemsChosen (state, { payload: itemIds }) {
      state.draft.itemIds = itemIds
    },
    sendItemsAdded (state, { payload: itemIds }) {
      state.draft.itemIds = union(state.draft.itemIds, itemIds)
    },
    sendItemRemoved (state, { payload: itemId }) {
      state.draft.itemIds = without(state.draft.itemIds, itemId)
    },
    sendSessionCreated (state, { payload: session }) {
      state.session = { ...INITIAL_SESSION_STATUS, ...session }
    },
    // A session that is still closing must not write to its successor.
    sendSessionUpdated (state, { payload: changes }) {
      if (state.session?.id === changes.id) Object.assign(state.session, changes)
    },
    peersChanged (state, { payload: { peers, isLocked } }) {
      if (!state.session) return
      state.peers = peers
      state.session.isLocked = isLocked
    },
    transferStarted (state) {
      if (state.session?.isPrepared) state.session.hasStarted = true
    },
    // A draft that no peer received is kept for another attempt.
    sendSessionEnded (state, { payload: { keepsDraft = false } = {} }) {
      const wasDelivered = state.peers.some((peer) => peer.state === PeerState.DONE)
      if (wasDelivered && !keepsDraft && xor(state.draft.itemIds, state.session.itemIds).length === 0) {
        state.draft = { revision: state.draft.revision + 1, itemIds: [] }
      }
      state.session = null
      state.peers = []
    }
  }
})

export const sendSessionReducer = slice.reducer
export const {
  peersChanged,
  sendItemRemoved,
  sendItemsAdded,
  sendItemsChosen,
  sendSessionCreated,
  sendSessionEnded,
  sendSessionUpdated,
  transferStarted
} = slice.actions
