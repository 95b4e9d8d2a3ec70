import { KeyboardAvoidingView, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectIsLocked } from '#core/app-lock/index.js'
import { selectStartupStatus, StartupStatus } from '#core/startup/index.js'
import { OverlayHost } from '#views/components/overlay/overlay-host.jsx'
import { UnderLockContext } from '#views/hooks/use-is-under-lock.js'
import { createUseStyles } from '#views/hooks/use-theme.js'
import { LockPage } from '#views/pages/lock/lock-page.jsx'
import { StartupPage } from '#views/pages/startup/startup-page.jsx'
import { AppShell } from './app-shell.jsx'
import { Layer } from './layer.jsx'
import { ToastHost } from './toast-host.jsx'

/** Under the lock the app stays mounted, so its state survives, but nothing of it is displayed or focusable. */
function LockableApp () {
  const isLocked = useSelector(selectIsLocked)
  return (
    <ToastHost isHidden={isLocked}>
      <Layer isHidden={isLocked}>
        <UnderLockContext value={isLocked}>
          <OverlayHost><AppShell /></OverlayHost>
        </UnderLockContext>
      </Layer>
      {isLocked && <LockPage />}
    </ToastHost>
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
  fill: { flex: 1, backgroundColor: colors.background }
}))
