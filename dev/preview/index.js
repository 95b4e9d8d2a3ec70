// The page around the devices. Its controls play the part of each device's operating system.
import { WIFI_CONNECTED, WIFI_OFF } from '#dev/stand-ins/device-state.js'
import { AppState, BluetoothState, Permission, PermissionStatus } from '#shared/services.js'

const DEVICE_NAMES = ['Meeting room A', 'Front desk', 'Sales iPad', 'Pixel 9', 'Warehouse', 'Galaxy Tab']
const MIN_TWO_DEVICE_WIDTH = 860

function getDeviceName (deviceIndex) {
  return DEVICE_NAMES[deviceIndex] ?? `Device ${deviceIndex + 1}`
}

function getDeviceUrl (deviceIndex) {
  const parameters = new URLSearchParams({ id: deviceIndex + 1, name: getDeviceName(deviceIndex) })
  return `/device.html?${parameters}${deviceIndex === 0 ? '&samples' : ''}`
}

const SWITCH_HANDLERS = {
  wifi: ({ network }, isOn) => network.setState(isOn ? WIFI_CONNECTED : WIFI_OFF),
  bluetooth: ({ radio }, isOn) => radio.setState(isOn ? BluetoothState.ON : BluetoothState.OFF),
  background: ({ appState }, isOn) => appState.setState(isOn ? AppState.BACKGROUND : AppState.ACTIVE),
  // A user changes permissions in the system's settings, and so leaves the app and returns.
  permissions ({ appState, permissions }, isOn) {
    const previousState = appState.getState()
    appState.setState(AppState.BACKGROUND)
    Object.values(Permission).forEach((permission) => permissions.setStatus(permission, isOn ? PermissionStatus.GRANTED : PermissionStatus.DENIED))
    appState.setState(previousState)
  }
}

function addDevice () {
  const main = document.querySelector('main')
  const deviceIndex = main.children.length
  const section = document.getElementById('device').content.firstElementChild.cloneNode(true)
  const frame = section.querySelector('iframe')
  const form = section.querySelector('form')
  const getDevice = () => frame.contentWindow.handoutDevice

  function relaunchApp () {
    Object.keys(SWITCH_HANDLERS).forEach((name) => { form.elements[name].checked = form.elements[name].defaultChecked })
    frame.contentWindow.location.reload()
  }

  frame.title = section.querySelector('h2').textContent = getDeviceName(deviceIndex)
  frame.src = section.querySelector('a').href = getDeviceUrl(deviceIndex)
  form.onchange = ({ target }) => SWITCH_HANDLERS[target.name]?.(getDevice().services, target.checked)
  form.elements.back.onclick = () => { getDevice().services.backButton.press() }
  form.elements.relaunch.onclick = relaunchApp
  form.elements.reinstall.onclick = () => getDevice().eraseDevice().then(relaunchApp)
  main.append(section)
}

if (window.innerWidth < MIN_TWO_DEVICE_WIDTH) {
  location.replace(getDeviceUrl(0))
} else {
  document.getElementById('add-device').onclick = addDevice
  addDevice()
  addDevice()
}
