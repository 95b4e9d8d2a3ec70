import { computeExpiresAt, expiryCheckRequested } from '#core/expiry/index.js'
import { ItemSource, selectExpiringItems } from '#core/library/index.js'
import { AppState } from '#shared/services.js'
import { readLibraryTree, storeItems } from '#test/support/library.js'
import { startDevice } from '#test/support/test-device.js'
import { waitUntil } from '#test/support/wait-until.js'

const MINUTE_MS = 60_000

async function receiveExpiringFile (device, viewLimitMinutes) {
  const expiresAt = await device.store.runSaga(computeExpiresAt, viewLimitMinutes * 60)
  await storeItems(device, { 'Salaries.pdf': 'confidential' }, { source: ItemSource.RECEIVED, expiresAt })
}

async function startDeviceWithExpiringFile (viewLimitMinutes) {
  const device = await startDevice()
  await storeItems(device, { 'Agenda.pdf': 'public' })
  await receiveExpiringFile(device, viewLimitMinutes)
  return device
}

async function expectOnlyExpiringFileRemoved (device) {
  await waitUntil(() => device.select(selectExpiringItems).length === 0)
  expect(readLibraryTree(device)).toEqual({ 'Agenda.pdf': 'public' })
}

afterEach(() => jest.useRealTimers())

test('keeps a file until its limit has passed', async () => {
  const device = await startDeviceWithExpiringFile(10)

  device.services.clock.advanceTime(9 * MINUTE_MS)
  await device.startApp()

  expect(device.select(selectExpiringItems)).toHaveLength(1)
})

test('removes the content of an expired file before start-up completes', async () => {
  const device = await startDeviceWithExpiringFile(1)
  const { clock, fileSystem } = device.services

  clock.advanceTime(2 * MINUTE_MS)
  await device.startApp()

  expect(await fileSystem.listDirectory(fileSystem.contentDirectory)).toHaveLength(1)
})

test('removes an expired file on the 30-second timer', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] })
  const device = await startDeviceWithExpiringFile(1)

  await jest.advanceTimersByTimeAsync(MINUTE_MS + 30_000)

  await expectOnlyExpiringFileRemoved(device)
})

test('removes an expired file on return to the foreground', async () => {
  const device = await startDeviceWithExpiringFile(1)
  const { appState, clock } = device.services

  appState.setState(AppState.BACKGROUND)
  clock.advanceTime(2 * MINUTE_MS)
  appState.setState(AppState.ACTIVE)

  await expectOnlyExpiringFileRemoved(device)
})

test('expires by the monotonic clock when the wall clock is set back 4 minutes', async () => {
  const device = await startDeviceWithExpiringFile(1)

  device.services.clock.shiftWallTime(-4 * MINUTE_MS)
  device.services.clock.advanceTime(MINUTE_MS)
  device.dispatch(expiryCheckRequested())

  await expectOnlyExpiringFileRemoved(device)
})

test('does not extend a limit when the wall clock is set back 4 minutes between launches', async () => {
  const device = await startDeviceWithExpiringFile(1)

  device.services.clock.shiftWallTime(-4 * MINUTE_MS)
  await device.startApp()
  device.services.clock.advanceTime(MINUTE_MS + 10_000)
  device.dispatch(expiryCheckRequested())

  await expectOnlyExpiringFileRemoved(device)
})

test('removes an expiring file when the wall clock is over 5 minutes behind at launch', async () => {
  const device = await startDeviceWithExpiringFile(60)

  device.services.clock.shiftWallTime(-6 * MINUTE_MS)
  await device.startApp()

  await expectOnlyExpiringFileRemoved(device)
})

test('adds up small rollbacks across launches', async () => {
  const device = await startDeviceWithExpiringFile(60)

  device.services.clock.shiftWallTime(-3 * MINUTE_MS)
  await device.startApp()
  device.services.clock.shiftWallTime(-3 * MINUTE_MS)
  await device.startApp()

  await expectOnlyExpiringFileRemoved(device)
})

test('keeps a file that arrives after the wall clock was set back', async () => {
  const device = await startDevice()
  device.services.clock.shiftWallTime(-60 * MINUTE_MS)

  await receiveExpiringFile(device, 10)
  await device.startApp()

  expect(device.select(selectExpiringItems)).toHaveLength(1)
})

test('notifies of an expired file without naming it', async () => {
  const device = await startDeviceWithExpiringFile(1)

  device.services.clock.advanceTime(2 * MINUTE_MS)
  await device.startApp()

  const { shownNotifications } = device.services.notifications
  expect(shownNotifications).toEqual([{ title: 'Viewing time is up', body: 'A file was deleted from Handout.' }])
})

test('starts although the notification of an expired file never settles', async () => {
  const device = await startDeviceWithExpiringFile(1)
  device.services.notifications.showNotification = () => new Promise(() => {})

  device.services.clock.advanceTime(2 * MINUTE_MS)
  await device.startApp()

  await expectOnlyExpiringFileRemoved(device)
})
