import HardDrive from 'lucide-react-native/icons/hard-drive'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'
import { useDispatch, useSelector } from 'react-redux'

import { selectStartupErrorCode, startupRetried } from '#core/startup/index.js'
import { translateErrorCode } from '#locales/index.js'
import { Button } from '#views/components/button.jsx'
import { Logo } from '#views/components/logo.jsx'
import { StateView } from '#views/components/state-view.jsx'

/** Continues the launch screen while stored data loads, and explains when it can't be read. */
export function StartupPage () {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const errorCode = useSelector(selectStartupErrorCode)
  if (!errorCode) return <View style={styles.launch}><Logo /></View>

  const message = t('startup.failedMessage', { reason: translateErrorCode(errorCode) })
  return (
    <SafeAreaView style={styles.failure}>
      <StateView icon={HardDrive} title={t('startup.failedTitle')} message={message}>
        <Button variant='filled' label={t('tryAgain')} onPress={() => dispatch(startupRetried())} />
      </StateView>
    </SafeAreaView>
  )
}

const styles = StyleSheet.create({
  launch: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  failure: { flex: 1 }
})
