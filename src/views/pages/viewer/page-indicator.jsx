import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'

import { TextField } from '#views/components/form/text-field.jsx'
import { ConfirmDialog } from '#views/components/overlay/dialog.jsx'
import { FloatingButton } from './floating-button.jsx'

function GoToPageDialog ({ pageNumber, pageCount, onPageChosen, onClose }) {
  const { t } = useTranslation('viewer')
  const [text, setText] = useState('')
  const [isSubmitted, setIsSubmitted] = useState(false)
  const { success: isValid, data: chosenNumber } = z.coerce.number().int().min(1).max(pageCount).safeParse(text)

  function submitPageNumber () {
    setIsSubmitted(true)
    if (!isValid) return
    onPageChosen(chosenNumber)
    onClose()
  }

  return (
    <ConfirmDialog title={t('pages.goTo')} confirmLabel={t('pages.confirm')} onConfirm={submitPageNumber} onClose={onClose}>
      <TextField
        autoFocus
        label={t('pages.field')}
        placeholder={String(pageNumber)}
        hint={t('pages.range', { pageCount })}
        error={isSubmitted && !isValid ? t('pages.invalid', { pageCount }) : null}
        inputMode='numeric'
        enterKeyHint='go'
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitPageNumber}
      />
    </ConfirmDialog>
  )
}

export function PageIndicator ({ pageNumber, pageCount, onPageChosen }) {
  const { t } = useTranslation('viewer')
  const [isDialogOpen, setIsDialogOpen] = useState(false)
  return (
    <>
      <FloatingButton
        text={t('pages.indicator', { pageNumber, pageCount })}
        aria-label={t('pages.indicatorLabel', { pageNumber, pageCount })}
        accessibilityHint={t('pages.goTo')}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <GoToPageDialog
          pageNumber={pageNumber}
          pageCount={pageCount}
          onPageChosen={onPageChosen}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  )
}
