// Reads and writes of any length (§6.4), split into requests that the server accepts and sent together.
import { range } from 'es-toolkit'

import { countBytes } from '#protocols/ssh/wire.js'
import { readData, writeData } from './requests.js'

/** A server may answer READ with fewer bytes, so the rest is requested until it reports EOF. */
async function readSegment (context, { handle, offset, length }) {
  const responses = []
  let receivedBytes = 0
  while (receivedBytes < length) {
    const chunks = await readData(context, { handle, offset: offset + receivedBytes, length: length - receivedBytes })
    if (chunks.length === 0) break
    responses.push(chunks)
    receivedBytes += countBytes(chunks)
  }
  return { chunks: responses.flat(), isEndOfFile: receivedBytes < length }
}

/** @returns {Promise<{ chunks: Uint8Array[], isEndOfFile: boolean }>} Exactly `length` bytes, unless `isEndOfFile`. */
export async function readRange (context, { handle, offset, length }) {
  const { maxReadBytes } = context.limits
  const segments = await Promise.all(range(0, length, maxReadBytes).map((start) => (
    readSegment(context, { handle, offset: offset + start, length: Math.min(maxReadBytes, length - start) })
  )))
  // A file that is growing can yield data after an EOF, which would leave a gap.
  const endIndex = segments.findIndex((segment) => segment.isEndOfFile)
  const isEndOfFile = endIndex !== -1
  const contiguousSegments = isEndOfFile ? segments.slice(0, endIndex + 1) : segments
  return { chunks: contiguousSegments.flatMap((segment) => segment.chunks), isEndOfFile }
}

export async function writeRange (context, { handle, offset, bytes }) {
  const { maxWriteBytes } = context.limits
  await Promise.all(range(0, bytes.length, maxWriteBytes).map((start) => (
    writeData(context, { handle, offset: offset + start, bytes: bytes.subarray(start, start + maxWriteBytes) })
  )))
}
