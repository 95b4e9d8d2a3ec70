import { AppState } from '#shared/services.js'
import { PLATFORMS, resetNativeModules } from '#test/support/native-modules/install-native-modules.js'

const NOTIFICATION = { title: 'Transfer finished', body: '2 files received' }

test.each(PLATFORMS)('shows a notification on %s', async (platform) => {
  const { modules } = resetNativeModules({ platform })
  await require('#platform/notifications.js').createNotifications().showNotification(NOTIFICATION)
  expect(modules.NotifeeApiModule.displayNotification.mock.lastCall[0]).toMatchObject(NOTIFICATION)
})

test('shows an Android notification in a channel that exists', async () => {
  const { createChannel, displayNotification } = resetNativeModules({ platform: 'android' }).modules.NotifeeApiModule
  await require('#platform/notifications.js').createNotifications().showNotification(NOTIFICATION)
  expect(displayNotification.mock.lastCall[0].android.channelId).toBe(createChannel.mock.lastCall[0].id)
})

test.each([
  ['Front desk', 'Front desk'],
  ['unknown', 'Pixel 10']
])('maps the device name "%s" to "%s"', async (name, expectedName) => {
  resetNativeModules({ platform: 'android' }).modules.RNDeviceInfo.getDeviceName.mockResolvedValue(name)
  expect(await require('#platform/device-info.js').createDeviceInfo().getDeviceName()).toBe(expectedName)
})

test.each([[true, 'activate'], [false, 'deactivate']])('keepAwake.setEnabled(%s) calls %s', (isEnabled, methodName) => {
  const { modules } = resetNativeModules({ platform: 'ios' })
  require('#platform/keep-awake.js').createKeepAwake().setEnabled(isEnabled)
  expect(modules.ReactNativeKCKeepAwake[methodName]).toHaveBeenCalledTimes(1)
})

test('reports the app state "unknown" as inactive', () => {
  resetNativeModules({ platform: 'ios' }).AppState.currentState = 'unknown'
  expect(require('#platform/app-state.js').createAppState().getState()).toBe(AppState.INACTIVE)
})

test.each([['android', true], ['ios', false]])('reportsDialogAsBackground on %s is %s', (platform, expectedValue) => {
  resetNativeModules({ platform })
  expect(require('#platform/app-state.js').createAppState().reportsDialogAsBackground).toBe(expectedValue)
})
