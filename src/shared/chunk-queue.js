const DEFAULT_HIGH_WATER_BYTES = 2 * 1024 * 1024

/**
 * Turns a source that pushes chunks into the `read` side of a Connection.
 * `onPause` and `onResume` tell the source when more than `highWaterBytes` are unread.
 */
export function createChunkQueue ({ highWaterBytes = DEFAULT_HIGH_WATER_BYTES, onPause, onResume } = {}) {
  const chunks = []
  let queuedBytes = 0
  let isPaused = false
  let pendingRead = null
  let endError = null

  function push (chunk) {
    if (endError || chunk.length === 0) return
    if (pendingRead) {
      pendingRead.resolve(chunk)
      pendingRead = null
      return
    }
    chunks.push(chunk)
    queuedBytes += chunk.length
    if (!isPaused && queuedBytes > highWaterBytes) {
      isPaused = true
      onPause?.()
    }
  }

  /** Queued chunks stay readable; after them, every read rejects with `error`. */
  function end (error) {
    endError ??= error
    pendingRead?.reject(endError)
    pendingRead = null
  }

  /** Like `end`, but discards the queued chunks. */
  function destroy (error) {
    chunks.length = 0
    end(error)
  }

  async function read () {
    if (chunks.length === 0) {
      if (endError) throw endError
      return new Promise((resolve, reject) => { pendingRead = { resolve, reject } })
    }
    const chunk = chunks.shift()
    queuedBytes -= chunk.length
    if (isPaused && !endError && queuedBytes <= highWaterBytes / 2) {
      isPaused = false
      onResume?.()
    }
    return chunk
  }

  return { push, end, destroy, read }
}
