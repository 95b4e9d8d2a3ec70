// sshd, Dropbear and Apache never run as root in a test: under root they run as "nobody", so file permissions apply.
import { execFileSync } from 'node:child_process'

import { createDiskTree } from './disk-tree.js'

const NOBODY_ID = 65534

export function isRoot () {
  return process.getuid() === 0
}

export function getUnprivilegedUser () {
  return isRoot() ? { uid: NOBODY_ID, gid: NOBODY_ID } : { uid: process.getuid(), gid: process.getgid() }
}

/** Makes the unprivileged user the owner of `directory` and its descendants. */
export function grantOwnership (directory) {
  if (isRoot()) execFileSync('chown', ['-R', `${NOBODY_ID}:${NOBODY_ID}`, directory])
}

/** Like `createDiskTree`, but the unprivileged user owns each written file. */
export function createUnprivilegedTree (directory) {
  const tree = createDiskTree(directory)
  return {
    ...tree,
    writeFile (path, content) {
      tree.writeFile(path, content)
      grantOwnership(directory)
    }
  }
}
