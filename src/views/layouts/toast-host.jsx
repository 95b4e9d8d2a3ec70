import { useMemo } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useSelector } from 'react-redux'

import { selectToast } from '#core/toasts/index.js'
import { spacing } from '#styles/metrics.js'
import { ToastPlacementContext } from '#views/components/toast-placement.jsx'
import { useAccumulator } from '#views/hooks/use-accumulator.js'
import { Toast } from './toast.jsx'

/** Shows the current toast over `children`: above their BottomControls, or at the top while a sheet or dialog is open. */
export function ToastHost ({ isHidden, children }) {
  const insets = useSafeAreaInsets()
  const toast = useSelector(selectToast)
  const [bottomOffset, addBottomOffset] = useAccumulator()
  const [topRequestCount, addTopRequest] = useAccumulator()
  const placement = useMemo(() => ({ addBottomOffset, addTopRequest }), [addBottomOffset, addTopRequest])
  const position = topRequestCount > 0
    ? { top: insets.top + spacing.xs }
    : { bottom: Math.max(bottomOffset, insets.bottom) + spacing.md }
  return (
    <ToastPlacementContext value={placement}>
      {children}
      {toast && !isHidden && <View style={[styles.host, position]}><Toast toast={toast} /></View>}
    </ToastPlacementContext>
  )
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: spacing.lg, right: spacing.lg, alignItems: 'center', pointerEvents: 'box-none' }
})
