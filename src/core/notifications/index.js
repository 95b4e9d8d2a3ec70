export { requestNotificationPermission, showNotification } from './sagas.js'
