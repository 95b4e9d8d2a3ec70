import { CloseReason } from './packets.js'

const ROTATION_LINK_COUNT = 5
const MAX_LINK_COUNT = 7
// Long enough for the summary to arrive and a queued JOIN to return, also with retransmissions.
const MIN_LINK_AGE_MS = 2000

/** The sender's links, oldest first. A central supports few links, so an idle (not joined) link is closed for a new one. */
export function createLinkPool ({ clock }) {
  const entries = new Map()

  function findOldestIdleEntry () {
    return [...entries.values()].find((entry) => !entry.isJoined)
  }

  /** Returns false for a second link to a receiver, whose new `deviceId` then counts as linked. */
  function addLink ({ link, deviceId }) {
    const existingEntry = entries.get(link.receiverId)
    if (existingEntry) {
      existingEntry.deviceIds.add(deviceId)
      return false
    }
    const openedAtMs = clock.getMonotonicTimeMs()
    entries.set(link.receiverId, { link, deviceIds: new Set([deviceId]), openedAtMs, isJoined: false })
    link.disconnected.then(() => entries.delete(link.receiverId))
    return true
  }

  /** Resolves to whether another link may open, after dropping the oldest idle one if that is needed. */
  async function ensureCapacity () {
    if (entries.size < ROTATION_LINK_COUNT) return true
    const idleEntry = findOldestIdleEntry()
    if (!idleEntry) return entries.size < MAX_LINK_COUNT
    if (clock.getMonotonicTimeMs() - idleEntry.openedAtMs < MIN_LINK_AGE_MS) return false
    idleEntry.link.stream.end(CloseReason.LINK_ROTATED)
    await idleEntry.link.disconnected
    return true
  }

  return {
    addLink,
    ensureCapacity,
    hasDevice: (deviceId) => [...entries.values()].some((entry) => entry.deviceIds.has(deviceId)),
    markJoined: (link) => { entries.get(link.receiverId).isJoined = true }
  }
}
