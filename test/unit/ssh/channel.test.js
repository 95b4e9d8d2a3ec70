import { sum } from 'es-toolkit'

import { RemoteErrorCode } from '#protocols/remote-fs.js'
import { openSubsystemChannel } from '#protocols/ssh/channel.js'
import { createMessage, MessageType } from '#protocols/ssh/messages.js'
import { encodeBoolean, encodeText, encodeUint32 } from '#protocols/ssh/wire.js'
import { ErrorCode } from '#shared/errors.js'
import { createScriptedTransport } from '#test/support/ssh/scripted-streams.js'
import { waitUntil } from '#test/support/wait-until.js'

const CHANNEL_ID = encodeUint32(0)
const DATA = createMessage(MessageType.CHANNEL_DATA, CHANNEL_ID, encodeText('data'))
const STANDARD_ERROR = createMessage(MessageType.CHANNEL_EXTENDED_DATA, CHANNEL_ID, encodeUint32(1), encodeText('warning'))
const KEEP_ALIVE_FIELDS = [encodeText('keepalive@openssh.com'), encodeBoolean(true)]

async function openChannel (messages, { windowBytes = 1000, maxPacketBytes = 1000, messagesBeforeSuccess = [] } = {}) {
  const transport = createScriptedTransport([
    createMessage(MessageType.CHANNEL_OPEN_CONFIRMATION, CHANNEL_ID, ...[7, windowBytes, maxPacketBytes].map(encodeUint32)),
    ...messagesBeforeSuccess,
    createMessage(MessageType.CHANNEL_SUCCESS, CHANNEL_ID),
    ...messages
  ])
  return { channel: await openSubsystemChannel({ transport, subsystemName: 'sftp' }), sentMessages: transport.sentMessages }
}

function getDataLengths (messages) {
  const lengthOffset = 5
  return messages.filter(({ type }) => type === MessageType.CHANNEL_DATA).map(({ payload }) => payload.readUInt32BE(lengthOffset))
}

test("splits data at the server's maximum packet size", async () => {
  const { channel, sentMessages } = await openChannel([], { maxPacketBytes: 10 })
  await channel.writeChunks([new Uint8Array(4), new Uint8Array(21)])
  expect(getDataLengths(sentMessages)).toEqual([10, 10, 5])
})

test("queues data beyond the server's window until it is adjusted", async () => {
  const adjustment = createMessage(MessageType.CHANNEL_WINDOW_ADJUST, CHANNEL_ID, encodeUint32(100))
  const { channel, sentMessages } = await openChannel([adjustment, DATA], { windowBytes: 10 })
  channel.writeChunks([new Uint8Array(25)])
  await channel.read()
  await waitUntil(() => sum(getDataLengths(sentMessages)) === 25)
  expect(getDataLengths(sentMessages)).toEqual([10, 15])
})

test.each([
  ['global', createMessage(MessageType.GLOBAL_REQUEST, ...KEEP_ALIVE_FIELDS), MessageType.REQUEST_FAILURE],
  ['channel', createMessage(MessageType.CHANNEL_REQUEST, CHANNEL_ID, ...KEEP_ALIVE_FIELDS), MessageType.CHANNEL_FAILURE]
])('answers a %s keep-alive request', async (_scope, request, expectedType) => {
  const { channel, sentMessages } = await openChannel([request, DATA])
  await channel.read()
  expect(sentMessages.at(-1).type).toBe(expectedType)
})

test('discards standard error', async () => {
  const { channel } = await openChannel([STANDARD_ERROR, DATA])
  expect((await channel.read()).toString()).toBe('data')
})

test('discards standard error that precedes the reply to the subsystem request', async () => {
  const { channel } = await openChannel([DATA], { messagesBeforeSuccess: [STANDARD_ERROR] })
  expect((await channel.read()).toString()).toBe('data')
})

test('reports CHANNEL_CLOSE as a lost connection', async () => {
  const { channel } = await openChannel([createMessage(MessageType.CHANNEL_CLOSE, CHANNEL_ID), DATA])
  await expect(channel.read()).rejects.toMatchObject({ code: ErrorCode.CONNECTION_LOST })
})

test.each([
  ['data for another channel', createMessage(MessageType.CHANNEL_DATA, encodeUint32(1), encodeText('data'))],
  ['a channel that the server opens', createMessage(MessageType.CHANNEL_OPEN, encodeText('x11'))]
])('rejects %s', async (_description, message) => {
  const { channel } = await openChannel([message])
  await expect(channel.read()).rejects.toMatchObject({ code: RemoteErrorCode.PROTOCOL_VIOLATION })
})

test('rejects a maximum packet size of 0', async () => {
  await expect(openChannel([], { maxPacketBytes: 0 })).rejects.toMatchObject({ code: RemoteErrorCode.PROTOCOL_VIOLATION })
})
