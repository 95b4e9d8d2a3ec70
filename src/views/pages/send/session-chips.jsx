import Lock from 'lucide-react-native/icons/lock'
import Timer from 'lucide-react-native/icons/timer'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { spacing } from '#styles/metrics.js'
import { Chip } from '#views/components/status/chip.jsx'
import { describeContent } from '#views/components/transfer/describe-content.js'
import { formatDuration } from '#views/format.js'

export function SessionChips ({ session }) {
  const { t } = useTranslation('send')
  return (
    <View style={styles.chips}>
      <Chip text={describeContent(session)} />
      {session.passwordRequired && <Chip icon={Lock} text={t('password.title')} />}
      {session.viewLimitSeconds !== null && <Chip icon={Timer} text={formatDuration(session.viewLimitSeconds)} />}
    </View>
  )
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm }
})
