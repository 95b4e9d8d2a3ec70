import { createContext, useContext } from 'react'
import { Animated, Pressable, StyleSheet, View } from 'react-native'

import { useToastsAtTop } from '#views/components/toast-placement.jsx'
import { useBackButton } from '#views/hooks/use-back-button.js'
import { useEntranceProgress } from '#views/hooks/use-motion.js'
import { createUseStyles } from '#views/hooks/use-theme.js'

const DismissContext = createContext(null)

/** Returns the function that animates the enclosing Overlay out and then calls its `onClose`. */
export function useOverlayDismissal () {
  return useContext(DismissContext)
}

/** The backdrop, motion and dismissal that Sheet and Dialog share. It goes inside a Portal, and `onClose` must unmount it. */
export function Overlay ({ label, durationMs, layoutStyle, getSurfaceStyle, closesOnBackdrop = false, onClose, children }) {
  const styles = useStyles()
  const [progress, animateTo] = useEntranceProgress(durationMs)
  const dismissOverlay = () => animateTo(0, onClose)
  useBackButton(dismissOverlay)
  useToastsAtTop()

  return (
    <View style={[styles.layout, layoutStyle]}>
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop, { opacity: progress }]}>
        {closesOnBackdrop && <Pressable tabIndex={-1} onPress={dismissOverlay} style={StyleSheet.absoluteFill} />}
      </Animated.View>
      <Animated.View
        role='dialog'
        aria-modal
        aria-label={label}
        onAccessibilityEscape={dismissOverlay}
        style={[styles.surface, getSurfaceStyle(progress)]}
      >
        <DismissContext value={dismissOverlay}>{children}</DismissContext>
      </Animated.View>
    </View>
  )
}

const useStyles = createUseStyles(({ colors }) => ({
  layout: { flex: 1, alignItems: 'center', overflow: 'hidden' },
  backdrop: { backgroundColor: colors.backdrop },
  surface: { width: '100%', flexShrink: 1, backgroundColor: colors.overlayBackground, boxShadow: `0 8px 32px ${colors.shadow}` }
}))
