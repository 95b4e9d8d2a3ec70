// Every test of a password is counted. So the sender encrypts nothing before a proof verifies,
// and decrypts nothing for a peer that has no attempt left.
import { createDecryptor, createEncryptor, DecryptionError } from '#protocols/transfer/frame-cipher.js'
import { FrameType } from '#protocols/transfer/frames.js'
import { calculateProof, deriveFrameKeys } from '#protocols/transfer/key-exchange.js'
import { PROTOCOL_VERSION } from '#protocols/transfer/limits.js'
import { createProtocolError, TransferReason } from '#protocols/transfer/reasons.js'
import { AppError } from '#shared/errors.js'

/** A locked session still lets a listed peer try, so that it can resume. */
function assertAttemptAllowed ({ accessControl, peerList }, peerId) {
  accessControl.assertNotRefused(peerId)
  if (!peerList.hasAuthenticated(peerId)) accessControl.assertNotLocked()
}

/** No `await` separates the check from the increment, so parallel connections gain no attempts. */
function countAttempt ({ session, peerId, decryptFrame }) {
  return (frame) => {
    assertAttemptAllowed(session, peerId)
    try {
      return decryptFrame(frame)
    } catch (error) {
      session.accessControl.recordWrongProof(peerId)
      throw error
    }
  }
}

async function exchangeKeys ({ channel, hello, session: { crypto, keySharePool, manifest } }) {
  const { sessionId, passwordRequired, salt } = manifest
  const { nonce, scalar, keyShare } = await keySharePool.takeKeyShare()
  const challenge = { sessionId, passwordRequired, salt, nonce, keyShare }
  channel.sendMessage(FrameType.CHALLENGE, challenge)

  const { body: { keyShare: receiverKeyShare } } = await channel.readMessage(FrameType.KEY_SHARE)
  const keys = await deriveFrameKeys({ hello, challenge, receiverKeyShare, scalar, remoteKeyShare: receiverKeyShare })
  return {
    nonce,
    encryptFrame: createEncryptor({ crypto, key: keys.senderKey }),
    decryptFrame: createDecryptor({ crypto, key: keys.receiverKey })
  }
}

/** Resolves to the AuthMessage. Rejects with a DecryptionError for a wrong password. */
async function challengeReceiver ({ channel, hello, session }) {
  const { accessControl, manifest, passwordHash, peerList } = session
  const { nonce, encryptFrame, decryptFrame } = await exchangeKeys({ channel, hello, session })
  channel.setCiphers({ decryptFrame: countAttempt({ session, peerId: hello.peerId, decryptFrame }) })

  const { body } = await channel.readMessage(FrameType.AUTH)
  if (body.sessionId !== manifest.sessionId || body.nonce !== nonce || body.proof !== calculateProof({ passwordHash, nonce })) {
    throw createProtocolError(`AuthMessage does not answer nonce ${nonce}`)
  }
  if (!peerList.hasResumeToken(body.resumeToken)) accessControl.assertNotLocked()
  channel.setCiphers({ encryptFrame, decryptFrame })
  channel.markAuthenticated()
  return body
}

/** Resolves to the `hello` and the AuthMessage of a receiver that knows the password. */
export async function authenticateReceiver ({ channel, session }) {
  const { body: hello } = await channel.readMessage(FrameType.HELLO)
  const { peerId, protocolVersion } = hello
  assertAttemptAllowed(session, peerId)
  session.peerList.handleHello(channel, hello)
  if (protocolVersion > PROTOCOL_VERSION) {
    throw new AppError(TransferReason.NEWER_VERSION, `protocolVersion ${protocolVersion} exceeds ${PROTOCOL_VERSION}`)
  }

  while (true) {
    try {
      return { hello, authMessage: await challengeReceiver({ channel, hello, session }) }
    } catch (error) {
      if (!(error instanceof DecryptionError)) throw error
      assertAttemptAllowed(session, peerId)
      channel.setCiphers({})
      channel.sendMessage(FrameType.WRONG_PROOF, { remainingAttempts: session.accessControl.getRemainingAttempts(peerId) })
    }
  }
}
