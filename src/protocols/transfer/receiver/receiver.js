import { delay } from 'es-toolkit'

import { createChannel } from '#protocols/transfer/channel.js'
import { REJOIN_TIMEOUT_MS, RESUME_TIMEOUT_MS } from '#protocols/transfer/limits.js'
import { getReason, isRefusal, isResumable, isTransient, TransferReason } from '#protocols/transfer/reasons.js'
import { ReceiverState } from '#protocols/transfer/states.js'
import { addAbortListener, rejectOnAbort } from '#shared/abort.js'
import { AppError } from '#shared/errors.js'
import { createReceiverTransfer } from './transfer.js'

const MIN_RECONNECT_DELAY_MS = 100
const MAX_RECONNECT_DELAY_MS = 2000

/**
 * Runs a transfer over as many connections as it takes.
 * @param {import('#protocols/transfer/index.js').ReceiverOptions} options
 * @returns {import('#protocols/transfer/index.js').Receiver}
 */
export function createReceiver (options) {
  const transfer = createReceiverTransfer(options)
  const lifetimeController = new AbortController()
  let attemptController = null
  let channel = null
  let reconnectTimer = null
  let reconnectDelayMs = MIN_RECONNECT_DELAY_MS
  let foreground = Promise.resolve()
  let resolveForeground = null

  function abortReceiver (error) {
    lifetimeController.abort(error)
    attemptController?.abort(error)
  }

  function clearReconnectTimer () {
    clearTimeout(reconnectTimer)
    reconnectTimer = null
    reconnectDelayMs = MIN_RECONNECT_DELAY_MS
  }

  async function openChannel (signal) {
    try {
      return createChannel(await options.openConnection({ signal }))
    } catch (error) {
      signal.throwIfAborted()
      const reason = channel ? TransferReason.CONNECTION_LOST : TransferReason.UNREACHABLE
      throw new AppError(reason, 'openConnection failed', { cause: error })
    }
  }

  async function runAttempt () {
    lifetimeController.signal.throwIfAborted()
    attemptController = new AbortController()
    channel = await openChannel(attemptController.signal)
    addAbortListener(attemptController.signal, channel.abort)
    try {
      return await transfer.runOnChannel({ channel, onConnected: clearReconnectTimer })
    } catch (error) {
      channel.abort(error)
      throw error
    }
  }

  async function waitBeforeReconnect (error) {
    const { signal } = lifetimeController
    if (transfer.hasAccepted()) transfer.setState(ReceiverState.INTERRUPTED, getReason(error))
    await rejectOnAbort(Promise.all([channel?.closed, delay(reconnectDelayMs, { signal })]), signal)
    reconnectDelayMs = Math.min(2 * reconnectDelayMs, MAX_RECONNECT_DELAY_MS)
    await rejectOnAbort(foreground, signal)
    const timeoutMs = transfer.hasState(ReceiverState.INTERRUPTED) ? RESUME_TIMEOUT_MS : REJOIN_TIMEOUT_MS
    reconnectTimer ??= setTimeout(() => abortReceiver(error), timeoutMs)
  }

  async function runAttempts () {
    while (true) {
      try {
        return await runAttempt()
      } catch (error) {
        lifetimeController.signal.throwIfAborted()
        const canReconnect = transfer.hasAccepted() ? isResumable : isTransient
        if (!canReconnect(getReason(error))) throw error
        await waitBeforeReconnect(error)
      }
    }
  }

  async function runReceiver () {
    transfer.setState(ReceiverState.CONNECTING)
    try {
      return await runAttempts()
    } catch (error) {
      const reason = getReason(error)
      return await transfer.setFinalState(isRefusal(reason) ? ReceiverState.REFUSED : ReceiverState.FAILED, reason)
    } finally {
      clearReconnectTimer()
      await channel?.closed
    }
  }

  return {
    result: runReceiver(),

    cancel (reason = TransferReason.CANCELLED) {
      abortReceiver(new AppError(reason, `receiver was cancelled with reason ${reason}`))
    },

    interrupt () {
      if (resolveForeground) return
      foreground = new Promise((resolve) => { resolveForeground = resolve })
      clearReconnectTimer()
      attemptController.abort(new AppError(TransferReason.APP_IN_BACKGROUND, 'receiver is in the background'))
    },

    resume () {
      resolveForeground?.()
      resolveForeground = null
    }
  }
}
