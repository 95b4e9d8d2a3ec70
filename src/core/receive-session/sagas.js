import { call, fork, put, select, takeEvery } from 'redux-saga/effects'

import { waitUntilUnlocked } from '#core/app-lock/index.js'
import { assertOperationAllowed, Operation } from '#core/authorization/index.js'
import { consumeSubscription, getServices } from '#core/effects.js'
import { reportErrors } from '#core/toasts/index.js'
import { formatAddress } from '#shared/address.js'
import { createId } from '#shared/create-id.js'
import { AppError } from '#shared/errors.js'
import { watchDiscovery } from './discover-sessions.js'
import { parseJoinLink } from './join-address.js'
import { reportResult } from './report-result.js'
import { runReceiver } from './run-receiver.js'
import { selectIsReceiveActive } from './selectors.js'
import { addressPromptOpened, joinRequested, joinStarted, receiverClosed } from './slice.js'

const ReceiveErrorCode = Object.freeze({ ALREADY_RECEIVING: 'already-receiving', INVALID_LINK: 'invalid-link' })

function getSenderName ({ summary, endpoint }) {
  return summary?.senderName ?? formatAddress({ host: endpoint.addresses[0], port: endpoint.port })
}

function * joinSession ({ payload: target }) {
  if (yield select(selectIsReceiveActive)) return
  yield call(assertOperationAllowed, Operation.RECEIVE)
  const { crypto } = yield getServices()
  const joinId = createId(crypto)
  const senderName = getSenderName(target)
  yield put(joinStarted({ joinId, target, senderName }))
  try {
    yield call(runReceiver, { joinId, target })
  } finally {
    yield put(receiverClosed(joinId))
  }
}

/** Any app or web page can open a link, so it only fills in the address prompt. */
function * openLink (link) {
  yield call(waitUntilUnlocked)
  yield call(assertOperationAllowed, Operation.RECEIVE)
  const address = parseJoinLink(link)
  if (!address) throw new AppError(ReceiveErrorCode.INVALID_LINK, 'link is not handout://join with an IP literal and a port')
  if (yield select(selectIsReceiveActive)) throw new AppError(ReceiveErrorCode.ALREADY_RECEIVING, 'a receive session is active')
  yield put(addressPromptOpened(formatAddress(address)))
}

function * watchLinks () {
  const { links } = yield getServices()
  yield consumeSubscription(links.subscribe, reportErrors(openLink, 'receive:linkFailed'))
}

export const receiveSessionSagas = [
  fork(watchDiscovery),
  fork(watchLinks),
  takeEvery(joinRequested.type, reportErrors(joinSession, 'receive:joinFailed')),
  takeEvery(joinStarted.type, reportResult)
]
