import { sortBy, uniq } from 'es-toolkit'
import ipaddr from 'ipaddr.js'

const MAX_ADDRESS_COUNT = 8
const UNUSABLE_RANGES = ['unspecified', 'broadcast', 'multicast']

/** An office LAN is nearly always private IPv4. A link-local address often belongs to another interface. */
function getRank (address) {
  const parsedAddress = ipaddr.process(address)
  if (parsedAddress.range() === 'private') return 0
  if (parsedAddress.range() === 'linkLocal') return 3
  return parsedAddress.kind() === 'ipv4' ? 1 : 2
}

function isUsable (address) {
  return ipaddr.isValid(address) && !UNUSABLE_RANGES.includes(ipaddr.process(address).range())
}

/** Returns the IP literals among `addresses`, the most likely to be reachable first. */
export function orderAddresses (addresses) {
  const candidates = uniq(addresses).filter(isUsable).map((address) => ({ address, rank: getRank(address) }))
  return sortBy(candidates, ['rank']).slice(0, MAX_ADDRESS_COUNT).map(({ address }) => address)
}
