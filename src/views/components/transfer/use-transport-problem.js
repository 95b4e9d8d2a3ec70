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

const RADIOS = {
  [TransportKind.WIFI]: { icon: WifiOff, settingsPage: SystemSettingsPage.WIFI },
  [TransportKind.BLUETOOTH]: { icon: BluetoothOff, settingsPage: SystemSettingsPage.BLUETOOTH }
}

function getProblemKind (status, errorCode) {
  if (status === TransportStatus.CHECKING) return null
  if (status !== TransportStatus.READY) return status
  if (errorCode === ErrorCode.PERMISSION_DENIED) return TransportStatus.PERMISSION_DENIED
  return errorCode ? FAILED : null
}

function createSettingsRemedy (page) {
  return { labelKey: 'openSettings', action: systemSettingsRequested(page) }
}

function getRemedy (kind, transport) {
  return {
    [TransportStatus.RADIO_OFF]: createSettingsRemedy(RADIOS[transport].settingsPage),
    [TransportStatus.WIFI_RADIO_OFF]: { ...createSettingsRemedy(SystemSettingsPage.WIFI), icon: WifiOff },
    [TransportStatus.NO_NETWORK]: createSettingsRemedy(SystemSettingsPage.WIFI),
    [TransportStatus.PERMISSION_REQUIRED]: { labelKey: 'allow', action: transportRequested(transport), icon: ShieldAlert },
    [TransportStatus.PERMISSION_DENIED]: { ...createSettingsRemedy(SystemSettingsPage.APP), icon: ShieldAlert },
    [FAILED]: { labelKey: 'tryAgain', action: transportRequested(transport) }
  }[kind]
}

/**
 * Describes what keeps `transport` from working, or returns null. `errorCode` is the last failure to advertise or discover.
 * @returns {{ icon: Function, title: string, message: string, button?: { label: string, onPress: Function } } | null}
 */
export function useTransportProblem (transport, errorCode) {
  const { t } = useTranslation('send')
  const dispatch = useDispatch()
  const kind = useSelector((state) => getProblemKind(selectTransportStatus(state, transport), errorCode))
  if (!kind) return null

  const key = `problems.${transport}.${kind}`
  const remedy = getRemedy(kind, transport)
  return {
    icon: remedy?.icon ?? RADIOS[transport].icon,
    title: t(`${key}.title`),
    message: t(`${key}.message`, { context: kind === FAILED ? errorCode : Platform.OS }),
    button: remedy && { label: t(remedy.labelKey), onPress: () => dispatch(remedy.action) }
  }
}
