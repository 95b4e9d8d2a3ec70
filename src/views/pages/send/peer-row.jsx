import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical'
import { memo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { getPeerStatus, peerStartRequested, PeerStatus, selectPeer } from '#core/send-session/index.js'
import { spacing } from '#styles/metrics.js'
import { Button } from '#views/components/button.jsx'
import { Icon } from '#views/components/icon.jsx'
import { Identicon } from '#views/components/identicon.jsx'
import { ProgressBar } from '#views/components/status/progress-bar.jsx'
import { StatusLabel } from '#views/components/status/status-label.jsx'
import { Text } from '#views/components/text.jsx'
import { Touchable } from '#views/components/touchable.jsx'
import { getProgressFraction } from '#views/components/transfer/progress-fraction.js'
import { formatPercent, joinDetails } from '#views/format.js'
import { useAnnouncement } from '#views/hooks/use-announcement.js'
import { PeerMenu } from './peer-menu.jsx'

const STATUS_COLORS = {
  [PeerStatus.READY]: 'success',
  [PeerStatus.AWAITING_ADMISSION]: 'warning',
  [PeerStatus.REFUSED]: 'error',
  [PeerStatus.FAILED]: 'error'
}

function isUnsuccessful (status) {
  return status === PeerStatus.REFUSED || status === PeerStatus.FAILED
}

function getDetail ({ t, status, error, fileCount }) {
  if (isUnsuccessful(status)) return t([`reasons.${error}`, 'reasons.unknown'])
  if (status === PeerStatus.DONE) return t('peers.verified', { count: fileCount })
  return status === PeerStatus.RETRYING ? t('peers.awaitingReturn') : null
}

/** After Start the row is inside a StatusPanel, where "!!" marks a failure instead of a color. */
function StatusValue ({ status, text, hasStarted }) {
  if (!hasStarted) return <StatusLabel text={text} color={STATUS_COLORS[status]} />
  return <Text variant='caption'>{status === PeerStatus.FAILED ? `!! ${text}` : text}</Text>
}

function StartButton ({ peer: { peerId, peerName } }) {
  const { t } = useTranslation('send')
  const dispatch = useDispatch()
  const startPeer = () => dispatch(peerStartRequested(peerId))
  return <Button isCompact label={t('peers.send')} aria-label={t('peers.sendTo', { name: peerName })} onPress={startPeer} />
}

function PeerRowContent ({ peer, session: { hasStarted, fileCount, totalBytes, passwordRequired } }) {
  const { t } = useTranslation('send')
  const [isMenuOpen, setIsMenuOpen] = useState(false)
  const { peerName: name, error } = peer
  const status = getPeerStatus(peer)
  const fraction = getProgressFraction({ transferredBytes: peer.bytesSent, totalBytes })
  const detail = getDetail({ t, status, error, fileCount })
  const statusText = t(`peers.statuses.${status}`, { context: passwordRequired ? 'password' : undefined })
  const description = joinDetails(statusText, detail)
  const label = t('peers.label', { name, description })
  const isLateJoiner = hasStarted && status === PeerStatus.READY
  const isSending = status === PeerStatus.SENDING
  useAnnouncement(label)

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={label}
        accessibilityHint={t('moreActions', { name })}
        // VoiceOver does not reach a progress bar inside a button.
        accessibilityValue={isSending ? { text: formatPercent(fraction) } : undefined}
        onPress={() => setIsMenuOpen(true)}
        style={[styles.content, !hasStarted && styles.inset]}
      >
        <Identicon name={name} />
        <View style={styles.texts}>
          <View style={styles.heading}>
            <Text numberOfLines={1}>{name}</Text>
            {!isLateJoiner && (
              <StatusValue status={status} text={isSending ? formatPercent(fraction) : statusText} hasStarted={hasStarted} />
            )}
          </View>
          {(isLateJoiner || detail) && <Text variant='caption' color='captionText'>{detail ?? t('peers.joinedLate')}</Text>}
          {isSending && <View style={styles.progress}><ProgressBar fraction={fraction} label={name} /></View>}
        </View>
        {!isLateJoiner && <Icon icon={EllipsisVertical} size={16} />}
      </Touchable>
      {isLateJoiner && <StartButton peer={peer} />}
      {isMenuOpen && <PeerMenu peer={peer} description={description} onClose={() => setIsMenuOpen(false)} />}
    </View>
  )
}

/** Subscribes to its own peer, so that progress re-renders no other row. */
export const PeerRow = memo(function PeerRow ({ peerId, session }) {
  const peer = useSelector((state) => selectPeer(state, peerId))
  return peer ? <PeerRowContent peer={peer} session={session} /> : null
})

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  inset: { paddingHorizontal: spacing.md },
  texts: { flex: 1 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md
  },
  progress: { marginTop: spacing.sm }
})
