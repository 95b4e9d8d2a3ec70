import { configureStore, Tuple } from '@reduxjs/toolkit'
import createSagaMiddleware from 'redux-saga'
import { call } from 'redux-saga/effects'

import { createProtocols } from '#protocols/index.js'
import { rootReducer } from './reducers.js'
import { runRootSaga } from './sagas.js'

/** Creates the store of one app instance and begins start-up. */
export function createAppStore ({ services, protocols = createProtocols(services) }) {
  const sagaMiddleware = createSagaMiddleware({ context: { services, protocols, runSaga } })

  // `task.toPromise()` would also log each error that the caller handles as uncaught.
  function runSaga (saga, ...parameters) {
    return new Promise((resolve, reject) => sagaMiddleware.run(function * () {
      try {
        resolve(yield call(saga, ...parameters))
      } catch (error) {
        reject(error)
      }
    }))
  }

  // Actions carry passwords to their sagas, so Redux DevTools must not record them.
  const store = configureStore({ reducer: rootReducer, middleware: () => new Tuple(sagaMiddleware), devTools: false })
  const rootTask = sagaMiddleware.run(runRootSaga)
  return { ...store, runSaga, stopSagas: () => rootTask.cancel() }
}
