export { DEFAULT_PORTS, parseHostField } from './address.js'
export { loadServers, saveHostKey, saveServer, serversSagas, updateServer } from './sagas.js'
export { createServerFormSchema, ServerErrorCode } from './schema.js'
export {
  hostKeyRemovalRequested,
  selectIsAddressSaved,
  selectIsFormSaved,
  selectServer,
  selectServers,
  serverRemovalRequested,
  serverSaved,
  serverSaveRequested,
  serversReducer
} from './slice.js'
export { RemoteErrorCode, ServerProtocol } from '#protocols/remote-fs.js'
