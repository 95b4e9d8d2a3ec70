import { createAction, createSlice } from '@reduxjs/toolkit'

export const MAX_FAILED_COUNT = 5

export const LockErrorCode = Object.freeze({ WRONG_PASSWORD: 'wrong-password' })

export const LockRequestStatus = Object.freeze({ IDLE: 'idle', PENDING: 'pending', SUCCEEDED: 'succeeded', FAILED: 'failed' })

/** The payload is `{ currentPassword }`. */
export const unlockRequested = createAction('appLock/unlockRequested')
/** The payload is `{ currentPassword, newPassword }`. A null `newPassword` turns the lock off. */
export const lockChangeRequested = createAction('appLock/lockChangeRequested')

const IDLE_REQUEST = { status: LockRequestStatus.IDLE, errorCode: null }

const slice = createSlice({
  name: 'appLock',
  initialState: { isEnabled: false, isLocked: false, failedCount: 0, blockEndMonotonicTimeMs: null, request: IDLE_REQUEST },
  reducers: {
    lockRecordChanged (state, { payload: { enabled, failedCount } }) {
      state.isEnabled = enabled
      state.failedCount = failedCount
    },
    lockEngaged (state) {
      state.isLocked = state.isEnabled
    },
    lockReleased (state) {
      state.isLocked = false
    },
    blockStarted (state, { payload: blockEndMonotonicTimeMs }) {
      state.blockEndMonotonicTimeMs = blockEndMonotonicTimeMs
      state.request = IDLE_REQUEST
    },
    blockEnded (state) {
      state.blockEndMonotonicTimeMs = null
      state.failedCount = 0
    },
    lockRequestChanged (state, { payload: { status, errorCode = null } }) {
      state.request = { status, errorCode }
    },
    lockRequestCleared (state) {
      state.request = IDLE_REQUEST
    }
  },
  selectors: {
    selectIsLockEnabled: (state) => state.isEnabled,
    selectIsLocked: (state) => state.isLocked,
    selectFailedCount: (state) => state.failedCount,
    selectBlockEndMonotonicTimeMs: (state) => state.blockEndMonotonicTimeMs,
    selectLockRequest: (state) => state.request
  }
})

export const appLockReducer = slice.reducer
export const {
  blockEnded,
  blockStarted,
  lockEngaged,
  lockRecordChanged,
  lockReleased,
  lockRequestChanged,
  lockRequestCleared
} = slice.actions
export const {
  selectBlockEndMonotonicTimeMs,
  selectFailedCount,
  selectIsLocked,
  selectIsLockEnabled,
  selectLockRequest
} = slice.selectors
