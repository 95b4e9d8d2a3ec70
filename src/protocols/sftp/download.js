import { OpenFlag } from './packets.js'
import { joinPath } from './paths.js'
import { BLOCK_BYTES, createPipeline } from './pipeline.js'
import { readAndClose } from './read-handle.js'
import { openFile, readRange } from './requests.js'

/** Only EOF ends the file. `expectedBytes` limits how far it reads ahead. */
function createBlockReader (context, { handle, expectedBytes }) {
  const pipeline = createPipeline()
  // One byte more, to meet EOF within the last block.
  const readAheadEnd = expectedBytes + 1
  let offset = 0

  function requestBlock () {
    const length = offset < readAheadEnd ? Math.min(BLOCK_BYTES, readAheadEnd - offset) : BLOCK_BYTES
    pipeline.addRequest(readRange(context, { handle, offset, length }).then((bytes) => ({ bytes, isLast: bytes.length < length })))
    offset += length
  }

  return function readBlock () {
    while (pipeline.isEmpty() || (!pipeline.isFull() && offset < readAheadEnd)) requestBlock()
    return pipeline.takeResult()
  }
}

async function storeBlocks ({ fileSystem, signal }, { readBlock, localPath, onProgress }) {
  let storedBytes = 0
  while (true) {
    const { bytes, isLast } = await readBlock()
    signal?.throwIfAborted()
    if (storedBytes === 0) await fileSystem.writeFile(localPath, bytes)
    else await fileSystem.appendFile(localPath, bytes)
    storedBytes += bytes.length
    onProgress?.(storedBytes)
    if (isLast) return { sizeBytes: storedBytes }
  }
}

export async function downloadFile (context, { remotePath, localPath, sizeBytes, onProgress }) {
  const handle = await openFile(context, joinPath(context.startDirectory, ...remotePath), OpenFlag.READ)
  const readBlock = createBlockReader(context, { handle, expectedBytes: sizeBytes })
  return readAndClose(context, handle, () => storeBlocks(context, { readBlock, localPath, onProgress }))
}
