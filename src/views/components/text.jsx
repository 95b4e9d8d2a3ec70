import { Text as NativeText } from 'react-native'

import { getMaxFontScale, typography } from '#styles/typography.js'
import { useTheme } from '#views/hooks/use-theme.js'

/** `variant` is a key of `typography`, and `color` a theme token. */
export function Text ({ variant = 'body', color = 'text', style, ...props }) {
  const theme = useTheme()
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[typography[variant], theme.textGlow, { color: theme.colors[color] }, style]}
      {...props}
    />
  )
}
