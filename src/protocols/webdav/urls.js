import { URL } from 'whatwg-url-minimum'

import { RemoteErrorCode } from '#protocols/remote-fs.js'
import { AppError, ErrorCode } from '#shared/errors.js'

const URL_DELIMITER_PATTERN = /[/\\?#@]/
const ORIGIN_PATTERN = /^https?:\/\/[^/]*/i

export function isValidName (name) {
  return name !== '' && name !== '.' && name !== '..' && !name.includes('/')
}

/** Returns the canonical HTTPS origin. A delimiter in `host` is refused, because it would select another host or port. */
export function formatOrigin ({ host, port }) {
  const origin = `https://${host.includes(':') ? `[${host}]` : host}:${port}`
  if (URL_DELIMITER_PATTERN.test(host) || !URL.canParse(origin)) {
    throw new AppError(ErrorCode.UNREACHABLE, `host ${host} and port ${port} do not form an origin`)
  }
  return new URL(origin).origin
}

/** `directoryUrl` ends in a slash. */
export function formatFileUrl (directoryUrl, names) {
  if (!names.every(isValidName)) {
    throw new AppError(RemoteErrorCode.PATH_NOT_FOUND, `path ${JSON.stringify(names)} contains an invalid name`)
  }
  return directoryUrl + names.map(encodeURIComponent).join('/')
}

/** Ends in a slash, without which servers redirect. */
export function formatDirectoryUrl (directoryUrl, names) {
  return names.length === 0 ? directoryUrl : `${formatFileUrl(directoryUrl, names)}/`
}

function decodeSegment (segment) {
  if (!segment.includes('%')) return segment
  try {
    return decodeURIComponent(segment)
  } catch {
    // The server left a literal "%" unescaped.
    return segment
  }
}

/** Returns the names in an href. A URL parser would truncate them at "#" and "?", which webdav-server leaves unescaped. */
export function parseHref (href) {
  return href.trim().replace(ORIGIN_PATTERN, '').split('/').filter(Boolean).map(decodeSegment)
}
