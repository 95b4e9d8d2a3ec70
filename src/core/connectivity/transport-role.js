// A role is advertising or discovery. It stops while its transport is unusable, and restarts without user action.
import { buffers, channel } from 'redux-saga'
import { call, delay, race, select, take } from 'redux-saga/effects'

import { callWithSignal, getProtocols, waitForState } from '#core/effects.js'
import { BluetoothErrorCode } from '#shared/bluetooth-services.js'
import { getErrorCode } from '#shared/errors.js'
import { selectIsSuspended, selectIsTransportUsable } from './selectors.js'
import { transportRequested } from './slice.js'

// Android allows five Bluetooth scan starts in 30 s.
const RESTART_DELAY_MS = 7000
// BUSY is raised before the radio is used, so polling for its end costs nothing.
const BUSY_RESTART_DELAY_MS = 250

function * runUntilError ({ transportKind, startRole }, signal) {
  const { transports } = yield getProtocols()
  const errors = channel(buffers.dropping(1))
  try {
    yield call(startRole, { transport: transports[transportKind], onError: errors.put, signal })
    return yield take(errors)
  } catch (error) {
    return error
  }
}

function * runUntilRestart (role, signal) {
  const errorCode = getErrorCode(yield call(runUntilError, role, signal))
  yield call(role.reportError, errorCode)
  const restartDelayMs = errorCode === BluetoothErrorCode.BUSY ? BUSY_RESTART_DELAY_MS : RESTART_DELAY_MS
  yield race([delay(restartDelayMs), take(transportRequested.type)])
  yield waitForState((state) => !role.selectIsTransferring(state))
}

/**
 * Keeps a role running until the caller is cancelled.
 * @param {object} role
 * @param {string} role.transportKind
 * @param {Function} role.startRole A saga that takes `{ transport, onError, signal }` and returns once the role runs.
 * @param {Function} role.reportError A saga that takes an error code.
 * @param {Function} role.prepareSuspension In the background, the role stops when this saga returns.
 * @param {Function} role.selectIsTransferring While true, a failed role is not restarted, which would end its connections.
 */
export function * runTransportRole (role) {
  const selectIsUsable = (state) => selectIsTransportUsable(state, role.transportKind)
  while (true) {
    yield waitForState(selectIsUsable)
    yield callWithSignal(function * (signal) {
      yield race([call(runUntilRestart, role, signal), waitForState((state) => !selectIsUsable(state))])
      if (yield select(selectIsSuspended)) {
        yield race([call(role.prepareSuspension), waitForState((state) => !selectIsSuspended(state))])
      }
    })
  }
}
