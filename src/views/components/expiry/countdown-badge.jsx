import Timer from 'lucide-react-native/icons/timer'
import { useTranslation } from 'react-i18next'

import { Chip } from '#views/components/status/chip.jsx'
import { formatCountdown, formatDuration } from '#views/format.js'
import { useRemainingSeconds } from '#views/hooks/use-remaining-seconds.js'

export function CountdownBadge ({ item }) {
  const { t } = useTranslation()
  const remainingSeconds = useRemainingSeconds(item)
  if (remainingSeconds === null) return null
  return (
    <Chip
      role='timer'
      aria-label={t('expiry.deletesInDuration', { duration: formatDuration(remainingSeconds) })}
      icon={Timer}
      text={formatCountdown(remainingSeconds)}
      color='accent'
      borderColor='accent'
    />
  )
}
