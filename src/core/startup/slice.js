import { createSlice } from '@reduxjs/toolkit'

export const StartupStatus = Object.freeze({ LOADING: 'loading', READY: 'ready', FAILED: 'failed' })

const initialState = { status: StartupStatus.LOADING, errorCode: null }

const slice = createSlice({
  name: 'startup',
  initialState,
  reducers: {
    startupSucceeded: () => ({ status: StartupStatus.READY, errorCode: null }),
    startupFailed: (state, { payload: errorCode }) => ({ status: StartupStatus.FAILED, errorCode }),
    startupRetried: () => initialState
  },
  selectors: {
    selectStartupStatus: (state) => state.status,
    selectStartupErrorCode: (state) => state.errorCode
  }
})

export const startupReducer = slice.reducer
export const { startupSucceeded, startupFailed, startupRetried } = slice.actions
export const { selectStartupStatus, selectStartupErrorCode } = slice.selectors
