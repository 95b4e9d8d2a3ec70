import { randomUUID } from 'node:crypto'
import { writeFileSync } from 'node:fs'
import { pathToFileURL } from 'node:url'

import { selectStartupStatus, StartupStatus } from '#core/startup/index.js'
import { createAppStore } from '#core/store.js'
import { createProtocols } from '#protocols/index.js'
import { createTemporaryDirectory, registerCleanup } from './cleanup.js'
import { createNodeServices } from './node-services.js'
import { waitUntil } from './wait-until.js'

/**
 * One device with the production store and sagas. Its services, and so its stored data, outlive `stopApp`.
 * @param {object} [options] The options of `createNodeServices`, and `protocols` to replace production ones.
 */
export function createDevice ({ protocols, ...serviceOptions } = {}) {
  const services = createNodeServices({ rootDirectory: createTemporaryDirectory(), ...serviceOptions })
  const device = {
    services,
    store: null,
    dispatch: (action) => device.store.dispatch(action),
    select: (selector, ...parameters) => selector(device.store.getState(), ...parameters),
    stopApp: () => device.store?.stopSagas(),

    /** Starts the app, or restarts a running one, and resolves when start-up has succeeded or failed. */
    async startApp () {
      device.stopApp()
      device.store = createAppStore({ services, protocols: { ...createProtocols(services), ...protocols } })
      await waitUntil(() => device.select(selectStartupStatus) !== StartupStatus.LOADING)
    }
  }
  registerCleanup(device.stopApp)
  return device
}

export async function startDevice (options) {
  const device = createDevice(options)
  await device.startApp()
  return device
}

/** Writes `{ name: content }` outside the app and returns the ExternalFiles, as the picker would. */
export function createExternalFiles (contentByName) {
  const directory = createTemporaryDirectory()
  return Object.entries(contentByName).map(([name, content]) => {
    const path = `${directory}/${randomUUID()}`
    writeFileSync(path, content)
    return { uri: pathToFileURL(path).href, name }
  })
}
