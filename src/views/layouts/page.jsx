import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { pageColumn } from '#styles/columns.js'
import { sizes, spacing } from '#styles/metrics.js'
import { IconButton } from '#views/components/button.jsx'
import { Text } from '#views/components/text.jsx'
import { BottomControls } from '#views/components/toast-placement.jsx'
import { usePage } from '#views/hooks/use-page.js'
import { useBottomInset, useHiddenTabBar } from '#views/hooks/use-shell.js'
import { createUseStyles } from '#views/hooks/use-theme.js'

/**
 * The frame of every screen.
 * @param {object} props
 * @param {string | JSX.Element} props.title
 * @param {JSX.Element | null} [props.leading] Replaces the Back button of a page that has one.
 * @param {JSX.Element} [props.actions] IconButtons.
 * @param {JSX.Element} [props.primaryAction] A compact Button at the end of the header.
 * @param {JSX.Element} [props.footer] Buttons that stay at the bottom, above the keyboard.
 */
export function Page ({ title, leading, actions, primaryAction, footer, hidesTabBar = false, children }) {
  const { t } = useTranslation()
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const bottomInset = useBottomInset()
  const { goBack } = usePage()
  useHiddenTabBar(hidesTabBar)

  const backButton = goBack && <IconButton label={t('back')} icon={ChevronLeft} onPress={goBack} />
  const leadingButton = leading === undefined ? backButton : leading
  return (
    <View style={[styles.page, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        {leadingButton}
        <View style={[styles.title, !leadingButton && styles.firstTitle]}>
          {typeof title === 'string'
            ? <Text role='heading' variant='title' numberOfLines={1} adjustsFontSizeToFit>{title}</Text>
            : title}
        </View>
        {actions}
        {primaryAction && <View style={styles.primaryAction}>{primaryAction}</View>}
      </View>
      <View style={styles.body}>{children}</View>
      {footer && (
        <BottomControls style={[styles.footer, { paddingBottom: Math.max(bottomInset, spacing.md) }]}>
          <View style={styles.footerContent}>{footer}</View>
        </BottomControls>
      )}
    </View>
  )
}

/** A Page's scrolling column of Sections. `header`, such as a StatusPanel, spans the full width above them. */
export function PageContent ({ header, children }) {
  const styles = useStyles()
  const bottomInset = useBottomInset()
  return (
    <ScrollView keyboardShouldPersistTaps='handled' contentContainerStyle={{ paddingBottom: bottomInset }}>
      {header}
      <View style={styles.content}>{children}</View>
    </ScrollView>
  )
}

const useStyles = createUseStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.background },
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderBottomWidth: sizes.line,
    borderColor: colors.divider
  },
  title: { flex: 1 },
  firstTitle: { paddingLeft: spacing.md },
  primaryAction: { marginLeft: spacing.xs, marginRight: spacing.md },
  body: { flex: 1 },
  content: { ...pageColumn, paddingVertical: spacing.lg, gap: spacing.lg },
  footer: { paddingTop: spacing.md, borderTopWidth: sizes.line, borderColor: colors.divider },
  footerContent: { ...pageColumn, gap: spacing.sm }
}))
