import { KeyboardAvoidingView, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectIsLocked } from '#core/app-lock/index.js'
import { selectStartupStatus, StartupStatus } from '#core/startup/index.js'
import { OverlayHost } from '#views/components/overlay/overlay-host.jsx'
import { createUseStyles } from '#views/hooks/use-theme.js'
import { LockPage } from '#views/pages/lock/lock-page.jsx'
import { StartupPage } from '#views/pages/startup/startup-page.jsx'
import { AppShell } from './app-shell.jsx'
import { ToastHost } from './toast-host.jsx'

/** Under the lock the app stays mounted, so its state survives, but nothing of it is displayed or focusable. */
function LockableApp () {
  const styles = useStyles()
  const isLocked = useSelector(selectIsLocked)
  return (
    <>
      <View aria-hidden={isLocked} collapsable={false} style={isLocked ? styles.hidden : styles.fill}>
        <OverlayHost><AppShell /></OverlayHost>
      </View>
      {isLocked ? <LockPage /> : <ToastHost />}
    </>
  )
}

export function RootLayout () {
  const styles = useStyles()
  const isReady = useSelector(selectStartupStatus) === StartupStatus.READY
  return (
    <KeyboardAvoidingView behavior='padding' style={styles.fill}>
      <View style={styles.fill}>{isReady ? <LockableApp /> : <StartupPage />}</View>
    </KeyboardAvoidingView>
  )
}

const useStyles = createUseStyles(({ colors }) => ({
  fill: { flex: 1, backgroundColor: colors.background },
  hidden: { display: 'none' }
}))
