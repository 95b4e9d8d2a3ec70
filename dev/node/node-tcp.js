// The Tcp service on node:net. It listens on loopback and connects to loopback only.
import { once } from 'node:events'
import net from 'node:net'

import { createChunkQueue } from '#shared/chunk-queue.js'
import { AppError, ErrorCode } from '#shared/errors.js'
import { assertLoopbackHost, LOOPBACK_ADDRESS } from './loopback.js'

function createConnection (socket) {
  const queue = createChunkQueue({ onPause: () => socket.pause(), onResume: () => socket.resume() })
  const createClosedError = (cause) => new AppError(ErrorCode.CONNECTION_LOST, 'socket is closed', { cause })

  socket.setNoDelay(true)
  socket.on('data', queue.push)
  socket.on('error', (error) => queue.end(createClosedError(error)))
  socket.on('close', () => queue.end(createClosedError()))

  return {
    read: queue.read,
    write: (bytes) => new Promise((resolve, reject) => {
      socket.write(bytes, (error) => error || socket.destroyed ? reject(createClosedError(error)) : resolve())
    }),
    close () {
      queue.destroy(createClosedError())
      socket.destroy()
    }
  }
}

async function openConnection ({ host, port, timeoutMs, signal }) {
  assertLoopbackHost(host)
  signal?.throwIfAborted()
  const socket = net.connect({ host, port })
  const timer = setTimeout(() => socket.destroy(new Error(`timeoutMs ${timeoutMs} elapsed`)), timeoutMs)
  try {
    await once(socket, 'connect', { signal })
    return createConnection(socket)
  } catch (error) {
    socket.destroy()
    signal?.throwIfAborted()
    throw new AppError(ErrorCode.UNREACHABLE, `cannot connect to ${host}:${port}`, { cause: error })
  } finally {
    clearTimeout(timer)
  }
}

async function startServer ({ port = 0, onConnection }) {
  const server = net.createServer((socket) => onConnection(createConnection(socket)))
  await once(server.listen(port, LOOPBACK_ADDRESS), 'listening').catch((error) => {
    throw new AppError(ErrorCode.UNREACHABLE, `cannot listen on port ${port}`, { cause: error })
  })
  return { port: server.address().port, close: () => { server.close() } }
}

export function createNodeTcp () {
  return { openConnection, startServer }
}
