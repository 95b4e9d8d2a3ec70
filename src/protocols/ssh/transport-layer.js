// The SSH transport layer, RFC 4253. Higher layers get it only after the trusted host key has signed the key exchange.
// "Strict" refers to OpenSSH PROTOCOL "strict key exchange extension".
import { createByteReader } from '#protocols/byte-reader.js'
import { AppError, ErrorCode } from '#shared/errors.js'
import { createProtocolError } from './errors.js'
import { exchangeIdentifications } from './identification.js'
import { deriveCiphers, exchangeSecret } from './key-exchange.js'
import { assertMessageType, createMessage, MessageType } from './messages.js'
import { createOffer, encodeKexInit, negotiateAlgorithms } from './negotiation.js'
import { createPacketReader, createPacketWriter } from './packets.js'
import { countBytes, encodeUint32 } from './wire.js'

// RFC 4253 §9 recommends new keys after each gigabyte.
const REKEY_AFTER_BYTES = 2 ** 30
const KNOWN_MESSAGE_TYPES = new Set(Object.values(MessageType))

/** Handles the generic messages of RFC 4253 §11 and resolves to the next other one. A strict initial exchange skips none. */
async function readMessage (state) {
  while (true) {
    const message = await state.packetReader.readMessage()
    const { type, reader, sequenceNumber } = message
    if (type === MessageType.DISCONNECT) {
      const details = { disconnectReason: reader.readUint32() }
      throw new AppError(ErrorCode.CONNECTION_LOST, `server sent DISCONNECT with reason ${details.disconnectReason}`, { details })
    }
    if (state.isStrict && state.isInitialExchange) return message
    if (type === MessageType.IGNORE || type === MessageType.DEBUG) continue
    if (KNOWN_MESSAGE_TYPES.has(type)) return message
    await state.packetWriter.writeMessages(createMessage(MessageType.UNIMPLEMENTED, encodeUint32(sequenceNumber)))
  }
}

async function expectMessage (state, expectedType) {
  const message = await readMessage(state)
  assertMessageType(message, expectedType)
  return message
}

/** Does nothing if this side has already begun an exchange. */
async function sendKexInit (state) {
  if (state.clientKexInit) return
  state.clientKexInit = encodeKexInit(state)
  await state.packetWriter.writeMessages([state.clientKexInit])
}

/** RFC 4253 §7, from the server's KEXINIT on. A re-exchange (§9) repeats every check of the initial one. */
async function exchangeKeys (state, serverKexInit) {
  const { crypto, identifications, trustedHostKey, packetReader, packetWriter } = state
  await sendKexInit(state)
  const algorithms = negotiateAlgorithms(state.offer, serverKexInit.payload)
  if (state.isInitialExchange && algorithms.hasStrictMarker) {
    if (serverKexInit.sequenceNumber !== 0) throw createProtocolError('KEXINIT is not the first packet of a strict key exchange')
    state.isStrict = true
  }
  // §7.1: a packet that the server sent on a wrong guess is ignored.
  if (algorithms.hasWrongGuess) await packetReader.readMessage()

  const { sharedSecret, exchangeHash } = await exchangeSecret({
    crypto,
    algorithms,
    trustedHostKey,
    transcript: [identifications.client, identifications.server, state.clientKexInit, serverKexInit.payload],
    writeMessages: packetWriter.writeMessages,
    expectMessage: (expectedType) => expectMessage(state, expectedType)
  })
  // §7.2: the first exchange hash stays the session identifier.
  state.sessionId ??= exchangeHash
  await activateCiphers(state, deriveCiphers({ crypto, algorithms, sharedSecret, exchangeHash, sessionId: state.sessionId }))
}

/** RFC 4253 §7.3: each direction changes keys right after its NEWKEYS. */
async function activateCiphers (state, ciphers) {
  await state.packetWriter.writeMessages(createMessage(MessageType.NEWKEYS))
  state.packetWriter.setCipher(ciphers.outgoing, { resetSequenceNumber: state.isStrict })
  await expectMessage(state, MessageType.NEWKEYS)
  state.packetReader.setCipher(ciphers.incoming, { resetSequenceNumber: state.isStrict })

  state.isInitialExchange = false
  state.clientKexInit = null
  state.bytesSinceExchange = 0
  if (state.deferredMessages.length > 0) await sendMessages(state, state.deferredMessages.splice(0))
}

async function sendMessages (state, messages) {
  // RFC 4253 §7.1: higher layers send nothing between KEXINIT and NEWKEYS.
  if (state.clientKexInit) {
    state.deferredMessages.push(...messages)
    return
  }
  state.bytesSinceExchange += countBytes(messages.flat())
  await state.packetWriter.writeMessages(...messages)
}

async function receiveMessage (state) {
  while (true) {
    if (state.bytesSinceExchange >= state.rekeyAfterBytes) await sendKexInit(state)
    const message = await readMessage(state)
    state.bytesSinceExchange += message.payload.length
    if (message.type !== MessageType.KEXINIT) return message
    await exchangeKeys(state, message)
  }
}

/**
 * @typedef {object} TransportLayer
 * @property {(...messages: import('./messages.js').OutgoingMessage[]) => Promise<void>} sendMessages
 * @property {() => Promise<import('./messages.js').IncomingMessage>} receiveMessage
 *   One call at a time. Re-exchanges run inside it.
 */

/** @returns {Promise<TransportLayer>} */
export async function openTransportLayer ({ connection, crypto, trustedHostKey, rekeyAfterBytes = REKEY_AFTER_BYTES }) {
  const byteReader = createByteReader(connection)
  const state = {
    crypto,
    trustedHostKey,
    rekeyAfterBytes,
    offer: createOffer(trustedHostKey),
    identifications: await exchangeIdentifications({ connection, byteReader }),
    packetReader: createPacketReader(byteReader),
    packetWriter: createPacketWriter({ connection, crypto }),
    isInitialExchange: true,
    isStrict: false,
    sessionId: null,
    // Set while a key exchange is in progress.
    clientKexInit: null,
    deferredMessages: [],
    bytesSinceExchange: 0
  }
  await sendKexInit(state)
  await exchangeKeys(state, await expectMessage(state, MessageType.KEXINIT))
  return { sendMessages: (...messages) => sendMessages(state, messages), receiveMessage: () => receiveMessage(state) }
}
