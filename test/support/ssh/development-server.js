import { join } from 'node:path'

import { LOOPBACK_ADDRESS } from '#dev/node/loopback.js'
import { startSftpServer } from '#dev/servers/sftp-server.js'
import { createTemporaryDirectory, registerCleanup } from '#test/support/cleanup.js'
import { createDiskTree } from '#test/support/disk-tree.js'

const CREDENTIALS = Object.freeze({ username: 'alice', password: 'pässword 🔑' })

/** Takes the options of `startSftpServer`. `directory` and `tree` are the server's root. */
export async function startDevelopmentSftpServer ({ homeDirectory = '/', ...options } = {}) {
  const directory = join(createTemporaryDirectory(), 'root')
  const tree = createDiskTree(directory)
  tree.createDirectory(homeDirectory)
  const server = await startSftpServer({ rootDirectory: directory, homeDirectory, ...CREDENTIALS, ...options })
  registerCleanup(server.close)
  const { port, publicHostKey: hostKey } = server
  const connectOptions = { host: LOOPBACK_ADDRESS, port, basePath: '', hostKey, ...CREDENTIALS }
  return { ...server, directory, tree, connectOptions }
}
