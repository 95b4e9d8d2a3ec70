import pLimit from 'p-limit'

import { CONNECT_TIMEOUT_MS } from '#protocols/remote-fs.js'
import { addAbortListener } from '#shared/abort.js'
import { AppError, ErrorCode } from '#shared/errors.js'
import { connectSftp } from './connect.js'
import { downloadFile } from './download.js'
import { listDirectory } from './listing.js'
import { BLOCK_BYTES } from './pipeline.js'
import { fetchPolicy } from './policy.js'
import { createDirectory, uploadFile } from './upload.js'

// A small file costs round trips, so many overlap. A large one holds a full pipeline of blocks in memory, so few do.
const MAX_CONCURRENT_TRANSFERS = 32
const MAX_CONCURRENT_LARGE_TRANSFERS = 4

/** @returns {import('#protocols/remote-fs.js').RemoteFs} */
export function createSftpRemoteFs (services) {
  const limitLargeTransfers = pLimit(MAX_CONCURRENT_LARGE_TRANSFERS)
  let closeController = null
  let connectedServer = null

  function closeConnection () {
    closeController?.abort(new AppError(ErrorCode.CONNECTION_LOST, 'closeConnection was called'))
    connectedServer = null
  }

  async function connectServer ({ signal, ...options }) {
    closeConnection()
    const controller = new AbortController()
    closeController = controller
    const timer = setTimeout(() => {
      controller.abort(new AppError(ErrorCode.UNREACHABLE, `no SFTP session within CONNECT_TIMEOUT_MS ${CONNECT_TIMEOUT_MS}`))
    }, CONNECT_TIMEOUT_MS)
    const removeAbortListener = addAbortListener(signal, (reason) => controller.abort(reason))
    try {
      connectedServer = await connectSftp(services, { ...options, closeSignal: controller.signal })
    } catch (error) {
      // The first reason wins: a timeout or a cancellation, and not the lost connection that follows from it.
      controller.abort(error)
      throw controller.signal.reason
    } finally {
      clearTimeout(timer)
      removeAbortListener()
    }
  }

  async function runOperation (operation, options = {}) {
    if (!connectedServer) throw new AppError(ErrorCode.CONNECTION_LOST, 'no server is connected')
    const { crypto, fileSystem } = services
    return operation({ ...connectedServer, crypto, fileSystem, signal: options.signal }, options)
  }

  function runTransfer (transferFile, options) {
    const startTransfer = () => runOperation(transferFile, options)
    return options.sizeBytes > BLOCK_BYTES ? limitLargeTransfers(startTransfer) : startTransfer()
  }

  return {
    maxConcurrentTransfers: MAX_CONCURRENT_TRANSFERS,
    connectServer,
    closeConnection,
    fetchPolicy: (options) => runOperation(fetchPolicy, options),
    listDirectory: (options) => runOperation(listDirectory, options),
    createDirectory: (options) => runOperation(createDirectory, options),
    downloadFile: (options) => runTransfer(downloadFile, options),
    uploadFile: (options) => runTransfer(uploadFile, options)
  }
}
