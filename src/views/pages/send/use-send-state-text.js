import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { PeerStatus, selectPeerCount, selectSendState, SendState } from '#core/send-session/index.js'

/** One line about the whole session. Peers that wait for the user take precedence over earlier results. */
export function useSendStateText ({ transport }) {
  const { t } = useTranslation('send')
  const sendState = useSelector(selectSendState)
  const waitingCount = useSelector((state) => selectPeerCount(state, [PeerStatus.READY, PeerStatus.AWAITING_ADMISSION]))
  const resultStatus = sendState === SendState.FAILED ? PeerStatus.FAILED : PeerStatus.DONE
  const resultCount = useSelector((state) => selectPeerCount(state, [resultStatus]))
  if (waitingCount > 0 && sendState !== SendState.TRANSFERRING) return t('session.peersWaiting', { count: waitingCount })
  return t(`session.states.${sendState}`, { count: resultCount, transport: t(`transports.${transport}`) })
}
