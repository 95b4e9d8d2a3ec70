import { zodResolver } from '@hookform/resolvers/zod'
import { useEffect } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'
import { z } from 'zod'

import { lockChangeRequested } from '#core/app-lock/index.js'
import { toastShown } from '#core/toasts/index.js'
import { newPasswordSchema } from '#shared/password.js'
import { FormField } from '#views/components/form/form-field.jsx'
import { NewPasswordFields } from '#views/components/form/new-password-fields.jsx'
import { PasswordField } from '#views/components/form/password-field.jsx'
import { Notice } from '#views/components/notice.jsx'
import { ConfirmDialog } from '#views/components/overlay/dialog.jsx'
import { BlockNotice } from '#views/pages/lock/block-notice.jsx'
import { useLockRequest } from '#views/pages/lock/use-lock-request.js'

export const LockChange = Object.freeze({ ENABLE: 'enable', REPLACE: 'replace', DISABLE: 'disable' })

const currentPasswordSchema = z.object({ currentPassword: z.string().min(1, 'current-password-empty') })

const SCHEMAS = {
  [LockChange.ENABLE]: newPasswordSchema,
  [LockChange.REPLACE]: currentPasswordSchema.and(newPasswordSchema),
  [LockChange.DISABLE]: currentPasswordSchema
}

export function LockDialog ({ change, onClose }) {
  const { t } = useTranslation('settings')
  const dispatch = useDispatch()
  const { isPending, hasSucceeded, isBlocked, errorText } = useLockRequest()
  const form = useForm({
    resolver: zodResolver(SCHEMAS[change]),
    defaultValues: { currentPassword: '', password: '', confirmation: '' }
  })

  const submitChange = form.handleSubmit(({ currentPassword, password = null }) => {
    dispatch(lockChangeRequested({ currentPassword, newPassword: password }))
  })

  useEffect(() => {
    if (!hasSucceeded) return
    dispatch(toastShown({ textKey: `settings:lock.${change}.done` }))
    onClose()
  }, [hasSucceeded, change, dispatch, onClose])

  return (
    <ConfirmDialog
      title={t(`lock.${change}.title`)}
      confirmLabel={t(`lock.${change}.confirm`)}
      isBusy={isPending}
      isConfirmDisabled={isBlocked}
      onConfirm={submitChange}
      onClose={onClose}
    >
      {change !== LockChange.ENABLE && (
        <FormField
          control={form.control}
          component={PasswordField}
          name='currentPassword'
          namespace='settings'
          label={t('lock.currentPassword')}
          error={errorText}
          readOnly={isBlocked}
          autoFocus
          enterKeyHint={change === LockChange.DISABLE ? 'done' : 'next'}
          submitBehavior='submit'
          onSubmitEditing={change === LockChange.DISABLE ? submitChange : () => form.setFocus('password')}
        />
      )}
      {isBlocked && <BlockNotice />}
      {change !== LockChange.DISABLE && (
        <>
          <NewPasswordFields
            form={form}
            passwordLabel={t('lock.newPassword')}
            confirmationLabel={t('lock.confirmation')}
            autoFocus={change === LockChange.ENABLE}
            onSubmit={submitChange}
          />
          <Notice text={t('lock.noRecovery')} />
        </>
      )}
      {change === LockChange.ENABLE && errorText && <Notice tone='error' text={errorText} />}
    </ConfirmDialog>
  )
}
