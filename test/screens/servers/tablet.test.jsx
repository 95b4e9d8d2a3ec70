import { Dimensions } from 'react-native'

import { renderApp } from '#test/support/render-app.jsx'

async function openServerForm () {
  Dimensions.set({ window: { width: 1194, height: 834, scale: 2, fontScale: 1 } })
  const app = await renderApp()
  await app.openTab('Server')
  await app.press('Add server')
  return app
}

test('the open tab asks before it discards typed text', async () => {
  const app = await openServerForm()
  await app.typeText('Host', 'nas')

  await app.openTab('Server')
  await app.press('Keep editing')

  expect(app.getByLabelText('Host')).toHaveDisplayValue('nas')
})

test('the open tab closes an unchanged form', async () => {
  const app = await openServerForm()

  await app.openTab('Server')

  expect(app.getByText('No server yet')).toBeOnTheScreen()
})

test('typed text survives a visit to another tab', async () => {
  const app = await openServerForm()
  await app.typeText('Host', 'nas')

  await app.openTab('Library')
  await app.openTab('Server')

  expect(app.getByLabelText('Host')).toHaveDisplayValue('nas')
})
