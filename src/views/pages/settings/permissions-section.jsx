import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { permissionRequested, selectPermissionStatus, systemSettingsRequested } from '#core/connectivity/index.js'
import { Permission, PermissionStatus, SystemSettingsPage } from '#shared/services.js'
import { spacing } from '#styles/metrics.js'
import { Button } from '#views/components/button.jsx'
import { Row } from '#views/components/list/row.jsx'
import { Section } from '#views/components/section.jsx'
import { StatusLabel } from '#views/components/status/status-label.jsx'

const COLORS_BY_STATUS = { [PermissionStatus.GRANTED]: 'success', [PermissionStatus.DENIED]: 'error' }

function PermissionRow ({ permission }) {
  const { t } = useTranslation('settings')
  const dispatch = useDispatch()
  const status = useSelector((state) => selectPermissionStatus(state, permission))
  const name = t(`permissions.names.${permission}`)

  if (status === PermissionStatus.UNDETERMINED) {
    const requestPermission = () => dispatch(permissionRequested(permission))
    const button = (
      <Button
        isCompact
        label={t('permissions.allow')}
        aria-label={t('permissions.allowNamed', { name })}
        onPress={requestPermission}
      />
    )
    return <Row title={name} accessory={<View style={styles.button}>{button}</View>} />
  }

  const statusLabel = status && <StatusLabel text={t(`permissions.statuses.${status}`)} color={COLORS_BY_STATUS[status]} />
  if (status !== PermissionStatus.DENIED) return <Row title={name} value={statusLabel} />
  return (
    <Row
      title={name}
      subtitle={t('permissions.howToGrant')}
      value={statusLabel}
      hasChevron
      onPress={() => dispatch(systemSettingsRequested(SystemSettingsPage.APP))}
    />
  )
}

export function PermissionsSection () {
  const { t } = useTranslation('settings')
  return (
    <Section title={t('permissions.section')}>
      {Object.values(Permission).map((permission) => <PermissionRow key={permission} permission={permission} />)}
    </Section>
  )
}

const styles = StyleSheet.create({
  button: { paddingRight: spacing.sm }
})
