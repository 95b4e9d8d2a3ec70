import { AuthorizationErrorCode } from '#core/authorization/index.js'
import { disconnectRequested, hostKeyAccepted, transferCancelled } from '#core/remote-browser/index.js'
import { RemoteErrorCode, selectServer, ServerProtocol } from '#core/servers/index.js'
import { LOOPBACK_ADDRESS } from '#dev/node/loopback.js'
import { createMemoryServer } from '#dev/stand-ins/memory-remote-fs.js'
import { POLICY_FILE_NAME } from '#protocols/remote-fs.js'
import { ErrorCode } from '#shared/errors.js'
import { deferNextCall } from '#test/support/defer-call.js'
import { createDiskTree } from '#test/support/disk-tree.js'
import { getTestCertificate } from '#test/support/https-server.js'
import { expectConsistentLibrary, readLibraryTree, storeItems } from '#test/support/library.js'
import {
  addServer, connectServer, downloadAllEntries, HOST_KEY, listDirectory, startConnectedDevice, uploadItems
} from '#test/support/servers.js'
import { startDevelopmentSftpServer } from '#test/support/ssh/development-server.js'
import { createDisconnectFault, startTcpProxy } from '#test/support/tcp-proxy.js'
import { startDevice } from '#test/support/test-device.js'
import { waitUntil } from '#test/support/wait-until.js'
import { CREDENTIALS } from '#test/support/webdav/client.js'
import { startDevelopmentWebDavServer } from '#test/support/webdav/servers.js'

async function startWebDavServer () {
  const { port, basePath, startDirectory } = await startDevelopmentWebDavServer()
  const connectOptions = { protocol: ServerProtocol.WEBDAV, host: LOOPBACK_ADDRESS, port, basePath, ...CREDENTIALS }
  return { tree: createDiskTree(startDirectory), connectOptions }
}

async function connectThroughProxy ({ startServer = startDevelopmentSftpServer, content = 'A' } = {}) {
  const server = await startServer()
  server.tree.writeFile('a.txt', content)
  const proxy = await startTcpProxy({ targetPort: server.connectOptions.port })
  const device = await startDevice({ trustedCertificate: (await getTestCertificate()).certificate })
  await connectServer(device, await addServer(device, { ...server.connectOptions, port: proxy.port }))
  return { device, server, proxy }
}

/** As after a firewall's idle timeout, the client learns of the loss only with its next request. */
function dropIdleConnection (proxy) {
  proxy.faults.toServer = (_chunk, link) => {
    proxy.faults.toServer = null
    link.disconnect()
  }
}

describe('after an idle connection is dropped', () => {
  test('a listing reconnects', async () => {
    const { device, proxy } = await connectThroughProxy()
    dropIdleConnection(proxy)

    expect((await listDirectory(device, [])).entries).toMatchObject([{ name: 'a.txt' }])
  })

  test('a download reconnects', async () => {
    const { device, proxy } = await connectThroughProxy()
    dropIdleConnection(proxy)

    await downloadAllEntries(device)

    expect(readLibraryTree(device)).toEqual({ 'a.txt': 'A' })
  })

  test('an upload reconnects', async () => {
    const { device, server, proxy } = await connectThroughProxy()
    dropIdleConnection(proxy)

    await uploadItems(device, Object.values(await storeItems(device, { 'b.txt': 'B' })))

    expect(server.tree.listNames('')).toEqual(['a.txt', 'b.txt'])
  })

  test('the policy of the new connection applies to the pending download', async () => {
    const { device, server, proxy } = await connectThroughProxy()
    server.tree.writeFile(POLICY_FILE_NAME, '{ "allowDownload": false }')
    dropIdleConnection(proxy)

    const toast = await downloadAllEntries(device)

    expect(toast).toMatchObject({ errorCode: AuthorizationErrorCode.FORBIDDEN_BY_POLICY, values: { count: 0 } })
  })
})

test.each([
  ['SFTP', startDevelopmentSftpServer],
  ['WebDAV', startWebDavServer]
])('a %s download that is interrupted mid-file leaves no row and no temporary file', async (_protocolName, startServer) => {
  const { device, proxy } = await connectThroughProxy({ startServer, content: Buffer.alloc(6_000_000) })
  proxy.faults.toClient = createDisconnectFault(5_990_000)

  expect(await downloadAllEntries(device)).toMatchObject({ errorCode: ErrorCode.CONNECTION_LOST })
  expect(readLibraryTree(device)).toEqual({})
  await expectConsistentLibrary(device)
})

test('closes the socket when the session ends', async () => {
  const { device, server } = await connectThroughProxy()

  device.dispatch(disconnectRequested())

  await expect(waitUntil(() => server.getConnectionCount() === 0)).resolves.toBe(true)
})

test('sends a refused password only once', async () => {
  const server = await startDevelopmentSftpServer()
  const device = await startDevice()

  const failure = await connectServer(device, await addServer(device, { ...server.connectOptions, password: 'wrong' }))

  expect(failure.code).toBe(RemoteErrorCode.AUTHENTICATION_FAILED)
  expect(server.authenticationRequests.filter(({ method }) => method !== 'none')).toHaveLength(1)
})

test('sends no further request once the password is refused during a session', async () => {
  const { device, server } = await startConnectedDevice()
  server.errorCode = RemoteErrorCode.AUTHENTICATION_FAILED
  await listDirectory(device, [])
  server.errorCode = null

  expect((await listDirectory(device, [])).failure.code).toBe(RemoteErrorCode.AUTHENTICATION_FAILED)
})

test('does not send a password again that was refused after its transfer was cancelled', async () => {
  const { device, server } = await startConnectedDevice({ files: { 'a.txt': 'A' } })
  const login = deferNextCall(device.services.keychain, 'getSecret')
  server.errorCode = ErrorCode.CONNECTION_LOST
  const download = downloadAllEntries(device)
  await login.waitForCall()
  device.dispatch(transferCancelled())
  await download
  Object.assign(server, { errorCode: null, password: 'changed', loginAttemptCount: 0 })
  login.releaseCall()
  await waitUntil(() => server.loginAttemptCount === 1)

  await listDirectory(device, [])

  expect(server.loginAttemptCount).toBe(1)
})

test('a dispatched acceptance does not replace a saved host key', async () => {
  const device = await startDevice({ protocols: { createRemoteFs: () => createMemoryServer().createRemoteFs(device.services) } })
  const serverId = await addServer(device, { hostKey: HOST_KEY })

  device.dispatch(hostKeyAccepted({ serverId, hostKey: { ...HOST_KEY, fingerprint: 'SHA256:changed' } }))
  await connectServer(device, serverId)

  expect(device.select(selectServer, serverId).hostKeyFingerprint).toBe(HOST_KEY.fingerprint)
})

test('hides the policy file in a listing', async () => {
  const { device } = await startConnectedDevice({ files: { [POLICY_FILE_NAME]: '{}', 'a.txt': 'A' } })

  expect((await listDirectory(device, [])).entries).toMatchObject([{ name: 'a.txt' }])
})
