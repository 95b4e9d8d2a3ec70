import crypto from 'node:crypto'
import { toHex } from '@exodus/bytes/hex.js'
import { delay, flow, range } from 'es-toolkit'

import { FrameType, isEncryptedType } from '#protocols/transfer/frames.js'
import { PeerState, ReceiverState, TransferReason } from '#protocols/transfer/index.js'
import { calculateProof, hashPassword } from '#protocols/transfer/key-exchange.js'
import { createId } from '#shared/create-id.js'
import { registerCleanup } from '#test/support/cleanup.js'
import { createConnectionPair } from '#test/support/fake-transport.js'
import { advanceUntil, installFakeTime } from '#test/support/transfer/fake-time.js'
import {
  createFrameDisconnect, createMessagePatch, createRecorder, encodeFrame, parseFrameBody
} from '#test/support/transfer/links.js'
import {
  createFile, DONE_OUTCOME, hasReceiverEnded, joinReceiver, PASSWORD, runTransfer, startReceiver, startSender, waitForOutcome
} from '#test/support/transfer/peers.js'

const WRONG_PASSWORDS = ['wrong1', 'wrong1', 'wrong1']

installFakeTime()

async function runReceiver (sender, options) {
  const receiver = startReceiver(sender, options)
  await advanceUntil(() => hasReceiverEnded(receiver))
  return receiver
}

async function sendThirtyWrongProofs (sender) {
  const receivers = range(10).map(() => startReceiver(sender, { passwords: WRONG_PASSWORDS }))
  await advanceUntil(() => receivers.every(hasReceiverEnded))
}

describe('password', () => {
  test('accepts the password in another Unicode normalization form', async () => {
    const { outcome } = await runTransfer(await startSender({ password: '\u00dcber' }), { passwords: ['U\u0308ber'] })

    expect(outcome).toEqual(DONE_OUTCOME)
  })

  test('asks again after a wrong password, with the remaining attempts', async () => {
    const receiver = await joinReceiver(await startSender({ password: PASSWORD }), { passwords: ['wrong1', PASSWORD] })

    expect(receiver.passwordRequests).toEqual([{ isRetry: false, remainingAttempts: 3 }, { isRetry: true, remainingAttempts: 2 }])
  })

  test('refuses a peer on both ends after three wrong proofs', async () => {
    const sender = await startSender({ password: PASSWORD })

    const outcome = await waitForOutcome(sender, startReceiver(sender, { passwords: WRONG_PASSWORDS }))

    expect(outcome).toEqual({
      sender: [PeerState.REFUSED, TransferReason.WRONG_PASSWORD],
      receiver: [ReceiverState.REFUSED, TransferReason.WRONG_PASSWORD]
    })
  })

  test('keeps refusing that peerId on a new connection', async () => {
    const sender = await startSender({ password: PASSWORD })
    const { peerId } = await runReceiver(sender, { passwords: WRONG_PASSWORDS })

    const receiver = await runReceiver(sender, { peerId })

    expect(receiver.reason).toBe(TransferReason.WRONG_PASSWORD)
  })

  test('does not even decrypt the proof of a parallel connection once its peerId is refused', async () => {
    const sender = await startSender({ password: PASSWORD })
    const waitingReceiver = startReceiver(sender, { requestPassword: () => delay(5000).then(() => PASSWORD) })
    await runReceiver(sender, { peerId: waitingReceiver.peerId, passwords: WRONG_PASSWORDS })
    const createDecipheriv = jest.spyOn(crypto, 'createDecipheriv')
    registerCleanup(() => createDecipheriv.mockRestore())

    await advanceUntil(() => hasReceiverEnded(waitingReceiver))

    expect(waitingReceiver.reason).toBe(TransferReason.WRONG_PASSWORD)
    expect(createDecipheriv).not.toHaveBeenCalled()
  })

  test('reports the session as locked after 30 wrong proofs', async () => {
    const sender = await startSender({ password: PASSWORD })

    await sendThirtyWrongProofs(sender)

    expect(sender.isLocked).toBe(true)
  })

  test('refuses a new peer after 30 wrong proofs', async () => {
    const sender = await startSender({ password: PASSWORD })
    await sendThirtyWrongProofs(sender)

    const receiver = await runReceiver(sender)

    expect(receiver.reason).toBe(TransferReason.SESSION_LOCKED)
  })

  test('lets a listed peer reconnect after 30 wrong proofs', async () => {
    const sender = await startSender({ password: PASSWORD })
    const receiver = await joinReceiver(sender)
    await sendThirtyWrongProofs(sender)

    receiver.dropConnection()
    await jest.advanceTimersByTimeAsync(1000)
    sender.startTransfer()

    expect(await waitForOutcome(sender, receiver)).toEqual(DONE_OUTCOME)
  })

  test('reconnects unnoticed when typing takes longer than the authentication timeout', async () => {
    const sender = await startSender({ password: PASSWORD })
    const onState = jest.fn()
    startReceiver(sender, { onState, requestPassword: () => delay(150_000).then(() => PASSWORD) })

    await advanceUntil(() => sender.peers[0]?.hasAccepted)

    const { CONNECTING, AWAITING_PASSWORD, REVIEWING, AWAITING_START } = ReceiverState
    const states = onState.mock.calls.map(([{ state }]) => state)
    expect(states).toEqual([CONNECTING, AWAITING_PASSWORD, CONNECTING, REVIEWING, AWAITING_START])
  })

  test('closes a connection that only sends heartbeats after 60 s', async () => {
    const [senderEnd, receiverEnd] = createConnectionPair()
    const close = jest.fn(senderEnd.close)
    const sender = await startSender()
    const startTimeMs = Date.now()
    sender.acceptConnection({ ...senderEnd, close })
    const timer = setInterval(() => receiverEnd.write(encodeFrame(FrameType.HEARTBEAT, '')), 7000)

    await advanceUntil(() => close.mock.calls.length > 0)
    clearInterval(timer)

    expect(Date.now() - startTimeMs).toBe(60_000)
  })
})

describe('challenge', () => {
  test('aborts when a session that showed a lock asks for no password', async () => {
    const receiver = await runReceiver(await startSender(), { summary: { passwordRequired: true } })

    expect(receiver.reason).toBe(TransferReason.PASSWORD_DOWNGRADE)
  })

  test('aborts when the session asks for no password after one was typed', async () => {
    const sender = await startSender({ password: PASSWORD })
    const impostor = await startSender({ sessionId: sender.summary.sessionId })
    const receiver = await joinReceiver(sender)

    sender.acceptConnection = impostor.acceptConnection
    receiver.dropConnection()
    await advanceUntil(() => hasReceiverEnded(receiver))

    expect(receiver.reason).toBe(TransferReason.PASSWORD_DOWNGRADE)
  })

  test('rejects a salt with another bcrypt cost', async () => {
    const wrapSenderEnd = createMessagePatch(FrameType.CHALLENGE, { salt: `$2b$31$${'a'.repeat(22)}` })

    const receiver = await runReceiver(await startSender({ password: PASSWORD }), { wrapSenderEnd })

    expect(receiver.reason).toBe(TransferReason.PROTOCOL_VIOLATION)
  })

  test('does not join another session at the same endpoint', async () => {
    const receiver = await runReceiver(await startSender(), { summary: { sessionId: createId(crypto) } })

    expect(receiver.reason).toBe(TransferReason.CANCELLED)
  })

  test('fails when the hello was altered on the way', async () => {
    const wrapReceiverEnd = createMessagePatch(FrameType.HELLO, { peerName: 'Someone else' })

    const receiver = await runReceiver(await startSender(), { wrapReceiverEnd })

    expect(receiver.reason).toBe(TransferReason.PROTOCOL_VIOLATION)
  })

  test('tells both ends that the receiver has a newer version', async () => {
    const sender = await startSender()
    const receiver = startReceiver(sender, { wrapReceiverEnd: createMessagePatch(FrameType.HELLO, { protocolVersion: 2 }) })

    expect(await waitForOutcome(sender, receiver)).toEqual({
      sender: [PeerState.REFUSED, TransferReason.NEWER_VERSION],
      receiver: [ReceiverState.REFUSED, TransferReason.NEWER_VERSION]
    })
  })
})

describe('confidentiality', () => {
  test('a recording of a session has no file name, content, password or proof', async () => {
    const frames = []
    const file = createFile({ name: 'Salaries.pdf', directoryPath: ['Personnel'], content: Buffer.from('confidential figures') })
    const sender = await startSender({ files: [file], password: PASSWORD })
    const recordFrames = createRecorder(frames)
    const { receiver } = await runTransfer(sender, { wrapSenderEnd: recordFrames, wrapReceiverEnd: recordFrames })

    const { salt, nonce } = parseFrameBody(frames.find(({ type }) => type === FrameType.CHALLENGE).bytes)
    const passwordHash = hashPassword({ password: PASSWORD, salt })
    const proof = Buffer.from(calculateProof({ passwordHash, nonce }), 'hex')
    const secrets = ['Salaries', 'Personnel', file.content, PASSWORD, passwordHash, proof, receiver.resumeToken]
    const encodedSecrets = secrets
      .map((secret) => Buffer.from(secret))
      .flatMap((bytes) => [bytes, toHex(bytes), bytes.toString('base64')])

    const recording = Buffer.concat(frames.map(({ bytes }) => bytes))
    expect(receiver.storedFileCount).toBe(1)
    expect(encodedSecrets.filter((secret) => recording.includes(secret))).toEqual([])
  })

  test('the sender encrypts nothing for a peer with a wrong password', async () => {
    const frames = []
    const sender = await startSender({ password: PASSWORD })

    await runReceiver(sender, { passwords: WRONG_PASSWORDS, wrapSenderEnd: createRecorder(frames) })

    expect(frames.filter(({ type }) => isEncryptedType(type))).toEqual([])
  })

  test('the receiver gives five proofs at most to a sender that answers none', async () => {
    const frames = []
    const wrapSenderEnd = flow(...range(10).map(() => createFrameDisconnect(FrameType.WELCOME)))

    await runReceiver(await startSender({ password: PASSWORD }), { wrapSenderEnd, wrapReceiverEnd: createRecorder(frames) })

    expect(frames.filter(({ type }) => type === FrameType.AUTH)).toHaveLength(5)
  })

  test('each attempt gets a new nonce and key share', async () => {
    const frames = []
    const sender = await startSender({ password: PASSWORD })

    await runReceiver(sender, { passwords: WRONG_PASSWORDS, wrapSenderEnd: createRecorder(frames) })

    const challenges = frames.filter(({ type }) => type === FrameType.CHALLENGE).map(({ bytes }) => parseFrameBody(bytes))
    expect(new Set(challenges.flatMap(({ nonce, keyShare }) => [nonce, keyShare])).size).toBe(6)
  })
})
