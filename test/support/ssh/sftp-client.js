import { createSftpRemoteFs } from '#protocols/sftp/index.js'
import { createTemporaryDirectory, registerCleanup } from '#test/support/cleanup.js'
import { createNodeServices } from '#test/support/node-services.js'
import { startTcpProxy } from '#test/support/tcp-proxy.js'

/** An unconnected SFTP RemoteFs that is closed after the current test. `overrideServices` returns the services to replace. */
export function createSftpClient (overrideServices) {
  const services = createNodeServices({ rootDirectory: createTemporaryDirectory() })
  const remoteFs = createSftpRemoteFs({ ...services, ...overrideServices?.(services) })
  registerCleanup(remoteFs.closeConnection)
  return remoteFs
}

export async function connectClient (server, { overrideServices, ...connectOptions } = {}) {
  const remoteFs = createSftpClient(overrideServices)
  await remoteFs.connectServer({ ...server.connectOptions, ...connectOptions })
  return remoteFs
}

/** Returns `server` with a `proxy` that its `connectOptions` lead through. */
export async function addProxy (server, proxyOptions) {
  const proxy = await startTcpProxy({ targetPort: server.connectOptions.port, ...proxyOptions })
  return { ...server, proxy, connectOptions: { ...server.connectOptions, port: proxy.port } }
}
