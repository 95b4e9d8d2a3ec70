import { addAbortListener } from '#shared/abort.js'
import { createWebDavClient } from './client.js'
import { createMultistatusResponse, formatDirectory } from './responses.js'

/**
 * A RemoteFs, not yet connected, whose Http service answers with `getResponse(request)` and opens no socket.
 * Without a response, the request stays pending until it aborts.
 */
export async function createScriptedClient (getResponse, connectOverrides) {
  const requests = []

  async function sendRequest (request) {
    requests.push(request)
    const response = await getResponse(request)
    if (!response) await new Promise((resolve) => addAbortListener(request.signal, resolve))
    request.signal.throwIfAborted()
    return { url: request.url, headers: {}, ...response, body: Buffer.from(response.body ?? '') }
  }

  const http = {
    sendRequest,
    downloadFile: (request) => sendRequest({ ...request, method: 'GET' }),
    uploadFile: (request) => sendRequest({ ...request, method: 'PUT' })
  }
  const { remoteFs, connectOptions } = await createWebDavClient({ port: 443, basePath: '/dav', http })
  const connectServer = () => remoteFs.connectServer({ ...connectOptions, host: 'files.example', ...connectOverrides })
  return { remoteFs, requests, connectServer }
}

/** Like `createScriptedClient`, but connected. `getResponse` and `requests` see only the later requests. */
export async function connectScriptedClient (getResponse, connectOverrides) {
  let getCurrentResponse = () => createMultistatusResponse(formatDirectory('/dav/'))
  const client = await createScriptedClient((request) => getCurrentResponse(request), connectOverrides)
  await client.connectServer()
  getCurrentResponse = getResponse
  client.requests.length = 0
  return client
}
