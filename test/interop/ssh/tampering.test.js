// A proxy alters what OpenSSH sends. Each test names the check that must end the connection.
import { RemoteErrorCode } from '#protocols/remote-fs.js'
import { MessageType } from '#protocols/ssh/messages.js'
import { downloadText } from '#test/support/remote-files.js'
import { CIPHER_CASES, HOST_KEY_CASES } from '#test/support/ssh/algorithm-cases.js'
import { startOpenSsh } from '#test/support/ssh/interop-servers.js'
import { addProxy, connectClient } from '#test/support/ssh/sftp-client.js'
import { createCorruptionFault } from '#test/support/tcp-proxy.js'
import { waitUntil } from '#test/support/wait-until.js'

const LENGTH_FIELD_BYTES = 4
const PADDING_LENGTH_OFFSET = 4
const TYPE_OFFSET = 5
const IGNORE_PACKET = Buffer.from([0, 0, 0, 12, 6, MessageType.IGNORE, ...Buffer.alloc(10)])

/** A Fault that passes the first unencrypted packet of `messageType` through `replacePacket`. */
function replaceHandshakePacket (messageType, replacePacket) {
  let buffer = Buffer.alloc(0)
  let isIdentified = false
  let isReplaced = false

  function takeBytes (length) {
    const bytes = buffer.subarray(0, length)
    buffer = buffer.subarray(length)
    return bytes
  }

  const getPacketBytes = () => buffer.length < LENGTH_FIELD_BYTES ? Infinity : LENGTH_FIELD_BYTES + buffer.readUInt32BE()
  return (chunk, { forward }) => {
    buffer = Buffer.concat([buffer, chunk])
    if (!isIdentified && buffer.includes('\n')) {
      isIdentified = true
      forward(takeBytes(buffer.indexOf('\n') + 1))
    }
    if (!isIdentified) return
    while (!isReplaced && buffer.length >= getPacketBytes()) {
      const packet = takeBytes(getPacketBytes())
      isReplaced = packet[TYPE_OFFSET] === messageType
      forward(isReplaced ? replacePacket(packet) : packet)
    }
    if (isReplaced) forward(takeBytes(buffer.length))
  }
}

/** The signature is the last field of KEX_ECDH_REPLY. */
function alterSignature (packet) {
  packet[packet.length - packet[PADDING_LENGTH_OFFSET] - 2] ^= 0x01
  return packet
}

async function expectConnectionEnded (server, operation, expectedMessage) {
  const expectedError = { code: RemoteErrorCode.PROTOCOL_VIOLATION, message: expect.stringMatching(expectedMessage) }
  await expect(operation).rejects.toMatchObject(expectedError)
  await waitUntil(() => server.proxy.getConnectionCount() === 0)
}

test.each(HOST_KEY_CASES)('a forged %s signature ends the connection', async (_name, serverOptions) => {
  const server = await addProxy(await startOpenSsh(serverOptions))
  server.proxy.faults.toClient = replaceHandshakePacket(MessageType.KEX_ECDH_REPLY, alterSignature)
  await expectConnectionEnded(server, connectClient(server), /signature of the exchange hash is invalid/)
})

test('a forged signature is not offered to the user as an unknown host key', async () => {
  const server = await addProxy(await startOpenSsh())
  server.proxy.faults.toClient = replaceHandshakePacket(MessageType.KEX_ECDH_REPLY, alterSignature)
  await expectConnectionEnded(server, connectClient(server, { hostKey: null }), /signature of the exchange hash is invalid/)
})

test('a removed strict key exchange marker ends the connection', async () => {
  const server = await addProxy(await startOpenSsh())
  const removeMarker = (packet) => Buffer.from(packet.toString('latin1').replace('kex-strict-s', 'kex-strict-x'), 'latin1')
  server.proxy.faults.toClient = replaceHandshakePacket(MessageType.KEXINIT, removeMarker)
  await expectConnectionEnded(server, connectClient(server), /signature of the exchange hash is invalid/)
})

test.each([
  ['KEXINIT', /not the first packet of a strict key exchange/],
  ['KEX_ECDH_REPLY', /expected message type 31, received 2/],
  ['NEWKEYS', /expected message type 21, received 2/]
])('IGNORE before %s violates strict key exchange and ends the connection', async (messageName, expectedMessage) => {
  const server = await addProxy(await startOpenSsh())
  const prependIgnore = (packet) => Buffer.concat([IGNORE_PACKET, packet])
  server.proxy.faults.toClient = replaceHandshakePacket(MessageType[messageName], prependIgnore)
  await expectConnectionEnded(server, connectClient(server), expectedMessage)
})

test.each(CIPHER_CASES)('an altered packet under %s ends the connection', async (_name, serverOptions) => {
  const server = await addProxy(await startOpenSsh(serverOptions))
  const remoteFs = await connectClient(server)
  server.proxy.faults.toClient = createCorruptionFault(20)
  await expectConnectionEnded(server, downloadText(remoteFs, { remotePath: ['a.txt'] }), /invalid (authentication tag|MAC)/)
})

test('an oversized length during the key exchange ends the connection', async () => {
  const server = await addProxy(await startOpenSsh())
  server.proxy.faults.toClient = replaceHandshakePacket(MessageType.KEXINIT, (packet) => packet.fill(0xff, 0, LENGTH_FIELD_BYTES))
  await expectConnectionEnded(server, connectClient(server), /exceeds MAX_PACKET_BYTES/)
})

test.each(CIPHER_CASES)('an oversized length under %s ends the connection', async (_name, serverOptions) => {
  const server = await addProxy(await startOpenSsh(serverOptions))
  const remoteFs = await connectClient(server)
  server.proxy.faults.toClient = createCorruptionFault(0)
  await expectConnectionEnded(server, remoteFs.listDirectory({ remotePath: [] }), /exceeds MAX_PACKET_BYTES/)
})
