import { createSlice } from '@reduxjs/toolkit'

export const ToastTone = Object.freeze({ SUCCESS: 'success', INFO: 'info', ERROR: 'error' })

/**
 * @typedef {object} Toast
 * @property {string} textKey A translation key with its namespace, such as "library:moved".
 * @property {object} [values] Interpolation values.
 * @property {string} [errorCode] Translated in the namespace of `textKey`, and interpolated as `reason`.
 * @property {string} [tone] A ToastTone; SUCCESS by default.
 * @property {{ labelKey: string, action?: object, directoryId?: string | null }} [button]
 *   Dispatches `action`, or else opens the Library directory.
 */

const slice = createSlice({
  name: 'toasts',
  initialState: { current: null },
  reducers: {
    toastShown: (state, { payload: toast }) => ({ current: { tone: ToastTone.SUCCESS, ...toast } }),
    toastDismissed: () => ({ current: null })
  },
  selectors: {
    selectToast: (state) => state.current
  }
})

export const toastsReducer = slice.reducer
export const { toastShown, toastDismissed } = slice.actions
export const { selectToast } = slice.selectors
