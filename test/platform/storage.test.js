import { range } from 'es-toolkit'

import { ErrorCode } from '#shared/errors.js'
import { describeStorageContract } from '#test/contracts/storage-contract.js'
import { createNativeError, resetNativeModules } from '#test/support/native-modules/install-native-modules.js'

const MANY_ENTRIES = Object.fromEntries(range(1000).map((index) => [`item:${index}`, 'new']))

describe('storage on Android 11', () => {
  let native, storage

  beforeEach(() => {
    native = resetNativeModules({ platform: 'android', apiLevel: 30 })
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

  test('reverts a long write whose second batch fails', async () => {
    const { RNAsyncStorage } = native.modules
    const { setValues } = RNAsyncStorage
    await storage.setMany({ 'item:0': 'old' })
    jest.spyOn(RNAsyncStorage, 'setValues').mockImplementationOnce(setValues).mockRejectedValueOnce(new Error('disk is full'))

    await expect(storage.setMany(MANY_ENTRIES)).rejects.toMatchObject({ code: ErrorCode.DISK_FULL })

    expect(await storage.getMany(await storage.getAllKeys())).toEqual({ 'item:0': 'old' })
  })

  test('keeps the later of two concurrent writes when the earlier one is slower', async () => {
    const { RNAsyncStorage } = native.modules
    const { setValues } = RNAsyncStorage
    jest.spyOn(RNAsyncStorage, 'setValues').mockImplementationOnce(async (...parameters) => {
      await new Promise((resolve) => setImmediate(resolve))
      return setValues(...parameters)
    })

    await Promise.all([storage.setMany({ key: 'earlier' }), storage.setMany({ key: 'later' })])

    expect(await storage.getMany(['key'])).toEqual({ key: 'later' })
  })
})

test.each([
  { platform: 'ios' },
  { platform: 'android', apiLevel: 31 }
])('a long write is one transaction with %j', async (options) => {
  const setValues = jest.spyOn(resetNativeModules(options).modules.RNAsyncStorage, 'setValues').mockResolvedValue([])
  await require('#platform/storage.js').createStorage('handout').setMany(MANY_ENTRIES)
  expect(setValues).toHaveBeenCalledTimes(1)
})
