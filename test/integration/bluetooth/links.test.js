import { range } from 'es-toolkit'

import { createMessageBus } from '#dev/stand-ins/message-bus.js'
import { ErrorCode } from '#shared/errors.js'
import { BluetoothState } from '#shared/services.js'
import { createBluetoothDevice, startAdvertising, startDiscovery } from '#test/support/bluetooth-devices.js'

const UNREACHABLE = { code: ErrorCode.UNREACHABLE }

async function startDevices ({ receiverCount, durationMs = 0, ...radioOptions }) {
  const bus = createMessageBus()
  const createDevice = (seed) => createBluetoothDevice({ bus, seed, ...radioOptions })
  const receivers = await Promise.all(range(receiverCount).map((seed) => startDiscovery(createDevice(seed))))
  const sender = await startAdvertising(createDevice(receiverCount))
  await jest.advanceTimersByTimeAsync(durationMs)
  return { sender, receivers, receiver: receivers[0] }
}

/** After 2 s the sender has replaced its first five links, so the first receiver has the summary and no link. */
function startUnlinkedReceiver () {
  return startDevices({ receiverCount: 10, durationMs: 2500 })
}

/** Advances the fake timers by `durationMs`, and resolves to the value of `promise`. */
async function awaitWithFakeTime (promise, durationMs) {
  const [value] = await Promise.all([promise, jest.advanceTimersByTimeAsync(durationMs)])
  return value
}

async function expectConnected (receiverEnd, senderEnd) {
  await receiverEnd.write(Uint8Array.of(7))
  expect([...await senderEnd.read()]).toEqual([7])
}

beforeEach(() => { jest.useFakeTimers() })
afterEach(() => { jest.useRealTimers() })

describe('link rotation', () => {
  test('a ninth receiver joins while eight are idle', async () => {
    const { sender, receivers } = await startDevices({ receiverCount: 9, durationMs: 5000 })

    const connection = await awaitWithFakeTime(receivers[8].joinSender(sender), 5000)

    await expectConnected(connection, sender.connections[0])
  })

  test('twelve idle receivers keep the session listed', async () => {
    const { receivers } = await startDevices({ receiverCount: 12, durationMs: 60_000 })

    expect(receivers.map(({ sessions, reportCount }) => [sessions.length, reportCount])).toEqual(Array(12).fill([1, 1]))
  })

  test('the sender holds five idle links', async () => {
    const { sender } = await startDevices({ receiverCount: 9, durationMs: 10_000 })

    expect(sender.radio.getLinkCount()).toBe(5)
  })

  test('a joined link is not rotated', async () => {
    const { sender, receiver } = await startDevices({ receiverCount: 9 })
    const connection = await receiver.joinSender(sender)

    await jest.advanceTimersByTimeAsync(20_000)

    await expectConnected(connection, sender.connections[0])
  })

  test('seven of nine receivers join at 10% loss with latency', async () => {
    const { sender, receivers } = await startDevices({ receiverCount: 9, durationMs: 10_000, lossRate: 0.1, latencyMs: 30 })

    await awaitWithFakeTime(Promise.all(receivers.slice(0, 7).map((receiver) => receiver.joinSender(sender))), 30_000)

    expect(sender.connections).toHaveLength(7)
  })
})

describe('queued join', () => {
  test('completes when the sender reconnects', async () => {
    const { sender, receiver } = await startUnlinkedReceiver()
    const pendingJoin = receiver.joinSender(sender)
    await jest.advanceTimersByTimeAsync(0)
    expect(sender.connections).toEqual([])

    const connection = await awaitWithFakeTime(pendingJoin, 5000)

    await expectConnected(connection, sender.connections[0])
  })

  test('completes when its link is rotated while JOIN is in flight', async () => {
    const { sender, receiver } = await startDevices({ receiverCount: 6, latencyMs: 90, durationMs: 2150 })
    const pendingJoin = receiver.joinSender(sender)
    await jest.advanceTimersByTimeAsync(200)
    expect(sender.connections).toEqual([])

    await awaitWithFakeTime(pendingJoin, 5000)

    expect(sender.connections).toHaveLength(1)
  })

  test('rejects when the sender does not reconnect', async () => {
    const { sender, receiver } = await startUnlinkedReceiver()
    sender.radio.setState(BluetoothState.OFF)

    await awaitWithFakeTime(expect(receiver.joinSender(sender)).rejects.toMatchObject(UNREACHABLE), 45_000)
  })

  test('rejects when discovery stops', async () => {
    const { sender, receiver } = await startUnlinkedReceiver()
    const pendingJoin = receiver.joinSender(sender)

    receiver.stop()

    await expect(pendingJoin).rejects.toMatchObject(UNREACHABLE)
  })

  test('does not reach the sender after its signal aborts', async () => {
    const { sender, receiver } = await startUnlinkedReceiver()
    const controller = new AbortController()
    const pendingJoin = receiver.joinSender(sender, controller.signal)

    controller.abort()
    await awaitWithFakeTime(expect(pendingJoin).rejects.toBe(controller.signal.reason), 10_000)

    expect(sender.connections).toEqual([])
  })
})

describe('reconnection', () => {
  test('a lost link ends the Connection of the receiver', async () => {
    const { sender, receiver } = await startDevices({ receiverCount: 1 })
    const connection = await receiver.joinSender(sender)

    receiver.radio.dropLinks()

    await awaitWithFakeTime(expect(connection.read()).rejects.toMatchObject({ code: ErrorCode.CONNECTION_LOST }), 200)
  })

  test('a receiver joins again after a lost link', async () => {
    const { sender, receiver } = await startDevices({ receiverCount: 1 })
    await receiver.joinSender(sender)

    receiver.radio.dropLinks()
    const connection = await awaitWithFakeTime(receiver.joinSender(sender), 200)

    await expectConnected(connection, sender.connections[1])
  })

  test('a join of an ended session rejects at once', async () => {
    const { sender, receiver } = await startDevices({ receiverCount: 1 })

    sender.stop()

    await expect(receiver.joinSender(sender)).rejects.toMatchObject(UNREACHABLE)
  })

  test('the sender retries a receiver whose connection failed', async () => {
    const { sender } = await startDevices({ receiverCount: 1 })
    jest.spyOn(sender.radio.central, 'connectDevice').mockRejectedValueOnce(new Error('GATT status 133'))

    sender.radio.dropLinks()
    await jest.advanceTimersByTimeAsync(1000)

    expect(sender.radio.getLinkCount()).toBe(1)
  })
})

describe('address rotation', () => {
  test('the sender closes the second link and keeps the first', async () => {
    const { sender, receiver } = await startDevices({ receiverCount: 1 })
    const connection = await receiver.joinSender(sender)

    receiver.radio.rotateAddress()
    await jest.advanceTimersByTimeAsync(1000)

    expect(sender.radio.getLinkCount()).toBe(1)
    await expectConnected(connection, sender.connections[0])
  })

  test('the sender connects to the new address only once', async () => {
    const { sender, receiver } = await startDevices({ receiverCount: 1 })
    const connectDevice = jest.spyOn(sender.radio.central, 'connectDevice')

    receiver.radio.rotateAddress()
    await jest.advanceTimersByTimeAsync(10_000)

    expect(connectDevice).toHaveBeenCalledTimes(1)
  })
})
