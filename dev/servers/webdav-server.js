// A real HTTPS WebDAV server on loopback, for the preview and the tests.
import { once } from 'node:events'
import https from 'node:https'
import selfsigned from 'selfsigned'
import { v2 as webdav } from 'webdav-server'

import { LOOPBACK_ADDRESS } from '#dev/node/loopback.js'

const CERTIFICATE_EXPIRY_DATE = new Date('2049-01-01')
const AlternativeNameType = Object.freeze({ DNS: 2, IP_ADDRESS: 7 })

/** Resolves to a self-signed certificate for the loopback names and its private key, both as PEM. */
export async function generateCertificate () {
  const altNames = [
    { type: AlternativeNameType.DNS, value: 'localhost' },
    { type: AlternativeNameType.IP_ADDRESS, ip: LOOPBACK_ADDRESS }
  ]
  const pems = await selfsigned.generate([{ name: 'commonName', value: 'localhost' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    notAfterDate: CERTIFICATE_EXPIRY_DATE,
    extensions: [{ name: 'basicConstraints', cA: true }, { name: 'subjectAltName', altNames }]
  })
  return { certificate: pems.cert, privateKey: pems.private }
}

// The library's HTTPBasicAuthentication refuses credentials whose base64 contains "+" or "/".
function createBasicAuthentication ({ username, password }) {
  const expectedHeader = `Basic ${Buffer.from(`${username}:${password}`).toString('base64')}`
  return {
    askForAuthentication: () => ({ 'WWW-Authenticate': 'Basic realm="Handout", charset="UTF-8"' }),
    getUser (context, callback) {
      if (context.headers.find('Authorization') === expectedHeader) callback(null, { uid: username, username })
      else callback(webdav.Errors.BadAuthentication)
    }
  }
}

/** Serves `rootDirectory` at "/". */
export async function startWebDavServer ({ rootDirectory, username, password, certificate, privateKey, port = 0 }) {
  const webDavServer = new webdav.WebDAVServer({
    requireAuthentification: true,
    httpAuthentication: createBasicAuthentication({ username, password }),
    rootFileSystem: new webdav.PhysicalFileSystem(rootDirectory)
  })
  const server = https.createServer({ cert: certificate, key: privateKey })
  server.on('request', (request, response) => webDavServer.executeRequest(request, response))
  await once(server.listen(port, LOOPBACK_ADDRESS), 'listening')
  return {
    port: server.address().port,
    close () {
      server.close()
      server.closeAllConnections()
    }
  }
}
