import { AppError } from '#shared/errors.js'
import { hasTooManyDirectories } from './directory-count.js'
import { TAG_BYTES } from './frames.js'
import { MAX_DIRECTORY_DEPTH, MAX_FILE_BYTES, MAX_FILE_COUNT, MAX_FRAME_BYTES, PROTOCOL_VERSION } from './limits.js'
import { encodeMessage } from './messages.js'

export const ManifestLimit = Object.freeze({
  TOO_MANY_FILES: 'too-many-files',
  FILE_TOO_LARGE: 'file-too-large',
  DIRECTORY_TOO_DEEP: 'directory-too-deep',
  MANIFEST_TOO_LARGE: 'manifest-too-large'
})

/** An upper bound for the manifest's fields other than `files` and `emptyDirectories`. */
const SESSION_FIELDS_BYTES = 1024
const UNKNOWN_SHA256 = '0'.repeat(64)

function describeFile ({ name, sizeBytes, mimeType, directoryPath }, sha256) {
  return { name, sizeBytes, mimeType, sha256, directoryPath }
}

export function findExceededLimit ({ files, emptyDirectories }) {
  if (Math.max(files.length, emptyDirectories.length) > MAX_FILE_COUNT) return ManifestLimit.TOO_MANY_FILES
  if (hasTooManyDirectories({ files, emptyDirectories })) return ManifestLimit.TOO_MANY_FILES
  if (files.some((file) => file.sizeBytes > MAX_FILE_BYTES)) return ManifestLimit.FILE_TOO_LARGE

  const directoryPaths = [...files.map((file) => file.directoryPath), ...emptyDirectories]
  if (directoryPaths.some((path) => path.length > MAX_DIRECTORY_DEPTH)) return ManifestLimit.DIRECTORY_TOO_DEEP

  const content = encodeMessage({ files: files.map((file) => describeFile(file, UNKNOWN_SHA256)), emptyDirectories })
  return content.length + SESSION_FIELDS_BYTES + TAG_BYTES > MAX_FRAME_BYTES ? ManifestLimit.MANIFEST_TOO_LARGE : null
}

export async function createManifest ({ files, emptyDirectories, sessionId, senderName, salt, viewLimitSeconds, hashFile }) {
  const limit = findExceededLimit({ files, emptyDirectories })
  if (limit) throw new AppError(limit, `content with fileCount ${files.length} exceeds the limit ${limit}`)
  return {
    v: PROTOCOL_VERSION,
    sessionId,
    senderName,
    files: await Promise.all(files.map(async (file) => describeFile(file, await hashFile(file.path)))),
    emptyDirectories,
    passwordRequired: salt !== null,
    salt,
    viewLimitSeconds
  }
}
