import { call, fork, put, select, takeEvery } from 'redux-saga/effects'

import { waitUntilUnlocked } from '#core/app-lock/index.js'
import { assertOperationAllowed, Operation } from '#core/authorization/index.js'
import { permissionRequested } from '#core/connectivity/index.js'
import { consumeSubscription, getServices, waitForState } from '#core/effects.js'
import { selectIsAnyTransferActive } from '#core/keep-awake/index.js'
import { selectReceivedDirectory } from '#core/library/index.js'
import { showNotification } from '#core/notifications/index.js'
import { reportErrors, toastShown, ToastTone } from '#core/toasts/index.js'
import { i18n } from '#locales/index.js'
import { ReceiverState, TransferReason } from '#protocols/transfer/index.js'
import { formatAddress } from '#shared/address.js'
import { createId } from '#shared/create-id.js'
import { AppError } from '#shared/errors.js'
import { Permission } from '#shared/services.js'
import { watchDiscovery } from './discover-sessions.js'
import { parseJoinLink } from './join-address.js'
import { runReceiver } from './run-receiver.js'
import { selectIsCurrentJoin, selectIsReceiveActive, selectReceiveSession, selectRequestedTransport } from './selectors.js'
import { addressPromptOpened, joinRequested, joinStarted, receiverClosed, receiveSessionClosed } from './slice.js'

const ReceiveErrorCode = Object.freeze({ ALREADY_RECEIVING: 'already-receiving', INVALID_LINK: 'invalid-link' })

// After these the user has no step left to take on the Receive screen, so a toast reports them.
const TOAST_REASONS = [TransferReason.DECLINED, TransferReason.FORBIDDEN_BY_POLICY]

/** The result stays until the user leaves the Receive screen. The permission prompt follows, when it interrupts nothing. */
function * reportCompletion ({ joinId, senderName, offer }) {
  const values = { count: offer.fileCount, name: senderName }
  yield call(showNotification, { title: i18n.t('receive:notificationTitle'), body: i18n.t('receive:received', values) })
  if (!(yield select(selectRequestedTransport))) {
    const directoryId = (yield select(selectReceivedDirectory))?.id ?? null
    yield put(toastShown({ textKey: 'receive:received', values, button: { labelKey: 'common:show', directoryId } }))
  }
  yield waitForState((state) => !selectRequestedTransport(state) || !selectIsCurrentJoin(state, joinId))
  if (yield select(selectIsCurrentJoin, joinId)) yield put(receiveSessionClosed())
  if (!(yield select(selectIsAnyTransferActive))) yield put(permissionRequested(Permission.NOTIFICATIONS))
}

function * reportResult () {
  yield waitForState((state) => !selectIsReceiveActive(state))
  const session = yield select(selectReceiveSession)
  if (session?.state === ReceiverState.DONE) {
    yield call(reportCompletion, session)
  } else if (TOAST_REASONS.includes(session?.reason)) {
    yield put(receiveSessionClosed())
    yield put(toastShown({ textKey: `receive:reasons.${session.reason}`, tone: ToastTone.INFO }))
  }
}

function * joinSession ({ payload: target }) {
  if (yield select(selectIsReceiveActive)) return
  yield call(assertOperationAllowed, Operation.RECEIVE)
  const { crypto } = yield getServices()
  const joinId = createId(crypto)
  const senderName = target.summary?.senderName ?? formatAddress({ host: target.endpoint.addresses[0], port: target.endpoint.port })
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
  if (!address) throw new AppError(ReceiveErrorCode.INVALID_LINK, 'link is not handout://join with an IP literal as host and a port')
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
