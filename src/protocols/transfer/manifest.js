export const ManifestLimit = Object.freeze({
  TOO_MANY_FILES: 'too-many-files',
  FILE_TOO_LARGE: 'file-too-large',
  DIRECTORY_TOO_DEEP: 'directory-too-deep',
  MANIFEST_TOO_LARGE: 'manifest-too-large'
})
export function findExceededLimit () { return null }
