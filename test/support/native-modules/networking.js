// The native modules beneath React Native's own fetch, XMLHttpRequest, Blob and FileReader.
import { DeviceEventEmitter } from 'react-native'

/** `device.http` is the Http service that carries the requests. `blobs` holds the response bodies not yet released. */
export function createFakeNetworkingModules (device) {
  const blobs = new Map()
  const controllers = []

  async function sendRequest ({ method, url, headers, data }, reportRequestId) {
    const controller = new AbortController()
    const requestId = controllers.push(controller) - 1
    const emitEvent = (eventName, ...values) => DeviceEventEmitter.emit(eventName, [requestId, ...values])
    reportRequestId(requestId)
    try {
      const response = await device.http.sendRequest({ method, url, headers, body: data.string, signal: controller.signal })
      const blobId = `blob-${requestId}`
      blobs.set(blobId, response.body)
      emitEvent('didReceiveNetworkResponse', response.status, response.headers, response.url)
      emitEvent('didReceiveNetworkData', { blobId, offset: 0, size: response.body.length })
      emitEvent('didCompleteNetworkResponse', null, false)
    } catch (error) {
      emitEvent('didCompleteNetworkResponse', error.message, false)
    }
  }

  return {
    Networking: { sendRequest, abortRequest: (requestId) => controllers[requestId].abort() },
    FileReaderModule: {
      readAsDataURL: async ({ blobId }) => `data:application/octet-stream;base64,${blobs.get(blobId).toString('base64')}`
    },
    BlobModule: {
      blobs,
      getConstants: () => ({}),
      addNetworkingHandler: () => {},
      createFromParts: () => {},
      release: (blobId) => blobs.delete(blobId)
    }
  }
}

/** Replaces Node's fetch with React Native's. The fake modules must be registered first. */
export function installReactNativeFetch () {
  globalThis.XMLHttpRequest = jest.requireActual('react-native/Libraries/Network/XMLHttpRequest').default
  globalThis.Blob = jest.requireActual('react-native/Libraries/Blob/Blob').default
  globalThis.FileReader = jest.requireActual('react-native/Libraries/Blob/FileReader').default
  delete globalThis.fetch
  jest.requireActual('react-native/Libraries/Network/fetch')
}
