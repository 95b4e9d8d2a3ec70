import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'

import { isPreviewable } from '#core/viewer/index.js'
import { ViewLimitPicker } from '#views/components/expiry/view-limit-picker.jsx'
import { Notice } from '#views/components/notice.jsx'
import { Section, SectionBody } from '#views/components/section.jsx'

export function ViewLimitSection ({ files, viewLimitSeconds, onChange }) {
  const { t } = useTranslation('send')
  const unviewableFiles = useMemo(() => files.filter(({ item }) => !isPreviewable(item)), [files])
  return (
    <Section title={t('viewLimit.title')}>
      <SectionBody>
        <ViewLimitPicker value={viewLimitSeconds} onChange={onChange} />
        {viewLimitSeconds !== null && unviewableFiles.length > 0 && (
          <Notice text={t('viewLimit.unviewable', { count: unviewableFiles.length, name: unviewableFiles[0].item.name })} />
        )}
      </SectionBody>
    </Section>
  )
}
