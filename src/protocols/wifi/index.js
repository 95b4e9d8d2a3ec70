import { delay, noop, partition } from 'es-toolkit'

import { addAbortListener } from '#shared/abort.js'
import { AppError, ErrorCode } from '#shared/errors.js'
import { orderAddresses } from './addresses.js'
import { encodeTxtRecord, parseService } from './service-record.js'

const SERVICE_TYPE = 'handout'
// Long enough for one lost SYN, and for a phone whose radio is saving power.
const CONNECT_TIMEOUT_MS = 2500
const PUBLISH_RETRY_DELAY_MS = 5000

/** @returns {import('#protocols/transport.js').Transport} TCP, discovered through mDNS. */
export function createWifiTransport ({ tcp, mdns }) {
  let lastReachedAddress = null

  /** Receivers reconnect to `preferredPort`. If another app has bound it, any free port is used. */
  async function startServer ({ preferredPort, onConnection }) {
    if (!preferredPort) return tcp.startServer({ onConnection })
    return tcp.startServer({ port: preferredPort, onConnection }).catch(() => tcp.startServer({ onConnection }))
  }

  /** Receivers can join by address while mDNS fails, so only a denied permission is an error. */
  async function publishWithRetry ({ service, onError, signal }) {
    while (!signal.aborted) {
      try {
        const unpublishService = await mdns.publishService(service)
        addAbortListener(signal, () => unpublishService())
        return
      } catch (error) {
        if (error.code === ErrorCode.PERMISSION_DENIED) return onError(error)
        await delay(PUBLISH_RETRY_DELAY_MS, { signal }).catch(noop)
      }
    }
  }

  async function advertiseSession ({ summary, preferredPort, onConnection, onError, signal }) {
    const server = await startServer({ preferredPort, onConnection })
    addAbortListener(signal, () => server.close())
    signal.throwIfAborted()
    const name = `handout-${summary.sessionId}`
    const service = { type: SERVICE_TYPE, name, port: server.port, txt: encodeTxtRecord(summary) }
    publishWithRetry({ service, onError, signal })
    return { port: server.port }
  }

  async function discoverSessions ({ onSessions, onError, signal }) {
    signal.throwIfAborted()
    const sessionsByServiceName = new Map()

    function updateSession (serviceName, session) {
      if (session) sessionsByServiceName.set(serviceName, session)
      else sessionsByServiceName.delete(serviceName)
      // mDNS renames a service whose earlier record is still cached. The latest record of a session wins.
      const sessionsById = new Map()
      for (const knownSession of sessionsByServiceName.values()) sessionsById.set(knownSession.sessionId, knownSession)
      onSessions([...sessionsById.values()])
    }

    const stopBrowsing = mdns.browseServices({
      type: SERVICE_TYPE,
      onResolved: (service) => updateSession(service.name, parseService(service)),
      onRemoved: (serviceName) => updateSession(serviceName, null),
      onError
    })
    addAbortListener(signal, () => stopBrowsing())
  }

  /** Tries one address at a time, because on Android two threads serve every connect, listen and close. */
  async function joinSession ({ endpoint: { addresses, port }, signal }) {
    const [reachedHosts, otherHosts] = partition(orderAddresses(addresses), (address) => address === lastReachedAddress)
    let lastError
    for (const host of [...reachedHosts, ...otherHosts]) {
      try {
        const connection = await tcp.openConnection({ host, port, timeoutMs: CONNECT_TIMEOUT_MS, signal })
        lastReachedAddress = host
        return connection
      } catch (error) {
        signal.throwIfAborted()
        lastError = error
      }
    }
    throw new AppError(ErrorCode.UNREACHABLE, `no address of [${addresses}] accepts port ${port}`, { cause: lastError })
  }

  return { advertiseSession, discoverSessions, joinSession }
}
