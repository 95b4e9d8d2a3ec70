import { AppError, ErrorCode } from '#shared/errors.js'

export const DISK_FULL_ERROR = new AppError(ErrorCode.DISK_FULL, 'simulated ENOSPC')
export const STORAGE_ERROR = new AppError(ErrorCode.STORAGE_FAILED, 'simulated storage failure')
