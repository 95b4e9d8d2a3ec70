// A file reaches `storeFiles` only after its SHA-256 matched and all of its bytes were written.
// A temporary path is made of a random id and the file's index, never of a name from the manifest.
import { toHex } from '@exodus/bytes/hex.js'
import { sumBy, throttle } from 'es-toolkit'
import pLimit from 'p-limit'

import { createProtocolError, TransferReason } from '#protocols/transfer/reasons.js'
import { createId } from '#shared/create-id.js'
import { AppError, ErrorCode, getErrorCode } from '#shared/errors.js'

const MAX_UNWRITTEN_FRAME_COUNT = 4
const MAX_CONCURRENT_WRITES = 8
// Each `storeFiles` call costs a storage write and a store update, whatever the size of its batch.
const STORE_INTERVAL_MS = 50

function createStorageError (cause) {
  if (getErrorCode(cause) === ErrorCode.DISK_FULL) return cause
  return new AppError(TransferReason.STORAGE_FAILED, 'cannot store a received file', { cause })
}

/** Splits the bytes of DATA frames into the manifest's files. It outlives a connection, with its partial file. */
export function createIncomingFiles ({ services, manifest, completedFileIndexes, storeFiles, onProgress }) {
  const { crypto, fileSystem } = services
  const directory = `${fileSystem.temporaryDirectory}/${createId(crypto)}`
  const files = manifest.files.map((file, fileIndex) => ({ ...file, fileIndex, temporaryPath: `${directory}/${fileIndex}` }))
  const totalBytes = sumBy(files, (file) => file.sizeBytes)
  const storedIndexes = new Set(completedFileIndexes)
  const limitConcurrency = pLimit(MAX_CONCURRENT_WRITES)
  const frameWrites = []
  const verifiedFiles = []
  const scheduleThrottledStore = throttle(scheduleStore, STORE_INTERVAL_MS, { edges: ['trailing'] })
  let lastStore = Promise.resolve()
  /** In reverse order, so that the file that is arriving is the last one. */
  let missingFiles
  let missingBytes
  let partialFile
  let failure

  function rewindToStoredFiles () {
    missingFiles = files.filter((file) => !storedIndexes.has(file.fileIndex)).reverse()
    missingBytes = sumBy(missingFiles, (file) => file.sizeBytes)
    partialFile = null
    failure = null
    reportProgress()
  }

  function reportProgress () {
    onProgress({ receivedBytes: totalBytes - missingBytes, storedFileCount: storedIndexes.size })
  }

  function recordStorageError (error) {
    failure ??= createStorageError(error)
  }

  async function storeVerifiedFiles () {
    const batch = verifiedFiles.splice(0)
    if (batch.length === 0) return
    await storeFiles({ manifest, files: batch, emptyDirectories: [] })
    batch.forEach((file) => storedIndexes.add(file.fileIndex))
    reportProgress()
  }

  function scheduleStore () {
    lastStore = lastStore.then(storeVerifiedFiles).catch(recordStorageError)
  }

  function addVerifiedFile (file) {
    verifiedFiles.push(file)
    scheduleThrottledStore()
  }

  function writePart (file, bytes) {
    partialFile ??= { offset: 0, hash: crypto.createHash('sha256'), lastWrite: Promise.resolve() }
    const { offset, hash, lastWrite } = partialFile
    const writeBytes = offset === 0 ? fileSystem.writeFile : fileSystem.appendFile
    const write = lastWrite.then(() => limitConcurrency(writeBytes, file.temporaryPath, bytes))
    hash.update(bytes)
    missingBytes -= bytes.length
    if (offset + bytes.length < file.sizeBytes) {
      partialFile = { offset: offset + bytes.length, hash, lastWrite: write }
      return write
    }

    partialFile = null
    missingFiles.pop()
    if (toHex(hash.digest()) === file.sha256) return write.then(() => addVerifiedFile(file))
    failure ??= new AppError(TransferReason.DAMAGED_FILE, `fileIndex ${file.fileIndex} does not have sha256 ${file.sha256}`)
    return write
  }

  /** Resolves when more bytes can be taken. Empty files take no bytes, so they are written on the way. */
  async function writeData (bytes) {
    if (bytes.length > missingBytes) throw createProtocolError(`data length ${bytes.length} exceeds missingBytes ${missingBytes}`)
    const writes = []
    let remainder = bytes
    while (remainder.length > 0 || missingFiles.at(-1)?.sizeBytes === 0) {
      const file = missingFiles.at(-1)
      const part = remainder.subarray(0, file.sizeBytes - (partialFile?.offset ?? 0))
      remainder = remainder.subarray(part.length)
      writes.push(writePart(file, part).catch(recordStorageError))
    }
    frameWrites.push(Promise.all(writes))
    reportProgress()
    if (frameWrites.length > MAX_UNWRITTEN_FRAME_COUNT) await frameWrites.shift()
    if (failure) throw failure
  }

  async function waitForPendingWork () {
    await Promise.all(frameWrites.splice(0))
    scheduleThrottledStore.cancel()
    scheduleStore()
    await lastStore
  }

  async function writeMissingFiles (readData) {
    await fileSystem.createDirectory(directory).catch(recordStorageError)
    await writeData(new Uint8Array(0))
    while (missingFiles.length > 0) await writeData(await readData())
    await waitForPendingWork()
    const { emptyDirectories } = manifest
    if (!failure && emptyDirectories.length > 0) {
      await storeFiles({ manifest, files: [], emptyDirectories }).catch(recordStorageError)
    }
    if (failure) throw failure
  }

  async function removeTemporaryFiles () {
    // Start-up removes what is left after a failure here.
    await Promise.allSettled([fileSystem.removePath(directory)])
  }

  /** Resolves when every file is stored. When it rejects, no write is pending and `getResumePoint` is exact. */
  async function receiveFiles (readData) {
    try {
      await writeMissingFiles(readData)
    } catch (error) {
      await waitForPendingWork()
      if (failure) {
        await removeTemporaryFiles()
        rewindToStoredFiles()
      }
      throw error
    }
  }

  function getResumePoint () {
    return { completedFileIndexes: [...storedIndexes], partialFileOffset: partialFile?.offset ?? 0 }
  }

  rewindToStoredFiles()
  return { receiveFiles, getResumePoint, removeTemporaryFiles }
}
