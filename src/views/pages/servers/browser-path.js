import { generatePath } from 'react-router-native'

import { Path } from '#views/paths.js'

/** A remote directory's page is named by its depth, so that no name from a server becomes part of a route. */
export function getBrowserPath (depth) {
  return generatePath(Path.REMOTE_BROWSER, { depth: String(depth) })
}
