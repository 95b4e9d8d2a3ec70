import { getContentPath } from '#core/library/index.js'
import { findExceededLimit } from '#protocols/transfer/index.js'

function describeFile ({ item: { name, sizeBytes, mimeType }, directoryPath }) {
  return { name, sizeBytes, mimeType, directoryPath }
}

export function isPlanEmpty ({ files, emptyDirectories }) {
  return files.length === 0 && emptyDirectories.length === 0
}

/** Returns the ManifestLimit that an export plan exceeds, or null. */
export function findExceededPlanLimit ({ files, emptyDirectories }) {
  return findExceededLimit({ files: files.map(describeFile), emptyDirectories })
}

/** Converts an export plan to the protocol's TransferContent. */
export function createTransferContent ({ files, emptyDirectories }, fileSystem) {
  const transferFiles = files.map((file) => ({ ...describeFile(file), path: getContentPath(fileSystem, file.item) }))
  return { files: transferFiles, emptyDirectories }
}
