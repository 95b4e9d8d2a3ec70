import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'
import { matchPath, useLocation, useNavigate } from 'react-router-native'

import { selectServerTransfer, transferCancelled } from '#core/remote-browser/index.js'
import { spacing } from '#styles/metrics.js'
import { Button } from '#views/components/button.jsx'
import { CompactStatusPanel } from '#views/components/status/compact-status-panel.jsx'
import { PanelLabel, StatusPanel } from '#views/components/status/status-panel.jsx'
import { getProgressFraction } from '#views/components/transfer/progress-fraction.js'
import { ProgressSummary } from '#views/components/transfer/progress-summary.jsx'
import { getTabPath, Path } from '#views/paths.js'

// In a shorter window the full panel would leave too little of the list.
const MIN_FULL_PANEL_WINDOW_HEIGHT = 640

/** Returns the function that opens the Server tab where it was left, or undefined while that tab is open. */
function useServerTabOpener () {
  const navigate = useNavigate()
  const { pathname } = useLocation()
  const [lastPathname, setLastPathname] = useState(Path.SERVERS)
  const isTabOpen = getTabPath(pathname) === Path.SERVERS
  if (isTabOpen && pathname !== lastPathname) setLastPathname(pathname)
  return isTabOpen ? undefined : () => navigate(lastPathname)
}

/** The running download or upload: in full beneath the server list and the remote browser, and compact elsewhere. */
export function ServerActivity () {
  const { t } = useTranslation('servers')
  const dispatch = useDispatch()
  const openServerTab = useServerTabOpener()
  const { pathname } = useLocation()
  const { height, fontScale } = useWindowDimensions()
  const transfer = useSelector(selectServerTransfer)
  if (transfer === null) return null

  const { direction, fileCount, completedCount } = transfer
  const text = fileCount
    ? t(`${direction}.running`, { number: Math.min(completedCount + 1, fileCount), total: fileCount })
    : t(`${direction}.preparing`)
  const cancelTransfer = () => dispatch(transferCancelled())
  const isServerPageOpen = [Path.SERVERS, Path.REMOTE_BROWSER].some((path) => matchPath(path, pathname))

  if (!isServerPageOpen || height / fontScale < MIN_FULL_PANEL_WINDOW_HEIGHT) {
    return (
      <CompactStatusPanel
        text={text}
        fraction={getProgressFraction(transfer)}
        onPress={openServerTab}
        onCancel={cancelTransfer}
      />
    )
  }
  return (
    <StatusPanel style={styles.panel}>
      <View style={styles.heading}>
        <PanelLabel isLive text={text} />
        <Button isCompact label={t('cancel')} onPress={cancelTransfer} />
      </View>
      <ProgressSummary selectProgress={selectServerTransfer} isRunning />
    </StatusPanel>
  )
}

const styles = StyleSheet.create({
  panel: { paddingTop: spacing.sm, gap: 0 },
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.md }
})
