import { createAction, createSlice } from '@reduxjs/toolkit'

/** The payload is the address of a server that is no longer saved. */
export const policyRemovalRequested = createAction('policy/policyRemovalRequested')

const slice = createSlice({
  name: 'policy',
  // The key is a server's "host:port", which is also the `serverAddress` of the items downloaded from it.
  initialState: { entriesByAddress: {} },
  reducers: {
    policiesChanged: (state, { payload: entriesByAddress }) => ({ entriesByAddress })
  }
})

export const policyReducer = slice.reducer
export const { policiesChanged } = slice.actions
