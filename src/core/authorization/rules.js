// The one rule for whether an operation is allowed. Views hide by it and sagas refuse by it.
import { select } from 'redux-saga/effects'

import { selectIsOnline } from '#core/connectivity/index.js'
import { selectExportPlan } from '#core/library/selectors.js'
import { selectEffectivePolicy } from '#core/policy/selectors.js'
import { AppError } from '#shared/errors.js'

export const Operation = Object.freeze({
  SEND: 'send',
  RECEIVE: 'receive',
  EMAIL: 'email',
  OPEN_IN: 'openIn',
  SHARE: 'share',
  DELETE: 'delete',
  UPLOAD: 'upload',
  DOWNLOAD: 'download'
})

export const AuthorizationErrorCode = Object.freeze({
  FORBIDDEN_BY_POLICY: 'forbidden-by-policy',
  EXPORT_BANNED: 'export-banned',
  OFFLINE: 'offline'
})

const RULES = {
  [Operation.SEND]: { policyFlags: ['allowSend'], isExport: true },
  [Operation.RECEIVE]: { policyFlags: ['allowReceive'] },
  [Operation.EMAIL]: { policyFlags: ['allowEmail'], isExport: true },
  [Operation.OPEN_IN]: { policyFlags: ['allowOpenIn'], isExport: true },
  // The share sheet offers mail and other apps alike.
  [Operation.SHARE]: { policyFlags: ['allowEmail', 'allowOpenIn'], isExport: true },
  [Operation.DELETE]: { policyFlags: ['allowDelete'] },
  [Operation.UPLOAD]: { policyFlags: ['allowUpload'], isExport: true, needsNetwork: true },
  [Operation.DOWNLOAD]: { policyFlags: ['allowDownload'], needsNetwork: true }
}

/** An export leaves expiring files out, so it is banned only when they are all that was selected. */
function selectHasOnlyExpiringFiles (state, itemIds) {
  const { files, excludedCount } = selectExportPlan(state, itemIds)
  return excludedCount > 0 && files.length === 0
}

/** Returns the AuthorizationErrorCode that denies `operation`, or null. Without `itemIds` it judges the operation alone. */
export function selectDenialCode (state, operation, itemIds) {
  const { policyFlags, isExport, needsNetwork } = RULES[operation]
  const policy = selectEffectivePolicy(state)
  if (!policyFlags.every((flag) => policy[flag])) return AuthorizationErrorCode.FORBIDDEN_BY_POLICY
  if (isExport && itemIds && selectHasOnlyExpiringFiles(state, itemIds)) return AuthorizationErrorCode.EXPORT_BANNED
  if (needsNetwork && !selectIsOnline(state)) return AuthorizationErrorCode.OFFLINE
  return null
}

export function selectIsOperationAllowed (state, operation, itemIds) {
  return selectDenialCode(state, operation, itemIds) === null
}

export function * assertOperationAllowed (operation, itemIds) {
  const denialCode = yield select(selectDenialCode, operation, itemIds)
  if (denialCode) throw new AppError(denialCode, `operation "${operation}" is denied: ${denialCode}`)
}
