// An error has a stable `code` for programs and a technical `message` for logs.
// Views translate the code and never show the message.

/** Codes that services and storage raise. Each protocol and domain declares its own beside its code. */
export const ErrorCode = Object.freeze({
  CANCELLED: 'cancelled',
  CONNECTION_LOST: 'connection-lost',
  DISK_FULL: 'disk-full',
  FILE_NOT_FOUND: 'file-not-found',
  FILE_SYSTEM_FAILED: 'file-system-failed',
  NO_MAIL_APP: 'no-mail-app',
  NO_TARGET_APP: 'no-target-app',
  PERMISSION_DENIED: 'permission-denied',
  STORAGE_FAILED: 'storage-failed',
  STORAGE_NEWER_VERSION: 'storage-newer-version',
  STORAGE_UNREADABLE: 'storage-unreadable',
  UNKNOWN: 'unknown',
  UNREACHABLE: 'unreachable',
  UNTRUSTED_CERTIFICATE: 'untrusted-certificate'
})

export class AppError extends Error {
  /**
   * @param {string} code
   * @param {string} message
   * @param {{ cause?: unknown, details?: object }} [options] `details` holds serializable values for the caller.
   */
  constructor (code, message, { cause, details } = {}) {
    super(message, { cause })
    this.name = 'AppError'
    this.code = code
    this.details = details
  }
}

export function getErrorCode (error) {
  return error instanceof AppError ? error.code : ErrorCode.UNKNOWN
}
