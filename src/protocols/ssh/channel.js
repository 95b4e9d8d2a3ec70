// One session channel that runs a subsystem, RFC 4254. The server's requests are refused, and it may open no channel.
import { RemoteErrorCode } from '#protocols/remote-fs.js'
import { AppError, ErrorCode } from '#shared/errors.js'
import { createChannelWriter } from './channel-writer.js'
import { createProtocolError } from './errors.js'
import { assertMessageType, createMessage, MessageType } from './messages.js'
import { encodeBoolean, encodeText, encodeUint32 } from './wire.js'

const LOCAL_CHANNEL_ID = 0
// The channel buffers nothing and SFTP bounds what it requests, so a large window costs no memory.
const LOCAL_WINDOW_BYTES = 32 * 1024 * 1024
const LOCAL_MAX_PACKET_BYTES = 128 * 1024

/**
 * @typedef {object} Channel
 * @property {() => Promise<Uint8Array>} read Also processes flow control and re-exchanges, so a call must always be pending.
 * @property {(chunks: Uint8Array[]) => Promise<void>} writeChunks Queues without limit; the caller bounds what it has in flight.
 */

/** Resolves to the next channel message, with its reader positioned after the recipient. */
async function receiveChannelMessage (transport) {
  let message = await transport.receiveMessage()
  // §4: a global request can arrive at any time.
  while (message.type === MessageType.GLOBAL_REQUEST) {
    await refuseRequest({ transport, request: message, failure: createMessage(MessageType.REQUEST_FAILURE) })
    message = await transport.receiveMessage()
  }
  const isChannelMessage = message.type >= MessageType.CHANNEL_OPEN_CONFIRMATION
  if (isChannelMessage && message.reader.readUint32() === LOCAL_CHANNEL_ID) return message
  throw createProtocolError(`message type ${message.type} is not addressed to channel ${LOCAL_CHANNEL_ID}`)
}

/** A refusal also satisfies a server's keep-alive probe. */
async function refuseRequest ({ transport, request, failure }) {
  request.reader.readString() // request name
  const isReplyRequired = request.reader.readBoolean()
  if (isReplyRequired) await transport.sendMessages(failure)
}

/** §5.1 and §6.1: opens the channel, and learns the limits of the server. */
async function openSession (transport) {
  const localParameters = [LOCAL_CHANNEL_ID, LOCAL_WINDOW_BYTES, LOCAL_MAX_PACKET_BYTES].map(encodeUint32)
  await transport.sendMessages(createMessage(MessageType.CHANNEL_OPEN, encodeText('session'), ...localParameters))

  const reply = await receiveChannelMessage(transport)
  if (reply.type === MessageType.CHANNEL_OPEN_FAILURE) {
    throw new AppError(RemoteErrorCode.SERVER_FAILED, `server refused the session with reason ${reply.reader.readUint32()}`)
  }
  assertMessageType(reply, MessageType.CHANNEL_OPEN_CONFIRMATION)
  const remoteChannelId = reply.reader.readUint32()
  const initialWindowBytes = reply.reader.readUint32()
  const maxPacketBytes = reply.reader.readUint32()
  if (maxPacketBytes === 0) throw createProtocolError('maxPacketBytes of the channel is 0')

  const writer = createChannelWriter({ transport, remoteChannelId, initialWindowBytes, maxPacketBytes })
  return { transport, writer, recipient: encodeUint32(remoteChannelId), consumedWindowBytes: 0 }
}

/** Handles the messages of §5.2 to §5.4 that can arrive at any time, and resolves to the next data or reply. */
async function receiveSessionMessage (session) {
  const { transport, writer, recipient } = session
  while (true) {
    const message = await receiveChannelMessage(transport)
    switch (message.type) {
      case MessageType.CHANNEL_WINDOW_ADJUST:
        writer.extendWindow(message.reader.readUint32())
        break
      // Standard error uses up the window and is discarded. ProFTPD sends its login message there, before CHANNEL_SUCCESS.
      case MessageType.CHANNEL_EXTENDED_DATA:
        message.reader.readUint32() // data type code
        await consumeWindow(session, message.reader.readString().length)
        break
      case MessageType.CHANNEL_REQUEST:
        await refuseRequest({ transport, request: message, failure: createMessage(MessageType.CHANNEL_FAILURE, recipient) })
        break
      case MessageType.CHANNEL_EOF:
      case MessageType.CHANNEL_CLOSE:
        throw new AppError(ErrorCode.CONNECTION_LOST, `server ended the channel with message type ${message.type}`)
      default:
        return message
    }
  }
}

/** §5.2: extends the local window once half of it is consumed. */
async function consumeWindow (session, byteCount) {
  session.consumedWindowBytes += byteCount
  if (session.consumedWindowBytes < LOCAL_WINDOW_BYTES / 2) return
  const bytesToAdd = encodeUint32(session.consumedWindowBytes)
  session.consumedWindowBytes = 0
  await session.transport.sendMessages(createMessage(MessageType.CHANNEL_WINDOW_ADJUST, session.recipient, bytesToAdd))
}

async function readData (session) {
  const message = await receiveSessionMessage(session)
  assertMessageType(message, MessageType.CHANNEL_DATA)
  const data = message.reader.readString()
  await consumeWindow(session, data.length)
  return data
}

/**
 * §6.5: opens a session and starts `subsystemName` in it.
 * @returns {Promise<Channel>}
 */
export async function openSubsystemChannel ({ transport, subsystemName }) {
  const session = await openSession(transport)
  const fields = [session.recipient, encodeText('subsystem'), encodeBoolean(true), encodeText(subsystemName)]
  await transport.sendMessages(createMessage(MessageType.CHANNEL_REQUEST, ...fields))

  const reply = await receiveSessionMessage(session)
  if (reply.type === MessageType.CHANNEL_FAILURE) {
    throw new AppError(RemoteErrorCode.SERVER_FAILED, `server refused subsystem ${subsystemName}`)
  }
  assertMessageType(reply, MessageType.CHANNEL_SUCCESS)
  return { read: () => readData(session), writeChunks: session.writer.writeChunks }
}
