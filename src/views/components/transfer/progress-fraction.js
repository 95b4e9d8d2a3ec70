const MAX_UNVERIFIED_FRACTION = 0.99

/** Reaches 1 only when the files are verified and stored, also when they have no bytes. */
export function getProgressFraction ({ transferredBytes, totalBytes, isComplete = false }) {
  return isComplete ? 1 : Math.min(transferredBytes / Math.max(totalBytes, 1), MAX_UNVERIFIED_FRACTION)
}
