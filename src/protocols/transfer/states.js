/** The states of a peer on the sender's side. */
export const PeerState = Object.freeze({
  AUTHENTICATING: 'authenticating',
  JOINED: 'joined',
  SENDING: 'sending',
  DONE: 'done',
  REFUSED: 'refused',
  FAILED: 'failed'
})

export const ReceiverState = Object.freeze({
  /** Connecting, or verifying a password. */
  CONNECTING: 'connecting',
  /** `requestPassword` is pending. */
  AWAITING_PASSWORD: 'awaiting-password',
  /** `reviewManifest` is pending. */
  REVIEWING: 'reviewing',
  AWAITING_START: 'awaiting-start',
  RECEIVING: 'receiving',
  /** Failed after Accept with a reason that Retry can overcome. The receiver reconnects and waits for it. */
  INTERRUPTED: 'interrupted',
  DONE: 'done',
  REFUSED: 'refused',
  FAILED: 'failed'
})

export const FINAL_RECEIVER_STATES = Object.freeze([ReceiverState.DONE, ReceiverState.REFUSED, ReceiverState.FAILED])
