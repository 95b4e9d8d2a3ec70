import { buffers, channel } from 'redux-saga'
import { call, put, race, select } from 'redux-saga/effects'

import { selectIsLocked } from '#core/app-lock/index.js'
import { Operation, selectIsOperationAllowed } from '#core/authorization/index.js'
import { runTransportRole, transportRequested } from '#core/connectivity/index.js'
import { forwardChannel, waitForState } from '#core/effects.js'
import { ReceiverState } from '#protocols/transfer/index.js'
import { selectOpenReceiver, selectReceiveSession, selectRequestedTransport } from './selectors.js'
import { discoveryErrorChanged, nearbySessionsChanged } from './slice.js'

/** A receiver's connection depends on discovery, so discovery outlives the Receive screen for as long as one is open. */
function selectDiscoveryTransport (state) {
  const openReceiver = selectOpenReceiver(state)
  if (openReceiver) return openReceiver.transport
  return selectIsOperationAllowed(state, Operation.RECEIVE) && !selectIsLocked(state) ? selectRequestedTransport(state) : null
}

function * discoverSessions (transportKind) {
  const sessionLists = channel(buffers.sliding(1))
  const role = {
    transportKind,
    * startRole ({ transport, onError, signal }) {
      sessionLists.put([])
      yield call(transport.discoverSessions, { onSessions: sessionLists.put, onError, signal })
      yield put(discoveryErrorChanged(null))
    },
    * reportError (errorCode) {
      yield put(discoveryErrorChanged(errorCode))
    },
    * prepareSuspension () {
      yield waitForState((state) => !selectOpenReceiver(state))
    },
    selectIsTransferring: (state) => selectReceiveSession(state)?.state === ReceiverState.RECEIVING
  }
  yield put(transportRequested(transportKind))
  yield race([forwardChannel(sessionLists, nearbySessionsChanged), call(runTransportRole, role)])
}

export function * watchDiscovery () {
  while (true) {
    yield waitForState(selectDiscoveryTransport)
    const transportKind = yield select(selectDiscoveryTransport)
    const selectHasTransportChanged = (state) => selectDiscoveryTransport(state) !== transportKind
    yield race([call(discoverSessions, transportKind), waitForState(selectHasTransportChanged)])
    yield put(nearbySessionsChanged([]))
    yield put(discoveryErrorChanged(null))
  }
}
