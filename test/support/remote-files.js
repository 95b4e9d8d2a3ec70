import { readFileSync, writeFileSync } from 'node:fs'

import { createTemporaryDirectory } from './cleanup.js'

/** Returns an unused path that is removed after the current test. */
export function createLocalPath () {
  return `${createTemporaryDirectory()}/local`
}

export function createLocalFile (content) {
  const localPath = createLocalPath()
  writeFileSync(localPath, content)
  return localPath
}

export async function downloadText (remoteFs, options) {
  const localPath = createLocalPath()
  await remoteFs.downloadFile({ localPath, sizeBytes: 0, ...options })
  return readFileSync(localPath, 'utf8')
}

export function uploadContent (remoteFs, { content, ...options }) {
  return remoteFs.uploadFile({ localPath: createLocalFile(content), sizeBytes: Buffer.byteLength(content), ...options })
}
