import { renderApp } from '#test/support/render-app.jsx'
import { renderLibrary } from '#test/support/render-library.js'

async function openNestedDirectory () {
  const { app } = await renderLibrary({ 'Top.txt': 'top', Minutes: { 'May.txt': 'may' } })
  await app.press(/^Minutes/)
  return app
}

test('Back closes a sheet and leaves its page open', async () => {
  const app = await renderApp()
  await app.openTab('Settings')
  await app.press(/Appearance/)

  await app.pressBack()

  expect(app.queryByRole('radio')).toBeNull()
  expect(app.getByRole('tab', { name: 'Settings' })).toBeSelected()
})

test('Back returns to the previous page', async () => {
  const app = await openNestedDirectory()

  await app.pressBack()

  expect(app.getByText('Top.txt')).toBeOnTheScreen()
})

test('Back on the first page of another tab opens the Library', async () => {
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
