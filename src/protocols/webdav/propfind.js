import { isEqual, minBy } from 'es-toolkit'

import { RemoteErrorCode } from '#protocols/remote-fs.js'
import { AppError } from '#shared/errors.js'
import { createStatusError, HttpStatus } from './http-status.js'
import { parseMultistatus } from './multistatus.js'
import { parseHref } from './urls.js'

const REQUEST_BODY = '<?xml version="1.0" encoding="utf-8"?>' +
  '<d:propfind xmlns:d="DAV:"><d:prop><d:resourcetype/><d:getcontentlength/><d:getlastmodified/></d:prop></d:propfind>'

const PROPFIND_ERROR_CODES = {
  [HttpStatus.BAD_REQUEST]: RemoteErrorCode.NOT_WEBDAV,
  [HttpStatus.METHOD_NOT_ALLOWED]: RemoteErrorCode.NOT_WEBDAV,
  [HttpStatus.NOT_IMPLEMENTED]: RemoteErrorCode.NOT_WEBDAV
}

// Apache answers 400, and so NOT_WEBDAV, to a directory URL that names a file.
const MISSING_RESOURCE_CODES = [RemoteErrorCode.PATH_NOT_FOUND, RemoteErrorCode.NOT_WEBDAV]

/** Behind a reverse proxy the hrefs may have another prefix than `url`. The shortest is then the requested resource. */
function findRequestedResource (resources, url) {
  const requestedPath = parseHref(url)
  return resources.find(({ path }) => isEqual(path, requestedPath)) ?? minBy(resources, ({ path }) => path.length)
}

function isChildPath (path, parentPath) {
  return path.length === parentPath.length + 1 && parentPath.every((name, index) => name === path[index])
}

/** Resolves to the Resource at `url`, with its readable `children` when `depth` is 1. */
export async function fetchResource (client, { url, depth = 0, signal, timeoutMs }) {
  const headers = { Depth: String(depth), 'Content-Type': 'application/xml; charset=utf-8' }
  const response = await client.sendRequest({ method: 'PROPFIND', url, headers, body: REQUEST_BODY, signal, timeoutMs })
  if (response.status !== HttpStatus.MULTI_STATUS) throw createStatusError(response, PROPFIND_ERROR_CODES)

  const resources = await parseMultistatus(response.body, { signal })
  const resource = findRequestedResource(resources, url)
  if (resource?.status !== HttpStatus.OK) {
    throw createStatusError({ ...response, status: resource?.status ?? HttpStatus.NOT_FOUND })
  }
  const children = resources.filter(({ path, status }) => status === HttpStatus.OK && isChildPath(path, resource.path))
  return { ...resource, children }
}

export async function assertUrlIsUnused (client, { url, signal }) {
  try {
    await fetchResource(client, { url, signal })
  } catch (error) {
    if (MISSING_RESOURCE_CODES.includes(error.code)) return
    throw error
  }
  throw new AppError(RemoteErrorCode.ALREADY_EXISTS, `${url} exists`)
}

/** Rejects with `errorCode` if the server reports another size than `sizeBytes` for the file at `url`. */
export async function assertRemoteSize (client, { url, sizeBytes, errorCode, signal }) {
  const { sizeBytes: remoteBytes } = await fetchResource(client, { url, signal })
  if (remoteBytes !== null && remoteBytes !== sizeBytes) {
    throw new AppError(errorCode, `remoteBytes ${remoteBytes} of ${url} differs from the local sizeBytes ${sizeBytes}`)
  }
}
