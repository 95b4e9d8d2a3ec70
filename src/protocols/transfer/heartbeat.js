import { noop } from 'es-toolkit'

import { encodeHeader, FrameType } from './frames.js'
import { HEARTBEAT_INTERVAL_MS, INACTIVITY_TIMEOUT_MS } from './limits.js'

const HEARTBEAT_FRAME = encodeHeader({ type: FrameType.HEARTBEAT, frameLength: 0 })

/**
 * Wraps a Connection so that it sends heartbeats, and closes when the other end is silent. Any byte counts,
 * so a frame may take longer than the timeout on a slow link. Silence counts only while a read is pending,
 * so that backpressure on this end is not taken for a dead peer.
 */
export function addHeartbeat (connection) {
  let isReading = false
  let silenceMs = 0

  const timer = setInterval(() => {
    if (isReading) silenceMs += HEARTBEAT_INTERVAL_MS
    if (silenceMs >= INACTIVITY_TIMEOUT_MS) close()
    // The reader reports a closed connection.
    else connection.write(HEARTBEAT_FRAME).catch(noop)
  }, HEARTBEAT_INTERVAL_MS)

  async function read () {
    isReading = true
    const chunk = await connection.read()
    isReading = false
    silenceMs = 0
    return chunk
  }

  function close () {
    clearInterval(timer)
    connection.close()
  }

  return { read, write: (bytes) => connection.write(bytes), close }
}
