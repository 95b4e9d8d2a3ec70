import { call, put } from 'redux-saga/effects'

import { callWithSignal } from '#core/effects.js'
import { isPolicyFileName } from '#core/policy/index.js'
import { assertOnline } from './connection.js'
import { convertToFailure } from './errors.js'
import { listingEnded } from './slice.js'

/** Lists a directory without the policy file. */
export async function listVisibleEntries (remoteFs, options) {
  return (await remoteFs.listDirectory(options)).filter(({ name }) => !isPolicyFileName(name))
}

export function * loadListing (connection, { payload: { remotePath } }) {
  try {
    yield call(assertOnline)
    const entries = yield callWithSignal((signal) => (
      connection.callServer((remoteFs) => listVisibleEntries(remoteFs, { remotePath, signal }), { signal })
    ))
    // The reducer would otherwise freeze every entry.
    yield put(listingEnded({ remotePath, entries: Object.freeze(entries) }))
  } catch (error) {
    yield put(listingEnded({ remotePath, failure: convertToFailure(error) }))
  }
}
