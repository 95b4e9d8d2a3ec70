export { emailRequested, openInRequested, shareRequested } from './actions.js'
export const exchangeSagas = []
