import { selectToast, toastDismissed } from '#core/toasts/index.js'
import { waitForState } from './wait-for-state.js'

/** Resolves to the toast that reports the outcome of `action`. */
export function dispatchUntilToast ({ store }, action) {
  store.dispatch(toastDismissed())
  store.dispatch(action)
  return waitForState(store, selectToast)
}
