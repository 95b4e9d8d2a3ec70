// Both ends of the relay: MessagePack over a WebSocket, with AppErrors intact.
import { decode, encode, ExtensionCodec } from '@msgpack/msgpack'
import { createBirpc } from 'birpc'

import { AppError, getErrorCode } from '#shared/errors.js'

export const RELAY_PATH = '/relay'

const extensionCodec = new ExtensionCodec()
extensionCodec.register({
  type: 0,
  encode: (value) => value instanceof Error ? encode([getErrorCode(value), value.message]) : null,
  decode: (bytes) => new AppError(...decode(bytes))
})

/** Offers `functions` to the other end, and returns the other end's functions. */
export function createRpc (webSocket, functions) {
  webSocket.binaryType = 'arraybuffer'
  return createBirpc(functions, {
    timeout: -1,
    post: (bytes) => webSocket.send(bytes),
    on: (listener) => webSocket.addEventListener('message', (event) => listener(event.data)),
    serialize: (message) => encode(message, { extensionCodec, ignoreUndefined: true }),
    deserialize: (bytes) => decode(bytes, { extensionCodec })
  })
}
