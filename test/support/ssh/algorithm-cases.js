// Rows of `[title, options of startOpenSsh]`. They derive from the client's tables, so a new algorithm is tested too.
import { CIPHERS, MACS } from '#protocols/ssh/ciphers.js'
import { HOST_KEY_ALGORITHMS } from '#protocols/ssh/host-keys.js'

const KEYGEN_ARGUMENTS_BY_KEY_TYPE = {
  'ssh-ed25519': ['-t', 'ed25519'],
  'ecdsa-sha2-nistp256': ['-t', 'ecdsa', '-b', '256'],
  'ecdsa-sha2-nistp384': ['-t', 'ecdsa', '-b', '384'],
  'ecdsa-sha2-nistp521': ['-t', 'ecdsa', '-b', '521'],
  'ssh-rsa': ['-t', 'rsa', '-b', '2048']
}

export const HOST_KEY_CASES = Object.entries(HOST_KEY_ALGORITHMS).map(([name, { keyType }]) => (
  [name, { keygenArguments: KEYGEN_ARGUMENTS_BY_KEY_TYPE[keyType], settings: { HostKeyAlgorithms: name } }]
))

export const CIPHER_CASES = Object.entries(CIPHERS).flatMap(([name, { isAead }]) => {
  // The client lacks hmac-sha1, which shows that GCM needs no common MAC.
  if (isAead) return [[name, { settings: { Ciphers: name, MACs: 'hmac-sha1' } }]]
  return Object.keys(MACS).map((macName) => [`${name} with ${macName}`, { settings: { Ciphers: name, MACs: macName } }])
})
