import { AppState as NativeAppState } from 'react-native'

import { AppState } from '#shared/services.js'

/** React Native also reports "unknown" and null during launch. */
function normalizeState (state) {
  return Object.values(AppState).includes(state) ? state : AppState.INACTIVE
}

export function createAppState () {
  return {
    getState: () => normalizeState(NativeAppState.currentState),
    subscribe (listener) {
      const subscription = NativeAppState.addEventListener('change', (state) => listener(normalizeState(state)))
      return () => subscription.remove()
    }
  }
}
