import { AppError, ErrorCode, getErrorCode } from '#shared/errors.js'

/** Why a transfer was refused or failed. These are error codes, and they travel to the other end. */
export const TransferReason = Object.freeze({
  APP_IN_BACKGROUND: 'app-in-background',
  CANCELLED: ErrorCode.CANCELLED,
  CONNECTION_LOST: ErrorCode.CONNECTION_LOST,
  DAMAGED_FILE: 'damaged-file',
  DECLINED: 'declined',
  DISK_FULL: ErrorCode.DISK_FULL,
  /** The sender could not read one of its files. */
  FILE_UNREADABLE: 'file-unreadable',
  FORBIDDEN_BY_POLICY: 'forbidden-by-policy',
  NEWER_VERSION: 'newer-version',
  /** A session that was expected to have a password asked for none. */
  PASSWORD_DOWNGRADE: 'password-downgrade',
  /** A malformed, oversized, replayed or altered frame. */
  PROTOCOL_VIOLATION: 'protocol-violation',
  REMOVED: 'removed',
  SESSION_FULL: 'session-full',
  /** Too many wrong passwords in this session. */
  SESSION_LOCKED: 'session-locked',
  /** The receiver could not write or store a file, for a cause other than DISK_FULL. */
  STORAGE_FAILED: ErrorCode.STORAGE_FAILED,
  UNKNOWN: ErrorCode.UNKNOWN,
  UNREACHABLE: ErrorCode.UNREACHABLE,
  WRONG_PASSWORD: 'wrong-password'
})

const REFUSAL_REASONS = [
  TransferReason.DECLINED,
  TransferReason.NEWER_VERSION,
  TransferReason.REMOVED,
  TransferReason.SESSION_FULL,
  TransferReason.SESSION_LOCKED,
  TransferReason.WRONG_PASSWORD
]

const TRANSIENT_REASONS = [TransferReason.APP_IN_BACKGROUND, TransferReason.CONNECTION_LOST]

const RESUMABLE_REASONS = [
  ...TRANSIENT_REASONS,
  TransferReason.DAMAGED_FILE,
  TransferReason.DISK_FULL,
  TransferReason.FILE_UNREADABLE,
  TransferReason.PROTOCOL_VIOLATION,
  TransferReason.SESSION_FULL,
  TransferReason.STORAGE_FAILED
]

export function getReason (error) {
  const code = getErrorCode(error)
  return Object.values(TransferReason).includes(code) ? code : TransferReason.UNKNOWN
}

export function isRefusal (reason) {
  return REFUSAL_REASONS.includes(reason)
}

/** The reason says nothing about the transfer itself, so a receiver reconnects at any stage. */
export function isTransient (reason) {
  return TRANSIENT_REASONS.includes(reason)
}

/** A receiver that has accepted reconnects, so that Retry can reach it. */
export function isResumable (reason) {
  return RESUMABLE_REASONS.includes(reason)
}

export function createProtocolError (message, cause) {
  return new AppError(TransferReason.PROTOCOL_VIOLATION, message, { cause })
}
