import { existsSync } from 'node:fs'

import { AuthorizationErrorCode } from '#core/authorization/index.js'
import { openInRequested, shareRequested } from '#core/exchange/index.js'
import { deleteRequested } from '#core/library/index.js'
import { policyRemovalRequested } from '#core/policy/index.js'
import { ErrorCode } from '#shared/errors.js'
import { AppState } from '#shared/services.js'
import { startDeviceWithLock } from '#test/support/app-lock.js'
import { deferNextCall } from '#test/support/defer-call.js'
import { dispatchUntilRefused, dispatchUntilShared, listCopiedNames, startDeviceWithFile } from '#test/support/exchange.js'
import { dispatchChange, storeItems } from '#test/support/library.js'
import { applyPolicy } from '#test/support/policy.js'
import { DISK_FULL_ERROR } from '#test/support/service-errors.js'
import { startDevice } from '#test/support/test-device.js'
import { waitUntil } from '#test/support/wait-until.js'

const HOUR_MS = 3_600_000

afterEach(() => jest.useRealTimers())

describe('a copy', () => {
  test('is removed after an hour', async () => {
    const { device, itemId } = await startDeviceWithFile()
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'performance'] })
    const { file } = await dispatchUntilShared(device, openInRequested({ itemId }))

    jest.advanceTimersByTime(HOUR_MS)

    await waitUntil(() => !existsSync(file.path))
  })

  test('is removed at the next start', async () => {
    const { device, itemId } = await startDeviceWithFile()
    const { file } = await dispatchUntilShared(device, openInRequested({ itemId }))

    await device.startApp()

    await waitUntil(() => !existsSync(file.path))
  })

  test('is removed at once when the disk fills at a later file', async () => {
    const device = await startDevice()
    const items = await storeItems(device, { Minutes: { 'a.txt': '', 'b.txt': '' } })
    const { fileSystem } = device.services
    fileSystem.copyFile = jest.fn().mockImplementationOnce(fileSystem.copyFile).mockRejectedValue(DISK_FULL_ERROR)

    expect(await dispatchUntilRefused(device, shareRequested({ itemIds: [items.Minutes.id] }))).toBe(ErrorCode.DISK_FULL)
    expect(listCopiedNames(device)).toEqual([])
  })

  test('is removed when its file is deleted', async () => {
    const { device, itemId } = await startDeviceWithFile()
    const { file } = await dispatchUntilShared(device, openInRequested({ itemId }))

    device.dispatch(deleteRequested({ itemIds: [itemId] }))

    await waitUntil(() => !existsSync(file.path))
  })

  test('is removed when the rules of its server are removed', async () => {
    const serverAddress = 'files.example.com:22'
    const { device, itemId } = await startDeviceWithFile({ serverAddress, policy: { allowEmail: false } })
    const { file } = await dispatchUntilShared(device, openInRequested({ itemId }))

    device.dispatch(policyRemovalRequested(serverAddress))

    await waitUntil(() => !existsSync(file.path))
  })

  test('stays when another file of the same export is deleted', async () => {
    const device = await startDevice()
    const itemIds = Object.values(await storeItems(device, { 'a.txt': '', 'b.txt': '' })).map(({ id }) => id)
    const { files } = await dispatchUntilShared(device, shareRequested({ itemIds }))

    await dispatchChange(device, deleteRequested({ itemIds: [itemIds[0]] }))
    await waitUntil(() => !existsSync(files[0].path))

    expect(existsSync(files[1].path)).toBe(true)
  })
})

describe('an export whose copy is still being made', () => {
  async function interruptExport (causeInterruption) {
    const device = await startDeviceWithLock()
    const { 'a.txt': item } = await storeItems(device, { 'a.txt': '' })
    const copy = deferNextCall(device.services.fileSystem, 'copyFile')
    const refusal = dispatchUntilRefused(device, openInRequested({ itemId: item.id }))
    await copy.waitForCall()
    await causeInterruption(device)
    copy.releaseCall()
    return refusal
  }

  test('is cancelled by the lock', async () => {
    const errorCode = await interruptExport((device) => device.services.appState.setState(AppState.BACKGROUND))

    expect(errorCode).toBe(ErrorCode.CANCELLED)
  })

  test('is refused by a new policy', async () => {
    const errorCode = await interruptExport((device) => applyPolicy(device, { allowOpenIn: false }))

    expect(errorCode).toBe(AuthorizationErrorCode.FORBIDDEN_BY_POLICY)
  })
})
