import { useTranslation } from 'react-i18next'

import { ReceiverState, selectReceiveProgress } from '#core/receive-session/index.js'
import { Notice } from '#views/components/notice.jsx'
import { Text } from '#views/components/text.jsx'
import { ProgressSummary } from '#views/components/transfer/progress-summary.jsx'
import { SessionBanner } from '#views/components/transfer/session-banner.jsx'
import { TransportNotice } from '#views/components/transfer/transport-notice.jsx'
import { useTransportProblem } from '#views/components/transfer/use-transport-problem.js'
import { PageContent } from '#views/layouts/page.jsx'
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

/** The Receive page from Accept until the files are stored. */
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
      <IncomingFilesSection offer={offer} isDone={state === ReceiverState.DONE} />
      <ViewLimitNotice offer={offer} />
    </PageContent>
  )
}
