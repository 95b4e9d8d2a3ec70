import ArrowDown from 'lucide-react-native/icons/arrow-down'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { TextButton } from '#views/components/button.jsx'
import { SegmentedControl } from '#views/components/form/segmented-control.jsx'
import { ChoiceSheet } from '#views/components/overlay/choice-sheet.jsx'

const SORT_FIELDS = ['name', 'date', 'size', 'type']
const DIRECTION_ICONS = { asc: ArrowUp, desc: ArrowDown }

/** Shows `sort`, which is `{ field, direction }`, and opens the menu that changes it. */
export function SortButton ({ sort, onChange }) {
  const { t } = useTranslation()
  const [isMenuOpen, setIsMenuOpen] = useState(false)
  const getFieldLabel = (field) => t(`sort.fields.${field}`)
  const getDirectionLabel = (direction) => t(`sort.directions.${direction}`)
  const directionOptions = Object.entries(DIRECTION_ICONS)
    .map(([direction, icon]) => ({ value: direction, label: getDirectionLabel(direction), icon }))

  function changeDirection (direction) {
    onChange({ ...sort, direction })
    setIsMenuOpen(false)
  }

  return (
    <>
      <TextButton
        label={getFieldLabel(sort.field)}
        aria-label={t('sort.button', { field: getFieldLabel(sort.field), direction: getDirectionLabel(sort.direction) })}
        icon={DIRECTION_ICONS[sort.direction]}
        color='captionText'
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <ChoiceSheet
          title={t('sort.title')}
          options={SORT_FIELDS.map((field) => ({ value: field, label: getFieldLabel(field) }))}
          value={sort.field}
          onChange={(field) => onChange({ ...sort, field })}
          onClose={() => setIsMenuOpen(false)}
          footer={
            <SegmentedControl
              label={t('sort.order')}
              options={directionOptions}
              value={sort.direction}
              onChange={changeDirection}
            />
          }
        />
      )}
    </>
  )
}
