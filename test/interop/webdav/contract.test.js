import { describeRemoteFsContract } from '#test/contracts/remote-fs-contract.js'
import { createWebDavClient } from '#test/support/webdav/client.js'
import { startApache, startNginx, startRcloneWebDav } from '#test/support/webdav/servers.js'

const SERVERS = { 'Apache mod_dav': startApache, 'nginx with dav-ext': startNginx, 'rclone serve webdav': startRcloneWebDav }

for (const [serverName, startServer] of Object.entries(SERVERS)) {
  describeRemoteFsContract(serverName, async () => {
    const server = await startServer()
    return { ...await createWebDavClient(server), tree: server.tree }
  })
}
