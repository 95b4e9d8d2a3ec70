export { showNotification } from './sagas.js'
