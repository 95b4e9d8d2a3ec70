import { range, sumBy } from 'es-toolkit'

import { PeerState, ReceiverState } from '#protocols/transfer/index.js'
import { advanceUntil, installFakeTime } from '#test/support/transfer/fake-time.js'
import { createFragmenter, createRecorder } from '#test/support/transfer/links.js'
import { createFile, describeFiles, DONE_OUTCOME, joinReceiver, runTransfer, startSender } from '#test/support/transfer/peers.js'

installFakeTime()

function createFiles (sizes) {
  return sizes.map((sizeBytes, fileIndex) => createFile({ name: `${fileIndex}.pdf`, sizeBytes }))
}

test('delivers identical files with their directory paths', async () => {
  const files = [createFile({ sizeBytes: 500_000 }), createFile({ directoryPath: ['Minutes', '2027'] })]
  const sender = await startSender({ files })

  const { receiver, outcome } = await runTransfer(sender)

  expect(outcome).toEqual(DONE_OUTCOME)
  expect(describeFiles(receiver.storedFiles)).toEqual(describeFiles(sender.files))
})

test('shows the receiver the sender name and view limit before it accepts', async () => {
  const reviewManifest = jest.fn(async () => ({ completedFileIndexes: [] }))

  await joinReceiver(await startSender({ senderName: 'Aiko', viewLimitSeconds: 600 }), { reviewManifest })

  expect(reviewManifest.mock.calls).toMatchObject([[{ senderName: 'Aiko', viewLimitSeconds: 600 }]])
})

test.each([
  ['first', [0, 10, 10]],
  ['in the middle', [10, 0, 10]],
  ['last', [10, 10, 0]],
  ['alone', [0]]
])('delivers a 0-byte file that comes %s', async (_, sizes) => {
  const sender = await startSender({ files: createFiles(sizes) })

  const { receiver } = await runTransfer(sender)

  expect(describeFiles(receiver.storedFiles)).toEqual(describeFiles(sender.files))
  expect([receiver.receivedBytes, sender.peers[0].bytesSent]).toEqual([sender.summary.totalBytes, sender.summary.totalBytes])
})

test('delivers a session that has only an empty directory', async () => {
  const sender = await startSender({ files: [], emptyDirectories: [['Minutes', 'Drafts']] })

  const { receiver, outcome } = await runTransfer(sender)

  expect(outcome).toEqual(DONE_OUTCOME)
  expect(receiver.storedBatches).toMatchObject([{ files: [], emptyDirectories: [['Minutes', 'Drafts']] }])
})

test('keeps two files that have the same name', async () => {
  const sender = await startSender({ files: [createFile({ name: 'a.pdf' }), createFile({ name: 'a.pdf' })] })

  const { receiver } = await runTransfer(sender)

  expect(describeFiles(receiver.storedFiles)).toEqual(describeFiles(sender.files))
})

test('carries unusual names unchanged', async () => {
  const names = ['a:b<c>.txt', '📎.txt', `${'議'.repeat(86)}.txt`, 'U\u0308.txt']
  const sender = await startSender({ files: names.map((name) => createFile({ name })) })

  const { receiver } = await runTransfer(sender)

  expect(receiver.storedFiles.map(({ name }) => name)).toEqual(names)
})

test('builds no path from a name that is "../x", NUL or empty', async () => {
  const sender = await startSender({ files: ['../x', '\0', ''].map((name) => createFile({ name, directoryPath: ['..', name] })) })

  const { receiver } = await runTransfer(sender)

  const paths = receiver.storedBatches.flatMap(({ files }) => files.map((file) => file.temporaryPath))
  expect(paths).toEqual(Array(3).fill(expect.stringMatching(/^\/temporary\/[0-9a-f]+\/\d$/)))
})

test('sends 7,000 small files with no frame per file', async () => {
  const frames = []
  const sender = await startSender({ files: createFiles(Array(7000).fill(20)) })

  const recordFrames = createRecorder(frames)
  const { receiver } = await runTransfer(sender, { wrapSenderEnd: recordFrames, wrapReceiverEnd: recordFrames })

  expect(receiver.storedFileCount).toBe(7000)
  expect(frames.length).toBeLessThan(50)
})

test('stores files that arrive together as one batch', async () => {
  const { receiver } = await runTransfer(await startSender({ files: createFiles(Array(100).fill(1000)) }))

  expect(receiver.storedBatches).toHaveLength(1)
})

test('does not depend on chunk boundaries', async () => {
  const sender = await startSender()

  const { receiver } = await runTransfer(sender, { wrapSenderEnd: createFragmenter(1), wrapReceiverEnd: createFragmenter(3) })

  expect(describeFiles(receiver.storedFiles)).toEqual(describeFiles(sender.files))
})

test('does not send the files that the receiver already has', async () => {
  const sender = await startSender({ files: createFiles([100, 200, 300]) })

  const { receiver } = await runTransfer(sender, { reviewManifest: async () => ({ completedFileIndexes: [0, 2] }) })

  expect(describeFiles(receiver.storedFiles)).toEqual([undefined, describeFiles(sender.files)[1]])
})

test('reports a peer as done only after it has stored every file', async () => {
  const sender = await startSender()
  const storeFiles = jest.fn(() => new Promise(() => {}))
  await joinReceiver(sender, { storeFiles })

  sender.startTransfer()
  await jest.advanceTimersByTimeAsync(60_000)

  expect(storeFiles).toHaveBeenCalled()
  expect(sender.peers[0].state).toBe(PeerState.SENDING)
})

test('stops reading the source while the disk of the receiver is blocked', async () => {
  const content = Buffer.alloc(1_000_000)
  const sender = await startSender({ files: range(50).map(() => createFile({ content })) })
  const readRange = jest.spyOn(sender.fileSystem, 'readRange')
  const receiver = await joinReceiver(sender)
  jest.spyOn(receiver.fileSystem, 'writeFile').mockReturnValue(new Promise(() => {}))

  sender.startTransfer()
  await advanceUntil(() => receiver.state === ReceiverState.RECEIVING)
  await jest.advanceTimersByTimeAsync(60_000)

  expect(sumBy(readRange.mock.calls, ([{ length }]) => length)).toBeLessThan(10_000_000)
})
