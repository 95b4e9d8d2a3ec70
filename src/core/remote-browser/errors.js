import { ErrorCode, getErrorCode } from '#shared/errors.js'

export const BrowserErrorCode = Object.freeze({
  DOWNLOAD_TOO_DEEP: 'download-too-deep',
  DOWNLOAD_TOO_LARGE: 'download-too-large',
  LOCAL_NETWORK_DENIED: 'local-network-denied',
  TRANSFER_RUNNING: 'transfer-running'
})

/** Returns the serializable part of `error`. An error without a code is a defect, so it is also logged. */
export function convertToFailure (error) {
  const code = getErrorCode(error)
  if (code === ErrorCode.UNKNOWN) console.error(error)
  return { code, details: error.details }
}
