// A password lives only in the keychain. Neither it nor a host key is ever kept for another endpoint.
import { call, put, select, takeEvery, takeLeading } from 'redux-saga/effects'
import { z } from 'zod'

import { createMutex, getServices } from '#core/effects.js'
import { readRecord, writeRecord } from '#core/storage/index.js'
import { reportErrors, toastShown } from '#core/toasts/index.js'
import { createId } from '#shared/create-id.js'
import { AppError } from '#shared/errors.js'
import { isSameEndpoint } from './address.js'
import { ServerErrorCode, serverSchema } from './schema.js'
import {
  hostKeyRemovalRequested,
  selectServer,
  selectServers,
  serverRemovalRequested,
  serverSaved,
  serverSaveRequested,
  serversChanged
} from './slice.js'

const SERVERS_KEY = 'servers'

const callExclusively = createMutex()

export function * loadServers () {
  yield put(serversChanged((yield call(readRecord, { key: SERVERS_KEY, schema: z.array(serverSchema) })) ?? []))
}

function * changeServers (getNextServers) {
  yield callExclusively(function * () {
    const servers = getNextServers(yield select(selectServers))
    yield call(writeRecord, { key: SERVERS_KEY, value: servers })
    yield put(serversChanged(servers))
  })
}

export function * updateServer (serverId, changes) {
  yield call(changeServers, (servers) => servers.map((server) => server.id === serverId ? { ...server, ...changes } : server))
}

/** A `hostKey` of null removes the saved one. */
export function * saveHostKey (serverId, hostKey) {
  const changes = { hostKeyAlgorithm: hostKey?.algorithm ?? null, hostKeyFingerprint: hostKey?.fingerprint ?? null }
  yield call(updateServer, serverId, changes)
}

/** Adds a server or edits `serverId`, and returns its ServerConnection. An empty `password` keeps the saved one. */
export function * saveServer ({ serverId, password, ...fields }) {
  const { crypto, keychain } = yield getServices()
  const savedServer = yield select(selectServer, serverId)
  const isEndpointUnchanged = Boolean(savedServer) && isSameEndpoint(savedServer, fields)
  if (!password && !isEndpointUnchanged) {
    throw new AppError(ServerErrorCode.PASSWORD_EMPTY, `password is empty for new host ${fields.host}`)
  }

  // A new password gets a new credentialRef, so a kill between the two writes pairs no password with the wrong host.
  const credentialRef = password ? createId(crypto) : savedServer.credentialRef
  const id = savedServer?.id ?? createId(crypto)
  const server = serverSchema.parse({ ...(isEndpointUnchanged && savedServer), ...fields, id, credentialRef })
  if (password) yield call(keychain.setSecret, credentialRef, password)
  try {
    if (savedServer) yield call(updateServer, id, server)
    else yield call(changeServers, (servers) => [...servers, server])
  } catch (error) {
    if (password) yield call(keychain.removeSecret, credentialRef)
    throw error
  }
  if (password && savedServer) yield call(keychain.removeSecret, savedServer.credentialRef)
  return server
}

function * saveForm ({ payload: { formId, ...fields } }) {
  const server = yield call(saveServer, fields)
  yield put(serverSaved({ formId }))
  yield put(toastShown({ textKey: 'servers:form.saved', values: { name: server.name } }))
}

function * removeServer ({ payload: serverId }) {
  const { keychain } = yield getServices()
  const server = yield select(selectServer, serverId)
  if (!server) return
  // The password is removed first, because nothing would refer to it after a kill in between.
  yield call(keychain.removeSecret, server.credentialRef)
  yield call(changeServers, (servers) => servers.filter(({ id }) => id !== serverId))
  yield put(toastShown({ textKey: 'servers:removal.done', values: { name: server.name } }))
}

function * removeHostKey ({ payload: serverId }) {
  yield call(saveHostKey, serverId, null)
  yield put(toastShown({ textKey: 'servers:hostKey.forgotten' }))
}

export const serversSagas = [
  takeLeading(serverSaveRequested.type, reportErrors(saveForm, 'servers:form.saveFailed')),
  takeEvery(serverRemovalRequested.type, reportErrors(removeServer, 'servers:removal.failed')),
  takeEvery(hostKeyRemovalRequested.type, reportErrors(removeHostKey, 'servers:form.saveFailed'))
]
