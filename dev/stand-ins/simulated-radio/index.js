import { createNanoEvents } from 'nanoevents'

import { MAX_MTU } from '#shared/bluetooth-services.js'
import { BluetoothState } from '#shared/services.js'
import { createSimulatedCentral } from './central.js'
import { createSimulatedPeripheral } from './peripheral.js'
import { createTransmitter } from './transmitter.js'

/**
 * One device's BluetoothCentral and BluetoothPeripheral over a MessageBus. Radios that share `bus` are in range.
 * A link gets the smaller `mtu` of its two ends. The other options apply to the packets that this radio sends.
 */
export function createSimulatedRadio ({ bus, mtu = MAX_MTU, bytesPerSecond = Infinity, latencyMs = 0, lossRate = 0, seed = 1 }) {
  const emitter = createNanoEvents()
  let state = BluetoothState.ON
  const transmitter = createTransmitter({ bus, bytesPerSecond, latencyMs, lossRate, seed })
  const roleOptions = { bus, mtu, transmitter, isRadioOn: () => state === BluetoothState.ON }
  const central = createSimulatedCentral(roleOptions)
  const peripheral = createSimulatedPeripheral(roleOptions)

  function subscribeToState (listener) {
    listener(state)
    return emitter.on('state', listener)
  }

  /** Drops every link of this radio, as a brief loss of signal does. Only the central of each link is notified. */
  function dropLinks () {
    central.dropLinks()
    peripheral.dropLinks()
  }

  function setState (bluetoothState) {
    state = bluetoothState
    if (state !== BluetoothState.ON) {
      central.stopScans()
      peripheral.stopAdvertising()
      dropLinks()
    }
    emitter.emit('state', state)
  }

  return {
    central: { subscribeToState, startScan: central.startScan, connectDevice: central.connectDevice },
    peripheral: { startAdvertising: peripheral.startAdvertising },
    setState,
    dropLinks,
    rotateAddress: peripheral.rotateAddress,
    getLinkCount: central.getLinkCount,
    getSentBytes: transmitter.getSentBytes
  }
}
