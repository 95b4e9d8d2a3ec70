import { all, call, fork, put, select, takeEvery } from 'redux-saga/effects'

import { assertOperationAllowed, Operation, selectIsOperationAllowed } from '#core/authorization/index.js'
import { transportRequested } from '#core/connectivity/index.js'
import { getServices, waitForState } from '#core/effects.js'
import { selectCappedViewLimit } from '#core/expiry/index.js'
import { callWithItemsInUse, selectExportPlan } from '#core/library/index.js'
import { selectSettings } from '#core/settings/index.js'
import { reportErrors, toastShown, ToastTone } from '#core/toasts/index.js'
import { createId } from '#shared/create-id.js'
import { AppError, ErrorCode } from '#shared/errors.js'
import { createTransferContent, isPlanEmpty } from './content.js'
import { hostSession } from './host-session.js'
import { watchDeliveries } from './report-deliveries.js'
import { selectSendDraft, selectSendSession } from './selectors.js'
import { sendSessionCreated, sendSessionEnded, sendSessionRequested } from './slice.js'

function * runSession ({ payload: { transport, password = null, viewLimitSeconds = null } }) {
  if (yield select(selectSendSession)) return
  const { crypto, fileSystem } = yield getServices()
  const { itemIds } = yield select(selectSendDraft)
  yield call(assertOperationAllowed, Operation.SEND, itemIds)
  const plan = yield select(selectExportPlan, itemIds)
  if (isPlanEmpty(plan)) throw new AppError(ErrorCode.FILE_NOT_FOUND, `none of the ${itemIds.length} itemIds is in the library`)

  const session = {
    id: createId(crypto),
    transport,
    senderName: (yield select(selectSettings)).deviceName,
    itemIds,
    fileCount: plan.files.length,
    totalBytes: plan.totalBytes,
    passwordRequired: password !== null,
    viewLimitSeconds: yield select(selectCappedViewLimit, viewLimitSeconds)
  }
  yield all([put(sendSessionCreated(session)), put(transportRequested(transport))])
  try {
    yield callWithItemsInUse(itemIds, hostSession, { session, content: createTransferContent(plan, fileSystem), password })
  } catch (error) {
    if ((yield select(selectSendSession))?.id === session.id) yield put(sendSessionEnded())
    throw error
  }
}

/** Peers may have accepted the session's viewing limit already, so a lower cap ends the session too. */
function selectIsPolicyViolated (state) {
  const session = selectSendSession(state)
  if (!session) return false
  const exceedsCap = selectCappedViewLimit(state, session.viewLimitSeconds) !== session.viewLimitSeconds
  return exceedsCap || !selectIsOperationAllowed(state, Operation.SEND)
}

function * enforcePolicy () {
  while (true) {
    yield waitForState(selectIsPolicyViolated)
    yield put(sendSessionEnded())
    yield put(toastShown({ textKey: 'send:endedByPolicy', tone: ToastTone.ERROR }))
  }
}

export const sendSessionSagas = [
  takeEvery(sendSessionRequested.type, reportErrors(runSession, 'send:startFailed')),
  fork(enforcePolicy),
  fork(watchDeliveries)
]
