import { range } from 'es-toolkit'

import { AuthorizationErrorCode } from '#core/authorization/index.js'
import { getServices } from '#core/effects.js'
import { selectChildItems, selectItemsById } from '#core/library/index.js'
import { BrowserErrorCode, disconnectRequested, selectServerTransfer, transferCancelled } from '#core/remote-browser/index.js'
import { RemoteErrorCode, serverRemovalRequested } from '#core/servers/index.js'
import { selectToast } from '#core/toasts/index.js'
import { createMemoryServer } from '#dev/stand-ins/memory-remote-fs.js'
import { WIFI_OFF } from '#dev/stand-ins/device-state.js'
import { addAbortListener } from '#shared/abort.js'
import { AppError, ErrorCode } from '#shared/errors.js'
import { killAtEveryWrite } from '#test/support/kill-harness.js'
import { expectConsistentLibrary, readLibraryTree, storeItems } from '#test/support/library.js'
import {
  addServer,
  connectServer,
  createDownloadAction,
  downloadAllEntries,
  overrideRemoteFs,
  startConnectedDevice,
  startDeviceWithServer
} from '#test/support/servers.js'
import { STORAGE_ERROR } from '#test/support/service-errors.js'
import { waitUntil } from '#test/support/wait-until.js'

const FILES = { 'a.txt': 'A', 'Docs/empty.txt': '', 'Docs/2027/b.txt': 'B' }
const TREE = { 'a.txt': 'A', Docs: { 'empty.txt': '', 2027: { 'b.txt': 'B' } } }

const createDirectoryEntry = (name) => ({ name, isDirectory: true, sizeBytes: 0, modifiedAt: null })

async function connectWithOverrides (getOverrides) {
  const { device, server, serverId } = await startDeviceWithServer({ files: FILES })
  overrideRemoteFs(server, getOverrides)
  await connectServer(device, serverId)
  return device
}

test('downloads files and directories into the chosen directory', async () => {
  const { device } = await startConnectedDevice({ files: FILES })
  const { Inbox } = await storeItems(device, { Inbox: {} })

  await downloadAllEntries(device, { parentId: Inbox.id })

  expect(readLibraryTree(device)).toEqual({ Inbox: TREE })
})

test('downloads an empty directory', async () => {
  const { device, server, serverId } = await startDeviceWithServer()
  server.tree.createDirectory('Empty')
  await connectServer(device, serverId)

  await downloadAllEntries(device)

  expect(readLibraryTree(device)).toEqual({ Empty: {} })
})

test('adds " (2)" to a name that is taken', async () => {
  const { device } = await startConnectedDevice({ files: FILES })
  await storeItems(device, { 'A.txt': 'Mine', docs: {} })

  await downloadAllEntries(device)

  expect(readLibraryTree(device)).toEqual({ 'A.txt': 'Mine', docs: {}, 'a (2).txt': 'A', 'Docs (2)': TREE.Docs })
})

test('leaves out policy files at every depth', async () => {
  const { device } = await startConnectedDevice({ files: { 'handout-policy.json': '{}', 'Docs/Handout-Policy.json': '{}' } })

  await downloadAllEntries(device)

  expect(readLibraryTree(device)).toEqual({ Docs: {} })
})

test('stores 250 small files in three writes', async () => {
  const { device } = await startConnectedDevice({ files: Object.fromEntries(range(250).map((index) => [`${index}.txt`, 'A'])) })
  const setMany = jest.spyOn(device.services.storage, 'setMany')

  await downloadAllEntries(device)

  expect(setMany.mock.calls.map(([entries]) => Object.keys(entries).length)).toEqual([100, 100, 50])
})

test('runs maxConcurrentTransfers downloads at a time', async () => {
  const downloadFile = jest.fn(() => new Promise(() => {}))
  const device = await connectWithOverrides(() => ({ maxConcurrentTransfers: 2, downloadFile }))

  device.dispatch(createDownloadAction(device))
  await waitUntil(() => downloadFile.mock.calls.length > 0)

  expect(downloadFile).toHaveBeenCalledTimes(2)
})

test('publishes many progress events as one store update', async () => {
  const downloadFile = ({ onProgress }) => new Promise(() => range(1, 1001).forEach((byteCount) => onProgress(byteCount)))
  const device = await connectWithOverrides(() => ({ maxConcurrentTransfers: 1, downloadFile }))
  const publishedByteCounts = new Set()
  device.store.subscribe(() => publishedByteCounts.add(device.select(selectServerTransfer)?.transferredBytes ?? 0))

  device.dispatch(createDownloadAction(device))
  await waitUntil(() => publishedByteCounts.has(1000))

  expect([...publishedByteCounts]).toEqual([0, 1000])
})

test('skips and counts a directory that cannot be read', async () => {
  const denial = new AppError(RemoteErrorCode.ACCESS_DENIED, 'the directory is unreadable')
  const device = await connectWithOverrides((remoteFs) => ({
    listDirectory: (options) => options.remotePath.includes('2027') ? Promise.reject(denial) : remoteFs.listDirectory(options)
  }))

  expect((await downloadAllEntries(device)).values).toEqual({ count: 2, notes: '1 item couldn’t be read on the server.' })
})

test('keeps complete files and no empty directory after a failure', async () => {
  const failure = new AppError(RemoteErrorCode.SERVER_FAILED, 'status 500')
  const device = await connectWithOverrides((remoteFs) => ({
    maxConcurrentTransfers: 1,
    downloadFile: (options) => options.remotePath.includes('Docs') ? Promise.reject(failure) : remoteFs.downloadFile(options)
  }))

  await downloadAllEntries(device)

  expect(readLibraryTree(device)).toEqual({ 'a.txt': 'A' })
})

test('keeps what the user put into a directory of a download that fails', async () => {
  const downloadFile = jest.fn(({ signal }) => new Promise((resolve, reject) => addAbortListener(signal, reject)))
  const device = await connectWithOverrides(() => ({ downloadFile }))
  const result = downloadAllEntries(device)
  await waitUntil(() => downloadFile.mock.calls.length > 0)
  await storeItems(device, { Mine: {} }, { parentId: device.select(selectChildItems, null)[0].id })

  device.dispatch(transferCancelled())
  await result

  expect(readLibraryTree(device)).toEqual({ Docs: { Mine: {} } })
})

test('skips a link cycle', async () => {
  const device = await connectWithOverrides(() => ({
    listDirectory: async ({ remotePath }) => [{ ...createDirectoryEntry('Loop'), isCycle: remotePath.length > 0 }]
  }))

  await downloadAllEntries(device)

  expect(readLibraryTree(device)).toEqual({ Loop: {} })
})

test.each([
  [1, BrowserErrorCode.DOWNLOAD_TOO_DEEP],
  [200, BrowserErrorCode.DOWNLOAD_TOO_LARGE]
])('ends an infinite tree with %d subdirectories each in %s', async (subdirectoryCount, errorCode) => {
  const entries = range(subdirectoryCount).map((index) => createDirectoryEntry(String(index)))
  const device = await connectWithOverrides(() => ({ listDirectory: async () => entries }))

  expect(await downloadAllEntries(device)).toMatchObject({ errorCode })
})

test('refuses a download that exceeds the free space', async () => {
  const { device } = await startConnectedDevice({ files: FILES })
  jest.spyOn(device.services.fileSystem, 'getFreeBytes').mockResolvedValue(1)

  expect(await downloadAllEntries(device)).toMatchObject({ errorCode: ErrorCode.DISK_FULL })
})

test('counts no file whose row could not be written', async () => {
  const { device } = await startConnectedDevice({ files: { 'a.txt': 'A' } })
  jest.spyOn(device.services.storage, 'setMany').mockRejectedValue(STORAGE_ERROR)

  expect(await downloadAllEntries(device)).toMatchObject({ errorCode: ErrorCode.STORAGE_FAILED, values: { count: 0 } })
})

describe('while a download is running', () => {
  async function startStalledDownload () {
    const context = await startConnectedDevice({ files: { 'a.txt': 'A' } })
    context.server.isStalled = true
    const result = downloadAllEntries(context.device)
    return { ...context, result }
  }

  test('cancelling leaves no temporary file', async () => {
    const { device, result } = await startStalledDownload()
    await waitUntil(() => device.select(selectServerTransfer).fileCount)

    device.dispatch(transferCancelled())

    expect(await result).toMatchObject({ textKey: 'servers:download.cancelled' })
    await expectConsistentLibrary(device)
  })

  test('going offline stops it with that reason', async () => {
    const { device, result } = await startStalledDownload()

    device.services.network.setState(WIFI_OFF)

    expect(await result).toMatchObject({ errorCode: AuthorizationErrorCode.OFFLINE })
  })

  test('removing the server stops it', async () => {
    const { device, serverId } = await startStalledDownload()

    device.dispatch(serverRemovalRequested(serverId))
    await waitUntil(() => device.select(selectServerTransfer) === null)

    expect(readLibraryTree(device)).toEqual({})
  })

  test('leaving the browser lets it finish', async () => {
    const { device, server, result } = await startStalledDownload()

    device.dispatch(disconnectRequested())
    server.isStalled = false
    await result

    expect(readLibraryTree(device)).toEqual({ 'a.txt': 'A' })
  })

  test('a second transfer is refused', async () => {
    const { device } = await startStalledDownload()

    expect(await downloadAllEntries(device)).toMatchObject({ errorCode: BrowserErrorCode.TRANSFER_RUNNING })
  })
})

test('keeps every reported item after a kill at any write of a download', async () => {
  const server = createMemoryServer({ files: FILES })
  let services
  await killAtEveryWrite({
    getDeviceOptions: () => ({ protocols: { createRemoteFs: () => server.createRemoteFs(services) } }),
    async setUp (device) {
      services = await device.store.runSaga(function * () { return yield getServices() })
      await connectServer(device, await addServer(device))
    },
    startOperation: ({ device }) => device.dispatch(createDownloadAction(device)),
    isComplete: ({ device }) => device.select(selectToast) !== null,
    verifyState ({ device, reportedItems }) {
      expect(Object.values(device.select(selectItemsById))).toEqual(expect.arrayContaining(reportedItems))
    }
  })
})
