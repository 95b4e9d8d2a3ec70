import fc from 'fast-check'

import { readSummary, waitForJoin } from '#protocols/bluetooth/handshake.js'
import { encodeUint16 } from '#protocols/bluetooth/packets.js'
import { BluetoothErrorCode } from '#shared/bluetooth-services.js'
import { createChunkQueue } from '#shared/chunk-queue.js'
import { getPropertyOptions } from '#test/support/property-options.js'
import { SESSION_SUMMARY } from '#test/support/session-summary.js'

const INVALID_HANDSHAKE = { code: BluetoothErrorCode.INVALID_HANDSHAKE }

function createConnection (...chunks) {
  const queue = createChunkQueue()
  chunks.forEach(queue.push)
  return queue
}

function readSummaryFrom (content) {
  const bytes = Buffer.from(content)
  return readSummary(createConnection(encodeUint16(bytes.length), bytes))
}

test('rejects an oversized summary before its bytes arrive', async () => {
  await expect(readSummary(createConnection(encodeUint16(60_000)))).rejects.toMatchObject(INVALID_HANDSHAKE)
})

test('rejects a summary with a negative totalBytes', async () => {
  await expect(readSummaryFrom(JSON.stringify({ ...SESSION_SUMMARY, totalBytes: -1 }))).rejects.toMatchObject(INVALID_HANDSHAKE)
})

test('drops unknown fields of a summary', async () => {
  expect(await readSummaryFrom(JSON.stringify({ ...SESSION_SUMMARY, endpoint: 'other' }))).toEqual(SESSION_SUMMARY)
})

test('removes a bidirectional override from senderName', async () => {
  expect(await readSummaryFrom(JSON.stringify({ ...SESSION_SUMMARY, senderName: 'Ai\u202eko' }))).toEqual(SESSION_SUMMARY)
})

test('rejects a message other than JOIN', async () => {
  await expect(waitForJoin(createConnection(Uint8Array.of(9)))).rejects.toMatchObject(INVALID_HANDSHAKE)
})

test('fuzz: rejects an arbitrary summary with a coded error', async () => {
  await fc.assert(fc.asyncProperty(fc.oneof(fc.uint8Array(), fc.json()), async (content) => {
    const error = await readSummaryFrom(content).catch((error) => error)
    return error.code === BluetoothErrorCode.INVALID_HANDSHAKE
  }), getPropertyOptions(200))
})
