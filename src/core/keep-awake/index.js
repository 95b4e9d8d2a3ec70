export { keepAwakeSagas } from './sagas.js'
export { selectIsAnyTransferActive } from './selectors.js'
