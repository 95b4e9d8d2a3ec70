import { AppState as NativeAppState, Platform } from 'react-native'

import { AppState } from '#shared/services.js'

/** React Native also reports "unknown" and null during launch. */
function normalizeState (state) {
  return Object.values(AppState).includes(state) ? state : AppState.INACTIVE
}

export function createAppState () {
  return {
    // Android's picker and permission dialog are other activities. iOS presents them within the app.
    reportsDialogAsBackground: Platform.OS === 'android',
    getState: () => normalizeState(NativeAppState.currentState),
    subscribe (listener) {
      const subscription = NativeAppState.addEventListener('change', (state) => listener(normalizeState(state)))
      return () => subscription.remove()
    }
  }
}
