import { useId } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg'

import { sizes, spacing } from '#styles/metrics.js'
import { statusPanelTheme } from '#styles/themes.js'
import { Text } from '#views/components/text.jsx'
import { ThemeContext } from '#views/hooks/use-theme.js'
import { StatusLabel } from './status-label.jsx'

const { colors } = statusPanelTheme

/** The dark surface for whatever is happening now. Its children get the StatusPanel theme. */
export function StatusPanel ({ children, style }) {
  const gradientId = useId()
  return (
    <ThemeContext value={statusPanelTheme}>
      <View style={[styles.panel, style]}>
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Svg width='100%' height='100%' viewBox='0 0 100 100' preserveAspectRatio='none'>
            <Defs>
              <RadialGradient id={gradientId} cx='50%' cy='45%' r='65%'>
                <Stop offset={0} stopColor={colors.centerBackground} />
                <Stop offset={1} stopColor={colors.background} />
              </RadialGradient>
            </Defs>
            <Rect width={100} height={100} fill={`url(#${gradientId})`} />
          </Svg>
        </View>
        {children}
      </View>
    </ThemeContext>
  )
}

/** A heading inside a StatusPanel. A dot marks one that `isLive`, and "//" any other. */
export function PanelLabel ({ text, isLive = false }) {
  if (isLive) return <StatusLabel role='heading' variant='panelLabel' color='secondaryText' text={text} />
  return <Text role='heading' aria-label={text} variant='panelLabel' color='secondaryText'>{`// ${text}`}</Text>
}

const styles = StyleSheet.create({
  panel: {
    padding: spacing.lg,
    gap: spacing.sm,
    overflow: 'hidden',
    borderTopWidth: sizes.line,
    borderColor: colors.border,
    backgroundColor: colors.background
  }
})
