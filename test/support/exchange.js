import { existsSync, readdirSync } from 'node:fs'

import { selectToast } from '#core/toasts/index.js'
import { storeItems } from './library.js'
import { applyPolicy } from './policy.js'
import { startDevice } from './test-device.js'
import { waitUntil } from './wait-until.js'

export async function startDeviceWithFile ({ name = 'a.txt', policy, ...fields } = {}) {
  const device = await startDevice()
  const items = await storeItems(device, { [name]: 'content' }, fields)
  if (policy) await applyPolicy(device, policy)
  return { device, itemId: items[name].id }
}

export function dispatchUntilShared (device, action) {
  device.dispatch(action)
  return waitUntil(() => device.services.share.requests[0])
}

/** Resolves to the toast's error code, and asserts that the share service was not called. */
export async function dispatchUntilRefused (device, action) {
  device.dispatch(action)
  const errorCode = await waitUntil(() => device.select(selectToast)?.errorCode)
  expect(device.services.share.requests).toEqual([])
  return errorCode
}

export function listCopiedNames (device) {
  const { exportDirectory } = device.services.fileSystem
  if (!existsSync(exportDirectory)) return []
  const entries = readdirSync(exportDirectory, { recursive: true, withFileTypes: true })
  return entries.filter((entry) => entry.isFile()).map(({ name }) => name)
}
