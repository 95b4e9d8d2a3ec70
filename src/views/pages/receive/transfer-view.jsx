import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { selectReceivedDirectory } from '#core/library/index.js'
import { ReceiverState, receiveSessionClosed, selectReceiveProgress } from '#core/receive-session/index.js'
import { Button, ButtonRow } from '#views/components/button.jsx'
import { Notice } from '#views/components/notice.jsx'
import { ConfirmDialog } from '#views/components/overlay/dialog.jsx'
import { Text } from '#views/components/text.jsx'
import { ProgressSummary } from '#views/components/transfer/progress-summary.jsx'
import { SessionBanner } from '#views/components/transfer/session-banner.jsx'
import { TransportNotice } from '#views/components/transfer/transport-notice.jsx'
import { useTransportProblem } from '#views/components/transfer/use-transport-problem.js'
import { PageContent } from '#views/layouts/page.jsx'
import { getDirectoryPath } from '#views/paths.js'
import { IncomingFilesSection } from './incoming-files-section.jsx'
import { ViewLimitNotice } from './view-limit-notice.jsx'

function TransferBanner ({ session: { state, senderName } }) {
  const { t } = useTranslation('receive')
  if (![ReceiverState.RECEIVING, ReceiverState.INTERRUPTED, ReceiverState.DONE].includes(state)) {
    return (
      <SessionBanner label={t('transfer.labels.waiting')} isLive>
        <Text variant='display' numberOfLines={2}>{senderName}</Text>
        <Text variant='secondary' color='secondaryText'>{t('transfer.waitingHint')}</Text>
      </SessionBanner>
    )
  }
  const isRunning = state === ReceiverState.RECEIVING
  return (
    <SessionBanner label={t(`transfer.labels.${state}`)} isLive={isRunning}>
      <ProgressSummary selectProgress={selectReceiveProgress} isRunning={isRunning} />
      <Text variant='secondary' numberOfLines={2}>{t('transfer.from', { name: senderName })}</Text>
    </SessionBanner>
  )
}

/** Receive from Accept until the files are stored. */
export function TransferView ({ session }) {
  const { t } = useTranslation('receive')
  const { state, reason, offer, target } = session
  const problem = useTransportProblem(target.transport)
  return (
    <PageContent header={<TransferBanner session={session} />}>
      {state === ReceiverState.INTERRUPTED && (
        <Notice tone='error' text={t('transfer.interrupted', { reason: t(`reasons.${reason}`), context: reason })} />
      )}
      {state !== ReceiverState.DONE && <TransportNotice problem={problem} />}
      <IncomingFilesSection offer={offer} />
      <ViewLimitNotice offer={offer} />
    </PageContent>
  )
}

export function TransferFooter ({ state }) {
  const { t } = useTranslation('receive')
  const dispatch = useDispatch()
  const navigate = useNavigate()
  const directoryId = useSelector(selectReceivedDirectory)?.id ?? null
  const [isDialogOpen, setIsDialogOpen] = useState(false)
  const closeSession = () => dispatch(receiveSessionClosed())

  if (state === ReceiverState.DONE) {
    return (
      <ButtonRow>
        <Button label={t('done')} onPress={closeSession} />
        <Button variant='filled' label={t('transfer.showFiles')} onPress={() => navigate(getDirectoryPath(directoryId))} />
      </ButtonRow>
    )
  }
  return (
    <>
      <Button label={t('cancel')} onPress={state === ReceiverState.AWAITING_START ? closeSession : () => setIsDialogOpen(true)} />
      {isDialogOpen && (
        <ConfirmDialog
          title={t('stop.title')}
          message={t('stop.message')}
          cancelLabel={t('stop.cancel')}
          confirmLabel={t('stop.confirm')}
          onConfirm={closeSession}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  )
}
