import { act, waitFor } from '@testing-library/react-native'
import { range } from 'es-toolkit'
import { AccessibilityInfo } from 'react-native'

import { TransportKind } from '#core/connectivity/index.js'
import { offerDeclined, ReceiverState, TransferReason } from '#core/receive-session/index.js'
import { peersChanged, transferStarted } from '#core/send-session/slice.js'
import { AppState } from '#shared/services.js'
import { renderApp } from '#test/support/render-app.jsx'
import {
  completeTransfer,
  acceptSession,
  joinSession,
  openSession,
  startDevicePair,
  startStalledTransfer,
  waitForOffer,
  waitForReceiverState
} from '#test/support/sessions.js'
import { startDevice } from '#test/support/test-device.js'
import { Identicon } from '#views/components/identicon.jsx'

jest.mock('#views/components/identicon.jsx', () => ({ Identicon: jest.fn(() => null) }))

async function renderSender () {
  const devices = await startDevicePair({ 'a.txt': 'x'.repeat(10_000) })
  const app = await renderApp(devices.sender)
  await app.openTab('Send')
  return { app, ...devices }
}

async function addReceiver ({ bus, sender, deviceName }) {
  await acceptSession({ sender, receiver: await startDevice({ bus, deviceName }) })
}

test('shows the address of a Wi-Fi session', async () => {
  const { app, sender } = await renderSender()

  await openSession(sender)

  expect(await app.findByText(/^127\.0\.0\.1:\d+$/)).toBeOnTheScreen()
})

test('shows the QR code of a Wi-Fi session', async () => {
  const { app, sender } = await renderSender()

  await openSession(sender)

  expect(await app.findByLabelText('QR code to join this session')).toBeOnTheScreen()
})

test('shows a peer that declined as refused', async () => {
  const { app, ...devices } = await renderSender()
  await openSession(devices.sender)
  await joinSession(devices)
  await waitForOffer(devices.receiver)

  devices.receiver.dispatch(offerDeclined())

  expect(await app.findByLabelText('Front desk: Refused · Declined the files')).toBeOnTheScreen()
})

test('removes a peer', async () => {
  const { app, ...devices } = await renderSender()
  await openSession(devices.sender)
  await acceptSession(devices)

  await app.press('Front desk: Ready')
  await app.press('Remove from session')

  expect((await waitForReceiverState(devices.receiver, ReceiverState.REFUSED)).reason).toBe(TransferReason.REMOVED)
})

test('admits a fourth Bluetooth peer only after the warning is confirmed', async () => {
  const { app, bus, sender } = await renderSender()
  await openSession(sender, { transport: TransportKind.BLUETOOTH })
  for (const index of range(4)) await addReceiver({ bus, sender, deviceName: `Phone ${index}` })
  await app.press('Start')
  await app.findByLabelText(/^Phone 2: Done/)
  expect(app.getByLabelText('Phone 3: Needs your OK')).toBeVisible()

  await app.press('Let it join')

  expect(await app.findByLabelText('Sent to 4 devices')).toBeOnTheScreen()
})

test('warns when a sixth Wi-Fi peer joins', async () => {
  const { app, bus, sender } = await renderSender()
  await openSession(sender)

  for (const index of range(6)) await addReceiver({ bus, sender, deviceName: `Phone ${index}` })

  expect(await app.findByText(/^1 more device wants to join\. Wi-Fi works best with up to 5/)).toBeOnTheScreen()
})

test('sends to a late joiner with one tap', async () => {
  const { app, bus, sender, receiver } = await renderSender()
  await completeTransfer({ sender, receiver })
  await addReceiver({ bus, sender, deviceName: 'Sales iPad' })

  await app.press('Send to Sales iPad')

  expect(await app.findByLabelText('Sent to 2 devices')).toBeOnTheScreen()
})

test('sends to several late joiners with one tap', async () => {
  const { app, bus, sender, receiver } = await renderSender()
  await completeTransfer({ sender, receiver })
  for (const deviceName of ['Sales iPad', 'Pixel 9']) await addReceiver({ bus, sender, deviceName })

  await app.press('Send to 2 more')

  expect(await app.findByLabelText('Sent to 3 devices')).toBeOnTheScreen()
})

test('announces the result of each peer', async () => {
  const { app, ...devices } = await renderSender()

  await completeTransfer(devices)

  await app.findByLabelText('Sent to 1 device')
  const expectedText = 'Front desk: Done · 1 file received and checked'
  await waitFor(() => expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(expectedText))
})

test('retries a failed peer', async () => {
  const { app, ...devices } = await renderSender()
  const { releaseReads } = await startStalledTransfer(devices, { afterBytes: 4000 })
  await app.setAppState(AppState.BACKGROUND)
  await app.setAppState(AppState.ACTIVE)
  releaseReads()

  await app.press('Retry 1 failed')

  expect(await app.findByLabelText('Sent to 1 device')).toBeOnTheScreen()
})

test('stops a transfer after a confirmation', async () => {
  const { app, ...devices } = await renderSender()
  await startStalledTransfer(devices, { afterBytes: 4000 })

  await app.press('Stop')
  await app.findByText('Stop sending?')
  await app.press('Stop')

  await app.findByRole('button', { name: 'Continue' })
  await waitForReceiverState(devices.receiver, ReceiverState.FAILED)
})

test('gives a screen reader the percentage of a peer as the value of its row', async () => {
  const { app, ...devices } = await renderSender()
  await startStalledTransfer(devices, { afterBytes: 4000 })

  expect(await app.findByLabelText('Front desk: Sending')).toHaveAccessibilityValue({ text: /^\d+%$/ })
})

test('reopens a minimized session from its compact panel', async () => {
  const { app, ...devices } = await renderSender()
  await startStalledTransfer(devices, { afterBytes: 4000 })
  await app.findByRole('button', { name: 'Stop' })

  await app.press('Minimize')
  await app.press('Sending over Wi-Fi')

  expect(await app.findByLabelText('Front desk: Sending')).toBeOnTheScreen()
})

test('reports that too many wrong passwords have locked the session', async () => {
  const { app, sender } = await renderSender()
  await openSession(sender, { password: 'meet42' })

  sender.dispatch(peersChanged({ peers: [], isLocked: true }))

  expect(await app.findByText(/^Too many wrong passwords were tried/)).toBeOnTheScreen()
})

test('re-renders only the row of the peer whose progress changed', async () => {
  const { app, sender } = await renderSender()
  const firstPeer = { peerId: 'first', peerName: 'First', state: 'sending', bytesSent: 0 }
  const secondPeer = { ...firstPeer, peerId: 'second', peerName: 'Second' }
  await openSession(sender)
  sender.dispatch(transferStarted())
  sender.dispatch(peersChanged({ peers: [firstPeer, secondPeer], isLocked: false }))
  await app.findByLabelText('Second: Sending')
  Identicon.mockClear()

  const peers = [firstPeer, { ...secondPeer, bytesSent: 5000 }]
  await act(async () => sender.dispatch(peersChanged({ peers, isLocked: false })))

  expect(Identicon.mock.calls.map(([{ name }]) => name)).toEqual(['Second'])
})
