import { StyleSheet, View } from 'react-native'

import { panelColumn } from '#styles/columns.js'
import { spacing } from '#styles/metrics.js'
import { PanelLabel, StatusPanel } from '#views/components/status/status-panel.jsx'
import { useAnnouncement } from '#views/hooks/use-announcement.js'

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

const styles = StyleSheet.create({
  column: { ...panelColumn, gap: spacing.sm, paddingVertical: spacing.xs }
})
