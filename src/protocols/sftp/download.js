import { countBytes, joinChunks } from '#protocols/ssh/wire.js'
import { OpenFlag } from './packets.js'
import { joinPath } from './paths.js'
import { BLOCK_BYTES, createPipeline, LOCAL_BUFFER_BYTES } from './pipeline.js'
import { readRange } from './ranges.js'
import { consumeHandle } from './read-handle.js'
import { openFile } from './requests.js'

/** Only EOF ends the file. `expectedBytes` limits how far it reads ahead. */
function createBlockReader (context, { handle, expectedBytes }) {
  const pipeline = createPipeline()
  // One byte more, to meet EOF within the last block.
  const readAheadEnd = expectedBytes + 1
  let offset = 0

  function requestBlock () {
    const length = offset < readAheadEnd ? Math.min(BLOCK_BYTES, readAheadEnd - offset) : BLOCK_BYTES
    pipeline.addRequest(readRange(context, { handle, offset, length }))
    offset += length
  }

  return function readBlock () {
    while (pipeline.isEmpty() || (!pipeline.isFull() && offset < readAheadEnd)) requestBlock()
    return pipeline.takeResult()
  }
}

async function storeBlocks ({ fileSystem, signal }, { readBlock, localPath, onProgress }) {
  const bufferedBlocks = []
  let receivedBytes = 0
  let storedBytes = 0
  while (true) {
    const { chunks, isEndOfFile } = await readBlock()
    signal?.throwIfAborted()
    bufferedBlocks.push(chunks)
    receivedBytes += countBytes(chunks)
    if (isEndOfFile || receivedBytes - storedBytes >= LOCAL_BUFFER_BYTES) {
      const content = joinChunks(bufferedBlocks.splice(0).flat())
      await (storedBytes === 0 ? fileSystem.writeFile(localPath, content) : fileSystem.appendFile(localPath, content))
      storedBytes = receivedBytes
    }
    onProgress?.(receivedBytes)
    if (isEndOfFile) return { sizeBytes: storedBytes }
  }
}

export async function downloadFile (context, { remotePath, localPath, sizeBytes, onProgress }) {
  const handle = await openFile(context, joinPath(context.startDirectory, ...remotePath), OpenFlag.READ)
  return consumeHandle(context, handle, (handleContext) => {
    const readBlock = createBlockReader(handleContext, { handle, expectedBytes: sizeBytes })
    return storeBlocks(context, { readBlock, localPath, onProgress })
  })
}
