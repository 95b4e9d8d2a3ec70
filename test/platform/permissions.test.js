import { Permission, PermissionStatus, SystemSettingsPage } from '#shared/services.js'
import { createNativeError, resetNativeModules } from '#test/support/native-modules/install-native-modules.js'

describe('iOS', () => {
  function loadPermissions () {
    const { modules, AppState } = resetNativeModules({ platform: 'ios' })
    const { createIosPermissions } = require('#platform/permissions-ios.js')
    const probeAccess = modules.RNZeroconf.checkLocalNetworkAccess
    return { ...modules, AppState, probeAccess, createIosPermissions, permissions: createIosPermissions() }
  }

  test('does not use the local network before the first request', async () => {
    const { permissions, probeAccess } = loadPermissions()
    expect(await permissions.getStatus(Permission.LOCAL_NETWORK)).toBe(PermissionStatus.UNDETERMINED)
    expect(probeAccess).not.toHaveBeenCalled()
  })

  test.each([
    ['granted', PermissionStatus.GRANTED],
    ['unknown', PermissionStatus.GRANTED],
    ['denied', PermissionStatus.DENIED]
  ])('maps the probe result "%s" to %s after a request and a restart', async (result, expectedStatus) => {
    const { permissions, probeAccess, createIosPermissions } = loadPermissions()
    await permissions.requestPermission(Permission.LOCAL_NETWORK)
    probeAccess.mockResolvedValue(result)
    expect(await createIosPermissions().getStatus(Permission.LOCAL_NETWORK)).toBe(expectedStatus)
  })

  test('waits for the answer while the local network prompt is open', async () => {
    const { permissions, probeAccess, AppState } = loadPermissions()
    AppState.currentState = 'inactive'
    probeAccess.mockResolvedValueOnce('denied').mockResolvedValueOnce('denied')
    expect(await permissions.requestPermission(Permission.LOCAL_NETWORK)).toBe(PermissionStatus.GRANTED)
  })

  test('reports Bluetooth as granted when the user allows it with the radio off', async () => {
    const { permissions, RNPermissions } = loadPermissions()
    RNPermissions.request.mockResolvedValue('unavailable')
    expect(await permissions.requestPermission(Permission.BLUETOOTH)).toBe(PermissionStatus.GRANTED)
  })

  test.each([
    ['denied', PermissionStatus.UNDETERMINED],
    ['blocked', PermissionStatus.DENIED]
  ])('maps the notification result "%s" to %s', async (status, expectedStatus) => {
    const { permissions, RNPermissions } = loadPermissions()
    RNPermissions.checkNotifications.mockResolvedValue({ status })
    expect(await permissions.getStatus(Permission.NOTIFICATIONS)).toBe(expectedStatus)
  })
})

describe('Android', () => {
  function loadPermissions (apiLevel) {
    const { modules, Linking } = resetNativeModules({ platform: 'android', apiLevel })
    return { ...modules, Linking, permissions: require('#platform/permissions-android.js').createAndroidPermissions() }
  }

  test.each([
    [Permission.BLUETOOTH, 30, ['ACCESS_FINE_LOCATION']],
    [Permission.BLUETOOTH, 31, ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT', 'BLUETOOTH_ADVERTISE']],
    [Permission.LOCAL_NETWORK, 36, []],
    [Permission.LOCAL_NETWORK, 37, ['ACCESS_LOCAL_NETWORK']]
  ])('requests %s at API level %i as %j', async (permission, apiLevel, expectedNames) => {
    const { permissions, RNPermissions } = loadPermissions(apiLevel)
    await permissions.requestPermission(permission)
    expect(RNPermissions.requestMultiple).toHaveBeenCalledWith(expectedNames.map((name) => `android.permission.${name}`))
  })

  test('reports the local network as granted before API level 37', async () => {
    expect(await loadPermissions(36).permissions.getStatus(Permission.LOCAL_NETWORK)).toBe(PermissionStatus.GRANTED)
  })

  test.each([
    ['denied', PermissionStatus.UNDETERMINED],
    ['blocked', PermissionStatus.DENIED]
  ])('reports a permission whose request was %s as %s', async (result, expectedStatus) => {
    const { permissions, RNPermissions } = loadPermissions(37)
    RNPermissions.check.mockResolvedValue('denied')
    RNPermissions.request.mockResolvedValue(result)
    await permissions.requestPermission(Permission.NOTIFICATIONS)
    expect(await permissions.getStatus(Permission.NOTIFICATIONS)).toBe(expectedStatus)
  })

  test('makes no second request while a prompt is open', async () => {
    const { permissions, RNPermissions } = loadPermissions(37)
    const firstRequest = permissions.requestPermission(Permission.BLUETOOTH)
    const secondRequest = permissions.requestPermission(Permission.LOCAL_NETWORK)
    await Promise.all([firstRequest, secondRequest])
    expect(RNPermissions.requestMultiple).toHaveBeenCalledTimes(1)
  })

  test('makes another request after one has failed', async () => {
    const { permissions, RNPermissions } = loadPermissions(37)
    RNPermissions.requestMultiple.mockRejectedValueOnce(createNativeError('E_INVALID_ACTIVITY'))
    await expect(permissions.requestPermission(Permission.BLUETOOTH)).rejects.toThrow()
    expect(await permissions.requestPermission(Permission.BLUETOOTH)).toBe(PermissionStatus.GRANTED)
  })

  test('opens the Bluetooth settings', async () => {
    const { permissions, Linking } = loadPermissions(37)
    await permissions.openSettings(SystemSettingsPage.BLUETOOTH)
    expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.BLUETOOTH_SETTINGS')
  })
})
