import { escape } from 'es-toolkit'

import { addAbortListener } from '#shared/abort.js'
import { createWebDavClient } from './client.js'

export function formatPropstat (properties, status = '200 OK') {
  return `<d:propstat><d:prop>${properties}</d:prop><d:status>HTTP/1.1 ${status}</d:status></d:propstat>`
}

export function formatResponse (href, ...propstats) {
  return `<d:response><d:href>${escape(href)}</d:href>${propstats.join('')}</d:response>`
}

export function formatDirectory (href) {
  return formatResponse(href, formatPropstat('<d:resourcetype><d:collection/></d:resourcetype>'))
}

export function formatFile (href, sizeBytes = 5) {
  return formatResponse(href, formatPropstat(`<d:resourcetype/><d:getcontentlength>${sizeBytes}</d:getcontentlength>`))
}

export function formatMultistatus (...responses) {
  return `<?xml version="1.0"?><d:multistatus xmlns:d="DAV:">${responses.join('')}</d:multistatus>`
}

export function createMultistatusResponse (...responses) {
  return { status: 207, body: formatMultistatus(...responses) }
}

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
