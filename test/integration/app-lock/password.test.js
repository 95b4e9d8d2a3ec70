import {
  lockChangeRequested, selectBlockEndMonotonicTimeMs, selectFailedCount, selectIsLocked, selectIsLockEnabled, unlockRequested
} from '#core/app-lock/index.js'
import { selectStartupStatus, StartupStatus } from '#core/startup/index.js'
import {
  enterPassword, enterWrongPasswords, LOCK_PASSWORD, startDeviceWithLock, startLockedDevice, submitLockRequest
} from '#test/support/app-lock.js'
import { STORAGE_ERROR } from '#test/support/service-errors.js'
import { waitUntil } from '#test/support/wait-until.js'

const HOUR_MS = 3_600_000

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
    device.services.storage.setMany = () => Promise.reject(STORAGE_ERROR)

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

  test('include one whose comparison was interrupted by a kill', async () => {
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
