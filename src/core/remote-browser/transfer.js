// A transfer is stopped through its signal and then awaited, so its result is reported only after its clean-up.
import { call, cancel, delay, fork, put, race, select, take } from 'redux-saga/effects'

import { assertOperationAllowed, Operation, selectDenialCode } from '#core/authorization/index.js'
import { getSagaRunner, waitForState } from '#core/effects.js'
import { callWithItemsInUse } from '#core/library/index.js'
import { selectIsAddressSaved } from '#core/servers/index.js'
import { formatAddress } from '#shared/address.js'
import { AppError, ErrorCode } from '#shared/errors.js'
import { PROGRESS_INTERVAL_MS } from '#shared/limits.js'
import { downloadEntries } from './download.js'
import { BrowserErrorCode } from './errors.js'
import { createTransferReport, hasTransferStarted } from './report.js'
import { selectIsServerTransferRunning } from './selectors.js'
import { directoryChanged, transferCancelled, transferEnded, transferProgressed } from './slice.js'
import { showTransferFailure, showTransferResult } from './transfer-toasts.js'
import { uploadItems } from './upload.js'

function * publishProgress ({ direction, server, report }) {
  while (true) {
    yield put(transferProgressed({ direction, serverName: server.name, ...report.progress }))
    yield delay(PROGRESS_INTERVAL_MS)
  }
}

/** Aborts when the user cancels or removes the server, the device goes offline, or a new policy forbids the transfer. */
function * abortOnInterruption ({ direction, server, controller }) {
  const address = formatAddress(server)
  const selectIsInterrupted = (state) => selectDenialCode(state, direction) || !selectIsAddressSaved(state, address)
  yield race([take(transferCancelled.type), waitForState(selectIsInterrupted)])
  const code = (yield select(selectDenialCode, direction)) ?? ErrorCode.CANCELLED
  controller.abort(new AppError(code, `the ${direction} was interrupted: ${code}`))
}

function * superviseTransfer ({ connection, direction, transferFiles, request, report }) {
  const { server } = connection
  const runSaga = yield getSagaRunner()
  const controller = new AbortController()
  const { signal } = controller
  const tasks = [
    yield fork(publishProgress, { direction, server, report }),
    yield fork(abortOnInterruption, { direction, server, controller })
  ]
  try {
    const operation = (remoteFs) => runSaga(transferFiles, { server, remoteFs, request, report, signal })
    yield call(connection.callServer, operation, { signal, canRetry: () => !hasTransferStarted(report) })
  } finally {
    yield cancel(tasks)
    yield put(transferEnded())
  }
}

/** `direction` is Operation.DOWNLOAD or Operation.UPLOAD. Returns whether the destination may have changed. */
function * runTransfer ({ button, ...transfer }) {
  const { direction, request } = transfer
  const report = createTransferReport()
  try {
    yield call(assertOperationAllowed, direction, request.itemIds)
    if (yield select(selectIsServerTransferRunning)) {
      throw new AppError(BrowserErrorCode.TRANSFER_RUNNING, `cannot start the ${direction} while another transfer is running`)
    }
    yield call(superviseTransfer, { ...transfer, report })
    yield call(showTransferResult, { direction, report, button })
    return true
  } catch (error) {
    yield call(showTransferFailure, { direction, report, error })
    return hasTransferStarted(report)
  }
}

export function * runDownload (connection, request) {
  const button = { labelKey: 'common:show', directoryId: request.parentId }
  yield call(runTransfer, { connection, request, button, direction: Operation.DOWNLOAD, transferFiles: downloadEntries })
}

export function * runUpload (connection, request) {
  const transfer = { connection, request, direction: Operation.UPLOAD, transferFiles: uploadItems }
  const needsRefresh = yield callWithItemsInUse(request.itemIds, runTransfer, transfer)
  if (needsRefresh) yield put(directoryChanged({ serverId: connection.server.id, remotePath: request.remotePath }))
}
