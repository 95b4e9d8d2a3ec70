import { buffers, channel } from 'redux-saga'
import { call, cancel, fork, put, race, select, take } from 'redux-saga/effects'

import { runTransportRole } from '#core/connectivity/index.js'
import { callWithSignal, forwardChannel, getServices, waitForState } from '#core/effects.js'
import { createSender } from '#protocols/transfer/index.js'
import { RECOMMENDED_LIMITS } from './recommendations.js'
import { PeerStatus, selectPeerCount, selectSendSession } from './selectors.js'
import {
  peerAdmissionRequested,
  peerRemovalRequested,
  peerRetryRequested,
  peersChanged,
  peerStartRequested,
  sendSessionUpdated,
  transferStarted
} from './slice.js'

function * advertiseSession ({ id, transport: transportKind }, sender) {
  yield call(runTransportRole, {
    transportKind,
    * startRole ({ transport, onError, signal }) {
      sender.resume()
      // Interrupted receivers reconnect to the port that they know.
      const preferredPort = (yield select(selectSendSession))?.port ?? undefined
      const options = { summary: sender.summary, onConnection: sender.acceptConnection, preferredPort, onError, signal }
      const { port } = yield call(transport.advertiseSession, options)
      yield put(sendSessionUpdated({ id, port, advertisingErrorCode: null }))
    },
    * reportError (advertisingErrorCode) {
      yield put(sendSessionUpdated({ id, advertisingErrorCode }))
    },
    prepareSuspension: sender.interrupt,
    selectIsTransferring: (state) => selectPeerCount(state, [PeerStatus.SENDING]) > 0
  })
}

function * forwardCommands (sender) {
  const commands = {
    [transferStarted.type]: () => sender.startTransfer(),
    [peerStartRequested.type]: sender.startTransfer,
    [peerRetryRequested.type]: sender.retryPeer,
    [peerAdmissionRequested.type]: sender.admitPeer,
    [peerRemovalRequested.type]: sender.removePeer
  }
  while (true) {
    const { type, payload: peerId } = yield take(Object.keys(commands))
    commands[type](peerId)
  }
}

/** Runs the protocol's Sender until `session` leaves the store, and returns when its peers have been notified. */
export function * hostSession ({ session, content, password }) {
  const snapshots = channel(buffers.sliding(1))
  const sessionEnd = waitForState((state) => selectSendSession(state)?.id !== session.id)
  const options = {
    ...content,
    services: yield getServices(),
    transportKind: session.transport,
    sessionId: session.id,
    senderName: session.senderName,
    password,
    viewLimitSeconds: session.viewLimitSeconds,
    recommendedPeerCount: RECOMMENDED_LIMITS[session.transport].peerCount,
    onChange: snapshots.put
  }
  const [sender] = yield race([callWithSignal((signal) => createSender({ ...options, signal })), sessionEnd])
  if (!sender) return

  yield put(sendSessionUpdated({ id: session.id, isPrepared: true }))
  const advertisingTask = yield fork(advertiseSession, session, sender)
  try {
    yield race([forwardChannel(snapshots, peersChanged), call(forwardCommands, sender), sessionEnd])
  } finally {
    yield call(sender.close)
    yield cancel(advertisingTask)
  }
}
