import { flow } from 'es-toolkit'
import fc from 'fast-check'

import { PeerState, ReceiverState, TransferReason } from '#protocols/transfer/index.js'
import { getPropertyOptions } from '#test/support/property-options.js'
import { advanceUntil, installFakeTime } from '#test/support/transfer/fake-time.js'
import { createDisconnectWrapper, createFragmenter, createStallWrapper } from '#test/support/transfer/links.js'
import { createFile, describeFiles, hasReceiverEnded, startReceiver, startSender } from '#test/support/transfer/peers.js'

const FAULT_FACTORIES = { disconnect: createDisconnectWrapper, stall: createStallWrapper }
const TEST_TIMEOUT_MS = 3_600_000

installFakeTime()

function createLinkArbitrary (offsetArbitrary) {
  const faultArbitrary = fc.record({ kind: fc.constantFrom('disconnect', 'stall'), offset: offsetArbitrary })
  return fc.record({ faults: fc.array(faultArbitrary, { maxLength: 2 }), maxChunkBytes: fc.integer({ min: 20, max: 5000 }) })
}

const scenarioArbitrary = fc.record({
  fileSizes: fc.array(fc.oneof(fc.nat(10), fc.nat(20_000)), { minLength: 1, maxLength: 6 }),
  senderLink: createLinkArbitrary(fc.oneof(fc.nat(1500), fc.nat(30_000))),
  receiverLink: createLinkArbitrary(fc.nat(600)),
  freeBytes: fc.oneof(fc.constant(Infinity), fc.nat(30_000)),
  retryCount: fc.nat(4)
})

function createFaultyLink ({ faults, maxChunkBytes }, openConnections) {
  function trackConnection (connection) {
    openConnections.add(connection)
    return {
      ...connection,
      close () {
        openConnections.delete(connection)
        connection.close()
      }
    }
  }
  const faultWrappers = faults.map(({ kind, offset }) => FAULT_FACTORIES[kind](offset))
  return flow(createFragmenter(maxChunkBytes), ...faultWrappers, trackConnection)
}

/** Acts as a user who taps Start, taps Retry up to `retryCount` times, and then ends the session. */
async function runScenario ({ fileSizes, senderLink, receiverLink, freeBytes, retryCount }) {
  const openConnections = new Set()
  const sender = await startSender({ files: fileSizes.map((sizeBytes) => createFile({ sizeBytes })) })
  const receiver = startReceiver(sender, {
    wrapSenderEnd: createFaultyLink(senderLink, openConnections),
    wrapReceiverEnd: createFaultyLink(receiverLink, openConnections)
  })
  receiver.fileSystem.freeBytes = freeBytes

  let remainingRetries = retryCount
  await advanceUntil(() => {
    sender.startTransfer()
    const peer = sender.findPeer(receiver)
    if (peer?.state === PeerState.FAILED && !peer.isRetrying) {
      if (remainingRetries-- > 0) sender.retryPeer(peer.peerId)
      else sender.close()
    }
    return hasReceiverEnded(receiver)
  })
  sender.close()
  await advanceUntil(() => jest.getTimerCount() === 0)
  return { sender, receiver, openConnections }
}

test('under link faults and a full disk, a transfer ends with identical bytes or with a reason', async () => {
  await fc.assert(fc.asyncProperty(scenarioArbitrary, async (scenario) => {
    const { sender, receiver } = await runScenario(scenario)

    const isDone = receiver.state === ReceiverState.DONE || sender.findPeer(receiver)?.state === PeerState.DONE
    const expectedFiles = sender.files.filter((_, fileIndex) => isDone || fileIndex in receiver.storedFiles)
    const expectedReasons = isDone ? [null] : [TransferReason.CONNECTION_LOST, TransferReason.DISK_FULL, TransferReason.CANCELLED]
    expect(describeFiles(receiver.storedFiles.filter(Boolean))).toEqual(describeFiles(expectedFiles))
    expect(expectedReasons).toContain(receiver.reason)
  }), getPropertyOptions(25))
}, TEST_TIMEOUT_MS)

test('under link faults and a full disk, a transfer leaves no connection or temporary file', async () => {
  await fc.assert(fc.asyncProperty(scenarioArbitrary, async (scenario) => {
    const { receiver, openConnections } = await runScenario(scenario)

    expect([openConnections.size, receiver.fileSystem.contents.size]).toEqual([0, 0])
  }), getPropertyOptions(25))
}, TEST_TIMEOUT_MS)
