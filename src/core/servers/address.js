import ipaddr from 'ipaddr.js'
import { URL } from 'whatwg-url-minimum'

import { ServerProtocol } from '#protocols/remote-fs.js'
import { AppError } from '#shared/errors.js'

export const DEFAULT_PORTS = Object.freeze({ [ServerProtocol.SSH]: 22, [ServerProtocol.WEBDAV]: 443 })

const AddressErrorCode = Object.freeze({
  INSECURE_SCHEME: 'address-insecure-scheme',
  INVALID: 'address-invalid',
  UNSUPPORTED_SCHEME: 'address-unsupported-scheme'
})

const PROTOCOLS_BY_SCHEME = new Map([
  ['sftp', ServerProtocol.SSH],
  ['ssh', ServerProtocol.SSH],
  ['https', ServerProtocol.WEBDAV],
  ['davs', ServerProtocol.WEBDAV],
  ['webdavs', ServerProtocol.WEBDAV]
])
const INSECURE_SCHEMES = ['http', 'dav', 'webdav']

const HOST_FIELD_PATTERN = /^(?:([a-z]+):\/\/)?([^/]*)(.*)$/is
const LITERAL_PERCENT_PATTERN = /%(?![0-9a-f]{2})/gi

/** A saved password and host key belong to one endpoint. */
export function isSameEndpoint (left, right) {
  return left.protocol === right.protocol && left.host === right.host && left.port === right.port
}

function getSchemeProtocol (scheme) {
  if (PROTOCOLS_BY_SCHEME.has(scheme)) return PROTOCOLS_BY_SCHEME.get(scheme)
  const code = INSECURE_SCHEMES.includes(scheme) ? AddressErrorCode.INSECURE_SCHEME : AddressErrorCode.UNSUPPORTED_SCHEME
  throw new AppError(code, `scheme "${scheme}" is not supported`)
}

function parseAuthorityAndPath (authority, path) {
  const bracketedAuthority = ipaddr.IPv6.isValid(authority) ? `[${authority}]` : authority
  try {
    // A URL keeps every port under "sftp:", and normalizes its host only under "https:".
    const url = new URL(`sftp://${bracketedAuthority}${path.replace(LITERAL_PERCENT_PATTERN, '%25')}`)
    return {
      host: new URL(`https://${url.hostname}`).hostname.replace(/[[\]]/g, ''),
      port: url.port,
      basePath: url.pathname === '/' ? '' : decodeURIComponent(url.pathname),
      username: decodeURIComponent(url.username)
    }
  } catch (error) {
    throw new AppError(AddressErrorCode.INVALID, 'the host field is not a host or a URL', { cause: error })
  }
}

/** Returns the form fields that the text of the host field determines: a bare `host`, and whatever else it names. */
export function parseHostField (text) {
  const [, scheme, authority, path] = text.trim().match(HOST_FIELD_PATTERN)
  const protocol = scheme && getSchemeProtocol(scheme.toLowerCase())
  const { host, port, basePath, username } = parseAuthorityAndPath(authority.replace(/\s/g, ''), path)
  return {
    host,
    // A URL without a port means its scheme's default, which an empty port field stands for.
    ...(protocol && { protocol, port }),
    ...(port && { port }),
    ...(basePath && { basePath }),
    ...(username && { username })
  }
}
