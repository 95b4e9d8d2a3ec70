import { mapValues } from 'es-toolkit'

import { AppError, ErrorCode } from '#shared/errors.js'

/** Wraps each of `operations` so that it rejects with an AppError whose code is `getErrorCode(nativeError)`. */
export function translateErrors (operations, getErrorCode = () => ErrorCode.UNKNOWN) {
  return mapValues(operations, (operation, operationName) => async (...parameters) => {
    try {
      return await operation(...parameters)
    } catch (error) {
      if (error instanceof AppError) throw error
      throw new AppError(getErrorCode(error), `${operationName} failed: ${error.message}`, { cause: error })
    }
  })
}
