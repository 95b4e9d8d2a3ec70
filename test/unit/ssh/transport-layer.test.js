import crypto from 'node:crypto'

import { RemoteErrorCode } from '#protocols/remote-fs.js'
import { createMessage, MessageType } from '#protocols/ssh/messages.js'
import { openTransportLayer } from '#protocols/ssh/transport-layer.js'
import { encodeText } from '#protocols/ssh/wire.js'
import { createConnectionPair } from '#test/support/fake-transport.js'
import { createScriptedServer, createSigningKey } from '#test/support/ssh/scripted-server.js'

const signingKey = createSigningKey()
const otherSigningKey = createSigningKey()
const IGNORE = createMessage(MessageType.IGNORE, encodeText(''))
const CHANNEL_EOF = createMessage(MessageType.CHANNEL_EOF)
const UNKNOWN_MESSAGE_TYPE = 192

async function startHandshake ({ isStrict = true, rekeyAfterBytes } = {}) {
  const [connection, serverConnection] = createConnectionPair()
  const transportPromise = openTransportLayer({ connection, crypto, trustedHostKey: signingKey.hostKey, rekeyAfterBytes })
  return { transportPromise, server: await createScriptedServer({ connection: serverConnection, isStrict }) }
}

async function completeHandshake (options) {
  const { server, transportPromise } = await startHandshake(options)
  await server.exchangeKeys({ signingKey })
  return { server, transport: await transportPromise }
}

describe('initial key exchange', () => {
  test('accepts IGNORE before KEXINIT from a server without strict key exchange', async () => {
    const { server, transportPromise } = await startHandshake({ isStrict: false })
    await server.writeMessages(IGNORE)
    await server.exchangeKeys({ signingKey })
    await expect(transportPromise).resolves.toBeDefined()
  })

  test('ignores a packet that the server sent on a wrong guess', async () => {
    const { server, transportPromise } = await startHandshake({ isStrict: false })
    const offerOverrides = { keyExchange: ['diffie-hellman-group14-sha256', 'curve25519-sha256'] }
    await server.exchangeKeys({ signingKey, offerOverrides, guessedMessage: createMessage(MessageType.KEX_ECDH_REPLY) })
    await expect(transportPromise).resolves.toBeDefined()
  })

  test('rejects USERAUTH_SUCCESS before the keys are in effect', async () => {
    const { server, transportPromise } = await startHandshake({ isStrict: false })
    server.writeMessages(createMessage(MessageType.USERAUTH_SUCCESS))
    await expect(transportPromise).rejects.toMatchObject({ code: RemoteErrorCode.PROTOCOL_VIOLATION })
  })

  test('rejects the trusted key with the signature of another key', async () => {
    const { server, transportPromise } = await startHandshake()
    server.exchangeKeys({ signingKey: { ...signingKey, signHash: otherSigningKey.signHash } })
    await expect(transportPromise).rejects.toThrow('signature of the exchange hash is invalid')
  })

  test.each([
    ['keyExchange', 'kex-strict-c-v00@openssh.com'],
    ['hostKey', 'ssh-rsa'],
    ['outgoingCipher', 'none'],
    ['incomingMac', 'hmac-sha1'],
    ['incomingCompression', 'zlib']
  ])('rejects a server whose only %s is %s', async (category, name) => {
    const { server, transportPromise } = await startHandshake()
    server.exchangeKeys({ signingKey, offerOverrides: { [category]: [name] } })
    await expect(transportPromise).rejects.toMatchObject({ code: RemoteErrorCode.UNSUPPORTED_ALGORITHM })
  })
})

describe('after the key exchange', () => {
  test('skips IGNORE', async () => {
    const { server, transport } = await completeHandshake()
    await server.writeMessages(IGNORE, CHANNEL_EOF)
    expect((await transport.receiveMessage()).type).toBe(MessageType.CHANNEL_EOF)
  })

  test.each([[true, 0], [false, 3]])('with isStrict %s, the next sequence number is %i', async (isStrict, expected) => {
    const { server, transport } = await completeHandshake({ isStrict })
    await server.writeMessages(CHANNEL_EOF)
    expect((await transport.receiveMessage()).sequenceNumber).toBe(expected)
  })

  test('answers an unknown message type with UNIMPLEMENTED and its sequence number', async () => {
    const { server, transport } = await completeHandshake()
    await server.writeMessages(IGNORE, createMessage(UNKNOWN_MESSAGE_TYPE), CHANNEL_EOF)
    await transport.receiveMessage()
    expect([...(await server.readMessage()).payload]).toEqual([MessageType.UNIMPLEMENTED, 0, 0, 0, 1])
  })
})

describe('key re-exchange', () => {
  /** Resolves when the client has sent the KEXINIT of a re-exchange. */
  async function exceedRekeyLimit () {
    const { server, transport } = await completeHandshake({ rekeyAfterBytes: 100 })
    await transport.sendMessages(createMessage(MessageType.CHANNEL_DATA, new Uint8Array(100)))
    await server.readMessage()
    transport.receiveMessage()
    return { server, transport, clientKexInit: await server.readMessage() }
  }

  test('rejects another host key', async () => {
    const { server, transport } = await completeHandshake()
    server.exchangeKeys({ signingKey: otherSigningKey })
    await expect(transport.receiveMessage()).rejects.toMatchObject({ code: RemoteErrorCode.HOST_KEY_CHANGED })
  })

  test('rejects a forged signature', async () => {
    const { server, transport } = await completeHandshake()
    server.exchangeKeys({ signingKey: { ...signingKey, signHash: otherSigningKey.signHash } })
    await expect(transport.receiveMessage()).rejects.toThrow('signature of the exchange hash is invalid')
  })

  test('starts after rekeyAfterBytes', async () => {
    const { clientKexInit } = await exceedRekeyLimit()
    expect(clientKexInit.type).toBe(MessageType.KEXINIT)
  })

  test('defers other messages until the new keys are in effect', async () => {
    const { server, transport, clientKexInit } = await exceedRekeyLimit()
    await transport.sendMessages(CHANNEL_EOF)
    await server.exchangeKeys({ signingKey, clientKexInit })
    expect((await server.readMessage()).type).toBe(MessageType.CHANNEL_EOF)
  })
})
