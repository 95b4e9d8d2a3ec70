import pTimeout from 'p-timeout'

/**
 * Calls `listener(signal.reason)` when `signal` aborts, or at once if it already has.
 * @param {AbortSignal} [signal]
 * @returns {() => void} Removes the listener.
 */
export function addAbortListener (signal, listener) {
  const handleAbort = () => listener(signal.reason)
  if (signal?.aborted) handleAbort()
  signal?.addEventListener('abort', handleAbort, { once: true })
  return () => signal?.removeEventListener('abort', handleAbort)
}

/**
 * Settles like `promise`, or rejects with `signal.reason` when `signal` aborts first.
 * Unlike a `Promise.race` with a long-lived promise, it does not keep the result in memory.
 */
export function rejectOnAbort (promise, signal) {
  return pTimeout(promise, { milliseconds: Infinity, signal })
}
