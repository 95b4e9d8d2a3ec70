import { toastShown, ToastTone } from '#core/toasts/index.js'
import { expect, test } from './support/fixtures.js'

async function expectToastAbove (device, buttonName) {
  const button = device.page.getByRole('button', { name: buttonName, exact: true })
  const toast = device.page.getByRole('button', { name: 'Dismiss' }).locator('..')
  await button.click({ trial: true })
  await device.dispatch(toastShown({ textKey: 'library:importCancelled', tone: ToastTone.ERROR }))
  const [toastBox, buttonBox] = await Promise.all([toast.boundingBox(), button.boundingBox()])
  expect(toastBox.y + toastBox.height).toBeLessThan(buttonBox.y)
}

async function openRowMenu (openDevice) {
  const device = await openDevice()
  await device.importFiles({ 'a.txt': 'content' })
  await device.press('More actions for a.txt')
  return device
}

test('a toast stays above a sheet', async ({ openDevice }) => {
  const device = await openRowMenu(openDevice)

  await expectToastAbove(device, 'Close')
})

test('a toast stays above a footer that the compact panel has raised', async ({ openDevice }) => {
  const device = await openRowMenu(openDevice)
  await device.press('Send')
  await device.press('Continue')
  await device.press('Minimize')
  await device.openTab('Server')
  await device.press('Add server')

  await expectToastAbove(device, 'Save')
})
