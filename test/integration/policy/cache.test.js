import { LibraryErrorCode, moveRequested, selectChildItems } from '#core/library/index.js'
import { policyRemovalRequested, refreshPolicy, selectEffectivePolicy, selectPolicySources } from '#core/policy/index.js'
import { saveServer, serverRemovalRequested } from '#core/servers/index.js'
import { selectStartupErrorCode } from '#core/startup/index.js'
import { MAX_POLICY_BYTES, POLICY_FILE_NAME, RemoteErrorCode } from '#protocols/remote-fs.js'
import { formatAddress } from '#shared/address.js'
import { AppError, ErrorCode } from '#shared/errors.js'
import { holdNextCall } from '#test/support/hold-call.js'
import { dispatchChange, readLibraryTree, storeItems } from '#test/support/library.js'
import { applyPolicy } from '#test/support/policy.js'
import {
  connectServer,
  dispatchUntilToast,
  downloadAll,
  overrideRemoteFs,
  SERVER_FIELDS,
  startConnectedDevice
} from '#test/support/servers.js'
import { openSession } from '#test/support/sessions.js'
import { startDevice } from '#test/support/test-device.js'
import { waitUntil } from '#test/support/wait-until.js'

const NO_EMAIL_POLICY = '{ "allowEmail": false }'
const ADDRESS = formatAddress(SERVER_FIELDS)

const isEmailAllowed = (device) => device.select(selectEffectivePolicy).allowEmail

test('allows everything when the server has no policy file', async () => {
  const { device } = await startConnectedDevice()

  expect(Object.values(device.select(selectEffectivePolicy))).not.toContain(false)
})

test('reads a policy in the start directory', async () => {
  const { device } = await startConnectedDevice({ files: { [POLICY_FILE_NAME]: NO_EMAIL_POLICY } })

  expect(isEmailAllowed(device)).toBe(false)
})

test('keeps the rules across a restart', async () => {
  const { device } = await startConnectedDevice({ rootPolicy: NO_EMAIL_POLICY })

  await device.startApp()

  expect(isEmailAllowed(device)).toBe(false)
})

test('refuses to start with an unreadable policy cache', async () => {
  const device = await startDevice()
  await device.services.storage.setMany({ policies: '{' })

  await device.startApp()

  expect(device.select(selectStartupErrorCode)).toBe(ErrorCode.STORAGE_UNREADABLE)
})

test('lifts the rules when the server publishes {}', async () => {
  const { device, server, serverId } = await startConnectedDevice({ rootPolicy: NO_EMAIL_POLICY })
  server.rootPolicy = '{}'

  await connectServer(device, serverId)

  expect(isEmailAllowed(device)).toBe(true)
})

test.each([
  ['invalid-json', '{ allowEmail: true }'],
  ['missing', null],
  ['too-large', `{}${' '.repeat(MAX_POLICY_BYTES)}`]
])('keeps the rules and reports the problem %s', async (problem, rootPolicy) => {
  const { device, server, serverId } = await startConnectedDevice({ rootPolicy: NO_EMAIL_POLICY })
  server.rootPolicy = rootPolicy

  await connectServer(device, serverId)

  expect(device.select(selectPolicySources)).toMatchObject([{ problem, rules: { allowEmail: false } }])
})

test('connects under the cached rules when the policy fetch fails', async () => {
  const { device, server, serverId } = await startConnectedDevice({ rootPolicy: NO_EMAIL_POLICY })
  overrideRemoteFs(server, () => ({ fetchPolicy: () => Promise.reject(new AppError(RemoteErrorCode.SERVER_FAILED, 'status 500')) }))

  expect(await connectServer(device, serverId)).toBeNull()
  expect(isEmailAllowed(device)).toBe(false)
})

test('never replaces a root policy with one from the start directory', async () => {
  const { device, server, serverId } = await startConnectedDevice({ rootPolicy: NO_EMAIL_POLICY, files: { [POLICY_FILE_NAME]: '{}' } })
  server.rootPolicy = null

  await connectServer(device, serverId)

  expect(isEmailAllowed(device)).toBe(false)
})

test('a slow fetch that finds no file does not undo the rules of a later fetch', async () => {
  const device = await startDevice()
  const remoteFs = { fetchPolicy: async () => null }
  const fetch = holdNextCall(remoteFs, 'fetchPolicy')
  const slowRefresh = device.store.runSaga(refreshPolicy, { server: SERVER_FIELDS, remoteFs })
  await applyPolicy(device, { allowEmail: false })

  fetch.releaseCall()
  await slowRefresh

  expect(isEmailAllowed(device)).toBe(false)
})

test('combines the strictest rules of all servers', async () => {
  const device = await startDevice()

  await applyPolicy(device, { allowEmail: false, maxViewLimitSeconds: 600 })
  await applyPolicy(device, { allowEmail: true, allowSend: false, maxViewLimitSeconds: 3600 }, { name: 'NAS', host: 'nas', port: 443 })

  expect(device.select(selectEffectivePolicy)).toMatchObject({ allowEmail: false, allowSend: false, maxViewLimitSeconds: 600 })
})

test('keeps the rules of a server whose host is edited', async () => {
  const { device, serverId } = await startConnectedDevice({ rootPolicy: NO_EMAIL_POLICY })

  await device.store.runSaga(saveServer, { ...SERVER_FIELDS, serverId, host: 'other.example.com' })

  expect(isEmailAllowed(device)).toBe(false)
})

test('refuses to drop the rules of a saved server', async () => {
  const { device } = await startConnectedDevice({ rootPolicy: NO_EMAIL_POLICY })

  await dispatchChange(device, policyRemovalRequested(ADDRESS))

  expect(isEmailAllowed(device)).toBe(false)
})

describe('after the server is removed', () => {
  async function startDeviceWithRemovedServer () {
    const files = { 'a.txt': 'A', 'Docs/b.txt': 'B', 'Old/c.txt': 'C' }
    const { device, serverId } = await startConnectedDevice({ rootPolicy: '{ "allowEmail": false, "allowDelete": false }', files })
    await downloadAll(device)
    await dispatchUntilToast(device, serverRemovalRequested(serverId))
    return device
  }

  test('keeps its rules', async () => {
    expect(isEmailAllowed(await startDeviceWithRemovedServer())).toBe(false)
  })

  test('keeps its files', async () => {
    expect(Object.keys(readLibraryTree(await startDeviceWithRemovedServer()))).toEqual(['Docs', 'Old', 'a.txt'])
  })

  test('drops its rules together with its files', async () => {
    const device = await startDeviceWithRemovedServer()

    await dispatchUntilToast(device, policyRemovalRequested(ADDRESS))

    expect(isEmailAllowed(device)).toBe(true)
    expect(readLibraryTree(device)).toEqual({})
  })

  test('keeps the user\'s own file in a downloaded directory when the rules are dropped', async () => {
    const device = await startDeviceWithRemovedServer()
    const [docsDirectory] = device.select(selectChildItems, null)
    await storeItems(device, { 'notes.txt': 'Mine' }, { parentId: docsDirectory.id })

    await dispatchUntilToast(device, policyRemovalRequested(ADDRESS))

    expect(readLibraryTree(device)).toEqual({ Docs: { 'notes.txt': 'Mine' } })
  })

  test('keeps a file that is being moved into a downloaded directory when the rules are dropped', async () => {
    const device = await startDeviceWithRemovedServer()
    const [docsDirectory] = device.select(selectChildItems, null)
    const { 'notes.txt': item } = await storeItems(device, { 'notes.txt': 'Mine' })

    device.dispatch(moveRequested({ itemIds: [item.id], parentId: docsDirectory.id }))
    device.dispatch(policyRemovalRequested(ADDRESS))
    await waitUntil(() => isEmailAllowed(device))

    expect(readLibraryTree(device)).toEqual({ Docs: { 'notes.txt': 'Mine' } })
  })

  test('refuses to drop its rules while its files are being sent', async () => {
    const device = await startDeviceWithRemovedServer()
    await openSession(device)

    const toast = await dispatchUntilToast(device, policyRemovalRequested(ADDRESS))

    expect(toast.errorCode).toBe(LibraryErrorCode.ITEM_IN_USE)
    expect(isEmailAllowed(device)).toBe(false)
  })
})
