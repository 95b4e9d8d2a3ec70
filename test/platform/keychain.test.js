import { describeKeychainContract } from '#test/contracts/keychain-contract.js'
import { PLATFORMS, resetNativeModules } from '#test/support/native-modules/install-native-modules.js'

describe.each(PLATFORMS)('the keychain on %s', (platform) => {
  let native, keychain

  beforeEach(() => {
    native = resetNativeModules({ platform })
    keychain = require('#platform/keychain.js').createKeychain()
  })

  describeKeychainContract(() => keychain)

  test('stores a secret for this device only', async () => {
    await keychain.setSecret('server', 'secret')
    expect(native.modules.RNKeychainManager.entries.get('server').accessible).toBe('AccessibleWhenUnlockedThisDeviceOnly')
  })
})
