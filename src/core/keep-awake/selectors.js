import { selectIsReceiveActive } from '#core/receive-session/selectors.js'
import { selectIsServerTransferRunning } from '#core/remote-browser/index.js'
import { selectSendSession } from '#core/send-session/selectors.js'

export function selectIsAnyTransferActive (state) {
  return selectSendSession(state) !== null || selectIsReceiveActive(state) || selectIsServerTransferRunning(state)
}
