import pTimeout from 'p-timeout'

/**
 * Settles like `promise`, or rejects with `signal.reason`.
 * A `Promise.race` with a long-lived promise would retain every result, and so every frame of a file.
 */
export function raceSignal (promise, signal) {
  return pTimeout(promise, { milliseconds: Infinity, signal })
}
