import { generateHostKey, getPublicHostKey } from '#dev/servers/sftp-server.js'
import { RemoteErrorCode } from '#protocols/remote-fs.js'
import { startOpenSsh } from '#test/support/ssh/interop-servers.js'
import { connectClient } from '#test/support/ssh/sftp-client.js'
import { waitUntil } from '#test/support/wait-until.js'

/** Resolves to the method of each authentication request that sshd logs for one failed connection. */
async function getRequestedMethods (connectOptions) {
  const server = await startOpenSsh({ settings: { LogLevel: 'DEBUG1' } })
  await expect(connectClient(server, connectOptions)).rejects.toThrow()
  await waitUntil(() => /Connection (closed|reset) by .*\[preauth\]/.test(server.getOutput()))
  return [...server.getOutput().matchAll(/userauth-request .* method (\S+)/g)].map(([, method]) => method)
}

test.each([
  ['unknown', null],
  ['changed', getPublicHostKey(generateHostKey())]
])('sends no authentication request when the host key is %s', async (_description, hostKey) => {
  expect(await getRequestedMethods({ hostKey })).toEqual([])
})

test('sends a wrong password once', async () => {
  expect(await getRequestedMethods({ password: 'wrong' })).toEqual(['none', 'password'])
})

test('reports a wrong password that the server answers by disconnecting', async () => {
  const server = await startOpenSsh({ settings: { MaxAuthTries: '1' } })
  const pendingConnection = connectClient(server, { password: 'wrong' })
  await expect(pendingConnection).rejects.toMatchObject({ code: RemoteErrorCode.AUTHENTICATION_FAILED })
})

test.each([
  ['accepts only public keys', 'publickey'],
  ['requires a public key after the password', 'password,publickey']
])('names the method of a server that %s', async (_description, methods) => {
  await expect(connectClient(await startOpenSsh({ settings: { AuthenticationMethods: methods } })))
    .rejects.toMatchObject({ code: RemoteErrorCode.UNSUPPORTED_AUTHENTICATION, details: { methods: ['publickey'] } })
})
