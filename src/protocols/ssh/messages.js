import { createProtocolError } from './errors.js'
import { encodeByte } from './wire.js'

/** RFC 4250 §4.1.2, RFC 5656 §7.1 and RFC 4256 §5. */
export const MessageType = Object.freeze({
  DISCONNECT: 1,
  IGNORE: 2,
  UNIMPLEMENTED: 3,
  DEBUG: 4,
  SERVICE_REQUEST: 5,
  SERVICE_ACCEPT: 6,
  KEXINIT: 20,
  NEWKEYS: 21,
  KEX_ECDH_INIT: 30,
  KEX_ECDH_REPLY: 31,
  USERAUTH_REQUEST: 50,
  USERAUTH_FAILURE: 51,
  USERAUTH_SUCCESS: 52,
  USERAUTH_BANNER: 53,
  // Each authentication method gives 60 its own meaning.
  USERAUTH_PASSWD_CHANGEREQ: 60,
  USERAUTH_INFO_REQUEST: 60,
  USERAUTH_INFO_RESPONSE: 61,
  GLOBAL_REQUEST: 80,
  REQUEST_FAILURE: 82,
  CHANNEL_OPEN: 90,
  CHANNEL_OPEN_CONFIRMATION: 91,
  CHANNEL_OPEN_FAILURE: 92,
  CHANNEL_WINDOW_ADJUST: 93,
  CHANNEL_DATA: 94,
  CHANNEL_EXTENDED_DATA: 95,
  CHANNEL_EOF: 96,
  CHANNEL_CLOSE: 97,
  CHANNEL_REQUEST: 98,
  CHANNEL_SUCCESS: 99,
  CHANNEL_FAILURE: 100
})

/**
 * @typedef {Uint8Array[]} OutgoingMessage A payload in chunks, so that file data is not copied until its packet is built.
 * @typedef {{ type: number, reader: object, payload: Uint8Array, sequenceNumber: number }} IncomingMessage
 *   `reader` is positioned after the type.
 */

/** @returns {OutgoingMessage} */
export function createMessage (type, ...fields) {
  return [encodeByte(type), ...fields]
}

export function assertMessageType ({ type }, expectedType) {
  if (type !== expectedType) throw createProtocolError(`expected message type ${expectedType}, received ${type}`)
}
