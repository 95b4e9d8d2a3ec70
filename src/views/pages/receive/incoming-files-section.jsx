import Check from 'lucide-react-native/icons/check'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { selectReceivedItems } from '#core/receive-session/index.js'
import { Icon } from '#views/components/icon.jsx'
import { Section, SectionBody } from '#views/components/section.jsx'
import { Text } from '#views/components/text.jsx'
import { formatBytes, joinDetails } from '#views/format.js'
import { getViewerPath } from '#views/paths.js'
import { OfferRow } from './offer-row.jsx'

const MAX_ROW_COUNT = 20

/** A file can be opened as soon as it is stored. One that is missing when the transfer `isDone` has expired or was deleted. */
function IncomingRow ({ entry, sessionId, fileIndex, isDone }) {
  const { t } = useTranslation('receive')
  const navigate = useNavigate()
  const item = useSelector((state) => selectReceivedItems(state, sessionId).get(fileIndex))
  if (!item) {
    const isDeleted = isDone && entry.sizeBytes !== null
    const deletedLabel = <Text variant='caption' color='captionText'>{t('transfer.deleted')}</Text>
    return <OfferRow entry={entry} trailing={isDeleted && deletedLabel} />
  }
  return (
    <OfferRow
      entry={{ ...entry, name: item.name }}
      trailing={<Icon icon={Check} size={18} color='success' />}
      hasChevron
      onPress={() => navigate(getViewerPath(item.id))}
    />
  )
}

export function IncomingFilesSection ({ offer: { sessionId, entries, fileCount, totalBytes }, isDone }) {
  const { t } = useTranslation('receive')
  const hiddenCount = entries.length - MAX_ROW_COUNT
  return (
    <Section title={t('transfer.files')} detail={joinDetails(String(fileCount), formatBytes(totalBytes))}>
      {entries.slice(0, MAX_ROW_COUNT).map((entry, index) => (
        <IncomingRow key={index} entry={entry} sessionId={sessionId} fileIndex={index} isDone={isDone} />
      ))}
      {hiddenCount > 0 && (
        <SectionBody><Text variant='caption' color='captionText'>{t('transfer.more', { count: hiddenCount })}</Text></SectionBody>
      )}
    </Section>
  )
}
