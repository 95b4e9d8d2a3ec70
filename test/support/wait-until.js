import { setTimeout as delay } from 'node:timers/promises'

const POLL_INTERVAL_MS = 5

/** Resolves to the first truthy result of `condition`. Runs on real time, also under Jest's fake timers. */
export async function waitUntil (condition, { timeoutMs = 20_000 } = {}) {
  for (let elapsedMs = 0; elapsedMs < timeoutMs; elapsedMs += POLL_INTERVAL_MS) {
    const result = await condition()
    if (result) return result
    await delay(POLL_INTERVAL_MS)
  }
  throw new Error(`condition was not met within timeoutMs ${timeoutMs}: ${condition}`)
}
