import { View } from 'react-native'

import { Text } from '#views/components/text.jsx'

export function Fingerprint ({ label, fingerprint, color }) {
  return (
    <View accessible>
      <Text variant='label' color='captionText'>{label}</Text>
      <Text selectable variant='secondary' color={color}>{fingerprint}</Text>
    </View>
  )
}
