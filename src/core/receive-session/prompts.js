// The protocol's two questions to the user: the password, and Accept or Decline.
import { sumBy } from 'es-toolkit'
import { call, put, race, select, take } from 'redux-saga/effects'

import { getServices, waitForState } from '#core/effects.js'
import { sanitizeName } from '#core/library/index.js'
import { TransferReason } from '#protocols/transfer/index.js'
import { AppError } from '#shared/errors.js'
import { selectIsCurrentJoin, selectReceivedItems } from './selectors.js'
import { offerAccepted, offerDeclined, passwordSubmitted, receiveSessionUpdated } from './slice.js'

/** Shows a prompt by applying `changes` to the session, and returns the first action of `answerTypes`. */
function * promptUser ({ joinId, changes, answerTypes }) {
  yield put(receiveSessionUpdated({ joinId, ...changes }))
  const [answer] = yield race([take(answerTypes), waitForState((state) => !selectIsCurrentJoin(state, joinId))])
  if (!answer) throw new AppError(TransferReason.CANCELLED, `joinId ${joinId} was closed during a prompt`)
  return answer
}

export function * requestPassword ({ joinId, passwordRequest }) {
  const answer = yield call(promptUser, { joinId, changes: { passwordRequest }, answerTypes: [passwordSubmitted.type] })
  return answer.payload
}

function createEntry (path, sizeBytes) {
  const names = path.map((name) => sanitizeName(name))
  return { name: names.at(-1), directoryPath: names.slice(0, -1), sizeBytes }
}

function createOffer ({ sessionId, files, emptyDirectories, viewLimitSeconds }) {
  // Immer does not descend into a frozen array, which saves a pass over every entry.
  const entries = Object.freeze([
    ...files.map((file) => createEntry([...file.directoryPath, file.name], file.sizeBytes)),
    ...emptyDirectories.map((directoryPath) => createEntry(directoryPath, null))
  ])
  return { sessionId, entries, fileCount: files.length, totalBytes: sumBy(files, (file) => file.sizeBytes), viewLimitSeconds }
}

/** A file that has expired since an earlier attempt counts too: receiving it again would extend its viewing limit. */
function * findCompletedFileIndexes ({ sessionId, files }, joinRecord) {
  const items = yield select(selectReceivedItems, sessionId)
  const expiringIndexes = new Set(joinRecord.getExpiringFileIndexes(sessionId))
  return [...files.keys()].filter((index) => expiringIndexes.has(index) || items.get(index)?.sizeBytes === files[index].sizeBytes)
}

export function * reviewManifest ({ joinId, joinRecord, manifest }) {
  const { fileSystem } = yield getServices()
  const { senderName, files } = manifest
  const offer = createOffer(manifest)
  const completedFileIndexes = yield call(findCompletedFileIndexes, manifest, joinRecord)

  const requiredBytes = offer.totalBytes - sumBy(completedFileIndexes, (index) => files[index].sizeBytes)
  const missingBytes = requiredBytes - (yield call(fileSystem.getFreeBytes))
  if (missingBytes > 0) {
    yield put(receiveSessionUpdated({ joinId, senderName, missingBytes }))
    return { declineReason: TransferReason.DISK_FULL }
  }

  const changes = { senderName, offer, passwordRequest: null }
  const answer = yield call(promptUser, { joinId, changes, answerTypes: [offerAccepted.type, offerDeclined.type] })
  return offerAccepted.match(answer) ? { completedFileIndexes } : { declineReason: TransferReason.DECLINED }
}
