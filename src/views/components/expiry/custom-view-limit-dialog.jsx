import { secondsInDay, secondsInHour, secondsInMinute } from 'date-fns/constants'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { SegmentedControl } from '#views/components/form/segmented-control.jsx'
import { TextField } from '#views/components/form/text-field.jsx'
import { ConfirmDialog } from '#views/components/overlay/dialog.jsx'
import { formatDuration } from '#views/format.js'

const SECONDS_BY_UNIT = { minutes: secondsInMinute, hours: secondsInHour, days: secondsInDay }

function findLargestWholeUnit (durationSeconds) {
  if (durationSeconds === null) return undefined
  return Object.values(SECONDS_BY_UNIT).findLast((unitSeconds) => durationSeconds % unitSeconds === 0)
}

export function CustomViewLimitDialog ({ initialSeconds, minSeconds, maxSeconds, onSubmit, onClose }) {
  const { t } = useTranslation()
  const initialUnitSeconds = findLargestWholeUnit(initialSeconds)
  const [unitSeconds, setUnitSeconds] = useState(initialUnitSeconds ?? secondsInMinute)
  const [amountText, setAmountText] = useState(initialUnitSeconds ? String(initialSeconds / initialUnitSeconds) : '')
  const [isSubmitted, setIsSubmitted] = useState(false)

  // NFKC turns the full-width digits of a Japanese keyboard into ASCII.
  const amount = Number(amountText.normalize('NFKC'))
  const viewLimitSeconds = amount * unitSeconds
  const isValid = Number.isInteger(amount) && viewLimitSeconds >= minSeconds && viewLimitSeconds <= maxSeconds
  const rangeText = t('expiry.customRange', { min: formatDuration(minSeconds), max: formatDuration(maxSeconds) })

  function submitLimit () {
    setIsSubmitted(true)
    if (!isValid) return
    onClose()
    onSubmit(viewLimitSeconds)
  }

  return (
    <ConfirmDialog title={t('expiry.viewLimit')} confirmLabel={t('expiry.set')} onConfirm={submitLimit} onClose={onClose}>
      <TextField
        label={t('expiry.customAmount')}
        value={amountText}
        hint={rangeText}
        error={isSubmitted && !isValid ? rangeText : undefined}
        inputMode='numeric'
        autoFocus
        selectTextOnFocus
        onChangeText={setAmountText}
        onSubmitEditing={submitLimit}
      />
      <SegmentedControl
        label={t('expiry.customUnit')}
        options={Object.entries(SECONDS_BY_UNIT).map(([unit, value]) => ({ value, label: t(`expiry.units.${unit}`) }))}
        value={unitSeconds}
        onChange={setUnitSeconds}
      />
    </ConfirmDialog>
  )
}
