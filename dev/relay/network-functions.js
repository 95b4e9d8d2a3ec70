import { randomUUID } from 'node:crypto'

import { createNodeHttp } from '#dev/node/node-http.js'
import { createNodeTcp } from '#dev/node/node-tcp.js'

/** The Node Tcp and Http services, with sockets, servers and requests addressed by id. */
export function createNetworkFunctions ({ trustedCertificate, getDevice }) {
  const tcp = createNodeTcp()
  const http = createNodeHttp({ trustedCertificate })
  const resources = new Map()

  function addResource (resource, resourceId = randomUUID()) {
    resources.set(resourceId, resource)
    return resourceId
  }

  const functions = {
    openConnection: async (options) => addResource(await tcp.openConnection(options)),
    readConnection: (connectionId) => resources.get(connectionId).read(),
    writeConnection: (connectionId, bytes) => resources.get(connectionId).write(bytes),
    closeResource: (resourceId) => resources.get(resourceId).close(),

    async startServer (serverId, options) {
      const onConnection = (connection) => getDevice().emitEvent(serverId, addResource(connection))
      const server = await tcp.startServer({ ...options, onConnection })
      addResource(server, serverId)
      return server.port
    },

    callHttp (requestId, method, request) {
      const controller = new AbortController()
      addResource({ close: () => controller.abort() }, requestId)
      const onProgress = (transferredBytes) => getDevice().emitEvent(requestId, transferredBytes)
      return http[method]({ ...request, signal: controller.signal, onProgress })
    }
  }

  return { functions, closeResources: () => resources.forEach((resource) => resource.close()) }
}
