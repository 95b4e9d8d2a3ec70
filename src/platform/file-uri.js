const FILE_URI_PREFIX = 'file://'

export function isFileUri (uri) {
  return uri.startsWith(FILE_URI_PREFIX)
}

export function convertPathToUri (path) {
  return FILE_URI_PREFIX + path.split('/').map(encodeURIComponent).join('/')
}

export function convertUriToPath (fileUri) {
  return decodeURIComponent(fileUri.slice(FILE_URI_PREFIX.length))
}
