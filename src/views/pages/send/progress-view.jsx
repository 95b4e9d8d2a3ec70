import { Fragment } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { shallowEqual, useSelector } from 'react-redux'

import { selectPeerIds, selectSendProgress, selectSendState, SendState } from '#core/send-session/index.js'
import { spacing } from '#styles/metrics.js'
import { Divider } from '#views/components/section.jsx'
import { PanelLabel, StatusPanel } from '#views/components/status/status-panel.jsx'
import { Text } from '#views/components/text.jsx'
import { ProgressSummary } from '#views/components/transfer/progress-summary.jsx'
import { useAnnouncement } from '#views/hooks/use-announcement.js'
import { PageContent } from '#views/layouts/page.jsx'
import { PeerRow } from './peer-row.jsx'
import { SessionNotices } from './session-notices.jsx'
import { useSendStateText } from './use-send-state-text.js'

/** A session after Start. */
export function ProgressView ({ session, problem }) {
  const { t } = useTranslation('send')
  const peerIds = useSelector(selectPeerIds, shallowEqual)
  const isRunning = useSelector(selectSendState) === SendState.TRANSFERRING
  const stateText = useSendStateText(session)
  useAnnouncement(stateText)
  return (
    <StatusPanel style={styles.panel}>
      <PageContent>
        <View style={styles.summary}>
          <PanelLabel text={stateText} isLive={isRunning} />
          <ProgressSummary selectProgress={selectSendProgress} isRunning={isRunning} />
        </View>
        <SessionNotices session={session} problem={problem} />
        <View style={styles.peers}>
          <PanelLabel text={t('peers.title')} />
          <View>
            {peerIds.map((peerId) => <Fragment key={peerId}><Divider /><PeerRow peerId={peerId} session={session} /></Fragment>)}
          </View>
          {!problem && !session.isLocked && <Text variant='caption' color='captionText'>{t('session.stillOpen')}</Text>}
        </View>
      </PageContent>
    </StatusPanel>
  )
}

const styles = StyleSheet.create({
  panel: { flex: 1, padding: 0 },
  summary: { gap: spacing.sm, paddingTop: spacing.xs },
  peers: { gap: spacing.sm, paddingTop: spacing.md }
})
