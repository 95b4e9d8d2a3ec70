import crypto from 'node:crypto'
import { attempt, range } from 'es-toolkit'
import fc from 'fast-check'

import { createDecryptor, createEncryptor } from '#protocols/transfer/frame-cipher.js'
import { FrameType, isEncryptedType } from '#protocols/transfer/frames.js'
import { findExceededLimit, TransferReason } from '#protocols/transfer/index.js'
import { createMessageStream } from '#protocols/transfer/message-stream.js'
import { decodeMessage, encodeMessage } from '#protocols/transfer/messages.js'
import { createChunkQueue } from '#shared/chunk-queue.js'
import { AppError } from '#shared/errors.js'
import { getPropertyOptions } from '#test/support/property-options.js'
import { encodeFrame } from '#test/support/transfer/links.js'

const { CONNECTION_LOST, PROTOCOL_VIOLATION } = TransferReason
const FUZZ_TIMEOUT_MS = 600_000
const KEY = Buffer.alloc(32, 7)
const FILE = { name: 'a.pdf', sizeBytes: 1, mimeType: 'application/pdf', sha256: 'ab'.repeat(32), directoryPath: [] }
const MANIFEST = {
  v: 1,
  sessionId: 'cd'.repeat(16),
  senderName: 'Aiko',
  files: [FILE],
  emptyDirectories: [],
  passwordRequired: false,
  salt: null,
  viewLimitSeconds: null
}

function decodeManifest (fields) {
  return decodeMessage(FrameType.MANIFEST, encodeMessage({ ...MANIFEST, ...fields }))
}

test('decodes a valid manifest', () => {
  expect(decodeManifest({})).toEqual(MANIFEST)
})

test.each([
  ['10,001 files', { files: Array(10_001).fill(FILE) }],
  ['a file over 2,000 MB', { files: [{ ...FILE, sizeBytes: 2_000_000_001 }] }],
  ['a negative size', { files: [{ ...FILE, sizeBytes: -1 }] }],
  ['33 directory levels', { files: [{ ...FILE, directoryPath: Array(33).fill('a') }] }],
  ['paths that name 10,016 directories', { emptyDirectories: range(313).map((index) => Array(32).fill(`${index}`)) }],
  ['an empty directory without a name', { emptyDirectories: [[]] }],
  ['a view limit of zero', { viewLimitSeconds: 0 }]
])('rejects a manifest with %s', (_, fields) => {
  expect(() => decodeManifest(fields)).toThrow(expect.objectContaining({ code: PROTOCOL_VIOLATION }))
})

test('decodes a reason of a later version as unknown', () => {
  expect(decodeMessage(FrameType.ABORT, encodeMessage({ reason: 'battery-low' }))).toEqual({ reason: TransferReason.UNKNOWN })
})

describe('fuzzing', () => {
  function createMutationArbitrary (object) {
    const pathArbitrary = fc.array(fc.string(), { maxLength: 40, size: 'max' })
    const valueArbitrary = fc.oneof(fc.jsonValue({ maxDepth: 2 }), fc.maxSafeInteger(), pathArbitrary)
    return fc.dictionary(fc.constantFrom(...Object.keys(object), '__proto__'), valueArbitrary, { maxKeys: 1 })
  }

  async function readUntilError (chunks) {
    const queue = createChunkQueue()
    chunks.forEach((chunk) => queue.push(chunk))
    queue.end(new AppError(CONNECTION_LOST, 'input has ended'))
    const stream = createMessageStream(queue)
    stream.setCiphers({ decryptFrame: createDecryptor({ crypto, key: KEY }) })
    while (true) await stream.readMessage()
  }

  test('a mutated manifest is within the limits or is a protocol violation', () => {
    fc.assert(fc.property(createMutationArbitrary(MANIFEST), createMutationArbitrary(FILE), (manifestFields, fileFields) => {
      const [error, manifest] = attempt(() => decodeManifest({ files: [{ ...FILE, ...fileFields }], ...manifestFields }))

      return error ? error.code === PROTOCOL_VIOLATION : findExceededLimit(manifest) === null
    }), getPropertyOptions(500))
  }, FUZZ_TIMEOUT_MS)

  test('arbitrary frames and bytes raise only coded errors', async () => {
    const payloadArbitrary = fc.oneof(fc.uint8Array(), fc.json({ maxDepth: 2 }), fc.constant('{}'))
      .map((payload) => Buffer.from(payload))
    const frameArbitrary = fc.record({ type: fc.nat(FrameType.ABORT + 1), payload: payloadArbitrary })
    const framesArbitrary = fc.array(frameArbitrary, { maxLength: 3 })

    await fc.assert(fc.asyncProperty(framesArbitrary, fc.uint8Array(), async (frames, trailingBytes) => {
      const encryptFrame = createEncryptor({ crypto, key: KEY })
      const chunks = frames.map(({ type, payload }) => (
        isEncryptedType(type) ? encryptFrame(type, [payload]) : encodeFrame(type, payload)
      ))

      return readUntilError([...chunks, trailingBytes])
        .catch((error) => [CONNECTION_LOST, PROTOCOL_VIOLATION].includes(error.code))
    }), getPropertyOptions(500))
  }, FUZZ_TIMEOUT_MS)
})
