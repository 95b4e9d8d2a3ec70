import { range } from 'es-toolkit'

import { createMessageBus } from '#dev/stand-ins/message-bus.js'
import { decodePacket, encodePacket, PacketType } from '#protocols/bluetooth/packets.js'
import { BluetoothErrorCode } from '#shared/bluetooth-services.js'
import { ErrorCode } from '#shared/errors.js'
import { BluetoothState } from '#shared/services.js'
import { createBluetoothDevice, startAdvertising, startDiscovery } from '#test/support/bluetooth-devices.js'
import { connectCentral } from '#test/support/bluetooth-gatt.js'

let bus

async function startListedSession () {
  const sender = await startAdvertising(createBluetoothDevice({ bus }))
  const receiver = await startDiscovery(createBluetoothDevice({ bus }))
  await jest.advanceTimersByTimeAsync(0)
  expect(receiver.sessions).toHaveLength(1)
  return { sender, receiver }
}

beforeEach(() => {
  jest.useFakeTimers()
  bus = createMessageBus()
})
afterEach(() => { jest.useRealTimers() })

describe('session list', () => {
  test('removes a session within 7 s after the radio of its sender turns off', async () => {
    const { sender, receiver } = await startListedSession()

    sender.radio.setState(BluetoothState.OFF)
    await jest.advanceTimersByTimeAsync(7000)

    expect(receiver.sessions).toEqual([])
  })

  test('removes a session that ends between two links', async () => {
    const { sender, receiver } = await startListedSession()
    const connection = await receiver.joinSender(sender)
    connection.close()
    await jest.advanceTimersByTimeAsync(0)

    sender.stop()
    await jest.advanceTimersByTimeAsync(8000)

    expect(receiver.sessions).toEqual([])
  })

  test('reports no change while the sender replaces a lost link', async () => {
    const { sender, receiver } = await startListedSession()

    sender.radio.dropLinks()
    await jest.advanceTimersByTimeAsync(20_000)

    expect(receiver.reportCount).toBe(1)
  })

  test('lists the session again after discovery restarts', async () => {
    const { receiver } = await startListedSession()

    receiver.stop()
    const restartedReceiver = await startDiscovery(receiver)
    await jest.advanceTimersByTimeAsync(200)

    expect(restartedReceiver.sessions).toHaveLength(1)
  })

  test('lists a session at 30% loss', async () => {
    await startAdvertising(createBluetoothDevice({ bus, mtu: 23, lossRate: 0.3, seed: 1 }))
    const receiver = await startDiscovery(createBluetoothDevice({ bus, lossRate: 0.3, seed: 2 }))

    await jest.advanceTimersByTimeAsync(10_000)

    expect(receiver.sessions).toHaveLength(1)
  })
})

describe('radio state', () => {
  test.each([
    [BluetoothState.OFF, BluetoothErrorCode.UNAVAILABLE],
    [BluetoothState.UNSUPPORTED, BluetoothErrorCode.UNAVAILABLE],
    [BluetoothState.UNAUTHORIZED, ErrorCode.PERMISSION_DENIED]
  ])('a start in the state %s rejects with %s', async (state, code) => {
    const device = createBluetoothDevice({ bus })
    device.radio.setState(state)

    await expect(startDiscovery(device)).rejects.toMatchObject({ code })
  })

  test('a start waits while the state is unknown', async () => {
    const device = createBluetoothDevice({ bus })
    device.radio.setState(BluetoothState.UNKNOWN)
    const pendingStart = startAdvertising(device)

    device.radio.setState(BluetoothState.ON)

    await expect(pendingStart).resolves.toBeDefined()
  })

  test.each(['sender', 'receiver'])('the %s recovers without an error when its radio is back on', async (role) => {
    const devices = await startListedSession()
    devices[role].radio.setState(BluetoothState.OFF)
    await jest.advanceTimersByTimeAsync(10_000)

    devices[role].radio.setState(BluetoothState.ON)
    await jest.advanceTimersByTimeAsync(200)

    expect(devices.receiver.sessions).toHaveLength(1)
    expect(devices[role].errors).toEqual([])
  })

  test('a failed restart is reported to onError', async () => {
    const { radio, errors } = await startDiscovery(createBluetoothDevice({ bus }))
    const error = new Error('advertising failed')
    jest.spyOn(radio.peripheral, 'startAdvertising').mockRejectedValue(error)

    radio.setState(BluetoothState.OFF)
    radio.setState(BluetoothState.ON)
    await jest.advanceTimersByTimeAsync(0)

    expect(errors).toEqual([error])
  })
})

describe('roles', () => {
  test('refuses to discover while advertising', async () => {
    const sender = await startAdvertising(createBluetoothDevice({ bus }))

    await expect(startDiscovery(sender)).rejects.toMatchObject({ code: BluetoothErrorCode.BUSY })
  })

  test('a failed start does not occupy the role', async () => {
    const device = createBluetoothDevice({ bus })
    device.radio.setState(BluetoothState.OFF)
    await expect(startDiscovery(device)).rejects.toThrow()
    device.radio.setState(BluetoothState.ON)

    await expect(startAdvertising(device)).resolves.toBeDefined()
  })

  test('a new session replaces one that ended just before', async () => {
    const { sender, receiver } = await startListedSession()

    sender.stop()
    const { summary } = await startAdvertising(sender)
    await jest.advanceTimersByTimeAsync(1000)

    expect(receiver.sessions).toMatchObject([summary])
  })

  test.each([
    ['sender', 'receiver'],
    ['receiver', 'sender']
  ])('stopping the %s and then the %s leaves no timer or link', async (...roles) => {
    const devices = await startListedSession()
    await devices.receiver.joinSender(devices.sender)

    for (const role of roles) {
      devices[role].stop()
      await jest.advanceTimersByTimeAsync(0)
    }

    expect([jest.getTimerCount(), devices.sender.radio.getLinkCount()]).toEqual([0, 0])
  })

  test('a receiver acknowledges at most 16 connection ids', async () => {
    await startDiscovery(createBluetoothDevice({ bus }))
    const link = await connectCentral(createBluetoothDevice({ bus }).radio.central)

    for (const index of range(40)) {
      await link.writePacket(encodePacket({ connectionId: String(index).padStart(8, '0'), type: PacketType.OPEN, mtu: 23 }))
    }

    const responseTypes = link.packets.map((bytes) => decodePacket(Uint8Array.from(bytes)).type)
    expect(responseTypes.filter((type) => type === PacketType.OPEN_ACK)).toHaveLength(16)
  })
})
