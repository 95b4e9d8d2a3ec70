import { findKey } from 'es-toolkit'

import { AppError, ErrorCode } from '#shared/errors.js'
import { CloseReason, getMaxPayloadBytes, PacketType } from './packets.js'
import { createReceiveWindow } from './receive-window.js'
import { createSendWindow } from './send-window.js'

const KEEPALIVE_INTERVAL_MS = 1000
const MAX_SILENT_INTERVAL_COUNT = 6
const ACKNOWLEDGEMENT_TYPES = [PacketType.ACK, PacketType.NAK, PacketType.PAUSE]

/**
 * @typedef {object} PacketStream
 * @property {import('#shared/services.js').Connection} connection
 * @property {(packet: import('./packets.js').Packet) => void} handlePacket
 * @property {(closeReason: number) => void} end
 * @property {Promise<number>} ended Resolves to the first CloseReason.
 */

/**
 * Turns the packets of one link into a Connection. Both ends run the same code.
 * @returns {PacketStream}
 */
export function createPacketStream ({ mtu, sendPacket }) {
  const sendWindow = createSendWindow({ maxPayloadBytes: getMaxPayloadBytes(mtu), sendPacket })
  const receiveWindow = createReceiveWindow({ sendPacket })
  const keepaliveTimer = setInterval(handleKeepaliveInterval, KEEPALIVE_INTERVAL_MS)
  let silentIntervalCount = 0
  let endError = null
  let resolveEnded
  const ended = new Promise((resolve) => { resolveEnded = resolve })

  // Counts intervals instead of reading a clock, so that a blocked JavaScript thread does not look like a silent peer.
  // The keepalive is an acknowledgement, so it also resumes a paused peer that missed the ACK after PAUSE.
  function handleKeepaliveInterval () {
    silentIntervalCount += 1
    if (silentIntervalCount > MAX_SILENT_INTERVAL_COUNT) end(CloseReason.LINK_LOST)
    else receiveWindow.sendAcknowledgement()
  }

  function handlePacket (packet) {
    if (endError) return
    silentIntervalCount = 0
    if (packet.type === PacketType.DATA) receiveWindow.handleData(packet)
    else if (packet.type === PacketType.CLOSE) end(packet.closeReason)
    else if (ACKNOWLEDGEMENT_TYPES.includes(packet.type)) sendWindow.handleAcknowledgement(packet)
  }

  function end (closeReason) {
    if (endError) return
    const reasonName = findKey(CloseReason, (value) => value === closeReason)
    endError = new AppError(ErrorCode.CONNECTION_LOST, `Bluetooth link ended with closeReason ${reasonName}`)
    clearInterval(keepaliveTimer)
    sendWindow.end(endError)
    receiveWindow.end(endError)
    resolveEnded(closeReason)
  }

  function close () {
    end(CloseReason.CONNECTION_CLOSED)
    receiveWindow.discardUnreadBytes(endError)
  }

  const connection = { read: receiveWindow.read, write: sendWindow.write, close }
  return { connection, handlePacket, end, ended }
}
