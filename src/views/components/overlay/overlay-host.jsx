// Sheets and dialogs render here, in the app's own window, so that the lock covers them too.
import { omit } from 'es-toolkit'
import { createContext, useContext, useId, useLayoutEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { usePage } from '#views/hooks/use-page.js'

const OverlayContext = createContext(null)

export function OverlayHost ({ children }) {
  const [overlaysById, setOverlaysById] = useState({})
  const overlays = Object.entries(overlaysById)
  return (
    <OverlayContext value={setOverlaysById}>
      <View aria-hidden={overlays.length > 0} collapsable={false} style={styles.content}>{children}</View>
      {overlays.map(([id, overlay], index) => (
        <View key={id} aria-hidden={index < overlays.length - 1} collapsable={false} style={StyleSheet.absoluteFill}>
          {overlay}
        </View>
      ))}
    </OverlayContext>
  )
}

function MountedPortal ({ children }) {
  const setOverlaysById = useContext(OverlayContext)
  const id = useId()
  useLayoutEffect(() => setOverlaysById((overlays) => ({ ...overlays, [id]: children })), [setOverlaysById, id, children])
  useLayoutEffect(() => () => setOverlaysById((overlays) => omit(overlays, [id])), [setOverlaysById, id])
  return null
}

/** Renders `children` in the OverlayHost while its page is focused. They see the app's contexts, not the page's. */
export function Portal ({ children }) {
  return usePage().isFocused && <MountedPortal>{children}</MountedPortal>
}

const styles = StyleSheet.create({
  content: { flex: 1 }
})
