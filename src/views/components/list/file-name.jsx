import { Platform, StyleSheet, View } from 'react-native'

import { Text } from '#views/components/text.jsx'

const MAX_UNSPLIT_LENGTH = 24
const TAIL_LENGTH = 8

/** A name on one line that loses its middle. The end of a long name never shrinks, so its extension stays. */
export function FileName ({ name, variant, ...props }) {
  const characters = [...name]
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
