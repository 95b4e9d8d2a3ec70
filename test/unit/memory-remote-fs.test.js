import { createNodeFileSystem } from '#dev/node/node-file-system.js'
import { createMemoryServer } from '#dev/stand-ins/memory-remote-fs.js'
import { describeRemoteFsContract } from '#test/contracts/remote-fs-contract.js'
import { createTemporaryDirectory } from '#test/support/cleanup.js'

describeRemoteFsContract('the memory server', async () => {
  const { createRemoteFs, tree, username, password } = createMemoryServer({ latencyMs: 1 })
  const remoteFs = createRemoteFs({ fileSystem: createNodeFileSystem(createTemporaryDirectory()) })
  return { remoteFs, tree, connectOptions: { basePath: '', username, password, hostKey: null } }
})
