import DeviceInfo from 'react-native-device-info'

import { translateErrors } from './translate-errors.js'

async function getDeviceName () {
  const deviceName = await DeviceInfo.getDeviceName()
  return deviceName === 'unknown' ? DeviceInfo.getModel() : deviceName
}

export function createDeviceInfo () {
  return translateErrors({ getDeviceName })
}
