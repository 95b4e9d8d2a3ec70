import { useMemo, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useMatch } from 'react-router-native'

import { BottomControls } from '#views/components/toast-placement.jsx'
import { useAccumulator } from '#views/hooks/use-accumulator.js'
import { useIsKeyboardVisible } from '#views/hooks/use-is-keyboard-visible.js'
import { useLayout } from '#views/hooks/use-layout.js'
import { ShellContext } from '#views/hooks/use-shell.js'
import { Path } from '#views/paths.js'
import { ActivityPanels } from './activity-panels.jsx'
import { TabBar } from './bottom-bar.jsx'
import { PageStacks } from './page-stacks.jsx'
import { Sidebar } from './sidebar.jsx'
import { usePageStacks } from './use-page-stacks.js'
import { useTabs } from './use-tabs.js'

/** The pages, the panels of running work, and the tabs of a phone or the sidebar of a tablet. */
export function AppShell () {
  const insets = useSafeAreaInsets()
  const { isTablet } = useLayout()
  const isKeyboardVisible = useIsKeyboardVisible()
  const isViewerPageOpen = useMatch(Path.VIEWER) !== null
  const pageStacks = usePageStacks()
  const closeGuardRef = useRef(null)
  const tabs = useTabs({ ...pageStacks, closeGuardRef })
  const [hideRequestCount, hideTabBar] = useAccumulator()
  const [hasActivityPanel, setHasActivityPanel] = useState(false)

  const hasSidebar = isTablet && !isViewerPageOpen
  const hasTabBar = !isTablet && !isKeyboardVisible && hideRequestCount === 0
  const remainingInset = hasTabBar || isKeyboardVisible ? 0 : insets.bottom
  const bottomInset = hasActivityPanel ? 0 : remainingInset
  const shell = useMemo(() => ({ hideTabBar, bottomInset, closeGuardRef }), [hideTabBar, bottomInset])

  return (
    <ShellContext value={shell}>
      <View style={[styles.shell, { paddingLeft: hasSidebar ? 0 : insets.left, paddingRight: insets.right }]}>
        {hasSidebar && <Sidebar tabs={tabs} />}
        <View style={styles.column}>
          <View style={styles.column}><PageStacks {...pageStacks} /></View>
          <BottomControls>
            <ActivityPanels bottomInset={hasActivityPanel ? remainingInset : 0} onVisibilityChange={setHasActivityPanel} />
            {hasTabBar && <TabBar tabs={tabs} />}
          </BottomControls>
        </View>
      </View>
    </ShellContext>
  )
}

const styles = StyleSheet.create({
  shell: { flex: 1, flexDirection: 'row' },
  column: { flex: 1, overflow: 'hidden' }
})
