import { describeCryptoContract } from '#test/contracts/crypto-contract.js'
import { installNativeModules } from '#test/support/native-modules/install-native-modules.js'

describe('crypto', () => {
  let crypto

  beforeAll(() => {
    installNativeModules({ platform: 'ios' })
    crypto = require('#platform/crypto.js').createCrypto()
  })

  describeCryptoContract(() => crypto)

  test('has the subtle methods that verify an RSA signature', () => {
    expect(crypto.subtle).toMatchObject({ importKey: expect.any(Function), verify: expect.any(Function) })
  })
})
