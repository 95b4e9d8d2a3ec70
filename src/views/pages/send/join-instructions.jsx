import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectIpAddress } from '#core/connectivity/index.js'
import { createJoinLink, formatAddress } from '#core/receive-session/index.js'
import { spacing } from '#styles/metrics.js'
import { SectionBody, SectionMessage } from '#views/components/section.jsx'
import { Text } from '#views/components/text.jsx'
import { useLayout } from '#views/hooks/use-layout.js'
import { QrCode } from './qr-code.jsx'

/** How a device joins when it does not list the session: by QR code or address, where the transport has one. */
export function JoinInstructions ({ session: { transport, port } }) {
  const { t } = useTranslation('send')
  const { isNarrow } = useLayout()
  const host = useSelector(selectIpAddress)
  if (!host || !port) return <SectionMessage text={t(`join.${transport}`)} />
  return (
    <SectionBody style={!isNarrow && styles.row}>
      <QrCode text={createJoinLink({ host, port })} label={t('join.qrCode')} />
      <View style={styles.texts}>
        <Text variant='secondary' color='secondaryText'>{t('join.scan')}</Text>
        <Text selectable variant='secondaryBold'>{formatAddress({ host, port })}</Text>
      </View>
    </SectionBody>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { flexShrink: 1, gap: spacing.sm }
})
