import RotateCw from 'lucide-react-native/icons/rotate-cw'
import UserX from 'lucide-react-native/icons/user-x'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { getPeerStatus, peerRemovalRequested, peerRetryRequested, PeerStatus } from '#core/send-session/index.js'
import { Identicon } from '#views/components/identicon.jsx'
import { MenuSheet } from '#views/components/overlay/menu-sheet.jsx'
import { SheetSubject } from '#views/components/overlay/sheet.jsx'

export function PeerMenu ({ peer, description, onClose }) {
  const { t } = useTranslation('send')
  const dispatch = useDispatch()
  const { peerId, peerName } = peer
  const hasFailed = getPeerStatus(peer) === PeerStatus.FAILED
  return (
    <MenuSheet
      title={peerName}
      header={<SheetSubject leading={<Identicon name={peerName} />} title={peerName} subtitle={description} />}
      actions={[
        hasFailed && { label: t('peers.retry'), icon: RotateCw, onPress: () => dispatch(peerRetryRequested(peerId)) },
        { label: t('peers.remove'), icon: UserX, isDestructive: true, onPress: () => dispatch(peerRemovalRequested(peerId)) }
      ]}
      onClose={onClose}
    />
  )
}
