import crypto from 'node:crypto'
import { noop } from 'es-toolkit'

import { TransferReason } from '#protocols/transfer/index.js'
import { createIncomingFiles } from '#protocols/transfer/receiver/incoming-files.js'
import { createOutgoingFiles } from '#protocols/transfer/sender/outgoing-files.js'
import { TransportKind } from '#protocols/transport.js'
import { createMemoryFileSystem } from '#test/support/transfer/memory-file-system.js'

const PROTOCOL_VIOLATION = { code: TransferReason.PROTOCOL_VIOLATION }
const FILES = [{ path: '/content/0', sizeBytes: 10, sha256: crypto.hash('sha256', Buffer.alloc(10)) }]

test.each([
  ['an unknown file index', { completedFileIndexes: [1], partialFileOffset: 0 }],
  ['an offset beyond the end of the file', { completedFileIndexes: [], partialFileOffset: 11 }],
  ['an offset although no file is missing', { completedFileIndexes: [0], partialFileOffset: 1 }]
])('the sender rejects an accept with %s', (_, acceptMessage) => {
  const fileSystem = createMemoryFileSystem()
  const outgoingFiles = createOutgoingFiles({ fileSystem, files: FILES, transportKind: TransportKind.WIFI })

  expect(() => outgoingFiles.getMissingRanges(acceptMessage)).toThrow(expect.objectContaining(PROTOCOL_VIOLATION))
})

test('the receiver rejects more bytes than the manifest lists', async () => {
  const incomingFiles = createIncomingFiles({
    services: { crypto, fileSystem: createMemoryFileSystem() },
    manifest: { files: FILES, emptyDirectories: [] },
    completedFileIndexes: [],
    storeFiles: async () => {},
    onProgress: noop
  })

  await expect(incomingFiles.receiveFiles(async () => Buffer.alloc(11))).rejects.toMatchObject(PROTOCOL_VIOLATION)
})
