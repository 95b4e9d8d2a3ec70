import { range } from 'es-toolkit'
import fc from 'fast-check'

import { createMessageBus } from '#dev/stand-ins/message-bus.js'
import { PeerState } from '#protocols/transfer/index.js'
import { BluetoothState } from '#shared/services.js'
import { createBluetoothDevice, startDiscovery } from '#test/support/bluetooth-devices.js'
import { getJoinOptions, startBluetoothSender } from '#test/support/bluetooth-peers.js'
import { getPropertyOptions } from '#test/support/property-options.js'
import { advanceUntil, installFakeTime } from '#test/support/transfer/fake-time.js'
import {
  createFile, describeFiles, DONE_OUTCOME, hasPeerEnded, joinReceiver, PASSWORD, waitForOutcome
} from '#test/support/transfer/peers.js'

installFakeTime()

/** Starts devices in range of each other, each with its own loss pattern. */
function createNetwork ({ seed = 0, ...options } = {}) {
  const bus = createMessageBus()
  let deviceCount = 0

  function getRadioOptions () {
    deviceCount += 1
    return { bus, seed: seed + deviceCount, ...options }
  }

  return {
    startSender: (files) => startBluetoothSender({ files, password: PASSWORD, radioOptions: getRadioOptions() }),
    startDiscovery: () => startDiscovery(createBluetoothDevice(getRadioOptions()))
  }
}

async function joinSession (sender, discovery) {
  await advanceUntil(() => discovery.sessions.some(({ sessionId }) => sessionId === sender.summary.sessionId))
  return joinReceiver(sender, getJoinOptions(sender, discovery))
}

async function expectIdenticalFiles (sender, receiver) {
  expect(await waitForOutcome(sender, receiver)).toEqual(DONE_OUTCOME)
  expect(describeFiles(receiver.storedFiles)).toEqual(describeFiles(sender.files))
}

async function startSlowTransfer ({ sizeBytes, ...radioOptions }) {
  const network = createNetwork({ bytesPerSecond: 20_000, latencyMs: 30, ...radioOptions })
  const sender = await network.startSender([createFile({ sizeBytes })])
  const discovery = await network.startDiscovery()
  const receiver = await joinSession(sender, discovery)
  sender.startTransfer()
  return { sender, discovery, receiver }
}

async function retryFailedPeer (sender, receiver) {
  await advanceUntil(() => sender.findPeer(receiver).state === PeerState.FAILED)
  sender.retryPeer(receiver.peerId)
}

describe.each([23, 185, 517])('at MTU %i', (mtu) => {
  test.each([0, 0.01, 0.1])('three receivers get identical files with lossRate %d', async (lossRate) => {
    const network = createNetwork({ mtu, lossRate })
    // Several hundred packets for each receiver at every MTU.
    const files = [300 * mtu, 0, 1000].map((sizeBytes) => createFile({ name: `${sizeBytes}.pdf`, sizeBytes }))
    const sender = await network.startSender(files)
    const discoveries = await Promise.all(range(3).map(network.startDiscovery))
    const receivers = []
    for (const discovery of discoveries) receivers.push(await joinSession(sender, discovery))

    sender.startTransfer()

    for (const receiver of receivers) await expectIdenticalFiles(sender, receiver)
  })
})

test('two senders transfer to one receiver at the same time', async () => {
  const network = createNetwork({ bytesPerSecond: 20_000, lossRate: 0.01 })
  const senders = await Promise.all(range(2).map(() => network.startSender([createFile({ sizeBytes: 50_000 })])))
  const discovery = await network.startDiscovery()
  const receivers = [await joinSession(senders[0], discovery), await joinSession(senders[1], discovery)]

  for (const sender of senders) sender.startTransfer()

  await expectIdenticalFiles(senders[0], receivers[0])
  await expectIdenticalFiles(senders[1], receivers[1])
})

test('a ninth receiver gets the files while eight are idle', async () => {
  const network = createNetwork()
  const sender = await network.startSender([createFile()])
  const idleDiscoveries = await Promise.all(range(8).map(network.startDiscovery))
  await advanceUntil(() => idleDiscoveries.every(({ sessions }) => sessions.length === 1))

  const receiver = await joinSession(sender, await network.startDiscovery())
  sender.startTransfer()

  await expectIdenticalFiles(sender, receiver)
})

test('Retry after a link loss at 90% sends at most 15% of the file size', async () => {
  const sizeBytes = 200_000
  const { sender, receiver } = await startSlowTransfer({ sizeBytes })
  await advanceUntil(() => sender.findPeer(receiver).bytesSent >= 0.9 * sizeBytes)
  sender.radio.dropLinks()
  const sentBytesAtLoss = sender.radio.getSentBytes()

  await retryFailedPeer(sender, receiver)

  await expectIdenticalFiles(sender, receiver)
  expect(sender.radio.getSentBytes() - sentBytesAtLoss).toBeLessThanOrEqual(0.15 * sizeBytes)
})

test('Retry completes a transfer after the radio of the receiver was off', async () => {
  const { sender, discovery, receiver } = await startSlowTransfer({ sizeBytes: 40_000 })
  await advanceUntil(() => receiver.receivedBytes > 0)
  discovery.radio.setState(BluetoothState.OFF)
  await jest.advanceTimersByTimeAsync(20_000)

  discovery.radio.setState(BluetoothState.ON)
  await retryFailedPeer(sender, receiver)

  await expectIdenticalFiles(sender, receiver)
})

test('a lossy transfer whose link drops at a random time completes on Retry', async () => {
  await fc.assert(fc.asyncProperty(fc.nat(), fc.nat(1500), async (seed, dropAfterMs) => {
    const { sender, discovery, receiver } = await startSlowTransfer({ sizeBytes: 20_000, lossRate: 0.05, seed })
    await jest.advanceTimersByTimeAsync(dropAfterMs)
    discovery.radio.dropLinks()
    await advanceUntil(() => hasPeerEnded(sender.findPeer(receiver)))

    sender.retryPeer(receiver.peerId)

    await expectIdenticalFiles(sender, receiver)
    // Ends this run's timers, which would slow every later run.
    for (const { radio } of [sender, discovery]) radio.setState(BluetoothState.OFF)
  }), getPropertyOptions(5))
})
