import { range } from 'es-toolkit'

/**
 * Calls `operation(input, signal)` for each of `inputs`, `concurrency` at a time. The first failure aborts the others,
 * and is thrown only when all have settled, so that the caller's clean-up misses nothing.
 */
export async function runConcurrently ({ inputs, concurrency, signal }, operation) {
  const failureController = new AbortController()
  let nextIndex = 0

  async function runWorker () {
    const workerSignal = AbortSignal.any([signal, failureController.signal])
    while (nextIndex < inputs.length) {
      workerSignal.throwIfAborted()
      await operation(inputs[nextIndex++], workerSignal)
    }
  }

  const workerCount = Math.min(concurrency, inputs.length)
  await Promise.all(range(workerCount).map(() => runWorker().catch((error) => failureController.abort(error))))
  failureController.signal.throwIfAborted()
}
