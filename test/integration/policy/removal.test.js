import { LibraryErrorCode, moveRequested, selectChildItems } from '#core/library/index.js'
import { policyRemovalRequested } from '#core/policy/index.js'
import { serverRemovalRequested } from '#core/servers/index.js'
import { formatAddress } from '#shared/address.js'
import { dispatchChange, readLibraryTree, storeItems } from '#test/support/library.js'
import { isEmailAllowed, NO_EMAIL_POLICY } from '#test/support/policy.js'
import { downloadAllEntries, SERVER_FIELDS, startConnectedDevice } from '#test/support/servers.js'
import { openSession } from '#test/support/sessions.js'
import { dispatchUntilToast } from '#test/support/toasts.js'
import { waitUntil } from '#test/support/wait-until.js'

const SERVER_ADDRESS = formatAddress(SERVER_FIELDS)

test('refuses to remove the rules of a saved server', async () => {
  const { device } = await startConnectedDevice({ rootPolicy: NO_EMAIL_POLICY })

  await dispatchChange(device, policyRemovalRequested(SERVER_ADDRESS))

  expect(isEmailAllowed(device)).toBe(false)
})

describe('after the server is removed', () => {
  async function startDeviceWithRemovedServer () {
    const files = { 'a.txt': 'A', 'Docs/b.txt': 'B', 'Old/c.txt': 'C' }
    const rootPolicy = '{ "allowEmail": false, "allowDelete": false }'
    const { device, serverId } = await startConnectedDevice({ rootPolicy, files })
    await downloadAllEntries(device)
    await dispatchUntilToast(device, serverRemovalRequested(serverId))
    return device
  }

  test('keeps its rules', async () => {
    expect(isEmailAllowed(await startDeviceWithRemovedServer())).toBe(false)
  })

  test('keeps its files', async () => {
    expect(Object.keys(readLibraryTree(await startDeviceWithRemovedServer()))).toEqual(['Docs', 'Old', 'a.txt'])
  })

  test('removes its rules together with its files', async () => {
    const device = await startDeviceWithRemovedServer()

    await dispatchUntilToast(device, policyRemovalRequested(SERVER_ADDRESS))

    expect(isEmailAllowed(device)).toBe(true)
    expect(readLibraryTree(device)).toEqual({})
  })

  test('keeps the user\'s own file in a downloaded directory when the rules are removed', async () => {
    const device = await startDeviceWithRemovedServer()
    const [docsDirectory] = device.select(selectChildItems, null)
    await storeItems(device, { 'notes.txt': 'Mine' }, { parentId: docsDirectory.id })

    await dispatchUntilToast(device, policyRemovalRequested(SERVER_ADDRESS))

    expect(readLibraryTree(device)).toEqual({ Docs: { 'notes.txt': 'Mine' } })
  })

  test('keeps a file that is being moved into a downloaded directory when the rules are removed', async () => {
    const device = await startDeviceWithRemovedServer()
    const [docsDirectory] = device.select(selectChildItems, null)
    const { 'notes.txt': item } = await storeItems(device, { 'notes.txt': 'Mine' })

    device.dispatch(moveRequested({ itemIds: [item.id], parentId: docsDirectory.id }))
    device.dispatch(policyRemovalRequested(SERVER_ADDRESS))
    await waitUntil(() => isEmailAllowed(device))

    expect(readLibraryTree(device)).toEqual({ Docs: { 'notes.txt': 'Mine' } })
  })

  test('refuses to remove its rules while its files are being sent', async () => {
    const device = await startDeviceWithRemovedServer()
    await openSession(device)

    const toast = await dispatchUntilToast(device, policyRemovalRequested(SERVER_ADDRESS))

    expect(toast.errorCode).toBe(LibraryErrorCode.ITEM_IN_USE)
    expect(isEmailAllowed(device)).toBe(false)
  })
})
