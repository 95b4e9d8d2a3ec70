import { sortBy, uniq } from 'es-toolkit'
import ipaddr from 'ipaddr.js'

const MAX_ADDRESS_COUNT = 8
const UNUSABLE_RANGES = ['unspecified', 'broadcast', 'multicast']

/** An office LAN is nearly always private IPv4. A link-local address often belongs to another interface. */
const AddressRank = Object.freeze({ PRIVATE_IPV4: 0, OTHER_IPV4: 1, IPV6: 2, LINK_LOCAL: 3 })

function getAddressRank (address) {
  const parsedAddress = ipaddr.process(address)
  if (parsedAddress.range() === 'private') return AddressRank.PRIVATE_IPV4
  if (parsedAddress.range() === 'linkLocal') return AddressRank.LINK_LOCAL
  return parsedAddress.kind() === 'ipv4' ? AddressRank.OTHER_IPV4 : AddressRank.IPV6
}

function isUsableAddress (address) {
  return ipaddr.isValid(address) && !UNUSABLE_RANGES.includes(ipaddr.process(address).range())
}

/** Returns the IP literals among `addresses`, the most likely to be reachable first. */
export function orderAddresses (addresses) {
  const candidates = uniq(addresses).filter(isUsableAddress)
  return sortBy(candidates, [getAddressRank]).slice(0, MAX_ADDRESS_COUNT)
}
