import { useTranslation } from 'react-i18next'
import { ScrollView, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useSelector } from 'react-redux'

import { selectIsWifiConnected } from '#core/connectivity/index.js'
import { selectSettings } from '#core/settings/index.js'
import { sizes, spacing } from '#styles/metrics.js'
import { Icon } from '#views/components/icon.jsx'
import { Identicon } from '#views/components/identicon.jsx'
import { StatusLabel } from '#views/components/status/status-label.jsx'
import { Text } from '#views/components/text.jsx'
import { Touchable } from '#views/components/touchable.jsx'
import { createUseStyles } from '#views/hooks/use-theme.js'
import { BarButton } from './bottom-bar.jsx'

// Below this width the list and the viewer need the room, so the sidebar shows as a rail.
const MIN_EXPANDED_WINDOW_WIDTH = 1024

function DeviceSummary () {
  const { t } = useTranslation()
  const styles = useStyles()
  const { deviceName } = useSelector(selectSettings)
  const isWifiConnected = useSelector(selectIsWifiConnected)
  return (
    <View accessible style={styles.device}>
      <Identicon name={deviceName} />
      <View style={styles.deviceTexts}>
        <Text variant='secondary' numberOfLines={1}>{deviceName}</Text>
        <StatusLabel
          text={t(isWifiConnected ? 'network.onWifi' : 'network.noWifi')}
          color={isWifiConnected ? 'success' : 'captionText'}
        />
      </View>
    </View>
  )
}

function ExpandedTab ({ label, icon, isSelected, style, ...props }) {
  const color = isSelected ? 'selection' : 'secondaryText'
  return (
    <Touchable style={[useStyles().expandedTab, style]} {...props}>
      <Icon icon={icon} color={color} />
      <Text variant={isSelected ? 'bodyBold' : 'body'} color={color}>{label}</Text>
    </Touchable>
  )
}

export function Sidebar ({ tabs }) {
  const { t } = useTranslation()
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const { width, fontScale } = useWindowDimensions()
  const isExpanded = width / fontScale >= MIN_EXPANDED_WINDOW_WIDTH
  const Tab = isExpanded ? ExpandedTab : BarButton
  return (
    <View style={[styles.sidebar, { paddingTop: insets.top, paddingBottom: insets.bottom, paddingLeft: insets.left }]}>
      <View style={isExpanded ? styles.expanded : styles.rail}>
        {isExpanded && <Text variant='title' style={styles.appName}>{t('appName')}</Text>}
        <ScrollView role='tablist'>
          {tabs.map((tab) => (
            <Tab
              key={tab.label}
              role='tab'
              aria-selected={tab.isSelected}
              style={tab.isSelected && styles.selectedTab}
              {...tab}
            />
          ))}
        </ScrollView>
        {isExpanded && <DeviceSummary />}
      </View>
    </View>
  )
}

const useStyles = createUseStyles(({ colors }) => ({
  sidebar: { borderRightWidth: sizes.line, borderColor: colors.border, backgroundColor: colors.navigationBackground },
  expanded: { flex: 1, width: 200 },
  rail: { flex: 1, width: 76 },
  appName: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: 20 },
  expandedTab: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg
  },
  selectedTab: { backgroundColor: colors.background },
  device: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: spacing.lg },
  deviceTexts: { flex: 1 }
}))
