import { Platform } from 'react-native'

import { createAppState } from './app-state.js'
import { createBackButton } from './back-button.js'
import { createBluetoothCentral } from './bluetooth-central.js'
import { createBluetoothPeripheral } from './bluetooth-peripheral.js'
import { createClock } from './clock.js'
import { createCrypto } from './crypto.js'
import { createDeviceInfo } from './device-info.js'
import { createExternalFiles } from './external-files.js'
import { createFileSystem } from './file-system.js'
import { createHttp } from './http.js'
import { createKeepAwake } from './keep-awake.js'
import { createKeychain } from './keychain.js'
import { createLinks } from './links.js'
import { createMdns } from './mdns.js'
import { createNetwork } from './network.js'
import { createNotifications } from './notifications.js'
import { createAndroidPermissions } from './permissions-android.js'
import { createIosPermissions } from './permissions-ios.js'
import { createPicker } from './picker.js'
import { createShare } from './share.js'
import { createStorage } from './storage.js'
import { createTcp } from './tcp.js'
import { ViewerWebView } from './viewer-web-view.jsx'

/** @returns {import('#shared/services.js').Services} */
export function createNativeServices () {
  const fileSystem = createFileSystem()
  return {
    fileSystem,
    storage: createStorage('handout'),
    keychain: createKeychain(),
    crypto: createCrypto(),
    tcp: createTcp(),
    mdns: createMdns(),
    http: createHttp({ fileSystem }),
    bluetoothCentral: createBluetoothCentral(),
    bluetoothPeripheral: createBluetoothPeripheral(),
    picker: createPicker(),
    externalFiles: createExternalFiles({ fileSystem }),
    share: createShare(),
    notifications: createNotifications(),
    permissions: Platform.OS === 'ios' ? createIosPermissions() : createAndroidPermissions(),
    network: createNetwork(),
    appState: createAppState(),
    backButton: createBackButton(),
    links: createLinks(),
    clock: createClock(),
    deviceInfo: createDeviceInfo(),
    keepAwake: createKeepAwake(),
    ViewerWebView
  }
}
