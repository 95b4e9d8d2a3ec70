import { sumBy } from 'es-toolkit'

import { FrameType } from '#protocols/transfer/frames.js'
import { getReason, isRefusal } from '#protocols/transfer/reasons.js'
import { PeerState } from '#protocols/transfer/states.js'
import { authenticateReceiver } from './handshake.js'

async function sendFiles ({ channel, peer, outgoingFiles, acceptMessage }) {
  const ranges = outgoingFiles.getMissingRanges(acceptMessage)
  const bytesSent = outgoingFiles.totalBytes - sumBy(ranges, (range) => range.length)
  await channel.waitWhileIdle(peer.waitForStart({ bytesSent, hasAllFiles: ranges.length === 0 }))

  function onBytesSent (byteCount) {
    if (!channel.signal.aborted) peer.addBytesSent(byteCount)
  }

  channel.sendMessage(FrameType.START)
  // Reading goes on meanwhile, so that an abort or a dead peer is noticed while a write is blocked.
  outgoingFiles.sendRanges({ channel, ranges, onBytesSent }).catch(channel.abort)
  await channel.readMessage(FrameType.COMPLETE)
}

/** Resolves to the peer's outcome. */
async function runTransfer ({ channel, session }) {
  const { manifest, outgoingFiles, peerList } = session
  const { hello, authMessage } = await authenticateReceiver({ channel, session })
  const peer = peerList.handleAuthentication(channel, { hello, authMessage })
  channel.sendMessage(FrameType.WELCOME, { resumeToken: peer.resumeToken })
  if (!authMessage.hasManifest) channel.sendMessage(FrameType.MANIFEST, manifest)

  const { type, body } = await channel.readMessage(FrameType.ACCEPT, FrameType.DECLINE)
  if (type === FrameType.DECLINE) {
    channel.close()
    return { state: PeerState.REFUSED, error: body.reason }
  }
  await sendFiles({ channel, peer, outgoingFiles, acceptMessage: body })
  channel.sendFinalMessage(FrameType.CONFIRM)
  return { state: PeerState.DONE, error: null, bytesSent: outgoingFiles.totalBytes }
}

/** Runs the sender's side of one connection, and resolves when it is closed. A failure affects this peer only. */
export async function serveChannel ({ channel, session }) {
  const outcome = await runTransfer({ channel, session }).catch((error) => {
    channel.abort(error)
    const reason = getReason(error)
    return { state: isRefusal(reason) ? PeerState.REFUSED : PeerState.FAILED, error: reason }
  })
  session.peerList.handleDisconnect(channel, outcome)
  await channel.closed
}
