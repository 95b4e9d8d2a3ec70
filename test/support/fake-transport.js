import { createNanoEvents } from 'nanoevents'

import { addAbortListener } from '#shared/abort.js'
import { createChunkQueue } from '#shared/chunk-queue.js'
import { AppError, ErrorCode } from '#shared/errors.js'

const HIGH_WATER_BYTES = 64 * 1024

/** One direction of a connection. A write waits while the reader is more than HIGH_WATER_BYTES behind. */
function createPipe () {
  let closedError = null
  let drained = null
  let resolveDrained = null
  const queue = createChunkQueue({
    highWaterBytes: HIGH_WATER_BYTES,
    onPause: () => { drained = new Promise((resolve) => { resolveDrained = resolve }) },
    onResume: () => resolveDrained()
  })

  async function write (bytes) {
    queue.push(new Uint8Array(bytes))
    await drained
    if (closedError) throw closedError
  }

  function destroy () {
    closedError = new AppError(ErrorCode.CONNECTION_LOST, 'fake connection is closed')
    queue.destroy(closedError)
    resolveDrained?.()
  }

  return { read: queue.read, write, destroy }
}

/** Returns both ends of an in-process Connection. As on Android, `close` does not flush: unread bytes are lost. */
export function createConnectionPair () {
  const [forward, backward] = [createPipe(), createPipe()]

  function close () {
    forward.destroy()
    backward.destroy()
  }

  return [{ read: backward.read, write: forward.write, close }, { read: forward.read, write: backward.write, close }]
}

/** An in-process network. Each `createTransport()` is one device, whose `dropConnections()` closes its links. */
export function createFakeTransportNetwork () {
  const advertisements = new Map()
  const emitter = createNanoEvents()

  function listSessions () {
    return [...advertisements].map(([sessionId, { summary }]) => ({ ...summary, endpoint: { sessionId } }))
  }

  function createTransport () {
    const connections = []
    return {
      async advertiseSession ({ summary, onConnection, signal }) {
        advertisements.set(summary.sessionId, { summary, onConnection, connections })
        emitter.emit('change')
        addAbortListener(signal, () => {
          advertisements.delete(summary.sessionId)
          emitter.emit('change')
        })
        return { port: null }
      },

      async discoverSessions ({ onSessions, signal }) {
        addAbortListener(signal, emitter.on('change', () => onSessions(listSessions())))
        onSessions(listSessions())
      },

      async joinSession ({ endpoint, signal }) {
        signal.throwIfAborted()
        const advertisement = advertisements.get(endpoint.sessionId)
        if (!advertisement) throw new AppError(ErrorCode.UNREACHABLE, `sessionId ${endpoint.sessionId} is not advertised`)
        const [senderEnd, receiverEnd] = createConnectionPair()
        connections.push(receiverEnd)
        advertisement.connections.push(senderEnd)
        advertisement.onConnection(senderEnd)
        return receiverEnd
      },

      dropConnections: () => connections.splice(0).forEach((connection) => connection.close())
    }
  }

  return { createTransport }
}
