import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native'

import { Text } from '#views/components/text.jsx'

const MAX_UNSPLIT_LENGTH = 24
const TAIL_LENGTH = 8
const MIN_WRAPPING_FONT_SCALE = 1.5
const MAX_WRAPPED_LENGTH = 32

function shortenName (characters) {
  if (characters.length <= MAX_WRAPPED_LENGTH) return characters.join('')
  return [...characters.slice(0, MAX_WRAPPED_LENGTH - TAIL_LENGTH - 1), '…', ...characters.slice(-TAIL_LENGTH)].join('')
}

/**
 * A name that is truncated in the middle, so that its extension stays visible.
 * It has one line, except with large text, where it wraps unless `isSingleLine`.
 */
export function FileName ({ name, variant, isSingleLine = false, ...props }) {
  const { fontScale } = useWindowDimensions()
  const characters = [...name]
  if (fontScale >= MIN_WRAPPING_FONT_SCALE && !isSingleLine) {
    return <Text aria-label={name} variant={variant} {...props}>{shortenName(characters)}</Text>
  }
  if (characters.length <= MAX_UNSPLIT_LENGTH) {
    return <Text variant={variant} numberOfLines={1} ellipsizeMode='middle' {...props}>{name}</Text>
  }
  // As with Text, only iOS needs `accessible`. TalkBack would leave a focusable child out of its row's announcement.
  return (
    <View accessible={Platform.OS === 'ios'} collapsable={false} aria-label={name} style={styles.name} {...props}>
      <Text variant={variant} numberOfLines={1} style={styles.head}>{characters.slice(0, -TAIL_LENGTH).join('')}</Text>
      <Text variant={variant} style={styles.tail}>{characters.slice(-TAIL_LENGTH).join('')}</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  name: { flexDirection: 'row' },
  head: { flexShrink: 1 },
  tail: { flexShrink: 0 }
})
