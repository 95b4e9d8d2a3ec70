import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { TransportKind } from '#core/connectivity/index.js'
import {
  addressPromptOpened,
  receiveSessionClosed,
  selectDiscoveryErrorCode,
  selectNearbySessions
} from '#core/receive-session/index.js'
import { pageColumn } from '#styles/columns.js'
import { spacing } from '#styles/metrics.js'
import { Button, TextButton } from '#views/components/button.jsx'
import { DeviceNameNotice } from '#views/components/device-name-notice.jsx'
import { Tile } from '#views/components/icon.jsx'
import { Row } from '#views/components/list/row.jsx'
import { Section } from '#views/components/section.jsx'
import { StateView } from '#views/components/state-view.jsx'
import { TransportPicker } from '#views/components/transfer/transport-picker.jsx'
import { useTransportProblem } from '#views/components/transfer/use-transport-problem.js'
import { useTheme } from '#views/hooks/use-theme.js'
import { PageContent } from '#views/layouts/page.jsx'
import { DiscoveryPanel } from './discovery-panel.jsx'
import { NearbySection } from './nearby-section.jsx'

function JoiningSection ({ senderName }) {
  const { t } = useTranslation('receive')
  const dispatch = useDispatch()
  const { colors } = useTheme()
  return (
    <Section title={t('joining')}>
      <Row
        leading={<Tile><ActivityIndicator color={colors.secondaryText} /></Tile>}
        title={senderName}
        accessory={<TextButton label={t('cancel')} onPress={() => dispatch(receiveSessionClosed())} />}
      />
    </Section>
  )
}

/** The Receive page until an offer is accepted. `session` is the join in progress, if any. */
export function DiscoveryView ({ session, transport, onTransportChange }) {
  const { t } = useTranslation('receive')
  const dispatch = useDispatch()
  const nearbySessions = useSelector(selectNearbySessions)
  const errorCode = useSelector(selectDiscoveryErrorCode)
  const problem = useTransportProblem(transport, errorCode)
  const isWifi = transport === TransportKind.WIFI
  const openAddressPrompt = () => dispatch(addressPromptOpened())
  const picker = <TransportPicker label={t('transportLabel')} value={transport} onChange={onTransportChange} />

  if (session) {
    return (
      <PageContent header={<DiscoveryPanel label={t('connecting')} sessionCount={1} />}>
        <JoiningSection senderName={session.senderName} />
      </PageContent>
    )
  }
  if (problem) {
    return (
      <>
        <View style={styles.picker}>{picker}</View>
        <StateView icon={problem.icon} title={problem.title} message={problem.message}>
          {problem.button && <Button variant='filled' {...problem.button} />}
          {isWifi && errorCode && <Button label={t('address.title')} onPress={openAddressPrompt} />}
          {!isWifi && !problem.button && (
            <Button variant='filled' label={t('useWifi')} onPress={() => onTransportChange(TransportKind.WIFI)} />
          )}
        </StateView>
      </>
    )
  }
  return (
    <PageContent header={<DiscoveryPanel label={t('searching')} sessionCount={nearbySessions.length} />}>
      {picker}
      <NearbySection sessions={nearbySessions} transport={transport} onTransportChange={onTransportChange} />
      {isWifi && <TextButton color='secondaryText' label={t('address.open')} onPress={openAddressPrompt} />}
      <DeviceNameNotice />
    </PageContent>
  )
}

const styles = StyleSheet.create({
  picker: { ...pageColumn, paddingTop: spacing.lg }
})
