import { AuthorizationErrorCode } from '#core/authorization/index.js'
import { readLibraryTree, storeItems } from '#test/support/library.js'
import { applyPolicy } from '#test/support/policy.js'
import { downloadAllEntries, startConnectedDevice, uploadItems } from '#test/support/servers.js'

const REFUSAL = { errorCode: AuthorizationErrorCode.FORBIDDEN_BY_POLICY }

test('refuses a download when allowDownload is false', async () => {
  const { device } = await startConnectedDevice({ rootPolicy: '{ "allowDownload": false }', files: { 'a.txt': 'A' } })

  expect(await downloadAllEntries(device)).toMatchObject(REFUSAL)
  expect(readLibraryTree(device)).toEqual({})
})

test('refuses an upload when allowUpload is false', async () => {
  const { device, server } = await startConnectedDevice({ rootPolicy: '{ "allowUpload": false }' })
  const items = await storeItems(device, { 'a.txt': 'A' })

  expect(await uploadItems(device, [items['a.txt']])).toMatchObject(REFUSAL)
  expect(server.tree.listNames('')).toEqual([])
})

test('deletes an expired file although allowDelete is false', async () => {
  const { device } = await startConnectedDevice({ rootPolicy: '{ "allowDelete": false }' })
  await storeItems(device, { 'a.txt': 'A' }, { expiresAt: new Date(Date.now() + 60_000).toISOString() })

  device.services.clock.advanceTime(120_000)
  await device.startApp()

  expect(readLibraryTree(device)).toEqual({})
})

test('stops a running download when a new policy forbids it', async () => {
  const { device, server } = await startConnectedDevice({ files: { 'a.txt': 'A' } })
  server.isStalled = true
  const result = downloadAllEntries(device)

  await applyPolicy(device, { allowDownload: false })

  expect(await result).toMatchObject(REFUSAL)
})
