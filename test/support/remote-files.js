import { readFileSync, writeFileSync } from 'node:fs'

import { AppError, ErrorCode } from '#shared/errors.js'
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

/** Transfer options that abort at the first progress report. */
export function createCancellation () {
  const controller = new AbortController()
  return { signal: controller.signal, onProgress: () => controller.abort(new AppError(ErrorCode.CANCELLED, 'cancelled')) }
}

export async function listEntryNames (remoteFs, remotePath = []) {
  const entries = await remoteFs.listDirectory({ remotePath })
  return entries.map(({ name }) => name)
}

export async function downloadText (remoteFs, options) {
  const localPath = createLocalPath()
  await remoteFs.downloadFile({ localPath, sizeBytes: 0, ...options })
  return readFileSync(localPath, 'utf8')
}

export function uploadContent (remoteFs, { content, ...options }) {
  return remoteFs.uploadFile({ localPath: createLocalFile(content), sizeBytes: Buffer.byteLength(content), ...options })
}
