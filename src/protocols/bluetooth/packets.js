// A packet is a 32-bit connection id, an 8-bit type, a 16-bit sequence number and a payload, all big-endian.
import { fromHex, toHex } from '@exodus/bytes/hex.js'
import { noop } from 'es-toolkit'

import { getMaxPacketBytes, MIN_MTU } from '#shared/bluetooth-services.js'

/** ACK, NAK and PAUSE all acknowledge the packets before their sequence number. */
export const PacketType = Object.freeze({ OPEN: 1, OPEN_ACK: 2, DATA: 3, ACK: 4, NAK: 5, PAUSE: 6, CLOSE: 7 })

export const CloseReason = Object.freeze({ CONNECTION_CLOSED: 1, LINK_ROTATED: 2, LINK_LOST: 3, SESSION_ENDED: 4 })

export const CONNECTION_ID_BYTES = 4
export const RECEIVER_ID_BYTES = 8

const TYPE_OFFSET = 4
const SEQUENCE_NUMBER_OFFSET = 5
const HEADER_BYTES = 7
const MTU_BYTES = 2
const SEQUENCE_NUMBER_MASK = 0xffff

/**
 * @typedef {object} Packet
 * @property {string} connectionId Hexadecimal.
 * @property {number} type
 * @property {number} [sequenceNumber]
 * @property {number} [mtu] Of OPEN.
 * @property {string} [receiverId] Of OPEN_ACK, hexadecimal.
 * @property {Uint8Array} [payload] Of DATA.
 * @property {number} [closeReason] Of CLOSE.
 */

const EMPTY_PAYLOAD_CODEC = {
  encode: () => [],
  isValid: (payload) => payload.length === 0,
  decode: () => ({})
}

/** `encode` maps a packet's fields to its payload, and `decode` maps a valid payload back. */
const PAYLOAD_CODECS = {
  [PacketType.OPEN]: {
    encode: ({ mtu }) => encodeUint16(mtu),
    isValid: (payload) => payload.length === MTU_BYTES && decodeUint16(payload) >= MIN_MTU,
    decode: (payload) => ({ mtu: decodeUint16(payload) })
  },
  [PacketType.OPEN_ACK]: {
    encode: ({ receiverId }) => fromHex(receiverId),
    isValid: (payload) => payload.length === RECEIVER_ID_BYTES,
    decode: (payload) => ({ receiverId: toHex(payload) })
  },
  [PacketType.DATA]: {
    encode: ({ payload }) => payload,
    isValid: (payload) => payload.length > 0,
    decode: (payload) => ({ payload })
  },
  [PacketType.ACK]: EMPTY_PAYLOAD_CODEC,
  [PacketType.NAK]: EMPTY_PAYLOAD_CODEC,
  [PacketType.PAUSE]: EMPTY_PAYLOAD_CODEC,
  [PacketType.CLOSE]: {
    encode: ({ closeReason }) => [closeReason],
    isValid: (payload) => payload.length === 1 && Object.values(CloseReason).includes(payload[0]),
    decode: (payload) => ({ closeReason: payload[0] })
  }
}

export function encodeUint16 (value) {
  const bytes = new Uint8Array(2)
  new DataView(bytes.buffer).setUint16(0, value)
  return bytes
}

export function decodeUint16 (bytes, offset = 0) {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length).getUint16(offset)
}

/** @param {Packet} packet */
export function encodePacket (packet) {
  const payload = PAYLOAD_CODECS[packet.type].encode(packet)
  const bytes = new Uint8Array(HEADER_BYTES + payload.length)
  bytes.set(fromHex(packet.connectionId))
  bytes[TYPE_OFFSET] = packet.type
  bytes.set(encodeUint16(packet.sequenceNumber ?? 0), SEQUENCE_NUMBER_OFFSET)
  bytes.set(payload, HEADER_BYTES)
  return bytes
}

/** @returns {Packet | null} Null for a malformed packet, which anyone in range can write. */
export function decodePacket (bytes) {
  if (bytes.length < HEADER_BYTES) return null
  const type = bytes[TYPE_OFFSET]
  const payload = bytes.subarray(HEADER_BYTES)
  const codec = PAYLOAD_CODECS[type]
  if (!codec?.isValid(payload)) return null
  const connectionId = toHex(bytes.subarray(0, CONNECTION_ID_BYTES))
  return { connectionId, type, sequenceNumber: decodeUint16(bytes, SEQUENCE_NUMBER_OFFSET), ...codec.decode(payload) }
}

/** Never rejects: a packet that the radio refuses is retransmitted like any other lost packet. */
export function transmitPacket (sendBytes, packet) {
  return sendBytes(encodePacket(packet)).catch(noop)
}

export function getMaxPayloadBytes (mtu) {
  return getMaxPacketBytes(mtu) - HEADER_BYTES
}

/** Reduces a sum or difference of sequence numbers modulo 2^16. */
export function wrapSequenceNumber (value) {
  return value & SEQUENCE_NUMBER_MASK
}
