import { createAction, createSlice } from '@reduxjs/toolkit'

/** The payload is the address of a server that is no longer saved. */
export const policyRemovalRequested = createAction('policy/policyRemovalRequested')

const slice = createSlice({
  name: 'policy',
  initialState: { entriesByAddress: {} },
  reducers: {
    policiesChanged: (state, { payload: entriesByAddress }) => ({ entriesByAddress })
  }
})

export const policyReducer = slice.reducer
export const { policiesChanged } = slice.actions
