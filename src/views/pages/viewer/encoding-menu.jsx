import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { TEXT_ENCODINGS } from '#core/viewer/index.js'
import { Notice } from '#views/components/notice.jsx'
import { ChoiceSheet } from '#views/components/overlay/choice-sheet.jsx'
import { FloatingButton } from './floating-button.jsx'

/** Returns the `name` and `language` of `encoding`. */
function describeEncoding (t, encoding) {
  return t(`encoding.options.${encoding}`, { returnObjects: true })
}

export function EncodingNotice ({ encoding }) {
  const { t } = useTranslation('viewer')
  return <Notice text={t('encoding.invalidBytes', describeEncoding(t, encoding))} />
}

export function EncodingMenu ({ encoding, onChange }) {
  const { t } = useTranslation('viewer')
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const { name } = describeEncoding(t, encoding)
  return (
    <>
      <FloatingButton
        text={name}
        icon={ChevronsUpDown}
        aria-label={t('encoding.button', { name })}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ChoiceSheet
          title={t('encoding.title')}
          options={TEXT_ENCODINGS.map((value) => ({ value, label: t('encoding.option', describeEncoding(t, value)) }))}
          value={encoding}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  )
}
