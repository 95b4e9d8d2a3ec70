import { uniqBy } from 'es-toolkit'

import { RemoteErrorCode } from '#protocols/remote-fs.js'
import { AppError } from '#shared/errors.js'
import { createStatusError, HttpStatus, isWriteSuccessful } from './http-status.js'
import { assertUrlIsUnused, fetchResource } from './propfind.js'
import { isValidName } from './urls.js'

// fetch reports no progress, so this covers the whole body: megabytes for a large directory.
const LISTING_TIMEOUT_MS = 60_000

function createEntry ({ path, isDirectory, sizeBytes, modifiedAt }) {
  return { name: path.at(-1), isDirectory, sizeBytes: isDirectory ? 0 : sizeBytes ?? 0, modifiedAt }
}

export async function fetchDirectory (client, { remotePath, ...options }) {
  const url = client.getDirectoryUrl(remotePath)
  const resource = await fetchResource(client, { url, ...options })
  if (!resource.isDirectory) throw new AppError(RemoteErrorCode.PATH_NOT_FOUND, `${url} is not a directory`)
  return resource
}

export async function listDirectory (client, { remotePath, signal }) {
  const { children } = await fetchDirectory(client, { remotePath, depth: 1, signal, timeoutMs: LISTING_TIMEOUT_MS })
  const entries = children.map(createEntry).filter(({ name }) => isValidName(name))
  return uniqBy(entries, ({ name }) => name)
}

export async function createDirectory (client, { remotePath, signal }) {
  const url = client.getDirectoryUrl(remotePath)
  // rclone reports success for a directory that exists.
  await assertUrlIsUnused(client, { url, signal })
  const response = await client.sendRequest({ method: 'MKCOL', url, signal })
  if (isWriteSuccessful(response)) return
  // The status does not tell a file of this name from a read-only share.
  if (response.status !== HttpStatus.UNAUTHORIZED) await assertUrlIsUnused(client, { url: client.getFileUrl(remotePath), signal })
  throw createStatusError(response)
}
