import { once } from 'es-toolkit'
import { call, put, race, select } from 'redux-saga/effects'

import { selectIsLocked } from '#core/app-lock/index.js'
import { Operation, selectIsOperationAllowed } from '#core/authorization/index.js'
import { selectIsSuspended } from '#core/connectivity/index.js'
import { getProtocols, getSagaRunner, getServices, waitForState } from '#core/effects.js'
import { selectSettings } from '#core/settings/index.js'
import { createReceiver, TransferReason } from '#protocols/transfer/index.js'
import { openJoinRecord } from './join-records.js'
import { requestPassword, reviewManifest } from './prompts.js'
import { qualifyManifest } from './qualify-manifest.js'
import { selectIsCurrentJoin } from './selectors.js'
import { progressChanged, receiveSessionUpdated } from './slice.js'
import { storeBatch } from './store-batch.js'

function * startReceiver ({ joinId, joinRecord, target }) {
  const services = yield getServices()
  const { transports } = yield getProtocols()
  const runSaga = yield getSagaRunner()
  const dispatchAction = (action) => runSaga(function * () { yield put(action) })
  const { peerId, resumeToken } = joinRecord.getRecord()
  // A receiver has one manifest, and passes it again with each batch.
  const getQualifiedManifest = once((manifest) => qualifyManifest(services.crypto, manifest))
  return createReceiver({
    services,
    peerId,
    peerName: (yield select(selectSettings)).deviceName,
    resumeToken,
    summary: target.summary ?? undefined,
    openConnection: ({ signal }) => transports[target.transport].joinSession({ endpoint: target.endpoint, signal }),
    requestPassword: (passwordRequest) => runSaga(requestPassword, { joinId, passwordRequest }),
    reviewManifest: (manifest) => runSaga(reviewManifest, { joinId, joinRecord, manifest: getQualifiedManifest(manifest) }),
    storeFiles: (batch) => runSaga(storeBatch, { ...batch, joinRecord, manifest: getQualifiedManifest(batch.manifest) }),
    onState: (status) => dispatchAction(receiveSessionUpdated({ joinId, ...status })),
    onProgress: (progress) => dispatchAction(progressChanged({ joinId, ...progress })),
    onResumeToken: joinRecord.saveResumeToken
  })
}

/** After a return to the foreground, incoming files still wait for the unlock. */
function * interruptInBackground (receiver) {
  while (true) {
    yield waitForState(selectIsSuspended)
    receiver.interrupt()
    yield waitForState((state) => !selectIsSuspended(state) && !selectIsLocked(state))
    receiver.resume()
  }
}

function selectCancelReason (state, joinId) {
  if (!selectIsCurrentJoin(state, joinId)) return TransferReason.CANCELLED
  return selectIsOperationAllowed(state, Operation.RECEIVE) ? null : TransferReason.FORBIDDEN_BY_POLICY
}

/** Runs the protocol's Receiver, and returns once its connection has closed. */
export function * runReceiver ({ joinId, target }) {
  const joinRecord = yield call(openJoinRecord, yield getServices(), target)
  const receiver = yield call(startReceiver, { joinId, joinRecord, target })
  try {
    const cancellation = waitForState((state) => selectCancelReason(state, joinId))
    yield race([receiver.result, call(interruptInBackground, receiver), cancellation])
  } finally {
    // Without a reason the receiver has finished already, or the app is shutting down.
    receiver.cancel((yield select(selectCancelReason, joinId)) ?? TransferReason.CONNECTION_LOST)
  }
  yield receiver.result
}
