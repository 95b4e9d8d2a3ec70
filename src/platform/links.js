import { createIncomingUrlSource } from './incoming-urls.js'

export function createLinks () {
  return createIncomingUrlSource((url) => url.startsWith('handout://join') ? url : null)
}
