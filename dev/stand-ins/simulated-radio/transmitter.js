import { delay } from 'es-toolkit'
import pLimit from 'p-limit'

import { BluetoothErrorCode, getMaxPacketBytes } from '#shared/bluetooth-services.js'
import { AppError } from '#shared/errors.js'

// Timers are coarser than one packet's airtime, so shorter waits accumulate.
const MIN_DELAY_MS = 5

/** A linear congruential generator with values in [0, 1). */
function createSeededRandom (seed) {
  let state = seed
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0
    return state / 2 ** 32
  }
}

/** Everything that one radio sends, in either role, shares this transmitter's rate and loss. */
export function createTransmitter ({ bus, bytesPerSecond, latencyMs, lossRate, seed }) {
  const getRandomNumber = createSeededRandom(seed)
  const runExclusively = pLimit(1)
  let busyUntilMs = 0
  let sentBytes = 0

  async function waitForAirtime (sizeBytes) {
    const nowMs = performance.now()
    busyUntilMs = Math.max(busyUntilMs, nowMs - MIN_DELAY_MS) + 1000 * sizeBytes / bytesPerSecond
    if (busyUntilMs - nowMs >= MIN_DELAY_MS) await delay(busyUntilMs - nowMs)
  }

  async function transmitPacket ({ topic, packet, mtu, isOpen }) {
    if (!isOpen) throw new AppError(BluetoothErrorCode.PACKET_NOT_SENT, `topic ${topic} has no open link`)
    if (packet.length > getMaxPacketBytes(mtu)) {
      throw new AppError(BluetoothErrorCode.PACKET_NOT_SENT, `packet length ${packet.length} does not fit mtu ${mtu}`)
    }
    if (bytesPerSecond < Infinity) await runExclusively(waitForAirtime, packet.length)
    sentBytes += packet.length
    if (getRandomNumber() < lossRate) return
    if (latencyMs > 0) setTimeout(() => bus.publish(topic, { packet }), latencyMs)
    else bus.publish(topic, { packet })
  }

  return { transmitPacket, getSentBytes: () => sentBytes }
}
