import { createStallFault } from './tcp-proxy.js'
import { waitUntil } from './wait-until.js'

const FAKE_TIME_STEP_MS = 30_000

/**
 * Stalls `direction` of a TCP proxy's `faults` after `offset` bytes, and then advances Jest's fake timers.
 * Resolves to the error with which `runOperation` rejects.
 */
export function runUntilTimeout ({ faults, direction, offset }, runOperation) {
  let isStalled = false
  let operationError = null
  faults[direction] = createStallFault(offset, () => { isStalled = true })
  runOperation().catch((error) => { operationError = error })
  return waitUntil(() => {
    if (isStalled) jest.advanceTimersByTime(FAKE_TIME_STEP_MS)
    return operationError
  })
}
