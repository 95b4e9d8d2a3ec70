import ChevronUp from 'lucide-react-native/icons/chevron-up'
import X from 'lucide-react-native/icons/x'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { spacing } from '#styles/metrics.js'
import { IconButton } from '#views/components/button.jsx'
import { Icon } from '#views/components/icon.jsx'
import { Text } from '#views/components/text.jsx'
import { Touchable } from '#views/components/touchable.jsx'
import { formatPercent } from '#views/format.js'
import { ProgressBar } from './progress-bar.jsx'
import { StatusLabel } from './status-label.jsx'
import { StatusPanel } from './status-panel.jsx'

/** Running work, above the tabs. Without `fraction` it has no bar. `onPress` opens the work's screen. */
export function CompactStatusPanel ({ text, fraction, onPress, onCancel }) {
  const { t } = useTranslation()
  const hasProgress = typeof fraction === 'number'
  const Container = onPress ? Touchable : View
  // VoiceOver does not reach a progress bar inside a button.
  const accessibilityValue = hasProgress ? { text: formatPercent(fraction) } : undefined
  return (
    <StatusPanel style={styles.panel}>
      <Container {...(onPress && { onPress, 'aria-label': text, accessibilityValue })} style={styles.content}>
        <View style={styles.summary}>
          <StatusLabel text={text} color='text' numberOfLines={2} />
          {hasProgress && <Text variant='secondary'>{formatPercent(fraction)}</Text>}
          {!hasProgress && onPress && <Icon icon={ChevronUp} size={18} color='text' />}
        </View>
        {hasProgress && <ProgressBar fraction={fraction} label={text} />}
      </Container>
      {onCancel && <IconButton label={t('cancel')} icon={X} color='text' onPress={onCancel} />}
    </StatusPanel>
  )
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', padding: 0, gap: 0 },
  content: { flex: 1, justifyContent: 'center', gap: 6, paddingHorizontal: spacing.lg, paddingVertical: 11 },
  summary: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.md }
})
