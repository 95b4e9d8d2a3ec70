// The Http service on node:https. It keeps connections alive, follows no redirect and connects to loopback only.
// Short file operations are synchronous, because a round trip through the thread pool costs more than they do.
import { once } from 'node:events'
import { createReadStream, createWriteStream, readFileSync, statSync, writeFileSync } from 'node:fs'
import https from 'node:https'
import { finished, pipeline } from 'node:stream/promises'
import { createSecureContext } from 'node:tls'
import { urlToHttpOptions } from 'node:url'
import { mapValues } from 'es-toolkit'

import { addAbortListener } from '#shared/abort.js'
import { AppError, ErrorCode } from '#shared/errors.js'
import { PROGRESS_INTERVAL_MS } from '#shared/limits.js'
import { assertLoopbackHost } from './loopback.js'

const FILE_BUFFER_BYTES = 1024 * 1024
const MAX_UNWRITTEN_BYTES = 4 * FILE_BUFFER_BYTES
const FILE_ERROR_CODES = { ENOENT: ErrorCode.FILE_NOT_FOUND, ENOSPC: ErrorCode.DISK_FULL }

function getSocketErrorCode (socket) {
  if (socket?.authorizationError) return ErrorCode.UNTRUSTED_CERTIFICATE
  return socket?.authorized ? ErrorCode.CONNECTION_LOST : ErrorCode.UNREACHABLE
}

async function waitForResponse (request) {
  try {
    const [response] = await once(request, 'response')
    request.on('error', (error) => response.destroy(error))
    return response
  } catch (error) {
    throw new AppError(getSocketErrorCode(request.socket), error.message, { cause: error })
  }
}

async function readBody (response) {
  const chunks = []
  await finished(response.on('data', (chunk) => chunks.push(chunk)))
  return Buffer.concat(chunks)
}

/** Like the native module, it writes a large body on another thread and reports progress at an interval. */
async function receiveFile (response, { path, onProgress }) {
  if (Number(response.headers['content-length']) <= FILE_BUFFER_BYTES) {
    const body = await readBody(response)
    writeFileSync(path, body)
    onProgress(body.length)
    return
  }
  let transferredBytes = 0
  let nextReportMs = 0
  response.on('data', (chunk) => {
    transferredBytes += chunk.length
    if (Date.now() < nextReportMs) return
    nextReportMs = Date.now() + PROGRESS_INTERVAL_MS
    onProgress(transferredBytes)
  })
  await pipeline(response, createWriteStream(path, { highWaterMark: MAX_UNWRITTEN_BYTES }))
  onProgress(transferredBytes)
}

function sendFile (request, { path, sizeBytes, onProgress }) {
  if (sizeBytes <= FILE_BUFFER_BYTES) {
    request.end(readFileSync(path), () => onProgress(sizeBytes))
    return
  }
  const file = createReadStream(path, { highWaterMark: FILE_BUFFER_BYTES })
  file.on('data', () => onProgress(file.bytesRead))
  file.on('error', (error) => request.destroy(error))
  request.on('close', () => file.destroy())
  file.pipe(request)
}

function translateErrors (operation) {
  return async (options) => {
    try {
      return await operation(options)
    } catch (error) {
      options.signal?.throwIfAborted()
      if (error instanceof AppError) throw error
      throw new AppError(FILE_ERROR_CODES[error.code] ?? ErrorCode.CONNECTION_LOST, error.message, { cause: error })
    }
  }
}

/** `trustedCertificate` is a PEM certificate that replaces Node's certificate authorities. */
export function createNodeHttp ({ trustedCertificate } = {}) {
  const agent = new https.Agent({ keepAlive: true, secureContext: createSecureContext({ ca: trustedCertificate }) })

  function startRequest ({ url, method, headers, signal }) {
    const { hostname, port, path } = urlToHttpOptions(new URL(url))
    assertLoopbackHost(hostname)
    const request = https.request({ hostname, port, path, method, headers, agent })
    const removeAbortListener = addAbortListener(signal, (reason) => request.destroy(reason))
    return request.on('close', removeAbortListener)
  }

  async function sendRequest ({ url, method, headers, body, signal }) {
    const response = await waitForResponse(startRequest({ url, method, headers, signal }).end(body))
    return { status: response.statusCode, url, headers: response.headers, body: await readBody(response) }
  }

  async function downloadFile ({ url, headers, path, signal, onProgress }) {
    const response = await waitForResponse(startRequest({ url, method: 'GET', headers, signal }).end())
    await receiveFile(response, { path, onProgress })
    return { status: response.statusCode, headers: response.headers }
  }

  async function uploadFile ({ url, headers, path, signal, onProgress }) {
    const sizeBytes = statSync(path).size
    const request = startRequest({ url, method: 'PUT', headers: { ...headers, 'Content-Length': sizeBytes }, signal })
    sendFile(request, { path, sizeBytes, onProgress })
    const response = await waitForResponse(request)
    await readBody(response)
    // A server may refuse before it has read the file.
    if (!request.writableEnded) request.destroy()
    return { status: response.statusCode, headers: response.headers }
  }

  return mapValues({ sendRequest, downloadFile, uploadFile }, translateErrors)
}
