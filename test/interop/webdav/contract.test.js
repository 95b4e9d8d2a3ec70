import { describeRemoteFsContract } from '#test/contracts/remote-fs-contract.js'
import { createDiskTree } from '#test/support/disk-tree.js'
import { createWebDavClient } from '#test/support/webdav/client.js'
import { startApache, startNginx, startRclone } from '#test/support/webdav/servers.js'

const SERVERS = { 'Apache mod_dav': startApache, 'nginx with dav-ext': startNginx, 'rclone serve webdav': startRclone }

for (const [serverName, startServer] of Object.entries(SERVERS)) {
  describeRemoteFsContract(serverName, async () => {
    const server = await startServer()
    const tree = createDiskTree(server.startDirectory)

    function writeFile (path, content) {
      tree.writeFile(path, content)
      server.grantAccess?.()
    }

    return { ...await createWebDavClient(server), tree: { ...tree, writeFile } }
  })
}
