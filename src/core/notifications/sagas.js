import { put, select } from 'redux-saga/effects'

import { permissionRequested } from '#core/connectivity/index.js'
import { getServices } from '#core/effects.js'
import { selectIsAnyTransferActive } from '#core/keep-awake/index.js'
import { Permission } from '#shared/services.js'

/** A notification only repeats what the app shows, so it neither delays nor fails the work that it reports. */
export function * showNotification (content) {
  const { notifications } = yield getServices()
  notifications.showNotification(content).catch((error) => console.warn('showNotification failed', error))
}

/** Does nothing while a transfer is active, because the system's dialog would interrupt it. */
export function * requestNotificationPermission () {
  if (!(yield select(selectIsAnyTransferActive))) yield put(permissionRequested(Permission.NOTIFICATIONS))
}
