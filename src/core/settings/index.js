export { loadSettings, saveSettings, settingsSagas } from './sagas.js'
export { Appearance, deviceNameSchema } from './schema.js'
export { selectSettings, settingsChangeRequested, settingsReducer } from './slice.js'
