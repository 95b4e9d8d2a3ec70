import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { sizes, spacing } from '#styles/metrics.js'
import { createUseStyles } from '#views/hooks/use-theme.js'

const LINE_WIDTHS = ['100%', '94%', '100%', '62%', 0, '100%', '88%', '97%', '41%']

export function PageSkeleton () {
  const { t } = useTranslation()
  const styles = useStyles()
  return (
    <View accessible role='progressbar' aria-label={t('loading')} style={styles.backdrop}>
      <View style={styles.page}>
        <View style={[styles.line, styles.heading]} />
        {LINE_WIDTHS.map((width, lineIndex) => <View key={lineIndex} style={[styles.line, { width }]} />)}
      </View>
    </View>
  )
}

const useStyles = createUseStyles(({ colors }) => ({
  backdrop: { flex: 1, overflow: 'hidden', padding: spacing.md - sizes.line, backgroundColor: colors.navigationBackground },
  page: {
    width: '100%',
    aspectRatio: Math.SQRT1_2,
    gap: spacing.md,
    padding: spacing.xxl,
    borderWidth: sizes.line,
    borderColor: colors.border,
    backgroundColor: colors.overlayBackground
  },
  line: { height: spacing.sm, backgroundColor: colors.divider },
  heading: { width: '58%', height: 20, marginBottom: spacing.md }
}))
