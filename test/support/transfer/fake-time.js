import { registerCleanup } from '#test/support/cleanup.js'

const TIMEOUT_MS = 30 * 60_000

/** Runs each test of the file on fake timers. Their cleanup is registered first, so it runs last. */
export function installFakeTime () {
  beforeEach(() => {
    jest.useFakeTimers()
    registerCleanup(async () => {
      await jest.advanceTimersByTimeAsync(0)
      jest.useRealTimers()
    })
  })
}

/** Advances the fake timers, and resolves to the first truthy result of `condition`. */
export async function advanceUntil (condition) {
  const deadlineMs = Date.now() + TIMEOUT_MS
  await jest.advanceTimersByTimeAsync(0)
  while (!condition()) {
    if (jest.getTimerCount() === 0 || Date.now() > deadlineMs) throw new Error(`condition was never met: ${condition}`)
    await jest.advanceTimersToNextTimerAsync()
  }
  return condition()
}
