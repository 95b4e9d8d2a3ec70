import { Children } from 'react'
import { ActivityIndicator, View } from 'react-native'

import { opacities, sizes, spacing } from '#styles/metrics.js'
import { createUseStyles, useTheme } from '#views/hooks/use-theme.js'
import { Icon } from './icon.jsx'
import { Text } from './text.jsx'
import { Touchable } from './touchable.jsx'

const LABEL_COLORS = { filled: 'onAccent', outlined: 'text' }

/**
 * `variant` is "outlined" or "filled"; a screen has at most one filled button.
 * `isCompact` is for headers and rows. A button that `isBusy` shows a spinner and ignores presses.
 */
export function Button ({ label, variant = 'outlined', isCompact = false, isBusy = false, disabled = false, onPress, ...props }) {
  const styles = useStyles()
  const { colors } = useTheme()
  const effectiveVariant = disabled ? 'outlined' : variant
  const labelColor = LABEL_COLORS[effectiveVariant]
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={isBusy ? undefined : onPress}
      style={styles.target}
      pressedStyle={styles.pressed}
      {...props}
    >
      {({ pressed }) => (
        <View style={[styles.frame, isCompact && styles.compactFrame, pressed && styles.pressedFrame, styles[effectiveVariant]]}>
          {isBusy && <ActivityIndicator aria-hidden size='small' color={colors[labelColor]} />}
          <Text variant='button' color={labelColor} style={styles.label}>{label}</Text>
        </View>
      )}
    </Touchable>
  )
}

/** A button without a frame, for toolbars and secondary actions. `icon` follows the label. */
export function TextButton ({ label, icon, color = 'text', ...props }) {
  const styles = useStyles()
  return (
    <Touchable aria-label={label} style={styles.textButton} {...props}>
      <Text variant='label' color={color} style={styles.label}>{label}</Text>
      {icon && <Icon icon={icon} size={14} color={color} />}
    </Touchable>
  )
}

export function IconButton ({ label, icon, color, ...props }) {
  return (
    <Touchable aria-label={label} style={useStyles().iconButton} {...props}>
      <Icon icon={icon} color={color} />
    </Touchable>
  )
}

/** Puts buttons side by side, and stacks them when their labels don't fit. */
export function ButtonRow ({ children }) {
  const styles = useStyles()
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.rowCell}>{child}</View>)}
    </View>
  )
}

const useStyles = createUseStyles(({ colors }) => ({
  target: { justifyContent: 'center' },
  pressed: { opacity: opacities.pressed },
  frame: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderWidth: sizes.line
  },
  compactFrame: { minHeight: 34, paddingHorizontal: spacing.md },
  pressedFrame: { backgroundColor: colors.pressedBackground },
  filled: { backgroundColor: colors.accent, borderColor: colors.accent },
  outlined: { borderColor: colors.controlBorder },
  label: { flexShrink: 1, textAlign: 'center' },
  textButton: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md
  },
  iconButton: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  rowCell: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' }
}))
