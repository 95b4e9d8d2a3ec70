import { all, call, delay, fork } from 'redux-saga/effects'

import { appLockSagas } from './app-lock/index.js'
import { connectivitySagas } from './connectivity/index.js'
import { exchangeSagas } from './exchange/index.js'
import { expirySagas } from './expiry/index.js'
import { keepAwakeSagas } from './keep-awake/index.js'
import { librarySagas } from './library/index.js'
import { lifecycleSagas } from './lifecycle/index.js'
import { policySagas } from './policy/index.js'
import { receiveSessionSagas } from './receive-session/index.js'
import { remoteBrowserSagas } from './remote-browser/index.js'
import { sendSessionSagas } from './send-session/index.js'
import { serversSagas } from './servers/index.js'
import { settingsSagas } from './settings/index.js'
import { runStartup } from './startup/index.js'

const RESTART_DELAY_MS = 5000

/** An uncaught error would otherwise end every watcher, and with them the lock and the viewing limits. */
function * superviseWatcher (forkEffect) {
  while (true) {
    try {
      // The error of a fork can be caught only around the call of its parent.
      return yield call(function * () { yield forkEffect })
    } catch (error) {
      console.error(error)
      yield delay(RESTART_DELAY_MS)
    }
  }
}

/** No watcher runs until start-up succeeds, so nothing is written over data that could not be read. */
export function * runRootSaga () {
  yield call(runStartup)
  const watchers = [
    ...appLockSagas,
    ...settingsSagas,
    ...librarySagas,
    ...expirySagas,
    ...policySagas,
    ...serversSagas,
    ...remoteBrowserSagas,
    ...sendSessionSagas,
    ...receiveSessionSagas,
    ...keepAwakeSagas,
    ...exchangeSagas,
    ...connectivitySagas,
    ...lifecycleSagas
  ]
  yield all(watchers.map((forkEffect) => fork(superviseWatcher, forkEffect)))
}
