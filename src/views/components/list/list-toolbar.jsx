import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { sizes, spacing } from '#styles/metrics.js'
import { TextButton } from '#views/components/button.jsx'
import { createUseStyles } from '#views/hooks/use-theme.js'

/** The line above a list: a Breadcrumb or SelectionButtons as `children`, and a SortButton as `trailing`. */
export function ListToolbar ({ children, trailing }) {
  const styles = useStyles()
  return (
    <View style={styles.toolbar}>
      <View style={styles.content}>{children}</View>
      {trailing}
    </View>
  )
}

export function SelectionButtons ({ onSelectAll, onDeselectAll }) {
  const { t } = useTranslation()
  return (
    <>
      <TextButton label={t('selectAll')} onPress={onSelectAll} />
      <TextButton label={t('deselectAll')} onPress={onDeselectAll} />
    </>
  )
}

const useStyles = createUseStyles(({ colors }) => ({
  toolbar: { flexDirection: 'row', paddingHorizontal: spacing.xs, borderBottomWidth: sizes.line, borderColor: colors.divider },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap' }
}))
