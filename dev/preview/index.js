// The page around the devices. Its controls simulate each device's operating system.
import { WIFI_CONNECTED, WIFI_OFF } from '#dev/stand-ins/device-state.js'
import { AppState, BluetoothState, Permission, PermissionStatus } from '#shared/services.js'
import { getDeviceName, getDeviceUrl } from './device-urls.js'

const MIN_TWO_DEVICE_WIDTH = 860

const SWITCH_HANDLERS = {
  wifi: ({ network }, isOn) => network.setState(isOn ? WIFI_CONNECTED : WIFI_OFF),
  bluetooth: ({ radio }, isOn) => radio.setState(isOn ? BluetoothState.ON : BluetoothState.OFF),
  background: ({ appState }, isOn) => appState.setState(isOn ? AppState.BACKGROUND : AppState.ACTIVE),
  largeText: ({ setFontScale }, isOn) => setFontScale(isOn ? 2 : 1),
  // A user changes permissions in the system's settings, and so leaves the app and returns.
  permissions ({ appState, permissions }, isOn) {
    const previousState = appState.getState()
    appState.setState(AppState.BACKGROUND)
    const status = isOn ? PermissionStatus.GRANTED : PermissionStatus.DENIED
    for (const permission of Object.values(Permission)) permissions.setStatus(permission, status)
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
  const applySwitch = ({ name, checked }) => SWITCH_HANDLERS[name]?.(getDevice().services, checked)

  function relaunchApp () {
    form.inert = true
    form.elements.background.checked = false
    frame.contentWindow.location.reload()
  }

  // The stand-ins start with their defaults, whereas a phone's settings persist across a relaunch.
  frame.addEventListener('deviceready', () => {
    form.inert = false
    Array.from(form.elements).filter(({ checked, defaultChecked }) => checked !== defaultChecked).forEach(applySwitch)
  })

  frame.title = getDeviceName(deviceIndex)
  frame.src = getDeviceUrl(deviceIndex)
  section.querySelector('h2').textContent = frame.title
  section.querySelector('a').href = frame.src
  form.onchange = ({ target }) => applySwitch(target)
  form.elements.back.onclick = () => { getDevice().services.backButton.press() }
  form.elements.relaunch.onclick = relaunchApp
  form.elements.eraseData.onclick = () => getDevice().eraseDevice().then(relaunchApp)
  return main.appendChild(section)
}

function describeServer ({ name, protocol, host, port, username, password }) {
  const scheme = protocol === 'ssh' ? 'sftp' : 'https'
  return `${name}\n  Host       ${scheme}://${host}:${port}\n  User name  ${username}\n  Password   ${password}`
}

async function showServerLogins ({ target: frame }) {
  const { servers } = await frame.contentWindow.handoutDevice.getSamples()
  document.querySelector('#office-servers pre').textContent = servers.map(describeServer).join('\n\n')
}

if (window.innerWidth < MIN_TWO_DEVICE_WIDTH) {
  location.replace(`${getDeviceUrl(0)}&alone`)
} else {
  document.getElementById('add-device').onclick = () => {
    addDevice().scrollIntoView({ behavior: 'smooth', inline: 'end', block: 'nearest' })
  }
  addDevice()
  addDevice()
  document.querySelector('iframe').addEventListener('deviceready', showServerLogins, { once: true })
}
