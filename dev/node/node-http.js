// The Http service on node:https. It keeps connections alive, follows no redirect and connects to loopback only.
// Short file operations are synchronous, because a round trip through the thread pool costs more than they do.
import { once } from 'node:events'
import { closeSync, createReadStream, openSync, readFileSync, statSync, writeFileSync } from 'node:fs'
import https from 'node:https'
import { finished } from 'node:stream/promises'
import { createSecureContext } from 'node:tls'
import { urlToHttpOptions } from 'node:url'
import { mapValues } from 'es-toolkit'

import { AppError, ErrorCode } from '#shared/errors.js'
import { assertLoopbackHost } from './loopback.js'

const UPLOAD_CHUNK_BYTES = 1024 * 1024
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

function readBody (response, handleChunk) {
  response.on('data', (chunk) => {
    try {
      handleChunk(chunk)
    } catch (error) {
      response.destroy(error)
    }
  })
  return finished(response)
}

function sendFile (request, { path, sizeBytes, onProgress }) {
  if (sizeBytes <= UPLOAD_CHUNK_BYTES) {
    request.end(readFileSync(path), () => onProgress(sizeBytes))
    return
  }
  const file = createReadStream(path, { highWaterMark: UPLOAD_CHUNK_BYTES })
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
    const target = urlToHttpOptions(new URL(url))
    assertLoopbackHost(target.hostname)
    return https.request({ ...target, method, headers, signal, agent })
  }

  async function sendRequest ({ url, method, headers, body, signal }) {
    const response = await waitForResponse(startRequest({ url, method, headers, signal }).end(body))
    const chunks = []
    await readBody(response, (chunk) => chunks.push(chunk))
    return { status: response.statusCode, url, headers: response.headers, body: Buffer.concat(chunks) }
  }

  async function downloadFile ({ url, headers, path, signal, onProgress }) {
    const descriptor = openSync(path, 'w')
    let transferredBytes = 0
    try {
      const response = await waitForResponse(startRequest({ url, method: 'GET', headers, signal }).end())
      await readBody(response, (chunk) => {
        writeFileSync(descriptor, chunk)
        transferredBytes += chunk.length
        onProgress(transferredBytes)
      })
      return { status: response.statusCode, headers: response.headers }
    } finally {
      closeSync(descriptor)
    }
  }

  async function uploadFile ({ url, headers, path, signal, onProgress }) {
    const sizeBytes = statSync(path).size
    const request = startRequest({ url, method: 'PUT', headers: { ...headers, 'Content-Length': sizeBytes }, signal })
    sendFile(request, { path, sizeBytes, onProgress })
    const response = await waitForResponse(request)
    await finished(response.resume())
    // A server may refuse before it has read the file.
    if (!request.writableEnded) request.destroy()
    return { status: response.statusCode, headers: response.headers }
  }

  return mapValues({ sendRequest, downloadFile, uploadFile }, translateErrors)
}
