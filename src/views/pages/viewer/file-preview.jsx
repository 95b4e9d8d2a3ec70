import { useImperativeHandle } from 'react'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectIsLocked } from '#core/app-lock/index.js'
import { ViewerStatus } from '#core/viewer/index.js'
import { PreviewKind } from '#shared/viewer-messages.js'
import { sizes, spacing } from '#styles/metrics.js'
import { BottomControls } from '#views/components/toast-placement.jsx'
import { usePage } from '#views/hooks/use-page.js'
import { useServices } from '#views/hooks/use-services.js'
import { createUseStyles } from '#views/hooks/use-theme.js'
import { EncodingMenu, EncodingNotice } from './encoding-menu.jsx'
import { PageIndicator } from './page-indicator.jsx'
import { PageSkeleton } from './page-skeleton.jsx'
import { PasswordPrompt } from './password-prompt.jsx'
import { PreviewFailure } from './preview-failure.jsx'
import { useViewerSession } from './use-viewer-session.js'

/** The content of `item` in the viewer page, with the controls and states that lie over it. `sessionRef` receives its session. */
export function FilePreview ({ item, initialPosition, sessionRef, bottomInset, onClose }) {
  const styles = useStyles()
  const { ViewerWebView } = useServices()
  const controlOffset = Math.max(bottomInset, spacing.sm)
  const { session, state, webViewRef } = useViewerSession({ item, initialPosition, bottomPadding: controlOffset + sizes.header })
  const { goToPage, resetStatus, setEncoding, submitPassword } = session
  useImperativeHandle(sessionRef, () => session, [session])

  // A hidden WebView would keep the document in memory, and may be destroyed anyway. The session restores a new one.
  const isLocked = useSelector(selectIsLocked)
  const isVisible = usePage().isFocused && !isLocked
  if (!isVisible) return null

  if (state.status === ViewerStatus.FAILED) {
    return <PreviewFailure item={item} errorCode={state.errorCode} onReload={resetStatus} onClose={onClose} />
  }

  const isRendered = state.status === ViewerStatus.RENDERED
  const hasEncodingChoice = isRendered && session.file.previewKind === PreviewKind.TEXT && state.bomEncoding === null
  return (
    <View style={styles.preview}>
      {hasEncodingChoice && state.hasInvalidBytes && <EncodingNotice encoding={state.encoding} />}
      <ViewerWebView
        ref={webViewRef}
        isTextSelectable={session.file.isTextSelectable}
        onMessage={session.handleMessage}
        onTerminated={session.handleTermination}
      />
      {state.status === ViewerStatus.LOADING && <View style={styles.overlay}><PageSkeleton /></View>}
      {state.status === ViewerStatus.PASSWORD_REQUIRED && (
        <View style={styles.overlay}>
          <PasswordPrompt isChecking={state.isCheckingPassword} isWrong={state.isPasswordWrong} onSubmit={submitPassword} />
        </View>
      )}
      <BottomControls style={[styles.controls, { paddingBottom: controlOffset }]}>
        {isRendered && state.pageCount > 1 && (
          <PageIndicator pageNumber={state.pageNumber} pageCount={state.pageCount} onPageChosen={goToPage} />
        )}
        {hasEncodingChoice && <EncodingMenu encoding={state.encoding} onChange={setEncoding} />}
      </BottomControls>
    </View>
  )
}

const useStyles = createUseStyles(({ colors }) => ({
  preview: { flex: 1, backgroundColor: colors.navigationBackground },
  overlay: { position: 'absolute', inset: 0, backgroundColor: colors.background },
  controls: { position: 'absolute', bottom: 0, alignSelf: 'center' }
}))
