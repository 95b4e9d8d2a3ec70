// Any app can send any URL. A URL is accepted only if it cannot point at Handout's own content,
// since importing that would turn an expiring file into a permanent one.
import { DocumentDirectoryPath, TemporaryDirectoryPath } from '@dr.pogodin/react-native-fs'
import { attempt, trimEnd, zip } from 'es-toolkit'
import { Platform } from 'react-native'
import { getBundleId } from 'react-native-device-info'
import { URLSearchParams } from 'whatwg-url-minimum'

import { convertUriToPath, isFileUri } from './file-uri.js'
import { createIncomingUrlSource } from './incoming-urls.js'

/** IncomingFiles.kt builds this URL, with a `uri` and a `name` parameter for each file. */
const ANDROID_IMPORT_URL_PREFIX = 'handout://import?'

const CONTENT_URI_PATTERN = /^content:\/\/(?:\d+@)?([\w.-]+)\//

function isContentUriOfOtherApp (uri) {
  const authority = CONTENT_URI_PATTERN.exec(uri)?.[1]
  return authority !== undefined && !authority.startsWith(`${getBundleId()}.`)
}

function parseAndroidUrl (url) {
  if (!url.startsWith(ANDROID_IMPORT_URL_PREFIX)) return null
  const parameters = new URLSearchParams(url.slice(ANDROID_IMPORT_URL_PREFIX.length))
  const files = zip(parameters.getAll('uri'), parameters.getAll('name'))
    .map(([uri = '', name = '']) => ({ uri, name }))
    .filter(({ uri }) => isContentUriOfOtherApp(uri))
  return files.length > 0 ? files : null
}

/** On iOS, /var is a link to /private/var, and the system uses both forms. */
function removePrivatePrefix (path) {
  return path.replace(/^\/private\//, '/')
}

function isInboxDirectory (directory) {
  const inboxDirectories = [`${DocumentDirectoryPath}/Inbox`, `${trimEnd(TemporaryDirectoryPath, '/')}/${getBundleId()}-Inbox`]
  return inboxDirectories.map(removePrivatePrefix).includes(removePrivatePrefix(directory))
}

function parseIosUrl (url) {
  if (!isFileUri(url)) return null
  const [decodingError, path] = attempt(() => convertUriToPath(url))
  if (decodingError) return null
  const segments = path.split('/')
  const name = segments.pop()
  return isInboxDirectory(segments.join('/')) && !['', '.', '..'].includes(name) ? [{ uri: url, name }] : null
}

/** iOS passes a copy as a `file:` URI. Android passes the original as a `content:` URI, which react-native-fs can read. */
export function createExternalFiles ({ fileSystem }) {
  return {
    ...createIncomingUrlSource(Platform.OS === 'ios' ? parseIosUrl : parseAndroidUrl),
    async copyFile (uri, destinationPath) {
      await fileSystem.copyFile(isFileUri(uri) ? convertUriToPath(uri) : uri, destinationPath)
    },
    async releaseFile (uri) {
      if (isFileUri(uri)) await fileSystem.removePath(convertUriToPath(uri))
    }
  }
}
