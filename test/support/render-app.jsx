import { act, fireEventAsync, render, within } from '@testing-library/react-native'
import { View } from 'react-native'

import { createApp } from '../../src/app.jsx'
import { createDevice } from './test-device.js'

/** The queries of Testing Library for one app, and the gestures of its user. */
function createDriver (queries, device) {
  const press = async (name, role = 'button') => fireEventAsync.press(await queries.findByRole(role, { name, disabled: false }))
  return {
    ...queries,
    device,
    press,
    openTab: (name) => press(name, 'tab'),
    longPress: async (name) => fireEventAsync(await queries.findByRole('button', { name }), 'longPress'),
    typeText: async (label, text) => fireEventAsync.changeText(await queries.findByLabelText(label), text),
    pressBack: () => act(async () => device.services.backButton.press()),
    setAppState: (state) => act(async () => device.services.appState.setState(state))
  }
}

/** Renders the whole app on `device`, which is started unless it already runs. */
export async function renderApp (device = createDevice()) {
  if (!device.store) await device.startApp()
  const App = createApp(device.services, device.store)
  const queries = render(<App />)
  await act(async () => {})

  return {
    ...createDriver(queries, device),

    /** Kills the app and launches it again. `onStopped` runs in between. */
    async relaunchApp (onStopped) {
      queries.unmount()
      device.stopApp()
      await onStopped?.()
      await device.startApp()
      return renderApp(device)
    }
  }
}

/** Renders the apps of several started devices in one tree, because Testing Library fires events only in its latest render. */
export async function renderApps (devices) {
  const apps = devices.map(({ services, store }) => createApp(services, store))
  const { getAllByTestId } = render(<View>{apps.map((App, index) => <View key={index} testID='device'><App /></View>)}</View>)
  await act(async () => {})
  return getAllByTestId('device').map((root, index) => createDriver(within(root), devices[index]))
}
