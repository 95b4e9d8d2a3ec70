import Lock from 'lucide-react-native/icons/lock'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { TransportKind } from '#core/connectivity/index.js'
import { joinRequested } from '#core/receive-session/index.js'
import { Button } from '#views/components/button.jsx'
import { Icon } from '#views/components/icon.jsx'
import { Identicon } from '#views/components/identicon.jsx'
import { Row } from '#views/components/list/row.jsx'
import { Section, SectionBody, SectionMessage } from '#views/components/section.jsx'
import { Text } from '#views/components/text.jsx'
import { describeContent } from '#views/components/transfer/describe-content.js'
import { joinDetails } from '#views/format.js'
import { useAnnouncement } from '#views/hooks/use-announcement.js'
import { usePage } from '#views/hooks/use-page.js'

const HELP_DELAY_MS = 10_000

function NearbyRow ({ session: { endpoint, ...summary }, transport }) {
  const { t } = useTranslation('receive')
  const dispatch = useDispatch()
  const { senderName, passwordRequired } = summary
  const content = describeContent(summary)
  return (
    <Row
      aria-label={joinDetails(senderName, content, passwordRequired && t('password.title'))}
      leading={<Identicon name={senderName} />}
      title={senderName}
      subtitle={content}
      trailing={passwordRequired && <Icon icon={Lock} size={18} />}
      hasChevron
      onPress={() => dispatch(joinRequested({ transport, endpoint, summary }))}
    />
  )
}

/** A hint, which turns into help when the list has stayed empty for HELP_DELAY_MS. */
function EmptyList ({ transport, onTransportChange }) {
  const { t } = useTranslation('receive')
  const [isHelpShown, setIsHelpShown] = useState(false)
  useEffect(() => {
    const timer = setTimeout(() => setIsHelpShown(true), HELP_DELAY_MS)
    return () => clearTimeout(timer)
  }, [])
  useAnnouncement(isHelpShown && t('help.title'))

  if (!isHelpShown) return <SectionMessage text={t('nearby.empty')} />
  const otherTransport = transport === TransportKind.WIFI ? TransportKind.BLUETOOTH : TransportKind.WIFI
  const switchLabel = t('help.switchTransport', { transport: t(`transports.${otherTransport}`) })
  return (
    <SectionBody>
      <Text role='heading' variant='bodyBold'>{t('help.title')}</Text>
      <Text variant='secondary' color='secondaryText'>{t(`help.${transport}`)}</Text>
      <Button label={switchLabel} onPress={() => onTransportChange(otherTransport)} />
    </SectionBody>
  )
}

export function NearbySection ({ sessions, transport, onTransportChange }) {
  const { t } = useTranslation('receive')
  const { isFocused } = usePage()
  return (
    <Section title={t('nearby.title')} detail={sessions.length}>
      {sessions.map((session) => <NearbyRow key={session.sessionId} session={session} transport={transport} />)}
      {sessions.length === 0 && isFocused && (
        <EmptyList key={transport} transport={transport} onTransportChange={onTransportChange} />
      )}
    </Section>
  )
}
