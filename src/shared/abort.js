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
