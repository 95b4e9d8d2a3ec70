import { refreshPolicy, selectEffectivePolicy, selectPolicySources } from '#core/policy/index.js'
import { saveServer } from '#core/servers/index.js'
import { selectStartupErrorCode } from '#core/startup/index.js'
import { MAX_POLICY_BYTES, POLICY_FILE_NAME, RemoteErrorCode } from '#protocols/remote-fs.js'
import { AppError, ErrorCode } from '#shared/errors.js'
import { deferNextCall } from '#test/support/defer-call.js'
import { applyPolicy, isEmailAllowed, NO_EMAIL_POLICY } from '#test/support/policy.js'
import { connectServer, overrideRemoteFs, SERVER_FIELDS, startConnectedDevice } from '#test/support/servers.js'
import { startDevice } from '#test/support/test-device.js'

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

test('clears the rules when the server publishes {}', async () => {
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
  const serverError = new AppError(RemoteErrorCode.SERVER_FAILED, 'status 500')
  overrideRemoteFs(server, () => ({ fetchPolicy: () => Promise.reject(serverError) }))

  expect(await connectServer(device, serverId)).toBeNull()
  expect(isEmailAllowed(device)).toBe(false)
})

test('never replaces a root policy with one from the start directory', async () => {
  const files = { [POLICY_FILE_NAME]: '{}' }
  const { device, server, serverId } = await startConnectedDevice({ rootPolicy: NO_EMAIL_POLICY, files })
  server.rootPolicy = null

  await connectServer(device, serverId)

  expect(isEmailAllowed(device)).toBe(false)
})

test('a slow fetch that finds no file does not undo the rules of a later fetch', async () => {
  const device = await startDevice()
  const remoteFs = { fetchPolicy: async () => null }
  const fetch = deferNextCall(remoteFs, 'fetchPolicy')
  const slowRefresh = device.store.runSaga(refreshPolicy, { server: SERVER_FIELDS, remoteFs })
  await applyPolicy(device, { allowEmail: false })

  fetch.releaseCall()
  await slowRefresh

  expect(isEmailAllowed(device)).toBe(false)
})

test('combines the strictest rules of all servers', async () => {
  const device = await startDevice()

  await applyPolicy(device, { allowEmail: false, maxViewLimitSeconds: 600 })
  const otherServer = { name: 'NAS', host: 'nas', port: 443 }
  await applyPolicy(device, { allowEmail: true, allowSend: false, maxViewLimitSeconds: 3600 }, otherServer)

  expect(device.select(selectEffectivePolicy)).toMatchObject({ allowEmail: false, allowSend: false, maxViewLimitSeconds: 600 })
})

test('keeps the rules of a server whose host is edited', async () => {
  const { device, serverId } = await startConnectedDevice({ rootPolicy: NO_EMAIL_POLICY })

  await device.store.runSaga(saveServer, { ...SERVER_FIELDS, serverId, host: 'other.example.com' })

  expect(isEmailAllowed(device)).toBe(false)
})
