import ShieldAlert from 'lucide-react-native/icons/shield-alert'
import { useTranslation } from 'react-i18next'
import { shallowEqual, useDispatch, useSelector } from 'react-redux'

import { peerAdmissionRequested, PeerStatus, RECOMMENDED_LIMITS, selectPeerIds } from '#core/send-session/index.js'
import { Button } from '#views/components/button.jsx'
import { Notice } from '#views/components/notice.jsx'
import { TransportNotice } from '#views/components/transfer/transport-notice.jsx'

function ExtraPeerWarning ({ transport }) {
  const { t } = useTranslation('send')
  const dispatch = useDispatch()
  const peerIds = useSelector((state) => selectPeerIds(state, [PeerStatus.AWAITING_ADMISSION]), shallowEqual)
  const count = peerIds.length
  const limit = RECOMMENDED_LIMITS[transport].peerCount
  const admitPeers = () => peerIds.forEach((peerId) => dispatch(peerAdmissionRequested(peerId)))
  if (count === 0) return null
  return (
    <Notice text={t('session.extraPeers', { count, limit, transport: t(`transports.${transport}`) })}>
      <Button isCompact label={t('session.admit', { count })} onPress={admitPeers} />
    </Notice>
  )
}

export function SessionNotices ({ session, problem }) {
  const { t } = useTranslation('send')
  return (
    <>
      <TransportNotice problem={problem} />
      {session.isLocked && <Notice tone='error' icon={ShieldAlert} text={t('session.locked')} />}
      <ExtraPeerWarning transport={session.transport} />
    </>
  )
}
