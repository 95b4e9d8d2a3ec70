import DirectoryX from 'lucide-react-native/icons/folder-x'
import KeyRound from 'lucide-react-native/icons/key-round'
import Lock from 'lucide-react-native/icons/lock'
import ServerOff from 'lucide-react-native/icons/server-off'
import ShieldAlert from 'lucide-react-native/icons/shield-alert'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { AuthorizationErrorCode } from '#core/authorization/index.js'
import { systemSettingsRequested } from '#core/connectivity/index.js'
import { BrowserErrorCode } from '#core/remote-browser/index.js'
import { RemoteErrorCode, ServerErrorCode } from '#core/servers/index.js'
import { translateErrorCode } from '#locales/index.js'
import { ErrorCode } from '#shared/errors.js'
import { SystemSettingsPage } from '#shared/services.js'
import { getEditServerPath } from '#views/paths.js'

const DEFAULT_DESCRIPTION = { icon: ServerOff, titleKey: 'connectTitle', actionNames: ['retry', 'edit'] }
const SIGN_IN_DESCRIPTION = { icon: KeyRound, titleKey: 'signInTitle', actionNames: ['edit'] }

const DESCRIPTIONS_BY_CODE = {
  [AuthorizationErrorCode.OFFLINE]: { icon: WifiOff, titleKey: 'offlineTitle', actionNames: ['openWifiSettings'] },
  [BrowserErrorCode.LOCAL_NETWORK_DENIED]: { actionNames: ['openAppSettings', 'retry'] },
  [ErrorCode.CONNECTION_LOST]: { actionNames: ['retry'] },
  [ErrorCode.UNTRUSTED_CERTIFICATE]: { icon: ShieldAlert },
  [RemoteErrorCode.ACCESS_DENIED]: { icon: Lock, titleKey: 'listingTitle' },
  [RemoteErrorCode.AUTHENTICATION_FAILED]: SIGN_IN_DESCRIPTION,
  [RemoteErrorCode.HOST_KEY_CHANGED]: { icon: ShieldAlert, actionNames: [] },
  [RemoteErrorCode.NOT_WEBDAV]: { actionNames: ['edit'] },
  [RemoteErrorCode.PATH_NOT_FOUND]: { icon: DirectoryX, titleKey: 'listingTitle', actionNames: ['edit', 'retry'] },
  [RemoteErrorCode.UNSUPPORTED_AUTHENTICATION]: SIGN_IN_DESCRIPTION,
  [ServerErrorCode.PASSWORD_MISSING]: SIGN_IN_DESCRIPTION
}

/** Returns `{ icon, title, message, actions }` for a Failure. The first of `actions` is the likeliest next step. */
export function useFailureDescription ({ failure: { code, details }, serverId, isInSubdirectory = false, onRetry }) {
  const { t } = useTranslation('servers')
  const dispatch = useDispatch()
  const navigate = useNavigate()
  const { icon, titleKey, actionNames } = { ...DEFAULT_DESCRIPTION, ...DESCRIPTIONS_BY_CODE[code] }
  const isEditRelevant = !isInSubdirectory || titleKey === SIGN_IN_DESCRIPTION.titleKey

  const createSettingsAction = (page) => ({ label: t('openSettings'), onPress: () => dispatch(systemSettingsRequested(page)) })
  const editServer = () => navigate(getEditServerPath(serverId))
  const actionsByName = {
    retry: { label: t('tryAgain'), onPress: onRetry },
    edit: isEditRelevant && { label: t('editServer'), onPress: editServer },
    openAppSettings: createSettingsAction(SystemSettingsPage.APP),
    openWifiSettings: createSettingsAction(SystemSettingsPage.WIFI)
  }
  const reason = translateErrorCode(code, { namespace: 'servers' })
  const methods = details?.methods?.join(', ')
  return {
    icon,
    title: t(`failure.${titleKey}`),
    message: methods ? `${reason} ${t('failure.offeredMethods', { methods })}` : reason,
    actions: actionNames.map((name) => actionsByName[name]).filter(Boolean)
  }
}
