import { createProtocolError } from '#protocols/ssh/errors.js'
import { addAbortListener } from '#shared/abort.js'

/** The requests that await a response. An aborted one rejects at once, and stays listed until its response arrives. */
export function createPendingRequests () {
  const requests = new Map()
  // Hundreds of requests share one signal, so each signal gets one listener.
  const observedSignals = new WeakSet()
  let lastRequestId = 0

  function observeSignal (signal) {
    observedSignals.add(signal)
    addAbortListener(signal, (reason) => {
      for (const request of requests.values()) {
        if (request.signal === signal) request.reject(reason)
      }
    })
  }

  /** Returns the request's id. */
  function addRequest (request) {
    lastRequestId = (lastRequestId + 1) >>> 0
    requests.set(lastRequestId, request)
    if (request.signal && !observedSignals.has(request.signal)) observeSignal(request.signal)
    return lastRequestId
  }

  function takeRequest (requestId) {
    const request = requests.get(requestId)
    if (!request) throw createProtocolError(`SFTP response has the unknown requestId ${requestId}`)
    requests.delete(requestId)
    return request
  }

  function rejectAll (error) {
    for (const request of requests.values()) request.reject(error)
    requests.clear()
  }

  return { addRequest, takeRequest, rejectAll, hasRequests: () => requests.size > 0 }
}
