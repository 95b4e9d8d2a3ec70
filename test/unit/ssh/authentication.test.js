import { RemoteErrorCode } from '#protocols/remote-fs.js'
import { authenticateUser } from '#protocols/ssh/authentication.js'
import { createMessage, MessageType } from '#protocols/ssh/messages.js'
import { encodeBoolean, encodeNameList, encodeText, encodeUint32 } from '#protocols/ssh/wire.js'
import { getErrorCode } from '#shared/errors.js'
import { createScriptedTransport } from '#test/support/ssh/scripted-streams.js'

const { AUTHENTICATION_FAILED, UNSUPPORTED_AUTHENTICATION } = RemoteErrorCode
const PASSWORD = 'correct horse'
const SUCCESS = createMessage(MessageType.USERAUTH_SUCCESS)
const BOTH_METHODS = createFailure(['keyboard-interactive', 'password'])
const INTERACTIVE_ONLY = createFailure(['keyboard-interactive'])
const PUBLIC_KEY_ONLY = createFailure(['publickey'])
const PASSWORD_PROMPT = createInfoRequest(['Password: '])

function createFailure (methods, { isPartialSuccess = false } = {}) {
  return createMessage(MessageType.USERAUTH_FAILURE, encodeNameList(methods), encodeBoolean(isPartialSuccess))
}

function createInfoRequest (prompts, { isEchoed = false } = {}) {
  const promptFields = prompts.flatMap((prompt) => [encodeText(prompt), encodeBoolean(isEchoed)])
  const [name, instruction, languageTag] = ['', '', ''].map(encodeText)
  const promptCount = encodeUint32(prompts.length)
  return createMessage(MessageType.USERAUTH_INFO_REQUEST, name, instruction, languageTag, promptCount, ...promptFields)
}

/** The first of `replies` answers the "none" request. */
async function runAuthentication (...replies) {
  const transport = createScriptedTransport([createMessage(MessageType.SERVICE_ACCEPT), ...replies])
  const errorCode = await authenticateUser({ transport, username: 'alice', password: PASSWORD }).then(() => null, getErrorCode)
  return { errorCode, passwordCount: transport.sentMessages.filter(({ payload }) => payload.includes(PASSWORD)).length }
}

test('sends no password to a server that requires none', async () => {
  expect(await runAuthentication(SUCCESS)).toEqual({ errorCode: null, passwordCount: 0 })
})

test('sends no password to a server that accepts only public keys', async () => {
  expect(await runAuthentication(PUBLIC_KEY_ONLY)).toEqual({ errorCode: UNSUPPORTED_AUTHENTICATION, passwordCount: 0 })
})

describe('password', () => {
  test('skips banners', async () => {
    const banner = createMessage(MessageType.USERAUTH_BANNER, encodeText('Welcome'), encodeText(''))
    expect(await runAuthentication(banner, BOTH_METHODS, banner, SUCCESS)).toEqual({ errorCode: null, passwordCount: 1 })
  })

  test('does not retry a refused password through another method', async () => {
    expect(await runAuthentication(BOTH_METHODS, BOTH_METHODS, PASSWORD_PROMPT, SUCCESS))
      .toEqual({ errorCode: AUTHENTICATION_FAILED, passwordCount: 1 })
  })

  test('reports an expired password as refused', async () => {
    expect(await runAuthentication(BOTH_METHODS, createMessage(MessageType.USERAUTH_PASSWD_CHANGEREQ)))
      .toEqual({ errorCode: AUTHENTICATION_FAILED, passwordCount: 1 })
  })

  test('reports a required second factor as unsupported', async () => {
    expect(await runAuthentication(BOTH_METHODS, createFailure(['publickey'], { isPartialSuccess: true })))
      .toEqual({ errorCode: UNSUPPORTED_AUTHENTICATION, passwordCount: 1 })
  })
})

describe('keyboard-interactive', () => {
  test('answers the requests without prompts that PAM sends', async () => {
    expect(await runAuthentication(INTERACTIVE_ONLY, createInfoRequest([]), PASSWORD_PROMPT, createInfoRequest([]), SUCCESS))
      .toEqual({ errorCode: null, passwordCount: 1 })
  })

  test('does not answer a repeated password prompt', async () => {
    expect(await runAuthentication(INTERACTIVE_ONLY, PASSWORD_PROMPT, PASSWORD_PROMPT))
      .toEqual({ errorCode: AUTHENTICATION_FAILED, passwordCount: 1 })
  })

  test('reports a prompt for a one-time code as unsupported', async () => {
    expect(await runAuthentication(INTERACTIVE_ONLY, PASSWORD_PROMPT, createInfoRequest(['Verification code: '])))
      .toEqual({ errorCode: UNSUPPORTED_AUTHENTICATION, passwordCount: 1 })
  })

  test.each([
    ['an echoed prompt', createInfoRequest(['Token serial: '], { isEchoed: true })],
    ['two prompts', createInfoRequest(['Password: ', 'PIN: '])],
    ['a refusal without a prompt', INTERACTIVE_ONLY]
  ])('sends no password after %s', async (_description, reply) => {
    expect(await runAuthentication(INTERACTIVE_ONLY, reply)).toEqual({ errorCode: UNSUPPORTED_AUTHENTICATION, passwordCount: 0 })
  })
})
