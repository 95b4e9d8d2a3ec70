import { call, fork, takeEvery } from 'redux-saga/effects'

import {
  deleteRequested,
  importRequested,
  moveRequested,
  moveUndoRequested,
  newDirectoryRequested,
  renameRequested,
  sortChanged
} from '#core/library/slice.js'
import { reportErrors, showErrorToast } from '#core/toasts/index.js'
import { createDirectory } from './create-directories.js'
import { importPickedFiles, watchIncomingFiles } from './import-files.js'
import { moveItems, renameItem, undoMove } from './move-items.js'
import { saveSort } from './persistence.js'
import { deleteItems } from './remove-items.js'

/** Like `reportErrors`, but the toast's button dispatches the action again, so a typed name is not lost. */
function reportErrorsWithRetry (worker, textKey) {
  return function * (action) {
    try {
      yield call(worker, action)
    } catch (error) {
      yield call(showErrorToast, { textKey, error, button: { labelKey: 'common:tryAgain', action } })
    }
  }
}

export const librarySagas = [
  fork(watchIncomingFiles),
  takeEvery(importRequested.type, importPickedFiles),
  takeEvery(newDirectoryRequested.type, reportErrorsWithRetry(createDirectory, 'library:newDirectoryFailed')),
  takeEvery(renameRequested.type, reportErrorsWithRetry(renameItem, 'library:renameFailed')),
  takeEvery(moveRequested.type, reportErrors(moveItems, 'library:moveFailed')),
  takeEvery(moveUndoRequested.type, reportErrors(undoMove, 'library:undoFailed')),
  takeEvery(deleteRequested.type, reportErrors(deleteItems, 'library:deleteFailed')),
  takeEvery(sortChanged.type, reportErrors(saveSort, 'library:sortFailed'))
]
