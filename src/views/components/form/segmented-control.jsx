import { View } from 'react-native'

import { sizes, spacing } from '#styles/metrics.js'
import { Icon } from '#views/components/icon.jsx'
import { Text } from '#views/components/text.jsx'
import { Touchable } from '#views/components/touchable.jsx'
import { createUseStyles } from '#views/hooks/use-theme.js'

/** One choice among `options`, each `{ value, label, icon?, accessibilityLabel? }`. Segments wrap when they don't fit. */
export function SegmentedControl ({ label, options, value, onChange }) {
  const styles = useStyles()
  return (
    <View role='radiogroup' aria-label={label} style={styles.control}>
      {options.map((option) => {
        const isChecked = option.value === value
        const color = isChecked ? 'background' : 'secondaryText'
        return (
          <Touchable
            key={option.label}
            role='radio'
            aria-label={option.accessibilityLabel ?? option.label}
            aria-checked={isChecked}
            onPress={() => onChange(option.value)}
            style={[styles.segment, options.length === 2 && styles.half, isChecked && styles.checked]}
            pressedStyle={isChecked ? styles.checked : undefined}
          >
            {option.icon && <Icon icon={option.icon} size={17} color={color} />}
            <Text variant={isChecked ? 'secondaryBold' : 'secondary'} color={color}>{option.label}</Text>
          </Touchable>
        )
      })}
    </View>
  )
}

const useStyles = createUseStyles(({ colors }) => ({
  control: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    overflow: 'hidden',
    borderWidth: sizes.line,
    borderColor: colors.controlBorder
  },
  // The negative margins push the outermost dividers under the frame, however the segments wrap.
  segment: {
    flexGrow: 1,
    minHeight: sizes.touchTarget + sizes.line,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    marginLeft: -sizes.line,
    marginTop: -sizes.line,
    borderLeftWidth: sizes.line,
    borderTopWidth: sizes.line,
    borderColor: colors.border
  },
  half: { minWidth: '50%' },
  checked: { backgroundColor: colors.selection }
}))
