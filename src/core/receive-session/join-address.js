// A session's address is an IP literal and a port. A host name is refused, so that a link never causes a DNS lookup.
import ipaddr from 'ipaddr.js'
import { URL, URLSearchParams } from 'whatwg-url-minimum'

import { MAX_PORT } from '#shared/address.js'

const JOIN_LINK_PATTERN = /^handout:\/\/join\/?\?/
const ADDRESS_PATTERN = /^(?:\[([^\]]+)\]|([^:]+)):(\d+)$/
const PORT_PATTERN = /^[1-9]\d{0,4}$/
const MAX_INPUT_LENGTH = 256

/** @typedef {{ host: string, port: number }} JoinAddress */

function createAddress (host, portText) {
  const isIpLiteral = ipaddr.IPv4.isValidFourPartDecimal(host) || ipaddr.IPv6.isValid(host)
  const isPort = PORT_PATTERN.test(portText) && Number(portText) <= MAX_PORT
  // The parser accepts forms that the system would take for a host name, so only the canonical form is passed on.
  return isIpLiteral && isPort ? { host: ipaddr.parse(host).toString(), port: Number(portText) } : null
}

export function createJoinLink ({ host, port }) {
  return `handout://join?${new URLSearchParams({ host, port: String(port) })}`
}

/** @returns {JoinAddress | null} */
export function parseJoinLink (link) {
  if (link.length > MAX_INPUT_LENGTH || !JOIN_LINK_PATTERN.test(link)) return null
  const { searchParams } = new URL(link)
  return createAddress(searchParams.get('host') ?? '', searchParams.get('port') ?? '')
}

/**
 * Parses "host:port" as typed, also with spaces or full-width digits, or a pasted join link.
 * @returns {JoinAddress | null}
 */
export function parseAddress (text) {
  if (text.length > MAX_INPUT_LENGTH) return null
  const compactText = text.normalize('NFKC').replace(/\s/g, '')
  const match = compactText.match(ADDRESS_PATTERN)
  if (!match) return parseJoinLink(compactText)
  const [, bracketedHost, plainHost, portText] = match
  return createAddress(bracketedHost ?? plainHost, portText)
}
