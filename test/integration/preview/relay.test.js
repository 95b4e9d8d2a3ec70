import { once } from 'node:events'
import { createServer } from 'node:http'
import { WebSocket } from 'ws'

import { assertLoopbackHost, LOOPBACK_ADDRESS } from '#dev/node/loopback.js'
import { attachRelay } from '#dev/relay/relay-server.js'
import { createRpc, RELAY_PATH } from '#dev/relay/rpc.js'
import { createTemporaryDirectory, registerCleanup } from '#test/support/cleanup.js'

async function connectToRelay ({ origin, deviceId = 'one' } = {}) {
  const dataDirectory = createTemporaryDirectory()
  const httpServer = createServer().listen(0, LOOPBACK_ADDRESS)
  await once(httpServer, 'listening')
  registerCleanup(() => httpServer.close())
  registerCleanup(attachRelay({ httpServer, dataDirectory, office: {} }).close)

  const host = `${LOOPBACK_ADDRESS}:${httpServer.address().port}`
  const webSocket = new WebSocket(`ws://${host}${RELAY_PATH}?device=${deviceId}`, { origin: origin ?? `http://${host}` })
  await once(webSocket, 'open')
  return { relay: createRpc(webSocket, {}), dataDirectory }
}

test('refuses a page of another origin', async () => {
  await expect(connectToRelay({ origin: 'https://other.example' })).rejects.toThrow('403')
})

test('refuses a device id that is a path', async () => {
  await expect(connectToRelay({ deviceId: '../office' })).rejects.toThrow('403')
})

test('refuses a path outside the directory of the device', async () => {
  const { relay, dataDirectory } = await connectToRelay()

  await expect(relay.callFileSystem('listDirectory', [`${dataDirectory}/devices/one/..`])).rejects.toThrow('is outside')
})

test('does not take another host for loopback', () => {
  expect(() => assertLoopbackHost('files.example')).toThrow('is not a loopback address')
})
