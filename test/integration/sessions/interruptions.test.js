import { randomBytes } from 'node:crypto'

import { TransportKind } from '#core/connectivity/index.js'
import { selectItemsById } from '#core/library/index.js'
import { callWithSystemDialog } from '#core/lifecycle/index.js'
import {
  discoveryRequested, ReceiverState, selectNearbySessions, selectReceiveSession, selectStoredFileCount, TransferReason
} from '#core/receive-session/index.js'
import { peerRetryRequested, PeerStatus, selectPeerIds, transferStarted } from '#core/send-session/index.js'
import { WIFI_CONNECTED, WIFI_OFF } from '#dev/stand-ins/device-state.js'
import { createMessageBus } from '#dev/stand-ins/message-bus.js'
import { FrameType } from '#protocols/transfer/frames.js'
import { AppState } from '#shared/services.js'
import { killAtEveryWrite } from '#test/support/kill-harness.js'
import { readLibraryTree, storeItems } from '#test/support/library.js'
import {
  discoverSession, acceptSession, listFiles, openSession, startDevicePair, startStalledTransfer, startTransfer,
  waitForCompletion, waitForPeer, waitForReceiverState
} from '#test/support/sessions.js'
import { startDevice } from '#test/support/test-device.js'
import { createFrameDisconnect } from '#test/support/transfer/links.js'
import { waitUntil } from '#test/support/wait-until.js'

const TOTAL_BYTES = 100_000
const TREE = { 'a.txt': 'text', 'b.txt': randomBytes(TOTAL_BYTES / 2 - 2).toString('hex') }

function enterBackgroundWithDialog (device) {
  device.store.runSaga(function * () { yield callWithSystemDialog(() => new Promise(() => {})) })
  device.services.appState.setState(AppState.BACKGROUND)
}

async function retryFailedPeer (sender) {
  sender.dispatch(peerRetryRequested((await waitForPeer(sender, PeerStatus.FAILED)).peerId))
}

describe.each(Object.values(TransportKind))('over %s', (transport) => {
  describe.each(['sender', 'receiver'])('with the %s in the background at 90%', (role) => {
    async function interruptTransfer () {
      const devices = await startDevicePair(TREE)
      const reads = await startStalledTransfer(devices, { transport, afterBytes: 0.9 * TOTAL_BYTES })
      devices[role].services.appState.setState(AppState.BACKGROUND)
      return { ...devices, ...reads, failedPeer: await waitForPeer(devices.sender, PeerStatus.FAILED) }
    }

    test('both ends name the reason', async () => {
      const { receiver, failedPeer } = await interruptTransfer()

      expect(failedPeer.error).toBe(TransferReason.APP_IN_BACKGROUND)
      expect((await waitForReceiverState(receiver, ReceiverState.INTERRUPTED)).reason).toBe(TransferReason.APP_IN_BACKGROUND)
    })

    test('Retry completes the files with at most 15% of their bytes', async () => {
      const { releaseReads, getReadBytes, ...devices } = await interruptTransfer()

      devices[role].services.appState.setState(AppState.ACTIVE)
      releaseReads()
      await retryFailedPeer(devices.sender)
      await waitForCompletion(devices)

      expect(readLibraryTree(devices.receiver)).toEqual({ Received: TREE })
      expect(getReadBytes()).toBeLessThanOrEqual(0.15 * TOTAL_BYTES)
    })
  })

  test('Retry completes the files after a lost link', async () => {
    const devices = await startDevicePair(TREE)
    const { radio, tcp } = devices.receiver.services
    const openConnection = jest.spyOn(tcp, 'openConnection')
    const { releaseReads } = await startStalledTransfer(devices, { transport, afterBytes: TOTAL_BYTES / 2 })

    radio.dropLinks()
    for (const { value: connection } of openConnection.mock.results) (await connection).close()
    await retryFailedPeer(devices.sender)
    releaseReads()
    await waitForCompletion(devices)

    expect(readLibraryTree(devices.receiver)).toEqual({ Received: TREE })
  })

  test('a session is listed again when its radio is turned on again', async () => {
    const devices = await startDevicePair()
    await openSession(devices.sender, { transport })
    await discoverSession(devices)
    devices.sender.services.network.setState(WIFI_OFF)
    await waitUntil(() => devices.receiver.select(selectNearbySessions).length === 0)

    devices.sender.services.network.setState(WIFI_CONNECTED)

    await discoverSession(devices)
  })
})

test.each([
  ['iOS inactive', (device) => device.services.appState.setState(AppState.INACTIVE)],
  ['a system dialog that the app opened', enterBackgroundWithDialog]
])('a transfer continues through %s', async (description, leaveApp) => {
  const devices = await startDevicePair(TREE)
  const { releaseReads } = await startStalledTransfer(devices, { afterBytes: TOTAL_BYTES / 2 })

  leaveApp(devices.sender)
  leaveApp(devices.receiver)
  releaseReads()

  await waitForCompletion(devices)
})

test('a sender that leaves the app from the iOS picker fails its peers', async () => {
  const { sender, receiver } = await startDevicePair(TREE)
  sender.services.appState.reportsDialogAsBackground = false
  await startStalledTransfer({ sender, receiver }, { afterBytes: TOTAL_BYTES / 2 })

  enterBackgroundWithDialog(sender)

  expect((await waitForPeer(sender, PeerStatus.FAILED)).error).toBe(TransferReason.APP_IN_BACKGROUND)
})

describe('a receiver that is killed after its first file', () => {
  /** Resolves to the receiver's files at the kill, and after it has restarted `downtimeMs` later and finished the session. */
  async function killAndResumeReceiver ({ downtimeMs }) {
    const devices = await startDevicePair(TREE)
    const { sender, receiver } = devices
    const { releaseReads } = await startStalledTransfer(devices, { viewLimitSeconds: 600, afterBytes: TOTAL_BYTES / 2 })
    await waitUntil(() => receiver.select(selectStoredFileCount) === 1)
    const filesAtKill = listFiles(receiver)

    receiver.stopApp()
    receiver.services.clock.advanceTime(downtimeMs)
    await receiver.startApp()
    await acceptSession(devices)
    releaseReads()
    await retryFailedPeer(sender)
    await waitForCompletion(devices)
    return { sender, filesAtKill, files: listFiles(receiver) }
  }

  test('keeps that file once, with its expiry', async () => {
    const { filesAtKill, files } = await killAndResumeReceiver({ downtimeMs: 60_000 })

    expect(files).toEqual([...filesAtKill, expect.objectContaining({ name: 'b.txt' })])
  })

  test('is not sent that file again after it has expired', async () => {
    const { files } = await killAndResumeReceiver({ downtimeMs: 700_000 })

    expect(files.map(({ name }) => name)).toEqual(['b.txt'])
  })

  test('keeps its one entry in the list of the sender', async () => {
    const { sender } = await killAndResumeReceiver({ downtimeMs: 0 })

    expect(sender.select(selectPeerIds)).toHaveLength(1)
  })
})

test('a receiver that is killed at any write has each file exactly once after it rejoins', async () => {
  const tree = { Minutes: { 'a.txt': 'first' }, 'b.txt': 'second' }
  const isDone = (device) => device.select(selectReceiveSession).state === ReceiverState.DONE
  await killAtEveryWrite({
    getDeviceOptions: () => ({ bus: createMessageBus() }),
    async setUp (receiver, { bus }) {
      const sender = await startDevice({ bus })
      await storeItems(sender, tree)
      await openSession(sender, { viewLimitSeconds: 600 })
      await acceptSession({ sender, receiver })
      return { sender, peer: await waitForPeer(sender, PeerStatus.READY) }
    },
    startOperation: ({ sender }) => sender.dispatch(transferStarted()),
    isComplete: ({ device }) => isDone(device),
    async verifyState ({ device: receiver, sender, peer, reportedItems }) {
      await acceptSession({ sender, receiver })
      sender.dispatch(peerRetryRequested(peer.peerId))
      await waitUntil(() => isDone(receiver))

      expect(readLibraryTree(receiver)).toEqual({ Received: tree })
      expect(Object.values(receiver.select(selectItemsById))).toEqual(expect.arrayContaining(reportedItems))
    }
  })
}, 120_000)

test('a receiver on another tab reports completion again when the link is lost at COMPLETE', async () => {
  const { sender, receiver } = await startDevicePair()
  const { openConnection } = receiver.services.tcp
  const disconnectAtComplete = createFrameDisconnect(FrameType.COMPLETE)
  jest.spyOn(receiver.services.tcp, 'openConnection')
    .mockImplementationOnce(async (options) => disconnectAtComplete(await openConnection(options)))

  await startTransfer({ sender, receiver })
  receiver.dispatch(discoveryRequested(null))

  expect(await waitForPeer(sender, PeerStatus.DONE)).toMatchObject({ error: null })
})
