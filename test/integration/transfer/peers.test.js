import { delay, range } from 'es-toolkit'

import { PeerState, ReceiverState, TransferReason } from '#protocols/transfer/index.js'
import { AppError, ErrorCode } from '#shared/errors.js'
import { createConnectionPair } from '#test/support/fake-transport.js'
import { advanceUntil, installFakeTime } from '#test/support/transfer/fake-time.js'
import { createRateLimit } from '#test/support/transfer/links.js'
import {
  createFile, DONE_OUTCOME, hasReceiverEnded, joinReceiver, PASSWORD, runTransfer, startReceiver, startSender, waitForOutcome
} from '#test/support/transfer/peers.js'

const CANCELLED_OUTCOME = {
  sender: [PeerState.FAILED, TransferReason.CANCELLED],
  receiver: [ReceiverState.FAILED, TransferReason.CANCELLED]
}

installFakeTime()

function createPendingPromise () {
  return new Promise(() => {})
}

describe('joining', () => {
  test('sends nothing before Start', async () => {
    const receiver = await joinReceiver(await startSender())

    await jest.advanceTimersByTimeAsync(120_000)

    expect(receiver).toMatchObject({ state: ReceiverState.AWAITING_START, receivedBytes: 0 })
  })

  test.each([TransferReason.DECLINED, TransferReason.DISK_FULL])('reports decline reason %s to both ends', async (reason) => {
    const sender = await startSender()
    const receiver = startReceiver(sender, { reviewManifest: async () => ({ declineReason: reason }) })

    expect(await waitForOutcome(sender, receiver)).toEqual({
      sender: [PeerState.REFUSED, reason],
      receiver: [ReceiverState.REFUSED, reason]
    })
  })

  test('serves a peer that was still reviewing at Start once it accepts', async () => {
    const sender = await startSender()
    const receiver = startReceiver(sender, { reviewManifest: () => delay(30_000).then(() => ({ completedFileIndexes: [] })) })
    await advanceUntil(() => receiver.state === ReceiverState.REVIEWING)

    sender.startTransfer()

    expect(await waitForOutcome(sender, receiver)).toEqual(DONE_OUTCOME)
  })

  test('serves a late joiner after another Start', async () => {
    const sender = await startSender()
    await runTransfer(sender)
    const lateReceiver = await joinReceiver(sender)

    sender.startTransfer(lateReceiver.peerId)

    expect(await waitForOutcome(sender, lateReceiver)).toEqual(DONE_OUTCOME)
  })

  test('skips a peer over the recommended count at Start', async () => {
    const sender = await startSender({ recommendedPeerCount: 1 })
    const receiver = await joinReceiver(sender)
    const extraReceiver = await joinReceiver(sender)

    sender.startTransfer()
    await waitForOutcome(sender, receiver)

    expect(sender.findPeer(extraReceiver)).toMatchObject({ state: PeerState.JOINED, needsAdmission: true, bytesSent: 0 })
  })

  test('serves a peer over the recommended count once it is admitted', async () => {
    const sender = await startSender({ recommendedPeerCount: 1 })
    await joinReceiver(sender)
    const extraReceiver = await joinReceiver(sender)
    sender.startTransfer()

    sender.admitPeer(extraReceiver.peerId)

    expect(await waitForOutcome(sender, extraReceiver)).toEqual(DONE_OUTCOME)
  })

  test('refuses the 33rd connection', async () => {
    const sender = await startSender()
    range(32).forEach(() => sender.acceptConnection(createConnectionPair()[0]))

    const receiver = startReceiver(sender)

    expect(await receiver.result).toEqual({ state: ReceiverState.REFUSED, reason: TransferReason.SESSION_FULL })
  })

  test('fails at once when the first connection cannot be opened', async () => {
    const openConnection = () => Promise.reject(new AppError(ErrorCode.UNREACHABLE, 'port is closed'))

    const receiver = startReceiver(null, { openConnection })

    expect(await receiver.result).toEqual({ state: ReceiverState.FAILED, reason: TransferReason.UNREACHABLE })
  })

  test('removes bidirectional overrides from a peer name', async () => {
    const sender = await startSender()

    await joinReceiver(sender, { peerName: 'Ben\u202e\n' })

    expect(sender.peers[0].peerName).toBe('Ben')
  })
})

describe('leaving', () => {
  async function startSlowTransfer () {
    const sender = await startSender({ files: [createFile({ sizeBytes: 200_000 })] })
    const receiver = await joinReceiver(sender, { wrapSenderEnd: createRateLimit(100_000) })
    sender.startTransfer()
    await advanceUntil(() => receiver.receivedBytes > 50_000)
    return { sender, receiver }
  }

  test('reports the removal to a removed peer', async () => {
    const { sender, receiver } = await startSlowTransfer()

    sender.removePeer(receiver.peerId)
    await advanceUntil(() => hasReceiverEnded(receiver))

    expect(receiver.reason).toBe(TransferReason.REMOVED)
  })

  test('drops a removed peer from the list', async () => {
    const { sender, receiver } = await startSlowTransfer()

    sender.removePeer(receiver.peerId)
    await advanceUntil(() => hasReceiverEnded(receiver))

    expect(sender.peers).toEqual([])
  })

  test('refuses a removed peer that returns with its resume token', async () => {
    const sender = await startSender()
    const { peerId, resumeToken } = await joinReceiver(sender)
    sender.removePeer(peerId)

    const receiver = startReceiver(sender, { peerId, resumeToken })

    expect(await receiver.result).toEqual({ state: ReceiverState.REFUSED, reason: TransferReason.REMOVED })
  })

  test('tells both ends when the sender cancels mid-file', async () => {
    const { sender, receiver } = await startSlowTransfer()

    sender.close()

    expect(await waitForOutcome(sender, receiver)).toEqual(CANCELLED_OUTCOME)
  })

  test('tells both ends when the receiver cancels mid-file', async () => {
    const { sender, receiver } = await startSlowTransfer()

    receiver.cancel()

    expect(await waitForOutcome(sender, receiver)).toEqual(CANCELLED_OUTCOME)
  })

  test('leaves no partial file after a cancel', async () => {
    const { sender, receiver } = await startSlowTransfer()

    sender.close()
    await waitForOutcome(sender, receiver)

    expect([receiver.fileSystem.contents.size, receiver.storedFiles]).toEqual([0, []])
  })

  test('serves a receiver that cancels and joins again at once', async () => {
    const { sender, receiver: { cancel, peerId, resumeToken } } = await startSlowTransfer()

    cancel()
    const { outcome } = await runTransfer(sender, { peerId, resumeToken })

    expect(outcome).toEqual(DONE_OUTCOME)
  })

  test.each([
    ['requestPassword', ReceiverState.AWAITING_PASSWORD],
    ['reviewManifest', ReceiverState.REVIEWING]
  ])('ends the receiver when the session closes during %s', async (callbackName, state) => {
    const sender = await startSender({ password: PASSWORD })
    const receiver = startReceiver(sender, { [callbackName]: createPendingPromise })
    await advanceUntil(() => receiver.state === state)

    await sender.close()

    expect(await receiver.result).toEqual({ state: ReceiverState.FAILED, reason: TransferReason.CANCELLED })
  })

  test('drops a peer that cancels at the password prompt', async () => {
    const sender = await startSender({ password: PASSWORD })
    const receiver = startReceiver(sender, { requestPassword: createPendingPromise })
    await advanceUntil(() => sender.findPeer(receiver)?.state === PeerState.AUTHENTICATING)

    receiver.cancel()
    await advanceUntil(() => hasReceiverEnded(receiver))

    expect(sender.peers).toEqual([])
  })
})
