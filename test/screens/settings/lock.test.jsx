import { act } from '@testing-library/react-native'

import { toastShown } from '#core/toasts/index.js'
import { AppState } from '#shared/services.js'
import { LOCK_PASSWORD, startDeviceWithLock, startLockedDevice } from '#test/support/app-lock.js'
import { renderApp } from '#test/support/render-app.jsx'

async function enterPassword (app, password) {
  await app.typeText('Password', password)
  await app.press('Unlock')
}

async function submitNewPassword (app, { password, confirmation = password, buttonName = 'Turn on' }) {
  await app.typeText('New password', password)
  await app.typeText('New password again', confirmation)
  await app.press(buttonName)
}

async function openLockDialog (device) {
  const app = await renderApp(device)
  await app.openTab('Settings')
  await app.press('Ask for a password', 'switch')
  return app
}

async function lockOverOpenSheet () {
  const app = await renderApp(await startDeviceWithLock())
  await app.openTab('Settings')
  await app.press(/Appearance/)
  await app.setAppState(AppState.BACKGROUND)
  await app.setAppState(AppState.ACTIVE)
  return app
}

test('acceptance 9: after a relaunch the lock screen appears, and five wrong entries block input for 60 seconds', async () => {
  const firstLaunch = await openLockDialog()
  await submitNewPassword(firstLaunch, { password: LOCK_PASSWORD })
  await firstLaunch.findByText('The launch lock is on.')

  const app = await firstLaunch.relaunchApp()
  for (const expectedText of [/4 tries left/, /3 tries left/, /2 tries left/, /1 try left/, /Five wrong entries/]) {
    await enterPassword(app, 'wrong')
    await app.findByText(expectedText)
  }
  expect(app.getByLabelText('Password')).toHaveProp('readOnly', true)

  app.device.services.clock.advanceTime(60_000)
  await enterPassword(app, LOCK_PASSWORD)
  expect(await app.findByRole('tab', { name: 'Library' })).toBeOnTheScreen()
})

test('shows nothing of the app beneath the lock', async () => {
  const app = await renderApp(await startLockedDevice())

  expect(app.queryByRole('tab')).toBeNull()
})

test('covers an open sheet', async () => {
  const app = await lockOverOpenSheet()

  expect(app.queryByRole('radio')).toBeNull()
})

test('keeps Back from reaching what is beneath the lock', async () => {
  const app = await lockOverOpenSheet()

  await app.pressBack()
  await enterPassword(app, LOCK_PASSWORD)

  expect(await app.findByRole('radio', { name: 'Dark' })).toBeOnTheScreen()
})

test('warns during setup that the password cannot be recovered', async () => {
  const app = await openLockDialog()

  expect(app.getByText(/can’t be recovered/)).toBeOnTheScreen()
})

test.each(['abc', 'a'.repeat(17)])('rejects the password "%s" for its length', async (password) => {
  const app = await openLockDialog()

  await submitNewPassword(app, { password })

  expect(await app.findByText('Use 4 to 16 characters.')).toBeOnTheScreen()
})

test('rejects a confirmation that differs', async () => {
  const app = await openLockDialog()

  await submitNewPassword(app, { password: LOCK_PASSWORD, confirmation: 'office43' })

  expect(await app.findByText('The passwords don’t match.')).toBeOnTheScreen()
})

test('turns the lock off with the current password', async () => {
  const app = await openLockDialog(await startDeviceWithLock())

  await app.typeText('Current password', LOCK_PASSWORD)
  await app.press('Turn off')

  expect(await app.findByRole('switch', { checked: false })).toBeOnTheScreen()
})

test('unlocks with a changed password', async () => {
  const firstLaunch = await renderApp(await startDeviceWithLock())
  await firstLaunch.openTab('Settings')
  await firstLaunch.press('Change password')
  await firstLaunch.typeText('Current password', LOCK_PASSWORD)
  await submitNewPassword(firstLaunch, { password: 'changed1', buttonName: 'Change' })
  await firstLaunch.findByText('Your password has been changed.')

  const app = await firstLaunch.relaunchApp()
  await enterPassword(app, 'changed1')

  expect(await app.findByRole('tab', { name: 'Library' })).toBeOnTheScreen()
})

test('a toast waits for the unlock', async () => {
  const app = await renderApp(await startLockedDevice())

  await act(async () => app.device.dispatch(toastShown({ textKey: 'library:imported', values: { count: 1, name: 'a.pdf' } })))
  expect(app.queryByText(/a\.pdf/, { includeHiddenElements: true })).toBeNull()
  await enterPassword(app, LOCK_PASSWORD)

  expect(await app.findByText('Imported “a.pdf”.')).toBeOnTheScreen()
})
