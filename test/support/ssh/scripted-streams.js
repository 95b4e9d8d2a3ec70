// Stand-ins for one layer below the code under test. Each replays its input and then reports a lost connection.
import { createWireReader } from '#protocols/ssh/wire.js'
import { AppError, ErrorCode } from '#shared/errors.js'

function createReplay (values) {
  const remainingValues = [...values]
  return async () => {
    if (remainingValues.length === 0) throw new AppError(ErrorCode.CONNECTION_LOST, 'script has ended')
    return remainingValues.shift()
  }
}

function parseMessage (message) {
  const payload = Buffer.concat(message)
  const reader = createWireReader(payload)
  return { type: reader.readByte(), reader, payload }
}

export function createScriptedConnection (chunks) {
  return { read: createReplay(chunks), write: async () => {} }
}

export function createScriptedTransport (messages) {
  const sentMessages = []
  return {
    sentMessages,
    receiveMessage: createReplay(messages.map(parseMessage)),
    sendMessages: async (...newMessages) => { sentMessages.push(...newMessages.map(parseMessage)) }
  }
}
