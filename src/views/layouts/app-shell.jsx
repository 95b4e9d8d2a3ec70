import { useCallback, useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useIsKeyboardVisible } from '#views/hooks/use-is-keyboard-visible.js'
import { useLayout } from '#views/hooks/use-layout.js'
import { LibraryActivity } from '#views/pages/library/library-activity.jsx'
import { ReceiveActivity } from '#views/pages/receive/receive-activity.jsx'
import { SendActivity } from '#views/pages/send/send-activity.jsx'
import { ServerActivity } from '#views/pages/servers/server-activity.jsx'
import { TabBar } from './bottom-bar.jsx'
import { ShellContext } from './page.jsx'
import { PageStacks } from './page-stacks.jsx'
import { Sidebar } from './sidebar.jsx'
import { usePageStacks } from './use-page-stacks.js'
import { useTabs } from './use-tabs.js'

/** The pages, the panels of running work, and the tabs of a phone or the sidebar of a tablet. */
export function AppShell () {
  const insets = useSafeAreaInsets()
  const { isTablet } = useLayout()
  const isKeyboardVisible = useIsKeyboardVisible()
  const pageStacks = usePageStacks()
  const tabs = useTabs(pageStacks)

  const [hideRequestCount, setHideRequestCount] = useState(0)
  const hideTabBar = useCallback(() => {
    setHideRequestCount((count) => count + 1)
    return () => setHideRequestCount((count) => count - 1)
  }, [])

  const hasTabBar = !isTablet && !isKeyboardVisible && hideRequestCount === 0
  const bottomInset = hasTabBar || isKeyboardVisible ? 0 : insets.bottom
  const shell = useMemo(() => ({ hideTabBar, bottomInset }), [hideTabBar, bottomInset])

  return (
    <ShellContext value={shell}>
      <View style={[styles.shell, { paddingLeft: isTablet ? 0 : insets.left, paddingRight: insets.right }]}>
        {isTablet && <Sidebar tabs={tabs} />}
        <View style={styles.column}>
          <View style={styles.column}><PageStacks {...pageStacks} /></View>
          <LibraryActivity />
          <SendActivity />
          <ReceiveActivity />
          <ServerActivity />
          {hasTabBar && <TabBar tabs={tabs} />}
        </View>
      </View>
    </ShellContext>
  )
}

const styles = StyleSheet.create({
  shell: { flex: 1, flexDirection: 'row' },
  column: { flex: 1, overflow: 'hidden' }
})
