import { AppError, ErrorCode } from '#shared/errors.js'
import { createStatusError, HttpStatus } from './http-status.js'
import { fetchResource } from './propfind.js'

/** Without Content-Length, a cut connection looks like the end of the body, so the file's properties decide. */
async function getExpectedSize (client, { response: { url, headers }, listedBytes, storedBytes, signal }) {
  if (headers['content-length'] && !headers['content-encoding']) return Number(headers['content-length'])
  if (storedBytes === listedBytes) return listedBytes
  return (await fetchResource(client, { url, signal })).sizeBytes ?? storedBytes
}

export async function downloadFile (client, { fileSystem, remotePath, localPath, sizeBytes: listedBytes, signal, onProgress }) {
  const url = client.getFileUrl(remotePath)
  const headers = { 'Accept-Encoding': 'identity' }
  const response = await client.downloadFile({ url, headers, path: localPath, signal, onProgress })
  if (response.status !== HttpStatus.OK) throw createStatusError(response)

  const storedBytes = await fileSystem.getFileSize(localPath)
  const expectedBytes = await getExpectedSize(client, { response, listedBytes, storedBytes, signal })
  if (storedBytes !== expectedBytes) {
    throw new AppError(ErrorCode.CONNECTION_LOST, `storedBytes ${storedBytes} of ${url} differs from expectedBytes ${expectedBytes}`)
  }
  onProgress?.(storedBytes)
  return { sizeBytes: storedBytes }
}
