// Each `create...` function returns a wrapper that changes what one end of a Connection writes or reads.
// The protocol writes one frame per call.
import { delay } from 'es-toolkit'

import { encodeHeader } from '#protocols/transfer/frames.js'

const HEADER_BYTES = 5
const TYPE_OFFSET = 4

export function encodeFrame (type, payload) {
  return Buffer.concat([encodeHeader({ type, frameLength: Buffer.byteLength(payload) }), Buffer.from(payload)])
}

export function parseFrameBody (frame) {
  return JSON.parse(frame.subarray(HEADER_BYTES))
}

/** Writes `transformFrame(frame)`, an array of chunks, in place of the first frame of `type`. */
export function createFrameTransform (type, transformFrame) {
  let hasTransformed = false
  return (connection) => ({
    ...connection,
    write (frame) {
      if (hasTransformed || frame[TYPE_OFFSET] !== type) return connection.write(frame)
      hasTransformed = true
      return connection.write(Buffer.concat(transformFrame(Buffer.from(frame), connection)))
    }
  })
}

/** Overwrites `fields` in the first plaintext message of `type`. */
export function createMessagePatch (type, fields) {
  return createFrameTransform(type, (frame) => [encodeFrame(type, JSON.stringify({ ...parseFrameBody(frame), ...fields }))])
}

/** Closes the connection instead of writing the first frame of `type`. */
export function createFrameDisconnect (type) {
  return createFrameTransform(type, (frame, connection) => {
    connection.close()
    return []
  })
}

/** Appends every written frame to `frames`. */
export function createRecorder (frames) {
  return (connection) => ({
    ...connection,
    write (frame) {
      frames.push({ type: frame[TYPE_OFFSET], bytes: Buffer.from(frame) })
      return connection.write(frame)
    }
  })
}

/** Delivers `offset` bytes in total, and from then on discards what is written to that one connection. */
export function createStallWrapper (offset, onStall) {
  let remainingBytes = offset
  let stalledConnection = null
  return (connection) => ({
    ...connection,
    async write (bytes) {
      if (connection === stalledConnection) return
      if (stalledConnection) return connection.write(bytes)
      const deliveredBytes = bytes.subarray(0, remainingBytes)
      remainingBytes -= deliveredBytes.length
      if (deliveredBytes.length < bytes.length) stalledConnection = connection
      await connection.write(deliveredBytes)
      if (deliveredBytes.length < bytes.length) await onStall?.(connection)
    }
  })
}

/** Delivers `offset` bytes in total, and closes that one connection when the other end has had time to read them. */
export function createDisconnectWrapper (offset) {
  return createStallWrapper(offset, async (connection) => {
    await delay(0)
    connection.close()
  })
}

/** Reads at most `maxChunkBytes` at a time. */
export function createFragmenter (maxChunkBytes) {
  return (connection) => {
    let remainder = new Uint8Array(0)
    return {
      ...connection,
      async read () {
        if (remainder.length === 0) remainder = await connection.read()
        const chunk = remainder.subarray(0, maxChunkBytes)
        remainder = remainder.subarray(chunk.length)
        return chunk
      }
    }
  }
}

/** Writes `bytesPerSecond`, in ten packets a second. */
export function createRateLimit (bytesPerSecond) {
  const packetBytes = bytesPerSecond / 10
  return (connection) => {
    let lastWrite = Promise.resolve()

    async function writePackets (bytes) {
      for (let offset = 0; offset < bytes.length; offset += packetBytes) {
        const packet = bytes.subarray(offset, offset + packetBytes)
        await delay(1000 * packet.length / bytesPerSecond)
        await connection.write(packet)
      }
    }

    return {
      ...connection,
      write (bytes) {
        lastWrite = lastWrite.then(() => writePackets(bytes))
        return lastWrite
      }
    }
  }
}
