import X from 'lucide-react-native/icons/x'
import { useTranslation } from 'react-i18next'
import { ScrollView, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { durations, sizes, spacing } from '#styles/metrics.js'
import { IconButton } from '#views/components/button.jsx'
import { Text } from '#views/components/text.jsx'
import { createUseStyles } from '#views/hooks/use-theme.js'
import { Overlay, useOverlayDismissal } from './overlay.jsx'
import { Portal } from './overlay-host.jsx'

function CloseButton () {
  const { t } = useTranslation()
  const dismissOverlay = useOverlayDismissal()
  return <IconButton label={t('close')} icon={X} onPress={dismissOverlay} />
}

function SheetOverlay ({ title, header, headerAction, footer, listHeight, onClose, children }) {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const { height } = useWindowDimensions()

  function getSurfaceStyle (progress) {
    const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [height, 0] })
    return [styles.surface, { paddingBottom: insets.bottom, transform: [{ translateY }] }]
  }

  return (
    <Overlay
      label={title}
      durationMs={durations.positionMs}
      layoutStyle={[styles.layout, { paddingTop: insets.top + spacing.xl }]}
      getSurfaceStyle={getSurfaceStyle}
      closesOnBackdrop
      onClose={onClose}
    >
      <View style={styles.header}>
        <View style={styles.heading}>{header ?? <Text role='heading' variant='title'>{title}</Text>}</View>
        {headerAction ?? <CloseButton />}
      </View>
      {listHeight
        ? <View style={[styles.body, { height: listHeight }]}>{children}</View>
        : <ScrollView style={styles.body} keyboardShouldPersistTaps='handled'>{children}</ScrollView>}
      {footer && <View style={styles.footer}>{footer}</View>}
    </Overlay>
  )
}

/**
 * A bottom sheet, shown while it is mounted.
 * @param {object} props
 * @param {string} props.title The heading, or only the accessibility label when `header` replaces it.
 * @param {JSX.Element} [props.headerAction] Replaces the Close button.
 * @param {number} [props.listHeight] The preferred height of a virtualized list in `children`. Without it, they scroll.
 */
export function Sheet (props) {
  return <Portal><SheetOverlay {...props} /></Portal>
}

/** A Sheet's `header` for one file or device. `title` is a string or a FileName. */
export function SheetSubject ({ leading, title, subtitle }) {
  const styles = useStyles()
  return (
    <View style={styles.subject}>
      {leading}
      <View style={styles.subjectTexts}>
        {typeof title === 'string' ? <Text role='heading' variant='bodyBold' numberOfLines={2}>{title}</Text> : title}
        <Text variant='caption' color='captionText'>{subtitle}</Text>
      </View>
    </View>
  )
}

const useStyles = createUseStyles(({ colors }) => ({
  layout: { justifyContent: 'flex-end' },
  surface: { maxWidth: 560, borderTopWidth: sizes.line, borderColor: colors.border },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderBottomWidth: sizes.line,
    borderColor: colors.divider
  },
  heading: { flex: 1, paddingLeft: spacing.lg, paddingVertical: spacing.md },
  body: { flexGrow: 0, flexShrink: 1 },
  footer: { padding: spacing.lg, gap: spacing.md },
  subject: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xs },
  subjectTexts: { flex: 1 }
}))
