import { Animated, Pressable, StyleSheet, View } from 'react-native'

import { useBackButton } from '#views/hooks/use-back-button.js'
import { useEntranceProgress } from '#views/hooks/use-motion.js'
import { createUseStyles } from '#views/hooks/use-theme.js'
import { Portal } from './overlay-host.jsx'

function AnimatedOverlay ({ label, durationMs, layoutStyle, getSurfaceStyle, closesOnBackdrop = false, onClose, children }) {
  const styles = useStyles()
  const [progress, animateTo] = useEntranceProgress(durationMs)
  const dismissOverlay = () => animateTo(0, onClose)
  useBackButton(dismissOverlay)

  return (
    <View style={[styles.layout, layoutStyle]}>
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop, { opacity: progress }]}>
        {closesOnBackdrop && <Pressable tabIndex={-1} onPress={dismissOverlay} style={StyleSheet.absoluteFill} />}
      </Animated.View>
      <Animated.View role='dialog' aria-modal aria-label={label} onAccessibilityEscape={dismissOverlay} style={[styles.surface, getSurfaceStyle(progress)]}>
        {children}
      </Animated.View>
    </View>
  )
}

/** The backdrop, motion and dismissal that Sheet and Dialog share. `onClose` must unmount it. */
export function Overlay (props) {
  return <Portal><AnimatedOverlay {...props} /></Portal>
}

const useStyles = createUseStyles(({ colors }) => ({
  layout: { flex: 1, alignItems: 'center', overflow: 'hidden' },
  backdrop: { backgroundColor: colors.backdrop },
  surface: { width: '100%', flexShrink: 1, backgroundColor: colors.overlayBackground, boxShadow: `0 8px 32px ${colors.shadow}` }
}))
