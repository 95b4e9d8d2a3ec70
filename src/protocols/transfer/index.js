// The nearby transfer protocol, over any Connection. docs/transfer-protocol.md describes the wire format.
export { findExceededLimit, ManifestLimit } from './manifest.js'
export { TransferReason } from './reasons.js'
export { createReceiver } from './receiver/receiver.js'
export { createSender } from './sender/sender.js'
export { FINAL_RECEIVER_STATES, PeerState, ReceiverState } from './states.js'

/**
 * `findExceededLimit(content)` returns a ManifestLimit or null, and reads no file.
 * @typedef {object} TransferContent
 * @property {{ path: string, name: string, sizeBytes: number, mimeType: string, directoryPath: string[] }[]} files
 * @property {string[][]} emptyDirectories Each path ends in the directory's own name.
 */

/**
 * `await createSender({ ...content, ...options })` hashes the files and resolves to a Sender.
 * It rejects with a ManifestLimit, with FILE_UNREADABLE, or with `signal.reason`.
 * @typedef {object} SenderOptions
 * @property {import('#shared/services.js').Services} services
 * @property {string} transportKind Bounds the size of a data frame.
 * @property {string} sessionId From `createId`.
 * @property {string} senderName
 * @property {string | null} password
 * @property {number | null} viewLimitSeconds
 * @property {number} recommendedPeerCount
 * @property {(snapshot: { peers: PeerSnapshot[], isLocked: boolean }) => void} onChange
 *   Called at once for a change of state, and at most ten times a second for progress. An unchanged peer keeps
 *   its object. `isLocked`: after too many wrong passwords, the session admits no one new.
 * @property {AbortSignal} [signal] Aborts the hashing only.
 *
 * @typedef {object} PeerSnapshot
 * @property {string} peerId
 * @property {string} peerName
 * @property {string} state A PeerState. A peer that leaves before it answers the manifest is dropped from the list.
 * @property {number} bytesSent Includes the bytes that the peer already had.
 * @property {string | null} error The TransferReason of a REFUSED or FAILED peer.
 * @property {boolean} hasAccepted False while a JOINED peer is reviewing the manifest.
 * @property {boolean} needsAdmission The peer is over `recommendedPeerCount`, and gets no file before `admitPeer`.
 * @property {boolean} isRetrying `retryPeer` is waiting for this FAILED peer to reconnect.
 *
 * @typedef {object} Sender A call that does not apply to the peer's state does nothing.
 * @property {import('#protocols/transport.js').SessionSummary} summary
 * @property {(connection: import('#shared/services.js').Connection) => void} acceptConnection
 * @property {(peerId?: string) => void} startTransfer
 *   Serves one JOINED peer, or all of them, each as soon as it has accepted. A late joiner needs another call.
 * @property {(peerId: string) => void} retryPeer Resumes a FAILED peer, and waits for it if it is not connected.
 * @property {(peerId: string) => void} admitPeer After the first `startTransfer`, this also serves the peer.
 * @property {(peerId: string) => void} removePeer Drops the peer from the list and refuses its `peerId`.
 * @property {() => Promise<void>} interrupt Fails the connected peers with APP_IN_BACKGROUND, and admits none until `resume`.
 * @property {() => void} resume
 * @property {() => Promise<void>} close Fails the connected peers with CANCELLED, in the last `onChange`.
 *   Like `interrupt`, it resolves when the peers have been told. Stop advertising only then.
 */

/**
 * `createReceiver(options)` returns a Receiver, which starts to connect at once.
 * @typedef {object} ReceiverOptions
 * @property {import('#shared/services.js').Services} services
 * @property {string} peerId From `createId`. Pass the same one to join the same session again.
 * @property {string} peerName
 * @property {string | null} [resumeToken] From an earlier `onResumeToken`. It reclaims that entry in the sender's list.
 * @property {{ sessionId?: string, passwordRequired?: boolean }} [summary] What discovery showed, if anything.
 * @property {(options: { signal: AbortSignal }) => Promise<import('#shared/services.js').Connection>} openConnection
 * @property {(request: { isRetry: boolean, remainingAttempts: number }) => Promise<string>} requestPassword
 *   `isRetry`: the last password was wrong. Like `reviewManifest`, it may stay pending once the state is final.
 * @property {(manifest: Manifest) => Promise<{ completedFileIndexes: number[] } | { declineReason: string }>} reviewManifest
 *   Called once. Accepts with the files that are already stored, or declines with a TransferReason.
 * @property {(batch: { manifest: Manifest, files: VerifiedFile[], emptyDirectories: string[][] }) => Promise<void>} storeFiles
 *   Moves the files away and stores all or none of them. Calls never overlap. The empty directories come last.
 * @property {(status: { state: string, reason: string | null }) => void} onState A ReceiverState and a TransferReason.
 *   No temporary file is left when it reports a final state.
 * @property {(progress: { receivedBytes: number, storedFileCount: number }) => void} onProgress At most ten times a second.
 * @property {(grant: { sessionId: string, resumeToken: string }) => void} [onResumeToken] The token is a secret.
 *
 * @typedef {object} Receiver
 * @property {Promise<{ state: string, reason: string | null }>} result
 *   Resolves to the final status once the connection is closed. Stop discovery only then.
 * @property {() => void} interrupt Disconnects with APP_IN_BACKGROUND until `resume`.
 * @property {() => void} resume
 * @property {(reason?: string) => void} cancel Ends as FAILED, by default with CANCELLED.
 *
 * File and directory names and `mimeType` are untrusted. The protocol never builds a path from them.
 * @typedef {{ name: string, sizeBytes: number, mimeType: string, sha256: string, directoryPath: string[] }} ManifestFile
 * @typedef {ManifestFile & { fileIndex: number, temporaryPath: string }} VerifiedFile
 *
 * @typedef {object} Manifest
 * @property {1} v
 * @property {string} sessionId
 * @property {string} senderName
 * @property {ManifestFile[]} files
 * @property {string[][]} emptyDirectories
 * @property {boolean} passwordRequired
 * @property {string | null} salt
 * @property {number | null} viewLimitSeconds
 */
