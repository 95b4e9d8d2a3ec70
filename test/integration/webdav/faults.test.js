import { randomBytes, randomUUID } from 'node:crypto'
import { once } from 'node:events'
import net from 'node:net'
import fc from 'fast-check'

import { LOOPBACK_ADDRESS } from '#dev/node/loopback.js'
import { ErrorCode } from '#shared/errors.js'
import { registerCleanup } from '#test/support/cleanup.js'
import { createDiskTree } from '#test/support/disk-tree.js'
import { getPropertyOptions } from '#test/support/property-options.js'
import { downloadText, uploadContent } from '#test/support/remote-files.js'
import { createWebDavClient } from '#test/support/webdav/client.js'
import { startDevelopmentServer } from '#test/support/webdav/servers.js'

const CONTENT = randomBytes(100_000).toString('hex')
const NETWORK_ERROR = { code: expect.stringMatching(`${ErrorCode.CONNECTION_LOST}|${ErrorCode.UNREACHABLE}`) }

/** A TCP proxy that cuts one connection when `remainingBytes` have passed in either direction. */
async function startCuttingProxy (targetPort) {
  const proxy = { remainingBytes: Infinity }

  function forwardBytes (source, destination) {
    registerCleanup(() => source.destroy())
    source.on('error', () => destination.destroy()).on('close', () => destination.end())
    source.on('data', (chunk) => {
      destination.write(chunk.subarray(0, proxy.remainingBytes))
      proxy.remainingBytes -= chunk.length
      if (proxy.remainingBytes > 0) return
      proxy.remainingBytes = Infinity
      source.destroy()
    })
  }

  const server = net.createServer({ noDelay: true }, (clientSocket) => {
    const serverSocket = net.connect({ host: LOOPBACK_ADDRESS, port: targetPort, noDelay: true })
    forwardBytes(clientSocket, serverSocket)
    forwardBytes(serverSocket, clientSocket)
  })
  await once(server.listen(0, LOOPBACK_ADDRESS), 'listening')
  registerCleanup(() => { server.close() })
  return Object.assign(proxy, { port: server.address().port })
}

/** Calls `checkTransfer` for random offsets, each time with a RemoteFs whose connection will be cut at that offset. */
async function assertForCutOffsets (checkTransfer) {
  const server = await startDevelopmentServer()
  const tree = createDiskTree(server.startDirectory)
  await fc.assert(fc.asyncProperty(fc.nat(CONTENT.length), async (offset) => {
    const proxy = await startCuttingProxy(server.port)
    const { remoteFs, connectOptions } = await createWebDavClient({ ...server, port: proxy.port })
    await remoteFs.connectServer(connectOptions)
    proxy.remainingBytes = offset
    await checkTransfer({ remoteFs, tree, name: randomUUID() })
  }), getPropertyOptions(10))
}

test('rejects a download whose connection is cut', () => assertForCutOffsets(async ({ remoteFs, tree, name }) => {
  tree.writeFile(name, CONTENT)
  await expect(downloadText(remoteFs, { remotePath: [name] })).rejects.toMatchObject(NETWORK_ERROR)
}))

test('leaves nothing under the final name when an upload is cut', () => assertForCutOffsets(async ({ remoteFs, tree, name }) => {
  await expect(uploadContent(remoteFs, { remotePath: [name], content: CONTENT })).rejects.toMatchObject(NETWORK_ERROR)
  expect(tree.listNames('')).not.toContain(name)
}))

test('stores identical content when a cut upload is repeated', () => assertForCutOffsets(async ({ remoteFs, tree, name }) => {
  await Promise.allSettled([uploadContent(remoteFs, { remotePath: [name], content: CONTENT })])
  await uploadContent(remoteFs, { remotePath: [name], content: CONTENT })
  expect(tree.readFile(name).toString()).toBe(CONTENT)
}))
