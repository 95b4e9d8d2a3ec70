import { range } from 'es-toolkit'

import { TransportKind } from '#core/connectivity/index.js'
import {
  joinRequested, ReceiverState, receiveSessionClosed, selectReceiveProgress, TransferReason
} from '#core/receive-session/index.js'
import { PeerStatus, selectSendProgress, sendSessionEnded } from '#core/send-session/index.js'
import { AppError, ErrorCode } from '#shared/errors.js'
import { readLibraryTree } from '#test/support/library.js'
import { DISK_FULL_ERROR } from '#test/support/service-errors.js'
import {
  completeTransfer, discoverSession, joinSession, listFiles, listTemporaryFiles, openSession, startDevicePair,
  startStalledTransfer, startTransfer, waitForPeer, waitForReceiverState
} from '#test/support/sessions.js'

const LONG_TEXT = 'x'.repeat(60_000)

test('delivers 0-byte files in the first, a middle and the last position', async () => {
  const tree = { 'a.txt': '', 'b.txt': 'b', 'c.txt': '', 'd.txt': 'd', 'e.txt': '' }
  const devices = await startDevicePair(tree)

  await completeTransfer(devices)

  expect(readLibraryTree(devices.receiver)).toEqual({ Received: tree })
})

test('completes the progress of a transfer without bytes on both ends', async () => {
  const devices = await startDevicePair({ 'a.txt': '' })

  await completeTransfer(devices)

  expect(devices.sender.select(selectSendProgress).isComplete).toBe(true)
  expect(devices.receiver.select(selectReceiveProgress).isComplete).toBe(true)
})

test.each([
  ['only an empty directory', { Empty: {} }],
  ['nested directories', { Minutes: { 2026: { 'a.txt': 'a' }, 2027: {}, 'b.txt': 'b' } }],
  ['names that a file system would refuse', { 'a:b<c>.txt': 'a', '😀.txt': 'b', [`${'議'.repeat(86)}.txt`]: 'c' }]
])('delivers %s', async (description, tree) => {
  const devices = await startDevicePair(tree)

  await completeTransfer(devices)

  expect(readLibraryTree(devices.receiver)).toEqual({ Received: tree })
})

test('stores many small files in batches', async () => {
  const fileCount = 300
  const devices = await startDevicePair({ Many: Object.fromEntries(range(fileCount).map((index) => [`${index}.txt`, 'text'])) })
  const setMany = jest.spyOn(devices.receiver.services.storage, 'setMany')

  await completeTransfer(devices)

  expect(listFiles(devices.receiver)).toHaveLength(fileCount)
  expect(setMany.mock.calls.length).toBeLessThan(fileCount / 2)
})

describe.each(Object.values(TransportKind))('a cancellation mid-file over %s', (transport) => {
  test('by the sender leaves no partial file', async () => {
    const devices = await startDevicePair({ 'a.txt': LONG_TEXT })
    await startStalledTransfer(devices, { transport, afterBytes: 30_000 })

    devices.sender.dispatch(sendSessionEnded())
    const { reason } = await waitForReceiverState(devices.receiver, ReceiverState.FAILED)

    expect(reason).toBe(TransferReason.CANCELLED)
    expect([...listFiles(devices.receiver), ...listTemporaryFiles(devices.receiver)]).toEqual([])
  })

  test('by the receiver reaches the sender', async () => {
    const devices = await startDevicePair({ 'a.txt': LONG_TEXT })
    await startStalledTransfer(devices, { transport, afterBytes: 30_000 })

    devices.receiver.dispatch(receiveSessionClosed())

    expect((await waitForPeer(devices.sender, PeerStatus.FAILED)).error).toBe(TransferReason.CANCELLED)
  })

  test('lets a new session run at once', async () => {
    const devices = await startDevicePair({ 'a.txt': LONG_TEXT })
    const { releaseReads } = await startStalledTransfer(devices, { transport, afterBytes: 30_000 })

    devices.sender.dispatch(sendSessionEnded())
    devices.receiver.dispatch(receiveSessionClosed())
    releaseReads()
    await completeTransfer(devices, { transport })

    expect(readLibraryTree(devices.receiver)).toEqual({ Received: { 'a.txt': LONG_TEXT } })
  })
})

test('reports a full disk of the receiver on both ends', async () => {
  const devices = await startDevicePair()
  jest.spyOn(devices.receiver.services.fileSystem, 'moveFile').mockRejectedValue(DISK_FULL_ERROR)

  await startTransfer(devices)

  expect((await waitForPeer(devices.sender, PeerStatus.FAILED)).error).toBe(TransferReason.DISK_FULL)
  expect((await waitForReceiverState(devices.receiver, ReceiverState.INTERRUPTED)).reason).toBe(TransferReason.DISK_FULL)
})

test('refuses an offer that exceeds the free space', async () => {
  const devices = await startDevicePair({ 'a.txt': LONG_TEXT })
  jest.spyOn(devices.receiver.services.fileSystem, 'getFreeBytes').mockResolvedValue(50_000)
  await openSession(devices.sender)

  await joinSession(devices)

  expect((await waitForPeer(devices.sender, PeerStatus.REFUSED)).error).toBe(TransferReason.DISK_FULL)
  expect((await waitForReceiverState(devices.receiver, ReceiverState.REFUSED)).missingBytes).toBe(10_000)
})

test('discards a file whose SHA-256 does not match', async () => {
  const devices = await startDevicePair()
  jest.spyOn(devices.sender.services.fileSystem, 'readRange').mockImplementation(async ({ length }) => new Uint8Array(length))

  await startTransfer(devices)

  expect((await waitForPeer(devices.sender, PeerStatus.FAILED)).error).toBe(TransferReason.DAMAGED_FILE)
  expect(listFiles(devices.receiver)).toEqual([])
})

test('keeps both files of the same name in one manifest', async () => {
  const { items, ...devices } = await startDevicePair({ 'a.txt': 'same', Old: { 'a.txt': 'same' } })

  await completeTransfer(devices, { itemIds: [items['a.txt'].id, items['Old/a.txt'].id] })

  expect(readLibraryTree(devices.receiver)).toEqual({ Received: { 'a.txt': 'same', 'a (2).txt': 'same' } })
})

test('keeps both files of the same name from two sessions', async () => {
  const devices = await startDevicePair({ 'a.txt': 'text' })
  await completeTransfer(devices)
  devices.sender.dispatch(sendSessionEnded())

  await completeTransfer(devices)

  expect(readLibraryTree(devices.receiver)).toEqual({ Received: { 'a.txt': 'text', 'a (2).txt': 'text' } })
})

test('joins a sender with three addresses, two of them unreachable', async () => {
  const { sender, receiver } = await startDevicePair()
  const { openConnection } = receiver.services.tcp
  jest.spyOn(receiver.services.tcp, 'openConnection').mockImplementation(async (options) => {
    if (options.host !== '127.0.0.1') throw new AppError(ErrorCode.UNREACHABLE, `no route to host ${options.host}`)
    return openConnection(options)
  })
  await openSession(sender)
  const target = await discoverSession({ sender, receiver })

  const addresses = ['127.0.0.2', '127.0.0.3', '127.0.0.1']
  receiver.dispatch(joinRequested({ ...target, endpoint: { ...target.endpoint, addresses } }))

  await waitForReceiverState(receiver, ReceiverState.REVIEWING)
})
