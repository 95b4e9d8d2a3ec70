import { Platform } from 'react-native'
import BlobUtil from 'react-native-blob-util'
import Share from 'react-native-share'

import { AppError, ErrorCode } from '#shared/errors.js'
import { convertPathToUri } from './file-uri.js'
import { translateErrors } from './translate-errors.js'

/** The only e-mail target that react-native-share has on Android. */
const GMAIL_PACKAGE = 'com.google.android.gm'

const IOS_MAIL_ACTIVITY_TYPE = 'com.apple.UIKit.activity.Mail'

function getErrorCode ({ code, message }) {
  if (code === 'ENOAPP') return ErrorCode.NO_TARGET_APP
  return message === 'Mail services are not available.' ? ErrorCode.NO_MAIL_APP : ErrorCode.UNKNOWN
}

function getFileOptions ({ path, mimeType }) {
  return { url: convertPathToUri(path), type: mimeType }
}

async function shareFiles ({ files }) {
  // On Android `urls` means SEND_MULTIPLE, which fewer apps accept.
  const options = files.length === 1 ? getFileOptions(files[0]) : { urls: files.map(({ path }) => convertPathToUri(path)) }
  await Share.open({ ...options, failOnCancel: false })
}

async function openFile ({ file, excludeMail }) {
  if (Platform.OS === 'android') {
    // A VIEW intent reaches viewers, and no mail composer.
    await BlobUtil.android.actionViewIntent(file.path, file.mimeType)
  } else {
    const excludedActivityTypes = excludeMail ? [IOS_MAIL_ACTIVITY_TYPE] : []
    await Share.open({ ...getFileOptions(file), excludedActivityTypes, failOnCancel: false })
  }
}

async function emailFile ({ file, subject }) {
  if (Platform.OS === 'android' && !(await Share.isPackageInstalled(GMAIL_PACKAGE)).isInstalled) {
    throw new AppError(ErrorCode.NO_MAIL_APP, `package ${GMAIL_PACKAGE} is not installed`)
  }
  // iOS appends the extension to `filename`, and without that option it shows the percent-encoded name.
  const filename = /([^/]+)\.[^./]+$/.exec(file.path)?.[1]
  const fileOptions = { ...getFileOptions(file), ...(filename && { filename }) }
  // Without `message`, the call never settles on iOS.
  await Share.shareSingle({ ...fileOptions, social: Share.Social.EMAIL, subject, message: '' })
}

export function createShare () {
  return translateErrors({ shareFiles, openFile, emailFile }, getErrorCode)
}
