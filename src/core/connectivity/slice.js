import { createAction, createSlice } from '@reduxjs/toolkit'

import { BluetoothState } from '#shared/services.js'

/** The payload is a Permission. */
export const permissionRequested = createAction('connectivity/permissionRequested')
/** The payload is a SystemSettingsPage. */
export const systemSettingsRequested = createAction('connectivity/systemSettingsRequested')
/** The payload is the TransportKind that a screen is about to use. Asks for its permission and watches its radio. */
export const transportRequested = createAction('connectivity/transportRequested')

const slice = createSlice({
  name: 'connectivity',
  initialState: {
    // Optimistic until the first report, so that no offline state flashes at start.
    network: { isOnline: true, isWifiConnected: true, isWifiEnabled: null, ipAddress: null },
    bluetoothState: BluetoothState.UNKNOWN,
    permissionStatuses: {},
    isSuspended: false
  },
  reducers: {
    networkChanged (state, { payload: network }) {
      state.network = network
    },
    bluetoothStateChanged (state, { payload: bluetoothState }) {
      state.bluetoothState = bluetoothState
    },
    permissionStatusChanged (state, { payload: { permission, status } }) {
      state.permissionStatuses[permission] = status
    },
    suspensionChanged (state, { payload: isSuspended }) {
      state.isSuspended = isSuspended
    }
  }
})

export const connectivityReducer = slice.reducer
export const { networkChanged, bluetoothStateChanged, permissionStatusChanged, suspensionChanged } = slice.actions
