import { encodeHeader, FrameType } from '#protocols/transfer/frames.js'
import { TransferReason } from '#protocols/transfer/index.js'
import { MAX_FRAME_BYTES, MAX_HANDSHAKE_FRAME_BYTES } from '#protocols/transfer/limits.js'
import { installFakeTime } from '#test/support/transfer/fake-time.js'
import { createFrameTransform, createMessagePatch, encodeFrame } from '#test/support/transfer/links.js'
import {
  createFile, DONE_OUTCOME, joinReceiver, startReceiver, startSender, waitForOutcome
} from '#test/support/transfer/peers.js'

const { ACCEPT, CHALLENGE, DATA, HEARTBEAT, KEY_SHARE, MANIFEST, REJECT, START } = FrameType

installFakeTime()

function replaceFrame (type, bytes) {
  return createFrameTransform(type, () => [bytes])
}

function announceLength (type, frameLength) {
  return replaceFrame(type, encodeHeader({ type, frameLength }))
}

function replayFrame (type) {
  return createFrameTransform(type, (frame) => [frame, frame])
}

function flipPayloadBit (type) {
  return createFrameTransform(type, (frame) => [frame.with(6, frame[6] ^ 1)])
}

function changeType (type, newType) {
  return createFrameTransform(type, (frame) => [frame.with(4, newType)])
}

test.each([
  ['malformed JSON', { wrapReceiverEnd: replaceFrame(KEY_SHARE, encodeFrame(KEY_SHARE, '{')) }],
  ['an unknown frame type', { wrapReceiverEnd: replaceFrame(KEY_SHARE, encodeFrame(15, '{}')) }],
  ['the identity element from the receiver', { wrapReceiverEnd: createMessagePatch(KEY_SHARE, { keyShare: '00'.repeat(32) }) }],
  ['an invalid point from the sender', { wrapSenderEnd: createMessagePatch(CHALLENGE, { keyShare: 'ff'.repeat(32) }) }],
  ['an encrypted frame before the key exchange', { wrapSenderEnd: replaceFrame(CHALLENGE, encodeFrame(DATA, 'x'.repeat(40))) }],
  ['a plaintext frame after authentication', { wrapSenderEnd: replaceFrame(START, encodeFrame(REJECT, '{"reason":"removed"}')) }],
  ['an oversized frame before authentication', { wrapReceiverEnd: announceLength(KEY_SHARE, MAX_HANDSHAKE_FRAME_BYTES + 1) }],
  ['an oversized frame after authentication', { wrapSenderEnd: announceLength(DATA, MAX_FRAME_BYTES + 1) }],
  ['a replayed data frame', { wrapSenderEnd: replayFrame(DATA) }],
  ['a replayed accept', { wrapReceiverEnd: replayFrame(ACCEPT) }],
  ['a dropped data frame', { wrapSenderEnd: createFrameTransform(DATA, () => []) }],
  ['an altered data frame', { wrapSenderEnd: flipPayloadBit(DATA) }],
  ['an altered manifest', { wrapSenderEnd: flipPayloadBit(MANIFEST) }],
  ['an altered frame type', { wrapSenderEnd: changeType(DATA, START) }],
  ['data disguised as a heartbeat', { wrapSenderEnd: changeType(DATA, HEARTBEAT) }]
])('%s fails that peer only, and stores nothing', async (_, wrappers) => {
  const sender = await startSender({ files: [createFile({ sizeBytes: 20_000 })] })
  const otherReceiver = await joinReceiver(sender)
  const receiver = startReceiver(sender, wrappers)
  await jest.advanceTimersByTimeAsync(50)

  sender.startTransfer()
  await waitForOutcome(sender, receiver)

  expect(sender.findPeer(receiver).error).toBe(TransferReason.PROTOCOL_VIOLATION)
  expect(receiver).toMatchObject({ reason: TransferReason.PROTOCOL_VIOLATION, storedFiles: [] })
  expect(await waitForOutcome(sender, otherReceiver)).toEqual(DONE_OUTCOME)
})
