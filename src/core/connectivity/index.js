export { connectivitySagas, ensurePermission } from './sagas.js'
export { selectIpAddress, selectIsOnline, selectIsWifiConnected, selectPermissionStatus, selectTransportStatus, TransportStatus } from './selectors.js'
export { connectivityReducer, permissionRequested, systemSettingsRequested, transportRequested } from './slice.js'
export { TransportKind } from '#protocols/transport.js'
