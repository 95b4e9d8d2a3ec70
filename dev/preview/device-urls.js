const DEVICE_NAMES = ['Meeting room A', 'Front desk', 'Sales iPad', 'Pixel 9', 'Warehouse', 'Galaxy Tab']

export function getDeviceName (deviceIndex) {
  return DEVICE_NAMES[deviceIndex] ?? `Device ${deviceIndex + 1}`
}

/** The first device has the sample documents and servers. */
export function getDeviceUrl (deviceIndex) {
  const parameters = new URLSearchParams({ id: deviceIndex + 1, name: getDeviceName(deviceIndex) })
  return `/device.html?${parameters}${deviceIndex === 0 ? '&samples' : ''}`
}
