// Drives send and receive sessions through the production sagas, with the actions that the screens dispatch.
import { readdirSync } from 'node:fs'

import { TransportKind } from '#core/connectivity/index.js'
import { isDirectory, selectChildItems, selectItemsById } from '#core/library/index.js'
import {
  discoveryRequested,
  joinRequested,
  offerAccepted,
  ReceiverState,
  selectNearbySessions,
  selectReceiveProgress,
  selectReceiveSession
} from '#core/receive-session/index.js'
import {
  PeerStatus, selectPeer, selectPeerIds, selectSendSession, sendItemsChosen, sendSessionRequested, transferStarted
} from '#core/send-session/index.js'
import { createMessageBus } from '#dev/stand-ins/message-bus.js'
import { storeItems } from './library.js'
import { startDevice } from './test-device.js'
import { waitUntil } from './wait-until.js'

/** Starts a sender whose Library holds `tree`, and a receiver near it. */
export async function startDevicePair (tree = { 'a.txt': 'text' }) {
  const bus = createMessageBus()
  const sender = await startDevice({ bus, deviceName: 'Meeting room' })
  const receiver = await startDevice({ bus, deviceName: 'Front desk' })
  return { bus, sender, receiver, items: await storeItems(sender, tree) }
}

function getTopLevelIds (device) {
  return device.select(selectChildItems, null).map(({ id }) => id)
}

/** Requests a session for `itemIds`, by default the whole Library. */
export function requestSession (sender, { itemIds = getTopLevelIds(sender), ...options } = {}) {
  sender.dispatch(sendItemsChosen(itemIds))
  sender.dispatch(sendSessionRequested({ transport: TransportKind.WIFI, ...options }))
}

export function openSession (sender, options) {
  requestSession(sender, options)
  return waitUntil(() => sender.select(selectSendSession)?.isPrepared)
}

export async function waitForReceiverState (receiver, state) {
  await waitUntil(() => receiver.select(selectReceiveSession)?.state === state)
  return receiver.select(selectReceiveSession)
}

/** Resolves to the first peer with the PeerStatus `status`. */
export async function waitForPeer (sender, status) {
  return sender.select(selectPeer, await waitUntil(() => sender.select(selectPeerIds, [status])[0]))
}

/** Opens Receive, and resolves to the JoinTarget of the sender's session once it is listed. */
export async function discoverSession ({ sender, receiver }) {
  const { id, transport } = sender.select(selectSendSession)
  receiver.dispatch(discoveryRequested(transport))
  const findSession = () => receiver.select(selectNearbySessions).find(({ sessionId }) => sessionId === id)
  const { endpoint, ...summary } = await waitUntil(findSession)
  return { transport, endpoint, summary }
}

export async function joinSession (devices) {
  devices.receiver.dispatch(joinRequested(await discoverSession(devices)))
}

export function waitForOffer (receiver) {
  return waitUntil(() => receiver.select(selectReceiveSession).offer)
}

export async function acceptSession (devices) {
  await joinSession(devices)
  await waitForOffer(devices.receiver)
  devices.receiver.dispatch(offerAccepted())
}

/** Opens a session, lets the receiver accept it, and starts it. */
export async function startTransfer (devices, options) {
  await openSession(devices.sender, options)
  await acceptSession(devices)
  await waitForPeer(devices.sender, PeerStatus.READY)
  devices.sender.dispatch(transferStarted())
}

export function waitForCompletion ({ sender, receiver }) {
  return Promise.all([waitForPeer(sender, PeerStatus.DONE), waitForReceiverState(receiver, ReceiverState.DONE)])
}

export async function completeTransfer (devices, options) {
  await startTransfer(devices, options)
  await waitForCompletion(devices)
}

/** Stalls the sender once it has read `afterBytes`. `releaseReads` ends that, and restarts the count of `getReadBytes`. */
function stallReads ({ services: { fileSystem } }, { afterBytes }) {
  const { readRange } = fileSystem
  let readBytes = 0
  let resolveRelease
  const released = new Promise((resolve) => { resolveRelease = resolve })
  fileSystem.readRange = async (range) => {
    const isStalled = readBytes >= afterBytes
    readBytes += range.length
    if (isStalled) await released
    return readRange(range)
  }
  return {
    getReadBytes: () => readBytes,
    releaseReads () {
      readBytes = 0
      resolveRelease()
    }
  }
}

/** Starts a transfer and resolves, to the controls of `stallReads`, once the receiver has `afterBytes`. */
export async function startStalledTransfer (devices, { afterBytes, ...options }) {
  const reads = stallReads(devices.sender, { afterBytes })
  await startTransfer(devices, options)
  await waitUntil(() => devices.receiver.select(selectReceiveProgress).transferredBytes >= afterBytes)
  return reads
}

export function listFiles (device) {
  return Object.values(device.select(selectItemsById)).filter((item) => !isDirectory(item))
}

export function listTemporaryFiles ({ services: { fileSystem } }) {
  return readdirSync(fileSystem.temporaryDirectory)
}
