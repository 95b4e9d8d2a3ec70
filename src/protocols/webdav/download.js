import { ErrorCode } from '#shared/errors.js'
import { createStatusError, HttpStatus } from './http-status.js'
import { assertRemoteSize } from './propfind.js'

/**
 * The Http service rejects a body that is shorter than its Content-Length. Without that header, a lost connection
 * looks like the end of the body, so the listing or the file's current properties decide.
 */
async function getVerifiedSize (client, { response: { url, headers }, fileSystem, localPath, listedBytes, signal }) {
  if (headers['content-length'] && !headers['content-encoding']) return Number(headers['content-length'])

  const storedBytes = await fileSystem.getFileSize(localPath)
  if (storedBytes !== listedBytes) {
    await assertRemoteSize(client, { url, sizeBytes: storedBytes, errorCode: ErrorCode.CONNECTION_LOST, signal })
  }
  return storedBytes
}

export async function downloadFile (client, { fileSystem, remotePath, localPath, sizeBytes: listedBytes, signal, onProgress }) {
  const url = client.getFileUrl(remotePath)
  const headers = { 'Accept-Encoding': 'identity' }
  const response = await client.downloadFile({ url, headers, path: localPath, signal, onProgress })
  if (response.status !== HttpStatus.OK) throw createStatusError(response)

  const sizeBytes = await getVerifiedSize(client, { response, fileSystem, localPath, listedBytes, signal })
  onProgress?.(sizeBytes)
  return { sizeBytes }
}
