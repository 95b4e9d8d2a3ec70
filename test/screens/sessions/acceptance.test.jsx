import { randomBytes } from 'node:crypto'
import { screen } from '@testing-library/react-native'

import { selectReceivedDirectory } from '#core/library/index.js'
import { BluetoothState } from '#shared/services.js'
import { readItemContent } from '#test/support/library.js'
import { renderApp, renderApps } from '#test/support/render-app.jsx'
import { listFiles, startDevicePair } from '#test/support/sessions.js'
import { startDevice } from '#test/support/test-device.js'

/** Renders three apps, with the one file of `sizeBytes` added to the sender's Send setup. */
async function renderSendSetup (sizeBytes = 1000) {
  const content = randomBytes(sizeBytes)
  const { bus, ...devices } = await startDevicePair({ 'a.pdf': content })
  const [sender, receiver, otherReceiver] = await renderApps([devices.sender, devices.receiver, await startDevice({ bus })])
  await sender.openTab('Send')
  await sender.press('Add files')
  await sender.press(/^a\.pdf/, 'checkbox')
  await sender.press('Add')
  return { content, sender, receiver, otherReceiver }
}

async function acceptOffer (receiver) {
  await receiver.openTab('Receive')
  await receiver.press(/^Meeting room/)
  await receiver.press('Accept')
}

test('acceptance 5: two Wi-Fi receivers get identical files in "Received"', async () => {
  const { content, sender, receiver, otherReceiver } = await renderSendSetup(500_000)
  const receivers = [receiver, otherReceiver]

  await sender.press('Continue')
  for (const app of receivers) await acceptOffer(app)
  await sender.findByLabelText('Test phone: Ready')
  await sender.press('Start')

  for (const app of receivers) {
    await app.press('Show files')
    await app.findByRole('button', { name: /^a\.pdf/ })
    const [item] = listFiles(app.device)
    expect(app.device.select(selectReceivedDirectory)).toMatchObject({ id: item.parentId, name: 'Received' })
    expect(readItemContent(app.device, item).equals(content)).toBe(true)
  }
})

test('acceptance 6: three wrong passwords over Bluetooth refuse the receiver', async () => {
  const { sender, receiver } = await renderSendSetup()
  await sender.press('Bluetooth', 'radio')
  await sender.press('Ask for a password', 'switch')
  await sender.typeText('Password', 'meet42')
  await sender.typeText('Repeat password', 'meet42')
  await sender.press('Continue')
  await receiver.openTab('Receive')
  await receiver.press('Bluetooth', 'radio')
  await receiver.press(/^Meeting room/)

  for (const expectedText of [/2 tries left/, /1 try left/, /wrong three times/]) {
    await receiver.typeText('Password', 'wrong1')
    await receiver.press('Join')
    await receiver.findByText(expectedText)
  }

  await sender.findByLabelText('Front desk: Refused · Wrong password three times')
  expect(listFiles(receiver.device)).toEqual([])
})

test('acceptance 7: a file with a 1-minute limit is gone after a restart 2 minutes later', async () => {
  const { sender, receiver } = await renderSendSetup()
  await sender.press('Other', 'radio')
  await sender.typeText('Delete after', '1')
  await sender.press('Minutes', 'radio')
  await sender.press('Set')
  await sender.press('Continue')
  await acceptOffer(receiver)
  await sender.press('Start')
  await receiver.findByLabelText('Received and checked')

  screen.unmount()
  receiver.device.stopApp()
  receiver.device.services.clock.advanceTime(120_000)
  await receiver.device.startApp()
  const relaunchedApp = await renderApp(receiver.device)
  await relaunchedApp.press(/^Received/)

  await relaunchedApp.findByText('No files yet — import or receive one.')
  expect(listFiles(receiver.device)).toEqual([])
})

test('acceptance 8: 1.5 MB over Bluetooth shows a size warning and is still sent', async () => {
  const { sender, receiver } = await renderSendSetup(1_500_000)

  await sender.press('Bluetooth', 'radio')
  await sender.findByText('1.5 MB is over the 1 MB recommended for Bluetooth. You can still send it.')
  await sender.press('Continue')
  await receiver.openTab('Receive')
  await receiver.press('Bluetooth', 'radio')
  await acceptOffer(receiver)
  await sender.press('Start')

  expect(await sender.findByText('1 file received and checked')).toBeOnTheScreen()
})

test('acceptance 10: Receive with Bluetooth off asks to turn on Bluetooth and Wi-Fi', async () => {
  const app = await renderApp()
  app.device.services.radio.setState(BluetoothState.OFF)

  await app.openTab('Receive')
  await app.press('Bluetooth', 'radio')

  expect(await app.findByText('Turn on Bluetooth and Wi-Fi (no network needed)')).toBeOnTheScreen()
})
