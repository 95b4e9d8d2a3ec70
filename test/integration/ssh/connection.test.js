import ssh2 from 'ssh2'

import { generateHostKey, getPublicHostKey } from '#dev/servers/sftp-server.js'
import { CONNECT_TIMEOUT_MS, RemoteErrorCode } from '#protocols/remote-fs.js'
import { ErrorCode } from '#shared/errors.js'
import { startDevelopmentSftpServer } from '#test/support/ssh/development-server.js'
import { addProxy, connectClient } from '#test/support/ssh/sftp-client.js'
import { createStallFault } from '#test/support/tcp-proxy.js'
import { waitUntil } from '#test/support/wait-until.js'

const generateEcdsaKey = () => ssh2.utils.generateKeyPairSync('ecdsa', { bits: 256 }).private

afterEach(() => { jest.useRealTimers() })

describe.each([
  ['an unknown host key', null, RemoteErrorCode.HOST_KEY_UNKNOWN],
  ['a changed host key', getPublicHostKey(generateHostKey()), RemoteErrorCode.HOST_KEY_CHANGED],
  ['a host key of another type than the saved one', getPublicHostKey(generateEcdsaKey()), RemoteErrorCode.HOST_KEY_CHANGED]
])('%s', (_description, hostKey, expectedCode) => {
  test('is reported with its fingerprint', async () => {
    const server = await startDevelopmentSftpServer()
    await expect(connectClient(server, { hostKey })).rejects.toMatchObject({ code: expectedCode, details: server.publicHostKey })
  })

  test('ends the connection before any authentication request', async () => {
    const server = await startDevelopmentSftpServer()
    await Promise.allSettled([connectClient(server, { hostKey })])
    await waitUntil(() => server.getConnectionCount() === 0)
    expect(server.authenticationRequests).toEqual([])
  })
})

test('connects to a server that has gained a preferred key type', async () => {
  const savedKey = generateEcdsaKey()
  const server = await startDevelopmentSftpServer({ hostKey: [generateHostKey(), savedKey] })
  await expect(connectClient(server, { hostKey: getPublicHostKey(savedKey) })).resolves.toBeDefined()
})

test('signs in to a server that offers only keyboard-interactive', async () => {
  const server = await startDevelopmentSftpServer({ authenticationMethods: ['keyboard-interactive'] })
  await expect(connectClient(server)).resolves.toBeDefined()
})

test.each([
  [['keyboard-interactive', 'password'], 'password'],
  [['keyboard-interactive'], 'keyboard-interactive']
])('sends a wrong password once to a server that offers %j', async (authenticationMethods, expectedMethod) => {
  const server = await startDevelopmentSftpServer({ authenticationMethods })
  const pendingConnection = connectClient(server, { password: 'wrong' })
  await expect(pendingConnection).rejects.toMatchObject({ code: RemoteErrorCode.AUTHENTICATION_FAILED })
  expect(server.authenticationRequests.map(({ method }) => method)).toEqual(['none', expectedMethod])
})

describe('an unresponsive server', () => {
  /** Resolves when the proxy has begun to withhold the server's bytes. */
  async function startStalledConnection ({ forwardedBytes = 0, signal } = {}) {
    const server = await addProxy(await startDevelopmentSftpServer())
    const onStall = jest.fn()
    server.proxy.faults.toClient = createStallFault(forwardedBytes, onStall)
    const connectPromise = connectClient(server, { signal })
    await waitUntil(() => onStall.mock.calls.length > 0)
    return { connectPromise }
  }

  test.each([0, 500])('is unreachable after CONNECT_TIMEOUT_MS when it stops after %i bytes', async (forwardedBytes) => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] })
    const { connectPromise } = await startStalledConnection({ forwardedBytes })
    jest.advanceTimersByTime(CONNECT_TIMEOUT_MS)
    await expect(connectPromise).rejects.toMatchObject({ code: ErrorCode.UNREACHABLE })
  })

  test('does not delay a cancellation', async () => {
    const controller = new AbortController()
    const { connectPromise } = await startStalledConnection({ signal: controller.signal })
    controller.abort(new Error('cancelled'))
    await expect(connectPromise).rejects.toBe(controller.signal.reason)
  })
})
