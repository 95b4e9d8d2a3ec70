// The disk fills at each write of an operation in turn. The Library must be consistent without a restart.
import { importRequested } from '#core/library/index.js'
import { PeerStatus, selectPeer, selectPeerIds } from '#core/send-session/index.js'
import { AppError, ErrorCode } from '#shared/errors.js'
import { runCleanups } from '#test/support/cleanup.js'
import { expectConsistentLibrary, readLibraryTree } from '#test/support/library.js'
import { downloadAllEntries, startConnectedDevice } from '#test/support/servers.js'
import { listTemporaryFiles, startDevicePair, startTransfer } from '#test/support/sessions.js'
import { createExternalFiles, startDevice } from '#test/support/test-device.js'
import { dispatchUntilToast } from '#test/support/toasts.js'
import { waitUntil } from '#test/support/wait-until.js'

const WRITE_METHODS_BY_SERVICE = {
  storage: ['setMany'],
  fileSystem: ['createDirectory', 'writeFile', 'appendFile', 'moveFile', 'copyFile']
}

/** Lets `writeCount` more writes succeed. Returns `isDiskFull()`. */
function fillDiskAfter ({ services }, writeCount) {
  let remainingCount = writeCount
  for (const [serviceName, methodNames] of Object.entries(WRITE_METHODS_BY_SERVICE)) {
    for (const methodName of methodNames) {
      const write = services[serviceName][methodName]
      services[serviceName][methodName] = async (...parameters) => {
        remainingCount -= 1
        if (remainingCount < 0) throw new AppError(ErrorCode.DISK_FULL, `${methodName} follows writeCount ${writeCount}`)
        return write(...parameters)
      }
    }
  }
  return () => remainingCount < 0
}

/** `setUp` resolves to `{ device, runOperation }`, and `runOperation` to the error code that the user is shown, if any. */
async function fillDiskAtEveryWrite ({ setUp, expectedTree }) {
  for (let writeCount = 0; ; writeCount += 1) {
    const { device, runOperation } = await setUp()
    const isDiskFull = fillDiskAfter(device, writeCount)

    const errorCode = await runOperation()

    await expectConsistentLibrary(device)
    if (!isDiskFull()) return expect(readLibraryTree(device)).toEqual(expectedTree)
    expect(errorCode).toBe(ErrorCode.DISK_FULL)
    await runCleanups()
  }
}

test('an import reports a full disk at any write', () => fillDiskAtEveryWrite({
  expectedTree: { 'a.txt': 'A', 'b.txt': 'B' },
  async setUp () {
    const device = await startDevice()
    device.services.picker.queueSelection(createExternalFiles({ 'a.txt': 'A', 'b.txt': 'B' }))
    return { device, runOperation: async () => (await dispatchUntilToast(device, importRequested({ parentId: null }))).errorCode }
  }
}))

test('a download reports a full disk at any write', () => fillDiskAtEveryWrite({
  expectedTree: { 'a.txt': 'A', Docs: { 'b.txt': 'B' } },
  async setUp () {
    const { device } = await startConnectedDevice({ files: { 'a.txt': 'A', 'Docs/b.txt': 'B' } })
    return { device, runOperation: async () => (await downloadAllEntries(device)).errorCode }
  }
}))

test('a receiver reports a full disk at any write to the sender', () => fillDiskAtEveryWrite({
  expectedTree: { Received: { 'a.txt': 'A', Docs: { 'b.txt': 'B' }, Empty: {} } },
  async setUp () {
    const { sender, receiver } = await startDevicePair({ 'a.txt': 'A', Docs: { 'b.txt': 'B' }, Empty: {} })
    async function runOperation () {
      await startTransfer({ sender, receiver }, { viewLimitSeconds: 600 })
      const peerId = await waitUntil(() => sender.select(selectPeerIds, [PeerStatus.DONE, PeerStatus.FAILED])[0])
      await waitUntil(() => listTemporaryFiles(receiver).length === 0)
      return sender.select(selectPeer, peerId).error
    }
    return { device: receiver, runOperation }
  }
}))
