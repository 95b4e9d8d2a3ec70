// The sender is the central and the receiver is the peripheral, so file data travels as writes, which have flow control.
import { addAbortListener } from '#shared/abort.js'
import { BluetoothErrorCode } from '#shared/bluetooth-services.js'
import { AppError, ErrorCode } from '#shared/errors.js'
import { joinListedSession } from './join-session.js'
import { runWhileRadioIsOn } from './radio-state.js'
import { startReceiverRole } from './receiver-role.js'
import { startSenderRole } from './sender-role.js'
import { createSessionList } from './session-list.js'

/**
 * A device has one role at a time: while `advertiseSession` or `discoverSessions` runs, both reject with BUSY.
 * @returns {import('#protocols/transport.js').Transport}
 */
export function createBluetoothTransport (services) {
  let activeRole = null

  async function runRole ({ startRole, sessionList, onError, signal }) {
    signal.throwIfAborted()
    if (activeRole) throw new AppError(BluetoothErrorCode.BUSY, 'advertiseSession or discoverSessions is already running')
    activeRole = { sessionList }

    const controller = new AbortController()
    const removeAbortListener = addAbortListener(signal, stopRole)

    function stopRole (reason) {
      if (controller.signal.aborted) return
      removeAbortListener()
      activeRole = null
      sessionList?.close()
      controller.abort(reason)
    }

    try {
      await runWhileRadioIsOn({ bluetoothCentral: services.bluetoothCentral, startRole, onError, signal: controller.signal })
    } catch (error) {
      stopRole(error)
      throw error
    }
  }

  async function advertiseSession ({ summary, onConnection, onError, signal }) {
    const startRole = (roleSignal) => startSenderRole({ services, summary, onConnection, onError, signal: roleSignal })
    await runRole({ startRole, onError, signal })
    return { port: null }
  }

  function discoverSessions ({ onSessions, onError, signal }) {
    const sessionList = createSessionList({ onSessions })
    const startRole = (roleSignal) => startReceiverRole({ services, sessionList, signal: roleSignal })
    return runRole({ startRole, sessionList, onError, signal })
  }

  async function joinSession ({ endpoint: { sessionId }, signal }) {
    const sessionList = activeRole?.sessionList
    if (!sessionList) throw new AppError(ErrorCode.UNREACHABLE, `join of sessionId ${sessionId} needs a running discoverSessions`)
    return joinListedSession({ sessionList, sessionId, signal })
  }

  return { advertiseSession, discoverSessions, joinSession }
}
