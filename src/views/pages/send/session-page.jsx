import ChevronDown from 'lucide-react-native/icons/chevron-down'
import UserPlus from 'lucide-react-native/icons/user-plus'
import X from 'lucide-react-native/icons/x'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { selectSendSession, selectUnfinishedPeerCount, sendSessionEnded } from '#core/send-session/index.js'
import { IconButton } from '#views/components/button.jsx'
import { ConfirmDialog } from '#views/components/overlay/dialog.jsx'
import { Sheet } from '#views/components/overlay/sheet.jsx'
import { useTransportProblem } from '#views/components/transfer/use-transport-problem.js'
import { useBackButton } from '#views/hooks/use-back-button.js'
import { usePage } from '#views/hooks/use-page.js'
import { Page } from '#views/layouts/page.jsx'
import { Path } from '#views/paths.js'
import { JoinInstructions } from './join-instructions.jsx'
import { ProgressView } from './progress-view.jsx'
import { SessionFooter } from './session-footer.jsx'
import { WaitingView } from './waiting-view.jsx'

function StopDialog ({ unfinishedCount, onClose }) {
  const { t } = useTranslation('send')
  const dispatch = useDispatch()
  return (
    <ConfirmDialog
      title={t('stop.title')}
      message={t('stop.message', { count: unfinishedCount })}
      cancelLabel={t('stop.cancel')}
      confirmLabel={t('stop.confirm')}
      onConfirm={() => dispatch(sendSessionEnded())}
      onClose={onClose}
    />
  )
}

function OpenSession ({ session }) {
  const { t } = useTranslation('send')
  const dispatch = useDispatch()
  const navigate = useNavigate()
  const [isStopDialogOpen, setIsStopDialogOpen] = useState(false)
  const [isJoinSheetOpen, setIsJoinSheetOpen] = useState(false)
  const problem = useTransportProblem(session.transport, session.advertisingErrorCode)
  const unfinishedCount = useSelector(selectUnfinishedPeerCount)
  const { hasStarted } = session

  function requestEnd () {
    if (unfinishedCount > 0) setIsStopDialogOpen(true)
    else dispatch(sendSessionEnded())
  }

  const minimizeSession = () => navigate(Path.LIBRARY)
  useBackButton(hasStarted ? minimizeSession : requestEnd)

  const minimizeButton = <IconButton label={t('session.minimize')} icon={ChevronDown} onPress={minimizeSession} />
  const inviteButton = <IconButton label={t('join.invite')} icon={UserPlus} onPress={() => setIsJoinSheetOpen(true)} />
  return (
    <Page
      title={t('session.title')}
      hidesTabBar
      leading={hasStarted ? minimizeButton : <IconButton label={t('session.end')} icon={X} onPress={requestEnd} />}
      actions={hasStarted ? inviteButton : minimizeButton}
      footer={<SessionFooter hasStarted={hasStarted} hasUnfinishedPeers={unfinishedCount > 0} onEnd={requestEnd} />}
    >
      {hasStarted ? <ProgressView session={session} problem={problem} /> : <WaitingView session={session} problem={problem} />}
      {isJoinSheetOpen && (
        <Sheet title={t('join.invite')} onClose={() => setIsJoinSheetOpen(false)}><JoinInstructions session={session} /></Sheet>
      )}
      {isStopDialogOpen && <StopDialog unfinishedCount={unfinishedCount} onClose={() => setIsStopDialogOpen(false)} />}
    </Page>
  )
}

export function SessionPage () {
  const session = useSelector(selectSendSession)
  const { isFocused, goBack } = usePage()
  useEffect(() => {
    if (!session && isFocused) goBack()
  }, [session, isFocused, goBack])
  return session && <OpenSession key={session.id} session={session} />
}
