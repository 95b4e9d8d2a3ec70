import { View } from 'react-native'

import { sizes } from '#styles/metrics.js'
import { createUseStyles, useTheme } from '#views/hooks/use-theme.js'

/** `icon` is a lucide component, and `color` a theme token. Icons are decorative: their control has the label. */
export function Icon ({ icon: LucideIcon, size = 20, color = 'secondaryText' }) {
  const theme = useTheme()
  return <View aria-hidden><LucideIcon size={size} color={theme.colors[color]} strokeWidth={1.5} /></View>
}

/** The framed square at the start of a row. */
export function Tile ({ children }) {
  return <View aria-hidden style={useStyles().tile}>{children}</View>
}

const useStyles = createUseStyles(({ colors }) => ({
  tile: {
    width: sizes.tile,
    height: sizes.tile,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: sizes.line,
    borderColor: colors.border,
    backgroundColor: colors.navigationBackground
  }
}))
