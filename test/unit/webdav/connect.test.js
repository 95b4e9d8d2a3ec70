import { CONNECT_TIMEOUT_MS, RemoteErrorCode } from '#protocols/remote-fs.js'
import { ErrorCode } from '#shared/errors.js'
import { createMultistatusResponse, formatDirectory, formatFile } from '#test/support/webdav/responses.js'
import { createScriptedClient } from '#test/support/webdav/scripted-client.js'

const DIRECTORY_RESPONSE = createMultistatusResponse(formatDirectory('/dav/'))
const LOGIN_PAGE = '<!DOCTYPE html><html><body>Sign in</body></html>'

async function getFirstRequest (connectOverrides) {
  const { connectServer, requests } = await createScriptedClient(() => DIRECTORY_RESPONSE, connectOverrides)
  await Promise.allSettled([connectServer()])
  return requests[0]
}

async function connectWithResponse (response) {
  const { connectServer } = await createScriptedClient(() => response)
  await connectServer()
}

const createChallenge = (header) => ({ status: 401, headers: { 'www-authenticate': header } })

afterEach(() => jest.useRealTimers())

test.each([
  [{ basePath: '' }, 'https://files.example/'],
  [{ basePath: 'remote.php/webdav' }, 'https://files.example/remote.php/webdav/'],
  [{ basePath: '/dav/me@corp.example/' }, 'https://files.example/dav/me%40corp.example/'],
  [{ basePath: '//other.example/100% #1' }, 'https://files.example/other.example/100%25%20%231/'],
  [{ host: 'Files.Example', port: 80 }, 'https://files.example:80/dav/'],
  [{ host: '::1', port: 8443 }, 'https://[::1]:8443/dav/']
])('connects with %j to %s', async (connectOverrides, expectedUrl) => {
  expect((await getFirstRequest(connectOverrides)).url).toBe(expectedUrl)
})

test.each([
  'files.example@other.example', 'files.example/dav', 'http://files.example', 'a b', ''
])('sends nothing to host %j', async (host) => {
  expect(await getFirstRequest({ host })).toBeUndefined()
})

test('sends the credentials as UTF-8 with the first request (RFC 7617 section 2.1)', async () => {
  const { headers } = await getFirstRequest({ username: 'test', password: '123£' })
  expect(headers.Authorization).toBe('Basic dGVzdDoxMjPCow==')
})

test.each([
  ['a Basic challenge', RemoteErrorCode.AUTHENTICATION_FAILED, createChallenge('Negotiate, basic realm="Files"')],
  ['a 401 without a challenge', RemoteErrorCode.AUTHENTICATION_FAILED, { status: 401 }],
  ['a 403', RemoteErrorCode.ACCESS_DENIED, { status: 403 }],
  ['a 404', RemoteErrorCode.PATH_NOT_FOUND, { status: 404 }],
  ['a file', RemoteErrorCode.PATH_NOT_FOUND, createMultistatusResponse(formatFile('/dav'))],
  ['a 405', RemoteErrorCode.NOT_WEBDAV, { status: 405 }],
  ['an HTML login page', RemoteErrorCode.NOT_WEBDAV, { status: 200, body: LOGIN_PAGE }],
  ['an HTML body in a 207', RemoteErrorCode.NOT_WEBDAV, { status: 207, body: LOGIN_PAGE }],
  ['a redirect', RemoteErrorCode.NOT_WEBDAV, { status: 302, headers: { location: 'https://login.example/' } }],
  ['the answer of another origin', RemoteErrorCode.NOT_WEBDAV, { ...DIRECTORY_RESPONSE, url: 'http://files.example/dav/' }],
  ['a 401 after a redirect', RemoteErrorCode.NOT_WEBDAV, { status: 401, url: 'https://files.example/other/' }],
  ['a 503', RemoteErrorCode.SERVER_FAILED, { status: 503 }]
])('reports %s as %s', async (_description, code, response) => {
  await expect(connectWithResponse(response)).rejects.toMatchObject({ code })
})

test.each([
  ['Digest realm="Files, Basic plan", qop="auth", algorithm=MD5', ['Digest']],
  ['Negotiate, NTLM', ['Negotiate', 'NTLM']]
])('names the unsupported methods of the challenge %s', async (header, methods) => {
  await expect(connectWithResponse(createChallenge(header)))
    .rejects.toMatchObject({ code: RemoteErrorCode.UNSUPPORTED_AUTHENTICATION, details: { methods } })
})

test('sends a refused password only once', async () => {
  const { connectServer, requests } = await createScriptedClient(() => createChallenge('Basic'))
  await Promise.allSettled([connectServer()])
  expect(requests).toHaveLength(1)
})

test('reports an unresponsive server as unreachable after exactly CONNECT_TIMEOUT_MS', async () => {
  const { connectServer } = await createScriptedClient(() => null)
  const handleError = jest.fn()
  jest.useFakeTimers()
  connectServer().catch(handleError)

  await jest.advanceTimersByTimeAsync(CONNECT_TIMEOUT_MS - 1)
  expect(handleError).not.toHaveBeenCalled()
  await jest.advanceTimersByTimeAsync(1)
  expect(handleError).toHaveBeenCalledWith(expect.objectContaining({ code: ErrorCode.UNREACHABLE }))
})

test('leaves no timer after a response', async () => {
  const { connectServer } = await createScriptedClient(() => DIRECTORY_RESPONSE)
  jest.useFakeTimers()
  await connectServer()
  expect(jest.getTimerCount()).toBe(0)
})
