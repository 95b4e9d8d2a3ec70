import { useEffect, useEffectEvent } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'
import { useMatch, useNavigate } from 'react-router-native'

import { ReceiverState, selectAddressPrompt, selectReceiveProgress, selectReceiveSession } from '#core/receive-session/index.js'
import { CompactStatusPanel } from '#views/components/status/compact-status-panel.jsx'
import { getProgressFraction } from '#views/components/transfer/progress-fraction.js'
import { Path } from '#views/paths.js'

function MinimizedSession ({ session, onPress }) {
  const { t } = useTranslation('receive')
  const isRunning = session.state === ReceiverState.RECEIVING
  const fraction = useSelector((state) => isRunning ? getProgressFraction(selectReceiveProgress(state)) : null)
  const text = t('activity', { context: session.state, name: session.senderName })
  return <CompactStatusPanel text={text} fraction={fraction} onPress={onPress} />
}

export function ReceiveActivity () {
  const navigate = useNavigate()
  const session = useSelector(selectReceiveSession)
  const addressPrompt = useSelector(selectAddressPrompt)
  const isReceiveShown = useMatch(Path.RECEIVE) !== null

  // A join link opens the prompt from any screen.
  const showPrompt = useEffectEvent(() => navigate(Path.RECEIVE))
  useEffect(() => {
    if (addressPrompt) showPrompt()
  }, [addressPrompt])

  if (!session || isReceiveShown || session.state === ReceiverState.DONE) return null
  return <MinimizedSession session={session} onPress={() => navigate(Path.RECEIVE)} />
}
