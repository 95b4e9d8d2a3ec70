import { secondsInMinute } from 'date-fns/constants'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { TransportKind, transportRequested } from '#core/connectivity/index.js'
import { estimateBluetoothSeconds, RECOMMENDED_LIMITS } from '#core/send-session/index.js'
import { Notice } from '#views/components/notice.jsx'
import { Section, SectionBody } from '#views/components/section.jsx'
import { Text } from '#views/components/text.jsx'
import { TransportNotice } from '#views/components/transfer/transport-notice.jsx'
import { TransportPicker } from '#views/components/transfer/transport-picker.jsx'
import { useTransportProblem } from '#views/components/transfer/use-transport-problem.js'
import { formatBytes, formatDuration } from '#views/format.js'

function formatEstimate (totalBytes) {
  const seconds = estimateBluetoothSeconds(totalBytes)
  return formatDuration(seconds < secondsInMinute ? seconds : Math.round(seconds / secondsInMinute) * secondsInMinute)
}

function SizeWarning ({ transport, totalBytes }) {
  const { t } = useTranslation('send')
  const recommendedBytes = RECOMMENDED_LIMITS[transport].totalBytes
  if (totalBytes <= recommendedBytes) return null
  const [size, limit] = [totalBytes, recommendedBytes].map(formatBytes)
  const textKey = size === limit ? 'transport.justOverSize' : 'transport.overSize'
  return <Notice text={t(textKey, { size, limit, transport: t(`transports.${transport}`) })} />
}

export function TransportSection ({ transport, totalBytes, onChange }) {
  const { t } = useTranslation('send')
  const dispatch = useDispatch()
  const problem = useTransportProblem(transport)
  useEffect(() => { dispatch(transportRequested(transport)) }, [dispatch, transport])

  return (
    <Section title={t('transport.title')}>
      <SectionBody>
        <TransportPicker label={t('transport.title')} value={transport} onChange={onChange} />
        <TransportNotice problem={problem} />
        <SizeWarning transport={transport} totalBytes={totalBytes} />
        {transport === TransportKind.BLUETOOTH && totalBytes > 0 && (
          <Text variant='caption' color='captionText'>{t('transport.estimate', { duration: formatEstimate(totalBytes) })}</Text>
        )}
      </SectionBody>
    </Section>
  )
}
