import { addAbortListener } from '#shared/abort.js'
import { BluetoothErrorCode } from '#shared/bluetooth-services.js'
import { AppError } from '#shared/errors.js'
import { getNotificationTopic, getWriteTopic, Topic } from './topics.js'

/** As on a phone, ending the advertisement removes the service but disconnects no central. */
export function createSimulatedPeripheral ({ bus, mtu, transmitter, isRadioOn }) {
  const radioId = crypto.randomUUID()
  const stopFunctions = new Set()
  let deviceId = crypto.randomUUID()

  function publishAdvertisement () {
    bus.publish(Topic.ADVERTISEMENT, { radioId, deviceId, mtu })
  }

  async function startAdvertising ({ onPacket, signal }) {
    signal.throwIfAborted()
    if (!isRadioOn()) throw new AppError(BluetoothErrorCode.ADVERTISING_FAILED, 'Bluetooth state is not on')
    const unsubscribeFromScans = bus.subscribe(Topic.SCAN_REQUEST, publishAdvertisement)
    const unsubscribeFromWrites = bus.subscribe(getWriteTopic(radioId), ({ packet }) => onPacket(packet))

    function stopServer () {
      unsubscribeFromScans()
      unsubscribeFromWrites()
      stopFunctions.delete(stopServer)
    }

    function notifySubscribers (packet) {
      const isOpen = stopFunctions.has(stopServer)
      return transmitter.transmitPacket({ topic: getNotificationTopic(radioId), packet, mtu, isOpen })
    }

    stopFunctions.add(stopServer)
    addAbortListener(signal, stopServer)
    publishAdvertisement()
    return { notifySubscribers }
  }

  return {
    startAdvertising,
    stopAdvertising: () => stopFunctions.forEach((stopServer) => stopServer()),
    dropLinks: () => bus.publish(Topic.LINK_LOSS, { radioId }),
    rotateAddress: () => { deviceId = crypto.randomUUID() }
  }
}
