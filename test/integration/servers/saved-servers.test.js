import {
  saveServer, selectServer, selectServers, serverRemovalRequested, serverSaveRequested, updateServer
} from '#core/servers/index.js'
import { selectToast } from '#core/toasts/index.js'
import { killAtEveryWrite } from '#test/support/kill-harness.js'
import { addServer, HOST_KEY, SERVER_FIELDS } from '#test/support/servers.js'
import { STORAGE_ERROR } from '#test/support/service-errors.js'
import { startDevice } from '#test/support/test-device.js'
import { dispatchUntilToast } from '#test/support/toasts.js'

async function startDeviceWithTrustedServer () {
  const device = await startDevice()
  const serverId = await addServer(device, { hostKey: HOST_KEY })
  const editServer = (changes) => device.store.runSaga(saveServer, { ...SERVER_FIELDS, serverId, password: '', ...changes })
  return { device, savedServer: device.select(selectServer, serverId), editServer }
}

const readPassword = (device, server) => device.services.keychain.getSecret(server.credentialRef)

test('keeps a server across a restart', async () => {
  const { device, savedServer } = await startDeviceWithTrustedServer()

  await device.startApp()

  expect(device.select(selectServers)).toEqual([savedServer])
})

test('puts the password in neither storage nor the store', async () => {
  const { device } = await startDeviceWithTrustedServer()
  const { storage } = device.services

  const storedValues = await storage.getMany(await storage.getAllKeys())

  expect(JSON.stringify([storedValues, device.store.getState()])).not.toContain(SERVER_FIELDS.password)
})

test('keeps the password and the host key when the endpoint stays', async () => {
  const { savedServer, editServer } = await startDeviceWithTrustedServer()

  expect(await editServer({ name: 'Renamed' })).toEqual({ ...savedServer, name: 'Renamed' })
})

test('refuses to carry the password over to another host', async () => {
  const { editServer } = await startDeviceWithTrustedServer()

  await expect(editServer({ host: 'other.example.com' })).rejects.toMatchObject({ code: 'server-password-empty' })
})

test('does not carry the host key over to another host', async () => {
  const { editServer } = await startDeviceWithTrustedServer()

  expect(await editServer({ host: 'other.example.com', password: 'other' })).toMatchObject({ hostKeyFingerprint: null })
})

test('removes a replaced password from the keychain', async () => {
  const { device, savedServer, editServer } = await startDeviceWithTrustedServer()

  await editServer({ password: 'other' })

  expect(await readPassword(device, savedServer)).toBeNull()
})

test('removes the password together with its server', async () => {
  const { device, savedServer } = await startDeviceWithTrustedServer()

  await dispatchUntilToast(device, serverRemovalRequested(savedServer.id))

  expect(await readPassword(device, savedServer)).toBeNull()
})

test('lists no server that storage refused', async () => {
  const device = await startDevice()
  jest.spyOn(device.services.storage, 'setMany').mockRejectedValue(STORAGE_ERROR)

  await dispatchUntilToast(device, serverSaveRequested(SERVER_FIELDS))

  expect(device.select(selectServers)).toEqual([])
})

test('keeps no password of a server that storage refused', async () => {
  const device = await startDevice()
  jest.spyOn(device.services.storage, 'setMany').mockRejectedValue(STORAGE_ERROR)

  await dispatchUntilToast(device, serverSaveRequested(SERVER_FIELDS))

  expect([...device.services.keychain.secrets.values()]).toEqual([])
})

test('a change that fails does not undo a concurrent one', async () => {
  const { device, savedServer: { id } } = await startDeviceWithTrustedServer()
  jest.spyOn(device.services.storage, 'setMany').mockRejectedValueOnce(STORAGE_ERROR)

  const saveChanges = (changes) => device.store.runSaga(updateServer, id, changes)
  await Promise.allSettled([saveChanges({ name: 'Renamed' }), saveChanges({ username: 'bob' })])

  expect(device.select(selectServer, id)).toMatchObject({ name: SERVER_FIELDS.name, username: 'bob' })
})

test('pairs each host with its own password after a kill at any write of an edit', async () => {
  const passwordsByHost = { [SERVER_FIELDS.host]: SERVER_FIELDS.password, nas: 'other' }
  await killAtEveryWrite({
    setUp: async (device) => ({ serverId: await addServer(device) }),
    startOperation ({ device, serverId }) {
      device.dispatch(serverSaveRequested({ ...SERVER_FIELDS, serverId, host: 'nas', password: 'other' }))
    },
    isComplete: ({ device }) => device.select(selectToast) !== null,
    async verifyState ({ device }) {
      const [server] = device.select(selectServers)
      expect(await readPassword(device, server)).toBe(passwordsByHost[server.host])
    }
  })
})
