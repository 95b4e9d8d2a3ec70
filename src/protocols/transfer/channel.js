// Closing a Connection may lose its last bytes. So the end that sends a final message keeps reading,
// and the end that reads it closes.
import { noop } from 'es-toolkit'

import { rejectOnAbort } from '#shared/abort.js'
import { AppError } from '#shared/errors.js'
import { FrameType } from './frames.js'
import { addHeartbeat } from './heartbeat.js'
import { AUTHENTICATION_TIMEOUT_MS, LINGER_TIMEOUT_MS } from './limits.js'
import { createMessageStream } from './message-stream.js'
import { createProtocolError, getReason, TransferReason } from './reasons.js'

const ABORT_TYPES = [FrameType.REJECT, FrameType.ABORT]
const FINAL_TYPES = [...ABORT_TYPES, FrameType.DECLINE, FrameType.CONFIRM]

/** The life cycle of one connection. Once the channel ends, `signal` is aborted and reads reject with its reason. */
export function createChannel (transportConnection) {
  const connection = addHeartbeat(transportConnection)
  const stream = createMessageStream(connection)
  const controller = new AbortController()
  const { signal } = controller
  let closeTimer = setTimeout(close, AUTHENTICATION_TIMEOUT_MS)
  let pendingRead = null
  let resolveClosed
  const closed = new Promise((resolve) => { resolveClosed = resolve })

  function close () {
    controller.abort(new AppError(TransferReason.CONNECTION_LOST, 'channel is closed'))
    clearTimeout(closeTimer)
    connection.close()
    resolveClosed()
  }

  async function receiveMessage () {
    const { type, body } = await stream.readMessage()
    if (!ABORT_TYPES.includes(type)) return { type, body }
    controller.abort(new AppError(body.reason, `remote end aborted with reason ${body.reason}`))
    close()
    throw signal.reason
  }

  async function peekMessage (expectedTypes) {
    pendingRead ??= receiveMessage()
    const message = await rejectOnAbort(pendingRead, signal)
    if (expectedTypes.includes(message.type)) return message
    throw createProtocolError(`frame type ${message.type} is not in expectedTypes [${expectedTypes}]`)
  }

  async function readMessage (...expectedTypes) {
    signal.throwIfAborted()
    return peekMessage(expectedTypes).finally(() => {
      // After an abort the read may still be pending, and `discardMessages` waits for it.
      signal.throwIfAborted()
      pendingRead = null
    })
  }

  /** Waits for `promise` while the other end has nothing to send, and rejects if the channel ends first. */
  async function waitWhileIdle (promise) {
    signal.throwIfAborted()
    return Promise.race([promise, peekMessage([])])
  }

  function sendMessage (type, body = {}) {
    // The reader reports a closed connection, after any final message that tells why.
    if (!signal.aborted) stream.writeMessage(type, body).catch(noop)
  }

  async function sendData (parts) {
    signal.throwIfAborted()
    await stream.writeData(parts)
  }

  /** Ends early on a final message, because both ends may have sent one at the same time. */
  async function discardMessages () {
    let message = await (pendingRead ?? receiveMessage())
    while (!FINAL_TYPES.includes(message.type)) message = await receiveMessage()
  }

  async function discardBytes () {
    while (true) await connection.read()
  }

  function sendFinalMessage (type, body, error = new AppError(TransferReason.CONNECTION_LOST, 'channel is closing')) {
    if (signal.aborted) return
    sendMessage(type, body)
    controller.abort(error)
    clearTimeout(closeTimer)
    closeTimer = setTimeout(close, LINGER_TIMEOUT_MS)
    discardMessages().catch(discardBytes).then(close, close)
  }

  /** Ends the channel with `error`, and tells the other end its reason. */
  function abort (error) {
    const reason = getReason(error)
    if (reason === TransferReason.CONNECTION_LOST && !signal.aborted) close()
    else sendFinalMessage(stream.canEncrypt() ? FrameType.ABORT : FrameType.REJECT, { reason }, error)
  }

  function markAuthenticated () {
    signal.throwIfAborted()
    clearTimeout(closeTimer)
    stream.markAuthenticated()
  }

  return {
    signal,
    closed,
    readMessage,
    waitWhileIdle,
    sendMessage,
    sendData,
    sendFinalMessage,
    setCiphers: stream.setCiphers,
    markAuthenticated,
    abort,
    close
  }
}
