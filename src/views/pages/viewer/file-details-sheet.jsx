import Timer from 'lucide-react-native/icons/timer'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { Operation, selectIsOperationAllowed } from '#core/authorization/index.js'
import { selectPathItems } from '#core/library/index.js'
import { sizes, spacing } from '#styles/metrics.js'
import { Notice } from '#views/components/notice.jsx'
import { Sheet } from '#views/components/overlay/sheet.jsx'
import { Text } from '#views/components/text.jsx'
import { formatBytes, formatDateTime, formatDirectoryPath } from '#views/format.js'
import { useLayout } from '#views/hooks/use-layout.js'
import { createUseStyles } from '#views/hooks/use-theme.js'

function Detail ({ label, value }) {
  const styles = useStyles()
  const { isNarrow } = useLayout()
  return (
    <View accessible style={[styles.detail, !isNarrow && styles.wideDetail]}>
      <Text variant='label' color='captionText' style={!isNarrow && styles.label}>{label}</Text>
      <Text style={styles.value}>{value}</Text>
    </View>
  )
}

/** Explains actions that the viewer hides, so that their absence does not look like a defect. */
function useRestrictionNotice (item) {
  const { t } = useTranslation('viewer')
  const canSend = useSelector((state) => selectIsOperationAllowed(state, Operation.SEND))
  const canShare = useSelector((state) => selectIsOperationAllowed(state, Operation.SHARE))
  const isRestricted = !canSend || !canShare
  if (item.expiresAt) return <Notice icon={Timer} text={t('details.exportBanned')} />
  return isRestricted && <Notice tone='info' text={t('details.restricted')} />
}

export function FileDetailsSheet ({ item, onClose }) {
  const { t } = useTranslation('viewer')
  const pathItems = useSelector((state) => selectPathItems(state, item.id))
  const restrictionNotice = useRestrictionNotice(item)
  const directoryNames = [t('library:allFiles'), ...pathItems.slice(0, -1).map(({ name }) => name)]
  return (
    <Sheet title={t('details.title')} footer={restrictionNotice} onClose={onClose}>
      <Detail label={t('details.name')} value={item.name} />
      <Detail label={t('details.size')} value={formatBytes(item.sizeBytes)} />
      <Detail label={t('details.directory')} value={formatDirectoryPath(directoryNames)} />
      <Detail label={t('details.source')} value={item.senderName ?? item.serverAddress ?? t('details.thisDevice')} />
      <Detail label={t('details.added')} value={formatDateTime(item.createdAt)} />
      {item.modifiedAt !== item.createdAt && <Detail label={t('details.modified')} value={formatDateTime(item.modifiedAt)} />}
      {item.expiresAt !== null && <Detail label={t('details.expires')} value={formatDateTime(item.expiresAt)} />}
    </Sheet>
  )
}

const useStyles = createUseStyles(({ colors }) => ({
  detail: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderBottomWidth: sizes.line,
    borderColor: colors.divider
  },
  wideDetail: { flexDirection: 'row', alignItems: 'baseline' },
  label: { minWidth: 88, paddingRight: spacing.md },
  value: { flexShrink: 1 }
}))
