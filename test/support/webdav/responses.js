import { escape } from 'es-toolkit'

export function formatPropstat (properties, status = '200 OK') {
  return `<d:propstat><d:prop>${properties}</d:prop><d:status>HTTP/1.1 ${status}</d:status></d:propstat>`
}

export function formatResponse (href, ...propstats) {
  return `<d:response><d:href>${escape(href)}</d:href>${propstats.join('')}</d:response>`
}

export function formatDirectory (href) {
  return formatResponse(href, formatPropstat('<d:resourcetype><d:collection/></d:resourcetype>'))
}

export function formatFile (href, sizeBytes = 5) {
  return formatResponse(href, formatPropstat(`<d:resourcetype/><d:getcontentlength>${sizeBytes}</d:getcontentlength>`))
}

export function formatMultistatus (...responses) {
  return `<?xml version="1.0"?><d:multistatus xmlns:d="DAV:">${responses.join('')}</d:multistatus>`
}

export function createMultistatusResponse (...responses) {
  return { status: 207, body: formatMultistatus(...responses) }
}
