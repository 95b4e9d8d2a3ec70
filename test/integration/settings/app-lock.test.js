import {
  lockChangeRequested, selectBlockEndMonotonicTimeMs, selectFailedCount, selectIsLocked, selectIsLockEnabled, unlockRequested
} from '#core/app-lock/index.js'
import { shareRequested } from '#core/exchange/index.js'
import { importRequested } from '#core/library/index.js'
import { createJoinLink, selectAddressPrompt } from '#core/receive-session/index.js'
import { selectStartupStatus, StartupStatus } from '#core/startup/index.js'
import { AppError, ErrorCode } from '#shared/errors.js'
import { AppState } from '#shared/services.js'
import { enterWrongPasswords, LOCK_PASSWORD, startDeviceWithLock, startLockedDevice, submitLockRequest } from '#test/support/app-lock.js'
import { holdNextCall } from '#test/support/hold-call.js'
import { storeItems } from '#test/support/library.js'
import { startDevice } from '#test/support/test-device.js'
import { waitUntil } from '#test/support/wait-until.js'

const HOUR_MS = 3_600_000

const enterPassword = (device, currentPassword = LOCK_PASSWORD) => submitLockRequest(device, unlockRequested({ currentPassword }))
const selectIsBlocked = (state) => selectBlockEndMonotonicTimeMs(state) !== null

async function startBlockedDevice () {
  const device = await startLockedDevice()
  await enterWrongPasswords(device, 5)
  return device
}

describe('password', () => {
  test('is stored as a bcrypt hash of cost 8', async () => {
    const device = await startDeviceWithLock()

    expect(JSON.parse(device.services.storage.values.get('appLock')).passwordHash).toMatch(/^\$2b\$08\$.{53}$/)
  })

  test('matches in either Unicode normalization form', async () => {
    const device = await startLockedDevice('B\u00fcro42')

    await enterPassword(device, 'Bu\u0308ro42')

    expect(device.select(selectIsLocked)).toBe(false)
  })

  test('is required to turn the lock off', async () => {
    const device = await startDeviceWithLock()

    await submitLockRequest(device, lockChangeRequested({ newPassword: null }))

    expect(device.select(selectIsLockEnabled)).toBe(true)
  })

  test('is not compared when the attempt cannot be stored', async () => {
    const device = await startLockedDevice()
    device.services.storage.setMany = () => Promise.reject(new AppError(ErrorCode.STORAGE_FAILED, 'simulated failure'))

    await enterPassword(device)

    expect(device.select(selectIsLocked)).toBe(true)
  })

  test('in an unreadable record fails start-up', async () => {
    const device = await startDeviceWithLock()
    device.services.storage.values.set('appLock', '{"enabled":')

    await device.startApp()

    expect(device.select(selectStartupStatus)).toBe(StartupStatus.FAILED)
  })
})

describe('failed attempts', () => {
  test('survive a relaunch', async () => {
    const device = await startLockedDevice()
    await enterWrongPasswords(device, 2)

    await device.startApp()

    expect(device.select(selectFailedCount)).toBe(2)
  })

  test('include one whose comparison was cut short by a kill', async () => {
    const device = await startLockedDevice()

    device.dispatch(unlockRequested({ currentPassword: LOCK_PASSWORD }))
    await new Promise((resolve) => device.store.subscribe(() => device.select(selectFailedCount) === 1 && resolve()))
    await device.startApp()

    expect(device.select(selectFailedCount)).toBe(1)
  })

  test('are reset by the correct password', async () => {
    const device = await startLockedDevice()
    await enterWrongPasswords(device, 4)

    await enterPassword(device)

    expect(device.select(selectFailedCount)).toBe(0)
  })

  test('are shared with Settings', async () => {
    const device = await startDeviceWithLock()
    await enterWrongPasswords(device, 4)

    await submitLockRequest(device, lockChangeRequested({ currentPassword: 'wrong', newPassword: null }))

    expect(device.select(selectIsBlocked)).toBe(true)
  })
})

describe('block', () => {
  test('ignores the correct password', async () => {
    const device = await startBlockedDevice()

    await enterPassword(device)

    expect(device.select(selectIsLocked)).toBe(true)
  })

  test('is not skipped by a relaunch with the date set forward', async () => {
    const device = await startBlockedDevice()

    device.services.clock.shiftWallTime(HOUR_MS)
    await device.startApp()

    expect(device.select(selectIsBlocked)).toBe(true)
  })

  test('is not prolonged by setting the date back', async () => {
    const device = await startBlockedDevice()

    device.services.clock.shiftWallTime(-HOUR_MS)
    device.services.clock.advanceTime(60_000)
    await waitUntil(() => !device.select(selectIsBlocked))
    await enterPassword(device)

    expect(device.select(selectIsLocked)).toBe(false)
  })
})

describe('leaving the app', () => {
  function openPickerFor (device, durationMs) {
    const { appState, clock, picker } = device.services
    picker.pickFiles = () => new Promise(() => {})
    device.dispatch(importRequested({ parentId: null }))
    appState.setState(AppState.BACKGROUND)
    clock.advanceTime(durationMs)
    appState.setState(AppState.ACTIVE)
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
    const shareSheet = holdNextCall(device.services.share, 'shareFiles')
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

    openPickerFor(device, 100_000)

    expect(device.select(selectIsLocked)).toBe(false)
  })

  test('for the system picker engages the lock after 2 minutes', async () => {
    const device = await startDeviceWithLock()

    openPickerFor(device, 121_000)

    expect(device.select(selectIsLocked)).toBe(true)
  })
})
