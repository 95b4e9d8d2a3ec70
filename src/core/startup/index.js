export { runStartup } from './sagas.js'
export { selectStartupErrorCode, selectStartupStatus, startupReducer, startupRetried, StartupStatus } from './slice.js'
