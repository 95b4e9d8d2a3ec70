import { randomBytes } from 'node:crypto'

import { RemoteErrorCode } from '#protocols/remote-fs.js'
import { KEY_EXCHANGE_METHODS } from '#protocols/ssh/key-agreement.js'
import { downloadText, uploadContent } from '#test/support/remote-files.js'
import { CIPHER_CASES, HOST_KEY_CASES } from '#test/support/ssh/algorithm-cases.js'
import { startOpenSsh } from '#test/support/ssh/interop-servers.js'
import { connectClient } from '#test/support/ssh/sftp-client.js'
import { waitUntil } from '#test/support/wait-until.js'

async function expectRoundTrip (server, { sizeBytes = 200_000 } = {}) {
  const content = randomBytes(sizeBytes / 2).toString('hex')
  const remoteFs = await connectClient(server)
  await uploadContent(remoteFs, { remotePath: ['a.txt'], content })
  // Compared outside `expect`, which would print megabytes on a failure.
  expect(await downloadText(remoteFs, { remotePath: ['a.txt'], sizeBytes }) === content).toBe(true)
}

test.each(Object.keys(KEY_EXCHANGE_METHODS))('transfers a file after the key exchange %s', async (methodName) => {
  await expectRoundTrip(await startOpenSsh({ settings: { KexAlgorithms: methodName } }))
})

describe.each(HOST_KEY_CASES)('host key algorithm %s', (_name, serverOptions) => {
  test('transfers a file', async () => {
    await expectRoundTrip(await startOpenSsh(serverOptions))
  })

  test('reports the fingerprint that ssh-keygen -l prints', async () => {
    const server = await startOpenSsh(serverOptions)
    await expect(connectClient(server, { hostKey: null }))
      .rejects.toMatchObject({ code: RemoteErrorCode.HOST_KEY_UNKNOWN, details: server.connectOptions.hostKey })
  })
})

describe.each(CIPHER_CASES)('cipher %s', (_name, { settings }) => {
  test('transfers a file', async () => {
    await expectRoundTrip(await startOpenSsh({ settings }))
  })

  test('completes a transfer under RekeyLimit 1M', async () => {
    const server = await startOpenSsh({ settings: { ...settings, RekeyLimit: '1M', LogLevel: 'DEBUG1' } })
    await expectRoundTrip(server, { sizeBytes: 8_000_000 })
    await waitUntil(() => server.getOutput().match(/SSH2_MSG_NEWKEYS received/g).length > 5)
  })
})

test('transfers a file that is larger than the channel window', async () => {
  await expectRoundTrip(await startOpenSsh(), { sizeBytes: 40_000_000 })
})

test.each([
  ['a finite-field key exchange', { settings: { KexAlgorithms: 'diffie-hellman-group14-sha1' } }],
  ['a CBC cipher', { settings: { Ciphers: 'aes128-cbc' } }],
  ['RSA signatures with SHA-1', { keygenArguments: ['-t', 'rsa', '-b', '2048'], settings: { HostKeyAlgorithms: 'ssh-rsa' } }],
  ['an RSA key of 1024 bits', { keygenArguments: ['-t', 'rsa', '-b', '1024'] }]
])('rejects a server that has only %s', async (_description, serverOptions) => {
  const server = await startOpenSsh(serverOptions)
  await expect(connectClient(server)).rejects.toMatchObject({ code: RemoteErrorCode.UNSUPPORTED_ALGORITHM })
})
