import { createMessageBus } from '#dev/stand-ins/message-bus.js'
import { createSimulatedRadio } from '#dev/stand-ins/simulated-radio/index.js'
import { BluetoothErrorCode } from '#shared/bluetooth-services.js'
import { ErrorCode } from '#shared/errors.js'
import { BluetoothState } from '#shared/services.js'
import { connectCentral, startPeripheral } from '#test/support/bluetooth-gatt.js'
import { createScopedController, registerCleanup } from '#test/support/cleanup.js'
import { waitUntil } from '#test/support/wait-until.js'

const PACKET_NOT_SENT = { code: BluetoothErrorCode.PACKET_NOT_SENT }

/**
 * Declares the tests that every BluetoothCentral and BluetoothPeripheral pass.
 * @param {(radios: { centralRadio: object, peripheralRadio: object }) => { central: object, peripheral: object }} createServices
 *   Called before each test, with two simulated radios in range of each other.
 */
export function describeBluetoothServicesContract (createServices) {
  describe('Bluetooth services contract', () => {
    let centralRadio, peripheralRadio, services

    async function connectServices () {
      return { server: await startPeripheral(services.peripheral), link: await connectCentral(services.central) }
    }

    beforeEach(() => {
      const bus = createMessageBus()
      centralRadio = createSimulatedRadio({ bus })
      peripheralRadio = createSimulatedRadio({ bus, mtu: 185 })
      services = createServices({ centralRadio, peripheralRadio })
    })

    test.each([
      BluetoothState.OFF,
      BluetoothState.UNAUTHORIZED,
      BluetoothState.UNSUPPORTED
    ])('reports the state on and then %s', async (state) => {
      const states = []
      registerCleanup(services.central.subscribeToState((value) => states.push(value)))
      await waitUntil(() => states.includes(BluetoothState.ON))

      centralRadio.setState(state)

      expect(states.slice(-2)).toEqual([BluetoothState.ON, state])
    })

    test('reports a device again while it advertises', async () => {
      await startPeripheral(services.peripheral)
      const { signal } = createScopedController()
      const deviceIds = []

      services.central.startScan({ onDevice: (deviceId) => deviceIds.push(deviceId), onError: jest.fn(), signal })

      expect(await waitUntil(() => deviceIds[1])).toBe(deviceIds[0])
    })

    test('negotiates the smaller MTU of the two ends', async () => {
      const { link } = await connectServices()

      expect(link.mtu).toBe(185)
    })

    test('delivers overlapping writes in order', async () => {
      const { server, link } = await connectServices()

      await Promise.all([1, 2, 255].map((value) => link.writePacket(Uint8Array.of(value))))

      expect(server.packets).toEqual([[1], [2], [255]])
    })

    test('delivers a notification', async () => {
      const { server, link } = await connectServices()

      await server.notifySubscribers(Uint8Array.of(0, 255))

      expect(await waitUntil(() => link.packets[0])).toEqual([0, 255])
    })

    test('rejects a write larger than MTU - 3', async () => {
      const { link } = await connectServices()

      await expect(link.writePacket(new Uint8Array(183))).rejects.toMatchObject(PACKET_NOT_SENT)
    })

    test('rejects a write after disconnect', async () => {
      const { link } = await connectServices()

      link.disconnect()

      await expect(link.writePacket(Uint8Array.of(1))).rejects.toMatchObject(PACKET_NOT_SENT)
    })

    test('rejects a notification after the signal aborted', async () => {
      const { server } = await connectServices()

      server.stop()

      await expect(server.notifySubscribers(Uint8Array.of(1))).rejects.toMatchObject(PACKET_NOT_SENT)
    })

    test('refuses a second link to a device', async () => {
      const { link } = await connectServices()

      await expect(connectCentral(services.central, link.deviceId)).rejects.toMatchObject({ code: ErrorCode.UNREACHABLE })
    })

    test('keeps the first link after it refused a second', async () => {
      const { server, link } = await connectServices()

      await Promise.allSettled([connectCentral(services.central, link.deviceId)])
      await link.writePacket(Uint8Array.of(1))

      expect(server.packets).toEqual([[1]])
    })

    test('reports a lost link once', async () => {
      const { link } = await connectServices()

      peripheralRadio.dropLinks()
      await waitUntil(() => link.onDisconnect.mock.calls.length > 0)

      expect(link.onDisconnect).toHaveBeenCalledTimes(1)
    })

    test('does not report a local disconnect, even after it reconnects', async () => {
      const { link } = await connectServices()

      link.disconnect()
      await connectCentral(services.central)

      expect(link.onDisconnect).not.toHaveBeenCalled()
    })

    test('fails to advertise while the radio is off', async () => {
      peripheralRadio.setState(BluetoothState.OFF)

      await expect(startPeripheral(services.peripheral)).rejects.toMatchObject({ code: BluetoothErrorCode.ADVERTISING_FAILED })
    })
  })
}
