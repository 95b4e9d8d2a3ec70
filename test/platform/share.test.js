import { ErrorCode } from '#shared/errors.js'
import { createNativeError, PLATFORMS, resetNativeModules } from '#test/support/native-modules/install-native-modules.js'

const FILE = { path: '/cache/export/Plan #1 v1.2.pdf', mimeType: 'application/pdf' }
const FILE_URI = 'file:///cache/export/Plan%20%231%20v1.2.pdf'

function loadShare (platform) {
  const { modules } = resetNativeModules({ platform })
  return { ...modules, share: require('#platform/share.js').createShare() }
}

describe.each(PLATFORMS)('sharing on %s', (platform) => {
  test('shares each file as a percent-encoded URI', async () => {
    const { share, RNShare } = loadShare(platform)
    await share.shareFiles({ files: [FILE, { path: '/cache/export/b.txt', mimeType: 'text/plain' }] })
    expect(RNShare.open.mock.lastCall[0].urls).toEqual([FILE_URI, 'file:///cache/export/b.txt'])
  })

  test('resolves when the user cancels', async () => {
    const { share, RNShare } = loadShare(platform)
    RNShare.open.mockResolvedValue({ success: false, message: 'CANCELED' })
    await expect(share.shareFiles({ files: [FILE] })).resolves.toBeUndefined()
  })

  test('attaches a file to an e-mail under its name', async () => {
    const { share, RNShare } = loadShare(platform)
    await share.emailFile({ file: FILE, subject: 'Plan' })
    const expectedOptions = { social: 'email', urls: [FILE_URI], filename: 'Plan #1 v1.2', subject: 'Plan', message: '' }
    expect(RNShare.shareSingle.mock.lastCall[0]).toMatchObject(expectedOptions)
  })
})

describe('iOS', () => {
  test('excludes Mail from "Open in" on request', async () => {
    const { share, RNShare } = loadShare('ios')
    await share.openFile({ file: FILE, excludeMail: true })
    expect(RNShare.open.mock.lastCall[0].excludedActivityTypes).toEqual(['com.apple.UIKit.activity.Mail'])
  })

  test('rejects with NO_MAIL_APP when Mail has no account', async () => {
    const { share, RNShare } = loadShare('ios')
    RNShare.shareSingle.mockRejectedValue(createNativeError('com.rnshare', 'Mail services are not available.'))
    await expect(share.emailFile({ file: FILE, subject: 'Plan' })).rejects.toMatchObject({ code: ErrorCode.NO_MAIL_APP })
  })
})

describe('Android', () => {
  test('opens a file with a VIEW intent', async () => {
    const { share, ReactNativeBlobUtil } = loadShare('android')
    await share.openFile({ file: FILE, excludeMail: false })
    expect(ReactNativeBlobUtil.actionViewIntent).toHaveBeenCalledWith(FILE.path, FILE.mimeType, null)
  })

  test('rejects with NO_TARGET_APP when no app views the type', async () => {
    const { share, ReactNativeBlobUtil } = loadShare('android')
    ReactNativeBlobUtil.actionViewIntent.mockRejectedValue(createNativeError('ENOAPP'))
    await expect(share.openFile({ file: FILE, excludeMail: false })).rejects.toMatchObject({ code: ErrorCode.NO_TARGET_APP })
  })

  test('rejects with NO_MAIL_APP when Gmail is not installed', async () => {
    const { share, RNShare } = loadShare('android')
    RNShare.isPackageInstalled.mockResolvedValue(false)
    await expect(share.emailFile({ file: FILE, subject: 'Plan' })).rejects.toMatchObject({ code: ErrorCode.NO_MAIL_APP })
  })
})
