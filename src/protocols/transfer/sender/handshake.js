// The sender encrypts nothing before a proof verifies: any ciphertext would let the other end test a password uncounted.
import { createDecryptor, createEncryptor, DecryptionError } from '#protocols/transfer/frame-cipher.js'
import { FrameType } from '#protocols/transfer/frames.js'
import { calculateProof, createKeyShare, deriveFrameKeys } from '#protocols/transfer/key-exchange.js'
import { PROTOCOL_VERSION } from '#protocols/transfer/limits.js'
import { TransferReason } from '#protocols/transfer/reasons.js'
import { createId } from '#shared/create-id.js'
import { AppError } from '#shared/errors.js'

/** Resolves to the AuthMessage, or to null for a wrong proof. */
async function readAuthMessage ({ channel, challenge: { sessionId, nonce }, passwordHash }) {
  try {
    const { body } = await channel.readMessage(FrameType.AUTH)
    const isValid = body.sessionId === sessionId && body.nonce === nonce && body.proof === calculateProof({ passwordHash, nonce })
    return isValid ? body : null
  } catch (error) {
    if (error instanceof DecryptionError) return null
    throw error
  }
}

async function challengeReceiver ({ channel, hello, session: { crypto, manifest, passwordHash } }) {
  const { sessionId, passwordRequired, salt } = manifest
  const nonce = createId(crypto)
  const { scalar, keyShare } = await createKeyShare({ crypto, passwordHash, nonce })
  const challenge = { sessionId, passwordRequired, salt, nonce, keyShare }
  channel.sendMessage(FrameType.CHALLENGE, challenge)

  const { body: { keyShare: receiverKeyShare } } = await channel.readMessage(FrameType.KEY_SHARE)
  const keys = await deriveFrameKeys({ hello, challenge, receiverKeyShare, scalar, remoteKeyShare: receiverKeyShare })
  const decryptFrame = createDecryptor({ crypto, key: keys.receiverKey })
  channel.setCiphers({ decryptFrame })
  const authMessage = await readAuthMessage({ channel, challenge, passwordHash })
  channel.setCiphers({})
  return { authMessage, ciphers: { decryptFrame, encryptFrame: createEncryptor({ crypto, key: keys.senderKey }) } }
}

/** Resolves to the `hello` and the AuthMessage of a receiver that knows the password. */
export async function authenticateReceiver ({ channel, session }) {
  const { accessControl, peerList } = session
  const { body: hello } = await channel.readMessage(FrameType.HELLO)
  const { peerId, protocolVersion } = hello
  if (!peerList.hasAuthenticated(peerId)) accessControl.assertAllowed(peerId)
  peerList.handleHello(channel, hello)
  if (protocolVersion > PROTOCOL_VERSION) {
    throw new AppError(TransferReason.NEWER_VERSION, `protocolVersion ${protocolVersion} exceeds ${PROTOCOL_VERSION}`)
  }

  while (true) {
    const { authMessage, ciphers } = await challengeReceiver({ channel, hello, session })
    // No `await` separates the check from the increment, so parallel connections gain no attempts.
    // A resume token skips the check, so that wrong proofs under a copied peerId cannot lock its owner out.
    if (!peerList.hasResumeToken(authMessage?.resumeToken)) accessControl.assertAllowed(peerId)
    if (authMessage) {
      channel.setCiphers(ciphers)
      channel.markAuthenticated()
      return { hello, authMessage }
    }
    accessControl.recordWrongProof(peerId)
    accessControl.assertAllowed(peerId)
    channel.sendMessage(FrameType.WRONG_PROOF, { remainingAttempts: accessControl.getRemainingAttempts(peerId) })
  }
}
