import { clamp, sumBy } from 'es-toolkit'
import pLimit from 'p-limit'

import { createProtocolError, TransferReason } from '#protocols/transfer/reasons.js'
import { TransportKind } from '#protocols/transport.js'
import { AppError } from '#shared/errors.js'

// Progress moves, and a transfer resumes, by whole frames. So a frame is a small share of the transfer,
// but large enough for its 21 bytes of header and tag to stay under 1%. Wi-Fi has fewer frames, because each
// costs native calls to read, encrypt and write it, and there those limit the speed.
const MIN_FRAME_COUNT = { [TransportKind.WIFI]: 16, [TransportKind.BLUETOOTH]: 32 }
const MIN_DATA_BYTES = 2400
const MAX_DATA_BYTES = { [TransportKind.WIFI]: 1024 * 1024, [TransportKind.BLUETOOTH]: 4096 }
const READ_AHEAD_FRAME_COUNT = 2
const MAX_CONCURRENT_READS = 16

/** Yields the file ranges of each frame. Small files share a frame. */
function * splitIntoFrames (ranges, dataBytes) {
  let frameRanges = []
  let freeBytes = dataBytes
  for (const { path, offset, length } of ranges) {
    for (let takenBytes = 0; takenBytes < length;) {
      const partLength = Math.min(freeBytes, length - takenBytes)
      frameRanges.push({ path, offset: offset + takenBytes, length: partLength })
      takenBytes += partLength
      freeBytes -= partLength
      if (freeBytes === 0) {
        yield frameRanges
        frameRanges = []
        freeBytes = dataBytes
      }
    }
  }
  if (frameRanges.length > 0) yield frameRanges
}

/** Reads a session's files for all of its peers. */
export function createOutgoingFiles ({ fileSystem, files, transportKind }) {
  const totalBytes = sumBy(files, (file) => file.sizeBytes)
  const dataBytes = clamp(Math.ceil(totalBytes / MIN_FRAME_COUNT[transportKind]), MIN_DATA_BYTES, MAX_DATA_BYTES[transportKind])
  const limitConcurrency = pLimit(MAX_CONCURRENT_READS)
  const pendingReads = new Map()

  function scheduleRead ({ path, signal }, read) {
    return limitConcurrency(async () => {
      signal?.throwIfAborted()
      try {
        return await read()
      } catch (error) {
        throw new AppError(TransferReason.FILE_UNREADABLE, `cannot read path ${path}`, { cause: error })
      }
    })
  }

  function hashFile ({ path, signal }) {
    return scheduleRead({ path, signal }, () => fileSystem.hashFile(path))
  }

  /** Peers that were started together request the same range at about the same time, and then share one read. */
  function readRange (range) {
    const key = JSON.stringify(range)
    if (!pendingReads.has(key)) {
      pendingReads.set(key, scheduleRead(range, () => fileSystem.readRange(range)).finally(() => pendingReads.delete(key)))
    }
    return pendingReads.get(key)
  }

  /** Returns one range for each file that an `accept` message lacks. `partialFileOffset` applies to the first. */
  function getMissingRanges ({ completedFileIndexes, partialFileOffset }) {
    const completedIndexes = new Set(completedFileIndexes)
    const missingFiles = files.filter((_, fileIndex) => !completedIndexes.has(fileIndex))
    if (completedIndexes.size + missingFiles.length > files.length) {
      throw createProtocolError(`completedFileIndexes has an index beyond fileCount ${files.length}`)
    }
    if (partialFileOffset > (missingFiles[0]?.sizeBytes ?? 0)) {
      throw createProtocolError(`partialFileOffset ${partialFileOffset} lies beyond the end of its file`)
    }
    return missingFiles.map(({ path, sizeBytes }, index) => {
      const offset = index === 0 ? partialFileOffset : 0
      return { path, offset, length: sizeBytes - offset }
    })
  }

  /** Streams `ranges` as DATA frames, and reads the next frames while one is being written. */
  async function sendRanges ({ channel, ranges, onBytesSent }) {
    const frameReads = []

    async function sendNextFrame () {
      const parts = await frameReads.shift()
      await channel.sendData(parts)
      onBytesSent(sumBy(parts, (part) => part.length))
    }

    for (const frameRanges of splitIntoFrames(ranges, dataBytes)) {
      const frameRead = Promise.all(frameRanges.map(readRange))
      // A read may fail before its turn to be awaited.
      frameRead.catch(channel.abort)
      frameReads.push(frameRead)
      if (frameReads.length > READ_AHEAD_FRAME_COUNT) await sendNextFrame()
    }
    while (frameReads.length > 0) await sendNextFrame()
  }

  return { totalBytes, hashFile, getMissingRanges, sendRanges }
}
