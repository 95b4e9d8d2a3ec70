import { createAction, createSlice } from '@reduxjs/toolkit'

import { AppState } from '#shared/services.js'

/** iOS `inactive`, as under Control Center or a permission prompt, raises neither of these. */
export const appBackgrounded = createAction('lifecycle/appBackgrounded')
export const appForegrounded = createAction('lifecycle/appForegrounded')

const slice = createSlice({
  name: 'lifecycle',
  initialState: { appState: AppState.ACTIVE, systemDialogCount: 0 },
  reducers: {
    appStateChanged (state, { payload: appState }) {
      state.appState = appState
    },
    systemDialogOpened (state) {
      state.systemDialogCount += 1
    },
    systemDialogClosed (state) {
      state.systemDialogCount -= 1
    }
  },
  selectors: {
    selectAppState: (state) => state.appState,
    selectIsSystemDialogOpen: (state) => state.systemDialogCount > 0
  }
})

export const lifecycleReducer = slice.reducer
export const { appStateChanged, systemDialogOpened, systemDialogClosed } = slice.actions
export const { selectAppState, selectIsSystemDialogOpen } = slice.selectors
