import Check from 'lucide-react-native/icons/check'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { useContext } from 'react'
import { View } from 'react-native'

import { sizes, spacing } from '#styles/metrics.js'
import { Icon } from '#views/components/icon.jsx'
import { SectionContext } from '#views/components/section.jsx'
import { Text } from '#views/components/text.jsx'
import { Touchable } from '#views/components/touchable.jsx'
import { createUseStyles } from '#views/hooks/use-theme.js'

function Checkbox ({ isChecked }) {
  const styles = useStyles()
  return (
    <View style={[styles.checkbox, isChecked && styles.checkedBox]}>
      {isChecked && <Icon icon={Check} size={16} color='background' />}
    </View>
  )
}

/**
 * One line of a list or a Section. Other props go to its Touchable.
 * @param {object} props
 * @param {string | JSX.Element} props.title
 * @param {string | JSX.Element} [props.value] Shown at the end, or below the title when both don't fit.
 * @param {JSX.Element} [props.trailing] Decoration at the end, inside the pressable area.
 * @param {JSX.Element} [props.accessory] A control of its own, beside the pressable area.
 * @param {boolean} [props.isChecked] When defined, the row is a checkbox.
 */
export function Row ({
  leading, title, subtitle, value, trailing, accessory, hasChevron, isChecked, isHighlighted, style, ...props
}) {
  const styles = useStyles()
  const isInSection = useContext(SectionContext)
  const isCheckbox = isChecked !== undefined
  const Container = props.onPress ? Touchable : View
  return (
    <View style={[styles.row, !isInSection && styles.listRow, (isChecked || isHighlighted) && styles.highlighted]}>
      <Container
        accessible
        {...(isCheckbox && { role: 'checkbox', 'aria-checked': isChecked })}
        {...props}
        style={[
          styles.content,
          isInSection && styles.sectionContent,
          leading && styles.contentWithLeading,
          accessory && styles.contentWithAccessory,
          style
        ]}
      >
        {isCheckbox && <Checkbox isChecked={isChecked} />}
        {leading}
        <View style={styles.texts}>
          <View style={styles.titles}>
            {typeof title === 'string' ? <Text numberOfLines={2}>{title}</Text> : title}
            {Boolean(subtitle) && <Text variant='caption' color='captionText' numberOfLines={3}>{subtitle}</Text>}
          </View>
          {typeof value === 'string' ? <Text variant='secondary' color='secondaryText'>{value}</Text> : value}
        </View>
        {trailing}
        {hasChevron && <Icon icon={ChevronRight} size={16} />}
      </Container>
      {accessory && <View style={styles.accessory}>{accessory}</View>}
    </View>
  )
}

const useStyles = createUseStyles(({ colors }) => ({
  row: { flexDirection: 'row' },
  listRow: { borderBottomWidth: sizes.line, borderColor: colors.divider },
  highlighted: { backgroundColor: colors.selectionBackground },
  content: {
    flex: 1,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm
  },
  sectionContent: { paddingHorizontal: spacing.md },
  contentWithLeading: { minHeight: sizes.row - sizes.line },
  contentWithAccessory: { paddingRight: spacing.xs },
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  titles: { flexGrow: 1, maxWidth: '100%', gap: sizes.line },
  accessory: { justifyContent: 'center', paddingRight: spacing.xs },
  checkbox: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: sizes.line,
    borderColor: colors.controlBorder
  },
  checkedBox: { backgroundColor: colors.selection, borderColor: colors.selection }
}))
