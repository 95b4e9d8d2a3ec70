import { Pressable } from 'react-native'

import { opacities, sizes } from '#styles/metrics.js'
import { useIsUnderLock } from '#views/hooks/use-is-under-lock.js'
import { createUseStyles } from '#views/hooks/use-theme.js'

/** The base of every control: a role, a 44 pt target, and a pressed and a disabled look. */
export function Touchable ({ role = 'button', disabled = false, style, pressedStyle, ...props }) {
  const styles = useStyles()
  // A hardware keyboard on Android reaches views that cannot be seen.
  const isUnderLock = useIsUnderLock()
  return (
    <Pressable
      role={role}
      disabled={disabled || isUnderLock}
      style={({ pressed }) => [styles.target, style, pressed && (pressedStyle ?? styles.pressed), disabled && styles.disabled]}
      {...props}
    />
  )
}

const useStyles = createUseStyles(({ colors }) => ({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  pressed: { backgroundColor: colors.pressedBackground },
  disabled: { opacity: opacities.disabled }
}))
