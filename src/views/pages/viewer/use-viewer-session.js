import { useEffect, useRef, useState, useSyncExternalStore } from 'react'
import { useWindowDimensions } from 'react-native'

import { getContentPath } from '#core/library/index.js'
import { createViewerSession } from '#core/viewer/index.js'
import { useServices } from '#views/hooks/use-services.js'
import { useTheme } from '#views/hooks/use-theme.js'

/** One session for the component's life. It reaches its page through `webViewRef`, and keeps the page in the app's theme. */
export function useViewerSession ({ item, initialPosition, bottomPadding }) {
  const { fileSystem } = useServices()
  const { colors, colorScheme } = useTheme()
  const { fontScale } = useWindowDimensions()
  const webViewRef = useRef(null)
  const [session] = useState(() => createViewerSession({
    fileSystem,
    item,
    initialPosition,
    path: getContentPath(fileSystem, item),
    postMessage: (text) => webViewRef.current?.postMessage(text)
  }))

  useEffect(() => {
    session.setAppearance({ colors, colorScheme, fontScale, bottomPadding })
  }, [session, colors, colorScheme, fontScale, bottomPadding])

  return { session, webViewRef, state: useSyncExternalStore(session.subscribe, session.getState) }
}
