import { range } from 'es-toolkit'

import { TransportKind } from '#core/connectivity/index.js'
import { selectHasItemsInUse } from '#core/library/index.js'
import {
  discoveryRequested, receiveSessionClosed, selectDiscoveryErrorCode, selectNearbySessions
} from '#core/receive-session/index.js'
import { transferProgressed } from '#core/remote-browser/slice.js'
import { PeerStatus, selectPeerCount, selectSendDraft, sendSessionEnded } from '#core/send-session/index.js'
import { BluetoothErrorCode } from '#shared/bluetooth-services.js'
import { Permission, PermissionStatus } from '#shared/services.js'
import { completeTransfer, discoverSession, acceptSession, openSession, startDevicePair } from '#test/support/sessions.js'
import { startDevice } from '#test/support/test-device.js'
import { waitUntil } from '#test/support/wait-until.js'

test('keeps both screens awake during a session', async () => {
  const { sender, receiver } = await startDevicePair()

  await openSession(sender)
  await acceptSession({ sender, receiver })

  expect([sender, receiver].map(({ services }) => services.keepAwake.isEnabled)).toEqual([true, true])
})

test('keeps the screen awake during a server transfer', async () => {
  const device = await startDevice()

  device.dispatch(transferProgressed({ transferredBytes: 0 }))

  expect(device.services.keepAwake.isEnabled).toBe(true)
})

test('lets both screens turn off after a session', async () => {
  const { sender, receiver } = await startDevicePair()
  await completeTransfer({ sender, receiver })

  sender.dispatch(sendSessionEnded())

  expect([sender, receiver].map(({ services }) => services.keepAwake.isEnabled)).toEqual([false, false])
})

test.each([
  ['sender', '1 device has received your files.'],
  ['receiver', 'Received 1 file from “Meeting room”.']
])('notifies the %s of a finished transfer', async (role, body) => {
  const devices = await startDevicePair()

  await completeTransfer(devices)

  expect(devices[role].services.notifications.shownNotifications).toEqual([expect.objectContaining({ body })])
})

test.each([
  ['sender', sendSessionEnded()],
  ['receiver', receiveSessionClosed()]
])('asks the %s for the notification permission only when the result is closed', async (role, closeAction) => {
  const devices = await startDevicePair()
  const { permissions } = devices[role].services
  permissions.setStatus(Permission.NOTIFICATIONS, PermissionStatus.UNDETERMINED)
  await completeTransfer(devices)
  expect(await permissions.getStatus(Permission.NOTIFICATIONS)).toBe(PermissionStatus.UNDETERMINED)

  devices[role].dispatch(closeAction)

  await waitUntil(async () => await permissions.getStatus(Permission.NOTIFICATIONS) === PermissionStatus.GRANTED)
})

test('marks the items as in use until the session ends', async () => {
  const { sender, items } = await startDevicePair()
  const itemIds = [items['a.txt'].id]
  await openSession(sender)
  expect(sender.select(selectHasItemsInUse, itemIds)).toBe(true)

  sender.dispatch(sendSessionEnded())

  await waitUntil(() => !sender.select(selectHasItemsInUse, itemIds))
})

test('keeps the password out of the store', async () => {
  const { sender } = await startDevicePair()

  await openSession(sender, { password: 'meet42' })

  expect(JSON.stringify(sender.store.getState())).not.toContain('meet42')
})

test('keeps the draft of a session that no peer received', async () => {
  const { sender } = await startDevicePair()
  await openSession(sender)

  sender.dispatch(sendSessionEnded())

  expect(sender.select(selectSendDraft).itemIds).toHaveLength(1)
})

test('clears the draft of a session that was delivered', async () => {
  const devices = await startDevicePair()
  await completeTransfer(devices)

  devices.sender.dispatch(sendSessionEnded())

  expect(devices.sender.select(selectSendDraft).itemIds).toEqual([])
})

test('stops discovery when the user leaves Receive', async () => {
  const devices = await startDevicePair()
  await openSession(devices.sender)
  await discoverSession(devices)

  devices.receiver.dispatch(discoveryRequested(null))

  expect(devices.receiver.select(selectNearbySessions)).toEqual([])
})

test('starts Bluetooth discovery once the Bluetooth session of the same device has ended', async () => {
  const devices = await startDevicePair()
  const { sender } = devices
  await openSession(sender, { transport: TransportKind.BLUETOOTH })
  await discoverSession(devices)
  sender.dispatch(discoveryRequested(TransportKind.BLUETOOTH))
  await waitUntil(() => sender.select(selectDiscoveryErrorCode) === BluetoothErrorCode.BUSY)

  sender.dispatch(sendSessionEnded())

  await waitUntil(() => sender.select(selectDiscoveryErrorCode) === null)
})

test('holds the sixth Wi-Fi peer for admission', async () => {
  const { bus, sender } = await startDevicePair()
  await openSession(sender)

  await Promise.all(range(6).map(async () => acceptSession({ sender, receiver: await startDevice({ bus }) })))
  await waitUntil(() => sender.select(selectPeerCount, [PeerStatus.READY]) >= 5)

  expect(sender.select(selectPeerCount, [PeerStatus.AWAITING_ADMISSION])).toBe(1)
})
