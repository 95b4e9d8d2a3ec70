import { storeItems } from '#test/support/library.js'
import { renderApp } from '#test/support/render-app.jsx'
import { startDevice } from '#test/support/test-device.js'

async function openNestedDirectory () {
  const device = await startDevice()
  await storeItems(device, { 'Top.txt': 'top', Minutes: { 'May.txt': 'may' } })
  const app = await renderApp(device)
  await app.press(/^Minutes/)
  return app
}

test('Back closes a sheet and leaves its page open', async () => {
  const app = await renderApp()
  await app.openTab('Settings')
  await app.press(/Appearance/)

  await app.pressBack()

  expect(app.getByRole('tab', { name: 'Settings' })).toBeSelected()
})

test('Back returns to the previous page', async () => {
  const app = await openNestedDirectory()

  await app.pressBack()

  expect(app.getByText('Top.txt')).toBeOnTheScreen()
})

test('Back leaves the first page of another tab for the Library', async () => {
  const app = await renderApp()
  await app.openTab('Settings')

  await app.pressBack()

  expect(app.getByRole('tab', { name: 'Library' })).toBeSelected()
})

test('Back on the first page of the Library is left to the system', async () => {
  const app = await renderApp()

  expect(await app.pressBack()).toBe(false)
})

test('a tab opens on the page where it was left', async () => {
  const app = await openNestedDirectory()

  await app.openTab('Settings')
  await app.openTab('Library')

  expect(app.getByText('May.txt')).toBeOnTheScreen()
})

test('pressing the open tab returns to its first page', async () => {
  const app = await openNestedDirectory()

  await app.openTab('Library')

  expect(app.getByText('Top.txt')).toBeOnTheScreen()
})
