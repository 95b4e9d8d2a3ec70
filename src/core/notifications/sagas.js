import { getServices } from '#core/effects.js'

/** A notification only repeats what the app shows, so it neither delays nor fails the work that it reports. */
export function * showNotification (content) {
  const { notifications } = yield getServices()
  notifications.showNotification(content).catch((error) => console.warn('showNotification failed', error))
}
