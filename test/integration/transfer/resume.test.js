import { delay, flow, range, sumBy } from 'es-toolkit'

import { FrameType } from '#protocols/transfer/frames.js'
import { PeerState, ReceiverState, TransferReason } from '#protocols/transfer/index.js'
import { RETRY_TIMEOUT_MS } from '#protocols/transfer/limits.js'
import { TransportKind } from '#protocols/transport.js'
import { advanceUntil, installFakeTime } from '#test/support/transfer/fake-time.js'
import {
  createDisconnectWrapper, createFrameDisconnect, createRateLimit, createRecorder, createStallWrapper
} from '#test/support/transfer/links.js'
import {
  createFile, createInterruptedOutcome, describeFiles, DONE_OUTCOME, hasReceiverEnded, joinReceiver, PASSWORD, runTransfer,
  startReceiver, startSender, waitForOutcome
} from '#test/support/transfer/peers.js'

installFakeTime()

function startSenderOfFourFiles (options) {
  return startSender({ files: range(4).map(() => createFile({ sizeBytes: 50_000 })), ...options })
}

async function runInterruptedTransfer (options) {
  const sender = await startSenderOfFourFiles(options)
  return { sender, ...await runTransfer(sender, { wrapSenderEnd: createDisconnectWrapper(130_000) }) }
}

function retryTransfer (sender, receiver) {
  sender.retryPeer(receiver.peerId)
  return waitForOutcome(sender, receiver)
}

describe('a lost connection', () => {
  test('is reported on both ends', async () => {
    const { outcome } = await runInterruptedTransfer()

    expect(outcome).toEqual(createInterruptedOutcome(TransferReason.CONNECTION_LOST))
  })

  test('is detected within 15 s when the peer goes silent', async () => {
    const sender = await startSenderOfFourFiles()
    await joinReceiver(sender, { wrapSenderEnd: createStallWrapper(100_000) })

    sender.startTransfer()
    await jest.advanceTimersByTimeAsync(15_000)

    expect(sender.peers[0].error).toBe(TransferReason.CONNECTION_LOST)
  })

  test('stays failed until Retry', async () => {
    const { sender, receiver } = await runInterruptedTransfer()

    await jest.advanceTimersByTimeAsync(60_000)

    expect([sender.peers[0].state, receiver.state]).toEqual([PeerState.FAILED, ReceiverState.INTERRUPTED])
  })

  test('does not repeat the review', async () => {
    const sender = await startSender()
    const reviewManifest = jest.fn(() => delay(5000).then(() => ({ completedFileIndexes: [] })))
    const receiver = startReceiver(sender, { reviewManifest })
    await advanceUntil(() => receiver.state === ReceiverState.REVIEWING)

    receiver.dropConnection()
    await advanceUntil(() => sender.peers[0]?.hasAccepted)

    expect(reviewManifest).toHaveBeenCalledTimes(1)
  })

  test.each(['CHALLENGE', 'WELCOME', 'MANIFEST'])('at %s goes unnoticed', async (typeName) => {
    const sender = await startSender()

    await runTransfer(sender, { wrapSenderEnd: createFrameDisconnect(FrameType[typeName]) })

    expect(sender.peers).toMatchObject([{ state: PeerState.DONE }])
  })

  test('at COMPLETE ends as done without Retry', async () => {
    const sender = await startSender()
    await runTransfer(sender, { wrapReceiverEnd: createFrameDisconnect(FrameType.COMPLETE) })

    await jest.advanceTimersByTimeAsync(1000)

    expect(sender.peers[0].state).toBe(PeerState.DONE)
  })

  test('ends the receiver, without its partial file, when the sender does not return', async () => {
    const { sender, receiver } = await runInterruptedTransfer()

    sender.acceptConnection = (connection) => connection.close()
    await advanceUntil(() => hasReceiverEnded(receiver))

    expect([receiver.reason, receiver.fileSystem.contents.size]).toEqual([TransferReason.CONNECTION_LOST, 0])
  })
})

describe('Retry', () => {
  test.each([
    [TransportKind.WIFI, 2_000_000],
    [TransportKind.BLUETOOTH, 100_000]
  ])('sends at most 15 percent again after a disconnect at 90 percent over %s', async (transportKind, sizeBytes) => {
    const frames = []
    const sender = await startSender({ transportKind, files: [createFile({ sizeBytes })] })
    const wrapSenderEnd = flow(createDisconnectWrapper(0.9 * sizeBytes), createRecorder(frames))
    const { receiver } = await runTransfer(sender, { wrapSenderEnd })
    frames.length = 0

    await retryTransfer(sender, receiver)

    expect(describeFiles(receiver.storedFiles)).toEqual(describeFiles(sender.files))
    expect(sumBy(frames, ({ bytes }) => bytes.length)).toBeLessThanOrEqual(0.15 * sizeBytes)
  })

  test('stores each file once', async () => {
    const { sender, receiver } = await runInterruptedTransfer()

    await retryTransfer(sender, receiver)

    expect(receiver.storedBatches.flatMap(({ files }) => files.map((file) => file.fileIndex))).toEqual([0, 1, 2, 3])
  })

  test('does not ask for the password again', async () => {
    const { sender, receiver } = await runInterruptedTransfer({ password: PASSWORD })

    expect(await retryTransfer(sender, receiver)).toEqual(DONE_OUTCOME)
    expect(receiver.passwordRequests).toHaveLength(1)
  })

  test('stops waiting for an absent receiver after its timeout', async () => {
    const { sender, receiver } = await runInterruptedTransfer()
    receiver.interrupt()
    const startTimeMs = Date.now()

    await retryTransfer(sender, receiver)

    expect([sender.peers[0].state, Date.now() - startTimeMs]).toEqual([PeerState.FAILED, RETRY_TIMEOUT_MS])
  })

  test('reaches a restarted receiver that kept its resume token', async () => {
    const { sender, receiver: { cancel, peerId, resumeToken } } = await runInterruptedTransfer()
    cancel()

    const reviewManifest = async () => ({ completedFileIndexes: [0, 1] })
    const receiver = startReceiver(sender, { peerId, resumeToken, reviewManifest })

    expect(await retryTransfer(sender, receiver)).toEqual(DONE_OUTCOME)
  })

  test('does not reach a receiver that has only the peerId', async () => {
    const { sender, receiver: { cancel, peerId } } = await runInterruptedTransfer()
    cancel()

    startReceiver(sender, { peerId })
    sender.retryPeer(peerId)
    await jest.advanceTimersByTimeAsync(RETRY_TIMEOUT_MS)

    expect(sender.peers).toMatchObject([{ state: PeerState.FAILED }, { state: PeerState.JOINED, bytesSent: 0 }])
  })
})

describe.each(['sender', 'receiver'])('the %s in the background', (role) => {
  async function interruptTransfer () {
    const sender = await startSenderOfFourFiles()
    const ends = { sender, receiver: await joinReceiver(sender, { wrapSenderEnd: createRateLimit(100_000) }) }
    sender.startTransfer()
    await advanceUntil(() => ends.receiver.receivedBytes > 60_000)
    ends[role].interrupt()
    await jest.advanceTimersByTimeAsync(60_000)
    return ends
  }

  test('is reported on both ends', async () => {
    const { sender, receiver } = await interruptTransfer()

    expect(await waitForOutcome(sender, receiver)).toEqual(createInterruptedOutcome(TransferReason.APP_IN_BACKGROUND))
  })

  test('resumes on Retry after its return', async () => {
    const ends = await interruptTransfer()

    ends[role].resume()
    await retryTransfer(ends.sender, ends.receiver)

    expect(describeFiles(ends.receiver.storedFiles)).toEqual(describeFiles(ends.sender.files))
  })
})

describe.each([
  [TransferReason.DISK_FULL, ({ receiver }) => { receiver.fileSystem.freeBytes = 70_000 }],
  [TransferReason.DAMAGED_FILE, ({ sender }) => sender.fileSystem.contents.set('/content/1', Buffer.alloc(50_000))],
  [TransferReason.FILE_UNREADABLE, ({ sender }) => sender.fileSystem.contents.delete('/content/1')]
])('%s at the second file', (reason, injectFault) => {
  async function runFaultyTransfer () {
    const sender = await startSenderOfFourFiles()
    const receiver = await joinReceiver(sender)
    injectFault({ sender, receiver })
    sender.startTransfer()
    return { sender, receiver, outcome: await waitForOutcome(sender, receiver) }
  }

  test('is reported on both ends', async () => {
    const { outcome } = await runFaultyTransfer()

    expect(outcome).toEqual(createInterruptedOutcome(reason))
  })

  test('does not store that file', async () => {
    const { receiver } = await runFaultyTransfer()

    expect(receiver.storedFiles[1]).toBeUndefined()
  })

  test('is overcome by Retry once the cause is gone', async () => {
    const { sender, receiver } = await runFaultyTransfer()
    receiver.fileSystem.freeBytes = Infinity
    sender.fileSystem.contents.set('/content/1', sender.files[1].content)

    await retryTransfer(sender, receiver)

    expect(describeFiles(receiver.storedFiles)).toEqual(describeFiles(sender.files))
  })
})
