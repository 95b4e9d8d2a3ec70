// fetch carries small bodies, and react-native-blob-util streams files. Neither reports an error code, so this adapter
// derives one. On a redirect to another origin, both iOS and Android drop the Authorization header of a fetch.
import { mapKeys } from 'es-toolkit'
import { Platform } from 'react-native'
import BlobUtil from 'react-native-blob-util'
import { toByteArray } from 'react-native-quick-base64'

import { addAbortListener } from '#shared/abort.js'
import { AppError, ErrorCode } from '#shared/errors.js'

const PROGRESS_OPTIONS = Object.freeze({ interval: 100 })
const WRITE_PROBE_BYTES = 128 * 1024

// iOS holds an upload in memory unless it is chunked, and some servers refuse a chunked one.
const MAX_IOS_BUFFERED_BYTES = 32_000_000

// The messages of NSURLError, which follow the app's localization, and of OkHttp's exceptions.
const ERROR_PATTERNS = [
  [/certificate for this server|secure connection/, ErrorCode.UNTRUSTED_CERTIFICATE],
  [/java\.security\.cert|not verified|Chain validation failed|Unacceptable certificate/, ErrorCode.UNTRUSTED_CERTIFICATE],
  [/connection was lost/, ErrorCode.CONNECTION_LOST],
  [/Download interrupted|unexpected end of stream/, ErrorCode.CONNECTION_LOST],
  [/Connection reset|was reset|Broken pipe|connection abort/, ErrorCode.CONNECTION_LOST]
]

function getNetworkErrorCode (message) {
  return ERROR_PATTERNS.find(([pattern]) => pattern.test(message))?.[1] ?? ErrorCode.UNREACHABLE
}

async function sendNativeRequest ({ method, url, headers, body, destinationPath, signal, onDownloadProgress, onUploadProgress }) {
  signal.throwIfAborted()
  const options = { followRedirect: false, ...(destinationPath && { path: destinationPath }) }
  const task = BlobUtil.config(options).fetch(method, url, headers, body)
  if (onDownloadProgress) task.progress(PROGRESS_OPTIONS, (receivedBytes) => onDownloadProgress(receivedBytes))
  if (onUploadProgress) task.uploadProgress(PROGRESS_OPTIONS, (sentBytes) => onUploadProgress(sentBytes))
  const removeAbortListener = addAbortListener(signal, () => task.cancel())
  try {
    // On iOS the headers come in a separate event, which can arrive after the result.
    const { status, headers: responseHeaders = {} } = (await task).info()
    return { status, headers: mapKeys(responseHeaders, (_value, name) => name.toLowerCase()) }
  } catch (error) {
    signal.throwIfAborted()
    throw new AppError(getNetworkErrorCode(error.message), `${method} ${url} failed: ${error.message}`, { cause: error })
  } finally {
    removeAbortListener()
  }
}

/** `response.arrayBuffer()` would decode the base64 in JavaScript. */
async function readBlob (blob) {
  try {
    if (blob.size === 0) return new Uint8Array(0)
    const dataUrl = await new Promise((resolve, reject) => {
      const reader = new globalThis.FileReader()
      reader.onload = () => resolve(reader.result)
      reader.onerror = () => reject(reader.error)
      reader.readAsDataURL(blob)
    })
    return toByteArray(dataUrl.slice(dataUrl.lastIndexOf(',') + 1))
  } finally {
    blob.close()
  }
}

async function sendRequest ({ url, method, headers, body, signal }) {
  try {
    const response = await fetch(url, { method, headers, body, signal, credentials: 'omit' })
    const responseBody = await readBlob(await response.blob())
    return { status: response.status, url: response.url, headers: Object.fromEntries(response.headers), body: responseBody }
  } catch (error) {
    // fetch hides the cause. A request without credentials meets the same network or certificate error, and rejects with it.
    await sendNativeRequest({ method: 'HEAD', url, signal })
    throw new AppError(ErrorCode.CONNECTION_LOST, `${method} ${url} failed: ${error.message}`, { cause: error })
  }
}

/** @returns {import('#shared/services.js').Http} */
export function createHttp ({ fileSystem }) {
  async function downloadFile ({ url, headers, path, signal, onProgress }) {
    try {
      const request = { method: 'GET', url, headers, destinationPath: path, signal, onDownloadProgress: onProgress }
      const response = await sendNativeRequest(request)
      const storedBytes = await fileSystem.getFileSize(path)
      if (!response.headers['content-encoding'] && storedBytes < Number(response.headers['content-length'])) {
        throw new AppError(ErrorCode.CONNECTION_LOST, `storedBytes ${storedBytes} of ${url} is less than its Content-Length`)
      }
      return response
    } catch (error) {
      if (error.code === ErrorCode.CONNECTION_LOST) await assertDiskHasSpace(path)
      throw error
    }
  }

  /** iOS ignores a failed write, and Android reports it like a lost connection. Another write tells them apart. */
  async function assertDiskHasSpace (path) {
    try {
      await fileSystem.appendFile(path, new Uint8Array(WRITE_PROBE_BYTES))
    } catch (error) {
      if (error.code === ErrorCode.DISK_FULL) throw error
    }
  }

  async function uploadFile ({ url, headers, path, signal, onProgress }) {
    // Also rejects a missing file, which both platforms would upload as an empty one.
    const sizeBytes = await fileSystem.getFileSize(path)
    const isIos = Platform.OS === 'ios'
    const encodingHeaders = isIos && sizeBytes > MAX_IOS_BUFFERED_BYTES ? { 'Transfer-Encoding': 'chunked' } : {}
    // iOS parses the path as a URL.
    const body = BlobUtil.wrap(isIos ? encodeURI(path) : path)
    const uploadHeaders = { ...headers, ...encodingHeaders }
    return sendNativeRequest({ method: 'PUT', url, headers: uploadHeaders, body, signal, onUploadProgress: onProgress })
  }

  return { sendRequest, downloadFile, uploadFile }
}
