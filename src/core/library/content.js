// Content is stored under its item's id, so no name from outside ever becomes a path.
import pLimit from 'p-limit'

import { createId } from '#shared/create-id.js'

const MAX_CONCURRENT_FILE_OPERATIONS = 16

export function getContentPath (fileSystem, item) {
  return `${fileSystem.contentDirectory}/${item.localPath}`
}

export function createTemporaryPath ({ crypto, fileSystem }) {
  return `${fileSystem.temporaryDirectory}/${createId(crypto)}`
}

function settleFileOperations (inputs, operation) {
  const limitConcurrency = pLimit(MAX_CONCURRENT_FILE_OPERATIONS)
  return Promise.allSettled(inputs.map((input) => limitConcurrency(operation, input)))
}

/** Rejects only after every move has settled, so that the caller's clean-up misses no file. */
export async function moveFiles (fileSystem, moves) {
  const results = await settleFileOperations(moves, (move) => fileSystem.moveFile(move.sourcePath, move.destinationPath))
  const failure = results.find(({ status }) => status === 'rejected')
  if (failure) throw failure.reason
}

/** Removes files that no row refers to. It never rejects, because the next start-up removes whatever remains. */
export async function discardFiles (fileSystem, paths) {
  await settleFileOperations(paths, fileSystem.removePath)
}
