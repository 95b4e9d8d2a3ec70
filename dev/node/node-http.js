// The Http service on node:https. It keeps connections alive, follows no redirect and connects to loopback only.
import { once } from 'node:events'
import { createReadStream, createWriteStream } from 'node:fs'
import { stat } from 'node:fs/promises'
import https from 'node:https'
import { finished, pipeline } from 'node:stream/promises'
import { urlToHttpOptions } from 'node:url'
import { mapValues } from 'es-toolkit'

import { AppError, ErrorCode } from '#shared/errors.js'
import { assertLoopbackHost } from './loopback.js'

const FILE_BUFFER_BYTES = 1024 * 1024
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
  const agent = new https.Agent({ keepAlive: true, ca: trustedCertificate })

  function startRequest ({ url, method, headers, signal }) {
    const target = urlToHttpOptions(new URL(url))
    assertLoopbackHost(target.hostname)
    return https.request({ ...target, method, headers, signal, agent })
  }

  async function sendRequest ({ url, method, headers, body, signal }) {
    const response = await waitForResponse(startRequest({ url, method, headers, signal }).end(body))
    return { status: response.statusCode, url, headers: response.headers, body: Buffer.concat(await response.toArray()) }
  }

  async function downloadFile ({ url, headers, path, signal, onProgress }) {
    const response = await waitForResponse(startRequest({ url, method: 'GET', headers, signal }).end())
    let transferredBytes = 0
    response.on('data', (chunk) => onProgress(transferredBytes += chunk.length))
    await pipeline(response, createWriteStream(path, { highWaterMark: FILE_BUFFER_BYTES }))
    return { status: response.statusCode, headers: response.headers }
  }

  async function uploadFile ({ url, headers, path, signal, onProgress }) {
    const { size } = await stat(path)
    const request = startRequest({ url, method: 'PUT', headers: { ...headers, 'Content-Length': size }, signal })
    const file = createReadStream(path, { highWaterMark: Math.min(size + 1, FILE_BUFFER_BYTES) })
    file.on('data', () => onProgress(file.bytesRead)).on('error', (error) => request.destroy(error)).pipe(request)
    try {
      const response = await waitForResponse(request)
      await finished(response.resume())
      return { status: response.statusCode, headers: response.headers }
    } finally {
      file.destroy()
      // A server may refuse before it has read the body, which leaves the socket unusable.
      if (file.bytesRead < size) request.destroy()
      else request.end()
    }
  }

  return mapValues({ sendRequest, downloadFile, uploadFile }, translateErrors)
}
