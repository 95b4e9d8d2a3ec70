import { zodResolver } from '@hookform/resolvers/zod'
import { useState } from 'react'
import { useForm } from 'react-hook-form'
import { z } from 'zod'

import { typedNameSchema } from '#core/library/index.js'
import { FormField } from '#views/components/form/form-field.jsx'
import { ConfirmDialog } from '#views/components/overlay/dialog.jsx'

const resolver = zodResolver(z.object({ name: typedNameSchema }))

/** Asks for the name of an item. The first `selectedLength` characters of `initialName` start out selected. */
export function NameDialog ({ label, initialName = '', selectedLength = 0, onSubmit, onClose, ...props }) {
  const { control, handleSubmit, formState } = useForm({ resolver, defaultValues: { name: initialName } })
  const [initialSelection, setInitialSelection] = useState({ start: 0, end: selectedLength })

  const submitName = handleSubmit(({ name }) => {
    onSubmit(name)
    onClose()
  })

  return (
    <ConfirmDialog onConfirm={submitName} onClose={onClose} {...props}>
      <FormField
        control={control}
        name='name'
        namespace='library'
        label={label}
        autoCapitalize='sentences'
        autoFocus
        enterKeyHint='done'
        selection={formState.isDirty ? undefined : initialSelection}
        onSelectionChange={() => setInitialSelection(undefined)}
        onSubmitEditing={submitName}
      />
    </ConfirmDialog>
  )
}
