import Timer from 'lucide-react-native/icons/timer'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectBlockEndMonotonicTimeMs } from '#core/app-lock/index.js'
import { Notice } from '#views/components/notice.jsx'
import { formatCountdown } from '#views/format.js'
import { useAnnouncement } from '#views/hooks/use-announcement.js'
import { useClockValue } from '#views/hooks/use-clock-value.js'
import { useServices } from '#views/hooks/use-services.js'

export function BlockNotice () {
  const { t } = useTranslation('settings')
  const { clock } = useServices()
  const endTimeMs = useSelector(selectBlockEndMonotonicTimeMs)
  const remainingSeconds = useClockValue(() => Math.max(0, Math.ceil((endTimeMs - clock.getMonotonicTimeMs()) / 1000)), true)
  useAnnouncement(t('lock.blockAnnouncement'))
  return <Notice tone='error' icon={Timer} text={t('lock.blocked', { countdown: formatCountdown(remainingSeconds) })} />
}
