import { describeRemoteFsContract } from '#test/contracts/remote-fs-contract.js'
import { createWebDavClient } from '#test/support/webdav/client.js'
import { startDevelopmentServer } from '#test/support/webdav/servers.js'

describeRemoteFsContract('the development WebDAV server', async () => {
  const server = await startDevelopmentServer()
  return { ...await createWebDavClient(server), tree: server.tree }
})
