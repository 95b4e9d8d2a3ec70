import { renderApp } from '#test/support/render-app.jsx'
import { setWindowSize, TABLET_WINDOW } from '#test/support/window-size.js'

async function openServerForm () {
  setWindowSize(TABLET_WINDOW)
  const app = await renderApp()
  await app.openTab('Server')
  await app.press('Add server')
  return app
}

test('pressing the open tab asks before it discards typed text', async () => {
  const app = await openServerForm()
  await app.typeText('Host', 'nas')

  await app.openTab('Server')
  await app.press('Keep editing')

  expect(app.getByLabelText('Host')).toHaveDisplayValue('nas')
})

test('pressing the open tab closes an unchanged form', async () => {
  const app = await openServerForm()

  await app.openTab('Server')

  expect(app.getByText('No server yet')).toBeOnTheScreen()
})

test('typed text persists across a tab switch', async () => {
  const app = await openServerForm()
  await app.typeText('Host', 'nas')

  await app.openTab('Library')
  await app.openTab('Server')

  expect(app.getByLabelText('Host')).toHaveDisplayValue('nas')
})
