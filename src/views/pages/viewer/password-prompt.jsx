import LockKeyhole from 'lucide-react-native/icons/lock-keyhole'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '#views/components/button.jsx'
import { PasswordField } from '#views/components/form/password-field.jsx'
import { ConfirmDialog } from '#views/components/overlay/dialog.jsx'
import { StateView } from '#views/components/state-view.jsx'

function PasswordDialog ({ isChecking, isWrong, onSubmit, onClose }) {
  const { t } = useTranslation('viewer')
  const [password, setPassword] = useState('')

  function submitPassword () {
    if (password !== '' && !isChecking) onSubmit(password)
  }

  return (
    <ConfirmDialog
      title={t('password.dialogTitle')}
      message={t('password.dialogMessage')}
      confirmLabel={t('password.confirm')}
      isBusy={isChecking}
      isConfirmDisabled={password === ''}
      onConfirm={submitPassword}
      onClose={onClose}
    >
      <PasswordField
        autoFocus
        isLabelHidden
        label={t('password.field')}
        error={isWrong ? t('password.wrong') : null}
        enterKeyHint='go'
        submitBehavior='submit'
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={submitPassword}
      />
    </ConfirmDialog>
  )
}

/** Opens the dialog on mount. After Cancel, it shows a StateView whose button reopens the dialog. */
export function PasswordPrompt (props) {
  const { t } = useTranslation('viewer')
  const [isDialogOpen, setIsDialogOpen] = useState(true)
  if (isDialogOpen) return <PasswordDialog {...props} onClose={() => setIsDialogOpen(false)} />
  return (
    <StateView icon={LockKeyhole} title={t('password.title')} message={t('password.message')}>
      <Button variant='filled' label={t('password.enter')} onPress={() => setIsDialogOpen(true)} />
    </StateView>
  )
}
