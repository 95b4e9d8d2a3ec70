import { lockChangeRequested, LockRequestStatus, selectLockRequest, unlockRequested } from '#core/app-lock/index.js'
import { startDevice } from './test-device.js'
import { waitUntil } from './wait-until.js'

export const LOCK_PASSWORD = 'office42'

export async function submitLockRequest (device, action) {
  device.dispatch(action)
  await waitUntil(() => device.select(selectLockRequest).status !== LockRequestStatus.PENDING)
}

export function enterPassword (device, currentPassword = LOCK_PASSWORD) {
  return submitLockRequest(device, unlockRequested({ currentPassword }))
}

export async function enterWrongPasswords (device, attemptCount) {
  for (let attemptIndex = 0; attemptIndex < attemptCount; attemptIndex += 1) {
    await enterPassword(device, 'wrong')
  }
}

/** A device whose lock is on but not engaged. */
export async function startDeviceWithLock (password = LOCK_PASSWORD) {
  const device = await startDevice()
  await submitLockRequest(device, lockChangeRequested({ newPassword: password }))
  return device
}

export async function startLockedDevice (password) {
  const device = await startDeviceWithLock(password)
  await device.startApp()
  return device
}
