import { useTranslation } from 'react-i18next'
import { shallowEqual, useSelector } from 'react-redux'

import { PeerStatus, RECOMMENDED_LIMITS, selectPeerCount, selectPeerIds } from '#core/send-session/index.js'
import { Section, SectionMessage } from '#views/components/section.jsx'
import { Text } from '#views/components/text.jsx'
import { SessionBanner } from '#views/components/transfer/session-banner.jsx'
import { PageContent } from '#views/layouts/page.jsx'
import { JoinInstructions } from './join-instructions.jsx'
import { PeerRow } from './peer-row.jsx'
import { SessionChips } from './session-chips.jsx'
import { SessionNotices } from './session-notices.jsx'

function VisibilityBanner ({ session, problem }) {
  const { t } = useTranslation('send')
  const visibilityKey = problem ? 'session.notVisible' : 'session.visibleAs'
  return (
    <SessionBanner label={t(session.isPrepared ? visibilityKey : 'session.states.preparing')} isLive={!problem}>
      <Text variant='display' numberOfLines={2}>{session.senderName}</Text>
      <SessionChips session={session} />
    </SessionBanner>
  )
}

/** A session before Start. */
export function WaitingView ({ session, problem }) {
  const { t } = useTranslation('send')
  const peerIds = useSelector(selectPeerIds, shallowEqual)
  const inactiveCount = useSelector((state) => selectPeerCount(state, [PeerStatus.REFUSED, PeerStatus.FAILED]))
  const activeCount = peerIds.length - inactiveCount
  const limit = RECOMMENDED_LIMITS[session.transport].peerCount
  const detail = activeCount > limit ? activeCount : t('peers.count', { count: activeCount, limit })
  return (
    <PageContent header={<VisibilityBanner session={session} problem={problem} />}>
      <SessionNotices session={session} problem={problem} />
      <Section title={t('peers.joined')} detail={detail}>
        {peerIds.map((peerId) => <PeerRow key={peerId} peerId={peerId} session={session} />)}
        {peerIds.length === 0 && <SectionMessage text={t('peers.empty', { name: session.senderName })} />}
      </Section>
      {session.isPrepared && !problem && <Section title={t('join.title')}><JoinInstructions session={session} /></Section>}
    </PageContent>
  )
}
