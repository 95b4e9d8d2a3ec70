import { call, select } from 'redux-saga/effects'

import { waitForState } from '#core/effects.js'
import { requestNotificationPermission, showNotification } from '#core/notifications/index.js'
import { i18n } from '#locales/index.js'
import { PeerStatus, selectPeerCount, selectSendState, SendState } from './selectors.js'

const selectDonePeerCount = (state) => selectPeerCount(state, [PeerStatus.DONE])
const selectIsTransferring = (state) => selectSendState(state) === SendState.TRANSFERRING

/** Shows a notification whenever no transfer runs and more peers are DONE than before. Returns when the session ends. */
function * notifyDeliveries () {
  let notifiedCount = 0
  while (true) {
    yield waitForState((state) => !selectIsTransferring(state) && selectDonePeerCount(state) !== notifiedCount)
    const count = yield select(selectDonePeerCount)
    if (count === 0) return
    const content = { title: i18n.t('send:notification.title'), body: i18n.t('send:notification.body', { count }) }
    if (count > notifiedCount) yield call(showNotification, content)
    notifiedCount = count
  }
}

/** The permission prompt follows a session that delivered files. */
export function * watchDeliveries () {
  while (true) {
    yield call(notifyDeliveries)
    yield call(requestNotificationPermission)
  }
}
