import { Linking, Platform } from 'react-native'
import { checkMultiple, checkNotifications, requestMultiple, requestNotifications, RESULTS } from 'react-native-permissions'

import { Permission, PermissionStatus, SystemSettingsPage } from '#shared/services.js'
import { translateErrors } from './translate-errors.js'

const NEARBY_DEVICES_API_LEVEL = 31
const LOCAL_NETWORK_API_LEVEL = 37

const SETTINGS_ACTIONS = {
  [SystemSettingsPage.WIFI]: 'android.settings.WIFI_SETTINGS',
  [SystemSettingsPage.BLUETOOTH]: 'android.settings.BLUETOOTH_SETTINGS'
}

function getRuntimePermissions (permission) {
  if (permission === Permission.LOCAL_NETWORK) {
    return Platform.Version >= LOCAL_NETWORK_API_LEVEL ? ['android.permission.ACCESS_LOCAL_NETWORK'] : []
  }
  return Platform.Version >= NEARBY_DEVICES_API_LEVEL
    ? ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT', 'android.permission.BLUETOOTH_ADVERTISE']
    : ['android.permission.ACCESS_FINE_LOCATION']
}

async function checkNativePermissions (permission) {
  if (permission === Permission.NOTIFICATIONS) return [(await checkNotifications()).status]
  return Object.values(await checkMultiple(getRuntimePermissions(permission)))
}

async function requestNativePermissions (permission) {
  if (permission === Permission.NOTIFICATIONS) return [(await requestNotifications()).status]
  return Object.values(await requestMultiple(getRuntimePermissions(permission)))
}

async function openSettings (page) {
  await (page in SETTINGS_ACTIONS ? Linking.sendIntent(SETTINGS_ACTIONS[page]) : Linking.openSettings())
}

export function createAndroidPermissions () {
  // Only the result of a request tells that Android no longer prompts for a permission.
  const blockedPermissions = new Set()
  let pendingPrompt = null

  async function getStatus (permission) {
    const results = await checkNativePermissions(permission)
    if (results.every((result) => result === RESULTS.GRANTED)) return PermissionStatus.GRANTED
    return blockedPermissions.has(permission) ? PermissionStatus.DENIED : PermissionStatus.UNDETERMINED
  }

  async function showPrompt (permission) {
    const results = await requestNativePermissions(permission)
    if (results.includes(RESULTS.BLOCKED)) blockedPermissions.add(permission)
  }

  // Android cancels a request while a prompt is open, and React Native then never settles it.
  // So a second caller waits for the open prompt and shows none of its own.
  async function requestPermission (permission) {
    pendingPrompt ??= showPrompt(permission).finally(() => { pendingPrompt = null })
    await pendingPrompt
    return getStatus(permission)
  }

  return translateErrors({ getStatus, requestPermission, openSettings })
}
