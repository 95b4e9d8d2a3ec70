import { AuthorizationErrorCode } from '#core/authorization/index.js'
import {
  createJoinLink, joinRequested, ReceiverState, selectAddressPrompt, selectReceiveSession, TransferReason
} from '#core/receive-session/index.js'
import { PeerStatus, selectSendSession } from '#core/send-session/index.js'
import { selectToast } from '#core/toasts/index.js'
import { EXPIRING_FIELDS, readLibraryTree, storeItems } from '#test/support/library.js'
import { applyPolicy } from '#test/support/policy.js'
import {
  completeTransfer, discoverSession, listFiles, openSession, requestSession, startDevicePair, startStalledTransfer,
  waitForCompletion, waitForPeer, waitForReceiverState
} from '#test/support/sessions.js'

const LARGE_TREE = { 'a.txt': 'x'.repeat(10_000) }

function getViewLimitMinutes (receiver) {
  const [{ createdAt, expiresAt }] = listFiles(receiver)
  return Math.round((Date.parse(expiresAt) - Date.parse(createdAt)) / 60_000)
}

describe('allowSend false', () => {
  test('refuses a dispatched request', async () => {
    const { sender } = await startDevicePair()
    await applyPolicy(sender, { allowSend: false })

    requestSession(sender)

    expect(sender.select(selectSendSession)).toBeNull()
    expect(sender.select(selectToast).errorCode).toBe(AuthorizationErrorCode.FORBIDDEN_BY_POLICY)
  })

  test('ends a running transfer', async () => {
    const devices = await startDevicePair(LARGE_TREE)
    await startStalledTransfer(devices, { afterBytes: 4000 })

    await applyPolicy(devices.sender, { allowSend: false })

    expect((await waitForReceiverState(devices.receiver, ReceiverState.FAILED)).reason).toBe(TransferReason.CANCELLED)
  })
})

describe('allowReceive false', () => {
  test('refuses a dispatched join', async () => {
    const { sender, receiver } = await startDevicePair()
    await openSession(sender)
    const target = await discoverSession({ sender, receiver })
    await applyPolicy(receiver, { allowReceive: false })

    receiver.dispatch(joinRequested(target))

    expect(receiver.select(selectReceiveSession)).toBeNull()
  })

  test('refuses a join link', async () => {
    const { receiver } = await startDevicePair()
    await applyPolicy(receiver, { allowReceive: false })

    receiver.services.links.emitEvent(createJoinLink({ host: '127.0.0.1', port: 47120 }))

    expect(receiver.select(selectAddressPrompt)).toBeNull()
    expect(receiver.select(selectToast).errorCode).toBe(AuthorizationErrorCode.FORBIDDEN_BY_POLICY)
  })

  test('ends a running transfer', async () => {
    const devices = await startDevicePair(LARGE_TREE)
    await startStalledTransfer(devices, { afterBytes: 4000 })

    await applyPolicy(devices.receiver, { allowReceive: false })

    expect((await waitForPeer(devices.sender, PeerStatus.FAILED)).error).toBe(TransferReason.FORBIDDEN_BY_POLICY)
  })
})

describe('maxViewLimitSeconds', () => {
  test.each(['sender', 'receiver'])('of the %s caps a longer limit', async (role) => {
    const devices = await startDevicePair()
    await applyPolicy(devices[role], { maxViewLimitSeconds: 600 })

    await completeTransfer(devices, { viewLimitSeconds: 3600 })

    expect(getViewLimitMinutes(devices.receiver)).toBe(10)
  })

  test('applies to the files of a transfer that was already being received', async () => {
    const devices = await startDevicePair(LARGE_TREE)
    const { releaseReads } = await startStalledTransfer(devices, { viewLimitSeconds: 3600, afterBytes: 4000 })

    await applyPolicy(devices.receiver, { maxViewLimitSeconds: 600 })
    releaseReads()
    await waitForCompletion(devices)

    expect(getViewLimitMinutes(devices.receiver)).toBe(10)
  })

  test('ends an open session with a longer limit', async () => {
    const { sender } = await startDevicePair()
    await openSession(sender, { viewLimitSeconds: 3600 })

    await applyPolicy(sender, { maxViewLimitSeconds: 600 })

    expect(sender.select(selectSendSession)).toBeNull()
  })
})

describe('viewing limits', () => {
  test('an expiring file is left out of its parent directory', async () => {
    const { items, ...devices } = await startDevicePair({ Minutes: { 'a.txt': 'text' } })
    await storeItems(devices.sender, { 'secret.txt': 'secret' }, { parentId: items.Minutes.id, ...EXPIRING_FIELDS })

    await completeTransfer(devices)

    expect(readLibraryTree(devices.receiver)).toEqual({ Received: { Minutes: { 'a.txt': 'text' } } })
  })

  test('a dispatched request for an expiring file is refused', async () => {
    const { sender } = await startDevicePair({})
    await storeItems(sender, { 'secret.txt': 'secret' }, EXPIRING_FIELDS)

    requestSession(sender)

    expect(sender.select(selectSendSession)).toBeNull()
    expect(sender.select(selectToast).errorCode).toBe(AuthorizationErrorCode.EXPORT_BANNED)
  })

  test('the copy of the sender does not expire', async () => {
    const devices = await startDevicePair()

    await completeTransfer(devices, { viewLimitSeconds: 60 })

    expect(listFiles(devices.sender)[0].expiresAt).toBeNull()
  })
})
