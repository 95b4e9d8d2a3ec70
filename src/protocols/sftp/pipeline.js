import { noop } from 'es-toolkit'

/** The unit of pipelining and of progress. OpenSSH serves it with a single READ or WRITE. */
export const BLOCK_BYTES = 255 * 1024
/** The unit of local reads and writes, each of which opens and closes the file. */
export const LOCAL_BUFFER_BYTES = 4 * BLOCK_BYTES
const MAX_IN_FLIGHT_COUNT = 8

/** A bounded queue of requests in flight, whose results are taken in order. */
export function createPipeline () {
  const promises = []
  return {
    isEmpty: () => promises.length === 0,
    isFull: () => promises.length >= MAX_IN_FLIGHT_COUNT,
    addRequest (promise) {
      // Avoids an unhandled rejection while `promise` is queued. `takeResult` still reports it.
      promise.catch(noop)
      promises.push(promise)
    },
    takeResult: () => promises.shift()
  }
}
