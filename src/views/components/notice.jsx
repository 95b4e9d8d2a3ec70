import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Info from 'lucide-react-native/icons/info'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { StyleSheet, View } from 'react-native'

import { spacing } from '#styles/metrics.js'
import { useTheme } from '#views/hooks/use-theme.js'
import { Icon } from './icon.jsx'
import { Text } from './text.jsx'

const TONES = {
  warning: { icon: TriangleAlert, color: 'warning', background: 'warningBackground' },
  error: { icon: CircleAlert, color: 'error', background: 'errorBackground' },
  info: { icon: Info, color: 'selection', background: 'selectionBackground' }
}

/** A tinted message. `tone` is "warning", "error" or "info". `children` go below the text. */
export function Notice ({ text, tone = 'warning', icon, children }) {
  const { colors } = useTheme()
  const { icon: toneIcon, color, background } = TONES[tone]
  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon icon={icon ?? toneIcon} size={17} color={color} />
      <View style={styles.content}>
        <Text role='alert' variant='secondary' color={color}>{text}</Text>
        {children}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: spacing.md, padding: spacing.md },
  content: { flex: 1, gap: spacing.sm }
})
