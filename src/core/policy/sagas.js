// Only a valid file replaces cached rules, and a file in the start directory never replaces one from the root.
import { attempt, attemptAsync, omit } from 'es-toolkit'
import { call, put, select, takeEvery } from 'redux-saga/effects'
import { z } from 'zod'

import { getServices } from '#core/effects.js'
import { assertItemsNotInUse, removeMatchingItems } from '#core/library/index.js'
import { selectIsAddressSaved } from '#core/servers/index.js'
import { readRecord, writeRecord } from '#core/storage/index.js'
import { reportErrors, toastShown } from '#core/toasts/index.js'
import { PolicyLocation, RemoteErrorCode } from '#protocols/remote-fs.js'
import { formatAddress } from '#shared/address.js'
import { createTimestamp } from '#shared/create-timestamp.js'
import { getRestrictedKeys, parsePolicyFile, PolicyProblem, rulesSchema } from './policy-file.js'
import { selectPolicyEntries } from './selectors.js'
import { policiesChanged, policyRemovalRequested } from './slice.js'
import { selectDownloadedItems } from './source-selectors.js'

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

export function * loadPolicies () {
  yield put(policiesChanged((yield call(readRecord, { key: POLICIES_KEY, schema: z.record(z.string(), entrySchema) })) ?? {}))
}

/** The store changes first, so that new rules apply even if the write fails. */
function * savePolicies (entriesByAddress) {
  yield put(policiesChanged(entriesByAddress))
  yield call(writeRecord, { key: POLICIES_KEY, value: entriesByAddress })
}

/** Returns the fields of `cachedEntry` that the fetched `file`, which may be null, replaces. */
function getEntryChanges ({ cachedEntry, file, fetchedAt }) {
  if (!file) return { problem: getRestrictedKeys(cachedEntry.rules).length > 0 ? PolicyProblem.MISSING : null }
  const isRootFileMissing = cachedEntry.location === PolicyLocation.ROOT && file.location !== PolicyLocation.ROOT
  if (isRootFileMissing) return { problem: PolicyProblem.MISSING }
  const [parseError, policy] = attempt(() => parsePolicyFile(file.bytes))
  return parseError ? { problem: PolicyProblem.INVALID_JSON } : { ...policy, location: file.location, fetchedAt, problem: null }
}

function getFetchProblem (error) {
  return error.code === RemoteErrorCode.POLICY_TOO_LARGE ? PolicyProblem.TOO_LARGE : PolicyProblem.UNREADABLE
}

/** Reads the policy of `server` through the connected `remoteFs`. When that fails, the cached rules stay. */
export function * refreshPolicy ({ server, remoteFs, signal }) {
  const { clock } = yield getServices()
  const [fetchError, file] = yield call(attemptAsync, () => remoteFs.fetchPolicy({ signal }))
  if (fetchError) signal?.throwIfAborted()

  // Read only now, because another connection to this address may have cached rules during the fetch.
  const entriesByAddress = yield select(selectPolicyEntries)
  const address = formatAddress(server)
  const cachedEntry = entriesByAddress[address] ?? EMPTY_ENTRY
  const fetchedAt = createTimestamp(clock)
  const changes = fetchError ? { problem: getFetchProblem(fetchError) } : getEntryChanges({ cachedEntry, file, fetchedAt })
  yield call(savePolicies, { ...entriesByAddress, [address]: { ...cachedEntry, ...changes, serverName: server.name } })
}

/** The files are removed first, so that a kill leaves none of them without its rules. */
function * removePolicy ({ payload: address }) {
  const entry = (yield select(selectPolicyEntries))[address]
  if (!entry || (yield select(selectIsAddressSaved, address))) return
  yield call(assertItemsNotInUse, (yield select(selectDownloadedItems, address)).map(({ id }) => id))
  yield call(removeMatchingItems, ({ serverAddress }) => serverAddress === address)
  yield call(savePolicies, omit(yield select(selectPolicyEntries), [address]))
  yield put(toastShown({ textKey: 'servers:rules.dropped', values: { name: entry.serverName } }))
}

export const policySagas = [takeEvery(policyRemovalRequested.type, reportErrors(removePolicy, 'servers:rules.dropFailed'))]
