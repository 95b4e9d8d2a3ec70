import { act, fireEventAsync, render, within } from '@testing-library/react-native'
import { View } from 'react-native'

import { createApp } from '../../../src/app.jsx'

/** Renders the apps of several started devices in one tree, because Testing Library fires events only in its latest render. */
export async function renderApps (devices) {
  const apps = devices.map(({ services, store }) => createApp(services, store))
  const { getAllByTestId } = render(<View>{apps.map((App, index) => <View key={index} testID='device'><App /></View>)}</View>)
  await act(async () => {})

  return getAllByTestId('device').map((root, index) => {
    const queries = within(root)
    const press = async (name, role = 'button') => fireEventAsync.press(await queries.findByRole(role, { name, disabled: false }))
    const typeText = async (label, text) => fireEventAsync.changeText(await queries.findByLabelText(label), text)
    return { ...queries, device: devices[index], press, typeText, openTab: (name) => press(name, 'tab') }
  })
}
