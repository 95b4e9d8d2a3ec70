import { call, fork, put, select } from 'redux-saga/effects'

import { consumeSubscription, getServices } from '#core/effects.js'
import { AppState } from '#shared/services.js'
import { appBackgrounded, appForegrounded, selectIsSystemDialogOpen, systemDialogClosed, systemDialogOpened } from './slice.js'

/** Calls a service that opens the system's picker or permission dialog, which Android reports as background. */
export function callWithSystemDialog (operation, ...parameters) {
  return call(function * () {
    yield put(systemDialogOpened())
    try {
      return yield call(operation, ...parameters)
    } finally {
      yield put(systemDialogClosed())
    }
  })
}

function * watchAppState () {
  const { appState } = yield getServices()
  let isInBackground = false

  function * handleAppState (state) {
    if (state === AppState.BACKGROUND && !isInBackground) {
      isInBackground = true
      const isForSystemDialog = appState.reportsDialogAsBackground && (yield select(selectIsSystemDialogOpen))
      yield put(appBackgrounded({ isForSystemDialog }))
    } else if (state === AppState.ACTIVE && isInBackground) {
      isInBackground = false
      yield put(appForegrounded())
    }
  }

  yield call(handleAppState, appState.getState())
  yield consumeSubscription(appState.subscribe, handleAppState)
}

export const lifecycleSagas = [fork(watchAppState)]
