import { StatusBar, useColorScheme } from 'react-native'
import { useSelector } from 'react-redux'

import { Appearance, selectSettings } from '#core/settings/index.js'
import { darkTheme, lightTheme } from '#styles/themes.js'
import { ReducedMotionContext, useSystemReducedMotion } from '#views/hooks/use-motion.js'
import { ThemeContext } from '#views/hooks/use-theme.js'

export function AppearanceProvider ({ children }) {
  const { appearance } = useSelector(selectSettings)
  const systemAppearance = useColorScheme()
  const isMotionReduced = useSystemReducedMotion()
  const isDark = (appearance === Appearance.SYSTEM ? systemAppearance : appearance) === Appearance.DARK
  return (
    <ThemeContext value={isDark ? darkTheme : lightTheme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <ReducedMotionContext value={isMotionReduced}>{children}</ReducedMotionContext>
    </ThemeContext>
  )
}
