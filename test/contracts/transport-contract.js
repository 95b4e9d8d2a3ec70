import { randomBytes } from 'node:crypto'

import { AppError, ErrorCode } from '#shared/errors.js'
import { createScopedController, registerCleanup } from '#test/support/cleanup.js'
import { readBuffer } from '#test/support/read-buffer.js'
import { waitUntil } from '#test/support/wait-until.js'

const ADVERTISED_SUMMARY = {
  sessionId: 'a1'.repeat(16),
  senderName: 'Zoë 会議室 📎',
  fileCount: 3,
  totalBytes: 5_000_000_000,
  passwordRequired: true
}
const CONNECTION_LOST = { code: ErrorCode.CONNECTION_LOST }

function throwError (error) {
  throw error
}

/**
 * Declares the tests that every Transport passes.
 * @param {() => () => import('#protocols/transport.js').Transport} createNetwork
 *   Called before each test. Each call of its result creates the Transport of one more device on that network.
 */
export function describeTransportContract (createNetwork) {
  let createTransport

  async function startAdvertising (summary = ADVERTISED_SUMMARY) {
    const controller = createScopedController()
    const connections = []
    const onConnection = (connection) => { connections.push(connection) }
    await createTransport().advertiseSession({ summary, onConnection, onError: throwError, signal: controller.signal })
    registerCleanup(() => connections.forEach((connection) => connection.close()))
    return { connections, stop: () => controller.abort() }
  }

  async function startDiscovery () {
    const { signal } = createScopedController()
    const receiver = { transport: createTransport(), sessions: [], signal }
    const onSessions = (sessions) => { receiver.sessions = sessions }
    await receiver.transport.discoverSessions({ onSessions, onError: throwError, signal })
    return receiver
  }

  async function joinSession (sender, receiver) {
    const connectionIndex = sender.connections.length
    const { endpoint } = await waitUntil(() => receiver.sessions[0])
    const receiverEnd = await receiver.transport.joinSession({ endpoint, signal: receiver.signal })
    registerCleanup(() => receiverEnd.close())
    return { receiverEnd, senderEnd: await waitUntil(() => sender.connections[connectionIndex]) }
  }

  async function connectDevices () {
    return joinSession(await startAdvertising(), await startDiscovery())
  }

  beforeEach(() => { createTransport = createNetwork() })

  describe('Transport contract: discovery', () => {
    test('lists an advertised session with its summary', async () => {
      await startAdvertising()
      const receiver = await startDiscovery()

      await waitUntil(() => receiver.sessions.length > 0)

      expect(receiver.sessions).toEqual([{ ...ADVERTISED_SUMMARY, endpoint: expect.anything() }])
    })

    test('lists a session that starts after discovery', async () => {
      const receiver = await startDiscovery()
      await startAdvertising()

      expect(await waitUntil(() => receiver.sessions[0])).toMatchObject(ADVERTISED_SUMMARY)
    })

    test('lists the sessions of two senders', async () => {
      const otherSummary = { ...ADVERTISED_SUMMARY, sessionId: 'b2'.repeat(16) }
      await startAdvertising()
      await startAdvertising(otherSummary)
      const receiver = await startDiscovery()

      await waitUntil(() => receiver.sessions.length === 2)

      const sessionIds = receiver.sessions.map(({ sessionId }) => sessionId)
      expect(sessionIds.sort()).toEqual([ADVERTISED_SUMMARY.sessionId, otherSummary.sessionId])
    })

    test('reports a JSON-serializable endpoint', async () => {
      await startAdvertising()
      const receiver = await startDiscovery()

      const { endpoint } = await waitUntil(() => receiver.sessions[0])

      expect(JSON.parse(JSON.stringify(endpoint))).toEqual(endpoint)
    })

    test('removes a session that is no longer advertised', async () => {
      const sender = await startAdvertising()
      const receiver = await startDiscovery()
      await waitUntil(() => receiver.sessions.length === 1)

      sender.stop()
      await waitUntil(() => receiver.sessions.length !== 1)

      expect(receiver.sessions).toEqual([])
    })
  })

  describe('Transport contract: connections', () => {
    test('carries bytes in both directions', async () => {
      const { senderEnd, receiverEnd } = await connectDevices()
      const [request, response] = [randomBytes(700), randomBytes(20_000)]

      const [receivedRequest, receivedResponse] = await Promise.all([
        readBuffer(senderEnd, request.length),
        readBuffer(receiverEnd, response.length),
        receiverEnd.write(request),
        senderEnd.write(response)
      ])

      expect([receivedRequest.equals(request), receivedResponse.equals(response)]).toEqual([true, true])
    })

    test('keeps the order of overlapping writes', async () => {
      const { senderEnd, receiverEnd } = await connectDevices()
      const chunks = [randomBytes(3000), randomBytes(1), randomBytes(600)]
      const expected = Buffer.concat(chunks)

      const writes = chunks.map((chunk) => senderEnd.write(chunk))
      const [received] = await Promise.all([readBuffer(receiverEnd, expected.length), ...writes])

      expect(received.equals(expected)).toBe(true)
    })

    test('gives each receiver its own stream', async () => {
      const sender = await startAdvertising()
      const first = await joinSession(sender, await startDiscovery())
      const second = await joinSession(sender, await startDiscovery())

      await Promise.all([first.senderEnd.write(Uint8Array.of(1)), second.senderEnd.write(Uint8Array.of(2))])

      expect([...await first.receiverEnd.read(), ...await second.receiverEnd.read()]).toEqual([1, 2])
    })

    test.each([
      ['senderEnd', 'receiverEnd'],
      ['receiverEnd', 'senderEnd'],
      ['senderEnd', 'senderEnd'],
      ['receiverEnd', 'receiverEnd']
    ])('closing %s rejects a pending read on %s', async (closingEnd, readingEnd) => {
      const ends = await connectDevices()
      const pendingRead = ends[readingEnd].read()

      ends[closingEnd].close()

      await expect(pendingRead).rejects.toMatchObject(CONNECTION_LOST)
    })

    test('rejects a write after close', async () => {
      const { senderEnd } = await connectDevices()

      senderEnd.close()

      await expect(senderEnd.write(Uint8Array.of(1))).rejects.toMatchObject(CONNECTION_LOST)
    })

    test.each(['senderEnd', 'receiverEnd'])('joins again after %s closed', async (closingEnd) => {
      const [sender, receiver] = [await startAdvertising(), await startDiscovery()]
      const firstEnds = await joinSession(sender, receiver)
      firstEnds[closingEnd].close()
      await expect(firstEnds.receiverEnd.read()).rejects.toMatchObject(CONNECTION_LOST)

      const { senderEnd, receiverEnd } = await joinSession(sender, receiver)
      await receiverEnd.write(Uint8Array.of(7))

      expect([...await senderEnd.read()]).toEqual([7])
    })

    test('rejects a join with the reason of its aborted signal', async () => {
      await startAdvertising()
      const receiver = await startDiscovery()
      const { endpoint } = await waitUntil(() => receiver.sessions[0])
      const reason = new AppError(ErrorCode.CANCELLED, 'join was cancelled')

      await expect(receiver.transport.joinSession({ endpoint, signal: AbortSignal.abort(reason) })).rejects.toBe(reason)
    })
  })
}
