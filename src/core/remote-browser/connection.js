// No caller gets a RemoteFs before that server's policy has been fetched and applied.
import { call, select } from 'redux-saga/effects'

import { AuthorizationErrorCode } from '#core/authorization/index.js'
import { ensurePermission, selectIsOnline } from '#core/connectivity/index.js'
import { getProtocols, getServices } from '#core/effects.js'
import { refreshPolicy } from '#core/policy/index.js'
import { RemoteErrorCode, ServerErrorCode, updateServer } from '#core/servers/index.js'
import { addAbortListener, rejectOnAbort } from '#shared/abort.js'
import { createTimestamp } from '#shared/create-timestamp.js'
import { AppError, ErrorCode } from '#shared/errors.js'
import { Permission, PermissionStatus } from '#shared/services.js'
import { BrowserErrorCode } from './errors.js'

export function * assertOnline () {
  if (!(yield select(selectIsOnline))) throw new AppError(AuthorizationErrorCode.OFFLINE, 'the device has no network link')
}

function * authenticateUser ({ server, remoteFs, signal }) {
  const { keychain } = yield getServices()
  const { host, port, basePath, username, credentialRef, hostKeyAlgorithm, hostKeyFingerprint } = server
  const password = yield call(keychain.getSecret, credentialRef)
  // An interrupted `removeServer` leaves the server without its password.
  if (password === null) throw new AppError(ServerErrorCode.PASSWORD_MISSING, `the keychain lacks credentialRef ${credentialRef}`)

  // A server on the internet needs no such permission, so a denial only explains a failure.
  const permissionStatus = yield call(ensurePermission, Permission.LOCAL_NETWORK)
  const hostKey = hostKeyFingerprint && { algorithm: hostKeyAlgorithm, fingerprint: hostKeyFingerprint }
  try {
    yield call(remoteFs.connectServer, { host, port, basePath, username, password, hostKey, signal })
  } catch (error) {
    if (error.code !== ErrorCode.UNREACHABLE || permissionStatus !== PermissionStatus.DENIED) throw error
    const message = `host ${host} is unreachable without the LOCAL_NETWORK permission`
    throw new AppError(BrowserErrorCode.LOCAL_NETWORK_DENIED, message, { cause: error })
  }
}

function * openRemoteFs ({ server, signal }) {
  const { clock } = yield getServices()
  const remoteFs = (yield getProtocols()).createRemoteFs(server.protocol)
  const removeAbortListener = addAbortListener(signal, remoteFs.closeConnection)
  try {
    yield call(assertOnline)
    yield call(authenticateUser, { server, remoteFs, signal })
    yield call(refreshPolicy, { server, remoteFs, signal })
    yield call(updateServer, server.id, { lastConnectedAt: createTimestamp(clock) })
    return remoteFs
  } catch (error) {
    removeAbortListener()
    remoteFs.closeConnection()
    throw error
  }
}

/** The connection to `server`, which lasts until `signal` aborts. */
export function createConnection ({ server, runSaga, signal }) {
  let remoteFs = null
  let pendingRemoteFs = null
  let authenticationError = null

  function recordAuthenticationError (error) {
    if (error.code === RemoteErrorCode.AUTHENTICATION_FAILED) authenticationError = error
    throw error
  }

  async function openConnection () {
    remoteFs = null
    pendingRemoteFs ??= runSaga(openRemoteFs, { server, signal })
      .catch(recordAuthenticationError)
      .finally(() => { pendingRemoteFs = null })
    remoteFs = await pendingRemoteFs
    return remoteFs
  }

  /** Servers drop idle connections, so after a lost one this connects and calls `operation` once more. */
  async function callWithReconnect (operation, { signal: callSignal, canRetry = () => true }) {
    try {
      if (remoteFs) return await operation(remoteFs)
    } catch (error) {
      if (error.code !== ErrorCode.CONNECTION_LOST || signal.aborted || !canRetry()) throw error
    }
    return operation(await rejectOnAbort(openConnection(), callSignal))
  }

  /** Calls `operation(remoteFs)`. A refused password is not sent again, because a few more refusals can lock the account. */
  async function callServer (operation, options) {
    if (authenticationError) throw authenticationError
    return callWithReconnect(operation, options).catch(recordAuthenticationError)
  }

  return { server, openConnection, callServer }
}
