import { StyleSheet, View } from 'react-native'

import { sizes, spacing } from '#styles/metrics.js'
import { Icon } from '#views/components/icon.jsx'
import { Text } from '#views/components/text.jsx'
import { useTheme } from '#views/hooks/use-theme.js'

/** A small framed fact. `color` and `borderColor` are theme tokens. */
export function Chip ({ text, icon, color = 'secondaryText', borderColor = 'border', ...props }) {
  const { colors } = useTheme()
  return (
    <View style={[styles.chip, { borderColor: colors[borderColor], backgroundColor: colors.background }]} {...props}>
      {icon && <Icon icon={icon} size={14} color={color} />}
      <Text variant='caption' color={color}>{text}</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderWidth: sizes.line
  }
})
