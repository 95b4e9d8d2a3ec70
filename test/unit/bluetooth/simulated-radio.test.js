import { range } from 'es-toolkit'

import { createMessageBus } from '#dev/stand-ins/message-bus.js'
import { createSimulatedRadio } from '#dev/stand-ins/simulated-radio/index.js'
import { BluetoothErrorCode } from '#shared/bluetooth-services.js'
import { ErrorCode } from '#shared/errors.js'
import { describeBluetoothServicesContract } from '#test/contracts/bluetooth-services-contract.js'
import { connectCentral, scanDeviceIds, startPeripheral } from '#test/support/bluetooth-gatt.js'

let bus

function createRadio (options) {
  return createSimulatedRadio({ bus, ...options })
}

async function connectRadios (centralOptions) {
  const server = await startPeripheral(createRadio().peripheral)
  return { server, link: await connectCentral(createRadio(centralOptions).central) }
}

async function listDeliveredIndexes (centralOptions) {
  bus = createMessageBus()
  const { server, link } = await connectRadios(centralOptions)
  for (const packetIndex of range(200)) await link.writePacket(Uint8Array.of(packetIndex))
  return server.packets.flat()
}

beforeEach(() => { bus = createMessageBus() })
afterEach(() => { jest.useRealTimers() })

describeBluetoothServicesContract(({ centralRadio, peripheralRadio }) => ({
  central: centralRadio.central,
  peripheral: peripheralRadio.peripheral
}))

test('refuses the eighth link of a central', async () => {
  await Promise.all(range(8).map(() => startPeripheral(createRadio().peripheral)))
  const { central } = createRadio()
  const [lastDeviceId, ...deviceIds] = await scanDeviceIds(central)
  await Promise.all(deviceIds.map((deviceId) => connectCentral(central, deviceId)))

  await expect(connectCentral(central, lastDeviceId)).rejects.toMatchObject({ code: ErrorCode.UNREACHABLE })
})

test('sends a notification to every linked central', async () => {
  const { server, link } = await connectRadios()
  const otherLink = await connectCentral(createRadio().central)

  await server.notifySubscribers(Uint8Array.of(7))

  expect([link.packets, otherLink.packets]).toEqual([[[7]], [[7]]])
})

test('rejects a packet of 513 bytes at MTU 517', async () => {
  const { link } = await connectRadios({ mtu: 517 })

  await expect(link.writePacket(new Uint8Array(513))).rejects.toMatchObject({ code: BluetoothErrorCode.PACKET_NOT_SENT })
})

test('loses about lossRate of the packets', async () => {
  const deliveredIndexes = await listDeliveredIndexes({ lossRate: 0.2 })

  expect(deliveredIndexes.length / 200).toBeCloseTo(0.8, 1)
})

test('loses the same packets for the same seed', async () => {
  const options = { lossRate: 0.2, seed: 7 }

  expect(await listDeliveredIndexes(options)).toEqual(await listDeliveredIndexes(options))
})

test('limits its rate to bytesPerSecond', async () => {
  const { server, link } = await connectRadios({ bytesPerSecond: 10_000 })
  jest.useFakeTimers()

  range(100).forEach(() => link.writePacket(new Uint8Array(500)))
  await jest.advanceTimersByTimeAsync(1020)

  expect(server.packets).toHaveLength(20)
})
