export { computeExpiresAt, expirySagas, loadExpiry, removeExpiredItems } from './sagas.js'
export { expiryCheckRequested, expiryReducer, getExpiryTimeMs } from './slice.js'
export { selectCappedViewLimit, selectMaxViewLimitSeconds, VIEW_LIMIT_PRESETS_SECONDS } from './view-limit.js'
export { MIN_VIEW_LIMIT_SECONDS } from '#shared/limits.js'
