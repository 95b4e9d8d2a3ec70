import { lockChangeRequested, selectIsLocked } from '#core/app-lock/index.js'
import { shareRequested } from '#core/exchange/index.js'
import { importRequested } from '#core/library/index.js'
import { selectIsSystemDialogOpen } from '#core/lifecycle/index.js'
import { createJoinLink, selectAddressPrompt } from '#core/receive-session/index.js'
import { AppState } from '#shared/services.js'
import {
  enterPassword, LOCK_PASSWORD, startDeviceWithLock, startLockedDevice, submitLockRequest
} from '#test/support/app-lock.js'
import { deferNextCall } from '#test/support/defer-call.js'
import { storeItems } from '#test/support/library.js'
import { createExternalFiles, startDevice } from '#test/support/test-device.js'
import { waitUntil } from '#test/support/wait-until.js'

describe('leaving the app', () => {
  function simulateTimeInPicker (device, durationMs) {
    const { appState, clock, picker } = device.services
    const pickerCall = deferNextCall(picker, 'pickFiles')
    device.dispatch(importRequested({ parentId: null }))
    appState.setState(AppState.BACKGROUND)
    clock.advanceTime(durationMs)
    appState.setState(AppState.ACTIVE)
    return pickerCall
  }

  test('engages the lock', async () => {
    const device = await startDeviceWithLock()

    device.services.appState.setState(AppState.BACKGROUND)

    expect(device.select(selectIsLocked)).toBe(true)
  })

  test('during the comparison keeps the lock engaged', async () => {
    const device = await startLockedDevice()

    const attempt = enterPassword(device)
    device.services.appState.setState(AppState.BACKGROUND)
    await attempt

    expect(device.select(selectIsLocked)).toBe(true)
  })

  test('during the comparison keeps a link waiting', async () => {
    const device = await startLockedDevice()
    device.services.links.emitEvent(createJoinLink({ host: '127.0.0.1', port: 47120 }))

    const attempt = enterPassword(device)
    device.services.appState.setState(AppState.BACKGROUND)
    await attempt

    expect(device.select(selectAddressPrompt)).toBeNull()
  })

  test('while the first password is hashed engages the new lock', async () => {
    const device = await startDevice()

    const request = submitLockRequest(device, lockChangeRequested({ newPassword: LOCK_PASSWORD }))
    device.services.appState.setState(AppState.BACKGROUND)
    await request

    expect(device.select(selectIsLocked)).toBe(true)
  })

  test('while the lock is being turned off leaves it unlocked', async () => {
    const device = await startDeviceWithLock()

    const request = submitLockRequest(device, lockChangeRequested({ currentPassword: LOCK_PASSWORD, newPassword: null }))
    device.services.appState.setState(AppState.BACKGROUND)
    await request

    expect(device.select(selectIsLocked)).toBe(false)
  })

  test('through a share sheet engages the lock', async () => {
    const device = await startDeviceWithLock()
    const { 'a.txt': item } = await storeItems(device, { 'a.txt': '' })
    const shareSheet = deferNextCall(device.services.share, 'shareFiles')
    device.dispatch(shareRequested({ itemIds: [item.id] }))
    await shareSheet.waitForCall()

    device.services.appState.setState(AppState.BACKGROUND)

    expect(device.select(selectIsLocked)).toBe(true)
  })

  test('does not include the iOS inactive state', async () => {
    const device = await startDeviceWithLock()

    device.services.appState.setState(AppState.INACTIVE)

    expect(device.select(selectIsLocked)).toBe(false)
  })

  test('for the system picker does not engage the lock', async () => {
    const device = await startDeviceWithLock()

    simulateTimeInPicker(device, 100_000)

    expect(device.select(selectIsLocked)).toBe(false)
  })

  test('from the iOS picker, which is part of the app, engages the lock', async () => {
    const device = await startDeviceWithLock()
    device.services.appState.reportsDialogAsBackground = false

    simulateTimeInPicker(device, 1000)

    expect(device.select(selectIsLocked)).toBe(true)
  })

  test('for the system picker engages the lock after 2 minutes', async () => {
    const device = await startDeviceWithLock()

    simulateTimeInPicker(device, 121_000)

    expect(device.select(selectIsLocked)).toBe(true)
  })

  test('for over 2 minutes in the system picker keeps the picked file waiting', async () => {
    const device = await startDeviceWithLock()
    const copyFile = jest.spyOn(device.services.externalFiles, 'copyFile')
    device.services.picker.queueSelection(createExternalFiles({ 'a.txt': '' }))

    simulateTimeInPicker(device, 121_000).releaseCall()
    await waitUntil(() => !device.select(selectIsSystemDialogOpen))

    expect(copyFile).not.toHaveBeenCalled()
  })
})
