/** Returns the wall time of the `clock` service in ISO 8601, the format of every stored date. */
export function createTimestamp (clock) {
  return new Date(clock.getWallTimeMs()).toISOString()
}
