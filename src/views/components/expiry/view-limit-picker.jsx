import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import {
  MIN_VIEW_LIMIT_SECONDS,
  selectCappedViewLimit,
  selectMaxViewLimitSeconds,
  VIEW_LIMIT_PRESETS_SECONDS
} from '#core/expiry/index.js'
import { SegmentedControl } from '#views/components/form/segmented-control.jsx'
import { Text } from '#views/components/text.jsx'
import { formatDuration } from '#views/format.js'
import { CustomViewLimitDialog } from './custom-view-limit-dialog.jsx'

const CUSTOM_VALUE = 'custom'

/** Chooses a viewing limit in seconds, or null for none. It offers nothing longer than the policy allows. */
export function ViewLimitPicker ({ value, onChange }) {
  const { t } = useTranslation()
  const [isDialogOpen, setIsDialogOpen] = useState(false)
  const maxSeconds = useSelector(selectMaxViewLimitSeconds)
  const viewLimitSeconds = useSelector((state) => selectCappedViewLimit(state, value))
  const presets = VIEW_LIMIT_PRESETS_SECONDS.filter((seconds) => seconds <= maxSeconds)
  const isCustom = viewLimitSeconds !== null && !presets.includes(viewLimitSeconds)

  const options = [
    { value: null, label: t('expiry.off') },
    ...presets.map((seconds) => ({
      value: seconds,
      label: t(`expiry.presets.${seconds}`),
      accessibilityLabel: formatDuration(seconds)
    })),
    { value: CUSTOM_VALUE, label: t('expiry.other') }
  ]

  function handleOptionChange (optionValue) {
    if (optionValue === CUSTOM_VALUE) setIsDialogOpen(true)
    else onChange(optionValue)
  }

  return (
    <>
      <SegmentedControl
        label={t('expiry.viewLimit')}
        options={options}
        value={isCustom ? CUSTOM_VALUE : viewLimitSeconds}
        onChange={handleOptionChange}
      />
      {viewLimitSeconds !== null && (
        <Text variant='caption' color='captionText'>
          {t('expiry.explanation', { duration: formatDuration(viewLimitSeconds) })}
        </Text>
      )}
      {isDialogOpen && (
        <CustomViewLimitDialog
          initialSeconds={viewLimitSeconds}
          minSeconds={MIN_VIEW_LIMIT_SECONDS}
          maxSeconds={Math.max(maxSeconds, MIN_VIEW_LIMIT_SECONDS)}
          onSubmit={onChange}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  )
}
