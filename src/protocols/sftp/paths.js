/** §6.2: "/" separates names, whatever the server's operating system. */
export function joinPath (directory, ...names) {
  return names.length === 0 ? directory : `${directory.replace(/\/$/, '')}/${names.join('/')}`
}

/** Whether `path` is `directory` or lies below it. Both are canonical. */
export function isWithinDirectory (path, directory) {
  return path === directory || path.startsWith(joinPath(directory, ''))
}
