import { errorCodes, pick } from '@react-native-documents/picker'
import { Platform } from 'react-native'

import { AppError, ErrorCode } from '#shared/errors.js'
import { translateErrors } from './translate-errors.js'

// The library's default on iOS, public.item, includes packages such as .rtfd, which are directories.
const FILE_TYPE = Platform.select({ ios: 'public.data', android: '*/*' })

function createExternalFile ({ uri, name }) {
  // On Android any app can answer the picker. An import would copy and then remove the file at a `file:` URI.
  if (Platform.OS === 'android' && !uri.startsWith('content://')) {
    throw new AppError(ErrorCode.FILE_SYSTEM_FAILED, `uri ${uri} is not a content URI`)
  }
  return { uri, name: name ?? '' }
}

async function pickFiles () {
  try {
    const documents = await pick({ mode: 'import', type: FILE_TYPE, allowMultiSelection: true })
    return documents.map(createExternalFile)
  } catch (error) {
    // IN_PROGRESS is a second tap while the picker opens.
    if ([errorCodes.OPERATION_CANCELED, errorCodes.IN_PROGRESS].includes(error.code)) return []
    throw error
  }
}

export function createPicker () {
  return translateErrors({ pickFiles }, () => ErrorCode.FILE_SYSTEM_FAILED)
}
