import WifiOff from 'lucide-react-native/icons/wifi-off'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'
import { Navigate, useNavigate } from 'react-router-native'

import { selectIsOnline } from '#core/connectivity/index.js'
import { selectPolicySources } from '#core/policy/index.js'
import { selectServerSession, SessionStatus } from '#core/remote-browser/index.js'
import { selectServers } from '#core/servers/index.js'
import { Button } from '#views/components/button.jsx'
import { Notice } from '#views/components/notice.jsx'
import { Section } from '#views/components/section.jsx'
import { StateView } from '#views/components/state-view.jsx'
import { usePage } from '#views/hooks/use-page.js'
import { Page, PageContent } from '#views/layouts/page.jsx'
import { getBrowserPath, Path } from '#views/paths.js'
import { ConnectionDialog } from './connection-dialogs.jsx'
import { OfficeRulesSection } from './office-rules-section.jsx'
import { ServerIllustration } from './server-illustration.jsx'
import { ServerRow } from './server-row.jsx'

/** The failure dialog and the navigation to the remote browser are deferred until this page is focused. */
function SavedServers ({ servers }) {
  const { t } = useTranslation('servers')
  const { isFocused } = usePage()
  const isOnline = useSelector(selectIsOnline)
  const { serverId, status, failure } = useSelector(selectServerSession)
  const connectingId = status === SessionStatus.CONNECTING ? serverId : null
  return (
    <>
      {!isOnline && <Notice icon={WifiOff} text={t('offline')} />}
      <Section title={t('savedServers')} detail={servers.length}>
        {servers.map((server) => (
          <ServerRow key={server.id} server={server} isOnline={isOnline} isConnecting={server.id === connectingId} />
        ))}
      </Section>
      {isFocused && failure && <ConnectionDialog server={servers.find(({ id }) => id === serverId)} failure={failure} />}
      {isFocused && status === SessionStatus.CONNECTED && <Navigate to={getBrowserPath(0)} />}
    </>
  )
}

export function ServersPage () {
  const { t } = useTranslation('servers')
  const navigate = useNavigate()
  const servers = useSelector(selectServers)
  const hasRules = useSelector((state) => selectPolicySources(state).length > 0)
  const addButtonProps = { variant: 'filled', label: t('addServer'), onPress: () => navigate(Path.ADD_SERVER) }

  if (servers.length === 0 && !hasRules) {
    return (
      <Page title={t('tabs.servers')}>
        <StateView illustration={<ServerIllustration />} title={t('empty.title')} message={t('empty.message')}>
          <Button {...addButtonProps} />
        </StateView>
      </Page>
    )
  }
  return (
    <Page title={t('tabs.servers')} primaryAction={<Button isCompact {...addButtonProps} />}>
      <PageContent>
        {servers.length > 0 && <SavedServers servers={servers} />}
        <OfficeRulesSection />
      </PageContent>
    </Page>
  )
}
