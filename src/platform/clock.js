/** `performance.now` is std::chrono::steady_clock, which stops while an Android device is in deep sleep. */
export function createClock () {
  return { getWallTimeMs: () => Date.now(), getMonotonicTimeMs: () => performance.now() }
}
