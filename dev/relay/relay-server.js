// Gives each preview device what a browser lacks: a directory on disk, loopback TCP sockets and HTTPS requests.
import { WebSocketServer } from 'ws'

import { LOOPBACK_ADDRESS } from '#dev/node/loopback.js'
import { createNetworkFunctions } from './network-functions.js'
import { createRpc, RELAY_PATH } from './rpc.js'
import { createStorageFunctions } from './storage-functions.js'

const DEVICE_ID_PATTERN = /^[\w-]{1,64}$/

export function attachRelay ({ httpServer, dataDirectory, office }) {
  const webSocketServer = new WebSocketServer({ noServer: true })
  const allowedOrigins = [LOOPBACK_ADDRESS, 'localhost'].map((host) => `http://${host}:${httpServer.address().port}`)

  function serveDevice (webSocket, deviceId) {
    const network = createNetworkFunctions({ trustedCertificate: office.certificate, getDevice: () => device })
    const device = createRpc(webSocket, {
      ...createStorageFunctions(`${dataDirectory}/devices/${deviceId}`),
      ...network.functions,
      getSamples: () => office.samples
    })
    webSocket.on('close', network.closeResources)
  }

  httpServer.on('upgrade', (request, socket, head) => {
    const { pathname, searchParams } = new URL(request.url, allowedOrigins[0])
    if (pathname !== RELAY_PATH) return
    const deviceId = searchParams.get('device') ?? ''
    if (!allowedOrigins.includes(request.headers.origin) || !DEVICE_ID_PATTERN.test(deviceId)) {
      socket.end('HTTP/1.1 403 Forbidden\r\n\r\n')
      return
    }
    webSocketServer.handleUpgrade(request, socket, head, (webSocket) => serveDevice(webSocket, deviceId))
  })

  return { close: () => webSocketServer.clients.forEach((webSocket) => webSocket.terminate()) }
}
