import { orderAddresses } from '#protocols/wifi/addresses.js'
import { encodeTxtRecord, parseService } from '#protocols/wifi/service-record.js'
import { SESSION_SUMMARY } from '#test/support/session-summary.js'

function createService ({ txt, ...fields }) {
  const txtRecord = { ...encodeTxtRecord(SESSION_SUMMARY), ...txt }
  return { name: 'handout', addresses: ['192.168.1.2'], port: 50000, txt: txtRecord, ...fields }
}

test('parses the summary that it encoded', () => {
  expect(parseService(createService({}))).toEqual({ ...SESSION_SUMMARY, endpoint: { addresses: ['192.168.1.2'], port: 50000 } })
})

test.each([
  ['no session id', { txt: { id: undefined } }],
  ['a malformed session id', { txt: { id: '../x' } }],
  ['a negative file count', { txt: { files: '-1' } }],
  ['a size that is not a number', { txt: { bytes: '1e999' } }],
  ['an unknown password flag', { txt: { password: 'maybe' } }],
  ['port 0', { port: 0 }],
  ['no IP address', { addresses: ['printer.local'] }]
])('ignores a record with %s', (_description, fields) => {
  expect(parseService(createService(fields))).toBeNull()
})

test('removes bidirectional overrides from the sender name', () => {
  expect(parseService(createService({ txt: { name: '\u202eAiko' } })).senderName).toBe('Aiko')
})

test('orders private IPv4 addresses first and link-local ones last', () => {
  const addresses = ['fe80::1%en0', 'fd00::1', '169.254.3.4', '100.64.0.1', '10.0.0.2']

  expect(orderAddresses(addresses)).toEqual(['10.0.0.2', '100.64.0.1', 'fd00::1', 'fe80::1%en0', '169.254.3.4'])
})
