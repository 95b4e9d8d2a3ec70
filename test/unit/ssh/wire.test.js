import { fromHex, toHex } from '@exodus/bytes/hex.js'

import { createWireReader, encodeMpint, encodeUint32, encodeUint64 } from '#protocols/ssh/wire.js'

// The first three are the examples of RFC 4251 §5.
test.each([
  ['00', '00000000'],
  ['09a378f9b2e332a7', '0000000809a378f9b2e332a7'],
  ['80', '000000020080'],
  ['00007f', '000000017f'],
  ['000080', '000000020080']
])('encodes the unsigned integer %s as the mpint %s', (value, expected) => {
  expect(toHex(encodeMpint(fromHex(value)))).toBe(expected)
})

test('rejects a negative mpint', () => {
  expect(createWireReader(fromHex('00000002edcc')).readMpint).toThrow('mpint is negative')
})

test('rejects a string that is longer than its message', () => {
  expect(createWireReader(fromHex('ffffffff00')).readString).toThrow('exceeds message length 5')
})

test('wraps a sequence number at 2^32', () => {
  expect(toHex(encodeUint32(2 ** 32 + 1))).toBe('00000001')
})

test('keeps a file offset above 4 GiB', () => {
  expect(createWireReader(encodeUint64(7_000_000_001)).readUint64()).toBe(7_000_000_001)
})
