import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'
import { useDispatch } from 'react-redux'

import { unlockRequested } from '#core/app-lock/index.js'
import { sizes, spacing } from '#styles/metrics.js'
import { Button } from '#views/components/button.jsx'
import { PasswordField } from '#views/components/form/password-field.jsx'
import { Logo } from '#views/components/logo.jsx'
import { Text } from '#views/components/text.jsx'
import { BlockNotice } from './block-notice.jsx'
import { useLockRequest } from './use-lock-request.js'

export function LockPage () {
  const { t } = useTranslation('settings')
  const dispatch = useDispatch()
  const { isPending, isBlocked, errorText } = useLockRequest()
  const [password, setPassword] = useState('')

  function submitPassword () {
    if (password === '' || isPending) return
    dispatch(unlockRequested({ currentPassword: password }))
    setPassword('')
  }

  return (
    <SafeAreaView style={styles.page}>
      <ScrollView contentContainerStyle={styles.container} keyboardShouldPersistTaps='handled'>
        <View style={styles.content}>
          <Logo />
          <Text role='heading' variant='display' style={styles.appName}>{t('appName')}</Text>
          <Text color='secondaryText' style={styles.prompt}>{t('lock.prompt')}</Text>
          <PasswordField
            label={t('lock.password')}
            isLabelHidden
            value={password}
            error={errorText}
            readOnly={isBlocked}
            autoFocus
            enterKeyHint='go'
            submitBehavior='submit'
            onChangeText={setPassword}
            onSubmitEditing={submitPassword}
          />
          {isBlocked && <BlockNotice />}
          <Button
            variant='filled'
            label={t('lock.unlock')}
            isBusy={isPending}
            disabled={isBlocked || (password === '' && !isPending)}
            onPress={submitPassword}
          />
        </View>
      </ScrollView>
    </SafeAreaView>
  )
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xxl },
  content: { width: '100%', maxWidth: sizes.maxDialogWidth, gap: spacing.lg },
  appName: { marginTop: spacing.sm, textTransform: 'uppercase' },
  prompt: { marginBottom: spacing.sm }
})
