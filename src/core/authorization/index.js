export { assertOperationAllowed, AuthorizationErrorCode, Operation, selectDenialCode, selectIsOperationAllowed } from './rules.js'
