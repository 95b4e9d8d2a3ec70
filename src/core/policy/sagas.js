// Only a valid file replaces cached rules, and a file in the start directory never replaces one from the root.
import { omit } from 'es-toolkit'
import { call, put, select, takeEvery } from 'redux-saga/effects'
import { z } from 'zod'

import { getServices } from '#core/effects.js'
import { removeItems } from '#core/library/index.js'
import { formatServerAddress, selectIsAddressSaved } from '#core/servers/index.js'
import { readRecord, writeRecord } from '#core/storage/index.js'
import { reportErrors, toastShown } from '#core/toasts/index.js'
import { PolicyLocation, RemoteErrorCode } from '#protocols/remote-fs.js'
import { selectRemovableItemIds } from './office-rules.js'
import { getRestrictedKeys, parsePolicyFile, PolicyProblem, rulesSchema } from './policy-file.js'
import { selectPolicyEntries } from './selectors.js'
import { policiesChanged, policyRemovalRequested } from './slice.js'

const POLICIES_KEY = 'policies'

/** @typedef {z.infer<typeof entrySchema>} PolicyEntry */
const entrySchema = z.object({
  serverName: z.string(),
  rules: rulesSchema,
  // Both are null until a valid file has been read.
  location: z.enum(PolicyLocation).nullable(),
  fetchedAt: z.iso.datetime().nullable(),
  invalidKeys: z.array(z.string()),
  unknownKeys: z.array(z.string()),
  // Why the latest fetch did not replace `rules`.
  problem: z.enum(PolicyProblem).nullable()
})

const EMPTY_ENTRY = { rules: rulesSchema.parse({}), location: null, fetchedAt: null, invalidKeys: [], unknownKeys: [] }

const PROBLEMS_BY_ERROR_CODE = {
  [PolicyProblem.INVALID_JSON]: PolicyProblem.INVALID_JSON,
  [RemoteErrorCode.POLICY_TOO_LARGE]: PolicyProblem.TOO_LARGE
}

export function * loadPolicies () {
  yield put(policiesChanged((yield call(readRecord, { key: POLICIES_KEY, schema: z.record(z.string(), entrySchema) })) ?? {}))
}

/** The store changes first, so that new rules apply even if the write fails. */
function * savePolicies (entriesByAddress) {
  yield put(policiesChanged(entriesByAddress))
  yield call(writeRecord, { key: POLICIES_KEY, value: entriesByAddress })
}

async function fetchEntryChanges ({ remoteFs, cachedEntry, fetchedAt, signal }) {
  try {
    const file = await remoteFs.fetchPolicy({ signal })
    if (!file) return { problem: getRestrictedKeys(cachedEntry.rules).length > 0 ? PolicyProblem.MISSING : null }
    if (cachedEntry.location === PolicyLocation.ROOT && file.location !== PolicyLocation.ROOT) return { problem: PolicyProblem.MISSING }
    return { ...parsePolicyFile(file.bytes), location: file.location, fetchedAt, problem: null }
  } catch (error) {
    signal?.throwIfAborted()
    return { problem: PROBLEMS_BY_ERROR_CODE[error.code] ?? PolicyProblem.UNREADABLE }
  }
}

/** Reads the policy of `server` through the connected `remoteFs`. When that fails, the cached rules stay. */
export function * refreshPolicy ({ server, remoteFs, signal }) {
  const { clock } = yield getServices()
  const address = formatServerAddress(server)
  const cachedEntry = (yield select(selectPolicyEntries))[address] ?? EMPTY_ENTRY
  const fetchedAt = new Date(clock.getWallTimeMs()).toISOString()
  const changes = yield call(fetchEntryChanges, { remoteFs, cachedEntry, fetchedAt, signal })
  const entry = { ...cachedEntry, ...changes, serverName: server.name }
  yield call(savePolicies, { ...(yield select(selectPolicyEntries)), [address]: entry })
}

/** The files go first, so that a kill leaves none of them without its rules. */
function * removePolicy ({ payload: address }) {
  const entry = (yield select(selectPolicyEntries))[address]
  if (!entry || (yield select(selectIsAddressSaved, address))) return
  yield call(removeItems, yield select(selectRemovableItemIds, address))
  yield call(savePolicies, omit(yield select(selectPolicyEntries), [address]))
  yield put(toastShown({ textKey: 'servers:rules.dropped', values: { name: entry.serverName } }))
}

export const policySagas = [takeEvery(policyRemovalRequested.type, reportErrors(removePolicy, 'servers:rules.dropFailed'))]
