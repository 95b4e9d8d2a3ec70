import { isEqual } from 'es-toolkit'
import { createNanoEvents } from 'nanoevents'

import { rejectOnAbort } from '#shared/abort.js'
import { AppError, ErrorCode } from '#shared/errors.js'
import { CloseReason } from './packets.js'

// How long a session stays listed without a link, for each CloseReason after which its sender reconnects.
const RETENTION_MS_BY_CLOSE_REASON = {
  [CloseReason.CONNECTION_CLOSED]: 8000,
  [CloseReason.LINK_ROTATED]: 45_000
}

/** The sessions that a receiver has been offered, each with the stream of its latest link. */
export function createSessionList ({ onSessions }) {
  const entries = new Map()
  const emitter = createNanoEvents()
  let reportedSessions = []

  function reportChange () {
    emitter.emit('change')
    const sessions = [...entries.values()].map(({ summary }) => ({ ...summary, endpoint: { sessionId: summary.sessionId } }))
    if (isEqual(sessions, reportedSessions)) return
    reportedSessions = sessions
    onSessions(sessions)
  }

  function removeSession (sessionId) {
    entries.delete(sessionId)
    reportChange()
  }

  function handleStreamEnd (entry, closeReason) {
    const { sessionId } = entry.summary
    if (entries.get(sessionId) !== entry) return
    entry.isIdle = false
    const retentionMs = RETENTION_MS_BY_CLOSE_REASON[closeReason]
    if (retentionMs) entry.removalTimer = setTimeout(() => removeSession(sessionId), retentionMs)
    else removeSession(sessionId)
  }

  function addSession ({ summary, stream }) {
    // A sender offers a session again only after its previous link has ended, which this end may not have noticed.
    const previousEntry = entries.get(summary.sessionId)
    previousEntry?.stream.end(CloseReason.LINK_LOST)
    clearTimeout(previousEntry?.removalTimer)

    const entry = { summary, stream, isIdle: true, removalTimer: null }
    entries.set(summary.sessionId, entry)
    stream.ended.then((closeReason) => handleStreamEnd(entry, closeReason))
    reportChange()
  }

  function waitForChange (signal) {
    let unsubscribe
    const changed = new Promise((resolve) => { unsubscribe = emitter.on('change', resolve) })
    return rejectOnAbort(changed, signal).finally(unsubscribe)
  }

  /** Resolves to the Connection of the session's next idle link. Rejects with UNREACHABLE once it is not listed. */
  async function claimConnection ({ sessionId, signal }) {
    while (entries.has(sessionId)) {
      const entry = entries.get(sessionId)
      if (entry.isIdle) {
        entry.isIdle = false
        return entry.stream.connection
      }
      await waitForChange(signal)
    }
    throw new AppError(ErrorCode.UNREACHABLE, `sessionId ${sessionId} is not offered by any sender in range`)
  }

  /** Fails the queued joins, and reports nothing to `onSessions`. */
  function close () {
    for (const { removalTimer } of entries.values()) clearTimeout(removalTimer)
    entries.clear()
    emitter.emit('change')
  }

  return { addSession, claimConnection, close }
}
