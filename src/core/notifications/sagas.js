import { call } from 'redux-saga/effects'

import { getServices } from '#core/effects.js'

/** A notification only repeats what the app shows, so its failure must not fail the work that it reports. */
export function * showNotification (content) {
  const { notifications } = yield getServices()
  try {
    yield call(notifications.showNotification, content)
  } catch (error) {
    console.warn('showNotification failed', error)
  }
}
