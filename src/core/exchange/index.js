export { emailRequested, openInRequested, shareRequested } from './actions.js'
export { ExchangeErrorCode } from './export-copies.js'
export { exchangeSagas } from './sagas.js'
