import { call, put, select } from 'redux-saga/effects'

import { waitForState } from '#core/effects.js'
import { selectReceivedDirectory } from '#core/library/index.js'
import { requestNotificationPermission, showNotification } from '#core/notifications/index.js'
import { toastShown, ToastTone } from '#core/toasts/index.js'
import { i18n } from '#locales/index.js'
import { ReceiverState, TransferReason } from '#protocols/transfer/index.js'
import {
  selectIsCurrentJoin, selectIsReceiveActive, selectOpenReceiver, selectReceiveSession, selectRequestedTransport
} from './selectors.js'
import { receiveSessionClosed } from './slice.js'

// After these the user has no step left to take on the Receive screen, so a toast reports them.
const TOAST_REASONS = [TransferReason.DECLINED, TransferReason.FORBIDDEN_BY_POLICY]

/** The result stays until the user leaves the Receive screen. The permission prompt follows. */
function * reportCompletion ({ joinId, senderName, offer }) {
  const values = { count: offer.fileCount, name: senderName }
  yield call(showNotification, { title: i18n.t('receive:notificationTitle'), body: i18n.t('receive:received', values) })
  if (!(yield select(selectRequestedTransport))) {
    const directoryId = (yield select(selectReceivedDirectory))?.id ?? null
    yield put(toastShown({ textKey: 'receive:received', values, button: { labelKey: 'common:show', directoryId } }))
  }
  // Closing the session cancels the receiver, which must first have told the sender that it is done.
  yield waitForState((state) => selectOpenReceiver(state)?.joinId !== joinId)
  yield waitForState((state) => !selectRequestedTransport(state) || !selectIsCurrentJoin(state, joinId))
  if (yield select(selectIsCurrentJoin, joinId)) yield put(receiveSessionClosed())
  yield call(requestNotificationPermission)
}

export function * reportResult () {
  yield waitForState((state) => !selectIsReceiveActive(state))
  const session = yield select(selectReceiveSession)
  if (session?.state === ReceiverState.DONE) {
    yield call(reportCompletion, session)
  } else if (TOAST_REASONS.includes(session?.reason)) {
    yield put(receiveSessionClosed())
    yield put(toastShown({ textKey: `receive:reasons.${session.reason}`, tone: ToastTone.INFO }))
  }
}
