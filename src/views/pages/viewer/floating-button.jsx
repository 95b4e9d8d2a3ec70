import { View } from 'react-native'

import { opacities, sizes, spacing } from '#styles/metrics.js'
import { Icon } from '#views/components/icon.jsx'
import { Text } from '#views/components/text.jsx'
import { Touchable } from '#views/components/touchable.jsx'
import { createUseStyles } from '#views/hooks/use-theme.js'

/** The small framed control that floats over the bottom of a document. */
export function FloatingButton ({ text, icon, ...props }) {
  const styles = useStyles()
  return (
    <Touchable style={styles.target} pressedStyle={styles.pressed} {...props}>
      <View style={styles.frame}>
        <Text variant='secondary' color='secondaryText'>{text}</Text>
        {icon && <Icon icon={icon} size={14} />}
      </View>
    </Touchable>
  )
}

const useStyles = createUseStyles(({ colors }) => ({
  target: { justifyContent: 'center' },
  pressed: { opacity: opacities.pressed },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderWidth: sizes.line,
    borderColor: colors.controlBorder,
    backgroundColor: colors.overlayBackground
  }
}))
