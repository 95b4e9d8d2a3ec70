import { errorCodes, pick } from '@react-native-documents/picker'

import { ErrorCode } from '#shared/errors.js'
import { translateErrors } from './translate-errors.js'

async function pickFiles () {
  try {
    const documents = await pick({ mode: 'import', allowMultiSelection: true })
    return documents.map(({ uri, name }) => ({ uri, name: name ?? '' }))
  } catch (error) {
    // IN_PROGRESS is a second tap while the picker opens.
    if ([errorCodes.OPERATION_CANCELED, errorCodes.IN_PROGRESS].includes(error.code)) return []
    throw error
  }
}

export function createPicker () {
  return translateErrors({ pickFiles }, () => ErrorCode.FILE_SYSTEM_FAILED)
}
