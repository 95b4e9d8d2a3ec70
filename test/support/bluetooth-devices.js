import crypto from 'node:crypto'

import { createAdjustableClock } from '#dev/stand-ins/device-state.js'
import { createSimulatedRadio } from '#dev/stand-ins/simulated-radio/index.js'
import { createBluetoothTransport } from '#protocols/bluetooth/index.js'
import { createId } from '#shared/create-id.js'
import { createScopedController } from './cleanup.js'
import { SESSION_SUMMARY } from './session-summary.js'

/** The production Bluetooth transport on a simulated radio with `radioOptions`. */
export function createBluetoothDevice (radioOptions) {
  const radio = createSimulatedRadio(radioOptions)
  const radioServices = { bluetoothCentral: radio.central, bluetoothPeripheral: radio.peripheral }
  return { radio, transport: createBluetoothTransport({ crypto, clock: createAdjustableClock(), ...radioServices }) }
}

function createRole (device) {
  const controller = createScopedController()
  const stop = () => controller.abort()
  const errors = []
  return { ...device, signal: controller.signal, stop, errors, onError: (error) => errors.push(error) }
}

/** Collects the sender's `connections`, unless `options` has its own `onConnection`. */
export async function startAdvertising (device, options) {
  const summary = { ...SESSION_SUMMARY, sessionId: createId(crypto) }
  const sender = { ...createRole(device), summary, connections: [] }
  const onConnection = (connection) => sender.connections.push(connection)
  await device.transport.advertiseSession({ summary, onConnection, onError: sender.onError, signal: sender.signal, ...options })
  return sender
}

export async function startDiscovery (device) {
  const receiver = {
    ...createRole(device),
    sessions: [],
    reportCount: 0,
    joinSender: ({ summary: { sessionId } }, signal) => device.transport.joinSession({ endpoint: { sessionId }, signal })
  }
  function onSessions (sessions) {
    receiver.sessions = sessions
    receiver.reportCount += 1
  }
  await device.transport.discoverSessions({ onSessions, onError: receiver.onError, signal: receiver.signal })
  return receiver
}
