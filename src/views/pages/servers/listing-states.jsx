import DirectoryOpen from 'lucide-react-native/icons/folder-open'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { AuthorizationErrorCode } from '#core/authorization/index.js'
import { selectIsOnline } from '#core/connectivity/index.js'
import { RemoteErrorCode } from '#core/servers/index.js'
import { Button } from '#views/components/button.jsx'
import { StateView } from '#views/components/state-view.jsx'
import { useAnnouncement } from '#views/hooks/use-announcement.js'
import { usePage } from '#views/hooks/use-page.js'
import { ConnectionDialog } from './connection-dialogs.jsx'
import { useFailureDescription } from './use-failure-description.js'

export function EmptyListing ({ children }) {
  const { t } = useTranslation('servers')
  return (
    <StateView icon={DirectoryOpen} title={t('browser.emptyTitle')} message={t('browser.emptyMessage')}>
      {children}
    </StateView>
  )
}

/** Only an OFFLINE failure is retried automatically, so a refused password never is. */
export function FailedListing ({ server, listing: { remotePath, failure }, onRetry }) {
  const { isFocused } = usePage()
  const isInSubdirectory = remotePath.length > 0
  const { actions, ...description } = useFailureDescription({ failure, serverId: server.id, isInSubdirectory, onRetry })
  const shouldRetry = useSelector(selectIsOnline) && failure.code === AuthorizationErrorCode.OFFLINE
  useAnnouncement(description.message)
  useEffect(() => {
    if (shouldRetry) onRetry()
  }, [shouldRetry, onRetry])

  return (
    <>
      <StateView {...description}>
        {actions.map((action, index) => <Button key={action.label} variant={index === 0 ? 'filled' : 'outlined'} {...action} />)}
      </StateView>
      {isFocused && failure.code === RemoteErrorCode.HOST_KEY_CHANGED && <ConnectionDialog server={server} failure={failure} />}
    </>
  )
}
