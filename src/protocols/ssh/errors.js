import { RemoteErrorCode } from '#protocols/remote-fs.js'
import { AppError } from '#shared/errors.js'

export function createProtocolError (message, options) {
  return new AppError(RemoteErrorCode.PROTOCOL_VIOLATION, message, options)
}
