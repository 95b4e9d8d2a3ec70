export { connectivitySagas, ensurePermission } from './sagas.js'
export {
  selectIpAddress,
  selectIsOnline,
  selectIsSuspended,
  selectIsWifiConnected,
  selectPermissionStatus,
  selectTransportStatus,
  TransportStatus
} from './selectors.js'
export { connectivityReducer, permissionRequested, systemSettingsRequested, transportRequested } from './slice.js'
export { runTransportRole } from './transport-role.js'
export { TransportKind } from '#protocols/transport.js'
