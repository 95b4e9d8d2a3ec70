import { chmodSync } from 'node:fs'
import { range } from 'es-toolkit'

import { RemoteErrorCode } from '#protocols/remote-fs.js'
import { createDiskTree } from '#test/support/disk-tree.js'
import { downloadText, listEntryNames, uploadContent } from '#test/support/remote-files.js'
import { startOpenSsh } from '#test/support/ssh/interop-servers.js'
import { addProxy, connectClient } from '#test/support/ssh/sftp-client.js'
import { createDisconnectFault } from '#test/support/tcp-proxy.js'

test('lists a directory that takes many READDIR responses', async () => {
  const server = await startOpenSsh()
  const names = range(1500).map((index) => `${index}.txt`)
  // `server.tree` would run chown after each file.
  const tree = createDiskTree(server.directory)
  for (const name of names) tree.writeFile(name, '')
  const remoteFs = await connectClient(server)
  expect((await listEntryNames(remoteFs)).toSorted()).toEqual(names.toSorted())
})

test('reports an unreadable file', async () => {
  const server = await startOpenSsh()
  server.tree.writeFile('a.txt', 'text')
  chmodSync(`${server.directory}/a.txt`, 0o000)
  await expect(downloadText(await connectClient(server), { remotePath: ['a.txt'] }))
    .rejects.toMatchObject({ code: RemoteErrorCode.ACCESS_DENIED })
})

test('reports an upload to a read-only server', async () => {
  const remoteFs = await connectClient(await startOpenSsh({ settings: { ForceCommand: 'internal-sftp -R' } }))
  await expect(uploadContent(remoteFs, { remotePath: ['a.txt'], content: 'text' }))
    .rejects.toMatchObject({ code: RemoteErrorCode.ACCESS_DENIED })
})

test('reports a server that allows no session', async () => {
  await expect(connectClient(await startOpenSsh({ settings: { MaxSessions: '0' } })))
    .rejects.toMatchObject({ code: RemoteErrorCode.SERVER_FAILED })
})

test('leaves only a temporary file when the connection is lost during an upload', async () => {
  const server = await addProxy(await startOpenSsh())
  const remoteFs = await connectClient(server)
  server.proxy.faults.toServer = createDisconnectFault(1_000_000)
  await Promise.allSettled([uploadContent(remoteFs, { remotePath: ['a.bin'], content: Buffer.alloc(2_000_000) })])
  expect(server.tree.listNames('')).toEqual([expect.stringMatching(/^handout-upload-.*\.tmp$/)])
})
