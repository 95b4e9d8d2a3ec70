import { CONNECT_TIMEOUT_MS } from '#protocols/remote-fs.js'
import { createClient } from './client.js'
import { createDirectory, fetchDirectory, listDirectory } from './directories.js'
import { downloadFile } from './download.js'
import { fetchPolicy } from './policy.js'
import { uploadFile } from './upload.js'

// Android's HTTP client runs five requests per host and queues the rest, where they would time out. One is kept for browsing.
const MAX_CONCURRENT_TRANSFERS = 4

/**
 * WebDAV (RFC 4918) over HTTPS with Basic authentication.
 * @returns {import('#protocols/remote-fs.js').RemoteFs}
 */
export function createWebDavRemoteFs ({ http, fileSystem, crypto }) {
  let client = null

  async function connectServer ({ signal, ...serverOptions }) {
    client = createClient(http, serverOptions)
    await fetchDirectory(client, { remotePath: [], signal, timeoutMs: CONNECT_TIMEOUT_MS })
  }

  return {
    maxConcurrentTransfers: MAX_CONCURRENT_TRANSFERS,
    connectServer,
    fetchPolicy: (options) => fetchPolicy(client, options),
    listDirectory: (options) => listDirectory(client, options),
    createDirectory: (options) => createDirectory(client, options),
    downloadFile: (options) => downloadFile(client, { ...options, fileSystem }),
    uploadFile: (options) => uploadFile(client, { ...options, crypto }),
    closeConnection: () => client?.close()
  }
}
