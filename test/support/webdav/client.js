import crypto from 'node:crypto'

import { LOOPBACK_ADDRESS } from '#dev/node/loopback.js'
import { createNodeFileSystem } from '#dev/node/node-file-system.js'
import { createNodeHttp } from '#dev/node/node-http.js'
import { createWebDavRemoteFs } from '#protocols/webdav/index.js'
import { createTemporaryDirectory, registerCleanup } from '#test/support/cleanup.js'
import { getTestCertificate } from '#test/support/https-server.js'

export const CREDENTIALS = Object.freeze({ username: 'alice', password: 'pä:ss wörd' })

/** A RemoteFs that trusts the test certificate, and the options that connect it to the server on `port`. */
export async function createWebDavClient ({ port, basePath = '', http }) {
  const { certificate } = await getTestCertificate()
  const remoteFs = createWebDavRemoteFs({
    crypto,
    fileSystem: createNodeFileSystem(createTemporaryDirectory()),
    http: http ?? createNodeHttp({ trustedCertificate: certificate })
  })
  registerCleanup(remoteFs.closeConnection)
  return { remoteFs, connectOptions: { host: LOOPBACK_ADDRESS, port, basePath, hostKey: null, ...CREDENTIALS } }
}
