import crypto from 'node:crypto'

import { createAdjustableClock } from '#dev/stand-ins/device-state.js'
import { createMessageBus } from '#dev/stand-ins/message-bus.js'
import { createSimulatedRadio } from '#dev/stand-ins/simulated-radio/index.js'
import { createBluetoothTransport } from '#protocols/bluetooth/index.js'
import { BluetoothErrorCode } from '#shared/bluetooth-services.js'
import { ErrorCode } from '#shared/errors.js'
import { BluetoothState } from '#shared/services.js'
import { describeBluetoothServicesContract } from '#test/contracts/bluetooth-services-contract.js'
import { describeTransportContract } from '#test/contracts/transport-contract.js'
import { createBluetoothDevice } from '#test/support/bluetooth-devices.js'
import { connectCentral, startPeripheral } from '#test/support/bluetooth-gatt.js'
import { createScopedController } from '#test/support/cleanup.js'
import { PLATFORMS, resetNativeModules } from '#test/support/native-modules/install-native-modules.js'

const createPendingPromise = () => new Promise(() => {})

function loadAdapters ({ platform, centralRadio, peripheralRadio = centralRadio }) {
  const { modules } = resetNativeModules({ platform })
  const { createFakeBlePlx } = require('#test/support/native-modules/ble-plx.js')
  const { createFakeMultiBlePeripheral } = require('#test/support/native-modules/multi-ble-peripheral.js')
  const blePlx = createFakeBlePlx({ radio: centralRadio })
  const nativePeripheral = createFakeMultiBlePeripheral({ radio: peripheralRadio })
  Object.assign(modules, { BlePlx: blePlx, ReactNativeMultiBlePeripheral: nativePeripheral })
  jest.spyOn(blePlx, 'createClient')
  return {
    blePlx,
    nativePeripheral,
    central: require('#platform/bluetooth-central.js').createBluetoothCentral(),
    peripheral: require('#platform/bluetooth-peripheral.js').createBluetoothPeripheral()
  }
}

afterEach(() => { jest.useRealTimers() })

describe.each(PLATFORMS)('%s', (platform) => {
  describeBluetoothServicesContract((radios) => loadAdapters({ platform, ...radios }))

  // One process has one set of native modules, so the other devices use their simulated radio directly.
  describe.each([['first', 1], ['second', 2]])('with the adapters on the %s device', (_ordinal, adapterDeviceNumber) => {
    describeTransportContract(() => {
      const bus = createMessageBus()
      let deviceCount = 0
      return () => {
        const { radio, transport } = createBluetoothDevice({ bus })
        deviceCount += 1
        if (deviceCount !== adapterDeviceNumber) return transport
        const { central, peripheral } = loadAdapters({ platform, centralRadio: radio })
        const clock = createAdjustableClock()
        return createBluetoothTransport({ crypto, clock, bluetoothCentral: central, bluetoothPeripheral: peripheral })
      }
    })
  })

  describe('adapters', () => {
    let adapters, radio

    function startScan () {
      const onError = jest.fn()
      adapters.central.startScan({ onDevice: jest.fn(), onError, signal: createScopedController().signal })
      return onError
    }

    beforeEach(() => {
      const bus = createMessageBus()
      radio = createSimulatedRadio({ bus })
      adapters = loadAdapters({ platform, centralRadio: createSimulatedRadio({ bus }), peripheralRadio: radio })
    })

    test('creating them creates no native manager', () => {
      expect([adapters.blePlx.createClient.mock.calls.length, adapters.nativePeripheral.peripherals.size]).toEqual([0, 0])
    })

    test.each([
      [101, ErrorCode.PERMISSION_DENIED],
      [600, BluetoothErrorCode.SCAN_FAILED],
      [601, BluetoothErrorCode.LOCATION_DISABLED]
    ])('a scan reports errorCode %i as %s', (errorCode, code) => {
      const onError = startScan()

      adapters.blePlx.emitScanError(errorCode)

      expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code }))
    })

    test('a scan does not report errorCode 102, BluetoothPoweredOff', () => {
      const onError = startScan()

      adapters.blePlx.emitScanError(102)

      expect(onError).not.toHaveBeenCalled()
    })

    test('a scan restarts within five minutes', () => {
      jest.useFakeTimers()
      const startDeviceScan = jest.spyOn(adapters.blePlx, 'startDeviceScan')
      startScan()

      jest.advanceTimersByTime(5 * 60_000)

      expect(startDeviceScan).toHaveBeenCalledTimes(2)
    })

    test('a failed service discovery disconnects the device', async () => {
      await startPeripheral(adapters.peripheral)
      const discoveryError = new Error('{"errorCode":300}')
      jest.spyOn(adapters.blePlx, 'discoverAllServicesAndCharacteristicsForDevice').mockRejectedValueOnce(discoveryError)

      await expect(connectCentral(adapters.central)).rejects.toMatchObject({ code: ErrorCode.UNREACHABLE })

      await expect(connectCentral(adapters.central)).resolves.toBeDefined()
    })

    test('a write that never completes times out and releases the next', async () => {
      const server = await startPeripheral(adapters.peripheral)
      const link = await connectCentral(adapters.central)
      jest.spyOn(adapters.blePlx, 'writeCharacteristicForDevice').mockImplementationOnce(createPendingPromise)
      jest.useFakeTimers()

      const writes = Promise.allSettled([link.writePacket(Uint8Array.of(1)), link.writePacket(Uint8Array.of(2))])
      await jest.advanceTimersByTimeAsync(2000)

      expect((await writes)[0].reason.code).toBe(BluetoothErrorCode.PACKET_NOT_SENT)
      expect(server.packets).toEqual([[2]])
    })

    test('a failed start destroys the native peripheral', async () => {
      radio.setState(BluetoothState.OFF)

      await expect(startPeripheral(adapters.peripheral)).rejects.toThrow()

      expect(adapters.nativePeripheral.peripherals.size).toBe(0)
    })

    test('an abort during the start destroys the native peripheral', async () => {
      const controller = new AbortController()
      const pendingStart = adapters.peripheral.startAdvertising({ onPacket: jest.fn(), signal: controller.signal })

      controller.abort()

      await expect(pendingStart).rejects.toBe(controller.signal.reason)
      expect(adapters.nativePeripheral.peripherals.size).toBe(0)
    })
  })
})
