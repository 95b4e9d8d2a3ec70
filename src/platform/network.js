import NetInfo from '@react-native-community/netinfo'
import { AppState, Platform } from 'react-native'

const LOCAL_LINK_TYPES = ['wifi', 'ethernet']
const HOTSPOT_ADDRESS_PREFIX = '192.168.'

function getIpAddress ({ details }) {
  return details?.ipAddress && details.ipAddress !== '0.0.0.0' ? details.ipAddress : null
}

/** `state` describes only the default route, which may be cellular or a VPN while a local link is up too. */
async function findLocalIpAddress (state) {
  if (LOCAL_LINK_TYPES.includes(state.type)) return getIpAddress(state)
  const wifiAddress = getIpAddress(await NetInfo.fetch('wifi'))
  if (wifiAddress || Platform.OS === 'ios') return wifiAddress

  // For "ethernet", Android reports the first IPv4 address of any interface, which may be a hotspot's or the carrier's.
  const firstAddress = getIpAddress(await NetInfo.fetch('ethernet'))
  return state.type === 'none' || firstAddress?.startsWith(HOTSPOT_ADDRESS_PREFIX) ? firstAddress : null
}

async function getNetworkState (state) {
  const ipAddress = await findLocalIpAddress(state)
  const isWifiConnected = ipAddress !== null || LOCAL_LINK_TYPES.includes(state.type)
  const isOnline = isWifiConnected || state.type !== 'none'
  return { isOnline, isWifiConnected, isWifiEnabled: state.isWifiEnabled ?? null, ipAddress }
}

function subscribe (listener) {
  let latestState = null
  const removeNetInfoListener = NetInfo.addEventListener(async (state) => {
    latestState = state
    const networkState = await getNetworkState(state)
    if (state === latestState) listener(networkState)
  })
  // A radio or hotspot switch raises no event unless the default route changes. Android's `focus` covers Quick Settings.
  const appStateSubscription = AppState.addEventListener(Platform.OS === 'android' ? 'focus' : 'change', () => NetInfo.refresh())
  return () => {
    latestState = null
    removeNetInfoListener()
    appStateSubscription.remove()
  }
}

export function createNetwork () {
  // The reachability test would poll a Google address.
  NetInfo.configure({ reachabilityShouldRun: () => false })
  return { subscribe }
}
