import ShieldAlert from 'lucide-react-native/icons/shield-alert'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { connectRequested, disconnectRequested, hostKeyAccepted } from '#core/remote-browser/index.js'
import { RemoteErrorCode } from '#core/servers/index.js'
import { Button, ButtonRow } from '#views/components/button.jsx'
import { ConfirmDialog, Dialog } from '#views/components/overlay/dialog.jsx'
import { useAnnouncement } from '#views/hooks/use-announcement.js'
import { Fingerprint } from './fingerprint.jsx'
import { useFailureDescription } from './use-failure-description.js'

function UnknownHostKeyDialog ({ server, failure: { details: hostKey }, onClose }) {
  const { t } = useTranslation('servers')
  const dispatch = useDispatch()
  return (
    <ConfirmDialog
      icon={ShieldCheck}
      title={t('hostKey.unknownTitle')}
      message={t('hostKey.unknownMessage', { name: server.name })}
      confirmLabel={t('hostKey.trust')}
      onConfirm={() => dispatch(hostKeyAccepted({ serverId: server.id, hostKey }))}
      onClose={onClose}
    >
      <Fingerprint label={t('hostKey.fingerprintOfType', { algorithm: hostKey.algorithm })} fingerprint={hostKey.fingerprint} />
    </ConfirmDialog>
  )
}

/** Has no button that connects. The saved host key can only be removed in Edit server. */
function ChangedHostKeyDialog ({ server, failure: { details: hostKey }, onClose }) {
  const { t } = useTranslation('servers')
  const message = t('hostKey.changedMessage', { name: server.name })
  useAnnouncement(message)
  return (
    <Dialog icon={ShieldAlert} iconColor='error' title={t('hostKey.changedTitle')} message={message} onClose={onClose}>
      <Fingerprint label={t('hostKey.saved')} fingerprint={server.hostKeyFingerprint} />
      <Fingerprint label={t('hostKey.presented')} fingerprint={hostKey.fingerprint} color='error' />
      <Button label={t('close')} onPress={onClose} />
    </Dialog>
  )
}

function FailureDialog ({ server, failure, onClose }) {
  const { t } = useTranslation('servers')
  const dispatch = useDispatch()
  const retryConnection = () => dispatch(connectRequested(server.id))
  const { actions, ...description } = useFailureDescription({ failure, serverId: server.id, onRetry: retryConnection })
  const [primaryAction, secondaryAction] = actions
  useAnnouncement(description.message)

  function runAction (action) {
    onClose()
    action.onPress()
  }

  return (
    <Dialog {...description} iconColor='error' onClose={onClose}>
      <ButtonRow>
        <Button label={t('close')} onPress={onClose} />
        {secondaryAction && <Button label={secondaryAction.label} onPress={() => runAction(secondaryAction)} />}
        <Button variant='filled' label={primaryAction.label} onPress={() => runAction(primaryAction)} />
      </ButtonRow>
    </Dialog>
  )
}

const DIALOGS_BY_CODE = {
  [RemoteErrorCode.HOST_KEY_UNKNOWN]: UnknownHostKeyDialog,
  [RemoteErrorCode.HOST_KEY_CHANGED]: ChangedHostKeyDialog
}

/** Why `server` did not connect, and the next step. */
export function ConnectionDialog ({ server, failure }) {
  const dispatch = useDispatch()
  const Component = DIALOGS_BY_CODE[failure.code] ?? FailureDialog
  return <Component server={server} failure={failure} onClose={() => dispatch(disconnectRequested())} />
}
