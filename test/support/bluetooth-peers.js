// The real transfer protocol on the production Bluetooth transport.
import { TransportKind } from '#protocols/transport.js'
import { createBluetoothDevice, startAdvertising } from './bluetooth-devices.js'
import { startSender } from './transfer/peers.js'

/** Resolves to the Sender of `startSender`, advertised on its own `radio`. */
export async function startBluetoothSender ({ radioOptions, ...senderOptions }) {
  const sender = await startSender({ transportKind: TransportKind.BLUETOOTH, ...senderOptions })
  const device = createBluetoothDevice(radioOptions)
  await startAdvertising(device, { summary: sender.summary, onConnection: sender.acceptConnection })
  return Object.assign(sender, { radio: device.radio })
}

/** The options that make `startReceiver` join `sender` through the result of `startDiscovery`. */
export function getJoinOptions (sender, discovery) {
  return { openConnection: ({ signal }) => discovery.joinSender(sender, signal) }
}
