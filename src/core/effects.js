// The effects with which sagas reach services, protocols and promise-based code.
import { memoize } from 'es-toolkit'
import pLimit from 'p-limit'
import { buffers, eventChannel } from 'redux-saga'
import { call, getContext, put, select, take } from 'redux-saga/effects'

import { AppError, ErrorCode } from '#shared/errors.js'

export const getServices = () => getContext('services')
export const getProtocols = () => getContext('protocols')

/** Yields `runSaga(saga, ...parameters)`, with which a protocol's callback runs a saga and awaits its result. */
export const getSagaRunner = () => getContext('runSaga')

/** Calls `operation(signal)`, a saga or an async function. The signal aborts when it ends or the caller is cancelled. */
export function callWithSignal (operation) {
  return call(function * () {
    const controller = new AbortController()
    try {
      return yield call(operation, controller.signal)
    } finally {
      controller.abort(new AppError(ErrorCode.CANCELLED, 'the calling saga has ended'))
    }
  })
}

/** Calls `worker(value)` for each value of a service's `subscribe`, in order, until the caller is cancelled. */
export function consumeSubscription (subscribe, worker) {
  return call(function * () {
    const channel = eventChannel(subscribe, buffers.expanding())
    try {
      while (true) yield call(worker, yield take(channel))
    } finally {
      channel.close()
    }
  })
}

/** Dispatches `createAction(value)` for each value of `channel`, until the caller is cancelled. */
export function forwardChannel (channel, createAction) {
  return call(function * () {
    while (true) yield put(createAction(yield take(channel)))
  })
}

/** Blocks until `predicate(state)` is true, which may be at once. */
export function waitForState (predicate) {
  return call(function * () {
    while (!(yield select(predicate))) yield take('*')
  })
}

/**
 * Returns the effect creator `callExclusively(saga, ...parameters)`, whose sagas run one at a time and in order.
 * Each runs to its end even if its caller is cancelled, because storage and the store would otherwise disagree.
 */
export function createMutex () {
  // Each store has its own `runSaga`, and so its own queue.
  const getQueue = memoize(() => pLimit(1), { cache: new WeakMap() })
  return (saga, ...parameters) => call(function * () {
    const runSaga = yield getSagaRunner()
    return yield call(getQueue(runSaga), () => runSaga(saga, ...parameters))
  })
}
