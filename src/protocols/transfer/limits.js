export const PROTOCOL_VERSION = 1

export const MAX_HANDSHAKE_FRAME_BYTES = 4 * 1024
export const MAX_FRAME_BYTES = 4 * 1024 * 1024
export const MAX_FILE_COUNT = 10_000
export const MAX_DIRECTORY_DEPTH = 32
export const MAX_FILE_BYTES = 2_000_000_000
export const MAX_CONNECTION_COUNT = 32
export const MAX_WRONG_PROOFS_PER_PEER = 3
export const MAX_WRONG_PROOFS_PER_SESSION = 30
/** A device that poses as the sender can test one password against each proof that it leaves unanswered. */
export const MAX_UNANSWERED_PROOFS = 5

export const AUTHENTICATION_TIMEOUT_MS = 60_000
export const HEARTBEAT_INTERVAL_MS = 3_000
export const INACTIVITY_TIMEOUT_MS = 15_000
/** How long the end that sent a final message waits for the other end to close. */
export const LINGER_TIMEOUT_MS = 10_000
/** How long Retry waits for a receiver that is not connected. */
export const RETRY_TIMEOUT_MS = 30_000
/** How long a receiver tries to reconnect before Accept. */
export const REJOIN_TIMEOUT_MS = 20_000
/** How long a receiver tries to reconnect between Accept and its last file. */
export const RESUME_TIMEOUT_MS = 300_000
