import { isAnyOf } from '@reduxjs/toolkit'
import { call, cancel, fork, put, select, take, takeEvery, takeLeading } from 'redux-saga/effects'

import { callWithSignal, getSagaRunner } from '#core/effects.js'
import { saveHostKey, selectServer } from '#core/servers/index.js'
import { reportErrors } from '#core/toasts/index.js'
import { createConnection } from './connection.js'
import { convertToFailure } from './errors.js'
import { loadListing } from './listing.js'
import {
  connectFailed,
  connectRequested,
  connectSucceeded,
  directoryChanged,
  downloadRequested,
  hostKeyAccepted,
  isDisconnectAction,
  listingRequested,
  uploadRequested
} from './slice.js'
import { runDownload, runUpload } from './transfer.js'

function * browseServer (connection) {
  try {
    yield call(connection.openConnection)
  } catch (error) {
    yield put(connectFailed(convertToFailure(error)))
    return
  }
  const isChangeOnServer = (action) => directoryChanged.match(action) && action.payload.serverId === connection.server.id
  yield takeEvery([listingRequested.type, isChangeOnServer], loadListing, connection)
  yield put(listingRequested({ remotePath: [] }))
  yield put(connectSucceeded())
}

/** Returns once both browsing and any forked transfer have ended. `signal` then aborts, which closes the connection. */
function * runSession (server, signal) {
  const connection = createConnection({ server, runSaga: yield getSagaRunner(), signal })
  const browseTask = yield fork(browseServer, connection)
  while (true) {
    const action = yield take(isAnyOf(downloadRequested, uploadRequested, connectRequested, isDisconnectAction))
    if (downloadRequested.match(action)) yield fork(runDownload, connection, action.payload)
    else if (uploadRequested.match(action)) yield fork(runUpload, connection, action.payload)
    else return yield cancel(browseTask)
  }
}

function * connectServer ({ payload: serverId }) {
  const server = yield select(selectServer, serverId)
  if (server) yield callWithSignal((signal) => runSession(server, signal))
}

/** Only a first key can be accepted. A changed one stays blocked until the saved key is removed. */
function * trustHostKey ({ payload: { serverId, hostKey } }) {
  if ((yield select(selectServer, serverId))?.hostKeyFingerprint) return
  yield call(saveHostKey, serverId, hostKey)
  yield put(connectRequested(serverId))
}

export const remoteBrowserSagas = [
  takeEvery(connectRequested.type, connectServer),
  takeLeading(hostKeyAccepted.type, reportErrors(trustHostKey, 'servers:form.saveFailed'))
]
