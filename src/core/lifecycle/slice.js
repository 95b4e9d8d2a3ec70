import { createAction, createSlice } from '@reduxjs/toolkit'

// iOS `inactive`, as under Control Center or a permission prompt, raises neither of these.
/** The payload is `{ isForSystemDialog }`, which is true when only the app's own picker or permission dialog covers it. */
export const appBackgrounded = createAction('lifecycle/appBackgrounded')
export const appForegrounded = createAction('lifecycle/appForegrounded')

const slice = createSlice({
  name: 'lifecycle',
  initialState: { systemDialogCount: 0 },
  reducers: {
    systemDialogOpened (state) {
      state.systemDialogCount += 1
    },
    systemDialogClosed (state) {
      state.systemDialogCount -= 1
    }
  },
  selectors: {
    selectIsSystemDialogOpen: (state) => state.systemDialogCount > 0
  }
})

export const lifecycleReducer = slice.reducer
export const { systemDialogOpened, systemDialogClosed } = slice.actions
export const { selectIsSystemDialogOpen } = slice.selectors
