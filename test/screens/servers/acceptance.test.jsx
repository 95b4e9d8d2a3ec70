import { WIFI_OFF } from '#dev/stand-ins/device-state.js'
import { storeItems } from '#test/support/library.js'
import { renderApp } from '#test/support/render-app.jsx'
import { startDevelopmentSftpServer } from '#test/support/ssh/development-server.js'

async function addAndTrustServer (app, { host, port, username, password }) {
  await app.openTab('Server')
  await app.press('Add server')
  await app.typeText('Name', 'Head office')
  await app.typeText('Host', `sftp://${username}@${host}:${port}`)
  await app.typeText('Password', password)
  await app.press('Save')
  await app.press(/^Head office/)
  await app.press('Trust')
  await app.findByText('This folder on the server is empty.')
}

test('acceptance 11: the viewer has no E-mail action under allowEmail false, even offline', async () => {
  const server = await startDevelopmentSftpServer()
  server.tree.writeFile('handout-policy.json', '{ "allowEmail": false }')
  const connectedApp = await renderApp()
  await storeItems(connectedApp.device, { 'a.txt': 'A' })
  await addAndTrustServer(connectedApp, server.connectOptions)

  const app = await connectedApp.relaunchApp(() => connectedApp.device.services.network.setState(WIFI_OFF))
  await app.press(/^a\.txt/)

  expect(await app.findByRole('button', { name: 'Open in' })).toBeOnTheScreen()
  expect(app.queryByRole('button', { name: 'E-mail' })).toBeNull()
})

test('acceptance 12: a changed host key blocks the connection before any authentication request', async () => {
  const originalServer = await startDevelopmentSftpServer()
  const app = await renderApp()
  await addAndTrustServer(app, originalServer.connectOptions)
  await app.press('Back')
  await originalServer.close()
  const changedServer = await startDevelopmentSftpServer({ port: originalServer.port })

  await app.press(/^Head office/)

  expect(await app.findByText('Connection blocked')).toBeOnTheScreen()
  expect(app.getByText(originalServer.publicHostKey.fingerprint)).toBeOnTheScreen()
  expect(app.getByText(changedServer.publicHostKey.fingerprint)).toBeOnTheScreen()
  expect(app.getAllByRole('button', { name: /Close|Trust|Connect|Continue/ })).toHaveLength(1)
  expect(changedServer.authenticationRequests).toEqual([])
})
