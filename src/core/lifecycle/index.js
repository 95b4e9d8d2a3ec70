export { callWithSystemDialog, lifecycleSagas } from './sagas.js'
export { appBackgrounded, appForegrounded, lifecycleReducer, selectAppState, selectIsSystemDialogOpen } from './slice.js'
