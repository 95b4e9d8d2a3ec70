import { StyleSheet, View } from 'react-native'

import { spacing } from '#styles/metrics.js'
import { Text } from '#views/components/text.jsx'
import { useTheme } from '#views/hooks/use-theme.js'

const DOT_SIZE = 7

/** A dot and a word, such as "Ready", in the theme token `color`. */
export function StatusLabel ({ text, color = 'secondaryText', variant = 'secondary', ...props }) {
  const { colors } = useTheme()
  return (
    <View style={styles.label}>
      <View style={[styles.dot, { backgroundColor: colors[color] }]} />
      <Text variant={variant} color={color} style={styles.text} {...props}>{text}</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  label: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2 },
  text: { flexShrink: 1 }
})
