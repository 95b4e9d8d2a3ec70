export { reportErrors, showErrorToast } from './sagas.js'
export { selectToast, toastDismissed, toastShown, toastsReducer, ToastTone } from './slice.js'
