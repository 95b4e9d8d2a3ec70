import { randomBytes, randomUUID } from 'node:crypto'
import fc from 'fast-check'

import { ErrorCode } from '#shared/errors.js'
import { createDiskTree } from '#test/support/disk-tree.js'
import { getPropertyOptions } from '#test/support/property-options.js'
import { downloadText, uploadContent } from '#test/support/remote-files.js'
import { cutAfter, startTcpProxy } from '#test/support/tcp-proxy.js'
import { createWebDavClient } from '#test/support/webdav/client.js'
import { startDevelopmentServer } from '#test/support/webdav/servers.js'

const CONTENT = randomBytes(100_000).toString('hex')

/** Calls `checkTransfer` for random offsets, each time with a RemoteFs whose connection is cut at that offset in `direction`. */
async function assertForCutOffsets (direction, checkTransfer) {
  const server = await startDevelopmentServer()
  const tree = createDiskTree(server.startDirectory)
  await fc.assert(fc.asyncProperty(fc.nat(CONTENT.length), async (offset) => {
    const { port, faults } = await startTcpProxy({ targetPort: server.port })
    const { remoteFs, connectOptions } = await createWebDavClient({ ...server, port })
    await remoteFs.connectServer(connectOptions)
    faults[direction] = cutAfter(offset)
    await checkTransfer({ remoteFs, tree, faults, name: randomUUID() })
  }), getPropertyOptions(10))
}

test('rejects a download whose connection is cut', async () => {
  await assertForCutOffsets('toClient', async ({ remoteFs, tree, name }) => {
    tree.writeFile(name, CONTENT)
    await expect(downloadText(remoteFs, { remotePath: [name] })).rejects.toMatchObject({ code: ErrorCode.CONNECTION_LOST })
  })
})

test('leaves nothing under the final name when an upload is cut', async () => {
  await assertForCutOffsets('toServer', async ({ remoteFs, tree, name }) => {
    await expect(uploadContent(remoteFs, { remotePath: [name], content: CONTENT }))
      .rejects.toMatchObject({ code: ErrorCode.CONNECTION_LOST })
    expect(tree.listNames('')).not.toContain(name)
  })
})

test('stores identical content when a cut upload is repeated', async () => {
  await assertForCutOffsets('toServer', async ({ remoteFs, tree, faults, name }) => {
    await Promise.allSettled([uploadContent(remoteFs, { remotePath: [name], content: CONTENT })])
    faults.toServer = null
    await uploadContent(remoteFs, { remotePath: [name], content: CONTENT })
    expect(tree.readFile(name).toString()).toBe(CONTENT)
  })
})
