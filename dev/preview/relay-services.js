// The services that run in the dev server, as seen from a preview device.
import { createNanoEvents } from 'nanoevents'

import { createRpc, RELAY_PATH } from '#dev/relay/rpc.js'
import { addAbortListener, rejectOnAbort } from '#shared/abort.js'

const FILE_SYSTEM_METHODS = [
  'createDirectory', 'listDirectory', 'removePath', 'getFileSize', 'readRange', 'writeFile',
  'appendFile', 'moveFile', 'copyFile', 'hashFile', 'getFreeBytes'
]

function forwardMethods (methods, callRemote) {
  return Object.fromEntries(methods.map((method) => [method, (...parameters) => callRemote(method, parameters)]))
}

function createTcp ({ relay, events }) {
  const createConnection = (connectionId) => ({
    read: () => relay.readConnection(connectionId),
    write: (bytes) => relay.writeConnection(connectionId, bytes),
    close: () => { relay.closeResource(connectionId) }
  })

  async function openConnection ({ signal, ...options }) {
    const connection = createConnection(await relay.openConnection(options))
    if (signal?.aborted) connection.close()
    return connection
  }

  async function startServer ({ onConnection, ...options }) {
    const serverId = crypto.randomUUID()
    events.on(serverId, (connectionId) => onConnection(createConnection(connectionId)))
    return { port: await relay.startServer(serverId, options), close: () => { relay.closeResource(serverId) } }
  }

  return { openConnection: (options) => rejectOnAbort(openConnection(options), options.signal), startServer }
}

function createHttp ({ relay, events }) {
  return forwardMethods(['sendRequest', 'downloadFile', 'uploadFile'], async (method, [{ signal, onProgress, ...request }]) => {
    const requestId = crypto.randomUUID()
    const response = relay.callHttp(requestId, method, request)
    const listenerRemovers = [
      events.on(requestId, (transferredBytes) => onProgress(transferredBytes)),
      addAbortListener(signal, () => relay.closeResource(requestId))
    ]
    try {
      return await response
    } catch (error) {
      signal?.throwIfAborted()
      throw error
    } finally {
      listenerRemovers.forEach((removeListener) => removeListener())
    }
  })
}

export async function connectRelay (deviceId) {
  const webSocket = new WebSocket(`ws://${location.host}${RELAY_PATH}?${new URLSearchParams({ device: deviceId })}`)
  await new Promise((resolve, reject) => {
    webSocket.addEventListener('open', resolve)
    webSocket.addEventListener('error', () => reject(new Error(`the relay refused deviceId "${deviceId}"`)))
  })
  const events = createNanoEvents()
  const relay = createRpc(webSocket, { emitEvent: (resourceId, value) => events.emit(resourceId, value) })

  const services = {
    storage: forwardMethods(['getAllKeys', 'getMany', 'setMany', 'removeMany'], relay.callStorage),
    keychain: forwardMethods(['getSecret', 'setSecret', 'removeSecret'], relay.callKeychain),
    fileSystem: {
      ...await relay.getDirectories(),
      ...forwardMethods(FILE_SYSTEM_METHODS, relay.callFileSystem),
      async getFileUri (path) {
        const { getFileSize, readRange } = services.fileSystem
        return URL.createObjectURL(new Blob([await readRange({ path, offset: 0, length: await getFileSize(path) })]))
      }
    },
    tcp: createTcp({ relay, events }),
    http: createHttp({ relay, events })
  }
  return { services, getSamples: relay.getSamples, eraseDevice: relay.eraseDevice }
}
