import Check from 'lucide-react-native/icons/check'
import Eye from 'lucide-react-native/icons/eye'
import EyeOff from 'lucide-react-native/icons/eye-off'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { sizes } from '#styles/metrics.js'
import { IconButton } from '#views/components/button.jsx'
import { Icon } from '#views/components/icon.jsx'
import { TextField } from './text-field.jsx'

/** A TextField for a password. With `isConfirmed`, a check mark replaces the button that reveals it. */
export function PasswordField ({ isConfirmed = false, ...props }) {
  const { t } = useTranslation()
  const [isRevealed, setIsRevealed] = useState(false)
  const checkMark = <View style={styles.checkMark}><Icon icon={Check} color='success' /></View>
  const revealButton = (
    <IconButton
      label={t(isRevealed ? 'hidePassword' : 'showPassword')}
      icon={isRevealed ? EyeOff : Eye}
      onPress={() => setIsRevealed(!isRevealed)}
    />
  )
  const trailing = isConfirmed ? checkMark : revealButton
  return <TextField secureTextEntry={isConfirmed || !isRevealed} autoComplete='off' trailing={trailing} {...props} />
}

const styles = StyleSheet.create({
  checkMark: { width: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' }
})
