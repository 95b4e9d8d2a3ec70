import { createAction, createSlice } from '@reduxjs/toolkit'

export const expiryCheckRequested = createAction('expiry/checkRequested')

const slice = createSlice({
  name: 'expiry',
  // The latest time that the app has seen, and the monotonic clock's reading at that moment.
  initialState: { maxObservedTimeMs: 0, monotonicTimeMs: 0 },
  reducers: {
    timeObserved: (state, { payload: observation }) => observation
  }
})

export const expiryReducer = slice.reducer
export const { timeObserved } = slice.actions

/** The time that viewing limits run on. It follows the wall clock forward, and never back. */
export function getExpiryTimeMs ({ expiry }, clock) {
  return Math.max(clock.getWallTimeMs(), Math.floor(expiry.maxObservedTimeMs + clock.getMonotonicTimeMs() - expiry.monotonicTimeMs))
}
