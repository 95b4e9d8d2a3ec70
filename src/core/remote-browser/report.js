// A transfer updates one mutable report, so that it dispatches no action per file or per block.

export function createTransferReport () {
  return {
    /** @type {import('./slice.js').TransferProgress} */
    progress: { fileCount: null, completedCount: 0, totalBytes: 0, transferredBytes: 0 },
    skippedCounts: { expiring: 0, reserved: 0, unreadable: 0 },
    hasCreatedDirectory: false
  }
}

export function hasTransferStarted ({ progress, hasCreatedDirectory }) {
  return hasCreatedDirectory || progress.transferredBytes > 0 || progress.completedCount > 0
}

/** Returns the `onProgress` of one file, which adds its bytes to `progress`. */
export function createProgressListener (progress) {
  let countedBytes = 0
  return function countBytes (transferredBytes) {
    progress.transferredBytes += transferredBytes - countedBytes
    countedBytes = transferredBytes
  }
}
