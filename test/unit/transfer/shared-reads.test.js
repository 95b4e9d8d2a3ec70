import { noop } from 'es-toolkit'

import { createOutgoingFiles } from '#protocols/transfer/sender/outgoing-files.js'
import { TransportKind } from '#protocols/transport.js'

const CONTENT = Uint8Array.of(1, 2, 3)

/** The result sends the only file to a new peer, and resolves to the parts that this peer got. */
function createFileSender (readRange) {
  const files = [{ path: '/content/0', sizeBytes: CONTENT.length }]
  const fileSystem = { readRange }
  const { getMissingRanges, sendRanges } = createOutgoingFiles({ fileSystem, files, transportKind: TransportKind.WIFI })
  const ranges = getMissingRanges({ completedFileIndexes: [], partialFileOffset: 0 })
  return async function sendFile () {
    const sentParts = []
    await sendRanges({ channel: { sendData: (parts) => sentParts.push(...parts), abort: noop }, ranges, onBytesSent: noop })
    return sentParts
  }
}

test('peers that need the same range at the same time share one read', async () => {
  const readRange = jest.fn().mockResolvedValue(CONTENT)
  const sendFile = createFileSender(readRange)

  expect(await Promise.all([sendFile(), sendFile()])).toEqual([[CONTENT], [CONTENT]])
  expect(readRange).toHaveBeenCalledTimes(1)
})

test('a range is read again after its read failed', async () => {
  const sendFile = createFileSender(jest.fn().mockRejectedValueOnce(new Error('EIO')).mockResolvedValue(CONTENT))
  await expect(sendFile()).rejects.toThrow()

  expect(await sendFile()).toEqual([CONTENT])
})
