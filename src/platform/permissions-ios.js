import { AppState, Linking } from 'react-native'
import { check, checkNotifications, request, requestNotifications, RESULTS } from 'react-native-permissions'
import Zeroconf from 'react-native-zeroconf'

import { Permission, PermissionStatus } from '#shared/services.js'
import { createStorage } from './storage.js'
import { translateErrors } from './translate-errors.js'

const BLUETOOTH_PERMISSION = 'ios.permission.BLUETOOTH'
const LOCAL_NETWORK_REQUESTED_KEY = 'localNetworkRequested'

/** The probe publishes a service. A type of its own keeps that service out of other devices' session lists. */
const PROBE_SERVICE_TYPE = 'handout-probe'
const STATUS_PROBE_SECONDS = 0.5
const REQUEST_PROBE_SECONDS = 2

const STATUS_BY_RESULT = {
  [RESULTS.DENIED]: PermissionStatus.UNDETERMINED,
  [RESULTS.GRANTED]: PermissionStatus.GRANTED,
  [RESULTS.LIMITED]: PermissionStatus.GRANTED,
  [RESULTS.BLOCKED]: PermissionStatus.DENIED,
  [RESULTS.UNAVAILABLE]: PermissionStatus.UNAVAILABLE
}

/** iOS has no call that reads this permission. Using the network reveals it, and the first use shows the prompt. */
function createLocalNetworkHandler () {
  const storage = createStorage('permissions')
  const zeroconf = new Zeroconf()
  const probeAccess = (timeoutSeconds) => zeroconf.checkLocalNetworkAccess({ type: PROBE_SERVICE_TYPE, timeout: timeoutSeconds })
  return {
    async getStatus () {
      if (!(await storage.getAllKeys()).includes(LOCAL_NETWORK_REQUESTED_KEY)) return PermissionStatus.UNDETERMINED
      // "unknown" means that iOS did not refuse the probe before the timeout.
      return await probeAccess(STATUS_PROBE_SECONDS) === 'denied' ? PermissionStatus.DENIED : PermissionStatus.GRANTED
    },
    async showPrompt () {
      // A probe also reports "denied" while the prompt is open, and the app is inactive for that time.
      let result
      do {
        result = await probeAccess(REQUEST_PROBE_SECONDS)
      } while (result !== 'granted' && AppState.currentState === 'inactive')
      await storage.setMany({ [LOCAL_NETWORK_REQUESTED_KEY]: 'true' })
    }
  }
}

export function createIosPermissions () {
  const handlers = {
    [Permission.LOCAL_NETWORK]: createLocalNetworkHandler(),
    [Permission.BLUETOOTH]: {
      getStatus: async () => STATUS_BY_RESULT[await check(BLUETOOTH_PERMISSION)],
      showPrompt: () => request(BLUETOOTH_PERMISSION)
    },
    [Permission.NOTIFICATIONS]: {
      getStatus: async () => STATUS_BY_RESULT[(await checkNotifications()).status],
      showPrompt: () => requestNotifications(['alert', 'sound'])
    }
  }
  return translateErrors({
    getStatus: (permission) => handlers[permission].getStatus(),
    // The status is read again, because a Bluetooth request reports "unavailable" whenever the radio is off.
    async requestPermission (permission) {
      await handlers[permission].showPrompt()
      return handlers[permission].getStatus()
    },
    // iOS lets an app open only its own page.
    openSettings: () => Linking.openSettings()
  })
}
