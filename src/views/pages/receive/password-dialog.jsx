import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { passwordSubmitted, ReceiverState, receiveSessionClosed } from '#core/receive-session/index.js'
import { passwordSchema } from '#shared/password.js'
import { PasswordField } from '#views/components/form/password-field.jsx'
import { ConfirmDialog } from '#views/components/overlay/dialog.jsx'

/** Stays open while a password is verified. A password of invalid length is not sent, so it uses no attempt. */
export function PasswordDialog ({ session: { senderName, state, passwordRequest } }) {
  const { t } = useTranslation('receive')
  const dispatch = useDispatch()
  const [password, setPassword] = useState('')
  const [hasInvalidLength, setHasInvalidLength] = useState(false)
  const isVerifying = state !== ReceiverState.AWAITING_PASSWORD
  const retryErrorText = passwordRequest.isRetry && t('password.wrong', { count: passwordRequest.remainingAttempts })

  function submitPassword () {
    const isValid = passwordSchema.safeParse(password).success
    setHasInvalidLength(!isValid)
    if (isValid) dispatch(passwordSubmitted(password))
  }

  return (
    <ConfirmDialog
      title={t('password.title')}
      message={t('password.message', { name: senderName })}
      confirmLabel={t('join')}
      isBusy={isVerifying}
      onConfirm={submitPassword}
      onClose={() => dispatch(receiveSessionClosed())}
    >
      <PasswordField
        label={t('password.label')}
        isLabelHidden
        value={password}
        onChangeText={setPassword}
        error={hasInvalidLength ? t('errors.password-length') : retryErrorText}
        autoFocus
        enterKeyHint='go'
        submitBehavior='submit'
        onSubmitEditing={submitPassword}
      />
    </ConfirmDialog>
  )
}
