import { isIP } from 'node:net'
import fc from 'fast-check'
import ipaddr from 'ipaddr.js'

import { createJoinLink, parseAddress, parseJoinLink } from '#core/receive-session/join-address.js'
import { formatAddress } from '#shared/address.js'
import { getPropertyOptions } from '#test/support/property-options.js'

const ADDRESS = { host: '192.0.2.24', port: 47120 }
const canonicalHost = fc.oneof(fc.ipV4(), fc.ipV6()).map((host) => ipaddr.parse(host).toString())
const addressArbitrary = fc.record({ host: canonicalHost, port: fc.integer({ min: 1, max: 65_535 }) })

test('parses every link that it creates', () => {
  fc.assert(fc.property(addressArbitrary, (address) => {
    expect(parseJoinLink(createJoinLink(address))).toEqual(address)
  }), getPropertyOptions(200))
})

test('parses every address that it formats', () => {
  fc.assert(fc.property(addressArbitrary, (address) => {
    expect(parseAddress(formatAddress(address))).toEqual(address)
  }), getPropertyOptions(200))
})

test.each([
  ['a host name', 'handout://join?host=files.example&port=80'],
  ['a host as one decimal number', 'handout://join?host=2130706433&port=80'],
  ['an octal host', 'handout://join?host=0177.0.0.1&port=80'],
  ['port 0', 'handout://join?host=192.0.2.24&port=0'],
  ['port 65536', 'handout://join?host=192.0.2.24&port=65536'],
  ['no port', 'handout://join?host=192.0.2.24'],
  ['another action', 'handout://send?host=192.0.2.24&port=80'],
  ['another scheme', 'https://join?host=192.0.2.24&port=80']
])('rejects a link with %s', (description, link) => {
  expect(parseJoinLink(link)).toBeNull()
})

test.each([
  ['stray spaces', ' 192.0.2.24 : 47120 '],
  ['full-width characters', '１９２．０．２．２４：４７１２０'],
  ['a pasted link', createJoinLink(ADDRESS)]
])('accepts typed text with %s', (description, text) => {
  expect(parseAddress(text)).toEqual(ADDRESS)
})

test('yields null or an IP literal with a valid port for any input', () => {
  const randomText = fc.string({ unit: 'binary' })
  const addressLikeText = fc.string({ unit: fc.constantFrom(...'0019afx.:%[]', '::', '::ffff:', '255') })
  const ipv4MappedHost = fc.ipV4Extended().map((text) => `::ffff:${text}`)
  const host = fc.oneof(randomText, addressLikeText, fc.domain(), fc.ipV4Extended(), ipv4MappedHost, fc.ipV6())
  const port = fc.oneof(randomText, fc.integer({ min: -10, max: 70_000 }))
  const input = fc.tuple(host, port, randomText).chain(([hostText, portText, suffix]) => fc.constantFrom(
    `handout://join?host=${hostText}&port=${portText}`,
    `handout://join${suffix}`,
    `${hostText}:${portText}`,
    `[${hostText}]:${portText}`
  ))
  const isValid = (address) => address === null || (isIP(address.host) > 0 && address.port >= 1 && address.port <= 65_535)

  fc.assert(fc.property(input, (text) => isValid(parseJoinLink(text)) && isValid(parseAddress(text))), getPropertyOptions(2000))
})
