import { useSelector } from 'react-redux'

import {
  LockRequestStatus,
  MAX_FAILED_COUNT,
  selectBlockEndMonotonicTimeMs,
  selectFailedCount,
  selectLockRequest
} from '#core/app-lock/index.js'
import { translateErrorCode } from '#locales/index.js'

/** The state of the latest attempt to use the launch password. */
export function useLockRequest () {
  const { status, errorCode } = useSelector(selectLockRequest)
  const remainingAttemptCount = MAX_FAILED_COUNT - useSelector(selectFailedCount)
  return {
    isPending: status === LockRequestStatus.PENDING,
    hasSucceeded: status === LockRequestStatus.SUCCEEDED,
    isBlocked: useSelector(selectBlockEndMonotonicTimeMs) !== null,
    errorText: errorCode ? translateErrorCode(errorCode, { namespace: 'settings', count: remainingAttemptCount }) : undefined
  }
}
