import { randomBytes, randomUUID } from 'node:crypto'
import fc from 'fast-check'

import { ErrorCode } from '#shared/errors.js'
import { createDiskTree } from '#test/support/disk-tree.js'
import { getPropertyOptions } from '#test/support/property-options.js'
import { downloadText, uploadContent } from '#test/support/remote-files.js'
import { cutAfter, stallAfter, startTcpProxy } from '#test/support/tcp-proxy.js'
import { waitUntil } from '#test/support/wait-until.js'
import { createWebDavClient } from '#test/support/webdav/client.js'
import { startDevelopmentServer } from '#test/support/webdav/servers.js'

const CONTENT = randomBytes(100_000).toString('hex')

/** Calls `checkTransfer` for random offsets, each time with a new RemoteFs whose connection has no fault yet. */
async function assertForOffsets (checkTransfer) {
  const server = await startDevelopmentServer()
  const tree = createDiskTree(server.startDirectory)
  await fc.assert(fc.asyncProperty(fc.nat(CONTENT.length), async (offset) => {
    const { port, faults } = await startTcpProxy({ targetPort: server.port })
    const { remoteFs, connectOptions } = await createWebDavClient({ ...server, port })
    await remoteFs.connectServer(connectOptions)
    await checkTransfer({ remoteFs, tree, faults, offset, name: randomUUID() })
  }), getPropertyOptions(10))
}

function assertForCutOffsets (direction, checkTransfer) {
  return assertForOffsets((context) => {
    context.faults[direction] = cutAfter(context.offset)
    return checkTransfer(context)
  })
}

/** Stalls `direction` at `offset`, lets fake time pass, and resolves to the error of `runTransfer`. */
function runUntilTimeout ({ faults, direction, offset }, runTransfer) {
  let isStalled = false
  let transferError = null
  faults[direction] = stallAfter(offset, () => { isStalled = true })
  runTransfer().catch((error) => { transferError = error })
  return waitUntil(() => {
    if (isStalled) jest.runOnlyPendingTimers()
    return transferError
  })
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

describe('a connection that stalls', () => {
  beforeEach(() => { jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }) })
  afterEach(() => { jest.useRealTimers() })

  test('times a download out', () => assertForOffsets(async ({ remoteFs, tree, faults, offset, name }) => {
    tree.writeFile(name, CONTENT)
    const error = await runUntilTimeout({ faults, direction: 'toClient', offset }, () => downloadText(remoteFs, { remotePath: [name] }))
    expect([ErrorCode.UNREACHABLE, ErrorCode.CONNECTION_LOST]).toContain(error.code)
  }))

  test('leaves no upload under its final name', () => assertForOffsets(async ({ remoteFs, tree, faults, offset, name }) => {
    const runUpload = () => uploadContent(remoteFs, { remotePath: [name], content: CONTENT })
    await runUntilTimeout({ faults, direction: 'toServer', offset }, runUpload)
    expect(tree.listNames('')).not.toContain(name)
  }))
})
