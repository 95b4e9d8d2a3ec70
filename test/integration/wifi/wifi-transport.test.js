import { noop, range } from 'es-toolkit'

import { LOOPBACK_ADDRESS } from '#dev/node/loopback.js'
import { createNodeTcp } from '#dev/node/node-tcp.js'
import { createMessageBus } from '#dev/stand-ins/message-bus.js'
import { createSimulatedMdns } from '#dev/stand-ins/simulated-mdns.js'
import { PeerState } from '#protocols/transfer/index.js'
import { createWifiTransport } from '#protocols/wifi/index.js'
import { AppError, ErrorCode } from '#shared/errors.js'
import { describeTransportContract } from '#test/contracts/transport-contract.js'
import { createScopedController } from '#test/support/cleanup.js'
import { SESSION_SUMMARY } from '#test/support/session-summary.js'
import { createFile, describeFiles, startReceiver, startSender } from '#test/support/transfer/peers.js'
import { waitUntil } from '#test/support/wait-until.js'

function createTransport ({ bus = createMessageBus(), ...services } = {}) {
  return createWifiTransport({ tcp: createNodeTcp(), mdns: createSimulatedMdns({ bus }), ...services })
}

async function startAdvertising ({ transport = createTransport(), ...options } = {}) {
  const controller = createScopedController()
  const onConnection = (connection) => connection.close()
  const defaultOptions = { summary: SESSION_SUMMARY, onConnection, onError: noop, signal: controller.signal }
  const { port } = await transport.advertiseSession({ ...defaultOptions, ...options })
  return { port, stop: () => controller.abort() }
}

function joinSession (transport, { addresses = [LOOPBACK_ADDRESS], port, signal = new AbortController().signal }) {
  return transport.joinSession({ endpoint: { addresses, port }, signal })
}

describeTransportContract(() => {
  const bus = createMessageBus()
  return () => createTransport({ bus })
})

describe('a sender with three addresses, two unreachable', () => {
  const endpoint = { addresses: ['10.0.0.1', '10.0.0.2', '10.0.0.3'], port: 50000 }

  function createFakeTcp () {
    return {
      openConnection: jest.fn(async ({ host }) => {
        if (host !== '10.0.0.3') throw new AppError(ErrorCode.UNREACHABLE, `host ${host} is unreachable`)
        return { host }
      })
    }
  }

  test('is joined at the reachable address', async () => {
    expect(await joinSession(createTransport({ tcp: createFakeTcp() }), endpoint)).toEqual({ host: '10.0.0.3' })
  })

  test('is joined again without trying the other addresses', async () => {
    const tcp = createFakeTcp()
    const transport = createTransport({ tcp })
    await joinSession(transport, endpoint)
    tcp.openConnection.mockClear()

    await joinSession(transport, endpoint)

    expect(tcp.openConnection).toHaveBeenCalledTimes(1)
  })
})

test('rejects a join as unreachable after advertising has stopped', async () => {
  const { port, stop } = await startAdvertising()

  stop()

  await expect(joinSession(createTransport(), { port })).rejects.toMatchObject({ code: ErrorCode.UNREACHABLE })
})

test('listens on preferredPort again', async () => {
  const { port, stop } = await startAdvertising()
  stop()

  expect((await startAdvertising({ preferredPort: port })).port).toBe(port)
})

test('listens on another port when preferredPort is in use', async () => {
  const { port } = await startAdvertising()

  expect((await startAdvertising({ preferredPort: port })).port).not.toBe(port)
})

function createUnpublishableTransport (errorCode) {
  return createTransport({ mdns: { publishService: () => Promise.reject(new AppError(errorCode, 'publishService failed')) } })
}

test('accepts a join by address while publishing fails', async () => {
  const onConnection = jest.fn((connection) => connection.close())
  const { port } = await startAdvertising({ transport: createUnpublishableTransport(ErrorCode.UNREACHABLE), onConnection })

  await joinSession(createTransport(), { port })

  expect(await waitUntil(() => onConnection.mock.calls.length)).toBe(1)
})

test('reports a denied permission to publish', async () => {
  const onError = jest.fn()

  await startAdvertising({ transport: createUnpublishableTransport(ErrorCode.PERMISSION_DENIED), onError })

  expect(await waitUntil(() => onError.mock.lastCall)).toMatchObject([{ code: ErrorCode.PERMISSION_DENIED }])
})

test('20 receivers finish while one more has stopped reading', async () => {
  const sender = await startSender({ files: [createFile({ sizeBytes: 500_000 })], recommendedPeerCount: 21 })
  const { port } = await startAdvertising({ summary: sender.summary, onConnection: sender.acceptConnection })
  // Connected in process, because a socket's buffers would take the whole file and never block the sender.
  const stalledReceiver = startReceiver(sender)
  jest.spyOn(stalledReceiver.fileSystem, 'writeFile').mockReturnValue(new Promise(noop))
  const openConnection = ({ signal }) => joinSession(createTransport(), { port, signal })
  const receivers = range(20).map(() => startReceiver(sender, { openConnection }))
  await waitUntil(() => sender.peers.filter((peer) => peer.hasAccepted).length === 21)

  sender.startTransfer()
  await waitUntil(() => receivers.every((receiver) => sender.findPeer(receiver).state === PeerState.DONE))

  expect(receivers.map((receiver) => describeFiles(receiver.storedFiles))).toEqual(Array(20).fill(describeFiles(sender.files)))
  expect(sender.findPeer(stalledReceiver).bytesSent).toBeLessThan(sender.summary.totalBytes)
})
