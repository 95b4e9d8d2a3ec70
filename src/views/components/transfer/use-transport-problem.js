import BluetoothOff from 'lucide-react-native/icons/bluetooth-off'
import ShieldAlert from 'lucide-react-native/icons/shield-alert'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import { useTranslation } from 'react-i18next'
import { Platform } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import {
  selectTransportStatus, systemSettingsRequested, TransportKind, transportRequested, TransportStatus
} from '#core/connectivity/index.js'
import { ErrorCode } from '#shared/errors.js'
import { SystemSettingsPage } from '#shared/services.js'

const FAILED = 'failed'

const RADIOS_BY_TRANSPORT = {
  [TransportKind.WIFI]: { icon: WifiOff, settingsPage: SystemSettingsPage.WIFI },
  [TransportKind.BLUETOOTH]: { icon: BluetoothOff, settingsPage: SystemSettingsPage.BLUETOOTH }
}

function getProblemKind (status, errorCode) {
  if (status === TransportStatus.CHECKING) return null
  if (status !== TransportStatus.READY) return status
  if (errorCode === ErrorCode.PERMISSION_DENIED) return TransportStatus.PERMISSION_DENIED
  return errorCode ? FAILED : null
}

function createSettingsRecovery (page) {
  return { labelKey: 'openSettings', action: systemSettingsRequested(page) }
}

function getRecovery (problemKind, transport) {
  const recoveriesByProblemKind = {
    [TransportStatus.RADIO_OFF]: createSettingsRecovery(RADIOS_BY_TRANSPORT[transport].settingsPage),
    [TransportStatus.WIFI_RADIO_OFF]: { ...createSettingsRecovery(SystemSettingsPage.WIFI), icon: WifiOff },
    [TransportStatus.NO_NETWORK]: createSettingsRecovery(SystemSettingsPage.WIFI),
    [TransportStatus.PERMISSION_REQUIRED]: { labelKey: 'allow', action: transportRequested(transport), icon: ShieldAlert },
    [TransportStatus.PERMISSION_DENIED]: { ...createSettingsRecovery(SystemSettingsPage.APP), icon: ShieldAlert },
    [FAILED]: { labelKey: 'tryAgain', action: transportRequested(transport) }
  }
  return recoveriesByProblemKind[problemKind]
}

/**
 * Describes what keeps `transport` from working, or returns null. `errorCode` is the last failure to advertise or discover.
 * @returns {{ icon: Function, title: string, message: string, button?: { label: string, onPress: Function } } | null}
 */
export function useTransportProblem (transport, errorCode) {
  const { t } = useTranslation('send')
  const dispatch = useDispatch()
  const problemKind = useSelector((state) => getProblemKind(selectTransportStatus(state, transport), errorCode))
  if (!problemKind) return null

  const textKey = `problems.${transport}.${problemKind}`
  const recovery = getRecovery(problemKind, transport)
  return {
    icon: recovery?.icon ?? RADIOS_BY_TRANSPORT[transport].icon,
    title: t(`${textKey}.title`),
    message: t(`${textKey}.message`, { context: problemKind === FAILED ? errorCode : Platform.OS }),
    button: recovery && { label: t(recovery.labelKey), onPress: () => dispatch(recovery.action) }
  }
}
