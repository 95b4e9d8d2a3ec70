import { createAction, createSlice } from '@reduxjs/toolkit'

import { ReceiverState } from '#protocols/transfer/index.js'

/**
 * `summary` is null for a join by address.
 * @typedef {{ transport: string, endpoint: object, summary: import('#protocols/transport.js').SessionSummary | null }} JoinTarget
 *
 * @typedef {object} Offer
 * @property {string} sessionId From `qualifyManifest`, as in the stored items.
 * @property {{ name: string, directoryPath: string[], sizeBytes: number | null }[]} entries
 *   The files in order, then the empty directories.
 * @property {number} fileCount
 * @property {number} totalBytes
 * @property {number | null} viewLimitSeconds As the sender set it, before the policy's cap.
 *
 * @typedef {object} ReceiveSession
 * @property {string} joinId Identifies one attempt to join.
 * @property {JoinTarget} target
 * @property {string} senderName The address, until a join by address has been sent the manifest.
 * @property {string} state A ReceiverState.
 * @property {string | null} reason A TransferReason.
 * @property {{ isRetry: boolean, remainingAttempts: number } | null} passwordRequest
 * @property {Offer | null} offer
 * @property {boolean} hasAccepted
 * @property {number | null} missingBytes How much more free space the offer needs.
 */
const INITIAL_SESSION_STATUS = {
  state: ReceiverState.CONNECTING,
  reason: null,
  passwordRequest: null,
  offer: null,
  hasAccepted: false,
  missingBytes: null
}

const INITIAL_PROGRESS = { receivedBytes: 0, storedFileCount: 0 }

/** The payload is a JoinTarget. */
export const joinRequested = createAction('receiveSession/joinRequested')
export const passwordSubmitted = createAction('receiveSession/passwordSubmitted')
export const offerDeclined = createAction('receiveSession/offerDeclined')

const slice = createSlice({
  name: 'receiveSession',
  initialState: {
    requestedTransport: null,
    nearbySessions: [],
    discoveryErrorCode: null,
    addressPrompt: null,
    session: null,
    // Separate from `session`, so that progress does not change the session object.
    progress: INITIAL_PROGRESS,
    // `{ joinId, transport }` until the receiver's connection has closed, which may be after `session` is gone.
    openReceiver: null
  },
  reducers: {
    /** The payload is the TransportKind that the Receive screen shows, or null when the user leaves the screen. */
    discoveryRequested (state, { payload: transport }) {
      state.requestedTransport = transport
    },
    nearbySessionsChanged (state, { payload: sessions }) {
      state.nearbySessions = sessions
    },
    discoveryErrorChanged (state, { payload: errorCode }) {
      state.discoveryErrorCode = errorCode
    },
    addressPromptOpened (state, { payload: address = '' }) {
      state.addressPrompt = { address }
    },
    addressPromptClosed (state) {
      state.addressPrompt = null
    },
    joinStarted (state, { payload: { joinId, target, senderName } }) {
      state.session = { ...INITIAL_SESSION_STATUS, joinId, target, senderName }
      state.progress = INITIAL_PROGRESS
      state.openReceiver = { joinId, transport: target.transport }
      state.addressPrompt = null
    },
    // A receiver that is still closing must not write to its successor.
    receiveSessionUpdated (state, { payload: changes }) {
      if (state.session?.joinId === changes.joinId) Object.assign(state.session, changes)
    },
    progressChanged (state, { payload: { joinId, ...progress } }) {
      if (state.session?.joinId === joinId) state.progress = progress
    },
    offerAccepted (state) {
      if (state.session?.offer) state.session.hasAccepted = true
    },
    /** Cancels an active session, or dismisses the result of a finished one. */
    receiveSessionClosed (state) {
      state.session = null
    },
    receiverClosed (state, { payload: joinId }) {
      if (state.openReceiver?.joinId === joinId) state.openReceiver = null
    }
  }
})

export const receiveSessionReducer = slice.reducer
export const {
  addressPromptClosed,
  addressPromptOpened,
  discoveryErrorChanged,
  discoveryRequested,
  joinStarted,
  nearbySessionsChanged,
  offerAccepted,
  progressChanged,
  receiverClosed,
  receiveSessionClosed,
  receiveSessionUpdated
} = slice.actions
