// The native side of react-native-blob-util, after ReactNativeBlobUtilRequest.mm and ReactNativeBlobUtilReq.java.
import { truncateSync } from 'node:fs'
import { mapKeys } from 'es-toolkit'
import { DeviceEventEmitter, Platform } from 'react-native'

import { ErrorCode } from '#shared/errors.js'

const FILE_PREFIX = 'ReactNativeBlobUtil-file://'
const ANDROID_CERTIFICATE_EXCEPTION = 'java.security.cert.CertPathValidatorException'

const ERROR_MESSAGES = {
  ios: {
    [ErrorCode.UNREACHABLE]: 'Could not connect to the server.',
    [ErrorCode.UNTRUSTED_CERTIFICATE]: 'The certificate for this server is invalid.',
    [ErrorCode.CONNECTION_LOST]: 'The network connection was lost.'
  },
  android: {
    [ErrorCode.UNREACHABLE]: 'Failed to connect to /127.0.0.1',
    [ErrorCode.UNTRUSTED_CERTIFICATE]: `${ANDROID_CERTIFICATE_EXCEPTION}: Trust anchor for certification path not found.`,
    [ErrorCode.CONNECTION_LOST]: 'Download interrupted.'
  }
}

/** iOS reads the path through NSURL, which before iOS 17 is nil for a string with a space. */
function parseUploadPath (body) {
  const path = body.slice(FILE_PREFIX.length)
  if (Platform.OS === 'android') return path
  return path.includes(' ') ? '' : decodeURIComponent(path)
}

/** `device.http` is the Http service that carries the requests. While `device.isDiskFull`, downloads store nothing. */
export function createFakeBlobUtilModule (device) {
  const controllers = new Map()
  const enabledEvents = new Set()

  function emitEvent (eventName, event) {
    DeviceEventEmitter.emit(eventName, Platform.OS === 'ios' ? JSON.stringify(event) : event)
  }

  function createProgressEmitter (eventName, taskId) {
    return (written) => enabledEvents.has(eventName + taskId) && emitEvent(eventName, { taskId, written, total: -1 })
  }

  async function downloadFile (request) {
    const response = await device.http.downloadFile(request)
    if (!device.isDiskFull) return response
    truncateSync(request.path)
    if (Platform.OS === 'android') throw new Error('Download interrupted.')
    return response
  }

  async function runRequest ({ options, taskId, body, ...request }) {
    if (options.followRedirect !== false) throw new Error('the fake requires followRedirect: false')
    if (options.path) {
      const onProgress = createProgressEmitter('ReactNativeBlobUtilProgress', taskId)
      return downloadFile({ ...request, path: options.path, onProgress })
    }
    if (request.method !== 'PUT') return device.http.sendRequest(request)
    const onProgress = createProgressEmitter('ReactNativeBlobUtilProgress-upload', taskId)
    return device.http.uploadFile({ ...request, path: parseUploadPath(body), onProgress })
  }

  async function fetchBlob (options, taskId, method, url, headers, body, sendResult) {
    const controller = new AbortController()
    controllers.set(taskId, controller)
    try {
      const response = await runRequest({ options, taskId, method, url, headers, body, signal: controller.signal })
      const info = { taskId, status: response.status, headers: mapKeys(response.headers, (_value, name) => name.toUpperCase()) }
      emitEvent('ReactNativeBlobUtilState', info)
      sendResult(null, options.path ? 'path' : 'utf8', options.path ?? '', Platform.OS === 'ios' ? { status: info.status } : info)
    } catch (error) {
      sendResult(ERROR_MESSAGES[Platform.OS][error.code] ?? error.message)
    }
  }

  return {
    fetchBlob,
    fetchBlobForm: () => { throw new Error('the fake does not implement fetchBlobForm') },
    enableProgressReport: (taskId) => enabledEvents.add(`ReactNativeBlobUtilProgress${taskId}`),
    enableUploadProgressReport: (taskId) => enabledEvents.add(`ReactNativeBlobUtilProgress-upload${taskId}`),
    cancelRequest: (taskId) => controllers.get(taskId).abort(),
    getConstants: () => ({}),
    addListener: () => {},
    removeListeners: () => {}
  }
}
