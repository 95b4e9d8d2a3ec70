import { ItemSource } from '#core/library/index.js'
import { storeItems } from './library.js'
import { renderApp } from './render-app.jsx'
import { startDevice } from './test-device.js'

export const VIEW_LIMIT_MS = 10 * 60_000

/** The Item fields of a file that "Front desk" has just sent with a viewing limit of 10 minutes. */
export function getExpiringFields () {
  return { source: ItemSource.RECEIVED, senderName: 'Front desk', expiresAt: new Date(Date.now() + VIEW_LIMIT_MS).toISOString() }
}

/** Renders the app on a device whose Library holds `tree`. The parameters and `items` are those of `storeItems`. */
export async function renderLibrary (tree, fields) {
  const device = await startDevice()
  const items = await storeItems(device, tree, fields)
  return { app: await renderApp(device), items }
}
