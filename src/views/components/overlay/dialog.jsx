import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { durations, sizes, spacing } from '#styles/metrics.js'
import { Button, ButtonRow } from '#views/components/button.jsx'
import { Icon } from '#views/components/icon.jsx'
import { Text } from '#views/components/text.jsx'
import { createUseStyles } from '#views/hooks/use-theme.js'
import { Overlay } from './overlay.jsx'
import { Portal } from './overlay-host.jsx'

function DialogOverlay ({ icon, iconColor, title, message, onClose, children }) {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  return (
    <Overlay
      label={title}
      durationMs={durations.opacityMs}
      layoutStyle={[styles.layout, { paddingTop: insets.top + spacing.md, paddingBottom: insets.bottom + spacing.md }]}
      getSurfaceStyle={(progress) => [styles.surface, { opacity: progress }]}
      onClose={onClose}
    >
      <ScrollView style={styles.scrollView} contentContainerStyle={styles.content} keyboardShouldPersistTaps='handled'>
        {icon && <Icon icon={icon} size={32} color={iconColor} />}
        <Text role='heading' variant='title'>{title}</Text>
        {Boolean(message) && <Text color='secondaryText'>{message}</Text>}
        {children}
      </ScrollView>
    </Overlay>
  )
}

/** A centered prompt, shown while it is mounted. A tap beside it does nothing, so typed text is not lost. */
export function Dialog (props) {
  return <Portal><DialogOverlay {...props} /></Portal>
}

/** A Dialog that ends in Cancel and the button `confirmLabel`. `children`, such as fields, go above them. */
export function ConfirmDialog ({ confirmLabel, cancelLabel, isBusy, isConfirmDisabled, onConfirm, onClose, children, ...props }) {
  const { t } = useTranslation()
  return (
    <Dialog onClose={onClose} {...props}>
      {children}
      <ButtonRow>
        <Button label={cancelLabel ?? t('cancel')} onPress={onClose} />
        <Button variant='filled' label={confirmLabel} isBusy={isBusy} disabled={isConfirmDisabled} onPress={onConfirm} />
      </ButtonRow>
    </Dialog>
  )
}

const useStyles = createUseStyles(({ colors }) => ({
  layout: { justifyContent: 'center', paddingHorizontal: 20 },
  surface: { maxWidth: sizes.maxDialogWidth, borderWidth: sizes.line, borderColor: colors.border },
  scrollView: { flexGrow: 0 },
  content: { padding: 20, gap: spacing.lg }
}))
