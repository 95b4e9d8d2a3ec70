import { range } from 'es-toolkit'

import { selectChildItems } from '#core/library/index.js'
import { selectSendSession, sendItemsAdded, sendItemsChosen } from '#core/send-session/index.js'
import { WIFI_DISCONNECTED } from '#dev/stand-ins/device-state.js'
import { Permission, PermissionStatus } from '#shared/services.js'
import { storeItems } from '#test/support/library.js'
import { renderApp } from '#test/support/render-app.jsx'
import { getExpiringFields } from '#test/support/render-library.js'
import { createDevice, startDevice } from '#test/support/test-device.js'

async function renderSendSetup (tree = { 'a.pdf': 'text' }, fields) {
  const device = await startDevice()
  await storeItems(device, tree, fields)
  device.dispatch(sendItemsChosen(device.select(selectChildItems, null).map(({ id }) => id)))
  const app = await renderApp(device)
  await app.openTab('Send')
  return app
}

const getContinueButton = (app) => app.getByRole('button', { name: 'Continue' })

test('cannot continue once the last file is removed', async () => {
  const app = await renderSendSetup()

  await app.press('Remove a.pdf')

  expect(getContinueButton(app)).toBeDisabled()
})

test.each([[2_000_000, 0], [2_000_001, 1]])('%d bytes over Wi-Fi show %d size warnings', async (sizeBytes, warningCount) => {
  const app = await renderSendSetup({ 'a.pdf': Buffer.alloc(sizeBytes) })

  expect(app.queryAllByText(/over the 2 MB recommended/)).toHaveLength(warningCount)
})

test('estimates the time over Bluetooth', async () => {
  const app = await renderSendSetup({ 'a.pdf': Buffer.alloc(400_000) })

  await app.press('Bluetooth', 'radio')

  expect(await app.findByText('Takes about 20 s for each device.')).toBeOnTheScreen()
})

test.each([
  ['abc', 'abc', 'Use 4 to 16 characters.'],
  ['meet42', 'meet43', 'The passwords don’t match.']
])('opens no session with the passwords %s and %s', async (password, confirmation, expectedText) => {
  const app = await renderSendSetup()
  await app.press('Ask for a password', 'switch')
  await app.typeText('Password', password)
  await app.typeText('Repeat password', confirmation)

  await app.press('Continue')

  await app.findByText(expectedText)
  expect(app.device.select(selectSendSession)).toBeNull()
})

test('says how many expiring files are left out', async () => {
  const app = await renderSendSetup()
  const items = await storeItems(app.device, { Old: { 'b.pdf': 'b', 'c.pdf': 'c' } }, getExpiringFields())

  app.device.dispatch(sendItemsAdded([items.Old.id]))

  expect(await app.findByText(/^2 files have a viewing limit/)).toBeOnTheScreen()
})

test('cannot continue with only an expiring file', async () => {
  const app = await renderSendSetup({ 'a.pdf': 'text' }, getExpiringFields())

  expect(getContinueButton(app)).toBeDisabled()
})

test('warns about a limit on a type that the viewer cannot show', async () => {
  const app = await renderSendSetup({ 'a.docx': 'text' })

  await app.press('30 min', 'radio')

  expect(await app.findByText(/can’t show “a\.docx”/)).toBeOnTheScreen()
})

test('cannot continue with content over a limit of the protocol', async () => {
  const app = await renderSendSetup(range(33).reduce((tree) => ({ Level: tree }), { 'a.pdf': 'text' }))

  await app.findByText(/up to 32 levels deep/)
  expect(getContinueButton(app)).toBeDisabled()
})

test('cannot continue without a Wi-Fi network', async () => {
  const app = await renderSendSetup()

  app.device.services.network.setState(WIFI_DISCONNECTED)

  await app.findByText(/^Join the same Wi-Fi network/)
  expect(getContinueButton(app)).toBeDisabled()
})

test('replaces an open session after a confirmation', async () => {
  const app = await renderSendSetup()
  await app.press('Continue')
  await app.press('Minimize')
  const firstSessionId = app.device.select(selectSendSession).id
  await app.press('More actions for a.pdf')
  await app.press('Send')

  await app.press('Continue')
  await app.press('Replace')

  await app.findByText('Visible nearby as')
  expect(app.device.select(selectSendSession).id).not.toBe(firstSessionId)
})

test.each([
  [Permission.LOCAL_NETWORK, 'Wi-Fi', /In Settings, turn on Local Network/],
  [Permission.BLUETOOTH, 'Bluetooth', /In Settings, turn on Bluetooth/]
])('says how to grant the denied permission %s', async (permission, transportName, expectedText) => {
  const device = createDevice()
  device.services.permissions.setStatus(permission, PermissionStatus.DENIED)
  const app = await renderApp(device)

  await app.openTab('Send')
  await app.press(transportName, 'radio')

  expect(await app.findByText(expectedText)).toBeOnTheScreen()
})
