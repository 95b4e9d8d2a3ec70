import { createTemporaryDirectory } from '#test/support/cleanup.js'
import { createFakeAsyncStorage } from './async-storage.js'
import { createFakeKeychainManager } from './keychain.js'
import { createMockModules } from './mock-modules.js'
import { createFakeNitroModules } from './nitro-modules.js'
import { createFakeQuickBase64 } from './quick-base64.js'
import { createFakeReactNativeFs } from './react-native-fs.js'
import { createFakeTcpSockets } from './tcp-sockets.js'

export const PLATFORMS = ['ios', 'android']

const PERMISSION_METHODS_PATH = '../../../node_modules/react-native-permissions/dist/commonjs/methods'

function setPlatform ({ platform, apiLevel }) {
  const { Platform } = require('react-native')
  Object.defineProperties(Platform, {
    OS: { value: platform },
    Version: { value: platform === 'ios' ? '26.0' : apiLevel },
    select: { value: (options) => options[platform] ?? options.native ?? options.default }
  })
  // Jest always resolves a module's .ios.js file.
  jest.doMock(`${PERMISSION_METHODS_PATH}.ios.js`, () => jest.requireActual(`${PERMISSION_METHODS_PATH}.${platform}.js`))
}

/**
 * Puts fake native modules below the libraries' real JavaScript. A library reads the platform and its
 * native module when it is first imported, so the code under test must be required after this call.
 */
export function installNativeModules ({ platform, apiLevel = 37 }) {
  const { AppState, DeviceEventEmitter, Linking, NativeModules } = require('react-native')
  const emitEvent = (eventName, payload) => DeviceEventEmitter.emit(eventName, payload)
  const volume = { rootDirectory: createTemporaryDirectory(), disk: { isFull: false }, contentPaths: {} }

  setPlatform({ platform, apiLevel })
  jest.doMock('react-native-nitro-modules', createFakeNitroModules)
  AppState.currentState = 'active'
  Object.assign(NativeModules, createMockModules({ platform }), {
    QuickBase64: createFakeQuickBase64(),
    ReactNativeFs: createFakeReactNativeFs({ platform, ...volume }),
    RNAsyncStorage: createFakeAsyncStorage(),
    RNKeychainManager: createFakeKeychainManager({ platform }),
    TcpSockets: createFakeTcpSockets({ platform, emitEvent })
  })
  return { ...volume, modules: NativeModules, AppState, Linking, emitEvent }
}

/** Like `installNativeModules`, in a new module registry, so that one test file can cover both platforms. */
export function resetNativeModules (options) {
  jest.resetModules()
  return installNativeModules(options)
}

export function createNativeError (code, message = code) {
  return Object.assign(new Error(message), { code })
}
