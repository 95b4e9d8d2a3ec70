import { differenceInSeconds } from 'date-fns/differenceInSeconds'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { spacing } from '#styles/metrics.js'
import { ProgressBar } from '#views/components/status/progress-bar.jsx'
import { PanelLabel, StatusPanel } from '#views/components/status/status-panel.jsx'
import { Text } from '#views/components/text.jsx'
import { formatCountdown } from '#views/format.js'
import { useRemainingSeconds } from '#views/hooks/use-remaining-seconds.js'

export function ExpiryPanel ({ item }) {
  const { t } = useTranslation()
  const remainingSeconds = useRemainingSeconds(item)
  if (remainingSeconds === null) return null
  const viewLimitSeconds = Math.max(1, differenceInSeconds(item.expiresAt, item.createdAt))
  return (
    <StatusPanel style={styles.panel}>
      <View style={styles.summary}>
        <PanelLabel text={t('expiry.deletesIn')} />
        <Text role='timer' variant='title'>{formatCountdown(remainingSeconds)}</Text>
      </View>
      <ProgressBar fraction={remainingSeconds / viewLimitSeconds} label={t('expiry.timeLeft')} />
    </StatusPanel>
  )
}

const styles = StyleSheet.create({
  panel: { paddingTop: spacing.sm, paddingBottom: spacing.md, gap: spacing.xs },
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' }
})
