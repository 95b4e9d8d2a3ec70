import Ban from 'lucide-react-native/icons/ban'
import HardDrive from 'lucide-react-native/icons/hard-drive'
import Lock from 'lucide-react-native/icons/lock'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import ShieldAlert from 'lucide-react-native/icons/shield-alert'
import Unplug from 'lucide-react-native/icons/unplug'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { joinRequested, receiveSessionClosed, selectStoredFileCount, TransferReason } from '#core/receive-session/index.js'
import { Button } from '#views/components/button.jsx'
import { StateView } from '#views/components/state-view.jsx'
import { formatBytes, joinSentences } from '#views/format.js'
import { useAnnouncement } from '#views/hooks/use-announcement.js'
import { useBackButton } from '#views/hooks/use-back-button.js'

const DEFAULT_DESCRIPTION = { icon: Unplug, canRejoin: true }

const DESCRIPTIONS_BY_REASON = {
  [TransferReason.CANCELLED]: { icon: Ban },
  [TransferReason.DISK_FULL]: { icon: HardDrive, canRejoin: true },
  [TransferReason.NEWER_VERSION]: { icon: RefreshCw },
  [TransferReason.PASSWORD_DOWNGRADE]: { icon: ShieldAlert },
  [TransferReason.REMOVED]: { icon: Ban },
  [TransferReason.SESSION_LOCKED]: { icon: Lock },
  [TransferReason.WRONG_PASSWORD]: { icon: Lock }
}

/** Why a join was refused or failed, what was kept, and the next step. */
export function FailureView ({ session: { state, reason, target, missingBytes } }) {
  const { t } = useTranslation('receive')
  const dispatch = useDispatch()
  const storedFileCount = useSelector(selectStoredFileCount)
  const { icon, canRejoin } = DESCRIPTIONS_BY_REASON[reason] ?? DEFAULT_DESCRIPTION
  const message = joinSentences(
    t(`reasons.${reason}`),
    storedFileCount > 0 && t('failure.kept', { count: storedFileCount }),
    missingBytes ? t('failure.freeSpace', { size: formatBytes(missingBytes) }) : t('failure.nextStep', { context: reason })
  )
  const closeSession = () => dispatch(receiveSessionClosed())
  useAnnouncement(message)
  useBackButton(closeSession)

  return (
    <StateView icon={icon} title={t([`failure.titles.${reason}`, `failure.titles.${state}`])} message={message}>
      <Button variant={canRejoin ? 'outlined' : 'filled'} label={t('close')} onPress={closeSession} />
      {canRejoin && <Button variant='filled' label={t('failure.rejoin')} onPress={() => dispatch(joinRequested(target))} />}
    </StateView>
  )
}
