import { throttle } from 'es-toolkit'

import { FrameType } from '#protocols/transfer/frames.js'
import { createProtocolError } from '#protocols/transfer/reasons.js'
import { FINAL_RECEIVER_STATES, ReceiverState } from '#protocols/transfer/states.js'
import { PROGRESS_INTERVAL_MS } from '#shared/limits.js'
import { createAuthenticator } from './authenticator.js'
import { createIncomingFiles } from './incoming-files.js'

/** What a receiver has achieved so far. `runOnChannel` continues from there on each new connection. */
export function createReceiverTransfer (options) {
  const { services, reviewManifest, storeFiles, onState } = options
  const authenticator = createAuthenticator({ ...options, requestPassword })
  const onProgress = throttle(options.onProgress, PROGRESS_INTERVAL_MS)
  let status = { state: null, reason: null }
  let manifest = null
  let review = null
  let incomingFiles = null
  let hasStarted = false

  function hasState (...states) {
    return states.includes(status.state)
  }

  function setState (state, reason = null) {
    if (hasState(state, ...FINAL_RECEIVER_STATES)) return
    status = { state, reason }
    onProgress.flush()
    onProgress.cancel()
    onState(status)
  }

  /** Resolves to the first final status that was set. */
  async function setFinalState (state, reason) {
    if (!hasState(...FINAL_RECEIVER_STATES)) await incomingFiles?.removeTemporaryFiles()
    setState(state, reason)
    return status
  }

  async function requestPassword (request) {
    setState(ReceiverState.AWAITING_PASSWORD)
    const password = await options.requestPassword(request)
    setState(ReceiverState.CONNECTING)
    return password
  }

  async function readManifest (channel, { sessionId }) {
    const { body } = await channel.readMessage(FrameType.MANIFEST)
    if (body.sessionId !== sessionId) throw createProtocolError(`manifest has sessionId ${body.sessionId}, expected ${sessionId}`)
    return body
  }

  async function requestReview () {
    setState(ReceiverState.REVIEWING)
    return reviewManifest(manifest)
  }

  async function receiveFiles (channel, { completedFileIndexes }) {
    incomingFiles ??= createIncomingFiles({ services, manifest, completedFileIndexes, storeFiles, onProgress })
    channel.sendMessage(FrameType.ACCEPT, incomingFiles.getResumePoint())
    if (!hasStarted) setState(ReceiverState.AWAITING_START)

    await channel.readMessage(FrameType.START)
    hasStarted = true
    setState(ReceiverState.RECEIVING)
    if (!hasState(ReceiverState.DONE)) {
      await incomingFiles.receiveFiles(async () => (await channel.readMessage(FrameType.DATA)).body)
    }
    channel.sendMessage(FrameType.COMPLETE)
    await setFinalState(ReceiverState.DONE)
    await channel.readMessage(FrameType.CONFIRM)
    channel.close()
  }

  /** Resolves to the final status. `onConnected` is called once the channel is authenticated or waits only for the user. */
  async function runOnChannel ({ channel, onConnected }) {
    const onChallenge = () => { if (hasState(ReceiverState.AWAITING_PASSWORD)) onConnected() }
    const challenge = await authenticator.authenticate({ channel, hasManifest: manifest !== null, onChallenge })
    onConnected()
    manifest ??= await readManifest(channel, challenge)

    review ??= requestReview()
    const answer = await channel.waitWhileIdle(review)
    if (answer.declineReason) {
      channel.sendFinalMessage(FrameType.DECLINE, { reason: answer.declineReason })
      return setFinalState(ReceiverState.REFUSED, answer.declineReason)
    }
    await receiveFiles(channel, answer)
    return status
  }

  return { runOnChannel, hasState, setState, setFinalState, hasAccepted: () => incomingFiles !== null }
}
