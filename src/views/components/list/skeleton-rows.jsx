import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { sizes, spacing } from '#styles/metrics.js'
import { createUseStyles } from '#views/hooks/use-theme.js'

const TITLE_WIDTHS = ['45%', '62%', '38%', '70%', '52%', '58%']

/** Placeholder rows of a list that is loading. */
export function SkeletonRows () {
  const { t } = useTranslation()
  const styles = useStyles()
  return (
    <View accessible role='progressbar' aria-label={t('loading')} style={styles.list}>
      {TITLE_WIDTHS.map((width) => (
        <View key={width} style={styles.row}>
          <View style={styles.tile} />
          <View style={styles.lines}>
            <View style={[styles.title, { width }]} />
            <View style={styles.subtitle} />
          </View>
        </View>
      ))}
    </View>
  )
}

const useStyles = createUseStyles(({ colors }) => ({
  list: { flex: 1, overflow: 'hidden' },
  row: {
    height: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderBottomWidth: sizes.line,
    borderColor: colors.divider
  },
  tile: { width: sizes.tile, height: sizes.tile, backgroundColor: colors.divider },
  lines: { flex: 1, gap: spacing.sm },
  title: { height: spacing.md, backgroundColor: colors.divider },
  subtitle: { width: '28%', height: spacing.sm, backgroundColor: colors.divider }
}))
