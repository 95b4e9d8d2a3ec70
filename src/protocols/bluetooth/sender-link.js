import { toHex } from '@exodus/bytes/hex.js'
import { createNanoEvents } from 'nanoevents'
import pTimeout from 'p-timeout'

import { addAbortListener } from '#shared/abort.js'
import { AppError, ErrorCode } from '#shared/errors.js'
import { createPacketStream } from './packet-stream.js'
import { CloseReason, CONNECTION_ID_BYTES, decodePacket, PacketType, transmitPacket } from './packets.js'

const REPEAT_INTERVAL_MS = 200
const CLOSE_TIMEOUT_MS = 900

async function repeatPacketUntil ({ sendPacket, packet, response }) {
  const timer = setInterval(() => sendPacket(packet), REPEAT_INTERVAL_MS)
  sendPacket(packet)
  try {
    return await response
  } finally {
    clearInterval(timer)
  }
}

/** Connects under a new connection id. A disconnect is reported as a CLOSE packet. */
async function connectChannel ({ services: { bluetoothCentral, crypto }, deviceId }) {
  const connectionId = toHex(crypto.randomBytes(CONNECTION_ID_BYTES))
  const emitter = createNanoEvents()
  const subscribeToPackets = (listener) => emitter.on('packet', listener)
  const { mtu, writePacket, disconnect } = await bluetoothCentral.connectDevice({
    deviceId,
    onDisconnect: () => emitter.emit('packet', { type: PacketType.CLOSE, closeReason: CloseReason.LINK_LOST }),
    onPacket (bytes) {
      const packet = decodePacket(bytes)
      if (packet?.connectionId === connectionId) emitter.emit('packet', packet)
    }
  })

  function sendPacket (packet) {
    return transmitPacket(writePacket, { connectionId, ...packet })
  }

  function waitForPacket (type) {
    return new Promise((resolve) => {
      subscribeToPackets((packet) => {
        if (packet.type === type) resolve(packet)
      })
    })
  }

  return { mtu, disconnect, subscribeToPackets, sendPacket, waitForPacket }
}

/**
 * Connects to a receiver and repeats OPEN until it is acknowledged. The link disconnects when its stream ends.
 * @returns {Promise<{ receiverId: string, stream: object, disconnected: Promise<void> }>} Rejects with UNREACHABLE.
 */
export async function openSenderLink ({ services, deviceId, signal }) {
  const { mtu, sendPacket, subscribeToPackets, waitForPacket, disconnect } = await connectChannel({ services, deviceId })
  const stream = createPacketStream({ mtu, sendPacket })
  subscribeToPackets(stream.handlePacket)
  const peerClosed = waitForPacket(PacketType.CLOSE)
  const removeAbortListener = addAbortListener(signal, () => stream.end(CloseReason.SESSION_ENDED))

  // A disconnect discards queued writes and is invisible to the receiver, so CLOSE is confirmed first.
  const disconnected = stream.ended.then(async (closeReason) => {
    removeAbortListener()
    await repeatPacketUntil({
      sendPacket,
      packet: { type: PacketType.CLOSE, closeReason: signal.aborted ? CloseReason.SESSION_ENDED : closeReason },
      response: pTimeout(peerClosed, { milliseconds: CLOSE_TIMEOUT_MS, message: false })
    })
    disconnect()
  })

  function requestOpen () {
    const response = Promise.race([waitForPacket(PacketType.OPEN_ACK), stream.ended.then(() => null)])
    return repeatPacketUntil({ sendPacket, packet: { type: PacketType.OPEN, mtu }, response })
  }

  const acknowledgement = signal.aborted ? null : await requestOpen()
  if (!acknowledgement) throw new AppError(ErrorCode.UNREACHABLE, `link to deviceId ${deviceId} ended before OPEN_ACK`)
  return { receiverId: acknowledgement.receiverId, stream, disconnected }
}
