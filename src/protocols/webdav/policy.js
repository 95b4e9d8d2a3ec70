import { utf8toStringLoose } from '@exodus/bytes/utf8.js'

import { CONNECT_TIMEOUT_MS, MAX_POLICY_BYTES, POLICY_FILE_NAME, PolicyLocation, RemoteErrorCode } from '#protocols/remote-fs.js'
import { AppError } from '#shared/errors.js'
import { createStatusError, HttpStatus } from './http-status.js'
import { formatFileUrl } from './urls.js'

const SNIFFED_BYTES = 1024

/** Reads the body and not Content-Type, which servers also get wrong for JSON. */
function isMarkup (bytes) {
  return utf8toStringLoose(bytes.subarray(0, SNIFFED_BYTES)).trimStart().startsWith('<')
}

/** The root often belongs to a web application. Its login page, redirect or refusal means that there is no policy. */
async function fetchPolicyFile (client, { directoryUrl, location, signal }) {
  const url = formatFileUrl(directoryUrl, [POLICY_FILE_NAME])
  const response = await client.sendRequest({ method: 'GET', url, signal, timeoutMs: CONNECT_TIMEOUT_MS })
  const { status, body: bytes } = response
  if (status >= HttpStatus.INTERNAL_SERVER_ERROR) throw createStatusError(response)
  if (status !== HttpStatus.OK || isMarkup(bytes)) return null
  if (bytes.length > MAX_POLICY_BYTES) {
    const message = `policy size ${bytes.length} exceeds MAX_POLICY_BYTES ${MAX_POLICY_BYTES}`
    throw new AppError(RemoteErrorCode.POLICY_TOO_LARGE, message)
  }
  return { bytes, location }
}

export async function fetchPolicy (client, { signal } = {}) {
  const rootPolicy = await fetchPolicyFile(client, { directoryUrl: client.rootUrl, location: PolicyLocation.ROOT, signal })
  if (rootPolicy || client.startUrl === client.rootUrl) return rootPolicy
  return fetchPolicyFile(client, { directoryUrl: client.startUrl, location: PolicyLocation.START_DIRECTORY, signal })
}
