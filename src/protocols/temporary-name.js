import { createId } from '#shared/create-id.js'

/** The name of an upload until it is complete. No leading dot and no ".part", because servers are often set to refuse those. */
export function createTemporaryName (crypto) {
  return `handout-upload-${createId(crypto)}.tmp`
}
