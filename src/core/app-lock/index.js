export { appLockSagas, loadAppLock, waitUntilUnlocked } from './sagas.js'
export {
  appLockReducer, lockChangeRequested, lockRequestCleared, LockRequestStatus, MAX_FAILED_COUNT, selectBlockEndMonotonicTimeMs,
  selectFailedCount, selectIsLocked, selectIsLockEnabled, selectLockRequest, unlockRequested
} from './slice.js'
