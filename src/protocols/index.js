import { createBluetoothTransport } from './bluetooth/index.js'
import { ServerProtocol } from './remote-fs.js'
import { createSftpRemoteFs } from './sftp/index.js'
import { TransportKind } from './transport.js'
import { createWebDavRemoteFs } from './webdav/index.js'
import { createWifiTransport } from './wifi/index.js'

const REMOTE_FS_FACTORIES = {
  [ServerProtocol.SSH]: createSftpRemoteFs,
  [ServerProtocol.WEBDAV]: createWebDavRemoteFs
}

/** Binds every Transport and RemoteFs implementation to one device's services. */
export function createProtocols (services) {
  return {
    transports: {
      [TransportKind.WIFI]: createWifiTransport(services),
      [TransportKind.BLUETOOTH]: createBluetoothTransport(services)
    },
    createRemoteFs: (protocol) => REMOTE_FS_FACTORIES[protocol](services)
  }
}
