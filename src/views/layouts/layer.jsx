import { Animated, StyleSheet } from 'react-native'

/**
 * Fills its parent. While `isHidden` it cannot be seen, touched or read aloud, but it keeps its layout:
 * under `display: 'none'` iOS drops scroll positions, and FlashList measures its rows as 0 and mounts them all.
 */
export function Layer ({ isHidden, style, ...props }) {
  return (
    <Animated.View
      aria-hidden={isHidden}
      collapsable={false}
      testID={isHidden ? 'hidden-layer' : undefined}
      style={[StyleSheet.absoluteFill, isHidden && styles.hidden, style]}
      {...props}
    />
  )
}

const styles = StyleSheet.create({
  hidden: { opacity: 0, pointerEvents: 'none' }
})
