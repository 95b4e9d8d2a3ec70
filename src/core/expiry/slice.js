import { createAction, createSlice } from '@reduxjs/toolkit'

export const expiryCheckRequested = createAction('expiry/expiryCheckRequested')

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

/** Returns the time that `expiresAt` is compared with. It advances with the wall clock, and never decreases. */
export function getExpiryTimeMs ({ expiry }, clock) {
  const elapsedMs = clock.getMonotonicTimeMs() - expiry.monotonicTimeMs
  return Math.max(clock.getWallTimeMs(), Math.floor(expiry.maxObservedTimeMs + elapsedMs))
}
