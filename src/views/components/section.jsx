import { Children, createContext, Fragment } from 'react'
import { View } from 'react-native'

import { sizes, spacing } from '#styles/metrics.js'
import { createUseStyles } from '#views/hooks/use-theme.js'
import { Text } from './text.jsx'

/** True inside a Section, which draws the dividers between its rows. */
export const SectionContext = createContext(false)

/** Part of the top border. Only its lower half has `borderStyle`, which centers the line on the title at any text size. */
function BorderSegment ({ style, borderStyle }) {
  const styles = useStyles()
  return (
    <View style={style}>
      <View style={styles.half} />
      <View style={[styles.half, borderStyle]} />
    </View>
  )
}

/** A framed group, with `title` and `detail` set into its top line. Children are Rows or a SectionBody. */
export function Section ({ title, detail, children }) {
  const styles = useStyles()
  return (
    <View>
      <View style={styles.legend}>
        <BorderSegment style={styles.corner} borderStyle={styles.startCorner} />
        <Text role='heading' variant='label' color='captionText' style={styles.legendText}>{title}</Text>
        <BorderSegment style={styles.topLine} borderStyle={styles.line} />
        {Boolean(detail) && <Text variant='label' color='captionText' style={styles.legendText}>{detail}</Text>}
        <BorderSegment style={styles.corner} borderStyle={styles.endCorner} />
      </View>
      <View style={styles.frame}>
        <SectionContext value>
          {Children.toArray(children).map((child, index) => (
            <Fragment key={child.key}>
              {index > 0 && <Divider />}
              {child}
            </Fragment>
          ))}
        </SectionContext>
      </View>
    </View>
  )
}

/** Padded content of a Section, such as fields and notices. */
export function SectionBody ({ children, style }) {
  return <View style={[useStyles().body, style]}>{children}</View>
}

export function SectionMessage ({ text }) {
  return <SectionBody><Text variant='secondary' color='secondaryText'>{text}</Text></SectionBody>
}

export function Divider () {
  return <View style={useStyles().divider} />
}

const useStyles = createUseStyles(({ colors }) => {
  const line = { borderTopWidth: sizes.line, borderColor: colors.border }
  return {
    legend: { flexDirection: 'row', zIndex: 1 },
    legendText: { flexShrink: 1, paddingHorizontal: spacing.xs },
    corner: { width: spacing.sm + sizes.line },
    topLine: { flexGrow: 1, minWidth: spacing.sm },
    half: { flex: 1 },
    line,
    startCorner: { ...line, borderLeftWidth: sizes.line },
    endCorner: { ...line, borderRightWidth: sizes.line },
    frame: { marginTop: -spacing.xs, borderWidth: sizes.line, borderTopWidth: 0, borderColor: colors.border },
    body: { padding: spacing.md, gap: spacing.md },
    divider: { height: sizes.line, backgroundColor: colors.divider }
  }
})
