import { addAbortListener } from '#shared/abort.js'
import { AppError, ErrorCode } from '#shared/errors.js'
import { requestJoin } from './handshake.js'

const JOIN_TIMEOUT_MS = 45_000

async function joinOnNextLink ({ sessionList, sessionId, signal }) {
  while (true) {
    signal.throwIfAborted()
    const connection = await sessionList.claimConnection({ sessionId, signal })
    const removeAbortListener = addAbortListener(signal, connection.close)
    try {
      await requestJoin(connection)
      return connection
    } catch {
      // The sender may rotate a link while JOIN is in flight, so the join stays queued.
      connection.close()
    } finally {
      removeAbortListener()
    }
  }
}

/** Only the sender can connect, so a join without a link waits for the next one. */
export async function joinListedSession ({ sessionList, sessionId, signal }) {
  const controller = new AbortController()
  const removeAbortListener = addAbortListener(signal, (reason) => controller.abort(reason))
  const timer = setTimeout(() => {
    const message = `join of sessionId ${sessionId} exceeded JOIN_TIMEOUT_MS ${JOIN_TIMEOUT_MS}`
    controller.abort(new AppError(ErrorCode.UNREACHABLE, message))
  }, JOIN_TIMEOUT_MS)
  try {
    return await joinOnNextLink({ sessionList, sessionId, signal: controller.signal })
  } finally {
    clearTimeout(timer)
    removeAbortListener()
  }
}
