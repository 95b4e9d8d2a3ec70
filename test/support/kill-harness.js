// Simulates a kill: from one write on, the services neither write nor resolve. Then the app starts again on the same data.
import { mapValues, pick } from 'es-toolkit'

import { selectItemsById } from '#core/library/index.js'
import { selectStartupStatus, StartupStatus } from '#core/startup/index.js'
import { createAppStore } from '#core/store.js'
import { createProtocols } from '#protocols/index.js'
import { expectConsistentLibrary } from './library.js'
import { createDevice } from './test-device.js'
import { waitUntil } from './wait-until.js'

const WRITE_METHODS_BY_SERVICE = {
  storage: ['setMany', 'removeMany'],
  keychain: ['setSecret', 'removeSecret'],
  fileSystem: ['createDirectory', 'removePath', 'writeFile', 'appendFile', 'moveFile', 'copyFile'],
  externalFiles: ['copyFile'],
  http: ['downloadFile']
}

/** Each write has two kill points: before it takes effect, and after that but before it resolves. */
function createKillSimulator (services) {
  const startedWrites = []
  let remainingPointCount = Infinity

  async function passKillPoint () {
    remainingPointCount -= 1
    if (remainingPointCount < 0) await new Promise(() => {})
  }

  const guardWrite = (write) => async (...parameters) => {
    await passKillPoint()
    const result = write(...parameters)
    startedWrites.push(result)
    await Promise.allSettled([result])
    await passKillPoint()
    return result
  }

  const guardedServices = { ...services }
  for (const [serviceName, methodNames] of Object.entries(WRITE_METHODS_BY_SERVICE)) {
    const service = services[serviceName]
    guardedServices[serviceName] = { ...service, ...mapValues(pick(service, methodNames), guardWrite) }
  }
  return {
    services: guardedServices,
    setKillPoint: (killPointIndex) => { remainingPointCount = killPointIndex },
    isKilled: () => remainingPointCount < 0,
    waitForWrites: () => Promise.allSettled(startedWrites)
  }
}

async function startKillableDevice (deviceOptions) {
  const device = createDevice(deviceOptions)
  const killSimulator = createKillSimulator(device.services)
  const protocols = { ...createProtocols(killSimulator.services), ...deviceOptions?.protocols }
  device.store = createAppStore({ services: killSimulator.services, protocols })
  await waitUntil(() => device.select(selectStartupStatus) === StartupStatus.READY)
  return { device, killSimulator }
}

/**
 * Runs an operation on a new device for each of its kill points, and once to its end. After each run it restarts the
 * app and checks that the Library is consistent. The callbacks after `setUp` get `{ device, ...setUpResult }`.
 * @param {object} scenario
 * @param {() => object} [scenario.getDeviceOptions] Returns the options of `createDevice` for one run.
 * @param {(device: object, deviceOptions: object) => Promise<object | void>} scenario.setUp No kill happens in it.
 * @param {(context: object) => void} scenario.startOperation
 * @param {(context: object) => boolean} scenario.isComplete
 * @param {(context: object) => Promise<void> | void} scenario.verifyState Runs after the restart. Its context also has
 *   `reportedItems`, the Items that were in the store at the kill.
 */
export async function killAtEveryWrite ({ getDeviceOptions, setUp, startOperation, isComplete, verifyState }) {
  for (let killPointIndex = 0; ; killPointIndex += 1) {
    const deviceOptions = getDeviceOptions?.()
    const { device, killSimulator } = await startKillableDevice(deviceOptions)
    const context = { device, ...await setUp(device, deviceOptions) }

    killSimulator.setKillPoint(killPointIndex)
    startOperation(context)
    await waitUntil(() => killSimulator.isKilled() || isComplete(context))
    const wasKilled = killSimulator.isKilled()
    const reportedItems = Object.values(device.select(selectItemsById))

    killSimulator.setKillPoint(0)
    device.stopApp()
    await killSimulator.waitForWrites()
    await device.startApp()
    await expectConsistentLibrary(device)
    await verifyState({ ...context, reportedItems })

    if (!wasKilled) {
      expect(killPointIndex).toBeGreaterThan(0)
      return
    }
  }
}
