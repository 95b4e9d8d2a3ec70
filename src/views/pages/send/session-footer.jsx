import { useTranslation } from 'react-i18next'
import { shallowEqual, useDispatch, useSelector } from 'react-redux'

import { peerRetryRequested, peerStartRequested, PeerStatus, selectPeerIds, transferStarted } from '#core/send-session/index.js'
import { Button, ButtonRow } from '#views/components/button.jsx'

export function SessionFooter ({ hasStarted, hasUnfinishedPeers, onEnd }) {
  const { t } = useTranslation('send')
  const dispatch = useDispatch()
  const readyPeerIds = useSelector((state) => selectPeerIds(state, [PeerStatus.READY]), shallowEqual)
  const failedPeerIds = useSelector((state) => selectPeerIds(state, [PeerStatus.FAILED]), shallowEqual)
  const startTransfer = () => dispatch(transferStarted())
  const startReadyPeers = () => readyPeerIds.forEach((peerId) => dispatch(peerStartRequested(peerId)))
  const retryFailedPeers = () => failedPeerIds.forEach((peerId) => dispatch(peerRetryRequested(peerId)))

  if (!hasStarted) {
    return <Button variant='filled' label={t('session.start')} disabled={readyPeerIds.length === 0} onPress={startTransfer} />
  }
  if (!hasUnfinishedPeers) return <Button variant='filled' label={t('done')} onPress={onEnd} />
  return (
    <ButtonRow>
      <Button label={t('session.stop')} onPress={onEnd} />
      {failedPeerIds.length > 0 && (
        <Button variant='filled' label={t('session.retry', { count: failedPeerIds.length })} onPress={retryFailedPeers} />
      )}
      {failedPeerIds.length === 0 && readyPeerIds.length > 0 && (
        <Button variant='filled' label={t('session.sendToMore', { count: readyPeerIds.length })} onPress={startReadyPeers} />
      )}
    </ButtonRow>
  )
}
