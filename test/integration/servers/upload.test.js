import { AuthorizationErrorCode } from '#core/authorization/index.js'
import { deleteRequested, LibraryErrorCode } from '#core/library/index.js'
import { transferCancelled, uploadRequested } from '#core/remote-browser/index.js'
import { RemoteErrorCode } from '#core/servers/index.js'
import { EXPIRING_FIELDS, storeItems } from '#test/support/library.js'
import {
  connectServer,
  overrideRemoteFs,
  startConnectedDevice,
  startDeviceWithServer,
  uploadItems
} from '#test/support/servers.js'
import { dispatchUntilToast } from '#test/support/toasts.js'

const readText = (server, path) => Buffer.from(server.tree.readFile(path)).toString()

async function uploadTree (device, tree, options) {
  return uploadItems(device, Object.values(await storeItems(device, tree)), options)
}

test('uploads nested files into the chosen directory', async () => {
  const { device, server } = await startConnectedDevice({ files: { 'Inbox/old.txt': '' } })

  await uploadTree(device, { Docs: { 2027: { 'b.txt': 'B' } } }, { remotePath: ['Inbox'] })

  expect(readText(server, 'Inbox/Docs/2027/b.txt')).toBe('B')
})

test('uploads an empty directory', async () => {
  const { device, server } = await startConnectedDevice()

  await uploadTree(device, { Docs: { Empty: {} } })

  expect(server.tree.isDirectory('Docs/Empty')).toBe(true)
})

test('adds " (2)" to a name that is taken on the server', async () => {
  const { device, server } = await startConnectedDevice({ files: { 'A.txt': 'Theirs', 'docs/b.txt': 'Theirs' } })

  await uploadTree(device, { 'a.txt': 'Mine', Docs: { 'b.txt': 'Mine' } })

  expect(server.tree.listNames('').sort()).toEqual(['A.txt', 'Docs (2)', 'a (2).txt', 'docs'])
})

test('adds " (2)" to a name that is taken after the listing', async () => {
  const { device, server, serverId } = await startDeviceWithServer({ files: { 'a.txt': 'Theirs' } })
  overrideRemoteFs(server, () => ({ listDirectory: async () => [] }))
  await connectServer(device, serverId)

  await uploadTree(device, { 'a.txt': 'Mine' })

  expect([readText(server, 'a.txt'), readText(server, 'a (2).txt')]).toEqual(['Theirs', 'Mine'])
})

test('truncates a name of 86 CJK characters to 255 bytes', async () => {
  const { device, server } = await startConnectedDevice()

  await uploadTree(device, { [`${'議'.repeat(86)}.txt`]: '' })

  expect(server.tree.listNames('')).toEqual([`${'議'.repeat(83)}.txt`])
})

test('keeps a name within 255 bytes when it adds " (2)"', async () => {
  const name = `${'議'.repeat(83)}.txt`
  const { device, server } = await startConnectedDevice({ files: { [name]: '' } })

  await uploadTree(device, { [name]: '' })

  expect(server.tree.listNames('')).toEqual([name, `${'議'.repeat(82)} (2).txt`])
})

test('refuses an expiring file', async () => {
  const { device, server } = await startConnectedDevice()
  const items = await storeItems(device, { 'secret.txt': 'S' }, EXPIRING_FIELDS)

  expect(await uploadItems(device, Object.values(items))).toMatchObject({ errorCode: AuthorizationErrorCode.EXPORT_BANNED })
  expect(server.tree.listNames('')).toEqual([])
})

test.each([
  ['inside a selected directory', ['Docs'], 'Docs'],
  ['beside another selected file', ['Docs/a.txt', 'secret.txt'], '']
])('leaves out and counts an expiring file %s', async (_route, selectedPaths, remoteDirectory) => {
  const { device, server } = await startConnectedDevice()
  const items = await storeItems(device, { Docs: { 'a.txt': 'A' } })
  Object.assign(items, await storeItems(device, { 'secret.txt': 'S' }, { parentId: items.Docs.id, ...EXPIRING_FIELDS }))

  const toast = await uploadItems(device, selectedPaths.map((path) => items[path]))

  expect(server.tree.listNames(remoteDirectory)).toEqual(['a.txt'])
  expect(toast.values.notes).toBe('1 with a viewing limit was left out.')
})

test.each([
  { 'handout-policy.json': '{}' },
  { 'HANDOUT-POLICY.JSON.': '{}' },
  { 'handout-policy.json': { 'a.txt': 'A' } }
])('never uploads the policy file name in %j', async (tree) => {
  const { device, server } = await startConnectedDevice()

  const toast = await uploadTree(device, tree)

  expect(server.tree.listNames('')).toEqual([])
  expect(toast.values.notes).toContain('reserved')
})

test('replaces a backslash in a name', async () => {
  const { device, server } = await startConnectedDevice()

  await uploadTree(device, { '..\\handout-policy.json': '{}' })

  expect(server.tree.listNames('')).toEqual(['.._handout-policy.json'])
})

test.each([RemoteErrorCode.ACCESS_DENIED, RemoteErrorCode.SERVER_FULL])('reports the refusal %s', async (errorCode) => {
  const { device, server } = await startConnectedDevice()
  server.errorCode = errorCode

  expect(await uploadTree(device, { 'a.txt': 'A' })).toMatchObject({ errorCode })
})

describe('while an upload is running', () => {
  async function startStalledUpload () {
    const { device, server } = await startConnectedDevice()
    const itemIds = [(await storeItems(device, { 'a.txt': 'A' }))['a.txt'].id]
    server.isStalled = true
    device.dispatch(uploadRequested({ remotePath: [], itemIds }))
    return { device, itemIds }
  }

  test('its items cannot be deleted', async () => {
    const { device, itemIds } = await startStalledUpload()

    const toast = await dispatchUntilToast(device, deleteRequested({ itemIds }))

    expect(toast).toMatchObject({ errorCode: LibraryErrorCode.ITEM_IN_USE })
  })

  test('it can be cancelled', async () => {
    const { device } = await startStalledUpload()

    expect(await dispatchUntilToast(device, transferCancelled())).toMatchObject({ textKey: 'servers:upload.cancelled' })
  })
})
