import { expect, test } from '#test/e2e/support/fixtures.js'
import { ALL_FORM_FACTORS, captureScreen, captureWithText, PHONE_FORM_FACTORS } from './capture.js'

test('settings', async ({ openDevice }) => {
  const device = await openDevice({ name: 'Front desk' })
  await device.evaluate(({ services: { permissions } }) => {
    permissions.setStatus('bluetooth', 'undetermined')
    permissions.setStatus('notifications', 'denied')
  })
  await device.suspendAndResumeApp()
  await device.openTab('Settings')
  await captureScreen(device, 'settings', ALL_FORM_FACTORS)

  await device.press(/Front desk/)
  await device.typeText('Name', '')
  await device.press('Save')
  await captureScreen(device, 'settings-device-name-invalid')
  await device.press('Cancel')

  await device.press(/Send over/)
  await captureScreen(device, 'settings-transport')
  await device.press('Close')

  await device.press(/Appearance/)
  await captureScreen(device, 'settings-appearance')
  await device.press('Close')

  await device.press(/Viewing limit/)
  await captureScreen(device, 'settings-view-limit', PHONE_FORM_FACTORS)
  await device.press('Other', 'radio')
  await captureScreen(device, 'settings-view-limit-custom')
})

test('lock', async ({ openDevice }) => {
  const device = await openDevice({ name: 'Front desk' })
  await device.openTab('Settings')
  await device.press('Ask for a password', 'switch')
  await device.typeText('New password', 'office42')
  await device.typeText('New password again', 'office42')
  await captureScreen(device, 'lock-enable', PHONE_FORM_FACTORS)
  await device.press('Turn on')
  await captureWithText(device, 'The launch lock is on.', 'lock-enabled')

  await device.press('Change password')
  await captureScreen(device, 'lock-change')
  await device.press('Cancel')
  await device.press('Ask for a password', 'switch')
  await captureScreen(device, 'lock-disable')

  await device.suspendAndResumeApp()
  await captureScreen(device, 'lock', ALL_FORM_FACTORS)
  for (const expectedText of ['4 tries', '3 tries', '2 tries', '1 try', 'Five wrong']) {
    await device.typeText('Password', 'wrong')
    await device.press('Unlock')
    await expect(device.findText(expectedText)).toBeVisible()
    if (expectedText === '4 tries') await captureScreen(device, 'lock-wrong-password')
  }
  await captureScreen(device, 'lock-blocked')
})

test('start-up failure', async ({ openDevice }) => {
  const device = await openDevice()
  await device.evaluate(({ services }) => services.storage.setMany({ schemaVersion: '99' }))
  await device.page.reload()
  await captureWithText(device, 'newer version', 'startup-failed')
})
