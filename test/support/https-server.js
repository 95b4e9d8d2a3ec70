import { once } from 'node:events'
import https from 'node:https'
import { memoize } from 'es-toolkit'

import { LOOPBACK_ADDRESS } from '#dev/node/loopback.js'
import { generateCertificate } from '#dev/servers/webdav-server.js'
import { registerCleanup } from './cleanup.js'

export const getTestCertificate = memoize(generateCertificate)

/** Serves `handleRequest(request, response)` on loopback until the current test ends. `request.body` holds the whole body. */
export async function startHttpsServer (handleRequest, { getCertificate = getTestCertificate } = {}) {
  const { certificate, privateKey } = await getCertificate()
  const requests = []
  const server = https.createServer({ cert: certificate, key: privateKey }, (request, response) => {
    const chunks = []
    request.on('data', (chunk) => chunks.push(chunk))
    request.on('end', () => {
      requests.push({ method: request.method, url: request.url, headers: request.headers, body: Buffer.concat(chunks) })
      handleRequest(requests.at(-1), response)
    })
  })
  await once(server.listen(0, LOOPBACK_ADDRESS), 'listening')
  registerCleanup(() => server.close().closeAllConnections())
  const { port } = server.address()
  return { port, url: `https://${LOOPBACK_ADDRESS}:${port}/`, requests }
}
