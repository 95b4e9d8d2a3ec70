import fc from 'fast-check'

import { CloseReason, decodePacket, encodePacket, getMaxPayloadBytes, PacketType } from '#protocols/bluetooth/packets.js'
import { getPropertyOptions } from '#test/support/property-options.js'

const HEADER = { connectionId: 'deadbeef', sequenceNumber: 0x0102 }
const FIELDS_BY_TYPE = {
  OPEN: { mtu: 517 },
  OPEN_ACK: { receiverId: '0011223344556677' },
  DATA: { payload: new Uint8Array(13).fill(7) },
  ACK: {},
  NAK: {},
  PAUSE: {},
  CLOSE: { closeReason: CloseReason.SESSION_ENDED }
}

describe.each(Object.keys(PacketType))('%s', (typeName) => {
  const packet = { ...HEADER, type: PacketType[typeName], ...FIELDS_BY_TYPE[typeName] }

  test('decodes to the packet that was encoded', () => {
    expect(decodePacket(encodePacket(packet))).toEqual(packet)
  })

  test('fits in 20 bytes', () => {
    expect(encodePacket(packet).length).toBeLessThanOrEqual(20)
  })
})

test('encodes the connection id, the type and the sequence number before the payload', () => {
  const bytes = encodePacket({ ...HEADER, type: PacketType.DATA, payload: Uint8Array.of(0xff) })

  expect(Buffer.from(bytes).toString('hex')).toBe('deadbeef030102ff')
})

test.each([[23, 13], [185, 175], [517, 505]])('MTU %i carries %i payload bytes', (mtu, expectedBytes) => {
  expect(getMaxPayloadBytes(mtu)).toBe(expectedBytes)
})

test.each([
  ['a truncated header', 'deadbeef0400'],
  ['an unknown type', 'deadbeef630000'],
  ['OPEN with an MTU below 23', 'deadbeef0100000016'],
  ['OPEN_ACK with a short receiver id', 'deadbeef02000001'],
  ['DATA without a payload', 'deadbeef030000'],
  ['ACK with a payload', 'deadbeef04000001'],
  ['CLOSE with an unknown reason', 'deadbeef07000063']
])('decodes %s as null', (_description, hex) => {
  expect(decodePacket(Buffer.from(hex, 'hex'))).toBeNull()
})

test('fuzz: any input decodes to null or to a packet that encodes to the same bytes', () => {
  const bytesWithKnownType = fc
    .tuple(fc.uint8Array({ minLength: 7, maxLength: 16 }), fc.constantFrom(...Object.values(PacketType)))
    .map(([bytes, type]) => bytes.with(4, type))

  fc.assert(fc.property(fc.oneof(bytesWithKnownType, fc.uint8Array({ maxLength: 600, size: 'max' })), (bytes) => {
    const packet = decodePacket(bytes)
    return packet === null || Buffer.from(encodePacket(packet)).equals(bytes)
  }), getPropertyOptions(2000))
})
