// Simulates a kill: from one write on, the services neither write nor answer. Then the app starts again on the same data.
import { selectItemsById, isDirectory } from '#core/library/index.js'
import { selectStartupStatus, StartupStatus } from '#core/startup/index.js'
import { createAppStore } from '#core/store.js'
import { createProtocols } from '#protocols/index.js'
import { readItemContent } from './library.js'
import { createDevice } from './test-device.js'
import { waitUntil } from './wait-until.js'

const WRITE_METHODS_BY_SERVICE = {
  storage: ['setMany', 'removeMany'],
  keychain: ['setSecret', 'removeSecret'],
  fileSystem: ['createDirectory', 'removePath', 'writeFile', 'appendFile', 'moveFile', 'copyFile'],
  externalFiles: ['copyFile'],
  http: ['downloadFile']
}

/** Each write has two kill points: before it takes effect, and after that but before it answers. */
function createKillSwitch (services) {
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
    guardedServices[serviceName] = { ...service, ...Object.fromEntries(methodNames.map((name) => [name, guardWrite(service[name])])) }
  }
  return {
    services: guardedServices,
    armAt: (killPointIndex) => { remainingPointCount = killPointIndex },
    hasKilled: () => remainingPointCount < 0,
    settleWrites: () => Promise.allSettled(startedWrites)
  }
}

async function startKillableDevice (deviceOptions) {
  const device = createDevice(deviceOptions)
  const killSwitch = createKillSwitch(device.services)
  const protocols = { ...createProtocols(killSwitch.services), ...deviceOptions?.protocols }
  device.store = createAppStore({ services: killSwitch.services, protocols })
  await waitUntil(() => device.select(selectStartupStatus) === StartupStatus.READY)
  return { device, killSwitch }
}

/** Every row has its parent and all of its content, and no other file is left. */
export async function expectConsistentLibrary (device) {
  const { fileSystem } = device.services
  const itemsById = device.select(selectItemsById)
  const items = Object.values(itemsById)
  const files = items.filter((item) => !isDirectory(item))

  expect(device.select(selectStartupStatus)).toBe(StartupStatus.READY)
  expect(items.filter(({ parentId }) => parentId !== null && !itemsById[parentId])).toEqual([])
  expect(files.map((file) => readItemContent(device, file).length)).toEqual(files.map(({ sizeBytes }) => sizeBytes))
  expect(await fileSystem.listDirectory(fileSystem.contentDirectory)).toHaveLength(files.length)
  expect(await fileSystem.listDirectory(fileSystem.temporaryDirectory)).toEqual([])
}

/**
 * Runs an operation on a new device for each of its kill points, and once to its end. After each run it restarts the
 * app and checks that the Library is consistent. The callbacks after `setUp` get `{ device, ...whatSetUpReturned }`.
 * @param {object} scenario
 * @param {() => object} [scenario.getDeviceOptions] Returns the options of `createDevice` for one run.
 * @param {(device: object, deviceOptions: object) => Promise<object | void>} scenario.setUp No kill happens in it.
 * @param {(context: object) => void} scenario.startOperation
 * @param {(context: object) => boolean} scenario.isComplete
 * @param {(context: object) => Promise<void> | void} scenario.verify Runs after the restart. Its context also has
 *   `reportedItems`, the Items that were in the store at the kill.
 */
export async function killAtEveryWrite ({ getDeviceOptions, setUp, startOperation, isComplete, verify }) {
  for (let killPointIndex = 0; ; killPointIndex += 1) {
    const deviceOptions = getDeviceOptions?.()
    const { device, killSwitch } = await startKillableDevice(deviceOptions)
    const context = { device, ...await setUp(device, deviceOptions) }

    killSwitch.armAt(killPointIndex)
    startOperation(context)
    await waitUntil(() => killSwitch.hasKilled() || isComplete(context))
    const wasKilled = killSwitch.hasKilled()
    const reportedItems = Object.values(device.select(selectItemsById))

    killSwitch.armAt(0)
    device.stopApp()
    await killSwitch.settleWrites()
    await device.startApp()
    await expectConsistentLibrary(device)
    await verify({ ...context, reportedItems })

    if (!wasKilled) {
      expect(killPointIndex).toBeGreaterThan(0)
      return
    }
  }
}
