import { PacketType, wrapSequenceNumber } from './packets.js'

// Covers a round trip at 40 kB/s and MTU 517. It is no larger because a loss costs up to one window of retransmissions.
export const WINDOW_PACKET_COUNT = 16

const RETRANSMISSION_TIMEOUT_MS = 500

/** The sending half of a go-back-N stream. Each `write` starts a new packet. */
export function createSendWindow ({ maxPayloadBytes, sendPacket }) {
  const pendingWrites = []
  const unacknowledgedPayloads = []
  let baseSequenceNumber = 0
  let nextPayloadIndex = 0
  let isPaused = false
  let isSending = false
  let retransmissionTimer = null
  let endError = null

  function takePayload () {
    const [pendingWrite] = pendingWrites
    const payload = pendingWrite.bytes.subarray(0, maxPayloadBytes)
    pendingWrite.bytes = pendingWrite.bytes.subarray(payload.length)
    if (pendingWrite.bytes.length === 0) pendingWrites.shift().resolve()
    return payload
  }

  function canSendPacket () {
    const hasPayload = nextPayloadIndex < unacknowledgedPayloads.length || pendingWrites.length > 0
    return hasPayload && !isPaused && nextPayloadIndex < WINDOW_PACKET_COUNT
  }

  // One packet at a time, so that a NAK takes effect before the rest of the window is handed to the radio.
  async function sendPackets () {
    if (isSending) return
    isSending = true
    clearTimeout(retransmissionTimer)
    while (canSendPacket()) {
      if (nextPayloadIndex === unacknowledgedPayloads.length) unacknowledgedPayloads.push(takePayload())
      const payload = unacknowledgedPayloads[nextPayloadIndex]
      const sequenceNumber = wrapSequenceNumber(baseSequenceNumber + nextPayloadIndex)
      nextPayloadIndex += 1
      await sendPacket({ type: PacketType.DATA, sequenceNumber, payload })
    }
    isSending = false
    const isAwaitingAcknowledgement = unacknowledgedPayloads.length > 0 && !isPaused
    if (isAwaitingAcknowledgement) retransmissionTimer = setTimeout(retransmitWindow, RETRANSMISSION_TIMEOUT_MS)
  }

  function retransmitWindow () {
    nextPayloadIndex = 0
    sendPackets()
  }

  function handleAcknowledgement ({ type, sequenceNumber }) {
    const acknowledgedCount = wrapSequenceNumber(sequenceNumber - baseSequenceNumber)
    if (acknowledgedCount > unacknowledgedPayloads.length) return
    unacknowledgedPayloads.splice(0, acknowledgedCount)
    baseSequenceNumber = sequenceNumber
    nextPayloadIndex = Math.max(0, nextPayloadIndex - acknowledgedCount)

    // The peer discards what arrives after a gap or during a pause.
    const hasPeerDiscardedPackets = type === PacketType.NAK || isPaused
    isPaused = type === PacketType.PAUSE
    if (hasPeerDiscardedPackets) retransmitWindow()
    else if (acknowledgedCount > 0) sendPackets()
  }

  async function write (bytes) {
    if (endError) throw endError
    if (bytes.length === 0) return
    await new Promise((resolve, reject) => {
      pendingWrites.push({ bytes, resolve, reject })
      if (canSendPacket()) sendPackets()
    })
  }

  function end (error) {
    endError = error
    clearTimeout(retransmissionTimer)
    unacknowledgedPayloads.length = 0
    for (const { reject } of pendingWrites.splice(0)) reject(error)
  }

  return { write, handleAcknowledgement, end }
}
