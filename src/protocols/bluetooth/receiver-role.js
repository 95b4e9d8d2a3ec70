import { toHex } from '@exodus/bytes/hex.js'

import { addAbortListener } from '#shared/abort.js'
import { readSummary } from './handshake.js'
import { createPacketStream } from './packet-stream.js'
import { CloseReason, decodePacket, PacketType, RECEIVER_ID_BYTES, transmitPacket } from './packets.js'

// Bounds the memory and timers that a central can allocate by sending OPEN with new connection ids.
const MAX_STREAM_COUNT = 16

/** Advertises, accepts a stream from each sender and adds its session to `sessionList`, until `signal` aborts. */
export async function startReceiverRole ({ services: { bluetoothPeripheral, crypto }, sessionList, signal }) {
  const receiverId = toHex(crypto.randomBytes(RECEIVER_ID_BYTES))
  const streams = new Map()
  const advertisingController = new AbortController()
  let gattServer = null

  function sendPacket (connectionId, packet) {
    return transmitPacket(gattServer.notifySubscribers, { connectionId, ...packet })
  }

  function sendClose (connectionId) {
    sendPacket(connectionId, { type: PacketType.CLOSE, closeReason: CloseReason.CONNECTION_CLOSED })
  }

  async function serveStream ({ connectionId, mtu }) {
    const stream = createPacketStream({ mtu, sendPacket: (packet) => sendPacket(connectionId, packet) })
    streams.set(connectionId, stream)
    try {
      const summary = await readSummary(stream.connection)
      if (!signal.aborted) sessionList.addSession({ summary, stream })
    } catch {
      // A sender whose summary is invalid or incomplete is not listed, and does not affect the others.
      stream.connection.close()
    }
    await stream.ended
    streams.delete(connectionId)
    if (!signal.aborted) sendClose(connectionId)
  }

  function handlePacket (bytes) {
    const packet = decodePacket(bytes)
    if (!packet || !gattServer) return
    const { connectionId, type } = packet
    if (type === PacketType.OPEN && !streams.has(connectionId) && streams.size < MAX_STREAM_COUNT) serveStream(packet)

    if (!streams.has(connectionId)) sendClose(connectionId)
    else if (type === PacketType.OPEN) sendPacket(connectionId, { type: PacketType.OPEN_ACK, receiverId })
    else streams.get(connectionId).handlePacket(packet)
  }

  addAbortListener(signal, (reason) => {
    for (const [connectionId, stream] of streams) {
      sendClose(connectionId)
      stream.end(CloseReason.LINK_LOST)
    }
    advertisingController.abort(reason)
  })
  gattServer = await bluetoothPeripheral.startAdvertising({ onPacket: handlePacket, signal: advertisingController.signal })
}
