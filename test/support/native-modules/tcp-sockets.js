// NativeModules.TcpSockets over loopback sockets, after TcpSockets.m and TcpSocketModule.java.
import net from 'node:net'

import { assertLoopbackHost, LOOPBACK_ADDRESS } from '#dev/node/loopback.js'

const ANDROID_READ_BYTES = 16_384

function describeConnection ({ localAddress, localPort, remoteAddress, remotePort, remoteFamily }) {
  return { localAddress, localPort, remoteAddress, remotePort, remoteFamily }
}

/** A socket stays registered until JavaScript ends it. After that, any call with its id throws. */
function createAndroidBehavior ({ sockets, emitEvent }) {
  return {
    handleUnknownId (id) {
      throw new Error(`No socket with id ${id}`)
    },
    forwardEvents (id, socket) {
      socket.on('data', (bytes) => {
        for (let offset = 0; offset < bytes.length; offset += ANDROID_READ_BYTES) {
          emitEvent('data', { id, data: bytes.toString('base64', offset, offset + ANDROID_READ_BYTES) })
        }
      })
      socket.on('end', () => emitEvent('end', { id }))
    },
    destroySocket (id) {
      sockets.get(id)?.destroy()
      sockets.delete(id)
    }
  }
}

/** A socket unregisters itself when it closes, and a close by the peer is an error. */
function createIosBehavior ({ sockets, emitEvent }) {
  function handleUnknownId (id) {
    queueMicrotask(() => emitEvent('error', { id, error: `no client found with id ${id}` }))
  }
  return {
    handleUnknownId,
    forwardEvents (id, socket) {
      socket.on('data', (bytes) => emitEvent('data', { id, data: bytes.toString('base64') }))
      socket.on('end', () => socket.destroy(new Error('Socket closed by remote peer')))
      socket.on('close', () => sockets.delete(id))
    },
    destroySocket: (id) => sockets.has(id) ? sockets.get(id).destroy() : handleUnknownId(id)
  }
}

/** `emitEvent(eventName, payload)` delivers a native event to JavaScript. */
export function createFakeTcpSockets ({ platform, emitEvent }) {
  const sockets = new Map()
  const behavior = (platform === 'ios' ? createIosBehavior : createAndroidBehavior)({ sockets, emitEvent })
  const findSocket = (id) => sockets.get(id) ?? behavior.handleUnknownId(id)
  let lastAcceptedId = 0

  function registerSocket (id, socket) {
    sockets.set(id, socket)
    socket.on('error', (error) => emitEvent('error', { id, error: error.message }))
    socket.on('close', (hadError) => emitEvent('close', { id, hadError }))
  }

  function connect (id, host, port) {
    assertLoopbackHost(host)
    const socket = net.connect({ host, port, allowHalfOpen: true })
    socket.on('connect', () => emitEvent('connect', { id, connection: describeConnection(socket) }))
    behavior.forwardEvents(id, socket)
    registerSocket(id, socket)
  }

  function listen (id, { port }) {
    const server = net.createServer({ allowHalfOpen: true }, (socket) => {
      const socketId = --lastAcceptedId
      behavior.forwardEvents(socketId, socket)
      registerSocket(socketId, socket)
      emitEvent('connection', { id, info: { id: socketId, connection: describeConnection(socket) } })
    })
    registerSocket(id, server)
    server.listen(port, LOOPBACK_ADDRESS, () => {
      const connection = { localAddress: '0.0.0.0', localPort: server.address().port, localFamily: 'IPv4' }
      emitEvent('listening', { id, connection })
    })
  }

  function write (id, base64, msgId) {
    const socket = findSocket(id)
    // A write that a close interrupts is never reported.
    socket?.write(base64, 'base64', () => { if (!socket.destroyed) emitEvent('written', { id, msgId }) })
  }

  return {
    connect,
    listen,
    write,
    end: behavior.destroySocket,
    destroy: behavior.destroySocket,
    pause: (id) => findSocket(id)?.pause(),
    resume: (id) => findSocket(id)?.resume(),
    setNoDelay: (id, noDelay) => findSocket(id)?.setNoDelay(noDelay),
    close (id) {
      findSocket(id)?.close()
      sockets.delete(id)
    },
    addListener () {},
    removeListeners () {}
  }
}
