import crypto from 'node:crypto'
import { p256 } from '@noble/curves/nist.js'
import fc from 'fast-check'

import { createByteReader } from '#protocols/byte-reader.js'
import { authenticateUser } from '#protocols/ssh/authentication.js'
import { openSubsystemChannel } from '#protocols/ssh/channel.js'
import { CIPHERS, createPacketCipher, MACS } from '#protocols/ssh/ciphers.js'
import { verifyHostSignature } from '#protocols/ssh/host-keys.js'
import { exchangeIdentifications } from '#protocols/ssh/identification.js'
import { createMessage, MessageType } from '#protocols/ssh/messages.js'
import { createOffer, encodeKexInit, negotiateAlgorithms } from '#protocols/ssh/negotiation.js'
import { createPacketReader } from '#protocols/ssh/packets.js'
import { encodeBoolean, encodeMpint, encodeString, encodeText, encodeUint32 } from '#protocols/ssh/wire.js'
import { assertOnlyCodedErrors, createFieldsArbitrary, createMutationArbitrary } from '#test/support/ssh/fuzzing.js'
import { createScriptedConnection, createScriptedTransport } from '#test/support/ssh/scripted-streams.js'

const CHANNEL_ID = encodeUint32(0)
const createBytes = (length) => Buffer.alloc(length, 0x85)

function createMessagesArbitrary ({ typePattern, leadingFields = [] }) {
  const types = Object.keys(MessageType).filter((name) => typePattern.test(name)).map((name) => MessageType[name])
  const message = fc.tuple(fc.constantFrom(...types), createFieldsArbitrary('password', 'keyboard-interactive'))
  return fc.array(message.map(([type, fields]) => createMessage(type, ...leadingFields, ...fields)), { maxLength: 4 })
}

test('the identification and unencrypted packets raise only coded errors', () => {
  const packet = encodeString(Uint8Array.of(10, MessageType.NEWKEYS, ...createBytes(10)))
  const inputArbitrary = createMutationArbitrary(Buffer.from('Hello\r\nSSH-2.0-Server\r\n'), packet, packet)
  return assertOnlyCodedErrors(inputArbitrary, async (bytes) => {
    const connection = createScriptedConnection([bytes])
    const byteReader = createByteReader(connection)
    await exchangeIdentifications({ connection, byteReader })
    const packetReader = createPacketReader(byteReader)
    while (true) await packetReader.readMessage()
  })
})

test('encrypted packets raise only coded errors', () => {
  const inputArbitrary = fc.record({
    cipherName: fc.constantFrom(...Object.keys(CIPHERS)),
    macName: fc.constantFrom(...Object.keys(MACS)),
    bytes: createMutationArbitrary(encodeString(createBytes(16)), createBytes(32))
  })
  const keys = { iv: createBytes(32), encryptionKey: createBytes(32), macKey: createBytes(32) }
  return assertOnlyCodedErrors(inputArbitrary, ({ bytes, ...names }) => {
    const packetReader = createPacketReader(createByteReader(createScriptedConnection([bytes])))
    packetReader.setCipher(createPacketCipher({ crypto, ...names, ...keys }), { resetSequenceNumber: true })
    return packetReader.readMessage()
  })
})

test('KEXINIT raises only coded errors', () => {
  const offer = createOffer(null)
  const kexInit = encodeKexInit({ crypto: { randomBytes: createBytes }, offer, isInitialExchange: true })
  return assertOnlyCodedErrors(createMutationArbitrary(kexInit), (bytes) => negotiateAlgorithms(offer, bytes))
})

test.each([
  ['ssh-ed25519', [encodeText('ssh-ed25519'), encodeString(createBytes(32))], createBytes(64)],
  ['rsa-sha2-256', [encodeText('ssh-rsa'), encodeMpint(Uint8Array.of(1, 0, 1)), encodeMpint(createBytes(256))], createBytes(255)],
  [
    'ecdsa-sha2-nistp256',
    [encodeText('ecdsa-sha2-nistp256'), encodeText('nistp256'), encodeString(p256.Point.BASE.toBytes(false))],
    Buffer.concat([encodeMpint(createBytes(32)), encodeMpint(createBytes(32))])
  ]
])('%s keys and signatures raise only coded errors', (algorithmName, keyFields, signature) => {
  const inputArbitrary = fc.record({
    keyBlob: createMutationArbitrary(...keyFields),
    signatureBlob: createMutationArbitrary(encodeText(algorithmName), encodeString(signature))
  })
  const exchangeHash = createBytes(32)
  return assertOnlyCodedErrors(inputArbitrary, (blobs) => verifyHostSignature({ crypto, algorithmName, exchangeHash, ...blobs }))
})

test.each(['password', 'keyboard-interactive'])('replies to %s authentication raise only coded errors', (method) => {
  const methodList = createMessage(MessageType.USERAUTH_FAILURE, encodeText(method), encodeBoolean(false))
  const replies = fc.oneof(
    createMessagesArbitrary({ typePattern: /^USERAUTH/ }),
    createMessagesArbitrary({ typePattern: /INFO_REQUEST/, leadingFields: ['', '', ''].map(encodeText) })
  )
  return assertOnlyCodedErrors(replies, (messages) => {
    const transport = createScriptedTransport([createMessage(MessageType.SERVICE_ACCEPT), methodList, ...messages])
    return authenticateUser({ transport, username: 'alice', password: 'secret' })
  })
})

test('channel messages raise only coded errors', () => {
  const inputArbitrary = fc.record({
    confirmation: createMutationArbitrary(...[0, 7, 1000, 1000].map(encodeUint32)),
    messages: createMessagesArbitrary({ typePattern: /^(CHANNEL|GLOBAL)/, leadingFields: [CHANNEL_ID] })
  })
  return assertOnlyCodedErrors(inputArbitrary, async ({ confirmation, messages }) => {
    const transport = createScriptedTransport([
      createMessage(MessageType.CHANNEL_OPEN_CONFIRMATION, confirmation),
      createMessage(MessageType.CHANNEL_SUCCESS, CHANNEL_ID),
      ...messages
    ])
    const channel = await openSubsystemChannel({ transport, subsystemName: 'sftp' })
    while (true) await channel.read()
  })
})
