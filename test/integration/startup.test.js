import { selectStartupErrorCode, selectStartupStatus, startupRetried, StartupStatus } from '#core/startup/index.js'
import { ErrorCode } from '#shared/errors.js'
import { createDevice, startDevice } from '#test/support/test-device.js'
import { waitUntil } from '#test/support/wait-until.js'

async function createDeviceWithContentFile () {
  const device = createDevice()
  const { fileSystem } = device.services
  await fileSystem.createDirectory(fileSystem.contentDirectory)
  await fileSystem.writeFile(`${fileSystem.contentDirectory}/a1`, Uint8Array.of(1))
  return device
}

test('stores schemaVersion 1 on a fresh install', async () => {
  const device = await startDevice()

  expect(device.services.storage.values.get('schemaVersion')).toBe('1')
})

test('refuses data with a newer schemaVersion', async () => {
  const device = createDevice()
  device.services.storage.values.set('schemaVersion', '2')

  await device.startApp()

  expect(device.select(selectStartupErrorCode)).toBe(ErrorCode.STORAGE_NEWER_VERSION)
})

test('reports unreadable storage when content exists without a schemaVersion', async () => {
  const device = await createDeviceWithContentFile()

  await device.startApp()

  expect(device.select(selectStartupErrorCode)).toBe(ErrorCode.STORAGE_UNREADABLE)
})

test('neither writes nor removes anything when start-up fails', async () => {
  const device = await createDeviceWithContentFile()
  const { fileSystem, storage } = device.services

  await device.startApp()

  expect(await storage.getAllKeys()).toEqual([])
  expect(await fileSystem.listDirectory(fileSystem.contentDirectory)).toEqual(['a1'])
})

test('succeeds on a retry once storage is readable again', async () => {
  const device = createDevice()
  device.services.storage.values.set('schemaVersion', '{')
  await device.startApp()

  device.services.storage.values.set('schemaVersion', '1')
  device.dispatch(startupRetried())
  await waitUntil(() => device.select(selectStartupStatus) !== StartupStatus.LOADING)

  expect(device.select(selectStartupStatus)).toBe(StartupStatus.READY)
})

test('removes the temporary files of an earlier run', async () => {
  const device = await startDevice()
  const { fileSystem } = device.services
  await fileSystem.writeFile(`${fileSystem.temporaryDirectory}/partial`, Uint8Array.of(1))

  await device.startApp()

  expect(await fileSystem.listDirectory(fileSystem.temporaryDirectory)).toEqual([])
})
