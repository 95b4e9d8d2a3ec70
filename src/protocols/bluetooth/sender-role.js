import { acceptJoin, waitForJoin, writeSummary } from './handshake.js'
import { createLinkPool } from './link-pool.js'
import { openSenderLink } from './sender-link.js'

// Connecting to a device that is out of range blocks the queue until the connect timeout.
const MAX_ADVERTISEMENT_AGE_MS = 3000
const RETRY_DELAY_MS = 500

/** Scans for receivers and offers `summary` to each in turn, until `signal` aborts. Only an advertisement starts a retry. */
export function startSenderRole ({ services, summary, onConnection, onError, signal }) {
  const { bluetoothCentral, clock } = services
  const linkPool = createLinkPool({ clock })
  // From deviceId to the time of its latest advertisement. A Map keeps insertion order, so this is a FIFO queue.
  const queuedDevices = new Map()
  let isConnecting = false
  let retryAtMs = -Infinity

  async function offerSession (link) {
    const { connection } = link.stream
    try {
      await writeSummary(connection, summary)
      await waitForJoin(connection)
      linkPool.markJoined(link)
      await acceptJoin(connection)
    } catch {
      // Most links end without a join. The receiver is queued again by its next advertisement.
      connection.close()
      return
    }
    onConnection(connection)
  }

  async function connectReceiver (deviceId) {
    try {
      const link = await openSenderLink({ services, deviceId, signal })
      if (linkPool.addLink({ link, deviceId })) offerSession(link)
      else link.stream.connection.close()
    } catch {
      // One unreachable receiver is not a failure of the session.
      retryAtMs = clock.getMonotonicTimeMs() + RETRY_DELAY_MS
    } finally {
      queuedDevices.delete(deviceId)
    }
  }

  function findNextDeviceId () {
    const nowMs = clock.getMonotonicTimeMs()
    if (signal.aborted || nowMs < retryAtMs) return null
    for (const [deviceId, advertisedAtMs] of queuedDevices) {
      if (nowMs - advertisedAtMs <= MAX_ADVERTISEMENT_AGE_MS) return deviceId
      queuedDevices.delete(deviceId)
    }
    return null
  }

  async function connectQueuedDevices () {
    isConnecting = true
    let deviceId = findNextDeviceId()
    while (deviceId && await linkPool.ensureCapacity()) {
      await connectReceiver(deviceId)
      deviceId = findNextDeviceId()
    }
    isConnecting = false
  }

  function handleAdvertisement (deviceId) {
    if (linkPool.hasDevice(deviceId)) return
    queuedDevices.set(deviceId, clock.getMonotonicTimeMs())
    if (!isConnecting) connectQueuedDevices()
  }

  bluetoothCentral.startScan({ onDevice: handleAdvertisement, onError, signal })
}
