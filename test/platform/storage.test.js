import { ErrorCode } from '#shared/errors.js'
import { describeKeychainContract } from '#test/contracts/keychain-contract.js'
import { describeStorageContract } from '#test/contracts/storage-contract.js'
import { createNativeError, PLATFORMS, resetNativeModules } from '#test/support/native-modules/install-native-modules.js'

describe('storage', () => {
  let native, storage

  beforeEach(() => {
    native = resetNativeModules({ platform: 'android' })
    storage = require('#platform/storage.js').createStorage('handout')
  })

  describeStorageContract(() => storage)

  test.each([
    ['database or disk is full (code 13 SQLITE_FULL)', ErrorCode.DISK_FULL],
    ['database disk image is malformed', ErrorCode.STORAGE_FAILED]
  ])('maps "%s" to %s', async (message, code) => {
    jest.spyOn(native.modules.RNAsyncStorage, 'setValues').mockRejectedValue(createNativeError('AsyncStorageError', message))
    await expect(storage.setMany({ key: 'value' })).rejects.toMatchObject({ code })
  })
})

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
