export { callWithSystemDialog, lifecycleSagas } from './sagas.js'
export { appBackgrounded, appForegrounded, lifecycleReducer, selectIsSystemDialogOpen } from './slice.js'
