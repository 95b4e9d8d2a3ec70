import { once } from 'node:events'
import net from 'node:net'

import { LOOPBACK_ADDRESS } from '#dev/node/loopback.js'
import { registerCleanup } from './cleanup.js'

/** @typedef {(chunk: Buffer, link: { forward: (bytes: Uint8Array) => void, disconnect: () => void }) => void} Fault */

/** Forwards `byteCount` bytes, and then passes the rest to `fault`. */
function applyFaultAfter (byteCount, fault) {
  let remainingBytes = byteCount
  return (chunk, link) => {
    const head = chunk.subarray(0, remainingBytes)
    remainingBytes -= head.length
    if (head.length > 0) link.forward(head)
    if (head.length < chunk.length) fault(chunk.subarray(head.length), link)
  }
}

export function createDisconnectFault (byteCount) {
  return applyFaultAfter(byteCount, (_chunk, link) => link.disconnect())
}

/** Discards everything after `byteCount` bytes, and keeps the connection open. */
export function createStallFault (byteCount, onStall = () => {}) {
  return applyFaultAfter(byteCount, () => onStall())
}

export function createCorruptionFault (offset) {
  let isInverted = false
  return applyFaultAfter(offset, (chunk, link) => {
    if (!isInverted) chunk[0] ^= 0xff
    isInverted = true
    link.forward(chunk)
  })
}

function relayChunks ({ source, destination, delayMs, getFault }) {
  const runAfterDelay = (action) => delayMs > 0 ? setTimeout(action, delayMs) : action()
  const link = {
    forward: (bytes) => runAfterDelay(() => destination.writable && destination.write(bytes)),
    disconnect: () => runAfterDelay(() => destination.writable && destination.destroySoon())
  }
  source.on('data', (chunk) => {
    const applyFault = getFault()
    if (applyFault) applyFault(chunk, link)
    else link.forward(chunk)
  })
  source.on('error', link.disconnect)
  source.on('close', link.disconnect)
}

/**
 * A loopback proxy that stops after the current test. Set `faults.toClient` or `faults.toServer` to a Fault at any time.
 * @param {{ targetPort: number, delayMs?: number }} options `delayMs` applies to each direction.
 */
export async function startTcpProxy ({ targetPort, delayMs = 0 }) {
  const faults = { toClient: null, toServer: null }
  const clientSockets = new Set()
  const server = net.createServer({ noDelay: true }, (clientSocket) => {
    const serverSocket = net.connect({ host: LOOPBACK_ADDRESS, port: targetPort, noDelay: true })
    clientSockets.add(clientSocket)
    clientSocket.on('close', () => clientSockets.delete(clientSocket))
    relayChunks({ source: clientSocket, destination: serverSocket, delayMs, getFault: () => faults.toServer })
    relayChunks({ source: serverSocket, destination: clientSocket, delayMs, getFault: () => faults.toClient })
  })
  await once(server.listen(0, LOOPBACK_ADDRESS), 'listening')
  registerCleanup(() => {
    clientSockets.forEach((socket) => socket.destroy())
    return once(server.close(), 'close')
  })
  return { port: server.address().port, faults, getConnectionCount: () => clientSockets.size }
}
