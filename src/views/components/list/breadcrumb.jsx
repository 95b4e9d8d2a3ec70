import { Fragment, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'

import { sizes, spacing } from '#styles/metrics.js'
import { Text } from '#views/components/text.jsx'
import { Touchable } from '#views/components/touchable.jsx'
import { useLayout } from '#views/hooks/use-layout.js'

const MAX_SEGMENT_WIDTH = 180

/** `names` run from the root to the current directory, which stays in view. `onSelect` gets an ancestor's index. */
export function Breadcrumb ({ names, itemCount, onSelect }) {
  const { t } = useTranslation()
  const { isNarrow } = useLayout()
  const scrollViewRef = useRef(null)
  const scrollToEnd = () => scrollViewRef.current?.scrollToEnd({ animated: false })
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={scrollToEnd}
      onLayout={scrollToEnd}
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
      {!isNarrow && itemCount > 0 && (
        <Text variant='secondary' color='secondaryText'>· {t('itemCount', { count: itemCount })}</Text>
      )}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: { minHeight: sizes.touchTarget, alignItems: 'center', paddingLeft: spacing.xs },
  ancestor: { justifyContent: 'center' },
  segment: { maxWidth: MAX_SEGMENT_WIDTH, paddingHorizontal: spacing.sm }
})
