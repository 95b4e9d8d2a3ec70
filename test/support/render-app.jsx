import { act, fireEvent, render } from '@testing-library/react-native'

import { createApp } from '../../src/app.jsx'
import { createDevice } from './test-device.js'

/**
 * Renders the whole app on `device`, which is started unless it already runs.
 * Returns the queries of Testing Library, and the gestures of a user.
 */
export async function renderApp (device = createDevice()) {
  if (!device.store) await device.startApp()
  const App = createApp(device.services, device.store)
  const queries = render(<App />)
  await act(async () => {})

  const sendEvent = (element, ...event) => act(async () => { fireEvent(element, ...event) })
  const press = async (name, role = 'button') => sendEvent(await queries.findByRole(role, { name, disabled: false }), 'press')

  return {
    ...queries,
    device,
    press,
    openTab: (name) => press(name, 'tab'),
    longPress: async (name) => sendEvent(await queries.findByRole('button', { name }), 'longPress'),
    typeText: async (label, text) => sendEvent(await queries.findByLabelText(label), 'changeText', text),
    pressBack: () => act(async () => device.services.backButton.press()),
    setAppState: (state) => act(async () => device.services.appState.setState(state)),

    /** Kills the app and launches it again. `whileClosed` runs in between. */
    async relaunchApp (whileClosed) {
      queries.unmount()
      device.stopApp()
      await whileClosed?.()
      await device.startApp()
      return renderApp(device)
    }
  }
}
