import { asyncNoop } from 'es-toolkit'
import { getApplicationName } from 'react-native-device-info'
import notifee from 'react-native-notify-kit'

import { translateErrors } from './translate-errors.js'

const CHANNEL_ID = 'default'

async function showNotification ({ title, body }) {
  // This call is idempotent, and does nothing on iOS.
  await notifee.createChannel({ id: CHANNEL_ID, name: getApplicationName() })
  await notifee.displayNotification({ title, body, android: { channelId: CHANNEL_ID, smallIcon: 'ic_notification' } })
}

export function createNotifications () {
  // The library requires a handler. A tap only opens the app.
  notifee.onBackgroundEvent(asyncNoop)
  return translateErrors({ showNotification })
}
