// Senders and receivers on in-memory file systems, which record what the protocol reports.
import crypto from 'node:crypto'
import { identity } from 'es-toolkit'

import { createReceiver, createSender, PeerState, ReceiverState } from '#protocols/transfer/index.js'
import { TransportKind } from '#protocols/transport.js'
import { createId } from '#shared/create-id.js'
import { registerCleanup } from '#test/support/cleanup.js'
import { createConnectionPair } from '#test/support/fake-transport.js'
import { advanceUntil } from './fake-time.js'
import { createMemoryFileSystem } from './memory-file-system.js'

export const PASSWORD = 'meet42'

export function createFile ({ name = 'a.pdf', sizeBytes = 1000, directoryPath = [], content } = {}) {
  return { name, directoryPath, content: content ?? crypto.randomBytes(sizeBytes) }
}

/** Replaces the content with its digest, which compares quickly and prints briefly. */
export function describeFiles (files) {
  return files.map(({ name, directoryPath, content }) => ({ name, directoryPath, sha256: crypto.hash('sha256', content) }))
}

/** Resolves to a Sender that also has its `files` and the fields of its latest snapshot. */
export async function startSender ({ files = [createFile()], ...options } = {}) {
  const fileSystem = createMemoryFileSystem()
  files.forEach(({ content }, fileIndex) => fileSystem.contents.set(`/content/${fileIndex}`, content))
  const sender = { files, fileSystem, peers: [], findPeer: ({ peerId }) => sender.peers.find((peer) => peer.peerId === peerId) }
  Object.assign(sender, await createSender({
    services: { crypto, fileSystem },
    transportKind: TransportKind.WIFI,
    sessionId: createId(crypto),
    senderName: 'Sender',
    files: files.map(({ name, directoryPath, content }, fileIndex) => (
      { path: `/content/${fileIndex}`, name, directoryPath, sizeBytes: content.length, mimeType: 'application/pdf' }
    )),
    emptyDirectories: [],
    password: null,
    viewLimitSeconds: null,
    recommendedPeerCount: 5,
    ...options,
    onChange (snapshot) {
      Object.assign(sender, snapshot)
      options.onChange?.(snapshot)
    }
  }))
  registerCleanup(() => { sender.close() })
  return sender
}

/**
 * Returns a Receiver that types `passwords` in turn and accepts. It also has its `storedFiles` by file index,
 * and the fields of its latest status and progress. It connects in process, unless `openConnection` is given.
 */
export function startReceiver (sender, testOptions = {}) {
  const { passwords = [PASSWORD], wrapSenderEnd = identity, wrapReceiverEnd = identity, ...options } = testOptions
  const fileSystem = createMemoryFileSystem()
  const peerId = options.peerId ?? createId(crypto)
  const receiver = { peerId, fileSystem, storedFiles: [], storedBatches: [], passwordRequests: [] }
  const recordFields = (fields) => { Object.assign(receiver, fields) }

  async function openConnection () {
    const [senderEnd, receiverEnd] = createConnectionPair()
    sender.acceptConnection(wrapSenderEnd(senderEnd))
    receiver.dropConnection = receiverEnd.close
    return wrapReceiverEnd(receiverEnd)
  }

  async function storeFiles (batch) {
    receiver.storedBatches.push(batch)
    for (const { fileIndex, name, directoryPath, temporaryPath } of batch.files) {
      receiver.storedFiles[fileIndex] = { name, directoryPath, content: fileSystem.contents.get(temporaryPath) }
      fileSystem.contents.delete(temporaryPath)
    }
  }

  recordFields(createReceiver({
    services: { crypto, fileSystem },
    peerId,
    peerName: 'Receiver',
    openConnection,
    requestPassword: async (request) => passwords[receiver.passwordRequests.push(request) - 1],
    reviewManifest: async () => ({ completedFileIndexes: [] }),
    storeFiles,
    onState: recordFields,
    onProgress: recordFields,
    onResumeToken: recordFields,
    ...options
  }))
  registerCleanup(() => receiver.cancel())
  return receiver
}

export function hasPeerEnded (peer) {
  return [PeerState.DONE, PeerState.REFUSED, PeerState.FAILED].includes(peer?.state)
}

export function hasReceiverEnded (receiver) {
  return [ReceiverState.DONE, ReceiverState.REFUSED, ReceiverState.FAILED].includes(receiver.state)
}

/** On fake time, resolves to a receiver that has accepted. */
export async function joinReceiver (sender, options) {
  const receiver = startReceiver(sender, options)
  await advanceUntil(() => receiver.state === ReceiverState.AWAITING_START && sender.findPeer(receiver)?.hasAccepted)
  return receiver
}

/** On fake time, resolves to what each end reports once both have stopped transferring. */
export async function waitForOutcome (sender, receiver) {
  await advanceUntil(() => {
    const peer = sender.findPeer(receiver)
    return hasPeerEnded(peer) && !peer.isRetrying && (hasReceiverEnded(receiver) || receiver.state === ReceiverState.INTERRUPTED)
  })
  const { state, error } = sender.findPeer(receiver)
  return { sender: [state, error], receiver: [receiver.state, receiver.reason] }
}

export const DONE_OUTCOME = { sender: [PeerState.DONE, null], receiver: [ReceiverState.DONE, null] }

export function createInterruptedOutcome (reason) {
  return { sender: [PeerState.FAILED, reason], receiver: [ReceiverState.INTERRUPTED, reason] }
}

/** On fake time, joins one receiver, starts it and waits for the outcome. */
export async function runTransfer (sender, options) {
  const receiver = await joinReceiver(sender, options)
  sender.startTransfer()
  return { receiver, outcome: await waitForOutcome(sender, receiver) }
}
