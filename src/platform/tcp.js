// On Android, write, pause, resume and setNoDelay throw natively on a closed socket, which ends a release build.
// So every such call here is guarded by `closedError`.
import { fromByteArray, toByteArray } from 'react-native-quick-base64'
import TcpSocket from 'react-native-tcp-socket'

import { addAbortListener } from '#shared/abort.js'
import { createChunkQueue } from '#shared/chunk-queue.js'
import { AppError, ErrorCode } from '#shared/errors.js'

const MILLISECONDS_PER_SECOND = 1000

function addCloseListener (socket, listener) {
  for (const eventName of ['end', 'error', 'close']) socket.on(eventName, listener)
}

function createConnection (socket) {
  const pendingWriteRejections = new Set()
  let closedError = null
  const callIfOpen = (operation) => () => { if (!closedError) operation() }
  const queue = createChunkQueue({ onPause: callIfOpen(() => socket.pause()), onResume: callIfOpen(() => socket.resume()) })

  function destroySocket (cause) {
    if (closedError) return
    closedError = new AppError(ErrorCode.CONNECTION_LOST, 'socket is closed', { cause })
    socket.destroy()
    // Once destroyed, `resume` only emits the chunks that the library buffered while paused.
    socket.resume()
    queue.end(closedError)
    pendingWriteRejections.forEach((reject) => reject(closedError))
  }

  function write (bytes) {
    return new Promise((resolve, reject) => {
      if (closedError) throw closedError
      pendingWriteRejections.add(reject)
      socket.write(fromByteArray(bytes), 'base64', (error) => {
        if (error) return destroySocket(error)
        pendingWriteRejections.delete(reject)
        resolve()
      })
    })
  }

  function close () {
    destroySocket()
    queue.destroy(closedError)
  }

  socket.setEncoding('base64')
  socket.on('data', (base64) => queue.push(toByteArray(base64)))
  addCloseListener(socket, destroySocket)
  if (socket.pending) socket.once('connect', callIfOpen(() => socket.setNoDelay(true)))
  else socket.setNoDelay(true)
  return { read: queue.read, write, close }
}

async function openConnection ({ host, port, timeoutMs, signal }) {
  signal?.throwIfAborted()
  const socket = new TcpSocket.Socket()
  // Android can emit `data` before `connect`, so the connection listens from the start.
  const connection = createConnection(socket)
  let timer, removeAbortListener
  try {
    await new Promise((resolve, reject) => {
      // The native timeout leaves out name resolution on Android, and iOS truncates it to whole seconds.
      timer = setTimeout(() => reject(new Error(`timeoutMs ${timeoutMs} elapsed`)), timeoutMs)
      removeAbortListener = addAbortListener(signal, reject)
      addCloseListener(socket, reject)
      socket.connect({ host, port, connectTimeout: timeoutMs + MILLISECONDS_PER_SECOND }, resolve)
    })
    return connection
  } catch (error) {
    connection.close()
    signal?.throwIfAborted()
    throw new AppError(ErrorCode.UNREACHABLE, `cannot connect to ${host}:${port}`, { cause: error })
  } finally {
    clearTimeout(timer)
    removeAbortListener()
  }
}

function startServer ({ port = 0, onConnection }) {
  const server = TcpSocket.createServer((socket) => onConnection(createConnection(socket)))
  // The library closes a failed server itself, and a second close throws natively on Android.
  const close = () => { if (server.listening) server.close() }
  return new Promise((resolve, reject) => {
    server.once('error', (cause) => reject(new AppError(ErrorCode.UNREACHABLE, `cannot listen on port ${port}`, { cause })))
    server.listen({ port }, () => resolve({ port: server.address().port, close }))
  })
}

export function createTcp () {
  return { openConnection, startServer }
}
