import { sanitizeDeviceName } from '#protocols/transfer/fields.js'
import { createDecryptor, createEncryptor } from '#protocols/transfer/frame-cipher.js'
import { FrameType } from '#protocols/transfer/frames.js'
import { calculateProof, createKeyShare, deriveFrameKeys, hashPassword } from '#protocols/transfer/key-exchange.js'
import { MAX_UNANSWERED_PROOFS, MAX_WRONG_PROOFS_PER_PEER, PROTOCOL_VERSION } from '#protocols/transfer/limits.js'
import { createProtocolError, TransferReason } from '#protocols/transfer/reasons.js'
import { AppError } from '#shared/errors.js'

/** Authenticates each connection of one receiver. An open prompt and a typed password outlive a connection. */
export function createAuthenticator (options) {
  const { services: { crypto }, peerId, peerName, summary, requestPassword, onResumeToken } = options
  const hello = { protocolVersion: PROTOCOL_VERSION, peerId, peerName: sanitizeDeviceName(peerName) }
  let expectedSession = summary ?? {}
  let resumeToken = options.resumeToken ?? null
  let remainingAttempts = MAX_WRONG_PROOFS_PER_PEER
  let passwordRequest = null
  let unansweredProofCount = 0
  let hasAuthenticated = false

  function verifyChallenge ({ sessionId, passwordRequired }) {
    if (expectedSession.sessionId && expectedSession.sessionId !== sessionId) {
      throw new AppError(TransferReason.CANCELLED, `sessionId ${sessionId} has replaced ${expectedSession.sessionId}`)
    }
    if (expectedSession.passwordRequired && !passwordRequired) {
      throw new AppError(TransferReason.PASSWORD_DOWNGRADE, 'challenge has passwordRequired false, expected true')
    }
    if (unansweredProofCount >= MAX_UNANSWERED_PROOFS) {
      throw new AppError(TransferReason.UNREACHABLE, `unansweredProofCount reached ${unansweredProofCount}`)
    }
    expectedSession = { sessionId, passwordRequired }
  }

  async function answerChallenge ({ channel, challenge, hasManifest }) {
    const { sessionId, passwordRequired, salt, nonce, keyShare: remoteKeyShare } = challenge
    const password = passwordRequired ? await channel.waitWhileIdle(passwordRequest) : null
    const passwordHash = hashPassword({ password, salt })
    const { scalar, keyShare } = await createKeyShare({ crypto, passwordHash, nonce })
    // Sent first, so that both ends derive the keys at the same time.
    channel.sendMessage(FrameType.KEY_SHARE, { keyShare })
    const keys = await deriveFrameKeys({ hello, challenge, receiverKeyShare: keyShare, scalar, remoteKeyShare })
    channel.setCiphers({
      encryptFrame: createEncryptor({ crypto, key: keys.receiverKey }),
      decryptFrame: createDecryptor({ crypto, key: keys.senderKey })
    })
    const proof = calculateProof({ passwordHash, nonce })
    channel.sendMessage(FrameType.AUTH, { sessionId, proof, nonce, resumeToken, hasManifest })
    unansweredProofCount += 1
  }

  async function authenticate ({ channel, hasManifest, onChallenge }) {
    channel.sendMessage(FrameType.HELLO, hello)
    while (true) {
      const { body: challenge } = await channel.readMessage(FrameType.CHALLENGE)
      verifyChallenge(challenge)
      const isRetry = remainingAttempts < MAX_WRONG_PROOFS_PER_PEER
      if (challenge.passwordRequired) passwordRequest ??= requestPassword({ isRetry, remainingAttempts })
      onChallenge()
      await answerChallenge({ channel, challenge, hasManifest })

      const { type, body } = await channel.readMessage(FrameType.WELCOME, FrameType.WRONG_PROOF)
      unansweredProofCount = 0
      if (type === FrameType.WELCOME) {
        channel.markAuthenticated()
        hasAuthenticated = true
        resumeToken = body.resumeToken
        onResumeToken?.({ sessionId: challenge.sessionId, resumeToken })
        return challenge
      }
      if (hasAuthenticated || !challenge.passwordRequired) {
        throw createProtocolError('sender refused a proof that cannot be wrong')
      }
      channel.setCiphers({})
      remainingAttempts = body.remainingAttempts
      passwordRequest = null
    }
  }

  return { authenticate }
}
