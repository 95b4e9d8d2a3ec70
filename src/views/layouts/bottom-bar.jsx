import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { sizes, spacing } from '#styles/metrics.js'
import { Icon } from '#views/components/icon.jsx'
import { Text } from '#views/components/text.jsx'
import { BottomControls } from '#views/components/toast-placement.jsx'
import { Touchable } from '#views/components/touchable.jsx'
import { useBottomInset, useHiddenTabBar } from '#views/hooks/use-shell.js'
import { createUseStyles } from '#views/hooks/use-theme.js'

/** An icon above its label. */
export function BarButton ({ label, icon, isSelected = false, style, ...props }) {
  const styles = useStyles()
  const color = isSelected ? 'selection' : 'secondaryText'
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...props}>
      <Icon icon={icon} color={color} />
      <Text variant={isSelected ? 'tabBold' : 'tab'} color={color} numberOfLines={1}>{label}</Text>
    </Touchable>
  )
}

export function TabBar ({ tabs }) {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  return (
    <View role='tablist' style={styles.bar}>
      {tabs.map((tab) => (
        <BarButton
          key={tab.label}
          role='tab'
          aria-selected={tab.isSelected}
          style={[styles.cell, tab.isSelected && styles.selectedTab, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
          {...tab}
        />
      ))}
    </View>
  )
}

/** Edit mode's `actions`, each `{ label, icon, onPress, disabled? }`, in place of the tabs. It is a Page's last child. */
export function ActionBar ({ actions }) {
  const styles = useStyles()
  const bottomInset = useBottomInset()
  useHiddenTabBar(true)
  return (
    <BottomControls role='toolbar' style={styles.bar}>
      {actions.filter(Boolean).map((action) => (
        <BarButton key={action.label} style={[styles.cell, { paddingBottom: Math.max(bottomInset, spacing.sm) }]} {...action} />
      ))}
    </BottomControls>
  )
}

const useStyles = createUseStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderTopWidth: sizes.line,
    borderColor: colors.border,
    backgroundColor: colors.navigationBackground
  },
  button: { alignItems: 'center', gap: spacing.xs, paddingVertical: 10 },
  cell: { flex: 1 },
  selectedTab: {
    marginHorizontal: -sizes.line,
    borderLeftWidth: sizes.line,
    borderRightWidth: sizes.line,
    borderColor: colors.border,
    backgroundColor: colors.background
  }
}))
