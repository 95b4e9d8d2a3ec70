import { useSelector } from 'react-redux'
import { useMatch, useNavigate } from 'react-router-native'

import { selectSendProgress, selectSendSession, selectSendState, SendState } from '#core/send-session/index.js'
import { CompactStatusPanel } from '#views/components/status/compact-status-panel.jsx'
import { getProgressFraction } from '#views/components/transfer/progress-fraction.js'
import { Path } from '#views/paths.js'
import { useSendStateText } from './use-send-state-text.js'

function selectRunningFraction (state) {
  return selectSendState(state) === SendState.TRANSFERRING ? getProgressFraction(selectSendProgress(state)) : null
}

function MinimizedSession ({ session }) {
  const navigate = useNavigate()
  const text = useSendStateText(session)
  const fraction = useSelector(selectRunningFraction)
  return <CompactStatusPanel text={text} fraction={fraction} onPress={() => navigate(Path.SEND_SESSION)} />
}

export function SendActivity () {
  const session = useSelector(selectSendSession)
  const isSessionShown = useMatch(Path.SEND_SESSION) !== null
  return session && !isSessionShown && <MinimizedSession session={session} />
}
