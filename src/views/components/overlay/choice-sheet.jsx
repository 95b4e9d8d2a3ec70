import Check from 'lucide-react-native/icons/check'

import { Icon } from '#views/components/icon.jsx'
import { Row } from '#views/components/list/row.jsx'
import { Sheet } from './sheet.jsx'

/** A Sheet for one choice among `options`, each `{ value, label }`, that closes when one is chosen. */
export function ChoiceSheet ({ options, value, onChange, onClose, ...props }) {
  return (
    <Sheet onClose={onClose} {...props}>
      {options.map((option) => (
        <Row
          key={option.label}
          role='radio'
          aria-checked={option.value === value}
          title={option.label}
          isHighlighted={option.value === value}
          trailing={option.value === value && <Icon icon={Check} color='selection' />}
          onPress={() => {
            onClose()
            onChange(option.value)
          }}
        />
      ))}
    </Sheet>
  )
}
