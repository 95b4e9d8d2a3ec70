// Connects a test device to a server, and transfers files, through the production sagas.
import {
  connectRequested,
  downloadRequested,
  listingRequested,
  selectListing,
  selectServerSession,
  SessionStatus,
  uploadRequested
} from '#core/remote-browser/index.js'
import { saveHostKey, saveServer, ServerProtocol } from '#core/servers/index.js'
import { createMemoryServer } from '#dev/stand-ins/memory-remote-fs.js'
import { startDevice } from './test-device.js'
import { dispatchUntilToast } from './toasts.js'
import { waitUntil } from './wait-until.js'

/** What a user enters for a memory server. */
export const SERVER_FIELDS = Object.freeze({
  name: 'Head office',
  protocol: ServerProtocol.SSH,
  host: 'files.example.com',
  port: 22,
  basePath: '',
  username: 'alice',
  password: 'secret'
})

export const HOST_KEY = Object.freeze({ algorithm: 'ssh-ed25519', fingerprint: 'SHA256:original' })

/** Saves a server and resolves to its id. Takes the `connectOptions` of a test server, and trusts their `hostKey`. */
export async function addServer (device, { hostKey, ...fields } = {}) {
  const { id } = await device.store.runSaga(saveServer, { ...SERVER_FIELDS, ...fields })
  if (hostKey) await device.store.runSaga(saveHostKey, id, hostKey)
  return id
}

function waitForListing (device, depth = 0) {
  return waitUntil(() => {
    const listing = device.select(selectListing, depth)
    return !listing.isRefreshing && (listing.entries || listing.failure) && listing
  })
}

/** Resolves to the session's Failure, or to null once the start directory is listed. */
export async function connectServer (device, serverId) {
  device.dispatch(connectRequested(serverId))
  await waitUntil(() => device.select(selectServerSession).status !== SessionStatus.CONNECTING)
  const { failure } = device.select(selectServerSession)
  if (!failure) await waitForListing(device)
  return failure
}

export function listDirectory (device, remotePath) {
  device.dispatch(listingRequested({ remotePath, isRefreshing: true }))
  return waitForListing(device, remotePath.length)
}

/** Starts a device that has one memory server saved. Takes the options of `createMemoryServer`. */
export async function startDeviceWithServer (serverOptions) {
  const server = createMemoryServer(serverOptions)
  const device = await startDevice({ protocols: { createRemoteFs: () => server.createRemoteFs(device.services) } })
  return { device, server, serverId: await addServer(device) }
}

export async function startConnectedDevice (serverOptions) {
  const context = await startDeviceWithServer(serverOptions)
  await connectServer(context.device, context.serverId)
  return context
}

/** Every later connection to the memory `server` has the methods that `getOverrides(remoteFs)` returns. */
export function overrideRemoteFs (server, getOverrides) {
  const { createRemoteFs } = server
  server.createRemoteFs = (services) => {
    const remoteFs = createRemoteFs(services)
    return { ...remoteFs, ...getOverrides(remoteFs) }
  }
}

/** The action that downloads everything in the start directory. */
export function createDownloadAction (device, { parentId = null } = {}) {
  return downloadRequested({ remotePath: [], entries: device.select(selectListing, 0).entries, parentId })
}

export function downloadAllEntries (device, options) {
  return dispatchUntilToast(device, createDownloadAction(device, options))
}

export function uploadItems (device, items, { remotePath = [] } = {}) {
  return dispatchUntilToast(device, uploadRequested({ remotePath, itemIds: items.map(({ id }) => id) }))
}
