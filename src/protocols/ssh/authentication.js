// User authentication, RFC 4252. The password is sent at most once, because each refusal counts towards an account lockout.
import { RemoteErrorCode } from '#protocols/remote-fs.js'
import { AppError } from '#shared/errors.js'
import { assertMessageType, createMessage, MessageType } from './messages.js'
import { encodeBoolean, encodeText, encodeUint32 } from './wire.js'

const Method = Object.freeze({ NONE: 'none', PASSWORD: 'password', KEYBOARD_INTERACTIVE: 'keyboard-interactive' })

function createRefusedError (message, options) {
  return new AppError(RemoteErrorCode.AUTHENTICATION_FAILED, message, options)
}

function createUnsupportedError (message, methods) {
  return new AppError(RemoteErrorCode.UNSUPPORTED_AUTHENTICATION, `${message}; methods: ${methods}`, { details: { methods } })
}

/** §5: the fields that every authentication request starts with. */
function createRequest (username, method, ...fields) {
  return createMessage(MessageType.USERAUTH_REQUEST, ...[username, 'ssh-connection', method].map(encodeText), ...fields)
}

/** RFC 4256 §3.4. */
function createInfoResponse (responses) {
  return createMessage(MessageType.USERAUTH_INFO_RESPONSE, encodeUint32(responses.length), ...responses.map(encodeText))
}

/** Resolves to the reply. §5.4: banners may precede it. */
async function sendRequest (transport, message) {
  await transport.sendMessages(message)
  while (true) {
    const reply = await transport.receiveMessage()
    if (reply.type !== MessageType.USERAUTH_BANNER) return reply
  }
}

/** §4: a server at its attempt limit refuses by disconnecting. Reported as a lost connection, that would cause a retry. */
async function sendPassword (transport, message) {
  try {
    return await sendRequest(transport, message)
  } catch (error) {
    const isDisconnect = error.details?.disconnectReason !== undefined
    throw isDisconnect ? createRefusedError('server answered the password with DISCONNECT', { cause: error }) : error
  }
}

/** §5.1: a failure lists the methods that can continue. */
function readFailure (reply) {
  assertMessageType(reply, MessageType.USERAUTH_FAILURE)
  return { methods: reply.reader.readNameList(), isPartialSuccess: reply.reader.readBoolean() }
}

function assertPasswordAccepted (reply) {
  if (reply.type === MessageType.USERAUTH_SUCCESS) return
  const { methods, isPartialSuccess } = readFailure(reply)
  if (isPartialSuccess) throw createUnsupportedError('server requires a second factor', methods)
  throw createRefusedError('server refused the username or password')
}

/** §8: the "password" method. */
async function authenticateWithPassword ({ transport, username, password }) {
  const isPasswordChange = false
  const request = createRequest(username, Method.PASSWORD, encodeBoolean(isPasswordChange), encodeText(password))
  const reply = await sendPassword(transport, request)
  if (reply.type === MessageType.USERAUTH_PASSWD_CHANGEREQ) throw createRefusedError('password has expired')
  assertPasswordAccepted(reply)
}

/** RFC 4256 §3.2. Returns null for a request without prompts. Only a single prompt without echo can ask for a password. */
function readPasswordPrompt ({ reader }) {
  reader.readString() // name
  reader.readString() // instruction
  reader.readString() // language tag
  const promptCount = reader.readUint32()
  if (promptCount === 0) return null
  const prompt = reader.readText()
  const isEchoed = reader.readBoolean()
  if (promptCount === 1 && !isEchoed) return prompt
  const message = `request with promptCount ${promptCount} and isEchoed ${isEchoed} is not a password prompt`
  throw createUnsupportedError(message, [Method.KEYBOARD_INTERACTIVE])
}

/** RFC 4256 §3.1 to §3.4, with no language tag and no submethods. */
async function authenticateInteractively ({ transport, username, password }) {
  let answeredPrompt = null
  let reply = await sendRequest(transport, createRequest(username, Method.KEYBOARD_INTERACTIVE, encodeText(''), encodeText('')))
  while (reply.type === MessageType.USERAUTH_INFO_REQUEST) {
    const prompt = readPasswordPrompt(reply)
    if (prompt === null) {
      reply = await sendRequest(transport, createInfoResponse([]))
    } else if (answeredPrompt === null) {
      answeredPrompt = prompt
      reply = await sendPassword(transport, createInfoResponse([password]))
    } else if (prompt === answeredPrompt) {
      throw createRefusedError('server repeated the password prompt')
    } else {
      throw createUnsupportedError('server sent another prompt after the password', [Method.KEYBOARD_INTERACTIVE])
    }
  }
  if (answeredPrompt === null && reply.type === MessageType.USERAUTH_FAILURE) {
    throw createUnsupportedError('server sent no password prompt', readFailure(reply).methods)
  }
  assertPasswordAccepted(reply)
}

export async function authenticateUser ({ transport, username, password }) {
  // RFC 4253 §10.
  const serviceReply = await sendRequest(transport, createMessage(MessageType.SERVICE_REQUEST, encodeText('ssh-userauth')))
  assertMessageType(serviceReply, MessageType.SERVICE_ACCEPT)

  // §5.2: the "none" request asks which methods the server offers.
  const reply = await sendRequest(transport, createRequest(username, Method.NONE))
  if (reply.type === MessageType.USERAUTH_SUCCESS) return
  const { methods } = readFailure(reply)
  if (methods.includes(Method.PASSWORD)) return authenticateWithPassword({ transport, username, password })
  if (methods.includes(Method.KEYBOARD_INTERACTIVE)) return authenticateInteractively({ transport, username, password })
  throw createUnsupportedError('server accepts no password', methods)
}
