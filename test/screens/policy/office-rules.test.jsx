import { disconnectRequested } from '#core/remote-browser/index.js'
import { serverRemovalRequested } from '#core/servers/index.js'
import { renderApp } from '#test/support/render-app.jsx'
import { downloadAllEntries, startConnectedDevice } from '#test/support/servers.js'
import { dispatchUntilToast } from '#test/support/toasts.js'

async function openOfficeRules ({ device }) {
  device.dispatch(disconnectRequested())
  const app = await renderApp(device)
  await app.openTab('Server')
  return app
}

test('says what is restricted, by which server and when it was checked', async () => {
  const rootPolicy = '{ "allowEmail": false, "maxViewLimitSeconds": 86400 }'
  const app = await openOfficeRules(await startConnectedDevice({ rootPolicy }))

  expect(app.getByText('E-mail')).toBeOnTheScreen()
  expect(app.getByText('24 h at most')).toBeOnTheScreen()
  expect(app.getByText(/^Set by Head office · checked /)).toBeOnTheScreen()
})

test.each([
  ['{ allowEmail: false }', /isn’t valid JSON/],
  ['{ "allowPrint": false }', /ignores them: allowPrint/],
  ['{ "allowEmail": "yes" }', /invalid value for allowEmail/]
])('reports the problem in %s', async (rootPolicy, expectedText) => {
  const app = await openOfficeRules(await startConnectedDevice({ rootPolicy }))

  expect(app.getByText(expectedText)).toBeOnTheScreen()
})

test('does not offer to drop the rules of a saved server', async () => {
  const app = await openOfficeRules(await startConnectedDevice({ rootPolicy: '{ "allowEmail": false }' }))

  expect(app.queryByRole('button', { name: /^Drop/ })).toBeNull()
})

test('drops the rules of a removed server after a confirmation with the file count', async () => {
  const files = { 'a.txt': 'A', 'Docs/b.txt': 'B' }
  const { device, serverId } = await startConnectedDevice({ rootPolicy: '{ "allowEmail": false }', files })
  await downloadAllEntries(device)
  await dispatchUntilToast(device, serverRemovalRequested(serverId))
  const app = await openOfficeRules({ device })

  await app.press(/^Drop its rules/)
  await app.findByText(/deletes the 2 files/)
  await app.press('Drop rules')

  expect(await app.findByText('No server yet')).toBeOnTheScreen()
})
