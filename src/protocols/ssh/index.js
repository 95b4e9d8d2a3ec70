import { authenticateUser } from './authentication.js'
import { openSubsystemChannel } from './channel.js'
import { openTransportLayer } from './transport-layer.js'

/**
 * Verifies the server, signs in and starts a subsystem. Every error, also a later one of the channel, is fatal:
 * the caller closes `connection`.
 * @param {object} options
 * @param {import('#shared/services.js').Connection} options.connection
 * @param {import('#protocols/remote-fs.js').HostKey | null} options.trustedHostKey
 * @returns {Promise<import('./channel.js').Channel>}
 */
export async function openSshSubsystem ({ username, password, subsystemName, ...transportOptions }) {
  const transport = await openTransportLayer(transportOptions)
  await authenticateUser({ transport, username, password })
  return openSubsystemChannel({ transport, subsystemName })
}
