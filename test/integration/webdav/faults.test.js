import { randomBytes, randomUUID } from 'node:crypto'
import fc from 'fast-check'

import { ErrorCode } from '#shared/errors.js'
import { getPropertyOptions } from '#test/support/property-options.js'
import { downloadText, uploadContent } from '#test/support/remote-files.js'
import { runUntilTimeout } from '#test/support/stalled-connection.js'
import { createDisconnectFault, startTcpProxy } from '#test/support/tcp-proxy.js'
import { createWebDavClient } from '#test/support/webdav/client.js'
import { startDevelopmentWebDavServer } from '#test/support/webdav/servers.js'

const CONTENT = randomBytes(100_000).toString('hex')

/** Calls `checkTransfer` for random offsets, each time with a new RemoteFs whose connection has no fault yet. */
async function assertForOffsets (checkTransfer) {
  const server = await startDevelopmentWebDavServer()
  await fc.assert(fc.asyncProperty(fc.nat(CONTENT.length), async (offset) => {
    const { port, faults } = await startTcpProxy({ targetPort: server.port })
    const { remoteFs, connectOptions } = await createWebDavClient({ ...server, port })
    await remoteFs.connectServer(connectOptions)
    await checkTransfer({ remoteFs, tree: server.tree, faults, offset, name: randomUUID() })
  }), getPropertyOptions(10))
}

function assertForDisconnectOffsets (direction, checkTransfer) {
  return assertForOffsets((context) => {
    context.faults[direction] = createDisconnectFault(context.offset)
    return checkTransfer(context)
  })
}

test('rejects a download whose connection is lost', async () => {
  await assertForDisconnectOffsets('toClient', async ({ remoteFs, tree, name }) => {
    tree.writeFile(name, CONTENT)
    await expect(downloadText(remoteFs, { remotePath: [name] })).rejects.toMatchObject({ code: ErrorCode.CONNECTION_LOST })
  })
})

test('leaves nothing under the final name when an upload is interrupted', async () => {
  await assertForDisconnectOffsets('toServer', async ({ remoteFs, tree, name }) => {
    await expect(uploadContent(remoteFs, { remotePath: [name], content: CONTENT }))
      .rejects.toMatchObject({ code: ErrorCode.CONNECTION_LOST })
    expect(tree.listNames('')).not.toContain(name)
  })
})

test('stores identical content when an interrupted upload is repeated', async () => {
  await assertForDisconnectOffsets('toServer', async ({ remoteFs, tree, faults, name }) => {
    await Promise.allSettled([uploadContent(remoteFs, { remotePath: [name], content: CONTENT })])
    faults.toServer = null
    await uploadContent(remoteFs, { remotePath: [name], content: CONTENT })
    expect(tree.readFile(name).toString()).toBe(CONTENT)
  })
})

describe('a connection that stalls', () => {
  beforeEach(() => { jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }) })
  afterEach(() => { jest.useRealTimers() })

  test('fails a download with a timeout', () => assertForOffsets(async ({ remoteFs, tree, faults, offset, name }) => {
    tree.writeFile(name, CONTENT)
    const runDownload = () => downloadText(remoteFs, { remotePath: [name] })
    const error = await runUntilTimeout({ faults, direction: 'toClient', offset }, runDownload)
    expect([ErrorCode.UNREACHABLE, ErrorCode.CONNECTION_LOST]).toContain(error.code)
  }))

  test('leaves no upload under its final name', () => assertForOffsets(async ({ remoteFs, tree, faults, offset, name }) => {
    const runUpload = () => uploadContent(remoteFs, { remotePath: [name], content: CONTENT })
    await runUntilTimeout({ faults, direction: 'toServer', offset }, runUpload)
    expect(tree.listNames('')).not.toContain(name)
  }))
})
