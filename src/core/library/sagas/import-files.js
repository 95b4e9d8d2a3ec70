// An import copies every file before it stores any, so one that fails leaves the Library as it was.
import { nanoid } from '@reduxjs/toolkit'
import { call, delay, put, race, select, take } from 'redux-saga/effects'

import { waitUntilUnlocked } from '#core/app-lock/index.js'
import { callWithSignal, consumeSubscription, getServices } from '#core/effects.js'
import { createTemporaryPath, discardFiles } from '#core/library/content.js'
import { ItemSource } from '#core/library/item.js'
import { sanitizeName } from '#core/library/names.js'
import { importCancelled, importEnded, importProgressed } from '#core/library/slice.js'
import { callWithSystemDialog, selectIsSystemDialogOpen } from '#core/lifecycle/index.js'
import { showErrorToast, toastShown, ToastTone } from '#core/toasts/index.js'
import { AppError, ErrorCode, getErrorCode } from '#shared/errors.js'
import { PROGRESS_INTERVAL_MS } from '#shared/limits.js'
import { storeFiles } from './store-files.js'

/** A native copy cannot be interrupted, so after `signal` aborts this still waits for it and then removes the copies. */
async function copyExternalFiles ({ services, files, signal, onFileCopied }) {
  const { externalFiles, fileSystem } = services
  const copies = []
  for (const { uri, name } of files) {
    const temporaryPath = createTemporaryPath(services)
    try {
      await externalFiles.copyFile(uri, temporaryPath)
      copies.push({ temporaryPath, name, sizeBytes: await fileSystem.getFileSize(temporaryPath) })
      signal.throwIfAborted()
    } catch (error) {
      await discardFiles(fileSystem, [temporaryPath, ...copies.map((copy) => copy.temporaryPath)])
      throw new AppError(getErrorCode(error), `cannot copy uri ${uri}`, { cause: error, details: { name: sanitizeName(name) } })
    }
    onFileCopied()
  }
  return copies
}

function * publishProgress (progress) {
  while (true) {
    yield put(importProgressed({ ...progress }))
    yield delay(PROGRESS_INTERVAL_MS)
  }
}

/** Stores all of the ExternalFiles `files` or none, and returns their Items. An error names its file in `details.name`. */
export function * importExternalFiles ({ files, parentId }) {
  yield call(waitUntilUnlocked)
  const services = yield getServices()
  const progress = { importId: nanoid(), copiedCount: 0, fileCount: files.length }
  const onFileCopied = () => { progress.copiedCount += 1 }
  try {
    const [copies] = yield race([
      callWithSignal((signal) => copyExternalFiles({ services, files, signal, onFileCopied })),
      take(importCancelled.type),
      call(publishProgress, progress)
    ])
    if (!copies) throw new AppError(ErrorCode.CANCELLED, `cancelled at copiedCount ${progress.copiedCount}`)
    return yield call(storeFiles, copies.map((copy) => ({ ...copy, parentId, source: ItemSource.IMPORT })))
  } finally {
    yield put(importEnded(progress.importId))
    // A system copy that cannot be released does not change the result of the import.
    yield call(() => Promise.allSettled(files.map(({ uri }) => services.externalFiles.releaseFile(uri))))
  }
}

function * showImportResult ({ items, button }) {
  yield put(toastShown({ textKey: 'library:imported', values: { count: items.length, name: items[0].name }, button }))
}

function * showImportFailure (error) {
  if (error.code === ErrorCode.CANCELLED) {
    yield put(toastShown({ textKey: 'library:importCancelled', tone: ToastTone.INFO }))
    return
  }
  const name = error.details?.name
  yield call(showErrorToast, { textKey: name ? 'library:importFileFailed' : 'library:importFailed', values: { name }, error })
}

export function * importPickedFiles ({ payload: { parentId } }) {
  // A double tap must not open a second picker.
  if (yield select(selectIsSystemDialogOpen)) return
  const { picker } = yield getServices()
  try {
    const files = yield callWithSystemDialog(picker.pickFiles)
    if (files.length === 0) throw new AppError(ErrorCode.CANCELLED, 'pickFiles returned no files')
    yield call(showImportResult, { items: yield call(importExternalFiles, { files, parentId }) })
  } catch (error) {
    yield call(showImportFailure, error)
  }
}

function * importIncomingFiles (files) {
  try {
    const items = yield call(importExternalFiles, { files, parentId: null })
    yield call(showImportResult, { items, button: { labelKey: 'common:show', directoryId: null } })
  } catch (error) {
    yield call(showImportFailure, error)
  }
}

export function * watchIncomingFiles () {
  const { externalFiles } = yield getServices()
  yield consumeSubscription(externalFiles.subscribe, importIncomingFiles)
}
