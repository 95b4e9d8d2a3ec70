// The sending half of a channel, with the flow control of RFC 4254 §5.2.
// Data that is queued while a write is in progress shares packets, which saves a cipher and a native call for each small request.
import { createMessage, MessageType } from './messages.js'
import { encodeUint32 } from './wire.js'

// RFC 4253 §6.1: every server accepts a payload of 32,768 bytes, and CHANNEL_DATA uses 9 of them.
const MAX_DATA_BYTES = 32_768 - 9
const MAX_PACKETS_PER_WRITE = 8

export function createChannelWriter ({ transport, remoteChannelId, initialWindowBytes, maxPacketBytes }) {
  const queuedChunks = []
  let windowBytes = initialWindowBytes
  let isFlushing = false
  let resumeFlush = null

  function takeDataMessage () {
    const maxLength = Math.min(windowBytes, maxPacketBytes, MAX_DATA_BYTES)
    const chunks = []
    let length = 0
    while (length < maxLength && queuedChunks.length > 0) {
      const chunk = queuedChunks.shift()
      const freeBytes = maxLength - length
      if (chunk.length > freeBytes) queuedChunks.unshift(chunk.subarray(freeBytes))
      chunks.push(chunk.length > freeBytes ? chunk.subarray(0, freeBytes) : chunk)
      length += chunks.at(-1).length
    }
    windowBytes -= length
    return createMessage(MessageType.CHANNEL_DATA, encodeUint32(remoteChannelId), encodeUint32(length), ...chunks)
  }

  function takeDataMessages () {
    const messages = []
    while (messages.length < MAX_PACKETS_PER_WRITE && queuedChunks.length > 0 && windowBytes > 0) messages.push(takeDataMessage())
    return messages
  }

  async function writeChunks (chunks) {
    queuedChunks.push(...chunks)
    if (isFlushing) return
    isFlushing = true
    while (queuedChunks.length > 0) {
      if (windowBytes > 0) await transport.sendMessages(...takeDataMessages())
      else await new Promise((resolve) => { resumeFlush = resolve })
    }
    isFlushing = false
  }

  function extendWindow (byteCount) {
    windowBytes += byteCount
    resumeFlush?.()
  }

  return { writeChunks, extendWindow }
}
