import { call, select } from 'redux-saga/effects'

import { computeExpiresAt, selectCappedViewLimit } from '#core/expiry/index.js'
import { createDirectories, ensureReceivedDirectory, ItemSource, storeFiles } from '#core/library/index.js'

/** Moves verified files into "Received". Their viewing limit starts now, under the policy that applies now. */
export function * storeBatch ({ joinRecord, manifest, files, emptyDirectories }) {
  const fields = { source: ItemSource.RECEIVED, sessionId: manifest.sessionId, senderName: manifest.senderName }
  const directoryId = yield call(ensureReceivedDirectory)
  const directoryPaths = [...files.map((file) => file.directoryPath), ...emptyDirectories]
  const getDirectoryId = yield call(createDirectories, { parentId: directoryId, directoryPaths, fields })
  if (files.length === 0) return

  const expiresAt = yield call(computeExpiresAt, yield select(selectCappedViewLimit, manifest.viewLimitSeconds))
  yield call(storeFiles, files.map(({ temporaryPath, directoryPath, name, sizeBytes, fileIndex }) => (
    { temporaryPath, parentId: getDirectoryId(directoryPath), name, sizeBytes, fileIndex, expiresAt, ...fields }
  )))
  if (expiresAt) yield call(joinRecord.addExpiringFileIndexes, manifest.sessionId, files.map((file) => file.fileIndex))
}
