// An SFTP server for the preview and the tests. It listens on loopback only.
import { createHash } from 'node:crypto'
import { once } from 'node:events'
import net from 'node:net'
import ssh2 from 'ssh2'

import { LOOPBACK_ADDRESS } from '#dev/node/loopback.js'
import { serveSftpSession } from './sftp-handlers.js'

const DEFAULT_OPTIONS = { homeDirectory: '/', authenticationMethods: ['password'] }
const PROMPTS = [{ prompt: 'Password: ', echo: false }]

/** Returns a private Ed25519 key as text in OpenSSH's format. */
export function generateHostKey () {
  return ssh2.utils.generateKeyPairSync('ed25519').private
}

/** @returns {import('#protocols/remote-fs.js').HostKey} What a client saves when it trusts `privateKey`. */
export function getPublicHostKey (privateKey) {
  const key = ssh2.utils.parseKey(privateKey)
  const digest = createHash('sha256').update(key.getPublicSSH()).digest('base64')
  return { algorithm: key.type, fingerprint: `SHA256:${digest.replace(/=+$/, '')}` }
}

function authenticateClient (request, { username, password, authenticationMethods }) {
  function checkPassword (candidate) {
    if (request.username === username && candidate === password) request.accept()
    else request.reject(authenticationMethods)
  }

  if (!authenticationMethods.includes(request.method)) request.reject(authenticationMethods)
  else if (request.method === 'keyboard-interactive') request.prompt(PROMPTS, (responses) => checkPassword(responses[0]))
  else checkPassword(request.password)
}

function serveClient (client, options) {
  // A client that disconnects abruptly is routine here, and an unhandled error event would end the process.
  client.on('error', () => client.end())
  client.on('authentication', (request) => authenticateClient(request, options))
  client.on('session', (acceptSession) => {
    acceptSession().on('sftp', (acceptSftp) => client.once('close', serveSftpSession(acceptSftp(), options)))
  })
}

/**
 * @param {object} options
 * @param {string} options.rootDirectory What clients see as "/".
 * @param {string} options.username
 * @param {string} options.password
 * @param {string | string[]} [options.hostKey] One private key, or one of each type.
 * @param {number} [options.port]
 * @param {string} [options.homeDirectory] The start directory, as clients see it.
 * @param {string[]} [options.authenticationMethods]
 * @param {(handlers: object) => object} [options.overrideHandlers] Returns replacements for the handlers of sftp-handlers.js.
 */
export async function startSftpServer ({ hostKey = generateHostKey(), port = 0, ...clientOptions }) {
  const hostKeys = [hostKey].flat()
  const authenticationRequests = []
  const sshServer = new ssh2.Server({ hostKeys }, (client) => {
    client.on('authentication', ({ method, username }) => authenticationRequests.push({ method, username }))
    serveClient(client, { ...DEFAULT_OPTIONS, ...clientOptions })
  })

  const sockets = new Set()
  const tcpServer = net.createServer({ noDelay: true }, (socket) => {
    sockets.add(socket)
    socket.once('close', () => sockets.delete(socket))
    sshServer.injectSocket(socket)
  })
  await once(tcpServer.listen(port, LOOPBACK_ADDRESS), 'listening')

  return {
    port: tcpServer.address().port,
    publicHostKey: getPublicHostKey(hostKeys[0]),
    authenticationRequests,
    getConnectionCount: () => sockets.size,
    close: () => new Promise((resolve) => {
      tcpServer.close(() => resolve())
      sockets.forEach((socket) => socket.destroy())
    })
  }
}
