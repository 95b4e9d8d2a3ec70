import { createAction, createSlice } from '@reduxjs/toolkit'

import { TransportKind } from '#protocols/transport.js'
import { Appearance } from './schema.js'

/** The payload holds the settings to change. */
export const settingsChangeRequested = createAction('settings/settingsChangeRequested')

const slice = createSlice({
  name: 'settings',
  initialState: {
    deviceName: '',
    isDeviceNameConfirmed: false,
    defaultTransport: TransportKind.WIFI,
    defaultViewLimitSeconds: null,
    appearance: Appearance.SYSTEM
  },
  reducers: {
    settingsChanged: (state, { payload: changes }) => ({ ...state, ...changes })
  },
  selectors: {
    selectSettings: (state) => state
  }
})

export const settingsReducer = slice.reducer
export const { settingsChanged } = slice.actions
export const { selectSettings } = slice.selectors
