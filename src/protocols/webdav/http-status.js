import { uniq } from 'es-toolkit'

import { RemoteErrorCode } from '#protocols/remote-fs.js'
import { AppError } from '#shared/errors.js'

export const HttpStatus = Object.freeze({
  OK: 200,
  CREATED: 201,
  NO_CONTENT: 204,
  MULTI_STATUS: 207,
  FOUND: 302,
  BAD_REQUEST: 400,
  UNAUTHORIZED: 401,
  FORBIDDEN: 403,
  NOT_FOUND: 404,
  METHOD_NOT_ALLOWED: 405,
  CONFLICT: 409,
  GONE: 410,
  PRECONDITION_FAILED: 412,
  CONTENT_TOO_LARGE: 413,
  LOCKED: 423,
  INTERNAL_SERVER_ERROR: 500,
  NOT_IMPLEMENTED: 501,
  INSUFFICIENT_STORAGE: 507
})

const WRITE_SUCCESS_STATUSES = [HttpStatus.OK, HttpStatus.CREATED, HttpStatus.NO_CONTENT]

const ERROR_CODES = {
  [HttpStatus.FORBIDDEN]: RemoteErrorCode.ACCESS_DENIED,
  [HttpStatus.NOT_FOUND]: RemoteErrorCode.PATH_NOT_FOUND,
  [HttpStatus.METHOD_NOT_ALLOWED]: RemoteErrorCode.ACCESS_DENIED,
  [HttpStatus.CONFLICT]: RemoteErrorCode.PATH_NOT_FOUND,
  [HttpStatus.GONE]: RemoteErrorCode.PATH_NOT_FOUND,
  [HttpStatus.CONTENT_TOO_LARGE]: RemoteErrorCode.SERVER_FULL,
  [HttpStatus.LOCKED]: RemoteErrorCode.ACCESS_DENIED,
  [HttpStatus.INSUFFICIENT_STORAGE]: RemoteErrorCode.SERVER_FULL
}

const QUOTED_STRING_PATTERN = /"(?:[^"\\]|\\.)*"/g
const SCHEME_PATTERN = /^([\w-]+)(?:$|\s+[^\s=])/

/** RFC 9110 section 11.6.1: commas separate both the challenges and their `name=value` parameters. */
function parseAuthenticationSchemes (header) {
  const elements = header.replace(QUOTED_STRING_PATTERN, '').split(',')
  return uniq(elements.map((element) => SCHEME_PATTERN.exec(element.trim())?.[1]).filter(Boolean))
}

function createAuthenticationError (headers) {
  const methods = parseAuthenticationSchemes(headers['www-authenticate'] ?? '')
  if (methods.length === 0 || methods.some((method) => method.toLowerCase() === 'basic')) {
    return new AppError(RemoteErrorCode.AUTHENTICATION_FAILED, 'the server refused the username or password')
  }
  const message = `the server offers ${methods.join(', ')} instead of Basic`
  return new AppError(RemoteErrorCode.UNSUPPORTED_AUTHENTICATION, message, { details: { methods } })
}

export function isWriteSuccessful (response) {
  return WRITE_SUCCESS_STATUSES.includes(response.status)
}

/**
 * The error for an unexpected status. An unexpected success or redirect comes from a web page, such as a login page.
 * @param {Record<number, string>} [methodErrorCodes] The statuses that have their own meaning for this method.
 */
export function createStatusError ({ method, url, status, headers }, methodErrorCodes = {}) {
  if (status === HttpStatus.UNAUTHORIZED) return createAuthenticationError(headers)
  const defaultCode = status < HttpStatus.BAD_REQUEST ? RemoteErrorCode.NOT_WEBDAV : RemoteErrorCode.SERVER_FAILED
  const code = methodErrorCodes[status] ?? ERROR_CODES[status] ?? defaultCode
  return new AppError(code, `${method} ${url} returned status ${status}`)
}
