import pTimeout from 'p-timeout'

import { addAbortListener } from '#shared/abort.js'
import { getMaxPacketBytes } from '#shared/bluetooth-services.js'
import { AppError, ErrorCode } from '#shared/errors.js'
import { getNotificationTopic, getWriteTopic, Topic } from './topics.js'

const MAX_LINK_COUNT = 7
const SCAN_INTERVAL_MS = 100
const CONNECT_TIMEOUT_MS = 500

export function createSimulatedCentral ({ bus, mtu: localMtu, transmitter, isRadioOn }) {
  const links = new Map()
  const stopFunctions = new Set()
  const requestAdvertisements = () => bus.publish(Topic.SCAN_REQUEST, {})

  function startScan ({ onDevice, signal }) {
    if (!isRadioOn()) return
    const unsubscribe = bus.subscribe(Topic.ADVERTISEMENT, ({ deviceId }) => onDevice(deviceId))
    const timer = setInterval(requestAdvertisements, SCAN_INTERVAL_MS)

    function stopScan () {
      unsubscribe()
      clearInterval(timer)
      stopFunctions.delete(stopScan)
    }

    stopFunctions.add(stopScan)
    addAbortListener(signal, stopScan)
    requestAdvertisements()
  }

  function waitForAdvertisement (deviceId) {
    let unsubscribe
    const pendingAdvertisement = new Promise((resolve) => {
      unsubscribe = bus.subscribe(Topic.ADVERTISEMENT, (message) => {
        if (message.deviceId === deviceId) resolve(message)
      })
    })
    requestAdvertisements()
    return pTimeout(pendingAdvertisement, { milliseconds: CONNECT_TIMEOUT_MS, message: false }).finally(unsubscribe)
  }

  function createLink ({ advertisement: { radioId, deviceId, mtu: remoteMtu }, onPacket, onDisconnect }) {
    const mtu = Math.min(localMtu, remoteMtu)
    const unsubscribeFunctions = [
      // A notification meant for a central with a larger MTU arrives truncated.
      bus.subscribe(getNotificationTopic(radioId), ({ packet }) => onPacket(packet.slice(0, getMaxPacketBytes(mtu)))),
      bus.subscribe(Topic.LINK_LOSS, (message) => {
        if (message.radioId === radioId) dropLink()
      })
    ]
    let isOpen = true

    function disconnect () {
      if (!isOpen) return
      isOpen = false
      links.delete(deviceId)
      for (const unsubscribe of unsubscribeFunctions) unsubscribe()
    }

    function dropLink () {
      disconnect()
      onDisconnect()
    }

    function writePacket (packet) {
      return transmitter.transmitPacket({ topic: getWriteTopic(radioId), packet, mtu, isOpen })
    }

    links.set(deviceId, { dropLink })
    return { mtu, disconnect, writePacket }
  }

  async function connectDevice ({ deviceId, onPacket, onDisconnect }) {
    const advertisement = await waitForAdvertisement(deviceId)
    if (!advertisement || !isRadioOn()) throw new AppError(ErrorCode.UNREACHABLE, `deviceId ${deviceId} did not respond`)
    if (links.has(deviceId)) throw new AppError(ErrorCode.UNREACHABLE, `deviceId ${deviceId} is already linked`)
    if (links.size === MAX_LINK_COUNT) throw new AppError(ErrorCode.UNREACHABLE, `MAX_LINK_COUNT ${MAX_LINK_COUNT} is reached`)
    return createLink({ advertisement, onPacket, onDisconnect })
  }

  return {
    startScan,
    connectDevice,
    stopScans: () => stopFunctions.forEach((stopScan) => stopScan()),
    dropLinks: () => links.forEach((link) => link.dropLink()),
    getLinkCount: () => links.size
  }
}
