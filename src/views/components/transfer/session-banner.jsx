import Lock from 'lucide-react-native/icons/lock'
import Timer from 'lucide-react-native/icons/timer'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { sizes, spacing } from '#styles/metrics.js'
import { Chip } from '#views/components/status/chip.jsx'
import { PanelLabel, StatusPanel } from '#views/components/status/status-panel.jsx'
import { formatDuration } from '#views/format.js'
import { useAnnouncement } from '#views/hooks/use-announcement.js'
import { describeContent } from './describe-content.js'

/** The StatusPanel at the top of a session's screen. Its content lines up with the page's column. */
export function SessionBanner ({ label, isLive, children }) {
  useAnnouncement(label)
  return (
    <StatusPanel>
      <View style={styles.column}>
        <PanelLabel text={label} isLive={isLive} />
        {children}
      </View>
    </StatusPanel>
  )
}

export function SessionChips ({ content, passwordRequired = false, viewLimitSeconds }) {
  const { t } = useTranslation('send')
  return (
    <View style={styles.chips}>
      <Chip text={describeContent(content)} />
      {passwordRequired && <Chip icon={Lock} text={t('password.title')} />}
      {viewLimitSeconds !== null && <Chip icon={Timer} text={formatDuration(viewLimitSeconds)} />}
    </View>
  )
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: sizes.maxContentWidth - 2 * spacing.lg,
    alignSelf: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs
  },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm }
})
