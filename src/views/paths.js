import { generatePath } from 'react-router-native'

/** Route patterns. The first segment names the tab that a page belongs to. The functions below fill in parameters. */
export const Path = Object.freeze({
  LIBRARY: '/library',
  DIRECTORY: '/library/directories/:directoryId',
  SEARCH: '/library/search',
  VIEWER: '/library/files/:itemId',
  SEND: '/send',
  SEND_SESSION: '/send/session',
  RECEIVE: '/receive',
  SERVERS: '/servers',
  ADD_SERVER: '/servers/new',
  EDIT_SERVER: '/servers/:serverId/edit',
  REMOTE_BROWSER: '/servers/browser/:depth',
  SETTINGS: '/settings'
})

export function getTabPath (pathname) {
  return `/${pathname.split('/')[1]}`
}

/** `directoryId` null is the top of the Library. */
export function getDirectoryPath (directoryId) {
  return directoryId === null ? Path.LIBRARY : generatePath(Path.DIRECTORY, { directoryId })
}

export function getViewerPath (itemId) {
  return generatePath(Path.VIEWER, { itemId })
}

export function getEditServerPath (serverId) {
  return generatePath(Path.EDIT_SERVER, { serverId })
}

/** A remote directory's page is named by its depth, so that no name from a server becomes part of a route. */
export function getBrowserPath (depth) {
  return generatePath(Path.REMOTE_BROWSER, { depth: String(depth) })
}
