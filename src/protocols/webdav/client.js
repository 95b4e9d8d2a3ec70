// Credentials go only to URLs built from the configured HTTPS origin, never to one that a response names.
import { toBase64 } from '@exodus/bytes/base64.js'
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js'
import { debounce } from 'es-toolkit'

import { addAbortListener } from '#shared/abort.js'
import { AppError, ErrorCode } from '#shared/errors.js'
import { HttpStatus } from './http-status.js'
import { formatDirectoryUrl, formatFileUrl, formatOrigin } from './urls.js'

const INACTIVITY_TIMEOUT_MS = 30_000

/** Runs requests that end when their caller aborts, when the server is silent for `timeoutMs`, or on `abortAll`. */
function createRequestRunner () {
  const pendingControllers = new Set()
  let closedError = null

  async function runRequest (startRequest, { signal, onProgress, timeoutMs = INACTIVITY_TIMEOUT_MS, ...request }) {
    if (closedError) throw closedError
    signal?.throwIfAborted()

    const controller = new AbortController()
    const removeAbortListener = addAbortListener(signal, (reason) => controller.abort(reason))
    const restartTimeout = debounce((code) => {
      controller.abort(new AppError(code, `${request.url} made no progress within timeoutMs ${timeoutMs}`))
    }, timeoutMs, { signal: controller.signal })

    function reportProgress (transferredBytes) {
      restartTimeout(ErrorCode.CONNECTION_LOST)
      onProgress?.(transferredBytes)
    }

    pendingControllers.add(controller)
    restartTimeout(ErrorCode.UNREACHABLE)
    try {
      return await startRequest({ ...request, signal: controller.signal, onProgress: reportProgress })
    } finally {
      restartTimeout.cancel()
      removeAbortListener()
      pendingControllers.delete(controller)
    }
  }

  function abortAll () {
    closedError = new AppError(ErrorCode.CONNECTION_LOST, 'the connection is closed')
    for (const controller of pendingControllers) controller.abort(closedError)
  }

  return { runRequest, abortAll }
}

/** Binds the Http service to one server and login. Each response also carries the `method` and `url` of its request. */
export function createClient (http, { host, port, basePath, username, password }) {
  const { runRequest, abortAll } = createRequestRunner()
  const rootUrl = `${formatOrigin({ host, port })}/`
  const startUrl = formatDirectoryUrl(rootUrl, basePath.split('/').filter(Boolean))
  const commonHeaders = {
    Authorization: `Basic ${toBase64(utf8fromStringLoose(`${username}:${password}`))}`,
    'Cache-Control': 'no-cache, no-store'
  }
  const addCommonHeaders = (request) => ({ ...request, headers: { ...commonHeaders, ...request.headers } })

  async function sendRequest (request) {
    const response = await runRequest(http.sendRequest, addCommonHeaders(request))
    // React Native's fetch follows redirects. The answer of another URL must not count as this one's.
    const status = response.url === request.url ? response.status : HttpStatus.FOUND
    return { ...response, status, method: request.method, url: request.url }
  }

  /** For clean-up: the request outlives `close`, and nothing waits for its result. */
  function sendDetachedRequest (request) {
    Promise.allSettled([createRequestRunner().runRequest(http.sendRequest, addCommonHeaders(request))])
  }

  async function downloadFile (request) {
    return { ...await runRequest(http.downloadFile, addCommonHeaders(request)), method: 'GET', url: request.url }
  }

  async function uploadFile (request) {
    return { ...await runRequest(http.uploadFile, addCommonHeaders(request)), method: 'PUT', url: request.url }
  }

  return {
    rootUrl,
    startUrl,
    getFileUrl: (remotePath) => formatFileUrl(startUrl, remotePath),
    getDirectoryUrl: (remotePath) => formatDirectoryUrl(startUrl, remotePath),
    sendRequest,
    sendDetachedRequest,
    downloadFile,
    uploadFile,
    close: abortAll
  }
}
