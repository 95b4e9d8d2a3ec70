// A screen that turns off sends the app to the background, which fails its transfers.
import { call, fork } from 'redux-saga/effects'

import { getServices, waitForState } from '#core/effects.js'
import { selectIsAnyTransferActive } from './selectors.js'

function * keepAwakeDuringTransfers () {
  const { keepAwake } = yield getServices()
  while (true) {
    yield waitForState(selectIsAnyTransferActive)
    yield call(keepAwake.setEnabled, true)
    yield waitForState((state) => !selectIsAnyTransferActive(state))
    yield call(keepAwake.setEnabled, false)
  }
}

export const keepAwakeSagas = [fork(keepAwakeDuringTransfers)]
