import { ErrorCode } from '#shared/errors.js'
import { describeFileSystemContract } from '#test/contracts/file-system-contract.js'
import { PLATFORMS, resetNativeModules } from '#test/support/native-modules/install-native-modules.js'

describe.each(PLATFORMS)('the file system on %s', (platform) => {
  let native, fileSystem

  beforeEach(() => {
    native = resetNativeModules({ platform })
    fileSystem = require('#platform/file-system.js').createFileSystem()
  })

  describe('contract', () => describeFileSystemContract(() => fileSystem))

  test.each(['writeFile', 'appendFile'])('%s rejects with DISK_FULL on a full disk', async (methodName) => {
    native.disk.isFull = true
    const result = fileSystem[methodName](`${native.rootDirectory}/file`, Uint8Array.of(1))
    await expect(result).rejects.toMatchObject({ code: ErrorCode.DISK_FULL })
  })

  test('copyFile rejects with DISK_FULL on a full disk', async () => {
    native.disk.isFull = true
    const result = fileSystem.copyFile(`${native.rootDirectory}/file`, `${native.rootDirectory}/copy`)
    await expect(result).rejects.toMatchObject({ code: ErrorCode.DISK_FULL })
  })

  test('excludes the content directory from backups', async () => {
    const mkdir = jest.spyOn(native.modules.ReactNativeFs, 'mkdir')
    await fileSystem.createDirectory(fileSystem.contentDirectory)
    expect(mkdir).toHaveBeenCalledWith(fileSystem.contentDirectory, { NSURLIsExcludedFromBackupKey: true })
  })
})
