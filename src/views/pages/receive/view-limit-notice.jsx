import Timer from 'lucide-react-native/icons/timer'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectCappedViewLimit } from '#core/expiry/index.js'
import { Notice } from '#views/components/notice.jsx'
import { formatDuration } from '#views/format.js'

/** States the limit that applies on this device, which the policy may have shortened. */
export function ViewLimitNotice ({ offer }) {
  const { t } = useTranslation('receive')
  const viewLimitSeconds = useSelector((state) => selectCappedViewLimit(state, offer.viewLimitSeconds))
  if (viewLimitSeconds === null || offer.fileCount === 0) return null
  const text = t('offer.viewLimit', { count: offer.fileCount, duration: formatDuration(viewLimitSeconds) })
  return <Notice icon={Timer} text={viewLimitSeconds < offer.viewLimitSeconds ? t('offer.capped', { text }) : text} />
}
