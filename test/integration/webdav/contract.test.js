import { describeRemoteFsContract } from '#test/contracts/remote-fs-contract.js'
import { createWebDavClient } from '#test/support/webdav/client.js'
import { startDevelopmentWebDavServer } from '#test/support/webdav/servers.js'

describeRemoteFsContract('the development WebDAV server', async () => {
  const server = await startDevelopmentWebDavServer()
  return { ...await createWebDavClient(server), tree: server.tree }
})
