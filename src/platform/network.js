import NetInfo from '@react-native-community/netinfo'
import { isEqual } from 'es-toolkit'
import { AppState, Platform } from 'react-native'

const LOCAL_LINK_TYPES = ['wifi', 'ethernet']
const HOTSPOT_POLL_INTERVAL_MS = 3000

function getIpAddress ({ details }) {
  return details?.ipAddress && details.ipAddress !== '0.0.0.0' ? details.ipAddress : null
}

/** `state` describes only the default route, which may be cellular or a VPN while a local link is up too. */
async function findLocalIpAddress (state) {
  if (LOCAL_LINK_TYPES.includes(state.type)) return getIpAddress(state)
  // The patched library reports the address of the device's own hotspot for "wifi" on iOS, and for "ethernet" on Android.
  return getIpAddress(await NetInfo.fetch('wifi')) ?? getIpAddress(await NetInfo.fetch('ethernet'))
}

async function getNetworkState (state) {
  const ipAddress = await findLocalIpAddress(state)
  const isWifiConnected = ipAddress !== null || LOCAL_LINK_TYPES.includes(state.type)
  const isOnline = isWifiConnected || state.type !== 'none'
  return { isOnline, isWifiConnected, isWifiEnabled: state.isWifiEnabled ?? null, ipAddress }
}

function subscribe (listener) {
  let latestState = null
  let reportedNetworkState = null

  async function handleState (state) {
    latestState = state
    const networkState = await getNetworkState(state)
    if (state !== latestState || isEqual(networkState, reportedNetworkState)) return
    reportedNetworkState = networkState
    listener(networkState)
  }

  const removeNetInfoListener = NetInfo.addEventListener(handleState)
  // A radio or hotspot switch raises no event unless the default route changes. Android's `focus` covers Quick Settings.
  const appStateSubscription = AppState.addEventListener(Platform.OS === 'android' ? 'focus' : 'change', () => NetInfo.refresh())
  // A hotspot gets its address some time after the switch: on iOS, when the first client joins.
  const pollTimer = setInterval(() => {
    if (reportedNetworkState?.ipAddress === null) handleState(latestState)
  }, HOTSPOT_POLL_INTERVAL_MS)

  return () => {
    latestState = null
    removeNetInfoListener()
    appStateSubscription.remove()
    clearInterval(pollTimer)
  }
}

export function createNetwork () {
  // The reachability test would poll a Google address.
  NetInfo.configure({ reachabilityShouldRun: () => false })
  return { subscribe }
}
