import { createMessageBus } from '#dev/stand-ins/message-bus.js'
import { describeTransportContract } from '#test/contracts/transport-contract.js'
import { createBluetoothDevice } from '#test/support/bluetooth-devices.js'

describeTransportContract(() => {
  const bus = createMessageBus()
  return () => createBluetoothDevice({ bus }).transport
})
