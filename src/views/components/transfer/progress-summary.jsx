import { millisecondsInSecond } from 'date-fns/constants'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { shallowEqual, useSelector } from 'react-redux'

import { spacing } from '#styles/metrics.js'
import { ProgressBar } from '#views/components/status/progress-bar.jsx'
import { Text } from '#views/components/text.jsx'
import { formatBytes, formatDuration, formatPercent } from '#views/format.js'
import { useServices } from '#views/hooks/use-services.js'
import { getProgressFraction } from './progress-fraction.js'

const MIN_RATE_SAMPLE_SECONDS = 1

/** Extrapolates the average rate since it was mounted. */
function RemainingTime ({ transferredBytes, totalBytes }) {
  const { t } = useTranslation('send')
  const nowMs = useServices().clock.getMonotonicTimeMs()
  const [start] = useState({ timeMs: nowMs, transferredBytes })
  const elapsedSeconds = (nowMs - start.timeMs) / millisecondsInSecond
  const bytesPerSecond = (transferredBytes - start.transferredBytes) / elapsedSeconds
  if (elapsedSeconds < MIN_RATE_SAMPLE_SECONDS || bytesPerSecond <= 0) return null
  const duration = formatDuration((totalBytes - transferredBytes) / bytesPerSecond)
  return <Text variant='caption' color='secondaryText'>{t('progress.remaining', { duration })}</Text>
}

/** The large percentage and its bar. It subscribes to `selectProgress` itself, so that progress re-renders nothing around it. */
export function ProgressSummary ({ selectProgress, isRunning }) {
  const { t } = useTranslation('send')
  const progress = useSelector(selectProgress, shallowEqual)
  const { transferredBytes, totalBytes } = progress
  const fraction = getProgressFraction(progress)
  return (
    <View style={styles.summary}>
      <View style={styles.figures}>
        <Text aria-hidden variant='hero'>{formatPercent(fraction)}</Text>
        <View style={styles.details}>
          <Text variant='caption' color='secondaryText'>
            {t('progress.bytes', { transferred: formatBytes(transferredBytes), total: formatBytes(totalBytes) })}
          </Text>
          {isRunning && <RemainingTime key={totalBytes} {...progress} />}
        </View>
      </View>
      <ProgressBar fraction={fraction} label={t('progress.label')} />
    </View>
  )
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    columnGap: spacing.sm
  },
  details: { alignItems: 'flex-end', paddingBottom: spacing.sm }
})
