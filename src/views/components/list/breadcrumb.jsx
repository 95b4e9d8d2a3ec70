import { Fragment, useRef } from 'react'
import { ScrollView, StyleSheet } from 'react-native'

import { sizes, spacing } from '#styles/metrics.js'
import { Text } from '#views/components/text.jsx'
import { Touchable } from '#views/components/touchable.jsx'

const MAX_SEGMENT_WIDTH = 180

/** `names` run from the root to the current directory, which stays in view. `onSelect` gets an ancestor's index. */
export function Breadcrumb ({ names, detail, onSelect }) {
  const scrollViewRef = useRef(null)
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {names.slice(0, -1).map((name, index) => (
        <Fragment key={index}>
          <Touchable role='link' onPress={() => onSelect(index)} style={styles.ancestor}>
            <Text variant='secondary' color='secondaryText' numberOfLines={1} style={styles.segment}>{name}</Text>
          </Touchable>
          <Text aria-hidden variant='secondary' color='captionText'>/</Text>
        </Fragment>
      ))}
      <Text variant='secondaryBold' numberOfLines={1} style={styles.segment}>{names.at(-1)}</Text>
      {Boolean(detail) && <Text variant='secondary' color='secondaryText'>· {detail}</Text>}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: { minHeight: sizes.touchTarget, alignItems: 'center', paddingLeft: spacing.xs },
  ancestor: { justifyContent: 'center' },
  segment: { maxWidth: MAX_SEGMENT_WIDTH, paddingHorizontal: spacing.sm }
})
