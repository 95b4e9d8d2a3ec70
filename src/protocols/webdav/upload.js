// A file gets its final name only when it is complete, and never replaces another.
import { RemoteErrorCode } from '#protocols/remote-fs.js'
import { createTemporaryName } from '#protocols/temporary-name.js'
import { fetchDirectory } from './directories.js'
import { createStatusError, HttpStatus, isWriteSuccessful } from './http-status.js'
import { assertRemoteSize, assertUrlIsUnused } from './propfind.js'

// A server may copy or scan the whole file between its last byte and the response.
const PUT_TIMEOUT_MS = 60_000

// iOS sends a large file with chunked encoding, for which a server behind FastCGI can store nothing and report success.
const MIN_VERIFIED_BYTES = 1_000_000

const MOVE_ERROR_CODES = { [HttpStatus.PRECONDITION_FAILED]: RemoteErrorCode.ALREADY_EXISTS }
const CONCLUSIVE_MOVE_STATUSES = [HttpStatus.PRECONDITION_FAILED, HttpStatus.UNAUTHORIZED]

async function putFile (client, { url, parentPath, localPath, signal, onProgress }) {
  const headers = { 'Content-Type': 'application/octet-stream' }
  const response = await client.uploadFile({ url, headers, path: localPath, signal, onProgress, timeoutMs: PUT_TIMEOUT_MS })
  if (isWriteSuccessful(response)) return
  // nginx answers 500 when the directory is missing.
  if (response.status === HttpStatus.INTERNAL_SERVER_ERROR) await fetchDirectory(client, { remotePath: parentPath, signal })
  throw createStatusError(response)
}

async function moveFile (client, { url, remotePath, signal }) {
  const headers = { Destination: client.getFileUrl(remotePath), Overwrite: 'F' }
  const response = await client.sendRequest({ method: 'MOVE', url, headers, signal })
  if (isWriteSuccessful(response)) return
  // When the destination is a directory, Apache answers 301 and nginx 409.
  if (!CONCLUSIVE_MOVE_STATUSES.includes(response.status)) {
    await assertUrlIsUnused(client, { url: client.getDirectoryUrl(remotePath), signal })
  }
  throw createStatusError(response, MOVE_ERROR_CODES)
}

export async function uploadFile (client, { crypto, remotePath, localPath, sizeBytes, signal, onProgress }) {
  const parentPath = remotePath.slice(0, -1)
  const url = client.getFileUrl([...parentPath, createTemporaryName(crypto)])
  try {
    await putFile(client, { url, parentPath, localPath, signal, onProgress })
    if (sizeBytes >= MIN_VERIFIED_BYTES) {
      await assertRemoteSize(client, { url, sizeBytes, errorCode: RemoteErrorCode.SERVER_FAILED, signal })
    }
    await moveFile(client, { url, remotePath, signal })
  } catch (error) {
    // A refused password is not sent again.
    if (error.code !== RemoteErrorCode.AUTHENTICATION_FAILED) client.sendDetachedRequest({ method: 'DELETE', url })
    throw error
  }
  onProgress?.(sizeBytes)
}
