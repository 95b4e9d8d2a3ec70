import { partition } from 'es-toolkit'

import { addAbortListener } from '#shared/abort.js'
import { AppError, ErrorCode } from '#shared/errors.js'
import { orderAddresses } from './addresses.js'
import { encodeTxt, parseService } from './service-record.js'

const SERVICE_TYPE = 'handout'
// Long enough for one lost SYN, and for a phone whose radio is saving power.
const CONNECT_TIMEOUT_MS = 2500

/** @returns {import('#protocols/transport.js').Transport} TCP, discovered through mDNS. */
export function createWifiTransport ({ tcp, mdns }) {
  let lastReachedAddress = null

  /** Receivers reconnect to the port that they know, but another app may have taken it. */
  async function startServer ({ preferredPort, onConnection }) {
    if (!preferredPort) return tcp.startServer({ onConnection })
    return tcp.startServer({ port: preferredPort, onConnection }).catch(() => tcp.startServer({ onConnection }))
  }

  async function advertiseSession ({ summary, preferredPort, onConnection, signal }) {
    const server = await startServer({ preferredPort, onConnection })
    const { port } = server
    const removeAbortListener = addAbortListener(signal, () => server.close())
    signal.throwIfAborted()
    try {
      const name = `handout-${summary.sessionId}`
      const unpublishService = await mdns.publishService({ type: SERVICE_TYPE, name, port, txt: encodeTxt(summary) })
      addAbortListener(signal, () => unpublishService())
      return { port }
    } catch (error) {
      removeAbortListener()
      server.close()
      throw error
    }
  }

  async function discoverSessions ({ onSessions, onError, signal }) {
    signal.throwIfAborted()
    const sessionsByServiceName = new Map()

    function updateSession (serviceName, session) {
      if (session) sessionsByServiceName.set(serviceName, session)
      else sessionsByServiceName.delete(serviceName)
      // mDNS renames a service whose earlier record is still cached. The latest record of a session wins.
      const sessionsById = new Map([...sessionsByServiceName.values()].map((listed) => [listed.sessionId, listed]))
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
    const hosts = partition(orderAddresses(addresses), (address) => address === lastReachedAddress).flat()
    let lastError
    for (const host of hosts) {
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
