import { AppError, ErrorCode } from '#shared/errors.js'
import { Permission, PermissionStatus, SystemSettingsPage } from '#shared/services.js'
import { darkTheme } from '#styles/themes.js'
import { applyPolicy } from '#test/support/policy.js'
import { renderApp } from '#test/support/render-app.jsx'
import { createDevice } from '#test/support/test-device.js'

async function openSettings (device) {
  const app = await renderApp(device)
  await app.openTab('Settings')
  return app
}

async function relaunchIntoSettings (app) {
  const relaunchedApp = await app.relaunchApp()
  await relaunchedApp.openTab('Settings')
  return relaunchedApp
}

async function submitCustomLimit (app, { amount, unit }) {
  await app.press(/Viewing limit/)
  await app.press('Other', 'radio')
  await app.typeText('Delete after', amount)
  await app.press(unit, 'radio')
  await app.press('Set')
}

function openSettingsWithBluetooth (status) {
  const device = createDevice()
  device.services.permissions.setStatus(Permission.BLUETOOTH, status)
  return openSettings(device)
}

test('keeps a new device name across a relaunch', async () => {
  const app = await openSettings()
  await app.press(/Test phone/)
  await app.typeText('Name', '  Front desk ')
  await app.press('Save')
  await app.findByText('Front desk')

  expect((await relaunchIntoSettings(app)).getByText('Front desk')).toBeOnTheScreen()
})

test('gives the generic iOS device name a suffix that is stable across a relaunch', async () => {
  const app = await openSettings(createDevice({ deviceName: 'iPhone' }))
  const deviceName = app.getByText(/^iPhone [0-9A-F]{3}$/).props.children

  expect((await relaunchIntoSettings(app)).getByText(deviceName)).toBeOnTheScreen()
})

test('applies the dark appearance', async () => {
  const app = await openSettings()

  await app.press(/Appearance/)
  await app.press('Dark', 'radio')

  expect(app.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: darkTheme.colors.text })
})

test('says why a setting was not saved', async () => {
  const app = await openSettings()
  app.device.services.storage.setMany = () => Promise.reject(new AppError(ErrorCode.DISK_FULL, 'simulated full disk'))

  await app.press(/Send over/)
  await app.press('Bluetooth', 'radio')

  expect(await app.findByText(/Couldn’t save the setting. There isn’t enough space/)).toBeOnTheScreen()
})

test.each([
  { amount: '90', unit: 'Minutes', expected: '1 h 30 min' },
  { amount: '７', unit: 'Days', expected: '7 d' }
])('sets a custom viewing limit of $amount $unit', async ({ expected, ...limit }) => {
  const app = await openSettings()

  await submitCustomLimit(app, limit)

  expect(await app.findByText(expected)).toBeOnTheScreen()
})

test.each([
  { amount: '0', unit: 'Minutes' },
  { amount: '8', unit: 'Days' },
  { amount: 'soon', unit: 'Hours' }
])('rejects a custom viewing limit of $amount $unit', async (limit) => {
  const app = await openSettings()

  await submitCustomLimit(app, limit)

  expect(app.getByRole('alert')).toHaveTextContent('A whole number, from 1 min to 7 d.')
})

test('requests a permission that is undetermined', async () => {
  const app = await openSettingsWithBluetooth(PermissionStatus.UNDETERMINED)

  await app.press('Allow Bluetooth')

  expect(app.getAllByText('Allowed')).toHaveLength(3)
})

test('opens the system settings for a denied permission', async () => {
  const app = await openSettingsWithBluetooth(PermissionStatus.DENIED)

  await app.press(/Denied/)

  expect(app.device.services.permissions.openedSettingsPages).toEqual([SystemSettingsPage.APP])
})

test('offers no default viewing limit above maxViewLimitSeconds', async () => {
  const app = await openSettings()
  await applyPolicy(app.device, { maxViewLimitSeconds: 1800 })

  await app.press(/Viewing limit/)

  expect(app.getAllByRole('radio').map(({ props }) => props.accessibilityLabel)).toEqual(['Off', '10 min', '30 min', 'Other'])
})
