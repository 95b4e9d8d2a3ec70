import { all, call, fork, put, select, take, takeEvery, takeLatest } from 'redux-saga/effects'

import { consumeSubscription, getServices, waitForState } from '#core/effects.js'
import { appBackgrounded, appForegrounded, callWithSystemDialog } from '#core/lifecycle/index.js'
import { reportErrors } from '#core/toasts/index.js'
import { TransportKind } from '#protocols/transport.js'
import { Permission, PermissionStatus } from '#shared/services.js'
import { PERMISSION_BY_TRANSPORT, selectPermissionStatus } from './selectors.js'
import {
  bluetoothStateChanged,
  networkChanged,
  permissionRequested,
  permissionStatusChanged,
  suspensionChanged,
  systemSettingsRequested,
  transportRequested
} from './slice.js'

function * refreshPermission (permission) {
  const { permissions } = yield getServices()
  yield put(permissionStatusChanged({ permission, status: yield call(permissions.getStatus, permission) }))
}

function * refreshAllPermissions () {
  yield all(Object.values(Permission).map((permission) => call(refreshPermission, permission)))
}

/** Prompts for `permission` if the system still allows that, and returns its PermissionStatus. */
export function * ensurePermission (permission) {
  const { permissions } = yield getServices()
  yield call(refreshPermission, permission)
  if ((yield select(selectPermissionStatus, permission)) === PermissionStatus.UNDETERMINED) {
    const status = yield callWithSystemDialog(permissions.requestPermission, permission)
    yield put(permissionStatusChanged({ permission, status }))
  }
  return yield select(selectPermissionStatus, permission)
}

function * requestPermission ({ payload: permission }) {
  yield call(ensurePermission, permission)
}

function * requestTransportPermission ({ payload: transport }) {
  yield call(ensurePermission, PERMISSION_BY_TRANSPORT[transport])
}

function * openSystemSettings ({ payload: page }) {
  const { permissions } = yield getServices()
  yield call(permissions.openSettings, page)
}

function * watchNetwork () {
  const { network } = yield getServices()
  yield consumeSubscription(network.subscribe, function * (state) { yield put(networkChanged(state)) })
}

/** Reading the radio's state shows the iOS permission prompt, so it waits until Bluetooth is chosen and granted. */
function * watchBluetoothState () {
  const { bluetoothCentral } = yield getServices()
  yield take((action) => transportRequested.match(action) && action.payload === TransportKind.BLUETOOTH)
  yield waitForState((state) => selectPermissionStatus(state, Permission.BLUETOOTH) === PermissionStatus.GRANTED)
  yield consumeSubscription(bluetoothCentral.subscribeToState, function * (state) { yield put(bluetoothStateChanged(state)) })
}

/** Android reports the app's own picker or permission dialog as background, but keeps its connections open. */
function * suspendTransports ({ payload: { isForSystemDialog } }) {
  if (!isForSystemDialog) yield put(suspensionChanged(true))
}

function * resumeTransports () {
  yield put(suspensionChanged(false))
}

export const connectivitySagas = [
  takeEvery(appBackgrounded.type, suspendTransports),
  takeEvery(appForegrounded.type, resumeTransports),
  fork(watchNetwork),
  fork(watchBluetoothState),
  fork(reportErrors(refreshAllPermissions, 'common:permissionCheckFailed')),
  takeLatest(appForegrounded.type, reportErrors(refreshAllPermissions, 'common:permissionCheckFailed')),
  takeEvery(permissionRequested.type, reportErrors(requestPermission, 'common:permissionCheckFailed')),
  takeEvery(transportRequested.type, reportErrors(requestTransportPermission, 'common:permissionCheckFailed')),
  takeEvery(systemSettingsRequested.type, reportErrors(openSystemSettings, 'common:openSettingsFailed'))
]
