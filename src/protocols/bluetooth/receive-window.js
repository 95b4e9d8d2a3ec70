import { createChunkQueue } from '#shared/chunk-queue.js'
import { PacketType, wrapSequenceNumber } from './packets.js'
import { WINDOW_PACKET_COUNT } from './send-window.js'

const MAX_UNREAD_BYTES = 128 * 1024
const PACKETS_PER_ACKNOWLEDGEMENT = 4
const ACKNOWLEDGEMENT_DELAY_MS = 100

/** The receiving half of a go-back-N stream. It pauses the peer while more than MAX_UNREAD_BYTES are unread. */
export function createReceiveWindow ({ sendPacket }) {
  const chunkQueue = createChunkQueue({
    highWaterBytes: MAX_UNREAD_BYTES,
    onPause: () => setPaused(true),
    onResume: () => setPaused(false)
  })
  let expectedSequenceNumber = 0
  let unacknowledgedCount = 0
  let previousGapLength = Infinity
  let isPaused = false
  let acknowledgementTimer = null

  function sendAcknowledgement (type = PacketType.ACK) {
    clearTimeout(acknowledgementTimer)
    unacknowledgedCount = 0
    sendPacket({ type: isPaused ? PacketType.PAUSE : type, sequenceNumber: expectedSequenceNumber })
  }

  function scheduleAcknowledgement () {
    unacknowledgedCount += 1
    if (unacknowledgedCount === 1) acknowledgementTimer = setTimeout(() => sendAcknowledgement(), ACKNOWLEDGEMENT_DELAY_MS)
    if (unacknowledgedCount === PACKETS_PER_ACKNOWLEDGEMENT) sendAcknowledgement()
  }

  function setPaused (shouldPause) {
    isPaused = shouldPause
    sendAcknowledgement()
  }

  // Sends one NAK for each transmission of the peer's window. `gapLength` increases within one transmission,
  // so a `gapLength` that does not increase means that the peer has retransmitted and the packet was lost again.
  function handleGap (gapLength) {
    if (gapLength <= previousGapLength) sendAcknowledgement(PacketType.NAK)
    previousGapLength = gapLength
  }

  function handleData ({ sequenceNumber, payload }) {
    const gapLength = wrapSequenceNumber(sequenceNumber - expectedSequenceNumber)
    const isDuplicate = gapLength >= WINDOW_PACKET_COUNT
    if (isDuplicate || isPaused) {
      scheduleAcknowledgement()
    } else if (gapLength > 0) {
      handleGap(gapLength)
    } else {
      expectedSequenceNumber = wrapSequenceNumber(sequenceNumber + 1)
      previousGapLength = Infinity
      scheduleAcknowledgement()
      chunkQueue.push(payload)
    }
  }

  function end (error) {
    clearTimeout(acknowledgementTimer)
    chunkQueue.end(error)
  }

  return { read: chunkQueue.read, discardUnreadBytes: chunkQueue.destroy, handleData, sendAcknowledgement, end }
}
